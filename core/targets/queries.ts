import Big from 'big.js';
import type { Reading } from '../database/reading';
import { roundMoney } from '../money/amounts';
import { addDaysToDate } from '../time/calendar';

/** How many of a range's days fall in each month. */
function daysByMonth(startDate: string, endDate: string) {
  const days = new Map<string, number>();
  for (let date = startDate; date < endDate; date = addDaysToDate(date, 1)) {
    days.set(date.slice(0, 7), (days.get(date.slice(0, 7)) ?? 0) + 1);
  }
  return days;
}

const lengthOf = (month: string) =>
  new Date(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)), 0)).getUTCDate();

/** Each person's target for a range of dates. Part of a month takes its share by days. */
export async function targetsBetween(
  { db, org }: Reading,
  { userIds, startDate, endDate }: { userIds: string[]; startDate: string; endDate: string },
) {
  const days = daysByMonth(startDate, endDate);
  const targets = await db
    .selectFrom('targets')
    .select(['userId', 'month', 'amount'])
    .where('userId', 'in', userIds)
    .where('month', 'in', [...days.keys()])
    .execute();
  const byUser: Record<string, string> = {};
  for (const { userId, month, amount } of targets) {
    const share = roundMoney(new Big(amount).times(days.get(month) ?? 0).div(lengthOf(month)), org.currency);
    byUser[userId] = roundMoney(new Big(share).plus(byUser[userId] ?? 0), org.currency);
  }
  return byUser;
}
