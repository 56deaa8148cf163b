import type { OwnedTable } from '@sales-crm/core/changes/ownership';
import { useState } from 'react';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import type { SheetAction } from '../common/Sheet';
import { ReassignSheet } from './ReassignSheet';

/** The entry in a record's menu that gives it to someone else, unless the user is a rep. Render `sheet`. */
export function useReassign(table: OwnedTable, id: string) {
  const [isOpen, setOpen] = useState(false);
  const action: SheetAction = { label: t('oversight.reassign.confirm'), icon: 'repeat', onPress: () => setOpen(true) };
  return {
    action: useViewer().user.role !== 'rep' && action,
    sheet: isOpen && <ReassignSheet table={table} ids={[id]} onClose={() => setOpen(false)} />,
  };
}
