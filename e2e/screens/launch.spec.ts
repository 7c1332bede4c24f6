import { getButton, openApp } from '../support/app';
import { expect } from '../support/fixtures';
import { captureState } from '../support/screen-state';

captureState('launch-unreadable-data', async (page) => {
  await openApp(page, { configure: ({ storage }) => storage.setItem('sundeck/catalog', '{') });
  await expect(getButton(page, 'Start over')).toBeVisible();
});

captureState('launch-newer-data', async (page) => {
  await openApp(page, {
    configure: ({ storage }) => storage.setItem('sundeck/schemaVersion', '2'),
  });
  await expect(page.getByText('Update Sundeck to continue')).toBeVisible();
});

captureState('launch-unreadable-history', async (page) => {
  await openApp(page, {
    scenario: 'free',
    configure: ({ storage }) => storage.setItem('sundeck/months/2026-12', '{'),
  });
  await expect(page.getByText('Streaks are unavailable')).toBeVisible();
});

captureState('launch-failed-save', async (page) => {
  await openApp(page, { scenario: 'free' });
  await page.evaluate(() => {
    sundeckServices.storage.setItem = () => Promise.reject(new Error('The disk is full'));
  });
  await getButton(page, 'Done').tap();
  await expect(page.getByText('Not saved yet')).toBeVisible();
});

captureState('launch-unknown-route', async (page) => {
  await openApp(page, { scenario: 'free', path: '/unknown' });
  await expect(getButton(page, 'Back to Sundeck')).toBeVisible();
});

captureState('launch-render-error', async (page) => {
  await openApp(page, { scenario: 'pro' });
  await page.evaluate(() => {
    // React logs the expected error, which would fail the test.
    console.error = () => {};
    Object.defineProperty(sundeckServices.sync, 'cloudName', {
      get() {
        throw new Error('cloudName is unavailable');
      },
    });
  });
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(page.getByText('Something went wrong')).toBeVisible();
});
