import { View } from 'react-native';
import type { ScreenProps } from '../../app/routes';
import { dotted } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { Avatar } from '../common/Avatar';
import { MenuRow } from '../common/Card';
import { Page } from '../common/Page';
import { Text } from '../common/Text';
import { useSignOut } from './useSignOut';

export function MenuScreen({ navigation }: ScreenProps<'Menu'>) {
  const { user, org } = useViewer();
  const signOut = useSignOut();
  return (
    <Page title={t('common.menu')}>
      <View className="flex-row items-center gap-4 border-b border-line pb-4">
        <Avatar name={user.name} />
        <View className="flex-1">
          <Text strong>{user.name}</Text>
          <Text size="small" tone="quiet">
            {dotted(t(`common.roles.${user.role}`), org.name)}
          </Text>
        </View>
      </View>
      <MenuRow icon="search" label={t('menu.search')} onPress={() => navigation.navigate('Search')} />
      <MenuRow icon="bar-chart-2" label={t('menu.reports')} onPress={() => navigation.navigate('Reports')} />
      <MenuRow icon="life-buoy" label={t('menu.cases')} onPress={() => navigation.navigate('Cases')} />
      <MenuRow icon="map-pin" label={t('menu.checkIn')} onPress={() => navigation.navigate('CheckIn')} />
      {user.role === 'admin' && (
        <MenuRow icon="package" label={t('menu.products')} onPress={() => navigation.navigate('Products')} />
      )}
      <MenuRow icon="upload" label={t('menu.importExport')} onPress={() => navigation.navigate('ImportExport')} />
      <MenuRow
        icon="trash-2"
        label={t('menu.recentlyDeleted')}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
      <MenuRow icon="settings" label={t('menu.settings')} onPress={() => navigation.navigate('Settings')} />
      <MenuRow icon="refresh-cw" label={t('menu.sync')} onPress={() => navigation.navigate('Sync')} />
      <MenuRow icon="log-out" label={t('menu.signOut')} onPress={signOut} />
    </Page>
  );
}
