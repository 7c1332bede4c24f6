/** A local calendar date as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

/** A calendar month as `YYYY-MM`. String order is chronological order. */
export type MonthKey = string;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

const MIN_DATE = '1970-01-01';
const MAX_DATE = '2199-12-31';

/** Returns the number of days since 1970-01-01. UTC arithmetic makes it independent of DST. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns whether `text` is an existing `YYYY-MM-DD` date in the years 1970 to 2199. */
export function isLocalDate(text: string): boolean {
  const dayNumber = toDayNumber(text);
  const isInRange = text >= MIN_DATE && text <= MAX_DATE;
  return isInRange && Number.isInteger(dayNumber) && fromDayNumber(dayNumber) === text;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns the dates from `firstDate` to `lastDate`, both included. */
export function listDates(firstDate: LocalDate, lastDate: LocalDate): LocalDate[] {
  const firstDayNumber = toDayNumber(firstDate);
  const length = toDayNumber(lastDate) - firstDayNumber + 1;
  return Array.from({ length }, (_, index) => fromDayNumber(firstDayNumber + index));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function getMonthKey(date: LocalDate): MonthKey {
  return date.slice(0, 7);
}

export function getDateInMonth(month: MonthKey, dayOfMonth: number): LocalDate {
  return dayOfMonth < 10 ? `${month}-0${dayOfMonth}` : `${month}-${dayOfMonth}`;
}

export function addMonths(month: MonthKey, monthCount: number): MonthKey {
  const firstDay = new Date(getDateInMonth(month, 1));
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonthKey(firstDay.toISOString());
}

export function getLastDateOfMonth(month: MonthKey): LocalDate {
  return addDays(getDateInMonth(addMonths(month, 1), 1), -1);
}

/** Returns the dates from the first of `lastDate`'s month to `lastDate`. */
export function listMonthDatesThrough(lastDate: LocalDate): LocalDate[] {
  const month = getMonthKey(lastDate);
  const length = getDayOfMonth(lastDate);
  return Array.from({ length }, (_, index) => getDateInMonth(month, index + 1));
}

/** Returns the months from `firstMonth` to `lastMonth`, both included. */
export function listMonths(firstMonth: MonthKey, lastMonth: MonthKey): MonthKey[] {
  const months: MonthKey[] = [];
  for (let month = firstMonth; month <= lastMonth; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}
