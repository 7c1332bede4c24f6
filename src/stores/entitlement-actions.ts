import type { StoreEntitlement } from '@/domain/entitlement';
import type { Plan, Product } from '@/domain/products';
import { BillingError, type BillingErrorCode } from '@/services/billing';

import { updateProfile } from './profile-actions';
import { saveDeviceValue, updateProGate } from './record-writes';
import type { Runtime } from './runtime';

export const BILLING_TIMEOUT_MS = 30_000;

/** A request that ends this way leaves the entitlement unchanged. */
export type BillingFailure = BillingErrorCode | 'timeout';

export type BillingResult = 'active' | 'inactive' | BillingFailure;

/** Asks the store for the entitlement without prompting the user. It never rejects. */
export function refreshEntitlement(runtime: Runtime): Promise<BillingResult> {
  const check = checkEntitlement(runtime, runtime.services.billing.getEntitlement());
  return settleRequest(runtime, 'Entitlement check', check);
}

/** Resolves with `inactive` when the store account has nothing to restore. It never rejects. */
export function restorePurchases(runtime: Runtime): Promise<BillingResult> {
  const check = checkEntitlement(runtime, runtime.services.billing.restore());
  return settleRequest(runtime, 'Restore', check);
}

/** A purchase that completes after the timeout is still saved. It never rejects. */
export function purchasePlan(runtime: Runtime, plan: Plan): Promise<BillingResult> {
  const purchase = runtime.services.billing
    .purchase(plan)
    .then((entitlement) => saveEntitlement(runtime, entitlement));
  return settleRequest(runtime, `Purchase of plan "${plan}"`, purchase);
}

export function loadProducts(runtime: Runtime): Promise<Product[] | BillingFailure> {
  return settleRequest(runtime, 'Product request', runtime.services.billing.getProducts());
}

/** Resolves with null on success. It has no timeout: the user decides when the page closes. */
export function openSubscriptionSettings(runtime: Runtime): Promise<BillingFailure | null> {
  return runtime.services.billing.openSubscriptionSettings().then(
    () => null,
    (error: unknown) => reportFailure(runtime, 'Opening subscription settings', error),
  );
}

async function checkEntitlement(
  runtime: Runtime,
  request: Promise<StoreEntitlement>,
): Promise<BillingResult> {
  const entitlementAtRequest = runtime.store.getState().entitlement;
  const response = await request;
  // After a concurrent write, such as a purchase, `response` can be older than the stored value.
  if (runtime.store.getState().entitlement !== entitlementAtRequest) {
    return checkEntitlement(runtime, runtime.services.billing.getEntitlement());
  }
  return saveEntitlement(runtime, response);
}

function saveEntitlement(runtime: Runtime, entitlement: StoreEntitlement): BillingResult {
  const lastCheckedAt = runtime.services.clock.getTimestamp();
  saveDeviceValue(runtime, 'entitlement', { ...entitlement, lastCheckedAt });
  updateProGate(runtime);
  if (entitlement.active) return 'active';

  const { profile } = runtime.store.getState().catalog;
  if (profile?.voice !== 'balanced') updateProfile(runtime, { voice: 'balanced' });
  return 'inactive';
}

/** Converts a rejection or a timeout of `request` to a result. The request itself continues. */
function settleRequest<T>(
  runtime: Runtime,
  requestName: string,
  request: Promise<T>,
): Promise<T | BillingFailure> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve('timeout'), BILLING_TIMEOUT_MS);
    request
      .finally(() => clearTimeout(timer))
      .then(resolve, (error: unknown) => resolve(reportFailure(runtime, requestName, error)));
  });
}

function reportFailure(runtime: Runtime, requestName: string, error: unknown): BillingFailure {
  const code = error instanceof BillingError ? error.code : 'failed';
  const isExpected = code === 'cancelled' || code === 'pending' || code === 'offline';
  if (!isExpected) runtime.services.logger.logError(`${requestName} failed`, error);
  return code;
}
