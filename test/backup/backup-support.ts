import { strToU8 } from 'fflate';

import type { DateOrder } from '@/domain/backup/date-parsing';
import type { WeekdayChoices } from '@/domain/backup/history-catalog';
import { parseImportFile } from '@/domain/backup/import-content';
import { ImportError } from '@/domain/backup/import-error';
import { buildCsvText } from '@/stores/export-actions';
import { updateCheckpoint } from '@/stores/history-actions';
import { applyImport, readImportFile } from '@/stores/import-actions';
import { selectHabitSummaries } from '@/stores/selectors';

import type { SeedHabit } from '../../dev/scenarios/seed-data';
import { TEST_DATE } from '../fakes/fake-clock';
import { buildPickedFile } from '../fakes/fake-files';
import { launchRuntime, type TestRuntime } from '../support/test-runtime';

type FileContent = string | Uint8Array;

export function parseFile(content: FileContent, dateOrder: DateOrder | null = null) {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  const task = parseImportFile(bytes, { today: TEST_DATE, dateOrder });
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

export function parseHistory(content: FileContent, dateOrder: DateOrder | null = null) {
  const history = parseFile(content, dateOrder);
  if (history.source === 'backup') throw new Error('Expected a history file, not a backup');
  return history;
}

/** Returns the states of the file's first habit by date. */
export function parseDays(content: FileContent, dateOrder: DateOrder | null = null) {
  return Object.fromEntries(parseHistory(content, dateOrder).habits[0].days);
}

export async function exportCsv(...habits: SeedHabit[]) {
  return buildCsvText(await launchRuntime({ habits }));
}

export function getImportProblem(content: FileContent) {
  try {
    parseFile(content);
  } catch (error) {
    if (error instanceof ImportError) return error.problem;
    throw error;
  }
  throw new Error('Expected parseImportFile to throw ImportError');
}

/** Imports `content`, and rebuilds the checkpoint as the storage effect would. */
export async function importFile(
  runtime: TestRuntime,
  content: FileContent,
  weekdayChoices?: WeekdayChoices,
) {
  const parsed = await readImportFile(runtime, buildPickedFile('import', content));
  const result = await applyImport(runtime, parsed, weekdayChoices);
  await updateCheckpoint(runtime);
  await runtime.repository.flush();
  return result;
}

export async function launchWithImport(content: FileContent, weekdayChoices?: WeekdayChoices) {
  const runtime = await launchRuntime();
  await importFile(runtime, content, weekdayChoices);
  return runtime;
}

/** Returns the stored catalog without its tombstones, and every stored month. */
export async function readStoredRecords({ repository }: TestRuntime) {
  const { tombstones, ...catalog } = await repository.readCatalog();
  const months = await repository.listStoredMonths();
  const entries = months.map(async (month) => [month, await repository.readMonth(month)]);
  return { catalog, months: Object.fromEntries(await Promise.all(entries)) };
}

export function listSummaries(runtime: TestRuntime) {
  return selectHabitSummaries(runtime.store.getState());
}
