import type { Change } from '../changes/Change';
import { derivedId } from '../changes/ids';
import { invalid } from '../changes/refusal';
import type { Row } from '../database/tables';
import type { Directory } from '../team/directory';

type Stage = Row<'stages'>;

export const liveStages = ({ stages }: Directory) => stages.filter((stage) => !stage.deletedAt);

/** A stage by id or, if it has been removed, the one its deals went to. With no id, the first open stage. */
export function resolveStage(directory: Directory, id: string | undefined): Stage {
  const stage = id
    ? directory.stages.find((each) => each.id === id)
    : liveStages(directory).find(({ kind }) => kind === 'open');
  if (!stage) throw invalid('Choose one of the pipeline’s stages.', 'stageId');
  return stage.deletedAt ? resolveStage(directory, stage.replacedById ?? undefined) : stage;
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

export const recordStageEntry = (change: Change, dealId: string, fromStageId: string | null, toStageId: string) =>
  change.insert('stageChanges', derivedId(change.itemId, dealId, 'stage'), {
    dealId,
    fromStageId,
    toStageId,
    userId: change.viewer.user.id,
    at: change.at,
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
  await recordStageEntry(change, deal.id, deal.stageId, stage.id);
  return change.update('deals', deal, standing);
}
