import { toWeekdayMask } from '@/domain/weekdays';
import { formatTime, formatWeekdays } from '@/formatting/date-text';

test.each([
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[1, 2, 3, 4, 5], 'Mon to Fri'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
  [[0, 6], 'Sat, Sun'],
])('formats the weekday indexes %j as "%s" in a week from Monday', (weekdayIndexes, expected) => {
  expect(formatWeekdays(toWeekdayMask(weekdayIndexes), 1)).toBe(expected);
});

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['20:30', '8:30 PM'],
])('formats %s as %s on a 12-hour clock', (time, expected) => {
  expect(formatTime(time, false)).toBe(expected);
});
