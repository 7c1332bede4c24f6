import { getButton, openApp } from '../support/app';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ page }) => {
  const seed = { isPro: true, habits: [{ title: 'Walk', history: '-' }, { title: 'Read' }] };
  await openApp(page, { seed, isDevPanelHidden: false });
  await getButton(page, 'Open dev panel').click();
});

test('a watch command updates the snapshot', async ({ page }) => {
  await getButton(page, 'Send done').click();

  await expect(page.getByText('2027-01-08 · 1/2 · 1 card to go · Read')).toBeVisible();
});

test('a repeated watch command completes one card on Today', async ({ page }) => {
  await getButton(page, 'Send done').click();
  await getButton(page, 'Repeat the last').click();
  await getButton(page, 'Close dev panel').click();

  await expect(page.getByText('1 of 2 done')).toBeVisible();
});

test('a late watch command counts for yesterday', async ({ page }) => {
  await getButton(page, 'Done yesterday, delivered late').click();
  await getButton(page, 'Close dev panel').click();

  await expect(getButton(page, /^Walk\..*1-day streak/)).toBeVisible();
});
