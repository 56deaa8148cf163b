import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone needs nothing: once the drag has begun, the system cancels every scroll view under the finger. */
export function useScrollHold(_board: RefObject<View | null>, _isHeld: () => boolean) {}
