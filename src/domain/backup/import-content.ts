import { parseBackup, type Backup } from './backup-format';
import { findHeader } from './csv-table';
import { decodeText } from './decode-text';
import { HABITBULL_COLUMNS, parseHabitBullCsv } from './habitbull-csv';
import { ImportError } from './import-error';
import type { ImportedHistory, ParseOptions } from './imported-history';
import { parseLoopZip } from './loop-zip';
import type { ProgressTask } from './progress-task';
import { parseSundeckCsv, SUNDECK_CSV_COLUMNS } from './sundeck-csv';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** A header that lacks more columns than this is not taken for the format at all. */
const MAX_MISSING_COLUMN_COUNT = 1;

export type ImportContent = ({ source: 'backup' } & Backup) | ImportedHistory;
export type ImportSource = ImportContent['source'];

/**
 * Parses a file of any supported format. The content decides the format, not the file name.
 * Throws `ImportError` or `AmbiguousDateError`.
 */
export function* parseImportFile(
  bytes: Uint8Array,
  options: ParseOptions,
): ProgressTask<ImportContent> {
  const isZip = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  const content = yield* isZip
    ? parseLoopZip(bytes, options)
    : parseText(decodeText(bytes), options);
  if (content.source !== 'backup' && content.habits.length === 0) {
    throw new ImportError({ code: 'noData' });
  }
  return content;
}

function* parseText(text: string, options: ParseOptions): ProgressTask<ImportContent> {
  const firstCharacter = /\S/.exec(text)?.[0];
  if (firstCharacter === undefined) throw new ImportError({ code: 'noData' });
  if (firstCharacter === '{') return { source: 'backup', ...(yield* parseBackup(text)) };

  const missingHabitBullCount = findHeader(text, HABITBULL_COLUMNS).missingColumns.length;
  const missingSundeckCount = findHeader(text, SUNDECK_CSV_COLUMNS).missingColumns.length;
  if (Math.min(missingHabitBullCount, missingSundeckCount) > MAX_MISSING_COLUMN_COUNT) {
    throw new ImportError({ code: 'unknownFormat' });
  }
  const parseCsv =
    missingHabitBullCount < missingSundeckCount ? parseHabitBullCsv : parseSundeckCsv;
  return yield* parseCsv(text, options);
}
