import { createWriteStream } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'kysely';
import { migrationSeries } from '../database/open';
import type { Engine, ServerDatabase } from '../database/tables';
import { BACKUP_VERSION, dataTablesOf, type BackupLine } from './format';

async function appliedMigrations(db: ServerDatabase) {
  const applied: Record<string, string[]> = {};
  for (const series of Object.keys(migrationSeries)) {
    const { rows } = await sql<{
      name: string;
    }>`select name from ${sql.id(`${series}Migrations`)} order by name`.execute(db);
    applied[series] = rows.map(({ name }) => name);
  }
  return applied;
}

/** Writes the database as it was at one moment, while servers go on using it. Returns the number of rows. */
export async function backUp(engine: Engine, file: string) {
  let rowCount = 0;
  async function* linesOf(db: ServerDatabase) {
    const text = (line: object) => `${JSON.stringify(line)}\n`;
    const header: BackupLine = {
      format: 'sales-crm-backup',
      version: BACKUP_VERSION,
      createdAt: new Date().toISOString(),
      migrations: await appliedMigrations(db),
    };
    yield text(header);
    for (const table of await dataTablesOf(db)) {
      for await (const rows of engine.scan(db, table)) {
        rowCount += rows.length;
        yield text({ table, rows });
      }
    }
    yield text({ rowCount });
  }
  // An earlier backup of the same name is replaced only by a whole one that is safely on disk.
  const partial = `${file}.partial`;
  try {
    await engine.snapshot((db) => pipeline(linesOf(db), createGzip(), createWriteStream(partial, { mode: 0o600 })));
    const written = await open(partial, 'r+');
    await written.sync().finally(() => written.close());
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
  return rowCount;
}
