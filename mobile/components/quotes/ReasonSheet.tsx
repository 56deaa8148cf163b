import type { Row } from '@sales-crm/core/database/tables';
import { quoteInput } from '@sales-crm/core/quotes/input';
import { FormProvider } from 'react-hook-form';
import { t } from '../../i18n/i18n';
import { takeStep } from '../../store/quoteSteps';
import { Button } from '../common/Button';
import { TextField } from '../common/fields/TextField';
import { FormError } from '../common/FormPage';
import { Sheet } from '../common/Sheet';
import { useForm } from '../common/useForm';

export type ExplainedStep = 'reject' | 'decline' | 'cancel';

const reasonInput = quoteInput.pick({ statusReason: true });

export function ReasonSheet({ quote, step, onClose }: { quote: Row<'quotes'>; step: ExplainedStep; onClose(): void }) {
  const { form, submit } = useForm(reasonInput, { statusReason: '' });
  const take = submit(({ statusReason }) => takeStep(quote, step, statusReason).then(onClose));
  return (
    <Sheet title={t(`quotes.reasonTitles.${step}`)} onClose={onClose}>
      <FormProvider {...form}>
        <TextField name="statusReason" label={t('quotes.reason')} kind="notes" required={step !== 'cancel'} autoFocus />
        <FormError />
        <Button label={t(`quotes.steps.${step}`)} kind="danger" onPress={take} />
      </FormProvider>
    </Sheet>
  );
}
