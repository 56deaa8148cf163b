import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { createURL } from 'expo-linking';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { CrashGuard } from '../components/common/CrashGuard';
import { TabBar } from '../components/common/TabBar';
import { keepForOffline } from '../device/keepForOffline';
import { t } from '../i18n/i18n';
import { colors } from '../theme/theme';
import { Companions } from './Companions';
import type { Routes } from './routes';
import { screens, tabs } from './screens';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

const pathsOf = (entries: object) =>
  Object.fromEntries(Object.entries(entries).map(([name, [path]]) => [name, `app/${path}`]));

const linking: LinkingOptions<Routes> = {
  prefixes: [createURL('/')],
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(screens) } },
};

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white, primary: colors.brand } };

// In a browser, a screen scrolls only with `flex`, and a covered list keeps its place only while attached.
const stackOptions = { headerShown: false, cardStyle: { flex: 1 }, detachPreviousScreen: false };

const guarded = ({ children }: { children: ReactNode }) => <CrashGuard>{children}</CrashGuard>;

function Tabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={guarded}
    >
      {Object.entries(tabs).map(([name, [, screen]]) => (
        <Tab.Screen key={name} name={name} component={screen} />
      ))}
    </Tab.Navigator>
  );
}

/** One stack around the tabs. */
export function Navigation() {
  useEffect(keepForOffline, []);
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ formatter: () => t('common.appName') }}>
      <Stack.Navigator screenOptions={stackOptions} screenLayout={guarded}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(screens).map(([name, [, screen]]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={screen as ComponentType}
            getId={({ params }) => (params as { id?: string } | undefined)?.id}
          />
        ))}
      </Stack.Navigator>
      <Companions />
    </NavigationContainer>
  );
}
