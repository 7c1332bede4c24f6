import { UNDO_WINDOW_MS } from '@/domain/cards';
import type { Unsubscribe } from '@/services/lifecycle';
import type { Runtime } from '@/stores/runtime';

import { combineSubscriptions, subscribeToForeground } from './subscriptions';

/** Clears `undo` when its window ends. */
export function startUndoExpiry(runtime: Runtime): Unsubscribe {
  const { services, store } = runtime;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleExpiry(): void {
    clearTimeout(timer);
    const { undo } = store.getState();
    if (!undo) return;

    const remainingMs = Math.min(UNDO_WINDOW_MS, undo.expiresAt - services.clock.getTimestamp());
    timer = setTimeout(() => store.setState({ undo: null }), Math.max(0, remainingMs));
  }

  return combineSubscriptions([
    store.subscribe((state) => state.undo, scheduleExpiry),
    // Timers do not advance while the app is suspended.
    subscribeToForeground(runtime, scheduleExpiry),
    () => clearTimeout(timer),
  ]);
}
