import { addDays } from '@/domain/dates';
import { createZoneConverter } from '@/domain/time-zones';
import type { Unsubscribe } from '@/services/lifecycle';
import { refreshClock } from '@/stores/launch-actions';
import { logFailure, type Runtime } from '@/stores/runtime';

import { combineSubscriptions } from './subscriptions';

/** Re-reads the clock at local midnight and on each return to the foreground. */
export function startClockUpdates(runtime: Runtime): Unsubscribe {
  const { services, store } = runtime;
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleMidnightRefresh(): void {
    const { today, timeZone } = store.getState();
    const midnight = createZoneConverter(timeZone).getTimestamp(addDays(today, 1), '00:00');
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(
      () => logFailure(runtime, 'Midnight clock refresh', refreshClock(runtime)),
      Math.max(0, midnight - services.clock.getTimestamp()),
    );
  }

  async function enterForeground(): Promise<void> {
    await refreshClock(runtime);
    store.setState((state) => ({ foregroundCount: state.foregroundCount + 1 }));
  }

  return combineSubscriptions([
    store.subscribe((state) => `${state.now} ${state.timeZone}`, scheduleMidnightRefresh, {
      fireImmediately: true,
    }),
    services.lifecycle.subscribeToForeground(() =>
      logFailure(runtime, 'Foreground clock refresh', enterForeground()),
    ),
    () => clearTimeout(midnightTimer),
  ]);
}
