import type { StoreEntitlement } from '@/domain/entitlement';
import type { Plan, Product } from '@/domain/products';

import type { Unsubscribe } from './lifecycle';

/**
 * `pending` is a purchase that awaits approval or payment. `notAllowed` is a device or an account
 * that cannot buy. `productUnavailable` is a product that the storefront does not sell.
 */
export type BillingErrorCode =
  'cancelled' | 'pending' | 'offline' | 'notAllowed' | 'productUnavailable' | 'failed';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, cause?: unknown) {
    super(`Billing request ended with code "${code}"`, { cause });
    this.name = 'BillingError';
    this.code = code;
  }
}

/** The app store's billing. Each method rejects with a `BillingError`. */
export interface Billing {
  /** Returns at least one product, in the order of `PLANS`. */
  getProducts(): Promise<Product[]>;
  /** Shows the store's payment sheet. Resolves only with an active entitlement. */
  purchase(plan: Plan): Promise<StoreEntitlement>;
  /** Can ask the user to sign in to the store, so call it only on request. */
  restore(): Promise<StoreEntitlement>;
  /** Never prompts. An inactive result is the store's confirmation that the user has no Pro. */
  getEntitlement(): Promise<StoreEntitlement>;
  /** Calls `listener` after a renewal, a refund, an approval or a purchase made elsewhere. */
  subscribeToTransactions(listener: () => void): Unsubscribe;
  /** Opens the store's page for changing or cancelling a subscription. */
  openSubscriptionSettings(): Promise<void>;
}
