import type { Unsubscribe } from '@/services/lifecycle';
import type { Runtime } from '@/stores/runtime';
import { runSync } from '@/stores/sync/run-sync';
import { selectCanSync } from '@/stores/sync/sync-selectors';

import { runOnChange } from './subscriptions';

/** Syncs at launch, on foreground, after an edit and at the end of an Undo window. */
export function startCloudSync(runtime: Runtime): Unsubscribe {
  return runOnChange(
    runtime,
    'Cloud sync',
    (state) => [selectCanSync(state), state.foregroundCount, state.syncStatus.requestCount],
    () => runSync(runtime),
  );
}
