import { toWeekdayMask } from '@/domain/weekdays';
import { UnreadableDataError } from '@/persistence/storage-errors';
import { getMonthStorageKey } from '@/persistence/storage-schema';
import { closeDay } from '@/stores/deck-actions';
import { buildCsvText, shareExport } from '@/stores/export-actions';

import { exportCsv, parseHistory } from './backup-support';
import { launchRuntime } from '../support/test-runtime';

const INTERPRETED_TITLES = [
  '=SUM(A1)',
  '+1 rep',
  '-5 kg',
  '@home',
  '＝A1',
  "'=1",
  '16:8',
  '007',
  '5 AM',
  '$5',
  '1E+3',
  'true',
  'May 5',
];

function listDataRows(csv: string) {
  return csv.split('\r\n').slice(1, -1);
}

describe('the CSV', () => {
  test('starts with a byte-order mark and the header', async () => {
    expect(await exportCsv()).toBe('\uFEFFHabit,Date,State\r\n');
  });

  test('has a row for each due date and none for a rest day', async () => {
    const weekdays = toWeekdayMask([1, 2, 4, 5]);

    const csv = await exportCsv({ title: 'Walk', weekdays, history: 'xs--' });

    expect(listDataRows(csv)).toEqual([
      '"Walk",2027-01-04,done',
      '"Walk",2027-01-05,skipped',
      '"Walk",2027-01-07,missed',
      '"Walk",2027-01-08,pending',
    ]);
  });

  test('ends a habit that is not due today with a row that says why', async () => {
    const csv = await exportCsv({ title: 'Walk', weekdays: toWeekdayMask([4]), history: 'x' });

    expect(listDataRows(csv)).toEqual(['"Walk",2027-01-07,done', '"Walk",2027-01-08,rest']);
  });

  test('marks today as missed once the day is closed', async () => {
    const runtime = await launchRuntime({ habits: [{ title: 'Walk' }] });
    closeDay(runtime);

    expect(listDataRows(await buildCsvText(runtime))).toEqual(['"Walk",2027-01-08,missed']);
  });

  test('numbers the newer of two habits with the same title', async () => {
    const csv = await exportCsv(
      { id: 'newer', title: 'walk', createdAt: 2 },
      { id: 'older', title: 'Walk', createdAt: 1 },
    );

    expect(listDataRows(csv)).toEqual([
      '"walk (2)",2027-01-08,pending',
      '"Walk",2027-01-08,pending',
    ]);
  });

  test.each(INTERPRETED_TITLES)('keeps the title %s as text for a spreadsheet', async (title) => {
    expect(listDataRows(await exportCsv({ title }))).toEqual([`"'${title}",2027-01-08,pending`]);
  });

  test.each([...INTERPRETED_TITLES, "'Tis time", 'Say, "thanks"'])(
    'round-trips the title %s',
    async (title) => {
      expect(parseHistory(await exportCsv({ title })).habits[0].name).toBe(title);
    },
  );
});

test.each([
  ['backup', 'memory:///sundeck-backup-2027-01-08.json', 'application/json'],
  ['csv', 'memory:///sundeck-history-2027-01-08.csv', 'text/csv'],
] as const)('shares the %s as %s', async (format, uri, mimeType) => {
  const runtime = await launchRuntime();

  await shareExport(runtime, format);

  expect(runtime.services.sharing.requests).toMatchObject([{ uri, mimeType }]);
});

test.each(['backup', 'csv'] as const)(
  'rejects a %s export when a month is unreadable',
  async (format) => {
    const runtime = await launchRuntime({ habits: [{ title: 'Walk', history: 'x'.repeat(20) }] });
    runtime.services.storage.items.set(getMonthStorageKey('2026-12'), '{"cards":');

    await expect(shareExport(runtime, format)).rejects.toThrow(UnreadableDataError);
  },
);
