import * as v from 'valibot';

import type { DateOrder } from '@/domain/backup/date-parsing';
import type { WeekdayChoices } from '@/domain/backup/history-catalog';
import { parseImportFile, type ImportContent } from '@/domain/backup/import-content';
import { ImportError } from '@/domain/backup/import-error';
import { MAX_IMPORT_BYTES } from '@/domain/backup/import-limits';
import {
  clearTombstones,
  countCompletions,
  mergeImportedMonth,
} from '@/domain/backup/import-merge';
import { buildImportRecords } from '@/domain/backup/import-records';
import { catalogSchema, findRecord, getDeletedIds } from '@/domain/catalog';
import type { MonthKey } from '@/domain/dates';
import { mergeCatalogs } from '@/domain/merge';
import { removeHabitCards, type MonthHistory } from '@/domain/month-history';
import type { PickedFile } from '@/services/files';

import { getLoadedMonth, loadMonth } from './month-loading';
import { updateCatalog, updateMonth } from './record-writes';
import { getEditTime, type Runtime } from './runtime';
import { createProgressReporter, runProgressTask, type ProgressListener } from './time-slicing';

/** What the import added to the device. Both counts are 0 when the file was imported before. */
export interface ImportResult {
  habitCount: number;
  completionCount: number;
}

/** Parses `file` and writes nothing. Rejects with `ImportError` or `AmbiguousDateError`. */
export async function readImportFile(
  runtime: Runtime,
  file: PickedFile,
  dateOrder: DateOrder | null = null,
  onProgress?: ProgressListener,
): Promise<ImportContent> {
  if (file.byteCount > MAX_IMPORT_BYTES) throw new ImportError({ code: 'tooLarge' });

  const { today } = runtime.store.getState();
  const task = parseImportFile(await file.readBytes(), { today, dateOrder });
  return runProgressTask(task, createProgressReporter(runtime.services.clock, onProgress));
}

/**
 * Merges `content` into the device's records, and resolves when they are stored. New habits appear
 * only with the last write, so an interrupted import shows no partial habit and can be repeated.
 */
export async function applyImport(
  runtime: Runtime,
  content: ImportContent,
  weekdayChoices: WeekdayChoices = {},
  onProgress?: ProgressListener,
): Promise<ImportResult> {
  const reportProgress = createProgressReporter(runtime.services.clock, onProgress);
  const { catalog: localCatalog, dataDeletionCount } = runtime.store.getState();
  const task = buildImportRecords(content, localCatalog, weekdayChoices, getEditTime(runtime));
  const imported = await runProgressTask(task, () => reportProgress(0));
  // An invalid record would make the stored catalog unreadable at the next launch.
  v.assert(catalogSchema, imported.catalog);
  throwIfDataDeleted(runtime, dataDeletionCount);

  // Undo would restore a card from before the import, and a tombstone would purge imported cards.
  runtime.store.setState({ undo: null });
  updateCatalog(runtime, (catalog, { now }) => clearTombstones(catalog, imported.catalog, now));

  const importedIds = imported.catalog.habits.map((habit) => habit.id);
  const existingIds = importedIds.filter((id) => findRecord(localCatalog.habits, id));
  let completionCount = 0;
  for (const [index, [month, history]] of [...imported.months].entries()) {
    await loadMonth(runtime, month);
    throwIfDataDeleted(runtime, dataDeletionCount);
    const { local, merged } = importMonth(runtime, month, history);
    completionCount += countCompletions(merged, importedIds) - countCompletions(local, existingIds);
    await runtime.repository.flush();
    await reportProgress((index + 1) / imported.months.size);
  }

  throwIfDataDeleted(runtime, dataDeletionCount);
  updateCatalog(runtime, (catalog) => mergeCatalogs(catalog, imported.catalog));
  await runtime.repository.flush();
  return { habitCount: importedIds.length - existingIds.length, completionCount };
}

function throwIfDataDeleted({ store }: Runtime, initialDeletionCount: number): void {
  if (store.getState().dataDeletionCount !== initialDeletionCount) {
    throw new Error('All data was deleted during the import');
  }
}

/** Stores the merged month, and returns it with the local month that it replaced. */
function importMonth(
  runtime: Runtime,
  month: MonthKey,
  imported: MonthHistory,
): { local: MonthHistory; merged: MonthHistory } {
  const local = getLoadedMonth(runtime, month);
  const deletedIds = getDeletedIds(runtime.store.getState().catalog);
  const merged = mergeImportedMonth(local, removeHabitCards(imported, deletedIds));
  updateMonth(runtime, month, () => merged);
  return { local, merged };
}
