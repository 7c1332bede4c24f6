import type { AppState } from '../app-state';
import { selectIsPro } from '../selectors';

/** Sync stops while the Pro gate is closed, and resumes by itself when it opens. */
export function selectIsSyncOn(state: AppState): boolean {
  return state.sync.syncEnabled && selectIsPro(state);
}

/** Undo restores the exact previous card, so nothing is merged or uploaded during its window. */
export function selectCanSync(state: AppState): boolean {
  return selectIsSyncOn(state) && state.undo === null && !state.syncStatus.isDeletingCloudCopy;
}

export function selectHasQueuedChanges({ sync }: AppState): boolean {
  return sync.needsFullSync || Object.keys(sync.dirtyPartitions).length > 0;
}

/** Turning sync off leaves the cloud copy in place. */
export function selectHasCloudCopy({ sync }: AppState): boolean {
  return sync.syncEnabled || sync.accountId !== null;
}
