import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Left on, the reachability probe calls a Google address on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the phone regains a network or the user returns to the app. Returns how to stop. */
export function onWakeUp(callback: () => void) {
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => isConnected && callback());
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && callback());
  return () => {
    stopNetwork();
    foreground.remove();
  };
}
