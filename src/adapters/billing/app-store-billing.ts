import type { StoreEntitlement } from '@/domain/entitlement';
import type { Plan, Product } from '@/domain/products';
import type {
  AppStoreModule,
  AppStoreProduct,
  AppStoreTransaction,
} from '@/modules/billing/app-store-module';
import type { Billing, BillingErrorCode } from '@/services/billing';

import {
  chooseEntitlement,
  convertProducts,
  findPlan,
  parseIsoPeriod,
  PRODUCT_IDS,
  translateErrors,
} from './store-mapping';

const ERROR_CODES: Record<string, BillingErrorCode> = {
  userCancelled: 'cancelled',
  pending: 'pending',
  networkError: 'offline',
  purchaseNotAllowed: 'notAllowed',
  productUnavailable: 'productUnavailable',
  notAvailableInStorefront: 'productUnavailable',
};

export function createAppStoreBilling(storeKit: AppStoreModule): Billing {
  const productIds = Object.values(PRODUCT_IDS);

  async function getProducts(): Promise<Product[]> {
    return convertProducts(await storeKit.getProducts(productIds), convertProduct);
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const entitlement = convertTransactions(await storeKit.getCurrentEntitlements());
    // An offline cache can lack a renewal, so a lapse counts only when the store is reachable.
    if (!entitlement.active) await storeKit.getProducts(productIds);
    return entitlement;
  }

  async function purchasePlan(plan: Plan): Promise<StoreEntitlement> {
    const entitlement = convertTransactions([await storeKit.purchaseProduct(PRODUCT_IDS[plan])]);
    if (!entitlement.active) throw new Error(`The transaction for plan "${plan}" grants nothing`);
    return entitlement;
  }

  return {
    getProducts: () => translateErrors(ERROR_CODES, getProducts()),
    purchase: (plan) => translateErrors(ERROR_CODES, purchasePlan(plan)),
    restore: () => translateErrors(ERROR_CODES, storeKit.syncTransactions().then(getEntitlement)),
    getEntitlement: () => translateErrors(ERROR_CODES, getEntitlement()),
    subscribeToTransactions(listener) {
      const subscription = storeKit.addListener('onTransactionUpdate', listener);
      return () => subscription.remove();
    },
    openSubscriptionSettings: () =>
      translateErrors(ERROR_CODES, storeKit.showManageSubscriptions()),
  };
}

function convertProduct(plan: Plan, storeProduct: AppStoreProduct): Product {
  const { displayPrice, subscriptionPeriod, introductoryOffer: offer } = storeProduct;
  return {
    plan,
    localizedPrice: displayPrice,
    billingPeriod: subscriptionPeriod ? parseIsoPeriod(subscriptionPeriod) : null,
    trialPeriod: offer?.isFreeTrial && offer.isEligible ? parseIsoPeriod(offer.period) : null,
  };
}

/** Throws when only unverified transactions would grant Pro, which confirms no lapse. */
function convertTransactions(transactions: AppStoreTransaction[]): StoreEntitlement {
  const entitlements = transactions.flatMap((transaction): StoreEntitlement[] => {
    const { productId, isVerified, isRevoked, isFamilyShared, expiresAt = null } = transaction;
    const plan = findPlan(productId);
    if (!plan || !isVerified || isRevoked) return [];
    return [{ active: true, plan: isFamilyShared ? 'family' : plan, expiresAt }];
  });

  const unverifiedTransaction = transactions.find((transaction) => !transaction.isVerified);
  if (unverifiedTransaction && entitlements.length === 0) {
    throw new Error(`The transaction for "${unverifiedTransaction.productId}" is unverified`);
  }
  return chooseEntitlement(entitlements);
}
