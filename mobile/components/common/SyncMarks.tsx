import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { t } from '../../i18n/i18n';
import { useAppSelector } from '../../store/store';
import { Icon } from './Icon';
import { Pill } from './Pill';
import { Tap } from './Tap';
import { Text } from './Text';

/** How many edits wait or have failed. Nothing is drawn when all is synced. */
export function SyncBadge() {
  const navigation = useNavigation();
  const waiting = useAppSelector(({ sync }) => sync.waiting);
  const failed = useAppSelector(({ sync }) => sync.failed);
  if (waiting + failed === 0) return null;
  const label = failed > 0 ? t('common.failed', { count: failed }) : t('common.waiting', { count: waiting });
  return (
    <Tap aria-label={label} onPress={() => navigation.navigate('Sync')} className="min-h-11 justify-center">
      <Pill label={label} tone={failed > 0 ? 'red' : 'amber'} icon={failed > 0 ? 'alert-circle' : 'upload-cloud'} />
    </Tap>
  );
}

export function SyncMark({ recordId }: { recordId: string }) {
  const mark = useAppSelector(({ sync }) => sync.marks[recordId]);
  if (mark === 'failed') return <Pill label={t('common.markFailed')} tone="red" />;
  return mark ? (
    <View role="img" aria-label={t('common.markWaiting')}>
      <Icon name="upload-cloud" size={14} color="quiet" />
    </View>
  ) : null;
}

/** Leads from a record whose edit was refused to the reason. */
export function FailedNotice({ recordId }: { recordId: string }) {
  const navigation = useNavigation();
  if (!useAppSelector(({ sync }) => sync.marks[recordId] === 'failed')) return null;
  return (
    <Tap
      onPress={() => navigation.navigate('Sync')}
      className="min-h-11 flex-row items-center justify-center gap-2 bg-red-fill px-4"
    >
      <Icon name="alert-circle" size={16} color="red" />
      <Text size="small" strong tone="red">
        {t('common.notSaved')}
      </Text>
    </Tap>
  );
}
