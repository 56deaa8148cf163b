import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { t } from '../../../i18n/i18n';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { STAGE_ICONS } from '../useDealMoves';
import { CardFace } from './DealCard';
import type { Drag } from './DragSession';
import { DROP_ZONE_HEIGHT } from './geometry';

const ZONES = {
  lost: { tone: 'red', resting: 'border-red bg-red-fill', aimed: 'border-red bg-red' },
  won: { tone: 'green', resting: 'border-green bg-green-fill', aimed: 'border-green bg-green' },
} as const;

function DropZone({ kind, isTarget }: { kind: keyof typeof ZONES; isTarget: boolean }) {
  const { tone, resting, aimed } = ZONES[kind];
  return (
    <View
      className={`flex-1 flex-row items-center justify-center gap-2 rounded-2xl border-2 ${isTarget ? aimed : `border-dashed ${resting}`}`}
    >
      <Icon name={STAGE_ICONS[kind]} color={isTarget ? 'white' : tone} />
      <Text strong tone={isTarget ? 'white' : tone}>
        {t(`deals.kinds.${kind}`)}
      </Text>
    </View>
  );
}

/** The card rides above the finger, which leaves what the finger points at in view. */
const CARD_RISE = 76;

interface Props {
  drag: Drag;
  /** Where the card's column stood when it was lifted. */
  left: number;
  width: number;
  carried: SharedValue<{ byX: number; y: number }>;
}

/** The lifted card, and the zones that close a deal. */
export function DragOverlay({ drag: { deal, target }, left, width, carried }: Props) {
  const following = useAnimatedStyle(() => {
    const { byX, y } = carried.get();
    return { transform: [{ translateX: byX }, { translateY: y - CARD_RISE }, { rotate: '-2deg' }] };
  });
  return (
    <View testID="dragOverlay" className="absolute inset-0 z-10" style={{ pointerEvents: 'none' }}>
      <View className="absolute inset-x-0 bottom-0 flex-row gap-2 bg-white p-2" style={{ height: DROP_ZONE_HEIGHT }}>
        <DropZone kind="lost" isTarget={target === 'lost'} />
        <DropZone kind="won" isTarget={target === 'won'} />
      </View>
      <Animated.View style={[{ position: 'absolute', top: 0, left, width }, following]}>
        <View className="mx-2 rounded-2xl border border-brand bg-white p-3 shadow-lg">
          <CardFace deal={deal} />
        </View>
      </Animated.View>
    </View>
  );
}
