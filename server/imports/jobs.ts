import { randomUUID } from 'node:crypto';
import { setImmediate as breathe } from 'node:timers/promises';
import { forbidden, Refusal } from '@sales-crm/core/changes/refusal';
import { sharedTables, type TableName } from '@sales-crm/core/database/tables';
import type { Viewer } from '@sales-crm/core/team/directory';
import { dateIn, DAY_MS } from '@sales-crm/core/time/calendar';
import type { ImportKind, ImportProgress } from '@sales-crm/core/transfer/contract';
import type { ServerDatabase, ServerTables } from '../database/tables';
import type { Services } from '../services';
import { loadFields } from './fields';
import type { SheetRow, Table, TableHead } from './table';

/** An import lives in the database alone, so any process can take its next step, also after a crash. */
export type Job = ServerTables['imports'];

export const CHUNK_ROWS = 1000;
const KEPT_DAYS = 30;
const RECENT_IMPORTS = 20;

export function progressOf(job: Job): ImportProgress {
  const { orgId: _org, userId: _user, head: _head, plan: _plan, removedUpTo: _cursor, ...progress } = job;
  return progress;
}

/** What an import makes has ids that begin like its own: they are cheap to index, and easy to find again. */
export const idPrefixOf = ({ id }: Job) => id.slice(0, 24);

export function recordIdOf(job: Job, row: number, table: TableName) {
  const slot = ['accounts', 'contacts'].indexOf(table) + 1;
  return idPrefixOf(job) + (row * 4 + slot).toString(16).padStart(12, '0');
}

export function fieldsFor(db: ServerDatabase, { user, org }: Viewer, kind: ImportKind) {
  if (kind === 'products' && user.role !== 'admin') throw forbidden('Only an admin can import products.');
  return loadFields(sharedTables(db), org, kind);
}

export async function findJob(db: ServerDatabase, { user }: Viewer, id: string) {
  const job = await db
    .selectFrom('imports')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', user.id)
    .executeTakeFirst();
  if (!job) throw new Refusal('not_found', 'This import is no longer there. Choose the file again.');
  return job;
}

export const sourceOf = async (db: ServerDatabase, viewer: Viewer, { kind, head }: Job) => ({
  kind,
  head: JSON.parse(head) as TableHead,
  fields: await fieldsFor(db, viewer, kind),
});

export const updateJob = (db: ServerDatabase, job: Job, fields: Partial<Job>) =>
  db.updateTable('imports').set(fields).where('id', '=', job.id).returningAll().executeTakeFirstOrThrow();

export async function recentImports(db: ServerDatabase, { user }: Viewer) {
  const jobs = await db
    .selectFrom('imports')
    .selectAll()
    .where('userId', '=', user.id)
    .where('status', '!=', 'uploaded')
    .orderBy('createdAt', 'desc')
    .limit(RECENT_IMPORTS)
    .execute();
  return jobs.map(progressOf);
}

export async function readChunk(db: ServerDatabase, job: Job, position: number) {
  const chunk = await db
    .selectFrom('importChunks')
    .select('rows')
    .where('importId', '=', job.id)
    .where('position', '=', position)
    .executeTakeFirst();
  if (!chunk) throw new Refusal('not_found', 'The rows of this import are no longer there. Choose the file again.');
  return JSON.parse(chunk.rows) as SheetRow[];
}

export async function* chunksOf(db: ServerDatabase, job: Job) {
  for (let position = 0; position * CHUNK_ROWS < job.total; position++) {
    yield await readChunk(db, job, position);
    await breathe();
  }
}

/** Forgets old imports, and the file that this user chose last and never started. */
async function forgetStale(db: ServerDatabase, userId: string, now: Date) {
  const stale = db
    .selectFrom('imports')
    .select('id')
    .where((eb) =>
      eb('createdAt', '<', new Date(now.getTime() - KEPT_DAYS * DAY_MS).toISOString()).or(
        eb.and({ userId, status: 'uploaded' }),
      ),
    );
  await db.deleteFrom('importChunks').where('importId', 'in', stale).execute();
  await db.deleteFrom('importRefusals').where('importId', 'in', stale).execute();
  await db.deleteFrom('imports').where('id', 'in', stale).execute();
}

/** Puts a file's rows by, to be previewed and imported. No record is touched. */
export async function stageImport(
  { db, clock }: Services,
  { user, org }: Viewer,
  file: { kind: ImportKind; fileName: string },
  { rows, ...head }: Table,
) {
  const id = randomUUID();
  const now = clock();
  await forgetStale(db, user.id, now);
  const job = await db
    .insertInto('imports')
    .values({
      id,
      orgId: org.id,
      userId: user.id,
      ...file,
      tag: `import-${dateIn(now, org.timeZone)}-${id.slice(0, 4)}`,
      createdAt: now.toISOString(),
      status: 'uploaded',
      head: JSON.stringify(head),
      total: rows.length,
      ...{ created: 0, updated: 0, skipped: 0, refused: 0, removed: 0, kept: 0 },
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  for (let position = 0; position * CHUNK_ROWS < rows.length; position++) {
    const chunk = JSON.stringify(rows.slice(position * CHUNK_ROWS, (position + 1) * CHUNK_ROWS));
    await db.insertInto('importChunks').values({ importId: id, position, rows: chunk }).execute();
    await breathe();
  }
  return job;
}
