import { EVERY_DAY } from '../weekdays';
import { findHeader, parseCsvTable, parseHeaderlessTable, type CsvTable } from './csv-table';
import {
  storeDayRows,
  type DayRow,
  type ImportedDays,
  type ImportedHabit,
  type ImportedHistory,
  type Omission,
  type ParseOptions,
} from './imported-history';
import { unpackLoopArchive, type ArchiveEntry } from './loop-archive';
import {
  getCheckmarkState,
  isAmount,
  parseCheckmarkValue,
  parseLoopHabits,
  type LoopHabit,
} from './loop-habits';
import type { ProgressTask } from './progress-task';
import { proposeRegularWeekdays, proposeTopWeekdays } from './weekday-proposals';

const CHECKMARK_COLUMNS = ['Date', 'Value'];

export function* parseLoopZip(
  bytes: Uint8Array,
  options: ParseOptions,
): ProgressTask<ImportedHistory> {
  const { habitsEntry, checkmarksByPosition } = unpackLoopArchive(bytes);
  const loopHabits = parseLoopHabits(habitsEntry);
  const omissions = new Set<Omission>(['reminders']);
  const daysByHabit = new Map<LoopHabit, ImportedDays>();
  const dayRows: DayRow[] = [];

  function readCheckmarks(habit: LoopHabit, table: CsvTable): void {
    const readDate = table.createCellReader('Date');
    const readValue = table.createCellReader('Value');
    const days: ImportedDays = new Map();
    daysByHabit.set(habit, days);
    for (const row of table.rows) {
      const { rowNumber, entryName } = row;
      const value = parseCheckmarkValue(readValue(row), row);
      const state = getCheckmarkState(habit, value);
      dayRows.push({ rowNumber, entryName, days, dateText: readDate(row), state });
      if (isAmount(value)) omissions.add('amounts');
    }

    const hasNotes = table.rows.some(table.createCellReader('Notes'));
    if (hasNotes || habit.hasDescription) omissions.add('notes');
    if (habit.repetitionCount < habit.intervalDayCount) omissions.add('frequencies');
  }

  for (const [index, habit] of loopHabits.entries()) {
    yield index / loopHabits.length;
    // The export of a single habit still lists every habit in `Habits.csv`.
    const entry = checkmarksByPosition.get(habit.position);
    if (entry) readCheckmarks(habit, parseCheckmarksTable(entry));
    else omissions.add('unexportedHabits');
  }
  storeDayRows(dayRows, options, omissions);

  const habits = [...daysByHabit].map(([habit, days]) => toImportedHabit(habit, days));
  return { source: 'loop', habits, omissions };
}

/** Before Loop 2.3.1, the file has no header. */
function parseCheckmarksTable({ name, text }: ArchiveEntry): CsvTable {
  return findHeader(text, CHECKMARK_COLUMNS).rowNumber === 0
    ? parseHeaderlessTable(text, CHECKMARK_COLUMNS, name)
    : parseCsvTable(text, CHECKMARK_COLUMNS, name);
}

function toImportedHabit(habit: LoopHabit, days: ImportedDays): ImportedHabit {
  const { name, isArchived, target, repetitionCount, intervalDayCount } = habit;
  const pauseCause = isArchived ? 'archive' : null;
  // Loop marks no day as not required when a habit has a weekly or monthly amount.
  if (target && intervalDayCount > 1) {
    const proposedWeekdays = proposeRegularWeekdays(days);
    return { name, days, pauseCause, pastWeekdays: null, proposedWeekdays };
  }
  const proposedWeekdays = proposeTopWeekdays(days, (7 * repetitionCount) / intervalDayCount);
  return { name, days, pauseCause, pastWeekdays: EVERY_DAY, proposedWeekdays };
}
