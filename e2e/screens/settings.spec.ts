import { getButton, openApp } from '../support/app';
import { expect } from '../support/fixtures';
import { captureState } from '../support/screen-state';

captureState('settings-free', async (page) => {
  await openApp(page, { scenario: 'free', path: '/settings' });
  await expect(getButton(page, 'Name')).toContainText('Maya');
});

captureState('settings-longest-name', async (page) => {
  const seed = { isPro: true, profile: { firstName: 'W'.repeat(30) } };
  await openApp(page, { seed, path: '/settings' });
  await expect(getButton(page, 'Name')).toContainText('WWW');
});

captureState('settings-scrolled', async (page) => {
  await openApp(page, { scenario: 'pro', path: '/settings' });
  await page
    .getByText('No account. No ads. No tracking.')
    .evaluate((text) => text.scrollIntoView());
  await expect(getButton(page, 'Delete all data')).toBeInViewport();
});

captureState('name-invalid', async (page) => {
  await openApp(page, { seed: {}, path: '/name' });
  await page.getByLabel('First name').fill('');
  await getButton(page, 'Save').tap();
  await expect(page.getByText('Enter a name.')).toBeVisible();
});

captureState('name-discard', async (page) => {
  await openApp(page, { seed: {}, path: '/name' });
  await page.getByLabel('First name').fill('Noor');
  await getButton(page, 'Back').tap();
  await expect(getButton(page, 'Discard')).toBeVisible();
});
