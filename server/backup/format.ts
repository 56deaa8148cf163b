import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { z } from 'zod';
import type { ServerDatabase } from '../database/tables';

/** A backup is gzipped JSON lines: a header, pages of rows as SQL holds them, and a count of those rows. */
const line = z.union([
  z.object({
    format: z.literal('sales-crm-backup'),
    version: z.number(),
    createdAt: z.iso.datetime(),
    migrations: z.record(z.string(), z.array(z.string())),
  }),
  z.object({ table: z.string(), rows: z.array(z.record(z.string(), z.union([z.string(), z.number(), z.null()]))) }),
  z.object({ rowCount: z.number() }),
]);

export type BackupLine = z.output<typeof line>;

export const BACKUP_VERSION = 1;

export async function* readLines(file: string): AsyncGenerator<BackupLine> {
  // A failure reaches the reader below through the last stream.
  const input = pipeline(createReadStream(file), createGunzip(), () => {});
  for await (const text of createInterface({ input })) yield line.parse(JSON.parse(text));
}

/** The tables that hold data, as opposed to the record of migrations. */
export async function dataTablesOf(db: ServerDatabase) {
  const tables = await db.introspection.getTables();
  return tables
    .filter(({ name, isView, schema = 'public' }) => !isView && schema === 'public' && !/migration/i.test(name))
    .map(({ name }) => name);
}
