import { caseCommentInput } from '@sales-crm/core/cases/schema';
import { FormProvider } from 'react-hook-form';
import { t } from '../../i18n/i18n';
import { Button } from '../common/Button';
import { TextField } from '../common/fields/TextField';
import { FormError, LeaveGuard } from '../common/FormPage';
import { useRecordForm } from '../common/useForm';

export function CommentBox({ caseId }: { caseId: string }) {
  const empty = { caseId, body: '' };
  const { form, saveThen, startAnother } = useRecordForm('caseComments', caseCommentInput, undefined, empty);
  return (
    <FormProvider {...form}>
      <LeaveGuard isSaving={() => false} />
      <TextField name="body" label={t('cases.comment')} multiline />
      <FormError />
      <Button kind="outline" label={t('cases.addComment')} onPress={saveThen(() => startAnother())} />
    </FormProvider>
  );
}
