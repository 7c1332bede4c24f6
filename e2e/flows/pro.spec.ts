import type { Page } from '@playwright/test';

import { getButton, openApp } from '../support/app';
import { expect, test } from '../support/fixtures';

async function buyProFromTrends(page: Page) {
  await openApp(page, { scenario: 'free', path: '/trends' });
  await getButton(page, 'Unlock trends').tap();
  await getButton(page, 'Start 7-day free trial').tap();
  await getButton(page, 'Close').waitFor({ state: 'hidden' });
}

test('returns to the unlocked Trends after a purchase', async ({ page }) => {
  await buyProFromTrends(page);

  await expect(page.getByRole('img', { name: 'Last 30 days' })).toBeVisible();
});

test('keeps Pro after a relaunch', async ({ page }) => {
  await buyProFromTrends(page);

  await page.reload();

  await expect(page.getByRole('img', { name: 'Last 30 days' })).toBeVisible();
});

test('continues to the editor after a purchase for a fifth habit', async ({ page }) => {
  await openApp(page, { scenario: 'free', path: '/habits' });

  await getButton(page, 'Add').tap();
  await page.getByRole('radio', { name: 'Lifetime' }).tap();
  await getButton(page, 'Buy Lifetime for $49.99').tap();

  await expect(page.getByLabel('Title')).toBeVisible();
});

test('locks the chart after a lapse, and shows the same history after a new purchase', async ({
  page,
}) => {
  const chart = page.getByRole('img', { name: 'Last 30 days: 80%, 8 of 10 cards done' });
  const habits = [{ title: 'Walk', history: 'xx-xxx-xxx' }];
  await openApp(page, { seed: { isPro: true, habits }, path: '/trends' });
  await expect(chart).toBeVisible();

  await page.evaluate(() => {
    sundeckServices.billing.setState({ ownedPlan: null, isTrialEligible: false });
    sundeckServices.lifecycle.emitForeground();
  });
  await expect(chart).toBeHidden();

  await getButton(page, 'Unlock trends').tap();
  await getButton(page, 'Buy Yearly for $19.99').tap();
  await expect(chart).toBeVisible();
});
