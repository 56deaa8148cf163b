import type { Change, Write } from '../changes/Change';
import type { Row } from '../database/tables';
import type { User } from '../team/directory';
import { approversOf } from './approval';

type Pending = Pick<Row<'quotes'>, 'id' | 'number' | 'ownerId' | 'requesterId'>;

const changed = ({ before, after }: Write, ...fields: string[]) =>
  before !== null && fields.some((field) => before[field] !== after[field]);

const allPending = ({ db, viewer }: Change): Promise<Pending[]> =>
  db
    .selectFrom('quotes')
    .select(['id', 'number', 'ownerId', 'requesterId'])
    .where('ownerId', 'in', [...viewer.users.keys()])
    .where('status', '=', 'pending_approval')
    .where('deletedAt', 'is', null)
    .execute();

/** Tells whoever a waiting quote has passed to, because it has a new owner or the reporting line changed. */
export async function askNewApprovers(change: Change) {
  const { viewer, writes, authority } = change;
  const moved: User[] = [];
  const reassigned: Pending[] = [];
  for (const write of writes.values()) {
    const { table, after } = write;
    if (table === 'users' && changed(write, 'managerId', 'role', 'active')) moved.push(after as User);
    if (table === 'quotes' && after.status === 'pending_approval' && changed(write, 'ownerId'))
      reassigned.push(after as Row<'quotes'>);
  }
  if (moved.length + reassigned.length === 0) return;
  const users = new Map(viewer.users);
  for (const user of moved) users.set(user.id, user);
  for (const { id, number, ownerId, requesterId } of moved.length > 0 ? await allPending(change) : reassigned) {
    const formerOwnerId = (writes.get(`quotes/${id}`)?.before?.ownerId as string | undefined) ?? ownerId;
    const told = approversOf(viewer, formerOwnerId, requesterId ?? formerOwnerId);
    const approvers = approversOf({ ...viewer, users }, ownerId, requesterId ?? ownerId);
    await authority?.notify(
      approvers.filter((userId) => !told.includes(userId)),
      {
        title: `${number} needs your approval`,
        body: `It belongs to ${users.get(ownerId)?.name} and now waits for you.`,
        data: { table: 'quotes', id },
        series: {
          key: 'approvals',
          senderId: viewer.user.id,
          summary: (count) => ({
            title: `${count} quotes need your approval`,
            body: `${number} and ${count - 1} more now wait for you.`,
            data: {},
          }),
        },
      },
    );
  }
}
