import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { createURL } from 'expo-linking';
import { Suspense, useEffect, type ReactNode } from 'react';
import { CrashGuard } from '../components/common/CrashGuard';
import { TabBar } from '../components/common/TabBar';
import { ListSkeleton } from '../components/skeletons/ListSkeleton';
import { TodayScreen } from '../components/today/TodayScreen';
import { keepForOffline } from '../device/keepForOffline';
import { t } from '../i18n/i18n';
import { colors } from '../theme/theme';
import { Companions } from './Companions';
import { LaterScreen, loadScreens } from './LaterScreen';
import { stackLinks, tabLinks } from './links';
import type { Routes } from './routes';
import { useTabsDrawn } from './useTabsDrawn';
import { WhileCovered } from './WhileCovered';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

const pathsOf = (entries: object) =>
  Object.fromEntries(Object.entries(entries).map(([name, path]) => [name, `app/${path}`]));

const linking: LinkingOptions<Routes> = {
  prefixes: [createURL('/')],
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: pathsOf(tabLinks) }, ...pathsOf(stackLinks) } },
};

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white, primary: colors.brand } };

// In a browser, a screen scrolls only with `flex`, and a covered list keeps its place only while attached.
const stackOptions = { headerShown: false, cardStyle: { flex: 1 }, detachPreviousScreen: false };

const guarded = ({ children }: { children: ReactNode }) => (
  <WhileCovered>
    <CrashGuard>
      <Suspense fallback={<ListSkeleton />}>{children}</Suspense>
    </CrashGuard>
  </WhileCovered>
);

const tabNames = Object.keys(tabLinks);

function Tabs() {
  const drawn = useTabsDrawn(tabNames.length);
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={guarded}
    >
      {tabNames.map((name, index) => (
        <Tab.Screen
          key={name}
          name={name}
          component={name === 'Today' ? TodayScreen : LaterScreen}
          options={{ lazy: index >= drawn }}
        />
      ))}
    </Tab.Navigator>
  );
}

/** One stack around the tabs. */
export function Navigation() {
  // A failure here shows when the user opens one of those screens.
  useEffect(() => void loadScreens().then(keepForOffline, () => undefined), []);
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ formatter: () => t('common.appName') }}>
      <Stack.Navigator screenOptions={stackOptions} screenLayout={guarded}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.keys(stackLinks).map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            component={LaterScreen}
            getId={({ params }) => (params as { id?: string } | undefined)?.id}
          />
        ))}
      </Stack.Navigator>
      <Companions />
    </NavigationContainer>
  );
}
