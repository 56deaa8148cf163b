import type { DealFilter } from '@sales-crm/core/deals/filter';
import { summarisePipeline } from '@sales-crm/core/deals/queries';
import { firstStage, liveStages } from '@sales-crm/core/deals/stageMoves';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useQuery, useViewer } from '../../../store/hooks';
import { attempt } from '../../common/Tap';
import { DragOverlay } from './DragOverlay';
import { COLUMN_GAP, columnsReached, GUTTER, layOut } from './geometry';
import { StageColumn } from './StageColumn';
import { useCardDrag } from './useCardDrag';
import { useScrollHold } from './useScrollHold';
import { useDealMoves } from '../useDealMoves';

interface BoardProps {
  /** Shows one person's deals. */
  ownerId?: string;
  /** Must keep its identity while it means the same. */
  filter?: DealFilter;
  /** Floats over the board, and makes way while a card is dragged. */
  children?: ReactNode;
}

const spacing = { paddingHorizontal: GUTTER, gap: COLUMN_GAP };

/** One column per stage. It fills its parent, which must not scroll. */
export function DealBoard({ ownerId, filter: chosen, children }: BoardProps) {
  const viewer = useViewer();
  const stages = liveStages(viewer);
  const filter = useMemo(() => ({ ...chosen, ...(ownerId && { ownerIds: [ownerId] }) }), [chosen, ownerId]);
  const summary = useQuery(summarisePipeline, filter);
  const sums = new Map(summary?.columns.map((column) => [column.stage.id, column]));
  const { chooseStage, moveTo, sheet } = useDealMoves();

  const window = useWindowDimensions();
  const [size, setSize] = useState({ width: window.width, height: window.height });
  const layout = layOut(size.width, size.height, stages.length);
  const columnWidth = layout.step - COLUMN_GAP;
  const [reached, setReached] = useState(0);
  // The column that only peeks in waits for the others.
  const inView = Math.max(1, columnsReached(0, layout) - (summary ? 0 : 1));

  const frame = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const { drag, session, gesture, carried } = useCardDrag({
    layout,
    scrollTo: (x) => scroller.current?.scrollTo({ x }),
    onDrop(deal, target) {
      const stage = typeof target === 'number' ? stages[target] : firstStage(viewer, target);
      if (stage) void attempt(() => moveTo(deal, stage));
    },
  });
  useScrollHold(frame, session.isHeld);

  return (
    <View ref={frame} className="mt-1 flex-1 overflow-hidden">
      <GestureDetector gesture={gesture} touchAction="manipulation">
        <View
          collapsable={false}
          className="flex-1"
          // A browser reports no size for a covered screen.
          onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
        >
          <ScrollView
            ref={scroller}
            horizontal
            snapToInterval={layout.step}
            decelerationRate="fast"
            disableIntervalMomentum
            scrollEventThrottle={16}
            onScroll={({ nativeEvent: { contentOffset } }) => {
              session.scroll(contentOffset.x);
              setReached(Math.max(reached, columnsReached(contentOffset.x, layout)));
            }}
            keyboardShouldPersistTaps="handled"
            className="web:snap-x web:snap-mandatory web:scroll-px-4"
            contentContainerStyle={spacing}
          >
            {stages.map((stage, index) => (
              <StageColumn
                key={stage.id}
                stage={stage}
                filter={filter}
                width={columnWidth}
                count={sums.get(stage.id)?.count}
                total={sums.get(stage.id)?.total}
                isReached={index < Math.max(reached, inView)}
                isTarget={drag?.target === index && stage.id !== drag.deal.stageId}
                liftedId={drag?.deal.stageId === stage.id ? drag.deal.id : undefined}
                onTouch={session.touch}
                onMenu={chooseStage}
              />
            ))}
          </ScrollView>
        </View>
      </GestureDetector>
      {drag ? (
        <DragOverlay
          drag={drag}
          left={GUTTER + stages.findIndex(({ id }) => id === drag.deal.stageId) * layout.step - drag.liftedAt}
          width={columnWidth}
          carried={carried}
        />
      ) : (
        children
      )}
      {sheet}
    </View>
  );
}
