import type { QuoteLine } from '@sales-crm/core/quotes/schema';
import { t } from '../../../i18n/i18n';
import { newId } from '../../../store/edits';
import type { Draft } from '../../../store/quoteDraft';
import { showDone } from '../../../store/toasts';
import { ActionSheet } from '../../common/Sheet';

interface Props {
  draft: Draft;
  line: QuoteLine;
  /** The ids of all the lines, in order. */
  order: string[];
  onDescribe(): void;
  onClose(): void;
}

export function LineMenu({ draft, line, order, onDescribe, onClose }: Props) {
  const place = order.indexOf(line.id);
  const others = order.filter((id) => id !== line.id);
  const orderWith = (id: string, at: number) => [...others.slice(0, at), id, ...others.slice(at)];
  const moveTo = (at: number) => () => draft.save({ lineOrder: orderWith(line.id, at) });

  async function remove() {
    await draft.save({ lines: [{ id: line.id, deleted: true }] });
    const { productId, qty, unitPrice, discountPct, description } = line;
    // A removed line never returns, so Undo adds its like under a new id.
    const again = { id: newId(), productId, qty, unitPrice, discountPct, description };
    showDone(t('quotes.lineRemoved', { name: line.name }), () =>
      draft.save({ lines: [again], lineOrder: orderWith(again.id, place) }),
    );
  }

  return (
    <ActionSheet
      title={line.name}
      onClose={onClose}
      actions={[
        !line.description && { label: t('quotes.addDescription'), icon: 'align-left', onPress: onDescribe },
        place > 1 && { label: t('quotes.moveToTop'), icon: 'chevrons-up', onPress: moveTo(0) },
        place > 0 && { label: t('quotes.moveUp'), icon: 'arrow-up', onPress: moveTo(place - 1) },
        place < others.length && { label: t('quotes.moveDown'), icon: 'arrow-down', onPress: moveTo(place + 1) },
        { label: t('quotes.removeLine'), icon: 'trash-2', destructive: true, onPress: remove },
      ]}
    />
  );
}
