import { useState } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n/i18n';
import { removeWithUndo } from '../../store/edits';
import { useViewer } from '../../store/hooks';
import { showDone } from '../../store/toasts';
import { Button, IconButton } from '../common/Button';
import { ActionSheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { ReassignSheet } from '../oversight/ReassignSheet';
import { settableStatuses } from './options';
import { useStatusChange } from './useStatusChange';

/** What can be done with several leads at once. */
export function SelectionBar({ ids, onDone }: { ids: string[]; onDone(): void }) {
  const { user } = useViewer();
  const [sheet, setSheet] = useState<'status' | 'reassign' | null>(null);
  const count = ids.length;
  const { changeStatus, reasonSheet } = useStatusChange(ids, (status) => {
    showDone(t('leads.statusChanged', { count, status: t(`leads.statuses.${status}`) }));
    onDone();
  });
  async function remove() {
    await removeWithUndo('leads', ids, t('leads.deleted', { count }));
    onDone();
  }
  const button = { kind: 'outline', className: 'grow', disabled: count === 0 } as const;
  return (
    <View className="mx-2 mb-2 rounded-3xl bg-tray px-3 pb-3">
      <View className="flex-row items-center pl-1">
        <Text strong tone="brand-deep" className="flex-1">
          {count > 0 ? t('leads.selected', { count }) : t('leads.selectHint')}
        </Text>
        <IconButton label={t('leads.stopSelecting')} icon="x" kind="bare" onPress={onDone} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {user.role !== 'rep' && <Button {...button} label={t('leads.reassign')} onPress={() => setSheet('reassign')} />}
        <Button {...button} label={t('leads.status')} onPress={() => setSheet('status')} />
        <Button {...button} label={t('common.delete')} kind="danger" onPress={remove} />
      </View>
      {sheet === 'status' && (
        <ActionSheet
          title={t('leads.changeStatus')}
          actions={settableStatuses.map(({ value, label }) => ({ label, onPress: () => changeStatus(value) }))}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'reassign' && <ReassignSheet table="leads" ids={ids} onDone={onDone} onClose={() => setSheet(null)} />}
      {reasonSheet}
    </View>
  );
}
