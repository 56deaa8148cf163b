import { contactChoices } from '@sales-crm/core/accounts/contactQueries';
import * as inputs from '@sales-crm/core/changes/inputs';
import type { Row } from '@sales-crm/core/database/tables';
import { defaultCloseDate } from '@sales-crm/core/deals/dealChanges';
import { dealInput } from '@sales-crm/core/deals/schema';
import { firstStage, stagesOfKind } from '@sales-crm/core/deals/stageMoves';
import { activeTeam } from '@sales-crm/core/team/directory';
import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { ScreenProps } from '../../app/routes';
import { t } from '../../i18n/i18n';
import { useQuery, useViewer } from '../../store/hooks';
import { ChipsField, PickerField } from '../common/fields/ChoiceFields';
import { DateField } from '../common/fields/DateField';
import { RecordField } from '../common/fields/RecordField';
import { DecimalField, TagsField, TextField } from '../common/fields/TextField';
import { FormPage } from '../common/FormPage';
import { none, named } from '../common/options';
import { useGoBack } from '../common/Page';
import { useRecordForm } from '../common/useForm';
import { WithRecord } from '../common/WithRecord';
import { CustomFieldInputs } from '../customFields/CustomFieldInputs';

const dealForm = dealInput.extend({ ownerId: inputs.id('Owner') });

function ContactField() {
  const { setValue, subscribe } = useFormContext();
  const accountId = useWatch({ name: 'accountId' }) as string | undefined;
  const contacts = useQuery(contactChoices, accountId ? { accountId } : null);
  useEffect(
    () =>
      subscribe({
        name: 'accountId',
        exact: true,
        formState: { values: true },
        callback: ({ name }) => void (name === 'accountId' && setValue('contactId', null)),
      }),
    [subscribe, setValue],
  );
  if (!contacts?.length) return null;
  const options = [none, ...contacts.map(named)];
  return <PickerField name="contactId" label={t('deals.contact')} options={options} />;
}

function DealForm({ deal, accountId }: { deal?: Row<'deals'>; accountId?: string }) {
  const viewer = useViewer();
  const { org, user } = viewer;
  const { form, saveThen } = useRecordForm('deals', dealForm, deal, {
    accountId,
    ownerId: user.id,
    stageId: firstStage(viewer, 'open').id,
    expectedClose: defaultCloseDate(new Date(), org.timeZone),
  });
  return (
    <FormPage title={t(deal ? 'deals.editTitle' : 'deals.newTitle')} form={form} onSubmit={saveThen(useGoBack())}>
      {!deal && <RecordField name="accountId" table="accounts" label={t('deals.customer')} required />}
      <TextField name="title" label={t('deals.title')} required autoFocus={!deal && Boolean(accountId)} />
      <DecimalField name="amount" label={t('deals.amountIn', { currency: org.currency })} />
      <DateField name="expectedClose" label={t('deals.expectedClose')} required />
      {!deal && (
        <ChipsField name="stageId" label={t('deals.stage')} options={stagesOfKind(viewer, 'open').map(named)} />
      )}
      {deal?.lostReason ? <TextField name="lostReason" label={t('deals.lostReason')} required /> : null}
      <ContactField />
      {!deal && user.role !== 'rep' && (
        <PickerField name="ownerId" label={t('common.owner')} options={activeTeam(viewer).map(named)} />
      )}
      <TagsField />
      <CustomFieldInputs table="deals" />
    </FormPage>
  );
}

export const DealFormScreen = ({ route }: ScreenProps<'DealForm'>) => (
  <WithRecord table="deals" id={route.params?.id}>
    {(deal) => <DealForm deal={deal} accountId={route.params?.accountId} />}
  </WithRecord>
);
