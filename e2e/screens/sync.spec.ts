import type { Page } from '@playwright/test';

import type { FakeSync } from '../../dev/fakes/fake-sync';
import { getButton, openApp } from '../support/app';
import { expect } from '../support/fixtures';
import { captureState } from '../support/screen-state';

function getToggle(page: Page) {
  return page.getByRole('switch', { name: 'Cloud sync' });
}

function updateCloud(
  page: Page,
  settings: Partial<Pick<FakeSync, 'cloudName' | 'availability' | 'failure'>>,
) {
  return page.evaluate((changes) => {
    Object.assign(sundeckServices.sync, changes);
    sundeckServices.lifecycle.emitForeground();
  }, settings);
}

/** Leaves the cloud's requests unanswered after `answerCount` more of them. */
function suspendCloud(page: Page, answerCount: number) {
  return page.evaluate((count) => {
    const { sync } = sundeckServices;
    const lastRequestNumber = sync.requestCount + count;
    sync.beforeRequest = () =>
      new Promise((resolve) => sync.requestCount <= lastRequestNumber && resolve());
  }, answerCount);
}

async function openSyncRow(page: Page) {
  await openApp(page, { scenario: 'pro', path: '/settings' });
  await page
    .getByRole('switch', { name: 'Activity-ring cards' })
    .evaluate((row) => row.scrollIntoView());
}

async function openCloudConfirmation(page: Page) {
  await openSyncRow(page);
  await getToggle(page).tap();
  await expect(getToggle(page)).toContainText('Synced');
  await getButton(page, 'Delete all data').tap();
  await expect(page.getByText('What gets deleted')).toBeVisible();
  await getButton(page, 'Delete all data').tap();
}

captureState('sync-synced', async (page) => {
  await openSyncRow(page);
  await getToggle(page).tap();
  await expect(getToggle(page)).toContainText('Synced at');
});

captureState('sync-in-progress', async (page) => {
  await openSyncRow(page);
  await suspendCloud(page, 10);
  await getToggle(page).tap();
  await expect(page.getByRole('progressbar', { name: 'Sync progress' })).toBeVisible();
});

captureState('sync-signed-out', async (page) => {
  await openSyncRow(page);
  await updateCloud(page, { availability: 'signedOut' });
  await expect(getToggle(page)).toBeDisabled();
});

for (const [name, failure, text] of [
  ['sync-queued', 'unreachable', /Your changes are safe/],
  ['sync-storage-full', 'storageFull', /storage is full/],
  ['sync-unauthorized', 'unauthorized', /needs your permission/],
  ['sync-failed', 'failed', /Something went wrong/],
] as const) {
  captureState(name, async (page) => {
    await openSyncRow(page);
    await updateCloud(page, { cloudName: 'Google Drive', failure });
    await getToggle(page).tap();
    await expect(page.getByText(text)).toBeVisible();
  });
}

captureState('sync-different-account', async (page) => {
  await openSyncRow(page);
  await getToggle(page).tap();
  await expect(getToggle(page)).toContainText('Synced');
  await page.evaluate(() => {
    sundeckServices.sync.account.id = 'account-2';
    sundeckServices.lifecycle.emitForeground();
  });
  await getButton(page, 'Review').tap();
  await expect(getButton(page, 'Merge and sync')).toBeVisible();
});

captureState('delete-data', async (page) => {
  await openApp(page, { scenario: 'pro', path: '/delete-data' });
  await expect(page.getByText('6 habits')).toBeVisible();
});

captureState('delete-data-confirmation', async (page) => {
  await openApp(page, { scenario: 'free', path: '/delete-data' });
  await getButton(page, 'Delete all data').tap();
  await expect(getButton(page, 'Delete everything')).toBeVisible();
});

captureState('delete-data-cloud-confirmation', async (page) => {
  await openCloudConfirmation(page);
  await expect(getButton(page, 'Delete everywhere')).toBeVisible();
});

captureState('delete-data-cloud-failed', async (page) => {
  await openCloudConfirmation(page);
  await updateCloud(page, { failure: 'unreachable' });
  await getButton(page, 'Delete everywhere').tap();
  await expect(page.getByText('Couldn’t delete your iCloud copy')).toBeVisible();
});

captureState('returning-user', async (page) => {
  await openApp(page, { path: '/onboarding/returning' });
  await expect(getButton(page, 'Restore purchases')).toBeVisible();
});

captureState('returning-user-no-purchase', async (page) => {
  await openApp(page, { path: '/onboarding/returning' });
  await getButton(page, 'Restore from iCloud').tap();
  await expect(page.getByText('No purchase found')).toBeVisible();
});

captureState('returning-user-in-progress', async (page) => {
  await openCloudConfirmation(page);
  await getButton(page, 'Delete on this device only').tap();
  await getButton(page, 'I already use Sundeck').tap();
  await suspendCloud(page, 10);
  await getButton(page, 'Restore from iCloud').tap();
  await expect(page.getByRole('progressbar', { name: 'Restore progress' })).toBeVisible();
});
