import { createAppStoreBilling } from '@/adapters/billing/app-store-billing';
import { PRODUCT_IDS } from '@/adapters/billing/store-mapping';
import type {
  AppStoreModule,
  AppStoreProduct,
  AppStoreTransaction,
} from '@/modules/billing/app-store-module';

const FREE_WEEK = { period: 'P1W', isFreeTrial: true, isEligible: true };
const YEARLY: AppStoreProduct = {
  productId: PRODUCT_IDS.yearly,
  displayPrice: '22,99 €',
  subscriptionPeriod: 'P1Y',
};
const MONTHLY: AppStoreProduct = {
  productId: PRODUCT_IDS.monthly,
  displayPrice: '2,99 €',
  subscriptionPeriod: 'P1M',
};
const LIFETIME: AppStoreProduct = { productId: PRODUCT_IDS.lifetime, displayPrice: '59,99 €' };

function buildTransaction(fields: Partial<AppStoreTransaction> = {}): AppStoreTransaction {
  return {
    productId: PRODUCT_IDS.yearly,
    isVerified: true,
    isRevoked: false,
    isFamilyShared: false,
    ...fields,
  };
}

function createBilling(overrides: Partial<AppStoreModule> = {}) {
  return createAppStoreBilling({
    getProducts: async () => [LIFETIME, MONTHLY, YEARLY],
    purchaseProduct: async (productId) => buildTransaction({ productId }),
    getCurrentEntitlements: async () => [],
    syncTransactions: async () => {},
    showManageSubscriptions: async () => {},
    addListener: () => ({ remove: () => {} }),
    ...overrides,
  });
}

function getEntitlementFor(...transactions: AppStoreTransaction[]) {
  return createBilling({ getCurrentEntitlements: async () => transactions }).getEntitlement();
}

function rejectWithCode(code: string) {
  return () => Promise.reject(Object.assign(new Error('StoreKit error'), { code }));
}

describe('getProducts', () => {
  test('returns the localized prices and periods in plan order', async () => {
    expect(await createBilling().getProducts()).toMatchObject([
      { plan: 'yearly', localizedPrice: '22,99 €', billingPeriod: { unit: 'year', count: 1 } },
      { plan: 'monthly', localizedPrice: '2,99 €', billingPeriod: { unit: 'month', count: 1 } },
      { plan: 'lifetime', localizedPrice: '59,99 €', billingPeriod: null },
    ]);
  });

  test.each([
    ['an eligible free offer', FREE_WEEK, { unit: 'day', count: 7 }],
    ['an ineligible user', { ...FREE_WEEK, isEligible: false }, null],
    ['a paid introductory offer', { ...FREE_WEEK, isFreeTrial: false }, null],
    ['no offer', undefined, null],
  ])('maps the trial for %s', async (_title, introductoryOffer, trialPeriod) => {
    const billing = createBilling({ getProducts: async () => [{ ...YEARLY, introductoryOffer }] });

    expect(await billing.getProducts()).toMatchObject([{ trialPeriod }]);
  });

  test('rejects when the storefront sells no plan', async () => {
    const billing = createBilling({ getProducts: async () => [] });

    await expect(billing.getProducts()).rejects.toMatchObject({ code: 'productUnavailable' });
  });

  test('rejects a period that it cannot describe', async () => {
    const billing = createBilling({
      getProducts: async () => [{ ...YEARLY, subscriptionPeriod: 'P1Y2M' }],
    });

    await expect(billing.getProducts()).rejects.toMatchObject({ code: 'failed' });
  });
});

describe('getEntitlement', () => {
  test('stays active in a grace period, when the expiry date has passed', async () => {
    expect(await getEntitlementFor(buildTransaction({ expiresAt: 1000 }))).toEqual({
      active: true,
      plan: 'yearly',
      expiresAt: 1000,
    });
  });

  test('reports a family-shared transaction as the family plan', async () => {
    const entitlement = await getEntitlementFor(buildTransaction({ isFamilyShared: true }));

    expect(entitlement).toMatchObject({ active: true, plan: 'family' });
  });

  test('prefers lifetime to a subscription', async () => {
    const lifetime = buildTransaction({ productId: PRODUCT_IDS.lifetime });

    expect(await getEntitlementFor(buildTransaction(), lifetime)).toMatchObject({
      plan: 'lifetime',
    });
  });

  test('prefers an own subscription to a shared purchase', async () => {
    const shared = buildTransaction({ productId: PRODUCT_IDS.lifetime, isFamilyShared: true });

    expect(await getEntitlementFor(shared, buildTransaction())).toMatchObject({ plan: 'yearly' });
  });

  test.each([
    ['no transaction', []],
    ['a refund', [buildTransaction({ isRevoked: true })]],
    ['an unknown product', [buildTransaction({ productId: 'app.sundeck.habits.other' })]],
  ])('is inactive for %s', async (_title, transactions) => {
    expect(await getEntitlementFor(...transactions)).toMatchObject({ active: false });
  });

  test('rejects for an unverified transaction, which is neither Pro nor a lapse', async () => {
    await expect(getEntitlementFor(buildTransaction({ isVerified: false }))).rejects.toMatchObject({
      code: 'failed',
    });
  });

  test('confirms no lapse from an empty cache while offline', async () => {
    const billing = createBilling({ getProducts: rejectWithCode('networkError') });

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'offline' });
  });

  test('does not ask the user to sign in', async () => {
    const syncTransactions = jest.fn();

    await createBilling({ syncTransactions }).getEntitlement();

    expect(syncTransactions).not.toHaveBeenCalled();
  });
});

describe('purchase', () => {
  test('returns the purchased plan before the cache lists it', async () => {
    expect(await createBilling().purchase('monthly')).toMatchObject({
      active: true,
      plan: 'monthly',
    });
  });

  test.each([{ isVerified: false }, { isRevoked: true }])(
    'rejects a transaction with %j',
    async (fields) => {
      const billing = createBilling({ purchaseProduct: async () => buildTransaction(fields) });

      await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: 'failed' });
    },
  );

  test.each([
    ['userCancelled', 'cancelled'],
    ['pending', 'pending'],
    ['networkError', 'offline'],
    ['purchaseNotAllowed', 'notAllowed'],
    ['productUnavailable', 'productUnavailable'],
    ['notAvailableInStorefront', 'productUnavailable'],
    ['unknown', 'failed'],
  ])('maps the native code %s to %s', async (nativeCode, code) => {
    const billing = createBilling({ purchaseProduct: rejectWithCode(nativeCode) });

    await expect(billing.purchase('yearly')).rejects.toMatchObject({ code });
  });
});

describe('restore', () => {
  test('returns the transactions that the sync delivers', async () => {
    const transactions: AppStoreTransaction[] = [];
    const billing = createBilling({
      syncTransactions: async () => void transactions.push(buildTransaction()),
      getCurrentEntitlements: async () => [...transactions],
    });

    expect(await billing.restore()).toMatchObject({ active: true });
  });

  test('reports a dismissed sign-in as cancelled', async () => {
    const billing = createBilling({ syncTransactions: rejectWithCode('userCancelled') });

    await expect(billing.restore()).rejects.toMatchObject({ code: 'cancelled' });
  });
});

test('subscribes to transaction updates', () => {
  const listener = jest.fn();
  const addListener = jest.fn();

  createBilling({ addListener }).subscribeToTransactions(listener);

  expect(addListener).toHaveBeenCalledWith('onTransactionUpdate', listener);
});

test('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  const billing = createBilling({ addListener: () => ({ remove }) });
  const unsubscribe = billing.subscribeToTransactions(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
