import { getButton, openApp } from '../support/app';
import { expect, test } from '../support/fixtures';

test.beforeEach('sets a reminder and delivers it in the dev panel', async ({ page }) => {
  const seed = { habits: [{ title: 'Walk' }, { title: 'Read' }] };
  await openApp(page, { seed, path: '/habit/Read/edit', isDevPanelHidden: false });
  await page.getByRole('switch', { name: 'Reminder' }).tap();
  await page.getByLabel('Time', { exact: true }).fill('20:30');
  await getButton(page, 'Save').tap();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await getButton(page, 'Voice').tap();
  await getButton(page, 'Open dev panel').tap();
  await getButton(page, 'Move the clock to the next one').tap();
});

test('a tap on a reminder opens its card', async ({ page }) => {
  await getButton(page, 'Tap').tap();
  await getButton(page, 'Close dev panel').tap();

  await expect(getButton(page, /^Read\./)).toBeVisible();
});

test('Done on a reminder completes its card', async ({ page }) => {
  await getButton(page, 'Press Done').tap();
  await getButton(page, 'Close dev panel').tap();

  await expect(page.getByText('1 of 2 done')).toBeVisible();
});
