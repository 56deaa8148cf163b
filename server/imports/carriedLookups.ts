import { RowStore } from '@sales-crm/core/database/rows';
import { sharedTables, type AnyRow } from '@sales-crm/core/database/tables';
import { rowsDone } from '@sales-crm/core/transfer/contract';
import { LRUCache } from 'lru-cache';
import { Lookups, type Groups } from './lookups';
import type { Step } from './steps';

const LARGE_GROUP_KEYS = 200;
/** Past this many writes by others, reading the groups afresh is no slower. */
const CATCH_UP_LIMIT = 1000;

/** By import and row, so that what a step left before it was rolled back is never taken up. */
const carried = new LRUCache<string, { groups: Groups; stamp: number }>({ max: 4, ttl: 60_000, ttlAutopurge: true });

/** Leaves the large groups for the next step. Reading them again in each would make an import quadratic. */
export function carryLookups({ transaction, job }: Step, nextRow: number, { groups }: Lookups) {
  for (const byValue of groups.values())
    for (const [value, group] of byValue) if (group.size < LARGE_GROUP_KEYS) byValue.delete(value);
  carried.set(`${job.id} ${nextRow}`, { groups, stamp: transaction.lastStamp });
}

/** What the last step left in this process, if anything, with all that colleagues have written since. */
export async function resumeLookups({ transaction: { db }, viewer: { org }, job }: Step) {
  const store = new RowStore(sharedTables(db), org.currency);
  const key = `${job.id} ${rowsDone(job)}`;
  const left = carried.get(key);
  carried.delete(key);
  if (!left) return new Lookups(store, org.id);
  const written = await db
    .selectFrom('readers')
    .select('recordId')
    .where('orgId', '=', org.id)
    .where('stamp', '>', left.stamp)
    .limit(CATCH_UP_LIMIT)
    .execute();
  if (written.length === CATCH_UP_LIMIT) return new Lookups(store, org.id);
  const lookups = new Lookups(store, org.id, left.groups);
  const ids = written.map(({ recordId }) => recordId);
  for (const { table } of left.groups.keys())
    lookups.learn((await store.getMany(table, ids)).map((row) => ({ table, after: row as AnyRow })));
  return lookups;
}
