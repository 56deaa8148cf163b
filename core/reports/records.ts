import { sql } from 'kysely';
import { z } from 'zod';
import type { ActivityType, RelatedType } from '../activities/schema';
import type { casePriorities } from '../cases/schema';
import { customerNameOf, rowCount, sumMinorUnits, type Page, type Reading } from '../database/reading';
import { isAtRisk, riskJudge, type Risk } from '../deals/risk';
import type { LeadStatus } from '../leads/schema';
import { fromMinorUnits, sumAmounts } from '../money/amounts';
import { totalOf, weightOf } from './arithmetic';
import { lensInput } from './lens';
import * as sets from './sets';
import { dealsInStep, departures, earlierCloseDate, slippedDeals, steps } from './waterfall';

const dealFigures = [
  'open',
  'closing',
  'outlook',
  'atRisk',
  'won',
  'lost',
  'closed',
  'slipped',
  'exits',
  'step',
] as const;
const activityFigures = ['contacts', 'recent', 'overdueTasks'] as const;
const leadFigures = ['leadsCreated', 'untouchedLeads'] as const;

/** Names the records behind one figure. `part` narrows it to a stage, a lost reason, a priority or a waterfall step. */
export const sliceInput = lensInput.extend({
  figure: z.enum([...dealFigures, ...activityFigures, ...leadFigures, 'openCases']),
  offset: z.coerce.number().int().min(-120).max(120).optional(),
  part: z.string().optional(),
});

export type Slice = z.output<typeof sliceInput>;

const isAmong = <Name extends string>(names: readonly Name[], name: string | undefined): name is Name =>
  names.includes(name as Name);

/** Whether the period plays a part, as it does not for what is open now. */
export const isDated = ({ figure }: Slice) =>
  !isAmong(['open', 'atRisk', 'recent', 'overdueTasks', 'untouchedLeads', 'openCases'], figure);

export function tableOf({ figure }: Slice) {
  if (isAmong(dealFigures, figure)) return 'deals';
  if (isAmong(activityFigures, figure)) return 'activities';
  return isAmong(leadFigures, figure) ? 'leads' : 'cases';
}

function wholeDeals(reading: Reading, slice: Slice) {
  const { figure, part } = slice;
  const narrowed = (deals: ReturnType<typeof sets.openDeals>, column: 'stageId' | 'lostReason') =>
    part === undefined ? deals : deals.where(column, '=', part);
  if (figure === 'closing') return sets.dealsClosing(reading, slice);
  if (figure === 'outlook') return sets.wonOrClosing(reading, slice);
  if (figure === 'atRisk') return sets.openDeals(reading, slice).where(isAtRisk(reading));
  if (figure === 'won') return sets.wonDeals(reading, slice);
  if (figure === 'lost') return narrowed(sets.lostDeals(reading, slice), 'lostReason');
  if (figure === 'closed') return sets.closedDeals(reading, slice);
  if (figure === 'slipped') return slippedDeals(reading, slice);
  return narrowed(sets.openDeals(reading, slice), 'stageId');
}

/** One entry for each thing counted, with the amount that it adds. A deal that left a stage twice has two. */
function dealEntries(reading: Reading, slice: Slice) {
  const { figure, part = '' } = slice;
  if (figure === 'step')
    return dealsInStep(reading, slice, isAmong(steps, part) ? part : 'today')
      .select('id as dealId')
      .as('entry');
  const columns = ['deals.id as dealId', 'deals.amount as units'] as const;
  return figure === 'exits'
    ? sets
        .stageExits(reading, slice)
        .where('fromStageId', '=', part)
        .select([...columns, 'stageChanges.id'])
        .as('entry')
    : wholeDeals(reading, slice)
        .select([...columns, 'deals.id'])
        .as('entry');
}

function activitiesIn(reading: Reading, slice: Slice) {
  if (slice.figure === 'contacts') return sets.contactsMade(reading, slice);
  return slice.figure === 'recent' ? sets.doneActivities(reading, slice) : sets.overdueTasks(reading, slice);
}

const leadsIn = (reading: Reading, slice: Slice) =>
  slice.figure === 'untouchedLeads' ? sets.untouchedLeads(reading, slice) : sets.leadsCreated(reading, slice);

type Priority = (typeof casePriorities)[number];

const casesIn = (reading: Reading, slice: Slice) =>
  sets
    .openCases(reading, slice)
    .$if(slice.part !== undefined, (cases) => cases.where('priority', '=', slice.part as Priority));

/** One row of the list behind a figure. */
export type Listed = { id: string; recordId: string; title: string; ownerId: string; date: string | null } & (
  | {
      table: 'deals';
      customer: string | null;
      stageId: string;
      amount: string;
      lostReason: string | null;
      slippedFrom: string | null;
      risks: Risk[];
    }
  | {
      table: 'activities';
      type: ActivityType;
      done: number;
      relatedType: RelatedType | null;
      relatedId: string | null;
      customer: string | null;
    }
  /** A deal that has gone where the user cannot see it. It has no title, and `ownerId` is who last held it. */
  | { table: 'handovers'; amount: string }
  | { table: 'leads'; status: LeadStatus }
  | { table: 'cases'; customer: string | null; priority: Priority }
);

async function lookUpDeals(reading: Reading, slice: Slice, ids: string[]) {
  const rows = await reading.db
    .selectFrom('deals')
    .where('id', 'in', ids)
    .select(['id as recordId', 'title', 'ownerId', 'stageId', 'lostReason', customerNameOf('deals').as('customer')])
    .select(['closedAt', 'expectedClose', 'nextStepAt', 'stageEnteredAt', 'lastContactAt', 'closeDatePushes'])
    .select((eb) => [
      eb.fn.coalesce('closedAt', 'expectedClose').as('date'),
      (slice.figure === 'slipped' ? earlierCloseDate(reading, slice) : sql<null>`null`).as('slippedFrom'),
    ])
    .execute();
  const risksOf = riskJudge(reading);
  return rows.map((row) => ({
    ...row,
    table: 'deals' as const,
    risks: risksOf(row, reading.stages.find(({ id }) => id === row.stageId) ?? { idleDays: null }),
  }));
}

async function lookUpDepartures(reading: Reading, slice: Slice, ids: string[]) {
  if (ids.length === 0) return [];
  const rows = await departures(reading, slice)
    .where('dealId', 'in', ids)
    .select(['dealId as recordId', 'userId as ownerId', 'createdAt as date'])
    .execute();
  return rows.map((row) => ({ ...row, table: 'handovers' as const, title: '' }));
}

async function listDeals(reading: Reading, slice: Slice, { limit, offset }: Page): Promise<Listed[]> {
  // The page is cut first, so that only its own deals are looked up.
  const entries = await reading.db
    .selectFrom(dealEntries(reading, slice))
    .selectAll()
    .orderBy('units', 'desc')
    .orderBy('id')
    .limit(limit)
    .offset(offset)
    .execute();
  if (entries.length === 0) return [];
  const ids = entries.map(({ dealId }) => dealId);
  const held = await lookUpDeals(reading, slice, ids);
  const gone = ids.filter((id) => !held.some(({ recordId }) => recordId === id));
  const found = [...held, ...(await lookUpDepartures(reading, slice, gone))];
  return entries.flatMap(({ id, dealId, units }) =>
    found
      .filter(({ recordId }) => recordId === dealId)
      .map((row) => ({ ...row, id, amount: fromMinorUnits(units, reading.org.currency) })),
  );
}

/** The records behind a figure: deals by value, work that waits from the oldest, anything else from the newest. */
export async function listSlice(reading: Reading, slice: Slice, page: Page): Promise<Listed[]> {
  const table = tableOf(slice);
  if (table === 'deals') return listDeals(reading, slice, page);
  const ids = ['id', 'id as recordId'] as const;
  const order =
    slice.figure === 'overdueTasks' || slice.figure === 'untouchedLeads' || table === 'cases' ? 'asc' : 'desc';
  const date = slice.figure === 'overdueTasks' ? 'dueAt' : 'doneAt';
  const paged = sql`order by "date" ${sql.raw(order)}, id limit ${page.limit} offset ${page.offset}`;
  const query = {
    activities: () =>
      activitiesIn(reading, slice)
        .select([
          ...ids,
          'title',
          'userId as ownerId',
          `${date} as date`,
          'type',
          'done',
          'relatedType',
          'relatedId',
          customerNameOf('activities').as('customer'),
        ])
        .modifyEnd(paged),
    leads: () =>
      leadsIn(reading, slice)
        .select([...ids, 'company as title', 'ownerId', 'createdAt as date', 'status'])
        .modifyEnd(paged),
    cases: () =>
      casesIn(reading, slice)
        .select([
          ...ids,
          'subject as title',
          'ownerId',
          'createdAt as date',
          'priority',
          customerNameOf('cases').as('customer'),
        ])
        .modifyEnd(paged),
  }[table]();
  return (await query.execute()).map((row) => ({ ...row, table }) as Listed);
}

/** Only deals have an amount, only open ones a weighted value, and only an outlook an expected one. */
type SliceTotal = { count: number } & Partial<Record<'amount' | 'weighted' | 'expected', string>>;

/** What a whole list adds up to. */
export async function sliceTotal(reading: Reading, slice: Slice): Promise<SliceTotal> {
  const table = tableOf(slice);
  if (table === 'activities') return activitiesIn(reading, slice).select(rowCount).executeTakeFirstOrThrow();
  if (table === 'leads') return leadsIn(reading, slice).select(rowCount).executeTakeFirstOrThrow();
  if (table === 'cases') return casesIn(reading, slice).select(rowCount).executeTakeFirstOrThrow();
  if (slice.figure === 'open' || slice.figure === 'closing') {
    const groups = await wholeDeals(reading, slice)
      .select(['stageId', rowCount, sumMinorUnits('amount').as('units')])
      .groupBy('stageId')
      .execute();
    return { ...totalOf(reading, groups), weighted: weightOf(reading, groups) };
  }
  const total = totalOf(
    reading,
    await reading.db
      .selectFrom(dealEntries(reading, slice))
      .select([rowCount, sumMinorUnits('units').as('units')])
      .execute(),
  );
  if (slice.figure !== 'outlook') return total;
  const won = await sliceTotal(reading, { ...slice, figure: 'won' });
  const closing = await sliceTotal(reading, { ...slice, figure: 'closing' });
  return { ...total, expected: sumAmounts([won.amount ?? 0, closing.weighted ?? 0], reading.org.currency) };
}
