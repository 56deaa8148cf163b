import { lineValuesInput } from '@sales-crm/core/quotes/input';
import { FormProvider } from 'react-hook-form';
import { formatNumber } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { useViewer } from '../../../store/hooks';
import type { Draft } from '../../../store/quoteDraft';
import { Button } from '../../common/Button';
import { DecimalField } from '../../common/fields/TextField';
import { FormError } from '../../common/FormPage';
import { Sheet } from '../../common/Sheet';
import { useForm } from '../../common/useForm';

const discountInput = lineValuesInput.pick({ discountPct: true });

export function DiscountSheet({ draft, lineIds, onClose }: { draft: Draft; lineIds: string[]; onClose(): void }) {
  const limit = formatNumber(useViewer().org.discountApprovalPct);
  const { form, submit } = useForm(discountInput, { discountPct: '' });
  const apply = submit(({ discountPct }) =>
    draft.save({ lines: lineIds.map((id) => ({ id, discountPct })) }).then(onClose),
  );
  return (
    <Sheet title={t('quotes.discountAll')} onClose={onClose}>
      <FormProvider {...form}>
        <DecimalField
          name="discountPct"
          label={t('quotes.discountPct')}
          hint={t('quotes.discountAllHint', { limit })}
          autoFocus
        />
        <FormError />
        <Button label={t('quotes.apply')} onPress={apply} />
      </FormProvider>
    </Sheet>
  );
}
