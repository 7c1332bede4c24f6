import type { Page } from '@playwright/test';

import { getButton, openApp } from '../support/app';
import { expect } from '../support/fixtures';
import { captureState } from '../support/screen-state';

async function enableReminder(page: Page) {
  const reminderSwitch = page.getByRole('switch', { name: 'Reminder' });
  await reminderSwitch.tap();
  await page.getByLabel('Time', { exact: true }).fill('22:30');
  await reminderSwitch.evaluate((element) => element.scrollIntoView());
}

captureState('reminder-time-picker', async (page) => {
  await openApp(page, { scenario: 'pro', path: '/habit/read/edit' });
  await enableReminder(page);
  await expect(getButton(page, /^Reminder time/)).toContainText(/10:30 PM|22:30/);
});

captureState('reminder-denied', async (page) => {
  await openApp(page, {
    scenario: 'free',
    path: '/habit/read/edit',
    configure: (services) => services.fakeNotifications?.store.setState({ promptAnswer: 'denied' }),
  });
  await enableReminder(page);
  await getButton(page, /^Reminder time/).tap();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});
