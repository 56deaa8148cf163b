import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { t } from '../../i18n/i18n';
import { useAppSelector } from '../../store/store';
import { Banner } from './Banner';
import { Icon } from './Icon';
import { Pill } from './Pill';
import { Tap } from './Tap';

function useBadge(): Parameters<typeof Pill>[0] | null {
  const { waiting, failed, loading, isOutdated } = useAppSelector(({ sync }) => sync);
  if (isOutdated) return { label: t('sync.outdated'), tone: 'red', icon: 'alert-circle' };
  if (failed > 0) return { label: t('common.failed', { count: failed }), tone: 'red', icon: 'alert-circle' };
  if (waiting > 0) return { label: t('common.waiting', { count: waiting }), tone: 'amber', icon: 'upload-cloud' };
  if (!loading) return null;
  const percent = Math.min(99, Math.floor((100 * loading.done) / loading.total));
  return { label: t('sync.loadingBadge', { percent: String(percent) }), tone: 'blue', icon: 'download-cloud' };
}

/** How many edits wait or have failed, or how far a full load has come. Nothing is drawn when all is synced. */
export function SyncBadge() {
  const navigation = useNavigation();
  const badge = useBadge();
  if (!badge) return null;
  return (
    <Tap aria-label={badge.label} onPress={() => navigation.navigate('Sync')} className="min-h-11 justify-center">
      <Pill {...badge} />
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
    <Banner label={t('common.notSaved')} icon="alert-circle" tone="red" onPress={() => navigation.navigate('Sync')} />
  );
}
