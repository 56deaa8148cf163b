import type { z } from 'zod';
import { refreshFollowUp } from '../activities/followUp';
import { getSurvivor, mayWrite, refusalToWrite } from '../changes/access';
import type { Change } from '../changes/Change';
import { filing, guestTables } from '../changes/filing';
import { invalid, notFound } from '../changes/refusal';
import type { Row } from '../database/tables';
import type { mergeInput, MergeTable } from './fields';
import { mergeValues } from './mergeValues';

async function refileCustomer(change: Change, fromId: string, accountId: string) {
  const own = await change.where('contacts', 'accountId', accountId);
  const hasPrimary = own.some(({ isPrimary, deletedAt }) => isPrimary && !deletedAt);
  for (const contact of await change.where('contacts', 'accountId', fromId)) {
    await change.update('contacts', contact, { accountId, isPrimary: contact.isPrimary && !hasPrimary });
  }
  for (const table of guestTables) {
    for (const row of await change.where(table, 'accountId', fromId)) await change.update(table, row, { accountId });
  }
  for (const activity of await change.where('activities', 'accountId', fromId)) {
    const relatedId = activity.relatedId === fromId ? accountId : undefined;
    await change.update('activities', activity, { accountId, relatedId });
  }
  // Timelines look one step back for what was merged in, so earlier merges point straight at the survivor.
  for (const earlier of await change.where('accounts', 'mergedIntoId', fromId)) {
    await change.update('accounts', earlier, { mergedIntoId: accountId });
  }
  await refreshFollowUp(change, { relatedType: 'account', relatedId: accountId, accountId });
}

async function refileLead(change: Change, fromId: string, relatedId: string) {
  for (const activity of await change.where('activities', 'relatedId', fromId)) {
    await change.update('activities', activity, { relatedId });
  }
  await refreshFollowUp(change, { relatedType: 'lead', relatedId, accountId: null });
}

/**
 * Folds another lead or customer into `kept`. The other stays behind, deleted and pointing at the survivor,
 * which is how edits that were made offline find their way.
 */
export async function mergeRecords(
  change: Change,
  table: MergeTable,
  kept: Row<MergeTable>,
  { id, take = [] }: z.output<typeof mergeInput>,
) {
  const { noun } = filing[table];
  const other = await getSurvivor(change, table, id);
  if (!other) throw notFound(noun);
  // Another phone has already merged these two, in either direction.
  if (other.id === kept.id) return;
  if (!(await mayWrite(change, table, other))) throw await refusalToWrite(change, table, other);
  if (kept.deletedAt || other.deletedAt) throw invalid(`A deleted ${noun} cannot be merged. Restore it first.`);
  if ('status' in other && other.status === 'converted') throw invalid('A converted lead cannot be merged.');
  const owner = change.viewer.users.get(kept.ownerId);
  if (other.ownerId !== kept.ownerId && !owner?.active)
    throw invalid(`${owner?.name} is deactivated. Reassign this ${noun} before merging another into it.`);

  await mergeValues(change, table, kept, other, take);
  await (table === 'accounts' ? refileCustomer : refileLead)(change, other.id, kept.id);
  for (const entry of await change.where('fieldChanges', 'recordId', other.id)) {
    await change.update('fieldChanges', entry, { recordId: kept.id, fromDuplicate: true });
  }
  await change.update(table, other, { mergedIntoId: kept.id, deletedAt: change.at });
  // For the other's owner this is a handover, after which the notes she wrote before it are still accepted.
  if (other.ownerId !== kept.ownerId) {
    change.edits.push({
      table,
      recordId: kept.id,
      field: 'ownerId',
      from: other.ownerId,
      to: kept.ownerId,
      lost: false,
    });
  }
}
