import type { Unsubscribe } from '@/services/lifecycle';
import { applyQueuedCommands } from '@/stores/companion-actions';
import { buildCompanionSnapshot } from '@/stores/companion-snapshot';
import type { Runtime } from '@/stores/runtime';
import { selectDeck, selectIsPro } from '@/stores/selectors';

import { combineSubscriptions, createSerialTask, subscribeToForeground } from './subscriptions';

/** Keeps the widgets and the watch current, and applies the watch's commands. */
export function startCompanionUpdates(runtime: Runtime): Unsubscribe {
  const { services, store } = runtime;
  const updateCompanions = createCompanionUpdater(runtime);
  const { requestRun, stop } = createSerialTask(runtime, 'Companion update', updateCompanions);

  requestRun();
  return combineSubscriptions([
    // The deck is rebuilt on each change of the catalog, the date or this month's cards.
    store.subscribe(selectDeck, requestRun),
    store.subscribe(selectIsPro, requestRun),
    // A failed write aborts the update, which then runs again after the retry.
    store.subscribe((state) => state.hasSaveFailed, requestRun),
    subscribeToForeground(runtime, requestRun),
    services.companions.subscribeToCommands(requestRun),
    stop,
  ]);
}

/** The returned function must not run concurrently with itself. */
export function createCompanionUpdater(runtime: Runtime): () => Promise<void> {
  const { companions } = runtime.services;
  let publishedJson: string | null = null;

  async function publishStoredState(): Promise<void> {
    await runtime.repository.flush();
    const json = JSON.stringify(buildCompanionSnapshot(runtime.store.getState()));
    if (json === publishedJson) return;

    await companions.publishSnapshot(json);
    publishedJson = json;
  }

  return async function updateCompanions() {
    await publishStoredState();
    const settledIds = await applyQueuedCommands(runtime, await companions.listQueuedCommands());
    if (settledIds.length === 0) return;

    // The watch hides a card only while its command is queued, so the result is published first.
    await publishStoredState();
    await companions.acknowledgeCommands(settledIds);
  };
}
