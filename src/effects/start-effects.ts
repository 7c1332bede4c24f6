import type { Unsubscribe } from '@/services/lifecycle';
import type { Runtime } from '@/stores/runtime';

import { startClockUpdates } from './clock-updates';
import { startCloudSync } from './cloud-sync';
import { startCompanionUpdates } from './companion-updates';
import { startEntitlementUpdates } from './entitlement-updates';
import { startHealthUpdates } from './health-updates';
import { startHingeUpdates } from './hinge-updates';
import { startReminderUpdates } from './reminder-updates';
import { startStorageMaintenance } from './storage-maintenance';
import { combineSubscriptions, type Effect } from './subscriptions';
import { startUndoExpiry } from './undo-expiry';

const EFFECTS: Effect[] = [
  startClockUpdates,
  startUndoExpiry,
  startStorageMaintenance,
  startEntitlementUpdates,
  startHealthUpdates,
  startHingeUpdates,
  startReminderUpdates,
  startCompanionUpdates,
  startCloudSync,
];

/** Call once the stored data is loaded. */
export function startEffects(runtime: Runtime): Unsubscribe {
  return combineSubscriptions(EFFECTS.map((startEffect) => startEffect(runtime)));
}
