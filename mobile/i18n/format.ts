import { minorDigits } from '@sales-crm/core/money/currencies';
import { readTypedDecimal } from '@sales-crm/core/money/typedDecimal';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { getLocales } from 'expo-localization';
import { SystemDateFormat } from '../device/systemDates';
import { t } from './i18n';

export const locale = getLocales()[0].languageTag;

// Making a formatter costs a hundred times as much as using one.
const numberFormats = new Map<string, Intl.NumberFormat>();

function formatWith(value: string | number, options: Intl.NumberFormatOptions) {
  const key = JSON.stringify(options);
  const format = numberFormats.get(key) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(key, format);
  return format.format(value as number);
}

export const formatNumber = (value: string | number) => formatWith(value, { maximumFractionDigits: 6 });

/** With the currency's places, and more for a unit price that has them. */
export const formatMoney = (amount: string, currency: string) =>
  formatWith(amount, {
    style: 'currency',
    currency,
    minimumFractionDigits: minorDigits(currency),
    maximumFractionDigits: 6,
  });

/** Like `formatMoney`, without the places of a whole amount. */
export const formatAmount = (amount: string, currency: string) =>
  /\.\d*[1-9]/.test(amount)
    ? formatMoney(amount, currency)
    : formatWith(amount, { style: 'currency', currency, minimumFractionDigits: 0, maximumFractionDigits: 0 });

const decimalMark = formatNumber(1.5).includes(',') ? ',' : '.';

export const decimalToTyped = (decimal: string) => decimal.replace('.', decimalMark);
export const typedToDecimal = (typed: string) => readTypedDecimal(typed, decimalMark);

const dayFormat = new SystemDateFormat(locale, { day: 'numeric', month: 'short' });
const fullDateFormat = new SystemDateFormat(locale, { day: 'numeric', month: 'short', year: 'numeric' });
const weekdayFormat = new SystemDateFormat(locale, { weekday: 'long' });
const timeFormat = new SystemDateFormat(locale, { hour: 'numeric', minute: '2-digit' });

/** A date or an instant's day, with its year unless that is this year. A date never shifts with the time zone. */
export function formatDate(value: string) {
  const date = parseISO(value);
  return (date.getFullYear() === new Date().getFullYear() ? dayFormat : fullDateFormat).format(date);
}

/** Always with its year, as a document needs. */
export const formatFullDate = (value: string) => fullDateFormat.format(parseISO(value));

export const formatWeekday = (value: string) => `${weekdayFormat.format(parseISO(value))}, ${formatDate(value)}`;

export const formatTime = (instant: string) => timeFormat.format(parseISO(instant));

/** Calendar days from today on this phone; negative in the past. */
export const daysFromToday = (value: string) => differenceInCalendarDays(parseISO(value), new Date());

/** Like `formatDate`, naming yesterday, today and tomorrow. */
export function formatDay(value: string) {
  const name = (['yesterday', 'today', 'tomorrow'] as const)[daysFromToday(value) + 1];
  return name ? t(`common.${name}`) : formatDate(value);
}

export const formatDayAndTime = (instant: string) => `${formatDay(instant)} ${formatTime(instant)}`;

/** Joins the parts of a subtitle, leaving out the empty ones. */
export const dotted = (...parts: (string | null | undefined | false)[]) => parts.filter(Boolean).join(' · ');
