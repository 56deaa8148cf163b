import type { Change } from '../changes/Change';
import { invalid } from '../changes/refusal';
import { defineRules } from '../changes/rules';
import type { Directory } from '../team/directory';
import { nameKey } from '../text/search';
import { stageInput, type StageKind } from './schema';
import { liveStages, resolveStage, stagesOfKind, type Stage } from './stageMoves';

const STAGE_LIMIT = 30;

/** What a closed stage's kind decides, whatever was typed. */
const FIXED_BY_KIND = {
  open: {},
  won: { probabilityPct: 100, idleDays: null },
  lost: { probabilityPct: 0, idleDays: null },
};

function requireFreeName({ viewer }: Change, id: string, name: string) {
  if (liveStages(viewer).some((stage) => stage.id !== id && nameKey(stage.name) === nameKey(name))) {
    throw invalid(`There is already a stage called ${name}.`, 'name');
  }
}

function requireRoom({ viewer }: Change) {
  if (liveStages(viewer).length >= STAGE_LIMIT) throw invalid(`A pipeline can have at most ${STAGE_LIMIT} stages.`);
}

function requireAnotherOfKind({ viewer }: Change, { name, kind }: Stage) {
  if (stagesOfKind(viewer, kind).length < 2) throw invalid(`${name} is the only ${kind} stage, so it has to stay.`);
}

async function requireNeverUsed({ db }: Change, { id, orgId, name }: Stage) {
  const used =
    (await db.selectFrom('deals').select('id').where('stageId', '=', id).limit(1).executeTakeFirst()) ??
    (await db
      .selectFrom('stageChanges')
      .select('id')
      .where('orgId', '=', orgId)
      .where('toStageId', '=', id)
      .limit(1)
      .executeTakeFirst());
  if (used) throw invalid(`Deals have been in ${name}, so its kind cannot change.`, 'kind');
}

/** Makes room after the last stage of a kind, and returns that place. */
async function placeAfterLast(change: Change, kind: StageKind) {
  const order = Math.max(...stagesOfKind(change.viewer, kind).map((stage) => stage.order)) + 1;
  for (const later of liveStages(change.viewer)) {
    if (later.order >= order) await change.update('stages', later, { order: later.order + 1 });
  }
  return order;
}

/** The orders to save so that two stages trade places. It numbers afresh, since two admins may have left a tie. */
export const swapOrders = (directory: Directory, one: Stage, other: Stage) =>
  liveStages(directory)
    .map((stage) => (stage === one ? other : stage === other ? one : stage))
    .flatMap((stage, order) => (stage.order === order ? [] : { id: stage.id, order }));

async function removeInto(change: Change, stage: Stage, destinationId: string) {
  requireAnotherOfKind(change, stage);
  const destination = resolveStage(change.viewer, destinationId);
  if (destination.id === stage.id || destination.kind !== stage.kind) {
    throw invalid(`Choose another ${stage.kind} stage for its deals.`, 'replacedById');
  }
  await change.update('stages', stage, { deletedAt: change.at, replacedById: destination.id });
  await rehouseDeals(change, stage, destination);
}

/** Deleted deals go too, so that restoring one never leaves it in a removed stage. */
async function rehouseDeals(change: Change, stage: Stage, destination: Stage) {
  for (const deal of await change.where('deals', 'stageId', stage.id)) {
    const moved = await change.update('deals', deal, { stageId: destination.id });
    // Nobody decided anything about this deal, so a move made earlier on an offline phone must still win.
    await change.update('deals', moved, { fieldTimes: deal.fieldTimes });
  }
}

export const stageRules = defineRules('stages', {
  input: stageInput,
  async create(change, id, { replacedById, kind = 'open', ...fields }) {
    if (replacedById) throw invalid('A new stage has no deals to hand on.', 'replacedById');
    requireRoom(change);
    requireFreeName(change, id, fields.name);
    const order = fields.order ?? (await placeAfterLast(change, kind));
    await change.insert('stages', id, { ...fields, ...FIXED_BY_KIND[kind], kind, order });
  },
  async update(change, stage, { replacedById, ...fields }) {
    if (stage.deletedAt && replacedById) return;
    if (fields.name) requireFreeName(change, stage.id, fields.name);
    const kept = change.winners('stages', stage, fields);
    const { kind = stage.kind } = kept;
    if (kind !== stage.kind) {
      if (stage.deletedAt || replacedById) throw invalid('A removed stage keeps its kind.', 'kind');
      requireAnotherOfKind(change, stage);
      await requireNeverUsed(change, stage);
      kept.order = await placeAfterLast(change, kind);
    }
    const saved = await change.update('stages', stage, { ...kept, ...FIXED_BY_KIND[kind] });
    if (replacedById) await removeInto(change, saved, replacedById);
  },
  async beforeDelete(change, stage) {
    requireAnotherOfKind(change, stage);
    if ((await change.where('deals', 'stageId', stage.id)).some(({ deletedAt }) => !deletedAt)) {
      throw invalid(`${stage.name} holds deals. Choose the stage they go to.`, 'replacedById');
    }
    const heir = stagesOfKind(change.viewer, stage.kind).find(({ id }) => id !== stage.id) as Stage;
    await rehouseDeals(change, stage, heir);
  },
  async beforeRestore(change, stage) {
    requireRoom(change);
    requireFreeName(change, stage.id, stage.name);
    await change.update('stages', stage, { replacedById: null });
  },
});
