import { targetEdits } from '@sales-crm/core/targets/months';
import { targetInput } from '@sales-crm/core/targets/schema';
import type { User } from '@sales-crm/core/team/directory';
import { z } from 'zod';
import { dotted } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { saveAll } from '../../store/edits';
import { showDone } from '../../store/toasts';
import { ChipsField } from '../common/fields/ChoiceFields';
import { DecimalField } from '../common/fields/TextField';
import { FormSheet } from '../common/FormSheet';
import { useForm } from '../common/useForm';
import { formatMonth } from '../reports/figures';

const formInput = z.object({ amount: targetInput.shape.amount, months: z.number() });
const spans = [1, 3, 6, 12].map((count) => ({ value: count, label: t('oversight.target.months', { count }) }));

export function TargetSheet({
  user,
  month,
  amount,
  onClose,
}: {
  user: User;
  month: string;
  amount?: string;
  onClose(): void;
}) {
  const { form, submit } = useForm(formInput, { amount: amount ?? '', months: 1 });
  const saveTarget = submit(async (values) => {
    await saveAll(targetEdits({ userId: user.id, month, amount: values.amount }, values.months));
    onClose();
    showDone(t('oversight.target.saved'));
  });
  return (
    <FormSheet
      title={dotted(user.name, formatMonth(month, 'full'))}
      form={form}
      onSubmit={saveTarget}
      onClose={onClose}
    >
      <DecimalField name="amount" label={t('oversight.target.amount')} autoFocus />
      <ChipsField name="months" label={t('oversight.target.appliesTo')} options={spans} />
    </FormSheet>
  );
}
