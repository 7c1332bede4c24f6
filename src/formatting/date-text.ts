import { getDayOfMonth, getWeekdayIndex, type LocalDate, type MonthKey } from '@/domain/dates';
import type { LocalTime } from '@/domain/time-zones';
import { EVERY_DAY, hasWeekday, listWeekdayIndexes, type WeekdayMask } from '@/domain/weekdays';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const SHORT_NAME_LENGTH = 3;
const MIN_RANGE_LENGTH = 3;

/** "Friday" for index 5. */
export function getWeekdayName(weekdayIndex: number): string {
  return WEEKDAY_NAMES[weekdayIndex] ?? '';
}

/** "Friday" */
export function formatWeekday(date: LocalDate): string {
  return getWeekdayName(getWeekdayIndex(date));
}

/** "January" */
export function formatMonth(month: MonthKey | LocalDate): string {
  return MONTH_NAMES[Number(month.slice(5, 7)) - 1] ?? '';
}

/** "Jan" */
export function formatShortMonth(month: MonthKey | LocalDate): string {
  return formatMonth(month).slice(0, SHORT_NAME_LENGTH);
}

/** "8 Jan" */
export function formatShortDate(date: LocalDate): string {
  return `${getDayOfMonth(date)} ${formatShortMonth(date)}`;
}

/** "8 January" */
export function formatDate(date: LocalDate): string {
  return `${getDayOfMonth(date)} ${formatMonth(date)}`;
}

/** "8 January 2027" */
export function formatFullDate(date: LocalDate): string {
  return `${formatDate(date)} ${date.slice(0, 4)}`;
}

/** "20:30" or "8:30 PM" */
export function formatTime(time: LocalTime, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "Every day", "Mon to Fri" or "Mon, Wed, Fri" */
export function formatWeekdays(weekdays: WeekdayMask, firstWeekdayIndex: number): string {
  if (weekdays === EVERY_DAY) return 'Every day';

  const week = listWeekdayIndexes(firstWeekdayIndex);
  const isSelected = (weekdayIndex: number): boolean => hasWeekday(weekdays, weekdayIndex);
  const names = week
    .filter(isSelected)
    .map((weekdayIndex) => getWeekdayName(weekdayIndex).slice(0, SHORT_NAME_LENGTH));
  const spanLength = week.findLastIndex(isSelected) - week.findIndex(isSelected) + 1;
  const isRange = names.length >= MIN_RANGE_LENGTH && names.length === spanLength;
  return isRange ? `${names[0]} to ${names.at(-1)}` : names.join(', ');
}
