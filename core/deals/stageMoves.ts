import type { Change } from '../changes/Change';
import { derivedId } from '../changes/ids';
import { invalid } from '../changes/refusal';
import type { Row } from '../database/tables';
import type { Directory } from '../team/directory';
import { stageKinds, type StageKind } from './schema';

export type Stage = Row<'stages'>;

const UNDO_WINDOW_MS = 10 * 60_000;

export const stagesOfKind = ({ stages }: Directory, kind: StageKind) =>
  stages.filter((stage) => !stage.deletedAt && stage.kind === kind);

/** In the board's order: open, then won, then lost. */
export const liveStages = (directory: Directory) => stageKinds.flatMap((kind) => stagesOfKind(directory, kind));

/** One stage of each kind always remains. */
export const firstStage = (directory: Directory, kind: StageKind) => stagesOfKind(directory, kind)[0] as Stage;

/** A stage by id or, if it has been removed, the one its deals went to. With no id, the first open stage. */
export function resolveStage(directory: Directory, id: string | null | undefined): Stage {
  if (!id) return firstStage(directory, 'open');
  const stage = directory.stages.find((each) => each.id === id);
  if (!stage) throw invalid('Choose one of the pipeline’s stages.', 'stageId');
  if (!stage.deletedAt) return stage;
  const heir = stage.replacedById ? resolveStage(directory, stage.replacedById) : undefined;
  return heir?.kind === stage.kind ? heir : firstStage(directory, stage.kind);
}

/** The fields that say where a deal stands. They always change together. */
export function standingIn(stage: Stage, lostReason: string | null | undefined, at: string) {
  if (stage.kind === 'lost' && !lostReason) throw invalid('Reason required', 'lostReason');
  return {
    stageId: stage.id,
    lostReason: stage.kind === 'lost' ? lostReason : null,
    closedAt: stage.kind === 'open' ? null : at,
    stageEnteredAt: at,
    ...(stage.kind === 'open' && { lastOpenStageId: stage.id }),
  };
}

/** `left` is the deal as it stood before, or null for a new one. */
export const recordStageEntry = (change: Change, dealId: string, left: Row<'deals'> | null, toStageId: string) =>
  change.insert('stageChanges', derivedId(change.itemId, dealId, 'stage'), {
    dealId,
    fromStageId: left?.stageId,
    toStageId,
    userId: change.viewer.user.id,
    at: change.at,
    previous: left && {
      lostReason: left.lostReason,
      closedAt: left.closedAt,
      stageEnteredAt: left.stageEnteredAt,
      lastOpenStageId: left.lastOpenStageId,
    },
  });

export async function moveDeal(
  change: Change,
  deal: Row<'deals'>,
  stageId: string,
  lostReason: string | null | undefined,
) {
  const stage = resolveStage(change.viewer, stageId);
  const stays = stage.id === deal.stageId;
  const standing = standingIn(stage, stays && lostReason === undefined ? deal.lostReason : lostReason, change.at);
  if (!change.wins('deals', deal, 'stageId', deal.stageId, stage.id)) {
    if (standing.lostReason) change.wins('deals', deal, 'lostReason', deal.lostReason, standing.lostReason);
    return deal;
  }
  if (stays) return change.update('deals', deal, { stageId: stage.id, lostReason: standing.lostReason });
  await recordStageEntry(change, deal.id, deal, stage.id);
  return change.update('deals', deal, standing);
}

/** Takes back the user's move into a stage, so that the deal keeps its closing time, its reason and its days in stage. */
export async function undoMove(change: Change, deal: Row<'deals'>, movedToId: string) {
  const { viewer } = change;
  const entry = (await change.where('stageChanges', 'dealId', deal.id)).find(
    ({ at, toStageId, userId, deletedAt }) =>
      at === deal.stageEnteredAt && toStageId === movedToId && userId === viewer.user.id && !deletedAt,
  );
  if (!entry?.previous) {
    // The phone had not heard of a colleague's move, which stands. There is nothing for the user to put right.
    if (change.authority) return;
    throw invalid('This deal has moved again since, so the move cannot be undone.');
  }
  if (Date.parse(change.at) - Date.parse(entry.at) > UNDO_WINDOW_MS) {
    throw invalid('It is too late to undo this move. Move the deal back instead.');
  }
  await change.update('stageChanges', entry, { deletedAt: change.at });
  await change.update('deals', deal, { ...entry.previous, stageId: resolveStage(viewer, entry.fromStageId).id });
}
