import { sql, type SqlBool } from 'kysely';
import { openCaseStatuses } from '../cases/schema';
import { isOwned } from '../changes/filing';
import type { OwnedTable } from '../changes/ownership';
import type { Reading } from '../database/reading';
import { countRows } from '../database/reading';
import { liveQuoteStatuses } from '../quotes/schema';
import type { Viewer } from '../team/directory';
import type { Listed } from './records';

/** A list behind a figure can hold a converted lead, or a deal that has left the team. */
export const mayReassign = ({ user, team }: Viewer, row: Listed) =>
  user.role !== 'rep' &&
  isOwned(row.table) &&
  team.has(row.ownerId) &&
  !('status' in row && row.status === 'converted');

export type Moving = Partial<Record<OwnedTable | 'tasks', number>>;

interface Reassignment {
  table: OwnedTable;
  ids: string[];
  /** Null until the new owner is chosen. What is already hers does not move. */
  toId: string | null;
}

/** How many records a reassignment moves: those chosen, and their old owners' open work that the server takes along. */
export async function previewReassignment({ db, org }: Reading, { table, ids, toId }: Reassignment): Promise<Moving> {
  const chosen = db
    .selectFrom(table)
    .where('orgId', '=', org.id)
    .where('id', 'in', ids)
    .where('ownerId', '!=', toId ?? '');
  async function along(child: string, link: string, holder: string, isOpen: ReturnType<typeof sql<SqlBool>>) {
    const { rows } = await sql<{ count: number }>`select count(*) as count
      from ${chosen.select(['id', 'ownerId']).as('chosen')} join ${sql.table(child)} as child on child.${sql.ref(link)} = chosen.id
      where child.${sql.ref(holder)} = chosen."ownerId" and child."deletedAt" is null and ${isOpen}`.execute(db);
    return rows[0]?.count ?? 0;
  }
  const isIn = (statuses: readonly string[]) => sql<SqlBool>`child.status in (${sql.join(statuses)})`;
  const link = table === 'accounts' ? 'accountId' : 'dealId';
  const moving: Moving = { [table]: await countRows(chosen) };
  if (table === 'accounts') {
    moving.deals = await along('deals', link, 'ownerId', sql`child."closedAt" is null`);
    moving.cases = await along('cases', link, 'ownerId', isIn(openCaseStatuses));
  }
  if (table === 'accounts' || table === 'deals')
    moving.quotes = await along(
      'quotes',
      link,
      'ownerId',
      sql`${isIn(liveQuoteStatuses)} and child."successorId" is null`,
    );
  moving.tasks = await along('activities', table === 'accounts' ? link : 'relatedId', 'userId', sql`child.done = 0`);
  return moving;
}
