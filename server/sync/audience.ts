import type { RecordRef } from '@sales-crm/core/changes/filing';
import { RowStore } from '@sales-crm/core/database/rows';
import { sharedTables, type AnyRow, type TableName } from '@sales-crm/core/database/tables';
import type { RowsByTable } from '@sales-crm/core/sync/contract';
import type { Viewer } from '@sales-crm/core/team/directory';
import type { ServerDatabase } from '../database/tables';

export const isReader = ({ team, org }: Viewer, userId: string) => userId === org.id || team.has(userId);

/** A row as this viewer may have it: a user's whereabouts are for her and those above her. */
export function redacted({ team }: Viewer, table: TableName, row: AnyRow): AnyRow {
  if (table === 'users' && !team.has(row.id))
    return { ...row, lastLat: null, lastLng: null, lastLocationAt: null, lastSyncAt: null };
  if (table === 'activities' && !team.has(row.createdBy as string)) return { ...row, lat: null, lng: null };
  return row;
}

/** Those of some records that the viewer may see now. */
export async function stillVisible(db: ServerDatabase, viewer: Viewer, records: RecordRef[]) {
  if (records.length === 0) return [];
  const entries = await db
    .selectFrom('readers')
    .select(['tableName', 'recordId', 'userId'])
    .where(
      'recordId',
      'in',
      records.map(({ id }) => id),
    )
    .where('current', '=', 1)
    .execute();
  const visible = new Set(
    entries
      .filter(({ userId }) => isReader(viewer, userId))
      .map(({ tableName, recordId }) => `${tableName}/${recordId}`),
  );
  return records.filter(({ table, id }) => visible.has(`${table}/${id}`));
}

/** Fetches records that are already known to be visible. */
export async function fetchRows(db: ServerDatabase, viewer: Viewer, records: RecordRef[]) {
  const idsByTable = new Map<TableName, string[]>();
  for (const { table, id } of records) {
    if (!idsByTable.has(table)) idsByTable.set(table, []);
    idsByTable.get(table)?.push(id);
  }
  const store = new RowStore(sharedTables(db), viewer.org.currency);
  const rows: RowsByTable = {};
  for (const [table, ids] of idsByTable)
    rows[table] = (await store.getMany(table, ids)).map((row) => redacted(viewer, table, row));
  return rows;
}
