import type { Row } from '../database/tables';
import type { Change } from './Change';

export type OwnedTable = 'leads' | 'accounts' | 'deals' | 'quotes' | 'cases';

/** Gives a user's open tasks on a record to someone else. On a customer that includes its deals' and cases' tasks. */
export async function handOverTasks(
  change: Change,
  column: 'relatedId' | 'accountId',
  id: string,
  from: string,
  to: string,
) {
  for (const task of await change.where('activities', column, id)) {
    if (task.userId === from && !task.done && !task.deletedAt) await change.update('activities', task, { userId: to });
  }
}

/** Gives each of a user's live records that is still open to someone else. */
export async function handOver<T extends OwnedTable>(
  change: Change,
  table: T,
  rows: Row<T>[],
  from: string,
  to: string,
) {
  for (const row of rows as Row<OwnedTable>[]) {
    if (row.ownerId === from && !row.deletedAt) await change.update<OwnedTable>(table, row, { ownerId: to });
  }
}
