import { rulesFor } from '@sales-crm/core/changes/registry';
import type { OutboxItem } from '@sales-crm/core/sync/contract';
import { sql } from 'kysely';
import type { PhoneDatabase } from './phoneTables';

type Values = Record<string, unknown>;

const isMap = (value: unknown): value is Values => typeof value === 'object' && value !== null && !Array.isArray(value);
const isLineList = (value: unknown): value is Values[] => Array.isArray(value) && value.some(isMap);

/** What was sent, with each value that has since been typed again in its place. Lines are matched by id. */
function overlaid(sent: unknown, typed: unknown): unknown {
  if (typed === undefined) return sent;
  if (isLineList(sent) && Array.isArray(typed))
    return sent.map((line) => ({ ...line, ...(typed as Values[]).find(({ id }) => id === line.id) }));
  if (!isMap(sent) || !isMap(typed)) return typed;
  return Object.fromEntries(Object.entries(sent).map(([name, value]) => [name, overlaid(value, typed[name])]));
}

export const isAction = ({ table, payload }: OutboxItem) =>
  rulesFor(table)?.actions?.some((action) => action in payload) ?? false;

/** Puts a failed item back in its place in the queue, under a new id: the server would only repeat its verdict on the old. */
export async function requeue(db: PhoneDatabase, itemId: string, id: string, payload?: string) {
  const requeued = await db
    .updateTable('outbox')
    .set({ id, payload, state: 'waiting', reason: null, attempts: 0 })
    .where('id', '=', itemId)
    .where('state', '=', 'failed')
    .returning('id')
    .execute();
  if (requeued.length === 0) return;
  await db
    .updateTable('outbox')
    .set({ dependsOn: sql`replace(dependsOn, ${itemId}, ${id})` })
    .execute();
  await db.updateTable('kept').set({ madeBy: id }).where('madeBy', '=', itemId).execute();
}

/**
 * Editing a refused value corrects the item that carried it, which is then sent again. Otherwise the correction of a
 * refused new record would wait for ever behind the mistake that it corrects.
 */
export async function correctFailed(db: PhoneDatabase, userId: string, edit: OutboxItem, newId: () => string) {
  if (edit.op === 'delete' || isAction(edit)) return;
  const failed = await db
    .selectFrom('outbox')
    .select(['id', 'payload'])
    .where('recordId', '=', edit.recordId)
    .where('tableName', '=', edit.table)
    .where('userId', '=', userId)
    .where('state', '=', 'failed')
    .execute();
  const { updatedAt: _, ...typed } = edit.payload;
  for (const { id, payload } of failed) {
    const corrected = JSON.stringify(overlaid(JSON.parse(payload), typed));
    if (corrected !== payload) await requeue(db, id, newId(), corrected);
  }
}
