import { MAX_IMPORT_BYTES } from '@/domain/backup/import-limits';
import { UnreadableDataError } from '@/persistence/storage-errors';
import { getMonthStorageKey, STORAGE_KEYS } from '@/persistence/storage-schema';
import { deleteAllData } from '@/stores/data-deletion';
import { buildBackupText, buildCsvText } from '@/stores/export-actions';
import { applyImport, readImportFile } from '@/stores/import-actions';

import { importFile, parseFile, readStoredRecords } from './backup-support';
import { buildSundeckCsv } from './file-builders';
import { buildPickedFile } from '../fakes/fake-files';
import { getHabitTitles, launchRuntime } from '../support/test-runtime';

const TWO_MONTH_CSV = buildSundeckCsv('Walk,2026-11-30,done', 'Walk,2026-12-01,done');

/** Fails storage after `writeCount` writes of the import, and launches again on what was stored. */
async function interruptImport(text: string, writeCount: number) {
  const runtime = await launchRuntime(null);
  runtime.services.storage.remainingWriteCount = writeCount;
  await expect(applyImport(runtime, parseFile(text))).rejects.toThrow('Simulated write failure');
  runtime.services.storage.remainingWriteCount = Infinity;
  return launchRuntime(null, runtime.services);
}

describe.each([
  ['a backup', buildBackupText],
  ['a CSV', buildCsvText],
])('an interrupted import of %s', (_, buildText) => {
  async function exportThreeMonths() {
    return buildText(await launchRuntime({ habits: [{ title: 'Walk', history: 'x'.repeat(60) }] }));
  }

  test.each([0, 1, 2, 3, 4, 5])('can be repeated after %i writes', async (writeCount) => {
    const text = await exportThreeMonths();
    const uninterrupted = await launchRuntime(null);
    await importFile(uninterrupted, text);
    const runtime = await interruptImport(text, writeCount);

    await importFile(runtime, text);

    expect(await readStoredRecords(runtime)).toEqual(await readStoredRecords(uninterrupted));
  });

  test('shows no habit with a partial history', async () => {
    const runtime = await interruptImport(await exportThreeMonths(), 4);

    expect(getHabitTitles(runtime)).toEqual([]);
  });
});

test('refuses a file above the size limit without loading it', async () => {
  const file = { name: 'large.csv', byteCount: MAX_IMPORT_BYTES + 1, readBytes: jest.fn() };

  const result = readImportFile(await launchRuntime(), file);

  await expect(result).rejects.toMatchObject({ problem: { code: 'tooLarge' } });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('writes nothing while it reads a file', async () => {
  const runtime = await launchRuntime();
  const expectedItems = new Map(runtime.services.storage.items);

  await readImportFile(runtime, buildPickedFile('history.csv', TWO_MONTH_CSV));
  await runtime.repository.flush();

  expect(runtime.services.storage.items).toEqual(expectedItems);
});

test('does not overwrite an unreadable month', async () => {
  const runtime = await launchRuntime();
  const { items } = runtime.services.storage;
  items.set(getMonthStorageKey('2026-12'), '{"cards":');

  await expect(importFile(runtime, TWO_MONTH_CSV)).rejects.toThrow(UnreadableDataError);

  expect(items.get(getMonthStorageKey('2026-12'))).toBe('{"cards":');
});

test('stops when all data is deleted during the import', async () => {
  const runtime = await launchRuntime();
  const { flush } = runtime.repository;
  jest.spyOn(runtime.repository, 'flush').mockImplementationOnce(() => deleteAllData(runtime));

  await expect(applyImport(runtime, parseFile(TWO_MONTH_CSV))).rejects.toThrow('deleted');
  await flush();

  expect([...runtime.services.storage.items.keys()]).toEqual([STORAGE_KEYS.schemaVersion]);
});

test('reports progress after each month when the work is slow', async () => {
  const runtime = await launchRuntime();
  const { clock } = runtime.services;
  clock.getTimestamp = () => (clock.timestamp += 100);
  const fractions: number[] = [];

  await applyImport(runtime, parseFile(TWO_MONTH_CSV), {}, (fraction) => fractions.push(fraction));

  expect(fractions).toEqual([0, 0.5, 1]);
});
