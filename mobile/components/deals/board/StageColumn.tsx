import type { DealFilter } from '@sales-crm/core/deals/filter';
import { closedPeriod, filterOfKind, listDeals } from '@sales-crm/core/deals/queries';
import type { Stage } from '@sales-crm/core/deals/stageMoves';
import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { View } from 'react-native';
import { dotted, formatAmount } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { usePagedQuery, useViewer } from '../../../store/hooks';
import { Text } from '../../common/Text';
import { ListSkeleton } from '../../skeletons/ListSkeleton';
import { DealCard, type CardHandlers } from './DealCard';

interface CardsProps extends CardHandlers {
  stage: Stage;
  filter: DealFilter;
  liftedId: string | undefined;
}

// The foot leaves room for the "+" button and the drop zones.
const padding = { paddingBottom: 84 };
const followTop = { disabled: true };

const Cards = memo(function Cards({ stage, filter, liftedId, ...handlers }: CardsProps) {
  const { rows, loadMore } = usePagedQuery(listDeals, { ...filterOfKind(filter, stage.kind), stageId: stage.id });
  if (!rows) return <ListSkeleton />;
  return (
    <FlashList
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <DealCard deal={item} isLifted={item.id === liftedId} {...handlers} />}
      ListEmptyComponent={
        <Text size="small" tone="quiet" className="p-6 text-center">
          {t('deals.emptyColumn')}
        </Text>
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      drawDistance={100}
      overrideProps={{ initialDrawBatchSize: 12 }}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={followTop}
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    />
  );
});

interface Props extends CardsProps {
  width: number;
  count: number | undefined;
  total: string | undefined;
  isTarget: boolean;
  /** A column reads and draws its cards only once it has come into view. */
  isReached: boolean;
}

export const StageColumn = memo(function StageColumn({
  width,
  count = 0,
  total,
  isTarget,
  isReached,
  ...cards
}: Props) {
  const { org } = useViewer();
  const { stage, filter } = cards;
  const detail =
    stage.kind === 'open'
      ? t('deals.percent', { value: stage.probabilityPct })
      : t(`deals.periods.${closedPeriod(filter)}`);
  return (
    <View
      role="group"
      aria-label={stage.name}
      style={{ width }}
      className={`rounded-t-2xl border-2 border-b-0 web:snap-start ${isTarget ? 'border-brand bg-panel' : 'border-tint bg-tint'}`}
    >
      <View className="px-3 py-2">
        <Text role="heading" aria-level={2} strong tone={isTarget ? 'brand-deep' : 'brand'} numberOfLines={2}>
          {dotted(stage.name, detail)}
        </Text>
        <Text size="small" tone={isTarget ? 'brand-deep' : 'quiet'}>
          {total ? dotted(t('deals.count', { count }), formatAmount(total, org.currency)) : ' '}
        </Text>
      </View>
      <View className="flex-1">{isReached && <Cards {...cards} />}</View>
    </View>
  );
});
