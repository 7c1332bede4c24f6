import { INITIAL_SYNC_STATE } from '@/domain/sync/sync-state';

import { updateSyncState } from '../record-writes';
import type { Runtime } from '../runtime';
import { selectIsPro } from '../selectors';
import { reportSyncError, requestSync, updateSyncStatus } from './sync-status';

/**
 * Asks for access to the cloud, turns sync on if it is off, and requests a run. Returns false
 * without Pro, when the user declines, and on a failure, which `syncStatus.problem` then names.
 */
export async function enableSync(runtime: Runtime): Promise<boolean> {
  const { services, store } = runtime;
  if (!selectIsPro(store.getState())) return false;

  try {
    if (!(await services.sync.requestAccess())) return false;
  } catch (error) {
    updateSyncStatus(runtime, { problem: reportSyncError(runtime, error) });
    return false;
  }
  // Edits leave no dirty marker while sync is off.
  if (!store.getState().sync.syncEnabled) {
    updateSyncState(runtime, { syncEnabled: true, needsFullSync: true });
  }
  updateSyncStatus(runtime, { problem: null });
  requestSync(runtime);
  return true;
}

/** Keeps the records on both sides, and the account id, so that a later change is noticed. */
export function disableSync(runtime: Runtime): void {
  const { accountId } = runtime.store.getState().sync;
  updateSyncState(runtime, { ...INITIAL_SYNC_STATE, accountId });
  updateSyncStatus(runtime, { problem: null });
}

/** Merges this device's records with those of the account that is signed in now. */
export function acceptAccountChange(runtime: Runtime): void {
  updateSyncState(runtime, { accountId: null, needsFullSync: true, lastSyncedAt: null });
  updateSyncStatus(runtime, { problem: null });
  requestSync(runtime);
}
