import { serializeBackup, serializeBackupMonth } from '@/domain/backup/backup-format';
import { getUniqueNames } from '@/domain/backup/habit-names';
import {
  serializeCsvRows,
  serializeStatusRow,
  SUNDECK_CSV_HEADER,
} from '@/domain/backup/sundeck-csv';
import { getDeletedIds } from '@/domain/catalog';
import { getLastDateOfMonth, getMonthKey, listMonthDatesThrough, listMonths } from '@/domain/dates';
import { removeHabitCards } from '@/domain/month-history';

import { readMonth } from './month-loading';
import type { Runtime } from './runtime';
import { selectHabitSummaries, selectIsDayClosed } from './selectors';
import { createProgressReporter, type ProgressListener } from './time-slicing';

const EXPORT_FORMATS = {
  backup: {
    name: 'backup',
    extension: 'json',
    mimeType: 'application/json',
    buildText: buildBackupText,
  },
  csv: { name: 'history', extension: 'csv', mimeType: 'text/csv', buildText: buildCsvText },
} as const;

export type ExportFormat = keyof typeof EXPORT_FORMATS;

/** Writes the export to a temporary file and opens the share sheet. Rejects when a step fails. */
export async function shareExport(
  runtime: Runtime,
  format: ExportFormat,
  onProgress?: ProgressListener,
): Promise<void> {
  const { files, sharing } = runtime.services;
  const { name, extension, mimeType, buildText } = EXPORT_FORMATS[format];
  const text = await buildText(runtime, onProgress);
  const fileName = `sundeck-${name}-${runtime.store.getState().today}.${extension}`;
  // The file stays in the cache, because the receiving app can read it after the sheet closes.
  const uri = await files.writeTemporaryFile(fileName, text);
  await sharing.shareFile({ uri, mimeType, dialogTitle: `Save your Sundeck ${name}` });
}

/** Rejects with `UnreadableDataError` when a month is unreadable, instead of leaving it out. */
export async function buildBackupText(
  runtime: Runtime,
  onProgress?: ProgressListener,
): Promise<string> {
  const reportProgress = createProgressReporter(runtime.services.clock, onProgress);
  const { catalog, today } = runtime.store.getState();
  const deletedIds = getDeletedIds(catalog);
  const months = await runtime.repository.listStoredMonths();

  const monthMembers: string[] = [];
  for (const [index, month] of months.entries()) {
    const history = removeHabitCards(await readMonth(runtime, month), deletedIds);
    monthMembers.push(serializeBackupMonth(month, history));
    await reportProgress((index + 1) / months.length);
  }
  return serializeBackup(catalog, monthMembers, today);
}

/** Returns the rows of each manual habit, in the user's order of habits. */
export async function buildCsvText(
  runtime: Runtime,
  onProgress?: ProgressListener,
): Promise<string> {
  const reportProgress = createProgressReporter(runtime.services.clock, onProgress);
  const state = runtime.store.getState();
  const { catalog, today } = state;
  const openDate = selectIsDayClosed(state) ? null : today;
  const firstDate = catalog.scheduleEntries.map((entry) => entry.fromDate).sort()[0] ?? today;
  const months = listMonths(getMonthKey(firstDate), getMonthKey(today));
  const names = getUniqueNames(catalog.habits);
  const sections = selectHabitSummaries(state).flatMap((summary) => {
    const name = names.get(summary.habit.id);
    return name === undefined ? [] : [{ name, summary, monthTexts: [] as string[] }];
  });

  for (const [index, month] of months.entries()) {
    const { cards } = await readMonth(runtime, month);
    const dates = listMonthDatesThrough(getLastDateOfMonth(month)).filter((date) => date <= today);
    for (const { name, summary, monthTexts } of sections) {
      const { habit, schedule } = summary;
      const habitMonth = { schedule, cardsByDay: cards[habit.id], dates, openDate };
      monthTexts.push(serializeCsvRows(name, habitMonth));
    }
    await reportProgress((index + 1) / months.length);
  }
  const rowTexts = sections.flatMap(({ name, summary, monthTexts }) => [
    ...monthTexts,
    serializeStatusRow(name, summary, today),
  ]);
  return [SUNDECK_CSV_HEADER, ...rowTexts].join('');
}
