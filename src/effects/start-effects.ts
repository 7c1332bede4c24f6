import type { Unsubscribe } from '@/services/lifecycle';
import type { Runtime } from '@/stores/runtime';

import { startClockUpdates } from './clock-updates';
import { startStorageMaintenance } from './storage-maintenance';
import { combineSubscriptions, type Effect } from './subscriptions';
import { startUndoExpiry } from './undo-expiry';

const EFFECTS: Effect[] = [startClockUpdates, startUndoExpiry, startStorageMaintenance];

/** Call once the stored data is loaded. */
export function startEffects(runtime: Runtime): Unsubscribe {
  return combineSubscriptions(EFFECTS.map((startEffect) => startEffect(runtime)));
}
