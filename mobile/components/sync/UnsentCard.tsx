import { namesIn } from '@sales-crm/core/sync/namesIn';
import { View } from 'react-native';
import { dotted, formatDayAndTime } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useQuery, useRecord, useViewer } from '../../store/hooks';
import { showDone } from '../../store/toasts';
import { discardUnsent, retryUnsent, type Unsent } from '../../store/unsent';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { confirm } from '../common/Dialog';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { idsIn, titleOf, valuesOf } from './describe';
import { useEditorOf } from './useEditorOf';

async function discard({ id, dependents }: Unsent, title: string) {
  const others = dependents.map((item) => `• ${titleOf(item)}`);
  const body = [title, '', t(others.length > 0 ? 'sync.discardWith' : 'sync.discardAlone'), ...others].join('\n');
  const question = { title: t('sync.discardTitle'), body, confirmLabel: t('common.discard'), destructive: true };
  if (!(await confirm(question))) return;
  await discardUnsent(id);
  showDone(t('sync.discarded'));
}

export function UnsentCard({ item }: { item: Unsent }) {
  const record = useRecord(item.table, item.recordId);
  const edit = useEditorOf(item.table, record);
  const ids = idsIn(item);
  const names = useQuery(namesIn, ids.length > 0 ? { ids } : null);
  const values = valuesOf(useViewer(), names ?? {}, item);
  const title = titleOf(item, record);
  const hasFailed = item.state === 'failed';
  return (
    <Card>
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text strong>{title}</Text>
          <Text size="small" tone="quiet">
            {dotted(formatDayAndTime(item.payload.updatedAt as string), item.isHeld && t('sync.held'))}
          </Text>
        </View>
        <Pill label={t(hasFailed ? 'common.markFailed' : 'sync.waiting')} tone={hasFailed ? 'red' : 'amber'} />
      </View>
      {values ? (
        <Text size="small" selectable numberOfLines={hasFailed ? undefined : 3}>
          {values}
        </Text>
      ) : null}
      {hasFailed && (
        <>
          <View className="rounded-xl bg-red-fill px-3 py-2">
            <Text size="small" tone="red">
              {item.reason}
            </Text>
          </View>
          <View className="flex-row flex-wrap gap-2">
            <Button label={t('sync.retry')} kind="outline" className="grow" onPress={() => retryUnsent(item.id)} />
            {edit && <Button label={t('common.edit')} kind="outline" className="grow" onPress={edit} />}
            <Button label={t('common.discard')} kind="danger" className="grow" onPress={() => discard(item, title)} />
          </View>
        </>
      )}
    </Card>
  );
}
