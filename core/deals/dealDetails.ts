import type { Reading } from '../database/reading';
import { DAY_MS } from '../time/calendar';

/** A deal's stages, the latest first. `days` is null for the stage in which it closed and stayed. */
export async function stageHistory({ db, org, stages, now }: Reading, { dealId }: { dealId: string }) {
  const entries = await db
    .selectFrom('stageChanges')
    .select(['id', 'toStageId', 'userId', 'at'])
    .where('orgId', '=', org.id)
    .where('dealId', '=', dealId)
    .where((eb) => eb.or([eb('deletedAt', 'is', null), eb('deletedWith', 'is not', null)]))
    .orderBy('at', 'desc')
    .execute();
  return entries.flatMap(({ id, toStageId, userId, at }, index) => {
    const stage = stages.find((each) => each.id === toStageId);
    if (!stage) return [];
    const until = entries[index - 1]?.at ?? (stage.kind === 'open' ? now.toISOString() : null);
    const days = until === null ? null : Math.max(0, Math.floor((Date.parse(until) - Date.parse(at)) / DAY_MS));
    return { id, stage, userId, at, days };
  });
}
