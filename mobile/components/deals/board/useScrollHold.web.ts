import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

/** A browser takes a moving touch for scrolling unless a listener, in place before the touch began, refuses. */
export function useScrollHold(board: RefObject<View | null>, isHeld: () => boolean) {
  useEffect(() => {
    const element = board.current as unknown as HTMLElement;
    const refuse = (event: TouchEvent) => void (isHeld() && event.cancelable && event.preventDefault());
    element.addEventListener('touchmove', refuse, { passive: false });
    return () => element.removeEventListener('touchmove', refuse);
  }, [board, isHeld]);
}
