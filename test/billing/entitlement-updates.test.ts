import { startClockUpdates } from '@/effects/clock-updates';
import { startEntitlementUpdates } from '@/effects/entitlement-updates';
import { purchasePlan } from '@/stores/entitlement-actions';
import { selectActivePlan } from '@/stores/entitlement-selectors';
import { deleteLocalData } from '@/stores/launch-actions';

import { flushEffects } from '../support/effects';
import { launchRuntime, type TestRuntime } from '../support/test-runtime';

async function startUpdates(runtime: TestRuntime) {
  jest.useFakeTimers();
  startClockUpdates(runtime);
  const stopUpdates = startEntitlementUpdates(runtime);
  await flushEffects();
  return stopUpdates;
}

async function getSettledPlan(runtime: TestRuntime) {
  await flushEffects();
  return selectActivePlan(runtime.store.getState());
}

afterEach(() => jest.useRealTimers());

test('finds an existing purchase at the first launch, before onboarding', async () => {
  const runtime = await launchRuntime(null);
  runtime.services.billing.setState({ ownedPlan: 'lifetime' });

  await startUpdates(runtime);

  expect(await getSettledPlan(runtime)).toBe('lifetime');
});

test('finds a lapse on foreground', async () => {
  const runtime = await launchRuntime({ isPro: true });
  await startUpdates(runtime);

  runtime.services.billing.setState({ ownedPlan: null });
  runtime.services.lifecycle.emitForeground();

  expect(await getSettledPlan(runtime)).toBeNull();
});

test('grants a pending purchase when its transaction arrives', async () => {
  const runtime = await launchRuntime();
  await startUpdates(runtime);
  runtime.services.billing.setState({ purchaseResult: 'pending' });
  await purchasePlan(runtime, 'monthly');

  runtime.services.billing.completePurchase();

  expect(await getSettledPlan(runtime)).toBe('monthly');
});

test('gets Pro back from the store after Delete all data', async () => {
  const runtime = await launchRuntime({ isPro: true });
  await startUpdates(runtime);

  await deleteLocalData(runtime);

  expect(await getSettledPlan(runtime)).toBe('yearly');
});

test('ignores transactions once stopped', async () => {
  const runtime = await launchRuntime({ isPro: true });
  const stopUpdates = await startUpdates(runtime);

  stopUpdates();
  runtime.services.billing.setState({ ownedPlan: null });
  runtime.services.billing.emitTransaction();

  expect(await getSettledPlan(runtime)).toBe('yearly');
});
