import type { Unsubscribe } from '@/services/lifecycle';
import { purgeDeletedCards, updateCheckpoint } from '@/stores/history-actions';
import { logFailure, type Runtime } from '@/stores/runtime';

import { combineSubscriptions, runOnChange } from './subscriptions';

const SAVE_RETRY_INTERVAL_MS = 10_000;

/** Keeps the checkpoint current, purges the cards of deleted habits and retries failed writes. */
export function startStorageMaintenance(runtime: Runtime): Unsubscribe {
  return combineSubscriptions([
    runOnChange(
      runtime,
      'Checkpoint update',
      (state) => [state.historyRevision, state.foregroundCount],
      () => updateCheckpoint(runtime),
    ),
    runOnChange(
      runtime,
      'Card purge',
      (state) => [state.settings.isCardPurgePending],
      () => purgeDeletedCards(runtime),
    ),
    startSaveRetries(runtime),
  ]);
}

function startSaveRetries(runtime: Runtime): Unsubscribe {
  let timer: ReturnType<typeof setInterval> | undefined;

  function updateTimer(hasSaveFailed: boolean): void {
    clearInterval(timer);
    if (!hasSaveFailed) return;
    timer = setInterval(
      () => logFailure(runtime, 'Save retry', runtime.repository.flush()),
      SAVE_RETRY_INTERVAL_MS,
    );
  }

  return combineSubscriptions([
    runtime.store.subscribe((state) => state.hasSaveFailed, updateTimer, { fireImmediately: true }),
    () => clearInterval(timer),
  ]);
}
