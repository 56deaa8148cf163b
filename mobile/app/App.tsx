import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { EntranceScreen } from '../components/authentication/EntranceScreen';
import { WaitingScreen } from '../components/authentication/WaitingScreen';
import { DialogHost } from '../components/common/Dialog';
import { iconFont } from '../components/common/Icon';
import { ToastHost } from '../components/common/ToastHost';
import { ViewerContext } from '../store/hooks';
import { start } from '../store/session';
import { reduxStore, useAppSelector } from '../store/store';
import { fonts } from '../theme/theme';
import { GestureRoot } from './GestureRoot';
import { Navigation } from './Navigation';

void preventAutoHideAsync();
// The store opens while the fonts load.
void start();

function CurrentScreen() {
  const { status, viewer } = useAppSelector(({ session }) => session);
  if (status === 'signedOut') return <EntranceScreen />;
  if (status !== 'signedIn' || !viewer) return <WaitingScreen />;
  return (
    <ViewerContext value={viewer}>
      <Navigation />
    </ViewerContext>
  );
}

export function App() {
  const [hasFonts, fontError] = useFonts({ ...fonts, ...iconFont });
  const canDraw = hasFonts || fontError !== null;
  useEffect(() => void (canDraw && hideAsync()), [canDraw]);
  return (
    <Provider store={reduxStore}>
      <GestureRoot style={{ flex: 1 }}>
        <SafeAreaProvider>
          <StatusBar style="dark" />
          {canDraw && <CurrentScreen />}
          <DialogHost />
          <ToastHost />
        </SafeAreaProvider>
      </GestureRoot>
    </Provider>
  );
}
