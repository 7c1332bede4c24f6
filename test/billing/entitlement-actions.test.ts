import { INACTIVE_ENTITLEMENT, type StoreEntitlement } from '@/domain/entitlement';
import {
  BILLING_TIMEOUT_MS,
  purchasePlan,
  refreshEntitlement,
  restorePurchases,
} from '@/stores/entitlement-actions';
import {
  selectActivePlan,
  selectMustChooseFour,
  selectPeriodEndDate,
} from '@/stores/entitlement-selectors';
import { selectIsPro, selectVoice } from '@/stores/selectors';

import { getDeckTitles, launchRuntime, moveToDate, relaunchRuntime } from '../support/test-runtime';

const FIVE_TITLES = ['Walk', 'Read', 'Train', 'Breathe', 'Swim'];

function launchWithFiveHabits({ isPro }: { isPro: boolean }) {
  return launchRuntime({
    isPro,
    profile: { voice: 'savage' },
    people: [{ name: 'Sam', relation: 'child' }],
    habits: FIVE_TITLES.map((title) => ({ title })),
  });
}

async function launchAfterLapse() {
  const runtime = await launchWithFiveHabits({ isPro: true });
  runtime.services.billing.setState({ ownedPlan: null });
  await refreshEntitlement(runtime);
  return runtime;
}

afterEach(() => jest.useRealTimers());

describe('purchasePlan', () => {
  test('stores the plan across a relaunch', async () => {
    const runtime = await launchRuntime();

    await purchasePlan(runtime, 'monthly');

    expect(selectActivePlan((await relaunchRuntime(runtime)).store.getState())).toBe('monthly');
  });

  test('returns read-only habits to the deck', async () => {
    const runtime = await launchWithFiveHabits({ isPro: false });

    await purchasePlan(runtime, 'yearly');

    expect(getDeckTitles(runtime)).toEqual(FIVE_TITLES);
  });

  test.each([
    ['cancelled', { purchaseResult: 'cancelled' }],
    ['pending', { purchaseResult: 'pending' }],
    ['failed', { purchaseResult: 'failed' }],
    ['timeout', { purchaseResult: 'timeout' }],
    ['offline', { connection: 'offline' }],
  ] as const)(
    'leaves the entitlement unchanged when the result is %s',
    async (expectedResult, billingState) => {
      const runtime = await launchRuntime({ isPro: true });
      const { entitlement } = runtime.store.getState();
      runtime.services.billing.setState(billingState);
      jest.useFakeTimers();

      const purchase = purchasePlan(runtime, 'lifetime');
      await jest.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS);

      expect(await purchase).toBe(expectedResult);
      expect(runtime.store.getState().entitlement).toBe(entitlement);
    },
  );

  test('is not overwritten by an older check that answers later', async () => {
    const runtime = await launchRuntime();
    let resolveCheck!: (entitlement: StoreEntitlement) => void;
    jest
      .spyOn(runtime.services.billing, 'getEntitlement')
      .mockReturnValueOnce(new Promise((resolve) => (resolveCheck = resolve)));
    const check = refreshEntitlement(runtime);

    await purchasePlan(runtime, 'yearly');
    resolveCheck(INACTIVE_ENTITLEMENT);
    await check;

    expect(selectActivePlan(runtime.store.getState())).toBe('yearly');
  });
});

describe.each([
  ['refreshEntitlement', refreshEntitlement],
  ['restorePurchases', restorePurchases],
])('%s', (_name, requestEntitlement) => {
  test('grants Pro to a family member', async () => {
    const runtime = await launchRuntime();
    runtime.services.billing.setState({ ownedPlan: 'family' });

    expect(await requestEntitlement(runtime)).toBe('active');
    expect(selectIsPro(runtime.store.getState())).toBe(true);
  });

  test.each([
    ['offline', 'offline'],
    ['unresponsive', 'timeout'],
  ] as const)(
    'leaves the entitlement unchanged when the store is %s',
    async (connection, expectedResult) => {
      const runtime = await launchRuntime({ isPro: true });
      const { entitlement } = runtime.store.getState();
      runtime.services.billing.setState({ connection, ownedPlan: null });
      jest.useFakeTimers();

      const request = requestEntitlement(runtime);
      await jest.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS);

      expect(await request).toBe(expectedResult);
      expect(runtime.store.getState().entitlement).toBe(entitlement);
    },
  );
});

describe('a confirmed lapse', () => {
  test('writes Balanced to the profile', async () => {
    const runtime = await launchAfterLapse();

    expect(runtime.store.getState().catalog.profile?.voice).toBe('balanced');
  });

  test('keeps the first four habits in the deck', async () => {
    const runtime = await launchAfterLapse();

    expect(getDeckTitles(runtime)).toEqual(FIVE_TITLES.slice(0, 4));
  });

  test('asks the user to choose four habits', async () => {
    const runtime = await launchAfterLapse();

    expect(selectMustChooseFour(runtime.store.getState())).toBe(true);
  });

  test('deletes no habit and no person', async () => {
    const { catalog } = (await launchAfterLapse()).store.getState();

    expect(catalog.habits).toHaveLength(5);
    expect(catalog.people).toHaveLength(1);
  });

  test('edits no record when it is confirmed again', async () => {
    const runtime = await launchAfterLapse();
    const { catalog } = runtime.store.getState();

    await refreshEntitlement(runtime);

    expect(runtime.store.getState().catalog).toBe(catalog);
  });
});

describe('without a successful check since 8 January at 09:00', () => {
  test.each([
    ['09:00', true],
    ['09:01', false],
  ])('the gate on 15 January at %s is %s', async (time, expectedIsPro) => {
    const runtime = await launchRuntime({ isPro: true });

    await moveToDate(runtime, '2027-01-15', time);

    expect(selectIsPro(runtime.store.getState())).toBe(expectedIsPro);
  });

  test('the closed gate does not ask the user to choose four habits', async () => {
    const runtime = await launchWithFiveHabits({ isPro: true });

    await moveToDate(runtime, '2027-01-16');

    expect(getDeckTitles(runtime)).toHaveLength(4);
    expect(selectMustChooseFour(runtime.store.getState())).toBe(false);
  });

  test('the next successful check restores the voice and every habit', async () => {
    const runtime = await launchWithFiveHabits({ isPro: true });
    await moveToDate(runtime, '2027-01-16');

    await refreshEntitlement(runtime);

    expect(selectVoice(runtime.store.getState())).toBe('savage');
    expect(getDeckTitles(runtime)).toEqual(FIVE_TITLES);
  });
});

test.each([
  ['2028-01-08T09:00:00Z', '2028-01-08'],
  ['2027-01-07T09:00:00Z', null],
])('selectPeriodEndDate for an expiry at %s is %s', async (expiry, expectedDate) => {
  const entitlement = {
    active: true,
    plan: 'yearly',
    expiresAt: Date.parse(expiry),
    lastCheckedAt: 0,
  } as const;

  const runtime = await launchRuntime({ deviceValues: { entitlement } });

  expect(selectPeriodEndDate(runtime.store.getState())).toBe(expectedDate);
});
