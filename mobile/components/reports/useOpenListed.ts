import { relatedTables } from '@sales-crm/core/activities/schema';
import type { Listed } from '@sales-crm/core/reports/records';
import { useOpenRecord } from '../notifications/useOpenRecord';

/** Opens a row's record. Finished work is read on the timeline of the record that it is filed under. */
export function useOpenListed() {
  const open = useOpenRecord();
  return (row: Listed) =>
    row.table === 'activities' && row.done && row.relatedType && row.relatedId
      ? open({ table: relatedTables[row.relatedType], id: row.relatedId })
      : open({ table: row.table, id: row.recordId });
}
