import { dealInput } from '@sales-crm/core/deals/schema';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { Button } from '../common/Button';
import { Chip, ChipRow } from '../common/Chips';
import { DecimalField, TextField } from '../common/fields/TextField';
import { FormError } from '../common/FormPage';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { useForm } from '../common/useForm';

export interface ClosingTerms {
  amount?: string;
  lostReason?: string | null;
}

interface Props {
  deal: { title: string; amount: string };
  onConfirm(terms: ClosingTerms): Promise<void>;
  onClose(): void;
}

const wonInput = z.object({ amount: dealInput.shape.amount });
const lostInput = z.object({ lostReason: dealInput.shape.lostReason });

export function WonSheet({ deal, onConfirm, onClose }: Props) {
  const { org } = useViewer();
  const { form, submit } = useForm(wonInput, { amount: deal.amount });
  return (
    <Sheet title={t('deals.markWon')} onClose={onClose}>
      <FormProvider {...form}>
        <Text tone="quiet">{deal.title}</Text>
        <DecimalField name="amount" label={t('deals.finalAmount', { currency: org.currency })} />
        <FormError />
        <Button label={t('deals.markWon')} onPress={submit(onConfirm)} />
      </FormProvider>
    </Sheet>
  );
}

export function LostSheet({ deal, onConfirm, onClose }: Props) {
  const { lostReasons } = useViewer().org;
  const { form, submit } = useForm(lostInput, { lostReason: '' });
  const typed = form.watch('lostReason');
  return (
    <Sheet title={t('deals.markLost')} onClose={onClose}>
      <FormProvider {...form}>
        <Text tone="quiet">{deal.title}</Text>
        <ChipRow wrap>
          {lostReasons.map((reason) => (
            <Chip
              key={reason}
              label={reason}
              selected={reason === typed}
              onPress={() => form.setValue('lostReason', reason, { shouldValidate: true })}
            />
          ))}
        </ChipRow>
        <TextField
          name="lostReason"
          label={t('deals.lostReason')}
          hint={lostReasons.length > 0 ? t('deals.lostReasonHint') : undefined}
          required
        />
        <FormError />
        <Button label={t('deals.markLost')} onPress={submit(onConfirm)} />
      </FormProvider>
    </Sheet>
  );
}
