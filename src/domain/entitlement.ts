import * as v from 'valibot';

import { MS_PER_DAY, type Timestamp } from './dates';
import { PLANS } from './products';

const OFFLINE_VALIDITY_MS = 7 * MS_PER_DAY;

/** The store's latest answer. A failed check never changes it. */
export const entitlementSchema = v.object({
  active: v.boolean(),
  plan: v.nullable(v.picklist([...PLANS, 'family'])),
  expiresAt: v.nullable(v.number()),
  lastCheckedAt: v.number(),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;

/** `family` is any plan that a family member shares. */
export type EntitlementPlan = NonNullable<Entitlement['plan']>;

/** An entitlement as the store reports it, before the app adds the time of the check. */
export type StoreEntitlement = Omit<Entitlement, 'lastCheckedAt'>;

export const INACTIVE_ENTITLEMENT: StoreEntitlement = {
  active: false,
  plan: null,
  expiresAt: null,
};

/**
 * The Pro gate. `expiresAt` is not consulted: it is in the past during the store's grace period
 * and before a renewal has been observed.
 */
export function isProActive(entitlement: Entitlement | null, now: Timestamp): boolean {
  if (!entitlement?.active) return false;
  return now - entitlement.lastCheckedAt <= OFFLINE_VALIDITY_MS;
}

export function isSubscriptionPlan(plan: EntitlementPlan): boolean {
  return plan === 'yearly' || plan === 'monthly';
}
