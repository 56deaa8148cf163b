import { useEffect, useRef, useSyncExternalStore } from 'react';
import type { LayoutChangeEvent } from 'react-native';

const floors = new Set<{ current: number }>();
let onChange = () => {};

/** Keeps toasts above something at the foot of the screen. Gives its `onLayout`. */
export function useToastFloor(isInFront = true) {
  const height = useRef(0);
  useEffect(() => {
    if (!isInFront) return;
    floors.add(height);
    onChange();
    return () => (floors.delete(height), onChange());
  }, [isInFront]);
  return ({ nativeEvent }: LayoutChangeEvent) => {
    height.current = nativeEvent.layout.height;
    onChange();
  };
}

function subscribe(listener: () => void) {
  onChange = listener;
  return () => void (onChange = () => {});
}

const highest = () => Math.max(0, ...[...floors].map(({ current }) => current));

export const useHighestFloor = () => useSyncExternalStore(subscribe, highest);
