import { linkChoicesOf } from '@sales-crm/core/quotes/queries';
import { useEffect, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { t } from '../../i18n/i18n';
import { useQuery } from '../../store/hooks';
import { PickerField } from '../common/fields/ChoiceFields';
import { RecordField } from '../common/fields/RecordField';
import { none, named } from '../common/options';

/** A quote's customer with its addressee and deal. A newly chosen customer starts with its primary contact and its only open deal. */
export function LinkFields() {
  const { getValues, setValue } = useFormContext();
  const accountId = useWatch({ name: 'accountId' }) as string | undefined;
  const choices = useQuery(linkChoicesOf, accountId ? { accountId } : null);
  const firstAccountId = useRef(accountId);
  useEffect(() => {
    if (!choices) return;
    const hasMoved = choices.accountId !== firstAccountId.current;
    firstAccountId.current = choices.accountId;
    if (hasMoved || getValues('dealId') === undefined) setValue('dealId', choices.onlyOpenDealId);
    if (hasMoved || getValues('contactId') === undefined) setValue('contactId', choices.contacts[0]?.id ?? null);
  }, [choices, getValues, setValue]);
  return (
    <>
      <RecordField name="accountId" table="accounts" label={t('quotes.customer')} required />
      {choices && choices.contacts.length > 0 && (
        <PickerField name="contactId" label={t('quotes.addressee')} options={[none, ...choices.contacts.map(named)]} />
      )}
      {choices && choices.deals.length > 0 && (
        <PickerField
          name="dealId"
          label={t('quotes.deal')}
          options={[none, ...choices.deals.map(({ id, title }) => ({ value: id, label: title }))]}
        />
      )}
    </>
  );
}
