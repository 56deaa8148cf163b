import '../device/intlPolyfills';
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

test('the polyfills start a month when the server does, in every zone that an organisation can hold', () => {
  function agrees(timeZone) {
    const clock = new SystemDateFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    const startOf = (month) => new Date(periodRange('month', `${month}-15T12:00:00Z`, timeZone).start);
    return ['2025-01', '2025-07'].every((month) => clock.format(startOf(month)) === `${month}-01 00:00`);
  }
  expect(phoneZones.filter((zone) => !agrees(zone))).toEqual([]);
  expect(() => agrees('GMT')).toThrow();
});
