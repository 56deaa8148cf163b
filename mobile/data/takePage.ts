import { encodeRow } from '@sales-crm/core/database/codec';
import { sharedMigrations } from '@sales-crm/core/database/migrations/index';
import { tableNames, type Row, type TableName } from '@sales-crm/core/database/tables';
import type { SyncPage } from '@sales-crm/core/sync/contract';
import { deleteRows, listOf, replaceRows } from './bulk';
import { readNote, writeNote } from './notes';
import { readOutbox } from './outbox';
import type { PhoneDatabase } from './phoneTables';
import { replay, rewind, type Identity } from './replay';

// Rows pulled under an older schema lack the newer columns' values, so each schema keeps a cursor of its own.
const CURSOR_NOTE = `cursor ${Object.keys(sharedMigrations).length}`;

export const readCursor = (db: PhoneDatabase) => readNote<string>(db, CURSOR_NOTE);

export async function dropRecords(db: PhoneDatabase) {
  for (const table of [...tableNames, 'kept' as const]) await db.deleteFrom(table).execute();
}

async function writeServerRows(db: PhoneDatabase, { rows, removed }: SyncPage) {
  const [org] =
    (rows.organisations as Row<'organisations'>[] | undefined) ??
    (await db.selectFrom('organisations').select('currency').execute());
  for (const table of tableNames) {
    await deleteRows(
      db,
      table,
      removed.filter((ref) => ref.table === table).map(({ id }) => id),
    );
    await replaceRows(
      db,
      table,
      (rows[table] ?? []).map((row) => encodeRow(table, row, org?.currency ?? '')),
    );
  }
}

async function touchesKeptRows(db: PhoneDatabase, { rows, removed }: SyncPage) {
  const ids = [...Object.values(rows).flat(), ...removed].map(({ id }) => id);
  return (
    (await db
      .selectFrom('kept')
      .select('recordId')
      .where('recordId', 'in', listOf(ids))
      .limit(1)
      .executeTakeFirst()) !== undefined
  );
}

/** Takes one page of a pull, inside a transaction, and rebases the outbox on it. Returns the tables that changed. */
export async function takePage(db: PhoneDatabase, identity: Identity, page: SyncPage): Promise<TableName[]> {
  const mine = db.updateTable('outbox').where('userId', '=', identity.userId);
  if (page.reset) {
    await dropRecords(db);
    // A restored server may have lost what it accepted, and sending an item twice is harmless.
    await mine.set({ state: 'waiting' }).where('state', '=', 'accepted').execute();
  }
  if (page.applied.length > 0) await mine.set({ state: 'accepted' }).where('id', 'in', page.applied).execute();
  // Only the last page is sure to hold every row that an accepted item wrote.
  const settled = page.more
    ? []
    : await db
        .deleteFrom('outbox')
        .where('userId', '=', identity.userId)
        .where('state', '=', 'accepted')
        .returning('id')
        .execute();
  const changed = page.reset
    ? [...tableNames]
    : [...(Object.keys(page.rows) as TableName[]), ...page.removed.map(({ table }) => table)];
  const mustRebase = page.more ? page.reset || (await touchesKeptRows(db, page)) : changed.length + settled.length > 0;
  if (mustRebase) changed.push(...(await rewind(db)));
  await writeServerRows(db, page);
  if (mustRebase) changed.push(...(await replay(db, identity, await readOutbox(db, identity.userId))));
  await writeNote(db, CURSOR_NOTE, page.since);
  return changed;
}
