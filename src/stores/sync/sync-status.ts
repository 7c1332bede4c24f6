import type { SyncProblem, SyncStatus } from '@/domain/sync/sync-state';
import { SyncError } from '@/services/sync';

import type { Runtime } from '../runtime';

export function updateSyncStatus({ store }: Runtime, changes: Partial<SyncStatus>): void {
  store.setState((state) => ({ syncStatus: { ...state.syncStatus, ...changes } }));
}

/** Makes the sync effect start a run as soon as one is allowed. */
export function requestSync(runtime: Runtime): void {
  updateSyncStatus(runtime, { requestCount: runtime.store.getState().syncStatus.requestCount + 1 });
}

/** Returns the problem to show for `error`, and logs an error that has no specific explanation. */
export function reportSyncError(runtime: Runtime, error: unknown): SyncProblem {
  const problem = error instanceof SyncError ? error.code : 'failed';
  if (problem === 'failed') runtime.services.logger.logError('Cloud operation failed', error);
  return problem;
}
