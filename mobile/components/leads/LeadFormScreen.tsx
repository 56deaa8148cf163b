import type { Row } from '@sales-crm/core/database/tables';
import { leadInput, leadSources } from '@sales-crm/core/leads/schema';
import type { ScreenProps } from '../../app/routes';
import { t } from '../../i18n/i18n';
import { ChipsField } from '../common/fields/ChoiceFields';
import { TagsField, TextField } from '../common/fields/TextField';
import { FormPage } from '../common/FormPage';
import { useGoBack } from '../common/Page';
import { useRecordForm } from '../common/useForm';
import { WithRecord } from '../common/WithRecord';

const sourceOptions = leadSources.map((value) => ({ value, label: t(`leads.sources.${value}`) }));

function LeadForm({ lead }: { lead?: Row<'leads'> }) {
  const { form, saveThen } = useRecordForm('leads', leadInput, lead, { source: 'other' });
  return (
    <FormPage title={t(lead ? 'leads.editTitle' : 'leads.newTitle')} form={form} onSubmit={saveThen(useGoBack())}>
      <TextField name="company" label={t('leads.company')} kind="name" required autoFocus={!lead} />
      <TextField name="contactName" label={t('leads.contactName')} kind="name" />
      <TextField name="phone" label={t('leads.phone')} kind="phone" />
      <TextField name="email" label={t('leads.email')} kind="email" />
      <ChipsField name="source" label={t('leads.source')} options={sourceOptions} />
      <TagsField />
    </FormPage>
  );
}

export const LeadFormScreen = ({ route }: ScreenProps<'LeadForm'>) => (
  <WithRecord table="leads" id={route.params?.id}>
    {(lead) => <LeadForm lead={lead} />}
  </WithRecord>
);
