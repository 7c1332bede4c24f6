import { getDeletedIds } from '@/domain/catalog';
import {
  advanceCheckpoint,
  createInitialCheckpoint,
  getRequiredThroughMonth,
  type Checkpoint,
} from '@/domain/checkpoint';
import { addMonths } from '@/domain/dates';
import { removeHabitCards } from '@/domain/month-history';

import type { AppState } from './app-state';
import { loadMonth, readMonth } from './month-loading';
import { updateMonth, updateSettings } from './record-writes';
import type { Runtime } from './runtime';
import { selectSchedules } from './selectors';
import { createProgressReporter } from './time-slicing';

/**
 * Brings the checkpoint up to the end of the previous month. It yields between months, so that
 * swipes are not blocked, and stops when `historyRevision` changes.
 */
export async function updateCheckpoint(runtime: Runtime): Promise<void> {
  const { repository, services, store } = runtime;
  const state = store.getState();
  const requiredMonth = getRequiredThroughMonth(state.today);
  const reportProgress = createProgressReporter(services.clock);
  let checkpoint = getStartingCheckpoint(state);

  try {
    while (checkpoint.throughMonth < requiredMonth) {
      const history = await readMonth(runtime, addMonths(checkpoint.throughMonth, 1));
      await reportProgress(0);
      if (store.getState().historyRevision !== state.historyRevision) return;
      checkpoint = advanceCheckpoint(checkpoint, selectSchedules(state), history);
    }
  } catch (error) {
    services.logger.logError('Rebuilding the checkpoint failed', error);
    store.setState({ checkpoint: null, hasUnreadableHistory: true });
    return;
  }

  if (checkpoint === store.getState().checkpoint) return;
  repository.writeCheckpoint(checkpoint);
  store.setState({ checkpoint, isCheckpointStale: false, hasUnreadableHistory: false });
}

function getStartingCheckpoint(state: AppState): Checkpoint {
  const { checkpoint, isCheckpointStale, catalog, today } = state;
  const canContinue =
    checkpoint && !isCheckpointStale && checkpoint.throughMonth <= getRequiredThroughMonth(today);
  return canContinue ? checkpoint : createInitialCheckpoint(catalog, today);
}

/** Removes the cards of deleted habits from every month, when a deletion has left any. */
export async function purgeDeletedCards(runtime: Runtime): Promise<void> {
  const { repository, store } = runtime;
  while (store.getState().settings.isCardPurgePending) {
    const { tombstones } = store.getState().catalog;
    for (const month of await repository.listStoredMonths()) {
      await loadMonth(runtime, month);
      const deletedIds = getDeletedIds(store.getState().catalog);
      updateMonth(runtime, month, (history) => removeHabitCards(history, deletedIds));
    }
    // A habit that was deleted during the pass needs another pass.
    if (store.getState().catalog.tombstones === tombstones) {
      updateSettings(runtime, { isCardPurgePending: false });
    }
  }
}
