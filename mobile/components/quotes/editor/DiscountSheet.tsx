import { lineValuesInput } from '@sales-crm/core/quotes/input';
import { formatNumber } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { useViewer } from '../../../store/hooks';
import type { Draft } from '../../../store/quoteDraft';
import { DecimalField } from '../../common/fields/TextField';
import { FormSheet } from '../../common/FormSheet';
import { useForm } from '../../common/useForm';

const discountInput = lineValuesInput.pick({ discountPct: true });

export function DiscountSheet({ draft, lineIds, onClose }: { draft: Draft; lineIds: string[]; onClose(): void }) {
  const limit = formatNumber(useViewer().org.discountApprovalPct);
  const { form, submit } = useForm(discountInput, { discountPct: '' });
  const apply = submit(({ discountPct }) =>
    draft.save({ lines: lineIds.map((id) => ({ id, discountPct })) }).then(onClose),
  );
  return (
    <FormSheet
      title={t('quotes.discountAll')}
      form={form}
      submitLabel={t('quotes.apply')}
      onSubmit={apply}
      onClose={onClose}
    >
      <DecimalField
        name="discountPct"
        label={t('quotes.discountPct')}
        hint={t('quotes.discountAllHint', { limit })}
        autoFocus
      />
    </FormSheet>
  );
}
