import { runPrepared } from '../database/prepared';
import { untyped } from '../database/rows';
import type { AnyRow, Row, TableName } from '../database/tables';
import { DAY_MS } from '../time/calendar';
import type { Change } from './Change';
import { childLinksOf, filing, guestTables, holdersOf, isReadByEveryone, parentOf } from './filing';
import { forbidden, notFound, Refusal } from './refusal';

/** The holders of a record and of everything it is filed under. Its children inherit these readers. */
export async function inheritedReaders(change: Change, table: TableName, row: AnyRow): Promise<string[]> {
  if (isReadByEveryone(table)) return [row.orgId];
  const parent = parentOf(table, row);
  const parentRow = parent && ((await change.get(parent.table, parent.id)) as AnyRow | undefined);
  const above = parent && parentRow ? await inheritedReaders(change, parent.table, parentRow) : [];
  return [...holdersOf(table, row), ...above];
}

/** The owners of the deals, quotes and cases on a customer. */
export async function guestsOf(change: Change, accountId: string): Promise<string[]> {
  const guests: string[] = [];
  for (const table of guestTables) {
    const build = () =>
      untyped(change.db)
        .selectFrom<string>(table)
        .select('ownerId')
        .distinct()
        .where('accountId', '=', accountId)
        .where((eb) => eb.or([eb('deletedAt', 'is', null), eb('deletedWith', 'is not', null)]));
    const rows = await runPrepared(change.db, `guests in ${table}`, build, [accountId]);
    guests.push(...rows.map((row) => row.ownerId as string));
  }
  return guests;
}

/** The customer whose guests also read this record, if any do. */
export const hostAccountOf = (table: TableName, row: AnyRow) =>
  table === 'accounts' ? row.id : table === 'contacts' ? (row.accountId as string) : null;

const isForViewer = ({ viewer }: Change, userIds: string[]) =>
  userIds.some((id) => viewer.team.has(id) || id === viewer.org.id);

async function mayRead(change: Change, table: TableName, row: AnyRow) {
  if (isForViewer(change, await inheritedReaders(change, table, row))) return true;
  const host = hostAccountOf(table, row);
  return host !== null && isForViewer(change, await guestsOf(change, host));
}

/** The record that answers for this one: itself if it has holders, else the nearest above it that does. */
async function holdingRecord(
  change: Change,
  table: TableName,
  row: AnyRow,
): Promise<{ table: TableName; row: AnyRow }> {
  const parent = filing[table].holders ? null : parentOf(table, row);
  const parentRow = parent && ((await change.get(parent.table, parent.id)) as AnyRow | undefined);
  return parent && parentRow ? holdingRecord(change, parent.table, parentRow) : { table, row };
}

export async function mayWrite(change: Change, table: TableName, row: AnyRow) {
  if (isReadByEveryone(table)) return change.viewer.user.role === 'admin';
  const holding = await holdingRecord(change, table, row);
  return isForViewer(change, holdersOf(holding.table, holding.row));
}

/** Bounds how long a former owner can go on writing by dating her edits back. */
const HANDOVER_GRACE_MS = 30 * DAY_MS;

/** Whether the record was still the user's when she made this edit, though it has been reassigned since. */
export async function wasHersWhenEdited(change: Change, table: TableName, row: AnyRow) {
  const holding = await holdingRecord(change, table, row);
  const handover = await change.db
    .selectFrom('fieldChanges')
    .select('id')
    .where('recordId', '=', holding.row.id)
    .where('field', 'in', ['ownerId', 'userId'])
    .where('lost', '=', 0)
    .where('fromValue', 'in', [...change.viewer.team])
    .where('createdAt', '>=', change.at)
    .where('createdAt', '>=', new Date(Date.parse(change.now) - HANDOVER_GRACE_MS).toISOString())
    .executeTakeFirst();
  return handover !== undefined;
}

/** The refusal for a record that the user may not change, which reveals it only if she may read it. */
export async function refusalToWrite(change: Change, table: TableName, row: AnyRow) {
  const { noun } = filing[table];
  if (isReadByEveryone(table)) return forbidden(`Only an admin can change this ${noun}.`);
  return (await mayRead(change, table, row))
    ? forbidden(`This ${noun} belongs to a colleague, so you can only read it.`)
    : notFound(noun);
}

/** A record by id or, once it has been merged, the one that survived it. */
export async function getSurvivor<T extends TableName>(
  change: Change,
  table: T,
  id: string,
): Promise<Row<T> | undefined> {
  const row = (await change.get(table, id)) as AnyRow | undefined;
  return row?.mergedIntoId ? getSurvivor(change, table, row.mergedIntoId as string) : (row as Row<T> | undefined);
}

/**
 * The live record that an edit points at. `write` access is needed to add to a record, and is also granted
 * to an edit made before the record was reassigned.
 */
export async function requireRecord<T extends TableName>(
  change: Change,
  table: T,
  id: string,
  access: 'read' | 'write',
  field?: string,
) {
  const row = (await getSurvivor(change, table, id)) as AnyRow | undefined;
  const { noun } = filing[table];
  if (!row) throw notFound(noun, field);
  if (access === 'read' && !(await mayRead(change, table, row))) throw notFound(noun, field);
  if (access === 'write' && !(await mayWrite(change, table, row)) && !(await wasHersWhenEdited(change, table, row))) {
    throw await refusalToWrite(change, table, row);
  }
  if (row.deletedAt) throw new Refusal('deleted', `This ${noun} was deleted. Restore it, then try again.`, field);
  return row as Row<T>;
}

/** Everything filed directly under a record, history included. */
export async function childrenOf(change: Change, table: TableName, id: string) {
  const children: { table: TableName; row: AnyRow }[] = [];
  for (const link of childLinksOf(table)) {
    for (const row of (await change.where(link.table, link.column as 'id', id)) as AnyRow[]) {
      if (parentOf(link.table, row)?.table === table) children.push({ table: link.table, row });
    }
  }
  return children;
}

/** Checks that work may be given to a user: someone active, in the giver's team. */
export function requireAssignable({ viewer }: Change, userId: string, field = 'ownerId') {
  const user = viewer.users.get(userId);
  if (!user || !viewer.team.has(userId)) throw new Refusal('forbidden', 'Choose someone in your own team.', field);
  if (!user.active) throw new Refusal('invalid', `${user.name} is deactivated. Choose someone else.`, field);
  return user;
}

export function requireAdmin({ viewer }: Change, action: string) {
  if (viewer.user.role !== 'admin') throw forbidden(`Only an admin can ${action}.`);
}
