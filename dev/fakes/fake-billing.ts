import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entitlement, StoreEntitlement } from '@/domain/entitlement';
import type { Plan, Product } from '@/domain/products';
import { BillingError, type Billing } from '@/services/billing';
import type { KeyValueStorage } from '@/services/key-value-storage';

export const FAKE_CONNECTIONS = ['online', 'offline', 'unresponsive'] as const;
export const FAKE_PURCHASE_RESULTS = [
  'success',
  'cancelled',
  'pending',
  'failed',
  'timeout',
] as const;

export interface FakeBillingState {
  /** What the store account owns. Null is a user who never bought Pro, or whose Pro lapsed. */
  ownedPlan: Entitlement['plan'];
  isTrialEligible: boolean;
  /** `unresponsive` holds each request until the connection changes. */
  connection: (typeof FAKE_CONNECTIONS)[number];
  purchaseResult: (typeof FAKE_PURCHASE_RESULTS)[number];
}

export interface FakeBilling extends Billing, StoreApi<FakeBillingState> {
  /** Notifies the app, as the store does after a renewal or a refund. `setState` does not. */
  emitTransaction(): void;
  /** Completes the latest purchase that is pending or has not returned. */
  completePurchase(): void;
}

const STORAGE_KEY = 'sundeck-dev/billing';

function listProducts(isTrialEligible: boolean): Product[] {
  return [
    {
      plan: 'yearly',
      localizedPrice: '$19.99',
      billingPeriod: { unit: 'year', count: 1 },
      trialPeriod: isTrialEligible ? { unit: 'day', count: 7 } : null,
    },
    {
      plan: 'monthly',
      localizedPrice: '$2.99',
      billingPeriod: { unit: 'month', count: 1 },
      trialPeriod: null,
    },
    { plan: 'lifetime', localizedPrice: '$49.99', billingPeriod: null, trialPeriod: null },
  ];
}

export function createFakeBilling(): FakeBilling {
  const store = createStore<FakeBillingState>(() => ({
    ownedPlan: null,
    isTrialEligible: true,
    connection: 'online',
    purchaseResult: 'success',
  }));
  const listeners = new Set<() => void>();
  let finishPurchase: (() => void) | null = null;

  function waitForStateChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function connectToStore(): Promise<void> {
    while (store.getState().connection === 'unresponsive') await waitForStateChange();
    if (store.getState().connection === 'offline') throw new BillingError('offline');
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    await connectToStore();
    const { ownedPlan } = store.getState();
    return { active: ownedPlan !== null, plan: ownedPlan, expiresAt: null };
  }

  function emitTransaction(): void {
    listeners.forEach((listener) => listener());
  }

  function grantPlan(plan: Plan): void {
    store.setState({ ownedPlan: plan, isTrialEligible: false });
    finishPurchase = null;
  }

  async function purchase(plan: Plan): Promise<StoreEntitlement> {
    await connectToStore();
    const { purchaseResult } = store.getState();
    switch (purchaseResult) {
      case 'cancelled':
      case 'failed':
        throw new BillingError(purchaseResult);
      case 'pending':
        finishPurchase = () => {
          grantPlan(plan);
          emitTransaction();
        };
        throw new BillingError('pending');
      case 'timeout':
        await new Promise<void>((resolve) => {
          finishPurchase = resolve;
        });
        break;
      case 'success':
        break;
    }
    grantPlan(plan);
    return getEntitlement();
  }

  return {
    ...store,
    async getProducts() {
      await connectToStore();
      return listProducts(store.getState().isTrialEligible);
    },
    purchase,
    restore: getEntitlement,
    getEntitlement,
    subscribeToTransactions(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openSubscriptionSettings: connectToStore,
    emitTransaction,
    completePurchase: () => finishPurchase?.(),
  };
}

/** Keeps the fake's state across reloads, as a store account outlives the app's process. */
export async function persistFakeBilling(
  billing: FakeBilling,
  storage: KeyValueStorage,
): Promise<void> {
  const storedState = await storage.getItem(STORAGE_KEY);
  if (storedState) billing.setState(JSON.parse(storedState) as FakeBillingState);
  billing.subscribe((state) => storage.setItem(STORAGE_KEY, JSON.stringify(state)));
}
