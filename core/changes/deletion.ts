import type { AnyRow, TableName } from '../database/tables';
import { childrenOf } from './access';
import type { Change } from './Change';
import { filing, parentOf } from './filing';
import { Refusal } from './refusal';
import type { AnyRules } from './rules';

async function cascade(change: Change, table: TableName, id: string, rootId: string, deletedAt: string | null) {
  for (const child of await childrenOf(change, table, id)) {
    const follows = deletedAt ? child.row.deletedAt === null : child.row.deletedWith === rootId;
    if (child.table === 'fieldChanges' || !follows) continue;
    await change.update(child.table, child.row as never, { deletedAt, deletedWith: deletedAt && rootId });
    await cascade(change, child.table, child.row.id, rootId, deletedAt);
  }
}

async function requireLiveParent(change: Change, table: TableName, row: AnyRow) {
  const parent = parentOf(table, row);
  if (parent && (await change.get(parent.table, parent.id))?.deletedAt) {
    throw new Refusal('deleted', `Its ${filing[parent.table].noun} was deleted. Restore that first.`);
  }
}

/** Deletes or restores a record, and with it everything filed under it. */
export async function setDeleted(change: Change, rules: AnyRules, row: AnyRow, deleted: boolean) {
  const { table } = rules;
  const deletedAt = deleted ? (row.deletedAt ?? change.at) : null;
  if (!change.wins(table, row, 'deletedAt', row.deletedAt, deletedAt)) return;
  const flips = deleted !== (row.deletedAt !== null);
  if (flips && deleted) await rules.beforeDelete?.(change, row as never);
  if (flips && !deleted) {
    await requireLiveParent(change, table, row);
    await rules.beforeRestore?.(change, row as never);
  }
  const saved = await change.update(table, row as never, { deletedAt, deletedWith: null });
  if (!flips) return;
  await cascade(change, table, row.id, row.id, deletedAt);
  await rules.afterDeleteOrRestore?.(change, saved);
}
