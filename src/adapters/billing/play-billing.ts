import { isSubscriptionPlan, type StoreEntitlement } from '@/domain/entitlement';
import type { Plan, Product } from '@/domain/products';
import type {
  PlayModule,
  PlayOffer,
  PlayProduct,
  PlayPurchase,
} from '@/modules/billing/play-module';
import { BillingError, type Billing, type BillingErrorCode } from '@/services/billing';
import type { Logger } from '@/services/logger';

import {
  chooseEntitlement,
  convertProducts,
  findPlan,
  getNativeErrorCode,
  parseIsoPeriod,
  PRODUCT_IDS,
  translateErrors,
} from './store-mapping';

const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

/** Values of `BillingClient.BillingResponseCode`. */
const RESPONSE_CODES = {
  featureNotSupported: '-2',
  serviceDisconnected: '-1',
  userCanceled: '1',
  serviceUnavailable: '2',
  billingUnavailable: '3',
  itemUnavailable: '4',
  itemAlreadyOwned: '7',
  networkError: '12',
};

const ERROR_CODES: Record<string, BillingErrorCode> = {
  [RESPONSE_CODES.userCanceled]: 'cancelled',
  [RESPONSE_CODES.serviceDisconnected]: 'offline',
  [RESPONSE_CODES.serviceUnavailable]: 'offline',
  [RESPONSE_CODES.networkError]: 'offline',
  [RESPONSE_CODES.featureNotSupported]: 'notAllowed',
  [RESPONSE_CODES.billingUnavailable]: 'notAllowed',
  [RESPONSE_CODES.itemUnavailable]: 'productUnavailable',
};

interface PlayDependencies {
  logger: Logger;
  openUrl(url: string): Promise<void>;
}

export function createPlayBilling(
  play: PlayModule,
  { logger, openUrl }: PlayDependencies,
): Billing {
  function querySubscriptions(): Promise<PlayProduct[]> {
    return play.queryProducts('subs', [PRODUCT_IDS.yearly, PRODUCT_IDS.monthly]);
  }

  async function getProducts(): Promise<Product[]> {
    const productLists = await Promise.all([
      querySubscriptions(),
      play.queryProducts('inapp', [PRODUCT_IDS.lifetime]),
    ]);
    return convertProducts(productLists.flat(), convertProduct);
  }

  async function queryPurchases(): Promise<PlayPurchase[]> {
    return (await Promise.all([play.queryPurchases('subs'), play.queryPurchases('inapp')])).flat();
  }

  /** Play refunds a purchase that is unacknowledged after 3 days, so each check tries again. */
  async function acknowledgePurchases(purchases: PlayPurchase[]): Promise<void> {
    for (const { isAcknowledged, purchaseToken, productIds } of purchases.filter(isPaid)) {
      try {
        if (!isAcknowledged) await play.acknowledgePurchase(purchaseToken);
      } catch (error) {
        logger.logError(`Acknowledging the purchase of "${productIds.join()}" failed`, error);
      }
    }
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const purchases = await queryPurchases();
    await acknowledgePurchases(purchases);
    const entitlement = convertPurchases(purchases);
    // An offline cache can lack a renewal, so a lapse counts only when the store is reachable.
    if (!entitlement.active) await querySubscriptions();
    return entitlement;
  }

  async function purchaseSubscription(plan: Plan): Promise<PlayPurchase[]> {
    // Play treats the two subscriptions as unrelated, and would bill for both.
    const ownedPurchases = await queryPurchases();
    if (convertPurchases(ownedPurchases).active) return ownedPurchases;

    const [product] = await play.queryProducts('subs', [PRODUCT_IDS[plan]]);
    const offer = product && chooseOffer(product);
    if (!offer) throw new BillingError('productUnavailable');
    return play.purchaseProduct('subs', PRODUCT_IDS[plan], offer.offerToken);
  }

  async function requestPurchase(plan: Plan): Promise<PlayPurchase[]> {
    try {
      if (isSubscriptionPlan(plan)) return await purchaseSubscription(plan);
      return await play.purchaseProduct('inapp', PRODUCT_IDS[plan], null);
    } catch (error) {
      if (getNativeErrorCode(error) === RESPONSE_CODES.itemAlreadyOwned) return queryPurchases();
      throw error;
    }
  }

  async function purchasePlan(plan: Plan): Promise<StoreEntitlement> {
    const purchases = await requestPurchase(plan);
    await acknowledgePurchases(purchases);
    const entitlement = convertPurchases(purchases);
    if (entitlement.active) return entitlement;
    throw new BillingError(
      purchases.some(({ state }) => state === 'pending') ? 'pending' : 'failed',
    );
  }

  return {
    getProducts: () => translateErrors(ERROR_CODES, getProducts()),
    purchase: (plan) => translateErrors(ERROR_CODES, purchasePlan(plan)),
    restore: () => translateErrors(ERROR_CODES, getEntitlement()),
    getEntitlement: () => translateErrors(ERROR_CODES, getEntitlement()),
    subscribeToTransactions(listener) {
      const subscription = play.addListener('onTransactionUpdate', listener);
      return () => subscription.remove();
    },
    openSubscriptionSettings: () => translateErrors(ERROR_CODES, openUrl(SUBSCRIPTIONS_URL)),
  };
}

/** Only a free trial or the base plan is sold, because the Pro screen describes no other phase. */
function chooseOffer({ subscriptionOffers }: PlayProduct): PlayOffer | undefined {
  const trialOffer = subscriptionOffers.find(
    ({ pricingPhases }) => pricingPhases.length === 2 && pricingPhases[0]?.priceAmountMicros === 0,
  );
  return trialOffer ?? subscriptionOffers.find(({ pricingPhases }) => pricingPhases.length === 1);
}

function convertProduct(plan: Plan, product: PlayProduct): Product | null {
  if (product.oneTimePrice !== null) {
    return { plan, localizedPrice: product.oneTimePrice, billingPeriod: null, trialPeriod: null };
  }

  const phases = chooseOffer(product)?.pricingPhases ?? [];
  const recurringPhase = phases.at(-1);
  const trialPhase = phases.at(-2);
  if (!recurringPhase) return null;
  return {
    plan,
    localizedPrice: recurringPhase.formattedPrice,
    billingPeriod: parseIsoPeriod(recurringPhase.billingPeriod),
    trialPeriod: trialPhase ? parseIsoPeriod(trialPhase.billingPeriod) : null,
  };
}

function isPaid({ state, isSuspended }: PlayPurchase): boolean {
  return state === 'purchased' && !isSuspended;
}

/** Play reports no expiry date to the client, and shares no in-app purchase with a family. */
function convertPurchases(purchases: PlayPurchase[]): StoreEntitlement {
  const plans = purchases
    .filter(isPaid)
    .flatMap(({ productIds }) => productIds)
    .flatMap((productId) => findPlan(productId) ?? []);
  return chooseEntitlement(plans.map((plan) => ({ active: true, plan, expiresAt: null })));
}
