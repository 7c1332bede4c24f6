/** Locates a row as a spreadsheet numbers it. `entryName` is set for a file inside a ZIP. */
export interface RowLocation {
  rowNumber: number;
  entryName: string | null;
}

export type CellProblemCode =
  'missingTitle' | 'invalidDate' | 'mixedDateOrder' | 'invalidState' | 'invalidNumber';

/** Why a file cannot be imported. */
export type ImportProblem =
  | { code: 'tooLarge' | 'tooManyHabits' | 'notUtf8' | 'noData' | 'unknownFormat' }
  | { code: 'damagedZip' | 'notLoopZip' | 'damagedJson' | 'newerBackup' }
  | { code: 'invalidBackup'; path: string }
  | { code: 'missingColumns'; columns: string[]; entryName: string | null }
  | ({ code: 'unclosedQuote' } & RowLocation)
  | ({ code: CellProblemCode; value: string } & RowLocation);

export class ImportError extends Error {
  readonly problem: ImportProblem;

  constructor(problem: ImportProblem, cause?: unknown) {
    super(`Invalid import file: ${JSON.stringify(problem)}`, { cause });
    this.name = 'ImportError';
    this.problem = problem;
  }
}

export function createCellError(
  code: CellProblemCode,
  { rowNumber, entryName }: RowLocation,
  value: string,
): ImportError {
  return new ImportError({ code, value, rowNumber, entryName });
}
