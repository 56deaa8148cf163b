import { dealInput } from '@sales-crm/core/deals/schema';
import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { ReasonField } from '../common/fields/ReasonField';
import { DecimalField } from '../common/fields/TextField';
import { FormSheet } from '../common/FormSheet';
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
    <FormSheet
      title={t('deals.markWon')}
      form={form}
      submitLabel={t('deals.markWon')}
      onSubmit={submit(onConfirm)}
      onClose={onClose}
    >
      <Text tone="quiet">{deal.title}</Text>
      <DecimalField name="amount" label={t('deals.finalAmount', { currency: org.currency })} />
    </FormSheet>
  );
}

export function LostSheet({ deal, onConfirm, onClose }: Props) {
  const { lostReasons } = useViewer().org;
  const { form, submit } = useForm(lostInput, { lostReason: '' });
  return (
    <FormSheet
      title={t('deals.markLost')}
      form={form}
      submitLabel={t('deals.markLost')}
      onSubmit={submit(onConfirm)}
      onClose={onClose}
    >
      <Text tone="quiet">{deal.title}</Text>
      <ReasonField
        name="lostReason"
        usual={lostReasons}
        label={t('deals.lostReason')}
        hint={lostReasons.length > 0 ? t('deals.lostReasonHint') : undefined}
      />
    </FormSheet>
  );
}
