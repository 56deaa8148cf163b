import type { z } from 'zod';
import type { AnyRow } from '../database/tables';
import type { OutboxItem } from '../sync/contract';
import { getSurvivor, mayWrite, refusalToWrite, requireAdmin, requireAssignable, wasHersWhenEdited } from './access';
import type { Change } from './Change';
import { setDeleted } from './deletion';
import { filing, isOwned, isReadByEveryone } from './filing';
import * as inputs from './inputs';
import { tellNewOwner } from './ownership';
import { forbidden, invalid, notFound, parseOrRefuse } from './refusal';
import { rulesFor } from './registry';
import type { AnyRules } from './rules';

const editSchemas = new Map<AnyRules, z.ZodObject>();

function editSchemaOf(rules: AnyRules) {
  const schema = editSchemas.get(rules) ?? rules.input.partial();
  editSchemas.set(rules, schema);
  return schema;
}

const ownerInput = inputs.id('Owner').optional();
const deletionInput = inputs.instant('deletedAt').nullish();
const editTimeInput = inputs.instant('updatedAt').optional();

/** When the user made an edit, by her word but never later than `now`. */
export function editTime(item: Pick<OutboxItem, 'payload'>, now: string) {
  const claimed = parseOrRefuse(editTimeInput, item.payload.updatedAt);
  return claimed && claimed < now ? claimed : now;
}

/** The parts of a payload that every table treats alike, apart from the table's own fields. */
function splitPayload({ table, op, payload }: OutboxItem) {
  const fields: OutboxItem['payload'] = {};
  const hasOwner = isOwned(table);
  for (const name in payload)
    if (name !== 'updatedAt' && name !== 'deletedAt' && !(hasOwner && name === 'ownerId')) fields[name] = payload[name];
  const ownerId = hasOwner ? parseOrRefuse(ownerInput, payload.ownerId) : undefined;
  const deletion = parseOrRefuse(deletionInput, payload.deletedAt);
  return { fields, ownerId, deleted: op === 'delete' || (deletion === undefined ? undefined : deletion !== null) };
}

type Payload = ReturnType<typeof splitPayload>;

async function create(change: Change, rules: AnyRules, id: string, { fields, ownerId, deleted }: Payload) {
  const { noun } = filing[rules.table];
  if (deleted || Object.keys(fields).length === 0) throw notFound(noun);
  if (isReadByEveryone(rules.table)) requireAdmin(change, `add a ${noun}`);
  const owner = requireAssignable(change, ownerId ?? change.viewer.user.id);
  await rules.create(change, id, parseOrRefuse(rules.input, fields), { ownerId: owner.id });
}

async function authorise(change: Change, rules: AnyRules, row: AnyRow, { fields, ownerId, deleted }: Payload) {
  const { table } = rules;
  if (await (rules.mayWrite ? rules.mayWrite(change, row as never) : mayWrite(change, table, row))) return;
  const isPlainEdit =
    ownerId === undefined && deleted === undefined && !rules.actions?.some((action) => action in fields);
  if (!isPlainEdit || !(await wasHersWhenEdited(change, table, row))) throw await refusalToWrite(change, table, row);
}

async function reassign(change: Change, rules: AnyRules, row: AnyRow, ownerId: string) {
  if (ownerId !== row.ownerId) {
    if (change.viewer.user.role === 'rep') throw forbidden('Only a manager or an admin can reassign a record.');
    requireAssignable(change, ownerId);
    rules.beforeReassign?.(change, row as never);
  }
  const saved = (await change.edit(rules.table, row as never, { ownerId })) as AnyRow;
  if (!change.authority || saved.ownerId === row.ownerId) return;
  await rules.afterReassign?.(change, saved as never, row.ownerId as string);
  await tellNewOwner(change, rules.table, saved);
}

async function update(change: Change, rules: AnyRules, found: AnyRow, payload: Payload) {
  const { fields, ownerId, deleted } = payload;
  await authorise(change, rules, found, payload);
  const input = parseOrRefuse(editSchemaOf(rules), fields);
  const latest = async () => (await change.get(rules.table, found.id)) as AnyRow;
  if (deleted === false) await setDeleted(change, rules, found, false);
  if (Object.keys(input).length > 0)
    await rules.update(change, (deleted === false ? await latest() : found) as never, input);
  if (ownerId !== undefined) await reassign(change, rules, await latest(), ownerId);
  if (deleted) await setDeleted(change, rules, await latest(), true);
}

/**
 * The one write path. The phone runs it at once and the server runs it with authority, each inside a transaction
 * that a thrown `Refusal` rolls back.
 */
export async function applyChange(change: Change, item: OutboxItem) {
  const rules = rulesFor(item.table);
  if (!rules) throw forbidden(`A ${filing[item.table].noun} is written by the server and cannot be changed.`);
  const payload = splitPayload(item);
  const row = (await getSurvivor(change, item.table, item.recordId)) as AnyRow | undefined;
  if (!row) return create(change, rules, item.recordId, payload);
  if (row.id !== item.recordId && payload.deleted !== undefined) {
    await authorise(change, rules, row, payload);
    throw invalid(`This ${filing[item.table].noun} was merged into another, so it cannot be deleted or restored.`);
  }
  return update(change, rules, row, payload);
}
