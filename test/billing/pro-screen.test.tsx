import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { selectActivePlan } from '@/stores/entitlement-selectors';

import type { FakeBillingState } from '../../dev/fakes/fake-billing';
import {
  advanceTime,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
} from '../support/render-app';

const TRIAL_LABEL = 'Start 7-day free trial';

async function openProScreen(billingState: Partial<FakeBillingState> = {}) {
  const runtime = await renderApp({ seed: {}, path: '/settings' });
  runtime.services.billing.setState(billingState);
  runtime.services.billing.emitTransaction();
  await pressButton(/^Sundeck Pro/);
  return runtime;
}

describe('plans', () => {
  test.each([
    [/^Yearly \$19\.99/, /^Nothing today\. \$19\.99 on 15 January and every year after/],
    [/^Monthly \$2\.99/, /^\$2\.99 today and every month after/],
    [/^Lifetime \$49\.99/, /^\$49\.99 today, and nothing after that/],
  ])('states what %s bills and when', async (planLabel, expectedTerms) => {
    await openProScreen();

    await pressControl('radio', planLabel);

    expect(screen.getByText(expectedTerms)).toBeOnTheScreen();
  });

  test('mentions no trial to an ineligible user', async () => {
    await openProScreen({ isTrialEligible: false });

    expect(screen.getByRole('button', { name: 'Buy Yearly for $19.99' })).toBeOnTheScreen();
    expect(screen.queryByText(/free/)).toBeNull();
  });

  test('lists Family Sharing only on iOS', async () => {
    await openProScreen();

    expect(screen.queryByText('Family Sharing') !== null).toBe(Platform.OS === 'ios');
  });

  test('shows the prices after a retry once the store is reachable', async () => {
    const { services } = await openProScreen({ connection: 'offline' });

    services.billing.setState({ connection: 'online' });
    await pressButton('Try again');

    expect(screen.getByText('$19.99')).toBeOnTheScreen();
  });
});

describe('buying', () => {
  test('returns to the previous screen with the chosen plan', async () => {
    await openProScreen();

    await pressControl('radio', /^Monthly/);
    await pressButton('Buy Monthly for $2.99');

    expect(screen).toHavePathname('/settings');
    expect(screen.getByRole('button', { name: 'Sundeck Pro, Monthly plan' })).toBeOnTheScreen();
  });

  test('ignores a second press while the store is busy', async () => {
    const { services } = await openProScreen({ purchaseResult: 'timeout' });
    const purchase = jest.spyOn(services.billing, 'purchase');

    await pressButton(TRIAL_LABEL);
    await pressButton(TRIAL_LABEL);

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('replaces the spinner with an error after 30 seconds', async () => {
    const runtime = await openProScreen({ purchaseResult: 'timeout' });
    await pressButton(TRIAL_LABEL);

    await advanceTime(runtime, 29_000);
    expect(screen.getByRole('button', { name: TRIAL_LABEL })).toBeBusy();

    await advanceTime(runtime, 1000);
    expect(screen.getByRole('button', { name: TRIAL_LABEL })).toBeEnabled();
    expect(screen.getByRole('alert')).toHaveTextContent(/No answer/);
  });

  test('grants a purchase that completes after the timeout', async () => {
    const runtime = await openProScreen({ purchaseResult: 'timeout' });
    await pressButton(TRIAL_LABEL);
    await advanceTime(runtime, 31_000);

    runtime.services.billing.completePurchase();
    await flushUpdates();

    expect(selectActivePlan(runtime.store.getState())).toBe('yearly');
    expect(screen).toHavePathname('/settings');
  });

  test('shows no error after a cancellation', async () => {
    await openProScreen({ purchaseResult: 'cancelled' });

    await pressButton(TRIAL_LABEL);

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: TRIAL_LABEL })).toBeEnabled();
  });

  test.each([
    ['pending', 'Purchase pending'],
    ['failed', /didn’t go through/],
  ] as const)('explains a %s purchase', async (purchaseResult, expectedText) => {
    await openProScreen({ purchaseResult });

    await pressButton(TRIAL_LABEL);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps Terms open when a pending purchase completes behind it', async () => {
    const { services } = await openProScreen({ purchaseResult: 'pending' });
    await pressButton(TRIAL_LABEL);
    await pressButton('Terms');

    services.billing.completePurchase();
    await flushUpdates();

    expect(screen).toHavePathname('/terms');
  });
});

describe('restoring', () => {
  test('says when there is nothing to restore', async () => {
    await openProScreen();

    await pressButton('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('confirms a restored purchase in Settings', async () => {
    const { services } = await renderApp({ seed: {}, path: '/settings' });
    services.billing.setState({ ownedPlan: 'lifetime' });

    await pressButton('Restore purchases');

    expect(screen.getByText('Your purchase is restored.')).toBeOnTheScreen();
    expect(screen.getByText('Lifetime plan')).toBeOnTheScreen();
  });
});

describe('with Pro', () => {
  test('opens the store to manage a subscription', async () => {
    const { services } = await openProScreen({ ownedPlan: 'yearly' });
    const openSettings = jest.spyOn(services.billing, 'openSubscriptionSettings');

    await pressButton('Manage subscription');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('says that a subscription continues after buying Lifetime', async () => {
    await openProScreen({ ownedPlan: 'monthly' });

    await pressButton('Buy Lifetime for $49.99');

    expect(screen.getByRole('heading', { name: 'Lifetime plan' })).toBeOnTheScreen();
    expect(screen.getByText(/it continues until you cancel it/)).toBeOnTheScreen();
  });

  test('offers a family member nothing to buy or manage', async () => {
    await openProScreen({ ownedPlan: 'family' });

    expect(screen.getByRole('heading', { name: 'Shared by your family' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Buy|Manage)/ })).toBeNull();
  });
});

test('names the health store of the platform on the privacy page', async () => {
  await openProScreen();

  await pressButton('Privacy');

  const healthStoreName = Platform.OS === 'ios' ? 'Apple Health' : 'Health Connect';
  expect(
    screen.getByText(`You can withdraw access at any time in ${healthStoreName}.`),
  ).toBeOnTheScreen();
});
