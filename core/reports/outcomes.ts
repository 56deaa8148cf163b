import Big from 'big.js';
import { sql } from 'kysely';
import type { Reading } from '../database/reading';
import { rowCount } from '../database/reading';
import { stagesOfKind } from '../deals/stageMoves';
import { roundMoney } from '../money/amounts';
import { averageDays, dealUnits, minutesBetween, ratio, totalOf } from './arithmetic';
import type { Lens } from './lens';
import { lostDeals, stageExits, wonDeals } from './sets';

/** How the deals that closed in the period ended. */
export async function outcomes(reading: Reading, lens: Lens) {
  const wins = await wonDeals(reading, lens)
    .select([rowCount, dealUnits, minutesBetween('createdAt', 'closedAt')])
    // A deal that was entered or imported already won has no known cycle.
    .select(sql<number>`count(case when "closedAt" > "createdAt" then 1 end)`.as('timed'))
    .executeTakeFirstOrThrow();
  const losses = await lostDeals(reading, lens)
    .select(['lostReason', rowCount, dealUnits])
    .groupBy('lostReason')
    .execute();
  const [won, lost] = [totalOf(reading, [wins]), totalOf(reading, losses)];
  return {
    won,
    lost,
    winRate: ratio(won.count, won.count + lost.count),
    averageDeal: won.count > 0 ? roundMoney(new Big(won.amount).div(won.count), reading.org.currency) : null,
    cycleDays: averageDays(wins.minutes, wins.timed),
    reasons: losses
      .map((group) => ({ reason: group.lostReason ?? '', ...totalOf(reading, [group]) }))
      .sort((a, b) => new Big(b.amount).cmp(a.amount) || a.reason.localeCompare(b.reason)),
  };
}

/** For each open stage, the moves out of it in the period: how many went forward or were lost, and after how long. */
export async function funnel(reading: Reading, lens: Lens) {
  const groups = await reading.db
    .with(
      (named) => named('exits').materialized(),
      () =>
        stageExits(reading, lens).select((eb) => [
          'fromStageId',
          'toStageId',
          'stageChanges.at',
          eb
            .selectFrom('stageChanges as entry')
            .select((inner) => inner.fn.max('entry.at').as('at'))
            .whereRef('entry.dealId', '=', 'deals.id')
            .whereRef('entry.at', '<', 'stageChanges.at')
            .where('entry.deletedAt', 'is', null)
            .as('enteredAt'),
        ]),
    )
    .selectFrom('exits')
    .select(['fromStageId', 'toStageId', rowCount, minutesBetween('enteredAt', 'at')])
    .groupBy(['fromStageId', 'toStageId'])
    .execute();
  return stagesOfKind(reading, 'open').map(({ id, name, order }) => {
    const tally = { left: 0, advanced: 0, lost: 0 };
    let minutes = 0;
    for (const group of groups.filter(({ fromStageId }) => fromStageId === id)) {
      const to = reading.stages.find((stage) => stage.id === group.toStageId);
      tally.left += group.count;
      minutes += group.minutes;
      if (to?.kind === 'lost') tally.lost += group.count;
      else if (to && (to.kind === 'won' || to.order > order)) tally.advanced += group.count;
    }
    return {
      stageId: id,
      name,
      ...tally,
      conversion: ratio(tally.advanced, tally.left),
      days: averageDays(minutes, tally.left),
    };
  });
}
