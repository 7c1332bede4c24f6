import { BYTE_ORDER_MARK, unparse } from 'papaparse';

import { getWeekdayIndex, listDates, type LocalDate } from '../dates';
import type { HabitSummary } from '../habit-summary';
import { getDayOutcome } from '../outcomes';
import type { HabitMonth } from '../progress';
import { EVERY_DAY, toWeekdayMask, type WeekdayMask } from '../weekdays';
import { normalizeKeyword, parseCsvTable, type CsvRow } from './csv-table';
import { getNameKey } from './habit-names';
import { createCellError } from './import-error';
import {
  getDateRange,
  readDayTable,
  type ImportedHabit,
  type ImportedHistory,
  type ImportedPauseCause,
  type ImportedState,
  type NamedDays,
  type Omission,
  type ParseOptions,
} from './imported-history';
import type { ProgressTask } from './progress-task';
import { escapeCellText, unescapeCellText } from './spreadsheet-text';

export const SUNDECK_CSV_COLUMNS = ['Habit', 'Date', 'State'];

/** Without the byte-order mark, Excel reads the file in the system's legacy encoding. */
export const SUNDECK_CSV_HEADER = `${BYTE_ORDER_MARK}${SUNDECK_CSV_COLUMNS.join(',')}\r\n`;

const STATUS_KEYWORDS: Record<HabitSummary['status'], string> = {
  active: 'rest',
  paused: 'paused',
  readOnly: 'paused',
  archived: 'archived',
};

const STATES_BY_KEYWORD = new Map<string, ImportedState>([
  ['done', 'done'],
  ['skipped', 'skipped'],
  ['missed', 'missed'],
  ['pending', 'missed'],
  ['rest', 'excused'],
  ['paused', 'excused'],
  ['archived', 'excused'],
]);

const PAUSE_CAUSES_BY_KEYWORD = new Map<string, ImportedPauseCause>([
  ['paused', 'pause'],
  ['archived', 'archive'],
]);

/** The number of a habit's latest rows whose weekdays are taken as its current schedule. */
const RECENT_ROW_COUNT = 14;

/** Returns a row for each due date of one habit in one month. */
export function serializeCsvRows(
  name: string,
  { schedule, cardsByDay, dates, openDate }: HabitMonth,
): string {
  const nameCell = serializeName(name);
  const rows = dates.map((date, index) => {
    const outcome = getDayOutcome(schedule, cardsByDay?.[index + 1], date, openDate);
    if (outcome === 'unscheduled') return '';
    return `${nameCell},${date},${outcome === 'open' ? 'pending' : outcome}\r\n`;
  });
  return rows.join('');
}

/**
 * Returns the last row of a habit that is inactive or not due today, and '' for any other. Without
 * it, an import would count the dates after the habit's last due date as misses.
 */
export function serializeStatusRow(
  name: string,
  { status, outcome }: HabitSummary,
  today: LocalDate,
): string {
  if (status === 'active' && outcome !== 'unscheduled') return '';
  return `${serializeName(name)},${today},${STATUS_KEYWORDS[status]}\r\n`;
}

/** Always quoted, or a spreadsheet that splits on semicolons finds a formula in `a;=1`. */
function serializeName(name: string): string {
  return unparse([[escapeCellText(name)]], { quotes: true });
}

export function* parseSundeckCsv(
  text: string,
  options: ParseOptions,
): ProgressTask<ImportedHistory> {
  const table = parseCsvTable(text, SUNDECK_CSV_COLUMNS);
  const readNameCell = table.createCellReader('Habit');
  const readStateCell = table.createCellReader('State');
  const readDate = table.createCellReader('Date');
  const omissions = new Set<Omission>(['habitSettings']);
  const pauseCausesByRow = new Map<CsvRow, ImportedPauseCause>();

  function readName(row: CsvRow): string {
    return unescapeCellText(readNameCell(row));
  }

  function readState(row: CsvRow): ImportedState {
    const keyword = normalizeKeyword(readStateCell(row));
    const state = STATES_BY_KEYWORD.get(keyword);
    if (!state) throw createCellError('invalidState', row, readStateCell(row));

    const pauseCause = PAUSE_CAUSES_BY_KEYWORD.get(keyword);
    if (pauseCause) pauseCausesByRow.set(row, pauseCause);
    return state;
  }

  const readers = { readName, readDate, readState };
  const { namedDays, datesByText } = yield* readDayTable(table.rows, readers, options, omissions);
  const pauseCausesByDayKey = new Map(
    [...pauseCausesByRow].map(([row, cause]) => [
      getDayKey(readName(row), datesByText.get(readDate(row))),
      cause,
    ]),
  );

  const habits: ImportedHabit[] = [];
  for (const habit of namedDays) {
    yield 1;
    const lastDayKey = getDayKey(habit.name, getDateRange(habit.days)?.last);
    habits.push(inferSchedule(habit, pauseCausesByDayKey.get(lastDayKey) ?? null));
  }
  return { source: 'sundeckCsv', habits, omissions };
}

function getDayKey(name: string, date: LocalDate | undefined): string {
  return `${getNameKey(name)} ${date}`;
}

/** The file has a row for every due date, so a date between two of a habit's rows is excused. */
function inferSchedule(
  { name, days: listedDays }: NamedDays,
  pauseCause: ImportedPauseCause | null,
): ImportedHabit {
  const range = getDateRange(listedDays);
  const dates = range ? listDates(range.first, range.last) : [];
  const days = new Map(dates.map((date) => [date, listedDays.get(date) ?? 'excused']));
  const dueDates = dates.filter((date) => days.get(date) !== 'excused');
  if (dueDates.length === 0) {
    return { name, days, pauseCause, pastWeekdays: null, proposedWeekdays: EVERY_DAY };
  }

  // Less than a week of active dates tells nothing about the other weekdays, so they are proposed.
  const activeDateCount = pauseCause
    ? dates.findLastIndex((date) => days.get(date) !== 'excused') + 1
    : dates.length;
  const unknownWeekdays = EVERY_DAY ^ getWeekdays(dates.slice(0, Math.min(activeDateCount, 7)));
  return {
    name,
    days,
    pauseCause,
    pastWeekdays: getWeekdays(dueDates),
    proposedWeekdays: getWeekdays(dueDates.slice(-RECENT_ROW_COUNT)) | unknownWeekdays,
  };
}

function getWeekdays(dates: LocalDate[]): WeekdayMask {
  return toWeekdayMask(dates.map(getWeekdayIndex));
}
