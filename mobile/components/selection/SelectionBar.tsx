import type { OwnedTable } from '@sales-crm/core/changes/ownership';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { Button, IconButton } from '../common/Button';
import { Text } from '../common/Text';
import { ReassignSheet } from '../oversight/ReassignSheet';
import { SELECTION_LIMIT, type Selection } from './useSelection';

interface Props {
  table: OwnedTable;
  selection: Selection;
  /** Further buttons, beside Reassign. */
  children?: ReactNode;
}

/** What can be done with several records at once. */
export function SelectionBar({ table, selection: { ids, addAll, stop }, children }: Props) {
  const { user } = useViewer();
  const [isReassigning, setReassigning] = useState(false);
  if (!ids) return null;
  const count = ids.length;
  const isFull = count === SELECTION_LIMIT;
  return (
    <View className="mx-2 mb-2 rounded-3xl bg-tray px-3 pb-3">
      <View className="flex-row items-center pl-1">
        <Text strong tone="brand-deep" className="flex-1">
          {t(isFull ? 'common.selection.full' : 'common.selection.count', { count })}
        </Text>
        {!isFull && <Button kind="link" label={t('common.selection.all')} onPress={addAll} />}
        <IconButton label={t('common.selection.stop')} icon="x" kind="bare" onPress={stop} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {user.role !== 'rep' && (
          <Button
            kind="outline"
            className="grow"
            disabled={count === 0}
            label={t('oversight.reassign.confirm')}
            onPress={() => setReassigning(true)}
          />
        )}
        {children}
      </View>
      {isReassigning && <ReassignSheet table={table} ids={ids} onDone={stop} onClose={() => setReassigning(false)} />}
    </View>
  );
}
