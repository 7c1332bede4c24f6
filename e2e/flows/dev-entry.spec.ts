import { getButton, openApp } from '../support/app';
import { expect, test } from '../support/fixtures';

test('the dev entry starts as a fresh install', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByLabel('First name')).toBeVisible();
});

for (const scenario of ['free', 'pro', 'lapsed', 'long-history']) {
  test(`?scenario=${scenario} opens a deck`, async ({ page }) => {
    await page.goto(`/?scenario=${scenario}`);

    await expect(page.getByText(/^0 of \d+ done$/)).toBeVisible();
  });
}

test('a reload keeps the changes made to a scenario', async ({ page }) => {
  await page.goto('/?scenario=free');
  await getButton(page, 'Done').tap();
  await expect(page.getByText(/^1 of \d done$/)).toBeVisible();

  await page.reload();

  await expect(page.getByText(/^1 of \d done$/)).toBeVisible();
});

test('the dev panel moves the date', async ({ page }) => {
  await openApp(page, { scenario: 'free', isDevPanelHidden: false });

  await getButton(page, 'Open dev panel').tap();
  await getButton(page, 'Next day').tap();
  await getButton(page, 'Close dev panel').tap();

  await expect(page.getByRole('heading', { name: 'Saturday' })).toBeVisible();
});

test('the dev panel loads a scenario', async ({ page }) => {
  await openApp(page, { isDevPanelHidden: false });

  await getButton(page, 'Open dev panel').tap();
  await getButton(page, 'pro').tap();

  await expect(page.getByText('0 of 4 done')).toBeVisible();
});
