import type { Row } from '@sales-crm/core/database/tables';
import { liveStages, type Stage } from '@sales-crm/core/deals/stageMoves';
import { roundMoney } from '@sales-crm/core/money/amounts';
import { useCallback, useState } from 'react';
import { t } from '../../i18n/i18n';
import { save } from '../../store/edits';
import { useViewer } from '../../store/hooks';
import { showDone } from '../../store/toasts';
import { IconButton } from '../common/Button';
import { ActionSheet } from '../common/Sheet';
import { LostSheet, WonSheet, type ClosingTerms } from './ClosingSheets';

export type MovableDeal = Pick<Row<'deals'>, 'id' | 'title' | 'amount' | 'stageId'>;

export const STAGE_ICONS = { open: 'arrow-right', won: 'award', lost: 'x-circle' } as const;

async function move(deal: MovableDeal, stage: Stage, { amount, lostReason }: ClosingTerms = {}) {
  await save('deals', { stageId: stage.id, amount, lostReason }, deal.id);
  const undo = { undoMoveTo: stage.id, amount: amount && deal.amount };
  showDone(t('deals.moved', { stage: stage.name }), () => save('deals', undo, deal.id));
}

/** Every way of moving a deal goes through this: it asks what closing needs, saves, and offers Undo. Render `sheet`. */
export function useDealMoves() {
  const viewer = useViewer();
  const [asked, setAsked] = useState<{ deal: MovableDeal; stage?: Stage } | null>(null);
  const close = () => setAsked(null);
  const chooseStage = useCallback((deal: MovableDeal) => setAsked({ deal }), []);
  const moveTo = useCallback(async (deal: MovableDeal, stage: Stage) => {
    if (stage.id === deal.stageId) return;
    if (stage.kind === 'open') await move(deal, stage);
    else setAsked({ deal, stage });
  }, []);

  function sheetFor({ deal, stage }: NonNullable<typeof asked>) {
    if (!stage) {
      const actions = liveStages(viewer).map((each) => ({
        label: each.name,
        icon: STAGE_ICONS[each.kind],
        checked: each.id === deal.stageId,
        onPress: () => moveTo(deal, each),
      }));
      return <ActionSheet title={t('deals.moveTo')} actions={actions} onClose={close} />;
    }
    const onConfirm = async ({ amount, lostReason }: ClosingTerms) => {
      // An amount that was only confirmed is not sent, so that it cannot overwrite a colleague's correction.
      const isChanged = amount !== undefined && roundMoney(amount, viewer.org.currency) !== deal.amount;
      await move(deal, stage, { lostReason, amount: isChanged ? amount : undefined });
      close();
    };
    const ClosingSheet = stage.kind === 'won' ? WonSheet : LostSheet;
    return <ClosingSheet deal={deal} onConfirm={onConfirm} onClose={close} />;
  }

  return { chooseStage, moveTo, sheet: asked && sheetFor(asked) };
}

export function MoveButton({ deal, onPress }: { deal: MovableDeal; onPress(deal: MovableDeal): void }) {
  return (
    <IconButton
      label={t('deals.moveDeal', { title: deal.title })}
      icon="more-vertical"
      kind="bare"
      onPress={() => onPress(deal)}
    />
  );
}
