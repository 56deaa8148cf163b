import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';

export const DAY_MS = 86_400_000;

export const periods = ['week', 'month', 'quarter'] as const;
export type Period = (typeof periods)[number];

const inZone = (instant: string | Date, timeZone: string) => new TZDate(new Date(instant).getTime(), timeZone);
const dateOf = (moment: Date) => lightFormat(moment, 'yyyy-MM-dd');

/** The calendar date, `YYYY-MM-DD`, of an instant in a time zone. */
export const dateIn = (instant: string | Date, timeZone: string) => dateOf(inZone(instant, timeZone));

export const addDaysToDate = (date: string, days: number) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

const PERIOD_STEPS = {
  week: { startOf: startOfISOWeek, add: (moment: TZDate, count: number) => addDays(moment, count * 7) },
  month: { startOf: startOfMonth, add: (moment: TZDate, count: number) => addMonths(moment, count) },
  quarter: { startOf: startOfQuarter, add: (moment: TZDate, count: number) => addMonths(moment, count * 3) },
};

/** The period around an instant, or `offset` periods from it, as instants and as dates. Ends are exclusive. */
export function periodRange(period: Period, instant: string | Date, timeZone: string, offset = 0) {
  const { startOf, add } = PERIOD_STEPS[period];
  const current = startOf(inZone(instant, timeZone));
  const [start, end] = [startOf(add(current, offset)), startOf(add(current, offset + 1))];
  return {
    start: new Date(start.getTime()).toISOString(),
    end: new Date(end.getTime()).toISOString(),
    startDate: dateOf(start),
    endDate: dateOf(end),
  };
}
