import { migrate } from '@sales-crm/core/database/migrate';
import { untyped } from '@sales-crm/core/database/rows';
import { sharedTables } from '@sales-crm/core/database/tables';
import { migrated, migrationSeries } from '../database/open';
import type { Engine, ServerDatabase } from '../database/tables';
import { BACKUP_VERSION, dataTablesOf, readLines, type BackupLine } from './format';
import { skipQuoteNumbers } from './skipNumbers';

type Header = Extract<BackupLine, { format: string }>;

/** Reads a whole backup without touching any database, and throws if it cannot be restored. */
export async function verifyBackup(file: string) {
  let header: Header | undefined;
  let [counted, declared] = [0, -1];
  try {
    for await (const line of readLines(file)) {
      if ('format' in line) header = line;
      else if ('rows' in line) counted += line.rows.length;
      else declared = line.rowCount;
      if (!header || header.version > BACKUP_VERSION) break;
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall) throw error;
    header = undefined;
  }
  const known: Record<string, object | undefined> = migrationSeries;
  const hasUnknown = Object.entries(header?.migrations ?? {}).some(([series, names]) =>
    names.some((name) => !(name in (known[series] ?? {}))),
  );
  if (header && (header.version > BACKUP_VERSION || hasUnknown))
    throw new Error(`${file} was made by a newer release. Upgrade to restore it; nothing was changed.`);
  if (!header || counted !== declared)
    throw new Error(`${file} is damaged, cut short or not a backup. Nothing was changed.`);
  return header;
}

async function requireEmpty(db: ServerDatabase) {
  const isInUse =
    (await dataTablesOf(db)).includes('orgStates') &&
    (await db.selectFrom('orgStates').select('orgId').limit(1).executeTakeFirst());
  if (isInUse)
    throw new Error('This database already holds an organisation. Restore into an empty one; nothing was changed.');
}

/** Fills an empty database from a verified backup, all or nothing, and brings it up to date. */
export async function restore(engine: Engine, file: string, header: Header, skippedNumbers: number) {
  await requireEmpty(engine.db);
  // The rows fit the tables as they were when the backup was made.
  for (const [series, migrations] of Object.entries(migrationSeries)) {
    await migrate(
      engine.db,
      series,
      Object.fromEntries(Object.entries(migrations).filter(([name]) => header.migrations[series]?.includes(name))),
    );
  }
  await engine.db.transaction().execute(async (db) => {
    // A server that was started on the empty database has made a signing key of its own.
    await db.deleteFrom('secrets').execute();
    for await (const line of readLines(file)) {
      if ('rows' in line) await untyped(sharedTables(db)).insertInto(line.table).values(line.rows).execute();
    }
    // A new epoch makes every phone reload, since it may hold records that the backup lacks.
    await db.updateTable('orgStates').set({ epoch: Date.now() }).execute();
    await skipQuoteNumbers(db, header.createdAt, skippedNumbers);
  });
  await migrated(engine);
}
