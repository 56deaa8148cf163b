import { applyChange } from '@sales-crm/core/changes/applyChange';
import { Change } from '@sales-crm/core/changes/Change';
import { Refusal } from '@sales-crm/core/changes/refusal';
import { encodeRow } from '@sales-crm/core/database/codec';
import { underSavepoint } from '@sales-crm/core/database/savepoint';
import { sharedTables, type TableName } from '@sales-crm/core/database/tables';
import type { OutboxItem } from '@sales-crm/core/sync/contract';
import { directoryTables, loadDirectory, viewerOf, type Viewer } from '@sales-crm/core/team/directory';
import { deleteRows, replaceRows } from './bulk';
import type { Queued } from './outbox';
import type { PhoneDatabase } from './phoneTables';

export interface Identity {
  orgId: string;
  userId: string;
}

export async function loadViewer(db: PhoneDatabase, { orgId, userId }: Identity) {
  const directory = await loadDirectory(sharedTables(db), orgId);
  return directory && viewerOf(directory, userId);
}

export const tablesWritten = (change: Change) => [...change.writes.values()].map(({ table }) => table);

/** Applies an item to the phone's rows, keeping the server's version of each row that it is the first to touch. */
export async function applyLocally(db: PhoneDatabase, viewer: Viewer, item: OutboxItem) {
  const at = item.payload.updatedAt as string;
  const change = new Change({ db: sharedTables(db), viewer, itemId: item.id, at, now: at, authority: null });
  await applyChange(change, item);
  for (const { table, before, after } of change.writes.values()) {
    const row = before && JSON.stringify(encodeRow(table, before, viewer.org.currency));
    await db
      .insertInto('kept')
      .orIgnore()
      .values({ recordId: after.id, tableName: table, row, madeBy: before ? null : item.id })
      .execute();
  }
  return change;
}

/** Puts every row back as the server last sent it. Returns the tables that changed. */
export async function rewind(db: PhoneDatabase): Promise<TableName[]> {
  const kept = await db.deleteFrom('kept').returningAll().execute();
  const tables = [...new Set(kept.map(({ tableName }) => tableName))];
  for (const table of tables) {
    const entries = kept.filter(({ tableName }) => tableName === table);
    await deleteRows(
      db,
      table,
      entries.filter(({ row }) => !row).map(({ recordId }) => recordId),
    );
    await replaceRows(
      db,
      table,
      entries.flatMap(({ row }) => (row ? [JSON.parse(row) as Record<string, unknown>] : [])),
    );
  }
  return tables;
}

/** Applies the outbox again over the server's rows, skipping what no longer applies. Returns the tables that changed. */
export async function replay(db: PhoneDatabase, identity: Identity, outbox: Queued[]): Promise<TableName[]> {
  const tables = new Set<TableName>();
  let viewer = outbox.length > 0 ? await loadViewer(db, identity) : null;
  for (const item of outbox) {
    const actor = viewer;
    if (!actor) break;
    // An edit of a record that has left this phone must not make a new one.
    if (
      !item.creates &&
      !(await db.selectFrom(item.table).select('id').where('id', '=', item.recordId).executeTakeFirst())
    )
      continue;
    try {
      const written = tablesWritten(await underSavepoint(db, () => applyLocally(db, actor, item)));
      for (const table of written) tables.add(table);
      if (written.some((table) => directoryTables.includes(table))) viewer = await loadViewer(db, identity);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return [...tables];
}
