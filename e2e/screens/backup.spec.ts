import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { MAX_IMPORT_BYTES } from '../../src/domain/backup/import-limits';
import { getWeekdayIndex, listDates } from '../../src/domain/dates';
import {
  buildHabitBullCsv,
  buildLoopZip,
  buildSundeckCsv,
  buildZip,
} from '../../test/backup/file-builders';
import { getButton, openApp, type OpenOptions } from '../support/app';
import { chooseFile } from '../support/files';
import { expect } from '../support/fixtures';
import { captureState } from '../support/screen-state';

const BACKUP = readFileSync('test/backup/fixtures/backup-version-1.json', 'utf8');

function buildCheckmarks(firstDate: string, weekdayIndexes = [0, 1, 2, 3, 4, 5, 6]) {
  return listDates(firstDate, '2027-01-07')
    .filter((date) => weekdayIndexes.includes(getWeekdayIndex(date)))
    .map((date) => `${date},YES_MANUAL,`);
}

const LOOP_ZIP = buildLoopZip(
  { Name: 'Meditate', Question: 'Did you sit today?', checkmarks: buildCheckmarks('2026-03-02') },
  {
    Name: 'Run 5k',
    FrequencyNumerator: 3,
    FrequencyDenominator: 7,
    checkmarks: buildCheckmarks('2026-06-01', [2, 4, 6]),
  },
  { Name: 'Learn Spanish', 'Archived?': true, checkmarks: buildCheckmarks('2026-11-20') },
);

async function openImport(
  page: Page,
  name: string,
  content: string | Uint8Array,
  options: OpenOptions = { seed: {} },
) {
  await openApp(page, { ...options, path: '/import' });
  await chooseFile(page, name, content);
}

function openLoopPreview(page: Page, options?: OpenOptions) {
  return openImport(page, 'Loop Habits CSV 2027-01-08.zip', LOOP_ZIP, options);
}

/** Slows every storage read, and never finishes that of September, which stops a transfer there. */
function stallStorage(page: Page) {
  return page.evaluate(() => {
    const { storage } = sundeckServices;
    const { getItem } = storage;
    storage.getItem = (key) =>
      new Promise((resolve) => {
        if (!key.endsWith('2026-09')) setTimeout(() => resolve(getItem(key)), 60);
      });
  });
}

async function expectPartialProgress(page: Page) {
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[5-9]\d$/);
}

captureState('export', async (page) => {
  await openApp(page, { scenario: 'free', path: '/export' });
  await expect(getButton(page, 'Export backup')).toBeVisible();
});

captureState('export-progress', async (page) => {
  await openApp(page, { scenario: 'pro', path: '/export' });
  await stallStorage(page);
  await getButton(page, 'Export backup').tap();
  await expectPartialProgress(page);
});

captureState('export-shared', async (page) => {
  await openApp(page, { scenario: 'free', path: '/export' });
  await page.getByRole('radio', { name: 'Spreadsheet' }).tap();
  await getButton(page, 'Export spreadsheet').tap();
  await expect(page.getByText(/^File created/)).toBeVisible();
});

captureState('export-failed', async (page) => {
  await openApp(page, { seed: {}, path: '/export' });
  await page.evaluate(() => {
    sundeckServices.sharing.shareFile = () => Promise.reject(new Error('Simulated share failure'));
  });
  await getButton(page, 'Export backup').tap();
  await expect(page.getByRole('alert')).toBeVisible();
});

captureState('import', async (page) => {
  await openApp(page, { seed: {}, path: '/import' });
  await expect(getButton(page, 'Choose a file')).toBeVisible();
});

captureState('import-date-order', async (page) => {
  await openImport(page, 'habitbull.csv', buildHabitBullCsv(['Run', '03/04/2026', 1]));
  await page.getByRole('radio', { name: '3 April 2026' }).tap();
});

captureState('import-preview', async (page) => {
  await openLoopPreview(page);
  await expect(page.getByText('3 habits')).toBeVisible();
});

captureState('import-preview-omissions', async (page) => {
  await openLoopPreview(page);
  await getButton(page, 'Use another file').scrollIntoViewIfNeeded();
});

captureState('import-preview-weekdays', async (page) => {
  await openLoopPreview(page);
  await getButton(page, 'Change days for Run 5k').tap();
  await expect(page.getByRole('checkbox', { name: 'Tuesday' })).toBeChecked();
});

captureState('import-preview-backup', async (page) => {
  await openImport(page, 'sundeck-backup-2027-01-02.json', BACKUP, { scenario: 'free' });
  await expect(page.getByText('Sundeck backup')).toBeVisible();
});

captureState('import-preview-longest-text', async (page) => {
  const names = ['W'.repeat(45), '每天早上冥想十分钟 🧘', 'المشي كل صباح'];
  const csv = buildSundeckCsv(...names.map((name) => `${name},2027-01-07,done`));
  await openImport(page, `${'W'.repeat(60)}.csv`, csv);
  await expect(page.getByText('Sundeck spreadsheet')).toBeVisible();
});

captureState('import-progress', async (page) => {
  await openLoopPreview(page);
  await stallStorage(page);
  await getButton(page, 'Import').tap();
  await expectPartialProgress(page);
});

captureState('import-interrupted', async (page) => {
  await openLoopPreview(page);
  await page.evaluate(() => {
    sundeckServices.storage.setItem = () => Promise.reject(new Error('Simulated write failure'));
  });
  await getButton(page, 'Import').tap();
  await expect(page.getByText(/^The import stopped/)).toBeVisible();
});

captureState('import-success', async (page) => {
  await openLoopPreview(page);
  await getButton(page, 'Import').tap();
  await expect(getButton(page, 'Open today’s deck')).toBeVisible();
});

captureState('import-success-over-limit', async (page) => {
  await openLoopPreview(page, { scenario: 'free' });
  await getButton(page, 'Import').tap();
  await expect(getButton(page, 'Choose four')).toBeVisible();
});

captureState('import-success-before-onboarding', async (page) => {
  await openLoopPreview(page, { scenario: 'fresh' });
  await getButton(page, 'Import').tap();
  await expect(getButton(page, 'Add your name')).toBeVisible();
});

captureState('import-nothing-new', async (page) => {
  const seed = { habits: [{ title: 'Walk', history: 'x' }] };
  await openImport(page, 'history.csv', buildSundeckCsv('Walk,2027-01-07,done'), { seed });
  await getButton(page, 'Import').tap();
  await expect(page.getByText('Already up to date', { exact: true })).toBeVisible();
});

const INVALID_FILES: [name: string, heading: string, buildContent: () => string | Uint8Array][] = [
  ['too-large', 'too large', () => buildZip({ 'Habits.csv': ' '.repeat(MAX_IMPORT_BYTES + 1) })],
  ['empty', 'no habits', () => buildSundeckCsv()],
  ['encoding', 'readable text', () => Buffer.from('Café', 'latin1')],
  ['unknown-format', 'habit file', () => 'Date,Payee,Amount'],
  ['missing-column', 'column is missing', () => 'Habit,Date\nWalk,2027-01-07'],
  ['invalid-state', 'row 2', () => buildSundeckCsv(`Walk,2027-01-07,${'W'.repeat(60)}`)],
  ['invalid-date', 'row 2', () => buildLoopZip({ checkmarks: ['2026-02-30,YES_MANUAL,'] })],
  ['damaged-zip', 'ZIP is damaged', () => LOOP_ZIP.slice(0, 100)],
  ['not-loop', 'Loop export', () => buildZip({ 'xl/workbook.xml': '' })],
  ['newer-backup', 'Update Sundeck', () => BACKUP.replace('"version": 1', '"version": 2')],
  ['invalid-backup', 'backup is damaged', () => BACKUP.replace('"excused"', '"unknown"')],
];

for (const [name, heading, buildContent] of INVALID_FILES) {
  captureState(`import-error-${name}`, async (page) => {
    await openImport(page, name, buildContent());
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  });
}
