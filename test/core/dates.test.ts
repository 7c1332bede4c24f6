import { addDays, addMonths, getLastDateOfMonth, isLocalDate } from '@/domain/dates';
import { createZoneConverter } from '@/domain/time-zones';

test('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('subtracts months across a year boundary', () => {
  expect(addMonths('2027-01', -2)).toBe('2026-11');
});

test('returns 29 February as the last date of a leap February', () => {
  expect(getLastDateOfMonth('2028-02')).toBe('2028-02-29');
});

test.each(['2027-02-29', '2027-13-01', '2027-1-8', '0001-01-01', '2027-01-08T00:00', ''])(
  'rejects "%s" as a local date',
  (text) => {
    expect(isLocalDate(text)).toBe(false);
  },
);

test.each([
  ['an ordinary time', 'Asia/Kathmandu', '2027-01-08', '15:00', '2027-01-08T09:15:00Z'],
  ['a repeated time', 'Europe/Berlin', '2026-10-25', '02:30', '2026-10-25T00:30:00Z'],
  ['a skipped time', 'Europe/Berlin', '2026-03-29', '02:30', '2026-03-29T01:30:00Z'],
  ['a time after a DST change', 'Europe/Berlin', '2026-03-29', '09:00', '2026-03-29T07:00:00Z'],
  ['a skipped midnight', 'America/Santiago', '2026-09-06', '00:00', '2026-09-06T04:00:00Z'],
  ['an ordinary time', 'GMT+01:00', '2027-01-08', '15:00', '2027-01-08T14:00:00Z'],
  ['an ordinary time', 'GMT-03:30', '2027-01-08', '15:00', '2027-01-08T18:30:00Z'],
])('converts %s in %s to an instant', (_description, timeZone, date, time, expected) => {
  expect(createZoneConverter(timeZone).getTimestamp(date, time)).toBe(Date.parse(expected));
});

test('formats the first hour of a day as 00', () => {
  const converter = createZoneConverter('Europe/Berlin');

  expect(converter.getLocalTime(Date.parse('2026-03-29T22:30:00Z'))).toBe('00:30');
});

test('formats the first hour as 00 when the engine reports it as 24', () => {
  const parts = { year: '2026', month: '03', day: '30', hour: '24', minute: '30' };
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'formatToParts')
    .mockReturnValueOnce(Object.entries(parts).map(([type, value]) => ({ type, value })));

  const converter = createZoneConverter('Europe/Berlin');

  expect(converter.getLocalTime(Date.parse('2026-03-29T22:30:00Z'))).toBe('00:30');
});
