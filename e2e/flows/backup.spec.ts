import type { Page } from '@playwright/test';

import { buildLoopZip } from '../../test/backup/file-builders';
import { getButton, openApp } from '../support/app';
import { chooseFile, downloadExport } from '../support/files';
import { expect, test } from '../support/fixtures';

async function importOnNewPhone(page: Page, content: Uint8Array) {
  await page.evaluate(() => localStorage.clear());
  await page.goto('/');
  await getButton(page, 'I already use Sundeck').tap();
  await getButton(page, /^Import/).tap();
  await chooseFile(page, 'export', content);
  await getButton(page, 'Import').tap();
}

test('a backup brings the name and the streaks to a new phone', async ({ page }) => {
  await openApp(page, { scenario: 'free', path: '/settings' });
  await getButton(page, 'Export').tap();
  const backup = await downloadExport(page, 'Export backup');

  await importOnNewPhone(page, backup);
  await getButton(page, 'Open today’s deck').tap();

  await expect(getButton(page, /^Morning walk\..*Maya.*12-day streak/)).toBeVisible();
});

test('a spreadsheet brings the streaks to a new phone, which then asks for a name', async ({
  page,
}) => {
  await openApp(page, { scenario: 'free', path: '/export' });
  await page.getByRole('radio', { name: 'Spreadsheet' }).tap();
  const csv = await downloadExport(page, 'Export spreadsheet');

  await importOnNewPhone(page, csv);
  await getButton(page, 'Add your name').tap();
  await page.getByLabel('First name').fill('Noor');
  await getButton(page, 'Continue').tap();

  await expect(getButton(page, /^Morning walk\..*Noor.*12-day streak/)).toBeVisible();
});

test('a fifth imported habit leads a free user to choose four', async ({ page }) => {
  await openApp(page, { scenario: 'free', path: '/settings' });
  await getButton(page, 'Import').tap();
  await chooseFile(page, 'loop.zip', buildLoopZip({ Name: 'Stretch' }));

  await getButton(page, 'Import').tap();
  await getButton(page, 'Choose four').tap();

  await expect(page.getByRole('checkbox', { name: /Stretch/ })).toBeVisible();
});
