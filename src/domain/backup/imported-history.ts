import type { LocalDate } from '../dates';
import type { WeekdayMask } from '../weekdays';
import type { CsvRow } from './csv-table';
import { resolveDates } from './date-order';
import type { DateOrder } from './date-parsing';
import { getNameKey, normalizeName } from './habit-names';
import { createCellError, ImportError, type RowLocation } from './import-error';
import { MAX_IMPORT_HABIT_COUNT } from './import-limits';
import type { ProgressTask } from './progress-task';

const ROWS_PER_STEP = 1000;

/** When rows repeat a habit and a date, the state with the greater priority wins. */
const STATE_PRIORITIES = { missed: 0, skipped: 1, excused: 2, done: 3 };

export type ImportedState = keyof typeof STATE_PRIORITIES;
export type ImportedPauseCause = 'pause' | 'archive';
export type ImportedDays = Map<LocalDate, ImportedState>;

export interface NamedDays {
  name: string;
  days: ImportedDays;
}

export interface ImportedHabit extends NamedDays {
  /** The weekdays that were due up to the last of `days`. Null when the file does not tell. */
  pastWeekdays: WeekdayMask | null;
  proposedWeekdays: WeekdayMask;
  /** Why the habit is inactive after the last of `days`. Null when it is active. */
  pauseCause: ImportedPauseCause | null;
}

/** Something in the file, or in its source app, that Sundeck cannot carry over. */
export type Omission =
  | 'habitSettings'
  | 'reminders'
  | 'notes'
  | 'amounts'
  | 'frequencies'
  | 'longTitles'
  | 'futureCompletions'
  | 'unexportedHabits';

/** The content of a file that has history, but none of Sundeck's records. */
export interface ImportedHistory {
  source: 'sundeckCsv' | 'loop' | 'habitBull';
  habits: ImportedHabit[];
  omissions: Set<Omission>;
}

export interface ParseOptions {
  today: LocalDate;
  /** The user's answer to an `AmbiguousDateError`, or null. */
  dateOrder: DateOrder | null;
}

/** A row whose date is still text, because the date order depends on every row of the file. */
export interface DayRow extends RowLocation {
  /** The days of the row's habit. */
  days: ImportedDays;
  dateText: string;
  state: ImportedState;
}

export function checkHabitCount(habitCount: number): void {
  if (habitCount > MAX_IMPORT_HABIT_COUNT) throw new ImportError({ code: 'tooManyHabits' });
}

/**
 * Writes each row into its `days`, and returns the date of each `dateText`. A completion after
 * today is added to `omissions` instead.
 */
export function storeDayRows(
  rows: DayRow[],
  { today, dateOrder }: ParseOptions,
  omissions: Set<Omission>,
): Map<string, LocalDate> {
  const datesByText = resolveDates(rows, dateOrder);
  for (const { days, dateText, state } of rows) {
    const date = datesByText.get(dateText);
    if (date === undefined || date > today) {
      if (state === 'done') omissions.add('futureCompletions');
    } else if (STATE_PRIORITIES[state] >= STATE_PRIORITIES[days.get(date) ?? 'missed']) {
      days.set(date, state);
    }
  }
  return datesByText;
}

interface DayRowReaders {
  readName(row: CsvRow): string;
  readDate(row: CsvRow): string;
  readState(row: CsvRow): ImportedState;
}

/** Reads a table with one row for each habit and date. Habits keep their order of appearance. */
export function* readDayTable(
  rows: CsvRow[],
  { readName, readDate, readState }: DayRowReaders,
  options: ParseOptions,
  omissions: Set<Omission>,
): ProgressTask<{ namedDays: NamedDays[]; datesByText: Map<string, LocalDate> }> {
  const habitsByKey = new Map<string, NamedDays>();
  // Normalizing a name is slow, so it is done once for each spelling.
  const habitsBySpelling = new Map<string, NamedDays>();

  function addSpelling(row: CsvRow): NamedDays {
    const name = normalizeName(readName(row));
    if (name === '') throw createCellError('missingTitle', row, name);

    const habit = habitsByKey.get(getNameKey(name)) ?? { name, days: new Map() };
    habitsByKey.set(getNameKey(name), habit);
    habitsBySpelling.set(readName(row), habit);
    checkHabitCount(habitsByKey.size);
    return habit;
  }

  const dayRows: DayRow[] = [];
  for (const row of rows) {
    if (dayRows.length % ROWS_PER_STEP === 0) yield dayRows.length / rows.length;
    const { days } = habitsBySpelling.get(readName(row)) ?? addSpelling(row);
    const { rowNumber, entryName } = row;
    dayRows.push({ rowNumber, entryName, days, dateText: readDate(row), state: readState(row) });
  }
  const datesByText = storeDayRows(dayRows, options, omissions);
  return { namedDays: [...habitsByKey.values()], datesByText };
}

export function listCompletionDates(days: ImportedDays): LocalDate[] {
  return [...days.keys()].filter((date) => days.get(date) === 'done');
}

/** Returns null when `days` is empty. */
export function getDateRange(days: ImportedDays): { first: LocalDate; last: LocalDate } | null {
  let range: { first: LocalDate; last: LocalDate } | null = null;
  for (const date of days.keys()) {
    range ??= { first: date, last: date };
    if (date < range.first) range.first = date;
    if (date > range.last) range.last = date;
  }
  return range;
}
