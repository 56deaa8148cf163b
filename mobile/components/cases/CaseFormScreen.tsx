import { caseInput, casePriorities } from '@sales-crm/core/cases/schema';
import type { Row } from '@sales-crm/core/database/tables';
import type { ScreenProps } from '../../app/routes';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { ChipsField, PickerField } from '../common/fields/ChoiceFields';
import { RecordField } from '../common/fields/RecordField';
import { TextField } from '../common/fields/TextField';
import { FormPage } from '../common/FormPage';
import { useGoBack } from '../common/Page';
import { useRecordForm } from '../common/useForm';
import { WithRecord } from '../common/WithRecord';

const priorityOptions = casePriorities.map((value) => ({ value, label: t(`cases.priorities.${value}`) }));

/** A category that the admin has since removed stays on offer for the case that has it. */
function CategoryField({ current = '' }: { current?: string }) {
  const { caseCategories } = useViewer().org;
  if (caseCategories.length === 0) return <TextField name="category" label={t('cases.category')} />;
  const options = [...new Set(['', ...caseCategories, current])].map((value) => ({
    value,
    label: value || t('common.none'),
  }));
  return <PickerField name="category" label={t('cases.category')} options={options} />;
}

function CaseForm({ record, accountId }: { record?: Row<'cases'>; accountId?: string }) {
  const { form, saveThen } = useRecordForm('cases', caseInput, record, { accountId, priority: 'medium', category: '' });
  return (
    <FormPage title={t(record ? 'cases.editTitle' : 'cases.newTitle')} form={form} onSubmit={saveThen(useGoBack())}>
      {!record && <RecordField name="accountId" table="accounts" label={t('cases.customer')} required />}
      <TextField name="subject" label={t('cases.subject')} required />
      <ChipsField name="priority" label={t('cases.priority')} hint={t('cases.urgentHint')} options={priorityOptions} />
      <CategoryField current={record?.category} />
      <TextField name="description" label={t('cases.description')} kind="notes" />
    </FormPage>
  );
}

export const CaseFormScreen = ({ route }: ScreenProps<'CaseForm'>) => (
  <WithRecord table="cases" id={route.params?.id}>
    {(record) => <CaseForm record={record} accountId={route.params?.accountId} />}
  </WithRecord>
);
