import { INITIAL_SYNC_STATE, type SyncProblem } from '@/domain/sync/sync-state';

import type { AppState } from '../app-state';
import { updateSyncState } from '../record-writes';
import type { Runtime } from '../runtime';
import { enableSync } from './sync-actions';
import { selectIsSyncOn } from './sync-selectors';
import { updateSyncStatus } from './sync-status';
import { waitForState } from './wait-for-state';

export type CloudRestoreResult = 'restored' | 'empty' | 'cancelled' | SyncProblem;

/**
 * Turns sync on before onboarding, and waits for the sync effect's first run. Sync stays on only
 * when that run delivers a profile.
 */
export async function restoreFromCloud(runtime: Runtime): Promise<CloudRestoreResult> {
  const isEnabled = await enableSync(runtime);
  if (isEnabled) await waitForState(runtime, hasFirstRunEnded);

  const { catalog, syncStatus } = runtime.store.getState();
  if (catalog.profile) return 'restored';

  updateSyncState(runtime, INITIAL_SYNC_STATE);
  updateSyncStatus(runtime, { problem: null });
  return syncStatus.problem ?? (isEnabled ? 'empty' : 'cancelled');
}

function hasFirstRunEnded(state: AppState): boolean {
  const { progress, problem } = state.syncStatus;
  const hasResult = problem !== null || state.sync.lastSyncedAt !== null;
  return progress === null && (hasResult || !selectIsSyncOn(state));
}
