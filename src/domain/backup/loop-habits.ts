import { normalizeKeyword, parseCsvTable, parseNumberCell, type CsvRow } from './csv-table';
import { normalizeName, reserveUniqueName } from './habit-names';
import { createCellError, type RowLocation } from './import-error';
import { checkHabitCount, type ImportedState } from './imported-history';
import type { ArchiveEntry } from './loop-archive';

/** Loop 2.3.1 and later write a code's name. Earlier versions write its number. */
const CODES = { unknown: -1, no: 0, yesAuto: 1, yesManual: 2, skip: 3 };
const CODES_BY_KEYWORD = new Map(
  Object.entries(CODES).map(([name, code]) => [normalizeKeyword(name), code]),
);

/** Loop stores a measured amount in thousandths. */
const AMOUNT_SCALE = 1000;

/** A row of Loop's `Habits.csv`. */
export interface LoopHabit {
  position: number;
  name: string;
  /** The habit is due `repetitionCount` times in `intervalDayCount` days. */
  repetitionCount: number;
  intervalDayCount: number;
  /** The amount for one interval. Null for a yes-or-no habit, and before Loop 2.3.1. */
  target: { amount: number; isMaximum: boolean } | null;
  hasDescription: boolean;
  isArchived: boolean;
}

export function parseLoopHabits(entry: ArchiveEntry): LoopHabit[] {
  const table = parseCsvTable(entry.text, ['Position', 'Name'], entry.name);
  checkHabitCount(table.rows.length);
  const usedKeys = new Set<string>();

  function parseRow(row: CsvRow): LoopHabit {
    const readCell = (column: string): string => table.createCellReader(column)(row);
    const name = normalizeName(readCell('Name'));
    if (name === '') throw createCellError('missingTitle', row, name);

    const repetitionText = readCell('FrequencyNumerator') || readCell('NumRepetitions') || '1';
    const intervalText = readCell('FrequencyDenominator') || readCell('Interval') || '1';
    const isNumerical = normalizeKeyword(readCell('Type')) === 'numerical';
    const isMaximum = normalizeKeyword(readCell('Target Type')) === 'atmost';
    return {
      position: parseNumberCell(readCell('Position'), row),
      name: reserveUniqueName(name, usedKeys),
      repetitionCount: parseNumberCell(repetitionText, row),
      intervalDayCount: Math.max(1, parseNumberCell(intervalText, row)),
      target: isNumerical
        ? { amount: parseNumberCell(readCell('Target Value'), row), isMaximum }
        : null,
      hasDescription: readCell('Question') !== '' || readCell('Description') !== '',
      isArchived: normalizeKeyword(readCell('Archived?')) === 'true',
    };
  }

  return table.rows.map(parseRow);
}

/** Returns a checkmark's code, or its amount in thousandths. */
export function parseCheckmarkValue(text: string, location: RowLocation): number {
  return CODES_BY_KEYWORD.get(normalizeKeyword(text)) ?? parseNumberCell(text, location);
}

export function isAmount(value: number): boolean {
  return value > CODES.skip;
}

export function getCheckmarkState(habit: LoopHabit, value: number): ImportedState {
  if (value === CODES.skip || value === CODES.yesAuto) return 'excused';
  return isCompletion(habit, value) ? 'done' : 'missed';
}

function isCompletion({ target, intervalDayCount }: LoopHabit, value: number): boolean {
  if (value <= CODES.unknown) return false;
  if (!target) return value > CODES.no;

  const amount = value / AMOUNT_SCALE;
  // A day meets a weekly or monthly minimum when it has its own share of it.
  return target.isMaximum ? amount <= target.amount : amount >= target.amount / intervalDayCount;
}
