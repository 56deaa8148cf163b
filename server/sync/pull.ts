import type { RecordRef } from '@sales-crm/core/changes/filing';
import type { TableName } from '@sales-crm/core/database/tables';
import type { SyncPage } from '@sales-crm/core/sync/contract';
import type { Viewer } from '@sales-crm/core/team/directory';
import { requireActive, type Caller } from '../auth/caller';
import type { ServerDatabase } from '../database/tables';
import type { Services } from '../services';
import { fetchRows, stillVisible } from './audience';
import { cursorAt, readCursor } from './cursor';

export interface PullRequest {
  since?: string;
  /** Items that the phone sent without hearing back. */
  awaiting: string[];
  limit: number;
}

function entriesAfter(db: ServerDatabase, { user, org, team }: Viewer, after: number) {
  const entries = db.selectFrom('readers').where('stamp', '>', after);
  return user.role === 'admin' ? entries.where('orgId', '=', org.id) : entries.where('userId', 'in', [org.id, ...team]);
}

/** Settings, people and stages lead a full load, so that work can start while the rest arrives. */
const directoryRecords = ({ org, users, stages }: Viewer): RecordRef[] => [
  { table: 'organisations', id: org.id },
  ...[...users.keys()].map((id) => ({ table: 'users' as const, id })),
  ...stages.map(({ id }) => ({ table: 'stages' as const, id })),
];

async function readPage(db: ServerDatabase, viewer: Viewer, after: number, limit: number) {
  const entries = await entriesAfter(db, viewer, after)
    .select(['tableName', 'recordId', 'stamp', 'current'])
    .orderBy('stamp')
    .limit(limit)
    .execute();
  const visible = new Map<string, RecordRef>(
    after === 0 ? directoryRecords(viewer).map((ref) => [`${ref.table}/${ref.id}`, ref]) : [],
  );
  const doubtful = new Map<string, RecordRef>();
  for (const { tableName, recordId, current } of entries) {
    (current ? visible : doubtful).set(`${tableName}/${recordId}`, { table: tableName as TableName, id: recordId });
  }
  // One member of a team may have lost a record to another.
  for (const ref of await stillVisible(db, viewer, [...doubtful.values()])) visible.set(`${ref.table}/${ref.id}`, ref);
  return {
    rows: await fetchRows(db, viewer, [...visible.values()]),
    removed: [...doubtful].filter(([key]) => !visible.has(key)).map(([, ref]) => ref),
    lastStamp: entries.length === limit ? entries.at(-1)?.stamp : undefined,
  };
}

async function appliedAmong(db: ServerDatabase, { user }: Viewer, itemIds: string[]) {
  if (itemIds.length === 0) return [];
  const verdicts = await db
    .selectFrom('verdicts')
    .select('id')
    .where('userId', '=', user.id)
    .where('id', 'in', itemIds)
    .where('code', 'is', null)
    .execute();
  return verdicts.map(({ id }) => id);
}

async function countEntries(db: ServerDatabase, viewer: Viewer) {
  const { total } = await entriesAfter(db, viewer, 0)
    .select((eb) => eb.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  return total;
}

/** The next page of what changed for a user, read at one moment. */
export async function pull(
  { engine, directories, clock }: Services,
  caller: Caller,
  { since, awaiting, limit }: PullRequest,
): Promise<SyncPage> {
  const now = clock().toISOString();
  if (awaiting.length === 0 && since === cursorAt(caller.state.stamp, caller.state, caller.viewer)) {
    return { rows: {}, removed: [], since, more: false, reset: false, applied: [], now };
  }
  return engine.snapshot(async (db) => {
    const { state, viewer } = requireActive(await directories.find(db, caller.viewer.org.id, caller.viewer.user.id));
    const { after, reset } = readCursor(since, state, viewer);
    const { rows, removed, lastStamp } = await readPage(db, viewer, after, limit);
    const more = lastStamp !== undefined;
    return {
      rows,
      removed,
      since: cursorAt(lastStamp ?? state.stamp, state, viewer),
      more,
      reset,
      now,
      applied: more ? [] : await appliedAmong(db, viewer, awaiting),
      total: after === 0 && more ? await countEntries(db, viewer) : undefined,
    };
  });
}
