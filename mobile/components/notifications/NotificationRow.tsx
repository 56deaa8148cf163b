import type { InboxEntry } from '@sales-crm/core/notifications/inbox';
import { formatDayAndTime } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { markRead } from '../../store/inbox';
import { IconButton } from '../common/Button';
import { RowCard } from '../common/Card';
import { Text } from '../common/Text';
import { useOpenRecord } from './useOpenRecord';

export function NotificationRow({ entry: { id, title, body, data, createdAt, isRead } }: { entry: InboxEntry }) {
  const openRecord = useOpenRecord();
  const read = () => markRead([id]);
  return (
    <RowCard
      title={title}
      subtitle={body}
      subtitleTone="ink"
      selected={!isRead}
      action={!isRead && <IconButton label={t('notifications.markRead')} icon="x" kind="bare" onPress={read} />}
      onPress={() => (openRecord(data), read())}
    >
      <Text size="small" tone="quiet">
        {formatDayAndTime(createdAt)}
      </Text>
    </RowCard>
  );
}
