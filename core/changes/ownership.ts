import { recordName } from '../database/names';
import type { AnyRow, Row, TableName } from '../database/tables';
import type { Change } from './Change';
import { filing } from './filing';

export type OwnedTable = 'leads' | 'accounts' | 'deals' | 'quotes' | 'cases';

/** Who owns a record made from another: that one's owner or, if she is deactivated, whoever makes it. */
export const heirOf = ({ viewer }: Change, { ownerId }: { ownerId: string }) =>
  viewer.users.get(ownerId)?.active ? ownerId : viewer.user.id;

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

/** However many records are reassigned together, their new owner hears of it once. */
export async function tellNewOwner({ viewer: { user }, authority }: Change, table: TableName, row: AnyRow) {
  if (row.ownerId === user.id) return;
  const { noun } = filing[table];
  const name = recordName(table as OwnedTable, row);
  await authority?.notify([row.ownerId as string], {
    title: `${user.name} gave you a ${noun}`,
    body: name,
    data: { table, id: row.id },
    series: {
      key: `reassigned ${table}`,
      senderId: user.id,
      summary: (count) => ({
        title: `${user.name} gave you ${count} ${noun}s`,
        body: `${name} and ${count - 1} more`,
        data: {},
      }),
    },
  });
}
