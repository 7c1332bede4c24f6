import type { Unsubscribe } from '@/services/lifecycle';
import { refreshEntitlement } from '@/stores/entitlement-actions';
import type { Runtime } from '@/stores/runtime';
import { selectToday } from '@/stores/selectors';

import { combineSubscriptions, createSerialTask, subscribeToForeground } from './subscriptions';

/** Asks the store at launch, on foreground, daily, after a transaction and after Delete all data. */
export function startEntitlementUpdates(runtime: Runtime): Unsubscribe {
  const { requestRun, stop } = createSerialTask(runtime, 'Entitlement update', async () => {
    await refreshEntitlement(runtime);
  });

  requestRun();
  return combineSubscriptions([
    subscribeToForeground(runtime, requestRun),
    // Watch commands can advance the clock for over 7 days without a return to the foreground.
    runtime.store.subscribe(selectToday, requestRun),
    runtime.services.billing.subscribeToTransactions(requestRun),
    runtime.store.subscribe(
      (state) => state.entitlement,
      (entitlement) => {
        if (entitlement === null) requestRun();
      },
    ),
    stop,
  ]);
}
