import type { Row } from '@sales-crm/core/database/tables';
import { firstStage } from '@sales-crm/core/deals/stageMoves';
import { netValueOf } from '@sales-crm/core/quotes/totals';
import { z } from 'zod';
import { formatMoney } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { save } from '../../store/edits';
import { useViewer } from '../../store/hooks';
import { Button } from '../common/Button';
import { CheckField } from '../common/fields/ChoiceFields';
import { FormSheet } from '../common/FormSheet';
import { Text } from '../common/Text';
import { useForm } from '../common/useForm';

const choices = z.object({ setsAmount: z.boolean(), wins: z.boolean() });

/** Offers to carry an accepted quotation over to its deal. */
export function WinDealSheet({ quote, deal, onClose }: { quote: Row<'quotes'>; deal: Row<'deals'>; onClose(): void }) {
  const viewer = useViewer();
  const { currency } = viewer.org;
  const amount = netValueOf(quote, currency);
  const stageId = firstStage(viewer, 'won').id;
  const { form, submit } = useForm(choices, { setsAmount: true, wins: true });
  const update = submit(async ({ setsAmount, wins }) => {
    if (setsAmount || wins) await save('deals', { ...(setsAmount && { amount }), ...(wins && { stageId }) }, deal.id);
    onClose();
  });
  return (
    <FormSheet
      title={t('quotes.winTitle')}
      form={form}
      onClose={onClose}
      submitLabel={t('quotes.winConfirm')}
      onSubmit={update}
      footer={<Button label={t('quotes.winSkip')} kind="link" onPress={onClose} />}
    >
      <Text strong>{deal.title}</Text>
      <CheckField
        name="setsAmount"
        label={t('quotes.winAmount', { amount: formatMoney(amount, currency) })}
        hint={t('quotes.winAmountHint', { amount: formatMoney(deal.amount, currency) })}
      />
      <CheckField name="wins" label={t('quotes.winStage')} />
    </FormSheet>
  );
}
