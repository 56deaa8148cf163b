import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import type { TabName } from '../../app/routes';
import { t } from '../../i18n/i18n';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';

const ICONS: Record<TabName, IconName> = {
  Today: 'sun',
  Leads: 'user-plus',
  Pipeline: 'columns',
  Quotes: 'file-text',
  Customers: 'briefcase',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  if (useIsKeyboardOpen()) return null;
  return (
    <View
      role="navigation"
      className="rounded-t-3xl border border-b-0 border-line bg-white"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-column flex-row self-center px-1">
        {state.routes.map(({ key, name }, index) => {
          const isActive = index === state.index;
          const label = t(`common.tabs.${name as TabName}`);
          return (
            <Tap
              key={key}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              className="grow items-center py-2"
            >
              <View className={`h-10 w-10 items-center justify-center rounded-full ${isActive ? 'bg-band-top' : ''}`}>
                <Icon name={ICONS[name as TabName]} color={isActive ? 'white' : 'ink'} />
              </View>
              <Text size="caption" strong={isActive} tone={isActive ? 'brand' : 'ink'} maxFontSizeMultiplier={1.1}>
                {label}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}
