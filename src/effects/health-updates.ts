import { shallow } from 'zustand/vanilla/shallow';

import type { Unsubscribe } from '@/services/lifecycle';
import type { AppState } from '@/stores/app-state';
import { refreshHealth } from '@/stores/health-actions';
import { updateRingHabits } from '@/stores/ring-card-actions';
import type { Runtime } from '@/stores/runtime';
import { selectIsDayClosed } from '@/stores/selectors';

import { combineSubscriptions, createSerialTask } from './subscriptions';

const REFRESH_INTERVAL_MS = 15 * 60_000;

/** Re-reads health data at launch, on foreground, every 15 minutes and when due cards change. */
export function startHealthUpdates(runtime: Runtime): Unsubscribe {
  const { requestRun, stop } = createSerialTask(runtime, 'Health refresh', async () => {
    // An import can add ring habits that are switched off on this device.
    updateRingHabits(runtime);
    await refreshHealth(runtime);
  });
  const timer = setInterval(requestRun, REFRESH_INTERVAL_MS);

  return combineSubscriptions([
    runtime.store.subscribe(selectRefreshInputs, requestRun, {
      equalityFn: shallow,
      fireImmediately: true,
    }),
    () => clearInterval(timer),
    stop,
  ]);
}

function selectRefreshInputs(state: AppState): unknown[] {
  return [
    state.foregroundCount,
    state.today,
    selectIsDayClosed(state),
    state.catalog,
    state.health.goals,
  ];
}
