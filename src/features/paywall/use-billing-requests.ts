import { useState } from 'react';

import type { EntitlementPlan } from '@/domain/entitlement';
import type { Plan } from '@/domain/products';
import { useAnnouncement } from '@/hooks/use-announcement';
import {
  openSubscriptionSettings,
  purchasePlan,
  restorePurchases,
} from '@/stores/entitlement-actions';
import { selectActivePlan } from '@/stores/entitlement-selectors';
import { useAppState, useRuntime } from '@/stores/runtime-context';

import {
  PURCHASE_NOTICES,
  REQUEST_NOTICES,
  RESTORE_NOTICES,
  type BillingNotice,
} from './billing-notices';

export interface BillingRequests {
  runningRequest: 'purchase' | 'restore' | null;
  /** The result of the latest request, until the active plan changes. */
  notice: BillingNotice | null;
  startPurchase: (plan: Plan) => Promise<void>;
  startRestore: () => Promise<void>;
  manageSubscription: () => Promise<void>;
}

interface RequestResult {
  notice: BillingNotice | null;
  activePlan: EntitlementPlan | null;
}

export function useBillingRequests(): BillingRequests {
  const runtime = useRuntime();
  const activePlan = useAppState(selectActivePlan);
  const [runningRequest, setRunningRequest] = useState<BillingRequests['runningRequest']>(null);
  const [result, setResult] = useState<RequestResult | null>(null);
  const notice = result?.activePlan === activePlan ? result.notice : null;
  // `Notice` announces the other tones itself.
  useAnnouncement(notice?.tone === 'info' ? `${notice.title}. ${notice.message}` : null);

  function showNotice(nextNotice: BillingNotice | null): void {
    setResult({ notice: nextNotice, activePlan: selectActivePlan(runtime.store.getState()) });
  }

  return {
    runningRequest,
    notice,
    async startPurchase(plan) {
      showNotice(null);
      setRunningRequest('purchase');
      showNotice(PURCHASE_NOTICES[await purchasePlan(runtime, plan)]);
      setRunningRequest(null);
    },
    async startRestore() {
      showNotice(null);
      setRunningRequest('restore');
      showNotice(RESTORE_NOTICES[await restorePurchases(runtime)]);
      setRunningRequest(null);
    },
    async manageSubscription() {
      const failure = await openSubscriptionSettings(runtime);
      showNotice(failure && REQUEST_NOTICES[failure]);
    },
  };
}
