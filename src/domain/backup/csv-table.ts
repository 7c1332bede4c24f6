import { parse, type ParseResult } from 'papaparse';

import { createCellError, ImportError, type RowLocation } from './import-error';

const DELIMITERS = [',', ';', '\t', '|'];

/** A title, export details or empty rows can precede the header. */
const HEADER_SEARCH_ROW_COUNT = 20;
const HEADER_SEARCH_LENGTH = 8192;

export interface CsvRow extends RowLocation {
  cells: string[];
}

export interface CsvHeader {
  delimiter: string;
  /** 0 when no row names any of the columns. */
  rowNumber: number;
  columnKeys: string[];
  missingColumns: string[];
}

export interface CsvTable {
  /** The rows below the header, without the empty ones. */
  rows: CsvRow[];
  /** Returns a function that reads the trimmed cell of `column`, or '' without such a column. */
  createCellReader(column: string): (row: CsvRow) => string;
}

/** Makes `Habit Name`, `habit_name` and `HabitName.` equal. */
export function normalizeKeyword(text: string): string {
  return text.toLowerCase().replace(/[\s_.?]/g, '');
}

/** Returns the delimiter and the early row that name the most of `columns`. */
export function findHeader(text: string, columns: string[]): CsvHeader {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  let header: CsvHeader = { delimiter: ',', rowNumber: 0, columnKeys: [], missingColumns: columns };
  for (const delimiter of DELIMITERS) {
    const firstRows = splitCells(sample, delimiter).data.slice(0, HEADER_SEARCH_ROW_COUNT);
    for (const [rowIndex, cells] of firstRows.entries()) {
      const columnKeys = cells.map(normalizeKeyword);
      const missingColumns = columns.filter((name) => !columnKeys.includes(normalizeKeyword(name)));
      if (missingColumns.length < header.missingColumns.length) {
        header = { delimiter, rowNumber: rowIndex + 1, columnKeys, missingColumns };
      }
    }
  }
  return header;
}

/** Throws `ImportError` when a column of `requiredColumns` is missing or a quote is unclosed. */
export function parseCsvTable(
  text: string,
  requiredColumns: string[],
  entryName: string | null = null,
): CsvTable {
  const { delimiter, rowNumber, columnKeys, missingColumns } = findHeader(text, requiredColumns);
  if (missingColumns.length > 0) {
    throw new ImportError({ code: 'missingColumns', columns: missingColumns, entryName });
  }
  const rows = parseRows(text, delimiter, entryName).filter((row) => row.rowNumber > rowNumber);
  return createTable(rows, columnKeys);
}

/** Parses `text` that has no header row. Its cells are in the order of `columns`. */
export function parseHeaderlessTable(text: string, columns: string[], entryName: string): CsvTable {
  const delimiter = DELIMITERS.find((candidate) => text.includes(candidate)) ?? ',';
  return createTable(parseRows(text, delimiter, entryName), columns.map(normalizeKeyword));
}

/** Accepts a decimal point or a decimal comma. Throws `ImportError` when `text` is no number. */
export function parseNumberCell(text: string, location: RowLocation): number {
  const value = Number(text.replace(',', '.'));
  if (text === '' || !Number.isFinite(value)) {
    throw createCellError('invalidNumber', location, text);
  }
  return value;
}

function splitCells(text: string, delimiter: string): ParseResult<string[]> {
  // Papa Parse takes one kind of line end, and no space between a delimiter and an opening quote.
  const normalizedText = text
    .replace(/\r\n?/g, '\n')
    .replace(new RegExp(`[${delimiter}] +"(?!")`, 'g'), `${delimiter}"`);
  return parse<string[]>(normalizedText, { delimiter, newline: '\n' });
}

function parseRows(text: string, delimiter: string, entryName: string | null): CsvRow[] {
  const { data, errors } = splitCells(text, delimiter);
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    throw new ImportError({ code: 'unclosedQuote', rowNumber, entryName });
  }
  return data
    .map((cells, rowIndex) => ({ cells, rowNumber: rowIndex + 1, entryName }))
    .filter((row) => row.cells.some((cell) => cell.trim() !== ''));
}

function createTable(rows: CsvRow[], columnKeys: string[]): CsvTable {
  return {
    rows,
    createCellReader(column) {
      const columnIndex = columnKeys.indexOf(normalizeKeyword(column));
      return (row) => row.cells[columnIndex]?.trim() ?? '';
    },
  };
}
