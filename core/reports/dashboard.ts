import { casePriorities } from '../cases/schema';
import type { Reading } from '../database/reading';
import { rowCount } from '../database/reading';
import { stagesOfKind } from '../deals/stageMoves';
import { dealUnits, ratio, totalOf, weightOf, type Group } from './arithmetic';
import { peopleIn, previous, rangeOf, type Lens } from './lens';
import { contactsMade, leadsCreated, openCases, openDeals, wonDeals } from './sets';

export function pipelineOf(reading: Reading, groups: (Group & { stageId: string })[]) {
  const stages = stagesOfKind(reading, 'open').map(({ id, name }) => {
    const held = groups.filter(({ stageId }) => stageId === id);
    return { stageId: id, name, ...totalOf(reading, held), weighted: weightOf(reading, held) };
  });
  return { stages, ...totalOf(reading, groups), weighted: weightOf(reading, groups) };
}

export const wonIn = async (reading: Reading, lens: Lens) =>
  totalOf(reading, await wonDeals(reading, lens).select([rowCount, dealUnits]).execute());

export async function contactsByUser(reading: Reading, lens: Lens) {
  const groups = await contactsMade(reading, lens).select(['userId', rowCount]).groupBy('userId').execute();
  return new Map(groups.map(({ userId, count }) => [userId, count]));
}

async function activityPerPerson(reading: Reading, lens: Lens) {
  const [current, before] = [await contactsByUser(reading, lens), await contactsByUser(reading, previous(lens))];
  const people = new Set(peopleIn(reading, lens.scope));
  return [...reading.users.values()]
    .filter(({ id, active }) => people.has(id) && (active || current.has(id) || before.has(id)))
    .map(({ id, name }) => ({ userId: id, name, count: current.get(id) ?? 0, previousCount: before.get(id) ?? 0 }))
    .sort((a, b) => b.count - a.count);
}

async function conversionIn(reading: Reading, lens: Lens) {
  const groups = await leadsCreated(reading, lens).select(['status', rowCount]).groupBy('status').execute();
  const created = groups.reduce((sum, { count }) => sum + count, 0);
  const converted = groups.find(({ status }) => status === 'converted')?.count ?? 0;
  return { created, converted, rate: ratio(converted, created) };
}

/** The five figures of the Reports screen and of `GET /reports`. */
export async function dashboard(reading: Reading, lens: Lens) {
  const open = await openDeals(reading, lens)
    .select(['ownerId', 'stageId', rowCount, dealUnits])
    // By owner too, so that no engine walks the stage's index to save itself a sort.
    .groupBy(['ownerId', 'stageId'])
    .execute();
  const cases = await openCases(reading, lens).select(['priority', rowCount]).groupBy('priority').execute();
  return {
    period: lens.period,
    scope: lens.scope,
    currency: reading.org.currency,
    range: rangeOf(reading, lens),
    pipeline: pipelineOf(reading, open),
    won: { current: await wonIn(reading, lens), previous: await wonIn(reading, previous(lens)) },
    activities: await activityPerPerson(reading, lens),
    openCases: casePriorities.map((priority) => ({
      priority,
      count: cases.find((group) => group.priority === priority)?.count ?? 0,
    })),
    conversion: { current: await conversionIn(reading, lens), previous: await conversionIn(reading, previous(lens)) },
  };
}

export type Dashboard = Awaited<ReturnType<typeof dashboard>>;
