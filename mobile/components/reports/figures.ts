import { useNavigation } from '@react-navigation/native';
import type { Lens } from '@sales-crm/core/reports/lens';
import type { Slice } from '@sales-crm/core/reports/records';
import { parseISO } from 'date-fns/parseISO';
import { SystemDateFormat } from '../../device/systemDates';
import { formatAmount, formatNumber, locale } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';

const DASH = '–';
const SCALES = [
  [1e9, 'billions'],
  [1e6, 'millions'],
  [1e3, 'thousands'],
] as const;

const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
const monthFormats = {
  short: new SystemDateFormat(locale, { month: 'short' }),
  long: new SystemDateFormat(locale, { month: 'long' }),
  full: new SystemDateFormat(locale, { month: 'long', year: 'numeric' }),
};

export const formatRate = (rate: number | null) => (rate === null ? DASH : percentFormat.format(rate));
export const formatTenths = (value: number) => formatNumber(Math.round(value * 10) / 10);
export const formatDays = (days: number) => t('reports.days', { count: Math.round(days) });
export const formatMonth = (date: string, length: keyof typeof monthFormats) =>
  monthFormats[length].format(parseISO(date));
export const orDash = <Value>(value: Value | null, format: (value: Value) => string) =>
  value === null ? DASH : format(value);

/** Amounts in the organisation's currency. `short` is for tight places; Hermes on iOS has no compact notation of its own. */
export function useMoney() {
  const { currency } = useViewer().org;
  const exact = (amount: string) => formatAmount(amount, currency);
  function short(amount: string) {
    const value = Number(amount);
    const scale = SCALES.find(([size]) => value >= size * 0.9995);
    if (!scale) return exact(value.toFixed(0));
    const digits = formatNumber((value / scale[0]).toPrecision(3));
    return exact('1').replace(/\p{Nd}/u, digits + t(`reports.${scale[1]}`));
  }
  return { exact, short };
}

/** Makes the handlers that open the records behind a lens's figures. */
export function useRecordsOf(lens: Lens) {
  const navigation = useNavigation();
  return (figure: Slice['figure'], narrowed: Partial<Slice> = {}) =>
    () => {
      const { offset, ...slice } = { ...lens, figure, ...narrowed };
      navigation.navigate('ReportRecords', { ...slice, offset: String(offset ?? 0) });
    };
}
