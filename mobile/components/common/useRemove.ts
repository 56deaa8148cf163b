import type { WritableTable } from '@sales-crm/core/changes/registry';
import { removeWithUndo } from '../../store/edits';
import { useGoBack } from './Page';

/** Makes the handler that deletes the record on the screen and leaves it, offering Undo. */
export function useRemove(table: WritableTable, id: string, message: string) {
  const goBack = useGoBack();
  return () => removeWithUndo(table, [id], message).then(goBack);
}
