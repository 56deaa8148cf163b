import { sendIntent } from 'expo-linking';
import { Platform, View } from 'react-native';
import { t } from '../../i18n/i18n';
import { markRead, useInbox, useUnread } from '../../store/inbox';
import { Button, IconButton } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { AlertsOff } from './AlertsOff';
import { NotificationRow } from './NotificationRow';

// From Android 12 a reminder is on time only with this permission, which an app can neither ask for nor read here.
const needsExactAlarms = Platform.OS === 'android' && Platform.Version >= 31;
const openExactAlarms = () => sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');

export function NotificationsScreen() {
  const rows = useInbox();
  const unreadIds = useUnread().map(({ id }) => id);
  return (
    <Page
      title={t('common.notifications')}
      subtitle={unreadIds.length > 0 ? t('notifications.unread', { count: unreadIds.length }) : undefined}
      scrolls={false}
      actions={
        unreadIds.length > 0 && (
          <IconButton label={t('notifications.markAllRead')} icon="check" onPress={() => markRead(unreadIds)} />
        )
      }
      footer={needsExactAlarms && <Button kind="link" label={t('notifications.exact')} onPress={openExactAlarms} />}
    >
      <PagedList
        list={{ rows }}
        header={
          <View className="px-4 pb-2.5">
            <AlertsOff />
          </View>
        }
        empty={<EmptyState icon="bell" title={t('notifications.empty')} hint={t('notifications.emptyHint')} />}
        renderRow={(entry) => <NotificationRow entry={entry} />}
      />
    </Page>
  );
}
