import { View } from 'react-native';
import { formatDayAndTime } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { syncNow } from '../../store/edits';
import { useAppSelector } from '../../store/store';
import { useUnsent } from '../../store/unsent';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { UnsentCard } from './UnsentCard';

function Standing() {
  const { lastSyncAt, problem, loading, isOutdated } = useAppSelector(({ sync }) => sync);
  return (
    <View className="mx-4 mb-3 gap-2 rounded-2xl bg-panel p-4">
      <Text strong tone="brand-deep">
        {lastSyncAt ? t('sync.lastSync', { when: formatDayAndTime(lastSyncAt) }) : t('sync.neverSynced')}
      </Text>
      {loading && (
        <>
          <ProgressBar label={t('sync.loading')} share={loading.done / loading.total} onPanel />
          <Text size="small" tone="brand-deep">
            {t('sync.loading')}
          </Text>
        </>
      )}
      {problem ? (
        <Text role="alert" size="small" tone="brand-deep">
          {isOutdated ? problem : t('sync.problem', { problem })}
        </Text>
      ) : null}
    </View>
  );
}

export function SyncScreen() {
  return (
    <Page
      title={t('menu.sync')}
      scrolls={false}
      footer={<Button label={t('sync.now')} icon="refresh-cw" onPress={syncNow} />}
    >
      <PagedList
        list={{ rows: useUnsent() }}
        header={<Standing />}
        empty={<EmptyState icon="check" title={t('sync.allSent')} hint={t('sync.allSentHint')} />}
        renderRow={(item) => <UnsentCard item={item} />}
      />
    </Page>
  );
}
