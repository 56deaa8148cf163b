import '../device/intlPolyfills';
import { tzOffset } from '@date-fns/tz';
import { dateIn, periodRange } from '@sales-crm/core/time/calendar';
import { phoneZones } from '@sales-crm/core/time/phoneZones';
import { SystemDateFormat } from '../device/systemDates';
import { formatMonth } from '../components/reports/figures';
import { formatFullDate, formatTime } from '../i18n/format';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'de-DE' }] }));

test('dates and times follow the phone’s locale and clock with the polyfills loaded', () => {
  expect(formatTime(new Date(2027, 2, 1, 15, 30).toISOString())).toBe('15:30');
  expect(formatFullDate('2027-03-01')).toBe('1. März 2027');
  expect(formatMonth('2027-03-01', 'full')).toBe('März 2027');
});

test('the polyfills give periods their time zone’s offsets', () => {
  expect(dateIn('2027-06-30T18:30:00.000Z', 'Asia/Kolkata')).toBe('2027-07-01');
  expect(periodRange('month', '2027-03-15T12:00:00.000Z', 'America/St_Johns')).toMatchObject({
    start: '2027-03-01T03:30:00.000Z',
    end: '2027-04-01T02:30:00.000Z',
  });
});

test('the polyfills compute every zone that an organisation can hold as the server does', () => {
  const instants = [new Date('2025-01-15T12:00:00Z'), new Date('2025-07-15T12:00:00Z')];
  const onServer = (timeZone, instant) => {
    const clock = new SystemDateFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'medium' }).format(instant);
    return (Date.parse(`${clock.replace(' ', 'T')}Z`) - instant.getTime()) / 60_000;
  };
  // A zero offset may come out as -0.
  const agrees = (zone) => instants.every((instant) => tzOffset(zone, instant) - onServer(zone, instant) === 0);
  expect(phoneZones.filter((zone) => !agrees(zone))).toEqual([]);
  expect(agrees('GMT')).toBe(false);
});
