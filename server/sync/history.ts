import type { Change } from '@sales-crm/core/changes/Change';
import { timeOrderedId } from '@sales-crm/core/changes/ids';

const asText = (value: unknown) => (value === null || typeof value === 'string' ? value : JSON.stringify(value));

/** Keeps each field that a change set, and each value of it that lost to a later edit. */
export async function writeHistory(change: Change) {
  for (const { table, recordId, field, from, to, lost } of change.edits) {
    if (change.writes.get(`${table}/${recordId}`)?.before === null) continue;
    await change.insert('fieldChanges', timeOrderedId(), {
      tableName: table,
      recordId,
      field,
      fromValue: asText(from),
      toValue: asText(to),
      lost,
      userId: change.viewer.user.id,
      at: change.at,
      createdAt: change.now,
    });
  }
}
