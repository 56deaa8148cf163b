import { sql } from 'kysely';
import { countRows, rowCount, sumMinorUnits, type Page, type Reading } from '../database/reading';
import { fromMinorUnits, percentOf, sumAmounts } from '../money/amounts';
import type { Period } from '../time/calendar';
import { matchingDeals, type DealFilter } from './filter';
import { daysIdle, idleSinceSql, riskJudge } from './risk';
import { stageKinds, type StageKind } from './schema';
import { liveStages, resolveStage } from './stageMoves';

function sortedDeals(reading: Reading, filter: DealFilter) {
  const { deals, isOpen, isClosed } = matchingDeals(reading, filter);
  const openFirst = isOpen || isClosed ? deals : deals.orderBy(sql`deals."closedAt" is not null`);
  if (filter.sort === 'amount') return openFirst.orderBy('deals.amount', 'desc');
  const latestFirst = isOpen ? openFirst : openFirst.orderBy('deals.closedAt', 'desc');
  return latestFirst.orderBy(filter.sort === 'idle' ? idleSinceSql : 'deals.expectedClose');
}

/** Open deals come first, by default the one due soonest; then closed ones, the latest first. */
export async function listDeals(reading: Reading, filter: DealFilter, { limit, offset }: Page) {
  const page = sortedDeals(reading, filter)
    .select([
      'id',
      'accountId',
      'ownerId',
      'title',
      'amount',
      'stageId',
      'expectedClose',
      'lostReason',
      'closedAt',
      'stageEnteredAt',
      'lastOpenStageId',
      'closeDatePushes',
      'lastContactAt',
      'nextStepAt',
    ])
    .select((eb) => eb.selectFrom('accounts').select('name').whereRef('id', '=', 'deals.accountId').as('accountName'))
    .orderBy('deals.id')
    .limit(limit)
    .offset(offset);
  const judge = riskJudge(reading);
  return (await page.execute()).map((deal) => ({
    ...deal,
    amount: fromMinorUnits(deal.amount, reading.org.currency),
    risks: judge(deal, resolveStage(reading, deal.stageId)),
    daysIdle: daysIdle(deal, reading.now),
  }));
}

export type ListedDeal = Awaited<ReturnType<typeof listDeals>>[number];

/** The period that won and lost columns show. */
export const closedPeriod = ({ closing }: DealFilter): Period => closing ?? 'month';

/** What a filter means for the columns of one kind. */
export const filterOfKind = (filter: DealFilter, status: StageKind): DealFilter =>
  status === 'open' ? { ...filter, status } : { ...filter, status, closing: closedPeriod(filter) };

/** Each column's count and sum, and the header's figures, which count open deals only. */
export async function summarisePipeline(reading: Reading, { sort: _, ...filter }: DealFilter) {
  const { currency } = reading.org;
  const [first, ...others] = stageKinds.map((kind) =>
    matchingDeals(reading, filterOfKind(filter, kind))
      .deals.select(['stageId', rowCount, sumMinorUnits('amount').as('units')])
      .groupBy('stageId'),
  );
  const sums = await others.reduce((all, next) => all.unionAll(next), first!).execute();
  const columns = liveStages(reading).map((stage) => {
    const { count = 0, units = 0 } = sums.find(({ stageId }) => stageId === stage.id) ?? {};
    return { stage, count: Number(count), total: fromMinorUnits(units, currency) };
  });
  const open = columns.filter(({ stage }) => stage.kind === 'open');
  return {
    columns,
    total: sumAmounts(
      open.map(({ total }) => total),
      currency,
    ),
    weighted: sumAmounts(
      open.map(({ stage, total }) => percentOf(total, stage.probabilityPct)),
      currency,
    ),
  };
}

/** How many deals a stage holds, whenever they closed. */
export const countDeals = (reading: Reading, filter: DealFilter) => countRows(matchingDeals(reading, filter).deals);
