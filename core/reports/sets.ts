import { contactTypes } from '../activities/schema';
import { openCaseStatuses } from '../cases/schema';
import type { Reading } from '../database/reading';
import { stagesOfKind } from '../deals/stageMoves';
import { peopleIn, rangeOf, type Lens } from './lens';

/** The sets of records that reports count. A figure and the list behind it start from the same one, so they agree. */

const dealsOf = (reading: Reading, { scope }: Lens) =>
  reading.db
    .selectFrom('deals')
    .where('deals.ownerId', 'in', peopleIn(reading, scope))
    .where('deals.deletedAt', 'is', null);

export const openDeals = (reading: Reading, lens: Lens) => dealsOf(reading, lens).where('deals.closedAt', 'is', null);

/** A deal past its date can only close from now on, so it falls in the current period. */
export function dealsClosing(reading: Reading, lens: Lens) {
  const { startDate, endDate } = rangeOf(reading, lens);
  const { offset = 0 } = lens;
  const due = openDeals(reading, lens).where('deals.expectedClose', '<', endDate);
  return offset === 0 ? due : due.where('deals.expectedClose', '>=', offset > 0 ? startDate : endDate);
}

export function closedDeals(reading: Reading, lens: Lens) {
  const { start, end } = rangeOf(reading, lens);
  return dealsOf(reading, lens).where('deals.closedAt', '>=', start).where('deals.closedAt', '<', end);
}

// A lost deal always has a reason and a won deal never has one. Asking by stage could lead to the stage's index,
// which spans the whole organisation.
export const wonDeals = (reading: Reading, lens: Lens) =>
  closedDeals(reading, lens).where('deals.lostReason', 'is', null);
export const lostDeals = (reading: Reading, lens: Lens) =>
  closedDeals(reading, lens).where('deals.lostReason', 'is not', null);

export const wonOrClosing = (reading: Reading, lens: Lens) =>
  reading.db
    .selectFrom('deals')
    .where('deals.id', 'in', wonDeals(reading, lens).select('id').unionAll(dealsClosing(reading, lens).select('id')));

/** Moves out of an open stage within the period, apart from those that were undone. */
export function stageExits(reading: Reading, lens: Lens) {
  const { start, end } = rangeOf(reading, lens);
  return (
    reading.db
      .selectFrom('stageChanges')
      // A cross join makes SQLite start from the period's moves rather than from every deal.
      .crossJoin('deals')
      .whereRef('deals.id', '=', 'stageChanges.dealId')
      .where(
        'fromStageId',
        'in',
        stagesOfKind(reading, 'open').map(({ id }) => id),
      )
      .where('stageChanges.at', '>=', start)
      .where('stageChanges.at', '<', end)
      .where('stageChanges.deletedAt', 'is', null)
      .where('deals.ownerId', 'in', peopleIn(reading, lens.scope))
      .where('deals.deletedAt', 'is', null)
  );
}

const activitiesOf = (reading: Reading, { scope }: Lens) =>
  reading.db.selectFrom('activities').where('userId', 'in', peopleIn(reading, scope)).where('deletedAt', 'is', null);

export const doneActivities = (reading: Reading, lens: Lens) => activitiesOf(reading, lens).where('done', '=', 1);

export function contactsMade(reading: Reading, lens: Lens) {
  const { start, end } = rangeOf(reading, lens);
  return doneActivities(reading, lens)
    .where('doneAt', '>=', start)
    .where('doneAt', '<', end)
    .where('type', 'in', contactTypes);
}

export const overdueTasks = (reading: Reading, lens: Lens) =>
  activitiesOf(reading, lens).where('done', '=', 0).where('dueAt', '<', reading.now.toISOString());

const leadsOf = (reading: Reading, { scope }: Lens) =>
  reading.db.selectFrom('leads').where('ownerId', 'in', peopleIn(reading, scope)).where('deletedAt', 'is', null);

export function leadsCreated(reading: Reading, lens: Lens) {
  const { start, end } = rangeOf(reading, lens);
  return leadsOf(reading, lens).where('createdAt', '>=', start).where('createdAt', '<', end);
}

export const untouchedLeads = (reading: Reading, lens: Lens) =>
  leadsOf(reading, lens).where('status', '=', 'new').where('lastContactAt', 'is', null);

export const openCases = (reading: Reading, { scope }: Lens) =>
  reading.db
    .selectFrom('cases')
    .where('cases.ownerId', 'in', peopleIn(reading, scope))
    .where('cases.status', 'in', openCaseStatuses)
    .where('cases.deletedAt', 'is', null);
