import { useRef } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { reasonOf, showProblem } from '../../store/toasts';

export interface TapProps extends Omit<PressableProps, 'onPress'> {
  onPress(): unknown;
}

/** Runs an action, showing the reason if it throws. */
export async function attempt(action: () => unknown) {
  try {
    await action();
  } catch (error) {
    showProblem(reasonOf(error));
  }
}

/** Anything that can be tapped. A tap is ignored while the last one's action runs, so a double tap acts once. */
export function Tap({ onPress, className = '', disabled, ...props }: TapProps) {
  const isBusy = useRef(false);
  async function press() {
    if (isBusy.current) return;
    isBusy.current = true;
    await attempt(onPress);
    isBusy.current = false;
  }
  return (
    <Pressable
      role="button"
      onPress={press}
      disabled={disabled}
      className={`active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    />
  );
}
