import { createPlayBilling } from '@/adapters/billing/play-billing';
import { PRODUCT_IDS } from '@/adapters/billing/store-mapping';
import type {
  PlayModule,
  PlayOffer,
  PlayProduct,
  PlayPurchase,
} from '@/modules/billing/play-module';

const YEARLY_PHASE = { formattedPrice: '¥3,000', priceAmountMicros: 3e9, billingPeriod: 'P1Y' };
const FREE_PHASE = { formattedPrice: 'Free', priceAmountMicros: 0, billingPeriod: 'P7D' };
const DISCOUNT_PHASE = { formattedPrice: '¥1,000', priceAmountMicros: 1e9, billingPeriod: 'P1Y' };

const BASE_OFFER: PlayOffer = { offerToken: 'base', pricingPhases: [YEARLY_PHASE] };
const TRIAL_OFFER: PlayOffer = { offerToken: 'trial', pricingPhases: [FREE_PHASE, YEARLY_PHASE] };
const DISCOUNT_OFFER: PlayOffer = {
  offerToken: 'discount',
  pricingPhases: [DISCOUNT_PHASE, YEARLY_PHASE],
};

function buildPurchase(fields: Partial<PlayPurchase> = {}): PlayPurchase {
  return {
    productIds: [PRODUCT_IDS.yearly],
    purchaseToken: 'token',
    state: 'purchased',
    isAcknowledged: false,
    isSuspended: false,
    ...fields,
  };
}

function createPlayError(responseCode: number) {
  return Object.assign(new Error('Play Billing error'), { code: String(responseCode) });
}

function setUpBilling({ offers = [BASE_OFFER], ownedPurchases = [] as PlayPurchase[] } = {}) {
  const products: PlayProduct[] = [
    { productId: PRODUCT_IDS.yearly, oneTimePrice: null, subscriptionOffers: offers },
    { productId: PRODUCT_IDS.lifetime, oneTimePrice: '¥8,000', subscriptionOffers: [] },
  ];
  const play = {
    queryProducts: jest.fn(async (_productType, productIds) =>
      products.filter(({ productId }) => productIds.includes(productId)),
    ),
    queryPurchases: jest.fn(async (productType) =>
      ownedPurchases.filter(
        ({ productIds }) => productIds.includes(PRODUCT_IDS.lifetime) === (productType === 'inapp'),
      ),
    ),
    purchaseProduct: jest.fn(async (_productType, productId) => [
      buildPurchase({ productIds: [productId] }),
    ]),
    acknowledgePurchase: jest.fn(async () => {}),
    addListener: jest.fn(() => ({ remove: () => {} })),
  } satisfies PlayModule;
  const logger = { logError: jest.fn() };
  const openUrl = jest.fn(async () => {});
  return { billing: createPlayBilling(play, { logger, openUrl }), play, logger, openUrl };
}

describe('getProducts', () => {
  test('returns the localized price and period of each plan that Play fetched', async () => {
    expect(await setUpBilling().billing.getProducts()).toEqual([
      {
        plan: 'yearly',
        localizedPrice: '¥3,000',
        billingPeriod: { unit: 'year', count: 1 },
        trialPeriod: null,
      },
      { plan: 'lifetime', localizedPrice: '¥8,000', billingPeriod: null, trialPeriod: null },
    ]);
  });

  test('reports a zero-price phase as the trial', async () => {
    const { billing } = setUpBilling({ offers: [BASE_OFFER, TRIAL_OFFER] });

    const [yearly] = await billing.getProducts();

    expect(yearly).toMatchObject({
      localizedPrice: '¥3,000',
      trialPeriod: { unit: 'day', count: 7 },
    });
  });
});

describe('getEntitlement', () => {
  test.each(['yearly', 'lifetime'] as const)('grants an owned %s purchase', async (plan) => {
    const { billing } = setUpBilling({
      ownedPurchases: [buildPurchase({ productIds: [PRODUCT_IDS[plan]] })],
    });

    expect(await billing.getEntitlement()).toEqual({ active: true, plan, expiresAt: null });
  });

  test.each([{ state: 'pending' }, { state: 'unspecified' }, { isSuspended: true }] as const)(
    'neither grants nor acknowledges a purchase with %j',
    async (fields) => {
      const { billing, play } = setUpBilling({ ownedPurchases: [buildPurchase(fields)] });

      expect(await billing.getEntitlement()).toMatchObject({ active: false });
      expect(play.acknowledgePurchase).not.toHaveBeenCalled();
    },
  );

  test('acknowledges only the unacknowledged purchases', async () => {
    const { billing, play } = setUpBilling({
      ownedPurchases: [
        buildPurchase({ purchaseToken: 'old', isAcknowledged: true }),
        buildPurchase({ purchaseToken: 'new', productIds: [PRODUCT_IDS.lifetime] }),
      ],
    });

    await billing.getEntitlement();

    expect(play.acknowledgePurchase.mock.calls).toEqual([['new']]);
  });

  test('rejects when one of the two purchase queries fails', async () => {
    const { billing, play } = setUpBilling();
    play.queryPurchases.mockRejectedValueOnce(createPlayError(6));

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'failed' });
  });

  test('confirms no lapse from an empty cache while offline', async () => {
    const { billing, play } = setUpBilling();
    play.queryProducts.mockRejectedValue(createPlayError(12));

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'offline' });
  });
});

describe('purchase', () => {
  test.each([
    ['trial', [BASE_OFFER, DISCOUNT_OFFER, TRIAL_OFFER]],
    ['base', [DISCOUNT_OFFER, BASE_OFFER]],
  ])('buys the %s offer, which is the one that it describes', async (offerToken, offers) => {
    const { billing, play } = setUpBilling({ offers });

    await billing.purchase('yearly');

    expect(play.purchaseProduct).toHaveBeenCalledWith('subs', PRODUCT_IDS.yearly, offerToken);
  });

  test('buys lifetime as a one-time product', async () => {
    const { billing, play } = setUpBilling();

    await billing.purchase('lifetime');

    expect(play.purchaseProduct).toHaveBeenCalledWith('inapp', PRODUCT_IDS.lifetime, null);
  });

  test('acknowledges the new purchase', async () => {
    const { billing, play } = setUpBilling();

    await billing.purchase('yearly');

    expect(play.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  test('grants Pro and logs the error when the acknowledgement fails', async () => {
    const { billing, play, logger } = setUpBilling();
    play.acknowledgePurchase.mockRejectedValue(createPlayError(12));

    expect(await billing.purchase('yearly')).toMatchObject({ active: true });
    expect(logger.logError).toHaveBeenCalledTimes(1);
  });

  test('sells no second subscription to a subscriber', async () => {
    const { billing, play } = setUpBilling({
      ownedPurchases: [buildPurchase({ productIds: [PRODUCT_IDS.monthly] })],
    });

    expect(await billing.purchase('yearly')).toMatchObject({ plan: 'monthly' });
    expect(play.purchaseProduct).not.toHaveBeenCalled();
  });

  test('returns the existing purchase for response code 7, already owned', async () => {
    const { billing, play } = setUpBilling({
      ownedPurchases: [buildPurchase({ productIds: [PRODUCT_IDS.lifetime] })],
    });
    play.purchaseProduct.mockRejectedValue(createPlayError(7));

    expect(await billing.purchase('lifetime')).toMatchObject({ plan: 'lifetime' });
  });

  test('reports an unpaid purchase as pending', async () => {
    const { billing, play } = setUpBilling();
    play.purchaseProduct.mockResolvedValue([buildPurchase({ state: 'pending' })]);

    await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: 'pending' });
  });

  test('rejects a subscription without an offer', async () => {
    const { billing } = setUpBilling({ offers: [] });

    await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: 'productUnavailable' });
  });

  test.each([
    [-2, 'notAllowed'],
    [-1, 'offline'],
    [1, 'cancelled'],
    [2, 'offline'],
    [3, 'notAllowed'],
    [4, 'productUnavailable'],
    [5, 'failed'],
    [6, 'failed'],
    [7, 'failed'],
    [8, 'failed'],
    [12, 'offline'],
  ])('maps response code %d to %s', async (responseCode, code) => {
    const { billing, play } = setUpBilling();
    play.purchaseProduct.mockRejectedValue(createPlayError(responseCode));

    await expect(billing.purchase('yearly')).rejects.toMatchObject({ code });
  });
});

test('subscribes to transaction updates', () => {
  const { billing, play } = setUpBilling();
  const listener = jest.fn();

  billing.subscribeToTransactions(listener);

  expect(play.addListener).toHaveBeenCalledWith('onTransactionUpdate', listener);
});

test('opens the subscriptions page of Google Play', async () => {
  const { billing, openUrl } = setUpBilling();

  await billing.openSubscriptionSettings();

  expect(openUrl).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
});
