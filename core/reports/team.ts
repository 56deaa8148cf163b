import { sql } from 'kysely';
import { countRows, rowCount, sumMinorUnits, type Reading } from '../database/reading';
import { isAtRisk } from '../deals/risk';
import { roundMoney, sumAmounts } from '../money/amounts';
import { targetsBetween } from '../targets/queries';
import { dealUnits, totalOf, weightOf } from './arithmetic';
import { contactsByUser, pipelineOf } from './dashboard';
import { peopleIn, rangeOf, type Lens } from './lens';
import { openCases, openDeals, overdueTasks, untouchedLeads, wonDeals } from './sets';

/** The pipeline by stage, and each person's standing. Someone who neither sells nor has a target is left out. */
export async function teamReview(reading: Reading, lens: Lens) {
  const { currency } = reading.org;
  const userIds = peopleIn(reading, lens.scope);
  const risky = isAtRisk(reading);
  const openGroups = openDeals(reading, lens)
    .select(['ownerId', 'stageId', rowCount, dealUnits])
    .select([
      sql<number>`count(case when ${risky} then 1 end)`.as('riskyCount'),
      sumMinorUnits(sql`case when ${risky} then amount end`).as('riskyUnits'),
    ])
    .groupBy(['ownerId', 'stageId']);
  const [open, won, contacts, targets] = await Promise.all([
    openGroups.execute(),
    wonDeals(reading, lens).select(['ownerId', rowCount, dealUnits]).groupBy('ownerId').execute(),
    contactsByUser(reading, lens),
    targetsBetween(reading, { userIds, ...rangeOf(reading, lens) }),
  ]);
  const atRiskIn = (groups: typeof open) =>
    totalOf(
      reading,
      groups.map(({ riskyCount, riskyUnits }) => ({ count: riskyCount, units: riskyUnits })),
    );
  const people = [...reading.users.values()]
    .filter(({ id }) => userIds.includes(id))
    .flatMap(({ id, name, active, role }) => {
      const hers = open.filter(({ ownerId }) => ownerId === id);
      const wins = won.filter(({ ownerId }) => ownerId === id);
      const hasFigures = hers.length + wins.length > 0 || contacts.has(id) || Number(targets[id]) > 0;
      if (!hasFigures && !(active && role === 'rep') && userIds.length > 1) return [];
      return {
        id,
        name,
        active,
        won: totalOf(reading, wins).amount,
        target: targets[id] ?? roundMoney(0, currency),
        open: totalOf(reading, hers).amount,
        weighted: weightOf(reading, hers),
        atRisk: atRiskIn(hers).count,
        activities: contacts.get(id) ?? 0,
      };
    });
  return {
    pipeline: pipelineOf(reading, open),
    won: totalOf(reading, won).amount,
    target: sumAmounts(Object.values(targets), currency),
    atRisk: atRiskIn(open),
    people,
  };
}

export type Standing = Awaited<ReturnType<typeof teamReview>>['people'][number];

export async function needsAttention(reading: Reading, lens: Lens) {
  return {
    untouchedLeads: await countRows(untouchedLeads(reading, lens)),
    overdueTasks: await countRows(overdueTasks(reading, lens)),
    urgentCases: await countRows(openCases(reading, lens).where('priority', '=', 'urgent')),
  };
}
