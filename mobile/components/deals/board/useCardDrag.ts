import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DragSession, type Drag, type DragBoard } from './DragSession';

/** A finger that moves sooner is scrolling. */
export const LIFT_AFTER_MS = 320;

/** One gesture serves the whole board, so a drag outlives its card being recycled or scrolled away. */
export function useCardDrag(board: DragBoard) {
  const [drag, setDrag] = useState<Drag | null>(null);
  const [session] = useState(() => new DragSession(setDrag));
  useEffect(() => session.attach(board));
  useEffect(() => () => session.end(false), [session]);

  const carried = useSharedValue({ byX: 0, y: 0 });
  const gesture = useMemo(() => {
    const { lift, carry, end } = session;
    return Gesture.Pan()
      .withTestId('cardDrag')
      .maxPointers(1)
      .activateAfterLongPress(LIFT_AFTER_MS)
      .onStart(({ x, y }) => {
        'worklet';
        carried.set({ byX: 0, y });
        scheduleOnRN(lift, x, y);
      })
      .onUpdate(({ x, y, translationX }) => {
        'worklet';
        carried.set({ byX: translationX, y });
        scheduleOnRN(carry, x, y);
      })
      .onFinalize((_, isReleased) => {
        'worklet';
        scheduleOnRN(end, isReleased);
      });
  }, [session, carried]);

  return { drag, session, gesture, carried };
}
