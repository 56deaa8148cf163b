import { useNavigation } from '@react-navigation/native';
import type { ListedDeal } from '@sales-crm/core/deals/queries';
import { memo } from 'react';
import { View } from 'react-native';
import { dotted } from '../../../i18n/format';
import { useViewer } from '../../../store/hooks';
import { SyncMark } from '../../common/SyncMarks';
import { Tap } from '../../common/Tap';
import { Text } from '../../common/Text';
import { DealFacts } from '../DealFacts';
import { ownerCaption } from '../DealRow';
import { MoveButton } from '../useDealMoves';
import { LIFT_AFTER_MS } from './useCardDrag';

export function CardFace({ deal }: { deal: ListedDeal }) {
  const viewer = useViewer();
  return (
    <>
      <View className="flex-row items-center gap-2 pr-8">
        <View className="flex-1">
          <Text strong numberOfLines={2}>
            {deal.title}
          </Text>
          <Text size="small" tone="quiet" numberOfLines={2}>
            {dotted(deal.accountName, ownerCaption(viewer, deal.ownerId), deal.lostReason)}
          </Text>
        </View>
        <SyncMark recordId={deal.id} />
      </View>
      <DealFacts deal={deal} />
    </>
  );
}

export interface CardHandlers {
  onTouch(deal: ListedDeal): void;
  onMenu(deal: ListedDeal): void;
}

// A press that has counted as long no longer counts as a tap, so dropping a card does not also open it.
const notATap = { onLongPress() {}, delayLongPress: LIFT_AFTER_MS - 60 };

type Props = CardHandlers & { deal: ListedDeal; isLifted: boolean };

function Card({ deal, isLifted, onTouch, onMenu }: Props) {
  const navigation = useNavigation();
  return (
    <View className={`mx-2 mb-2 rounded-2xl border border-line bg-white ${isLifted ? 'opacity-30' : 'opacity-100'}`}>
      <Tap
        onPressIn={() => onTouch(deal)}
        onPress={() => navigation.navigate('Deal', { id: deal.id })}
        className="p-3"
        {...notATap}
      >
        <CardFace deal={deal} />
      </Tap>
      <View className="absolute right-0 top-1">
        <MoveButton deal={deal} onPress={onMenu} />
      </View>
    </View>
  );
}

// Every move reads a column's deals afresh, and most have not changed. The handlers keep their identity.
export const DealCard = memo(Card, (before, after) => JSON.stringify(before) === JSON.stringify(after));
