import { BYTE_ORDER_MARK, unparse } from 'papaparse';

import { addDays, getWeekdayIndex, listDates, type LocalDate } from '../dates';
import { getDayOutcome } from '../outcomes';
import type { HabitMonth } from '../progress';
import { EVERY_DAY, toWeekdayMask, type WeekdayMask } from '../weekdays';
import { normalizeKeyword, parseCsvTable, type CsvRow } from './csv-table';
import { createCellError } from './import-error';
import {
  getDateRange,
  readDayTable,
  type ImportedHabit,
  type ImportedHistory,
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

const STATES_BY_KEYWORD = new Map<string, ImportedState>([
  ['done', 'done'],
  ['skipped', 'skipped'],
  ['missed', 'missed'],
  ['pending', 'missed'],
]);

/** The number of a habit's latest rows whose weekdays are taken as its current schedule. */
const RECENT_ROW_COUNT = 14;

/** Returns a row for each due date of one habit in one month. */
export function serializeCsvRows(
  name: string,
  { schedule, cardsByDay, dates, openDate }: HabitMonth,
): string {
  // Always quoted, or a spreadsheet that splits on semicolons finds a formula in `a;=1`.
  const nameCell = unparse([[escapeCellText(name)]], { quotes: true });
  const rows = dates.map((date, index) => {
    const outcome = getDayOutcome(schedule, cardsByDay?.[index + 1], date, openDate);
    if (outcome === 'unscheduled') return '';
    return `${nameCell},${date},${outcome === 'open' ? 'pending' : outcome}\r\n`;
  });
  return rows.join('');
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

  function readName(row: CsvRow): string {
    return unescapeCellText(readNameCell(row));
  }

  function readState(row: CsvRow): ImportedState {
    const state = STATES_BY_KEYWORD.get(normalizeKeyword(readStateCell(row)));
    if (!state) throw createCellError('invalidState', row, readStateCell(row));
    return state;
  }

  const readers = { readName, readDate, readState };
  const namedDays = yield* readDayTable(table.rows, readers, options, omissions);
  const lastDates = namedDays.flatMap(({ days }) => getDateRange(days)?.last ?? []);
  const lastFileDate = lastDates.sort().at(-1) ?? options.today;

  const habits: ImportedHabit[] = [];
  for (const habit of namedDays) {
    yield 1;
    habits.push(inferSchedule(habit, lastFileDate));
  }
  return { source: 'sundeckCsv', habits, omissions };
}

/**
 * The file has a row for every due date, so a date without one is excused. A habit without a row
 * in the file's last seven days was archived or paused, and is imported as archived.
 */
function inferSchedule({ name, days: dueDays }: NamedDays, lastFileDate: LocalDate): ImportedHabit {
  const range = getDateRange(dueDays);
  const isArchived = range !== null && addDays(range.last, 7) <= lastFileDate;
  const dates = range ? listDates(range.first, isArchived ? range.last : lastFileDate) : [];
  const dueDates = dates.filter((date) => dueDays.has(date));
  // A history shorter than a week tells nothing about the other weekdays, so they are proposed.
  const unknownWeekdays = EVERY_DAY ^ getWeekdays(dates.slice(0, 7));
  return {
    name,
    days: new Map(dates.map((date) => [date, dueDays.get(date) ?? 'excused'])),
    pastWeekdays: range && getWeekdays(dueDates),
    proposedWeekdays: getWeekdays(dueDates.slice(-RECENT_ROW_COUNT)) | unknownWeekdays,
    isArchived,
  };
}

function getWeekdays(dates: LocalDate[]): WeekdayMask {
  return toWeekdayMask(dates.map(getWeekdayIndex));
}
