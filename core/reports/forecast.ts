import Big from 'big.js';
import { sql } from 'kysely';
import type { Reading } from '../database/reading';
import { rowCount } from '../database/reading';
import { roundMoney, sumAmounts } from '../money/amounts';
import { targetsBetween } from '../targets/queries';
import { dealUnits, ratio, totalOf, weightOf, type Group } from './arithmetic';
import { wonIn } from './dashboard';
import { peopleIn, rangeOf, type Lens } from './lens';
import { openDeals } from './sets';

const MONTHS_SHOWN = 6;

/** What was won in a period against its target. */
export async function attainment(reading: Reading, lens: Lens) {
  const { startDate, endDate } = rangeOf(reading, lens);
  const targets = await targetsBetween(reading, { userIds: peopleIn(reading, lens.scope), startDate, endDate });
  const { amount: won } = await wonIn(reading, lens);
  return { startDate, endDate, won, target: sumAmounts(Object.values(targets), reading.org.currency) };
}

async function outlook(reading: Reading, lens: Lens, closing: (Group & { stageId: string })[]) {
  const { currency } = reading.org;
  const { won, target, startDate } = await attainment(reading, lens);
  const [open, weighted] = [totalOf(reading, closing).amount, weightOf(reading, closing)];
  const expected = sumAmounts([won, weighted], currency);
  const toWin = new Big(target).minus(won);
  return {
    lens,
    startDate,
    won,
    weighted,
    open,
    target,
    expected,
    /** Target less won and weighted; negative when ahead. */
    gap: roundMoney(new Big(target).minus(expected), currency),
    /** Open value for each unit still to win. */
    coverage: toWin.gt(0) ? ratio(open, toWin) : null,
  };
}

export type Outlook = Awaited<ReturnType<typeof outlook>>;

/** The period's outlook, and that of six months from this one or, for a quarter, from the quarter's first. */
export async function forecast(reading: Reading, lens: Lens) {
  const thisMonth = rangeOf(reading, { period: 'month' }).startDate.slice(0, 7);
  const groups = await reading.db
    .selectFrom(
      openDeals(reading, lens)
        .select([
          'stageId',
          'amount',
          sql<string>`substr("expectedClose", 1, 7)`.as('month'),
          sql<number>`case when "expectedClose" < ${rangeOf(reading, lens).endDate} then 1 else 0 end`.as('isDue'),
        ])
        .as('deals'),
    )
    .select(['month', 'stageId', 'isDue', rowCount, dealUnits])
    .groupBy(['month', 'stageId', 'isDue'])
    .execute();
  const first = lens.period === 'quarter' ? 0 - ((Number(thisMonth.slice(5)) - 1) % 3) : 0;
  const months: Outlook[] = [];
  for (let offset = first; offset < first + MONTHS_SHOWN; offset++) {
    const monthly: Lens = { scope: lens.scope, period: 'month', offset };
    const name = rangeOf(reading, monthly).startDate.slice(0, 7);
    months.push(
      await outlook(
        reading,
        monthly,
        groups.filter(({ month }) => (month < thisMonth ? thisMonth : month) === name),
      ),
    );
  }
  return {
    total: await outlook(
      reading,
      lens,
      groups.filter(({ isDue }) => isDue),
    ),
    months,
  };
}
