import Big from 'big.js';
import { sql } from 'kysely';
import { sumMinorUnits, type Reading } from '../database/reading';
import { fromMinorUnits, percentOf, sumAmounts } from '../money/amounts';

export const dealUnits = sumMinorUnits('deals.amount').as('units');

/** A group of deals as SQL adds it up. */
export interface Group {
  count: number;
  units: string;
}

export const totalOf = ({ org }: Reading, groups: Group[]) => ({
  count: groups.reduce((sum, { count }) => sum + count, 0),
  amount: sumAmounts(
    groups.map(({ units }) => fromMinorUnits(units, org.currency)),
    org.currency,
  ),
});

const probabilityOf = ({ stages }: Reading, stageId: string) =>
  stages.find(({ id }) => id === stageId)?.probabilityPct ?? 0;

/** Σ amount × probability, rounded once. */
export const weightOf = (reading: Reading, groups: (Group & { stageId: string })[]) =>
  sumAmounts(
    groups.map(({ units, stageId }) =>
      percentOf(fromMinorUnits(units, reading.org.currency), probabilityOf(reading, stageId)),
    ),
    reading.org.currency,
  );

/** Null when there is nothing to divide by. */
export const ratio = (part: Big.BigSource, whole: Big.BigSource) =>
  new Big(whole).eq(0) ? null : new Big(part).div(whole).toNumber();

/** The minutes of a stored instant from a fixed origin, in arithmetic that both engines share. Holds from 1901 to 2099. */
function minutesOf(column: string) {
  const part = (from: number, length = 2) =>
    sql`cast(substr(${sql.ref(column)}, ${sql.lit(from)}, ${sql.lit(length)}) as integer)`;
  const [year, month] = [part(1, 4), part(6)];
  const days = sql`367 * ${year} - 7 * (${year} + (${month} + 9) / 12) / 4 + 275 * ${month} / 9 + ${part(9)}`;
  return sql`((${days}) * 1440 + ${part(12)} * 60 + ${part(15)})`;
}

/** The total time between two instants over a group. An imported deal can close before it was made, which counts as none. */
export const minutesBetween = (from: string, to: string) =>
  sql<number>`coalesce(sum(case when ${sql.ref(to)} > ${sql.ref(from)} then ${minutesOf(to)} - ${minutesOf(from)} end), 0)`.as(
    'minutes',
  );

export const averageDays = (minutes: number, count: number) => ratio(minutes / 1440, count);
