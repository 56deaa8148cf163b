import { isExists } from 'date-fns/isExists';

export type DateOrder = 'dmy' | 'mdy';

const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const TIME = /(?:T|,? (?:at )?)\d{1,2}:\d\d.*$/i;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const LONGEST_DATE = 60;

const monthNamed = (word: string) =>
  word.length < 3 ? 0 : MONTHS.findIndex((month) => month.startsWith(word.toLowerCase())) + 1;

function dateOf(year: string, month: string, day: string) {
  if (!/^(\d\d|\d{4})$/.test(year)) return null;
  // Two digits mean 1950 to 2049.
  const fullYear = year.length === 4 ? year : `${year < '50' ? 20 : 19}${year}`;
  const monthNumber = monthNamed(month) || Number(month);
  if (!isExists(Number(fullYear), monthNumber - 1, Number(day))) return null;
  return `${fullYear}-${String(monthNumber).padStart(2, '0')}-${String(Number(day)).padStart(2, '0')}`;
}

/** The date, `YYYY-MM-DD`, that text means under one order of day and month, or null. A time after it is dropped. */
export function readDate(text: string, order: DateOrder) {
  if (text.length > LONGEST_DATE) return null;
  const parts = text
    .normalize('NFKC')
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(/(\d)(?:st|nd|rd|th)\b/i, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .split(/[\s,./\p{Pd}年月日]+/u)
    .filter(Boolean);
  if (parts.length !== 3) return null;
  const [first, second, third] = parts as [string, string, string];
  if (/^\d{4}$/.test(first)) return dateOf(first, second, third);
  const isMonthFirst = monthNamed(first) > 0 || (order === 'mdy' && monthNamed(second) === 0);
  return isMonthFirst ? dateOf(third, first, second) : dateOf(third, second, first);
}
