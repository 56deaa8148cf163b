import { useState } from 'react';
import { t } from '../../i18n/i18n';
import { removeWithUndo } from '../../store/edits';
import { showDone } from '../../store/toasts';
import { Button } from '../common/Button';
import { ActionSheet } from '../common/Sheet';
import { settableStatuses } from './options';
import { useStatusChange } from './useStatusChange';

/** The buttons of a `SelectionBar` that only leads have. */
export function SelectedLeads({ ids, onDone }: { ids: string[]; onDone(): void }) {
  const [isChoosing, setChoosing] = useState(false);
  const count = ids.length;
  const { changeStatus, reasonSheet } = useStatusChange(ids, (status) => {
    showDone(t('leads.statusChanged', { count, status: t(`leads.statuses.${status}`) }));
    onDone();
  });
  async function remove() {
    await removeWithUndo('leads', ids, t('leads.deleted', { count }));
    onDone();
  }
  const button = { className: 'grow', disabled: count === 0 };
  return (
    <>
      <Button {...button} kind="outline" label={t('leads.status')} onPress={() => setChoosing(true)} />
      <Button {...button} kind="danger" label={t('common.delete')} onPress={remove} />
      {isChoosing && (
        <ActionSheet
          title={t('leads.changeStatus')}
          actions={settableStatuses.map(({ value, label }) => ({ label, onPress: () => changeStatus(value) }))}
          onClose={() => setChoosing(false)}
        />
      )}
      {reasonSheet}
    </>
  );
}
