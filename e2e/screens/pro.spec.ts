import type { Page } from '@playwright/test';

import type { FakeBillingState } from '../../dev/fakes/fake-billing';
import { getButton, openApp, type OpenOptions } from '../support/app';
import { expect } from '../support/fixtures';
import { captureState } from '../support/screen-state';

const TRIAL_LABEL = 'Start 7-day free trial';

function openProScreen(page: Page, options: OpenOptions = {}) {
  return openApp(page, { seed: {}, path: '/pro', ...options });
}

async function startTrial(page: Page, billingState: Partial<FakeBillingState>) {
  await openProScreen(page);
  await expect(getButton(page, TRIAL_LABEL)).toBeVisible();
  await page.evaluate((state) => sundeckServices.billing.setState(state), billingState);
  await getButton(page, TRIAL_LABEL).tap();
}

captureState('pro-trial', async (page) => {
  await openProScreen(page);
  await expect(getButton(page, TRIAL_LABEL)).toBeVisible();
});

captureState('pro-loading', async (page) => {
  await openProScreen(page, {
    configure: ({ billing }) => billing.setState({ connection: 'unresponsive' }),
  });
  await expect(getButton(page, 'Loading prices')).toBeVisible();
});

captureState('pro-unreachable', async (page) => {
  await openProScreen(page, {
    configure: ({ billing }) => billing.setState({ connection: 'offline' }),
  });
  await expect(page.getByRole('alert')).toContainText('Can’t reach');
});

captureState('pro-no-trial', async (page) => {
  await openProScreen(page, {
    configure: ({ billing }) => billing.setState({ isTrialEligible: false }),
  });
  await expect(getButton(page, 'Buy Yearly for $19.99')).toBeVisible();
});

captureState('pro-buying', async (page) => {
  await startTrial(page, { purchaseResult: 'timeout' });
  await expect(getButton(page, TRIAL_LABEL)).toBeDisabled();
});

captureState('pro-pending', async (page) => {
  await startTrial(page, { purchaseResult: 'pending' });
  await expect(page.getByText('Purchase pending')).toBeVisible();
});

captureState('pro-failed', async (page) => {
  await startTrial(page, { purchaseResult: 'failed' });
  await expect(page.getByRole('alert')).toContainText('didn’t go through');
});

captureState('pro-timeout', async (page) => {
  await page.clock.install();
  await startTrial(page, { purchaseResult: 'timeout' });
  await expect(getButton(page, TRIAL_LABEL)).toBeDisabled();
  await page.clock.fastForward(30_000);
  await expect(page.getByRole('alert')).toContainText('No answer');
});

captureState('pro-nothing-to-restore', async (page) => {
  await openProScreen(page);
  await getButton(page, 'Restore purchases').tap();
  await expect(page.getByText('Nothing to restore')).toBeVisible();
});

captureState('pro-active', async (page) => {
  await openProScreen(page, { seed: { isPro: true } });
  await expect(getButton(page, 'Buy Lifetime for $49.99')).toBeVisible();
});

captureState('pro-lifetime', async (page) => {
  await openProScreen(page, { seed: { isPro: true } });
  await getButton(page, 'Buy Lifetime for $49.99').tap();
  await expect(page.getByText('Lifetime plan')).toBeVisible();
});

captureState('pro-family', async (page) => {
  await openProScreen(page, {
    configure: ({ billing }) => billing.setState({ ownedPlan: 'family' }),
  });
  await expect(page.getByText('Shared by your family')).toBeVisible();
});

captureState('pro-unconfirmed', async (page) => {
  const entitlement = { active: true, plan: 'yearly', expiresAt: null, lastCheckedAt: 0 } as const;
  await openProScreen(page, {
    seed: { deviceValues: { entitlement } },
    configure: ({ billing }) => billing.setState({ connection: 'offline' }),
  });
  await expect(page.getByText('Pro is on hold')).toBeVisible();
});

captureState('pro-restored-in-settings', async (page) => {
  await openApp(page, { seed: { isPro: true }, path: '/settings' });
  await getButton(page, 'Restore purchases').tap();
  await expect(page.getByText('Your purchase is restored.')).toBeVisible();
});

captureState('privacy', async (page) => {
  await openApp(page, { path: '/privacy' });
  await expect(page.getByText('Your habits are yours')).toBeVisible();
});

captureState('terms', async (page) => {
  await openProScreen(page);
  await getButton(page, 'Terms').tap();
  await expect(page.getByText('The short version')).toBeVisible();
});
