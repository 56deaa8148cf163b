import { contactChoices } from '@sales-crm/core/accounts/contactQueries';
import { outcomesOf } from '@sales-crm/core/contact/outcome';
import { loggedTypes } from '@sales-crm/core/history/logging';
import { useWatch } from 'react-hook-form';
import { t } from '../../i18n/i18n';
import { useQuery } from '../../store/hooks';
import { ChipsField, PickerField } from '../common/fields/ChoiceFields';
import { DateField } from '../common/fields/DateField';
import { TextField } from '../common/fields/TextField';
import { none, named } from '../common/options';

const typeOptions = loggedTypes.map((value) => ({ value, label: t(`common.activityTypes.${value}`) }));
const outcomeOptions = outcomesOf('call').map((value) => ({ value, label: t(`contact.outcomes.${value}`) }));

/** What happened, with whom and when. `accountId` is the customer whose contacts are offered. */
export function ActivityFields({ accountId }: { accountId: string | null | undefined }) {
  const type = useWatch({ name: 'type' }) as (typeof loggedTypes)[number];
  const contacts = useQuery(contactChoices, accountId ? { accountId } : null) ?? [];
  return (
    <>
      <ChipsField name="type" label={t('timeline.type')} options={typeOptions} />
      {type === 'call' && <ChipsField name="outcome" label={t('contact.outcome')} options={outcomeOptions} />}
      <TextField name="title" label={t('timeline.title')} placeholder={t(`common.activityTypes.${type}`)} />
      <TextField name="notes" label={t('contact.notes')} kind="notes" />
      {contacts.length > 0 && (
        <PickerField
          name="contactId"
          label={t('customers.fields.contactId')}
          options={[none, ...contacts.map(named)]}
        />
      )}
      <DateField name="doneAt" label={t('timeline.when')} withTime />
    </>
  );
}
