import type { Row } from '@sales-crm/core/database/tables';
import { quoteInput } from '@sales-crm/core/quotes/input';
import { t } from '../../i18n/i18n';
import { takeStep } from '../../store/quoteSteps';
import { TextField } from '../common/fields/TextField';
import { FormSheet } from '../common/FormSheet';
import { useForm } from '../common/useForm';

export type ExplainedStep = 'reject' | 'decline' | 'cancel';

const reasonInput = quoteInput.pick({ statusReason: true });

export function ReasonSheet({ quote, step, onClose }: { quote: Row<'quotes'>; step: ExplainedStep; onClose(): void }) {
  const { form, submit } = useForm(reasonInput, { statusReason: '' });
  const take = submit(({ statusReason }) => takeStep(quote, step, statusReason).then(onClose));
  return (
    <FormSheet
      title={t(`quotes.reasonTitles.${step}`)}
      form={form}
      writtenIn="statusReason"
      submitLabel={t(`quotes.steps.${step}`)}
      destructive
      onSubmit={take}
      onClose={onClose}
    >
      <TextField name="statusReason" label={t('quotes.reason')} kind="notes" required={step !== 'cancel'} autoFocus />
    </FormSheet>
  );
}
