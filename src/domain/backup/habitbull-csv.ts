import { parseCsvTable, parseNumberCell, type CsvRow } from './csv-table';
import {
  readDayTable,
  type ImportedHistory,
  type ImportedState,
  type Omission,
  type ParseOptions,
} from './imported-history';
import type { ProgressTask } from './progress-task';
import { proposeRegularWeekdays } from './weekday-proposals';

export const HABITBULL_COLUMNS = ['HabitName', 'CalendarDate', 'Value'];

export function* parseHabitBullCsv(
  text: string,
  options: ParseOptions,
): ProgressTask<ImportedHistory> {
  const table = parseCsvTable(text, HABITBULL_COLUMNS);
  const readName = table.createCellReader('HabitName');
  const readDate = table.createCellReader('CalendarDate');
  const readValue = table.createCellReader('Value');
  const readDescription = table.createCellReader('HabitDescription');
  const readComment = table.createCellReader('CommentText');
  const omissions = new Set<Omission>(['reminders']);
  if (table.rows.some((row) => readDescription(row) || readComment(row))) omissions.add('notes');

  function readState(row: CsvRow): ImportedState {
    const value = parseNumberCell(readValue(row), row);
    if (value > 0 && value !== 1) omissions.add('amounts');
    return value > 0 ? 'done' : 'missed';
  }

  const readers = { readName, readDate, readState };
  const { namedDays } = yield* readDayTable(table.rows, readers, options, omissions);
  const habits = namedDays.map(({ name, days }) => ({
    name,
    days,
    pastWeekdays: null,
    proposedWeekdays: proposeRegularWeekdays(days),
    pauseCause: null,
  }));
  return { source: 'habitBull', habits, omissions };
}
