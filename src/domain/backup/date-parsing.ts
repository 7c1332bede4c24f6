import { fromDayNumber, isLocalDate, type LocalDate } from '../dates';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** The serial number that spreadsheets give 1970-01-01. */
const SPREADSHEET_EPOCH_SERIAL = 25_569;

const SERIAL_PATTERN = /^\d{5}$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const WEEKDAY_PREFIX_PATTERN = /^(sun|mon|tue|wed|thu|fri|sat)[a-z]*/;
const TIME_SUFFIX_PATTERN = /[t\s]\d{1,2}:\d{2}.*$/;
const SEPARATOR_PATTERN = /[\s,./年月日-]+/;

/**
 * Returns the date that `text` spells, or null. `order` applies only to a date that does not show
 * its own order by a leading four-digit year or an English month name. A time of day is ignored.
 */
export function parseDate(text: string, order: DateOrder): LocalDate | null {
  const date = SERIAL_PATTERN.test(text)
    ? fromDayNumber(Number(text) - SPREADSHEET_EPOCH_SERIAL)
    : joinDateParts(splitDateParts(text), order);
  return date !== null && isLocalDate(date) ? date : null;
}

function splitDateParts(text: string): string[] {
  return text
    .toLowerCase()
    .replace(WEEKDAY_PREFIX_PATTERN, '')
    .replace(TIME_SUFFIX_PATTERN, '')
    .replace(COMPACT_PATTERN, '$1-$2-$3')
    .split(SEPARATOR_PATTERN)
    .filter((part) => part !== '');
}

function joinDateParts(parts: string[], order: DateOrder): string | null {
  const [first, second, third] = parts;
  if (!first || !second || !third || parts.length > 3) return null;

  if (getMonthNumber(first) > 0) return toIsoText(third, first, second);
  if (first.length === 4) return toIsoText(first, second, third);
  if (getMonthNumber(second) > 0 || order === 'dayFirst') return toIsoText(third, second, first);
  return order === 'monthFirst' ? toIsoText(third, first, second) : toIsoText(first, second, third);
}

/** Returns 1 to 12 for a month name, and 0 for any other text. */
function getMonthNumber(text: string): number {
  return MONTH_PREFIXES.indexOf(text.slice(0, 3)) + 1;
}

function toIsoText(year: string, month: string, day: string): string {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const monthDigits = String(getMonthNumber(month) || month);
  return `${fullYear}-${monthDigits.padStart(2, '0')}-${day.padStart(2, '0')}`;
}
