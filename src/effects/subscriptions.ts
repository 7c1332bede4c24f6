import { shallow } from 'zustand/vanilla/shallow';

import type { Unsubscribe } from '@/services/lifecycle';
import type { AppState } from '@/stores/app-state';
import { logFailure, type Runtime } from '@/stores/runtime';

/** Starts work that lasts as long as the app runs, and returns the function that stops it. */
export type Effect = (runtime: Runtime) => Unsubscribe;

export function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Calls `listener` on each return to the foreground, once `today` is up to date. */
export function subscribeToForeground(runtime: Runtime, listener: () => void): Unsubscribe {
  return runtime.store.subscribe((state) => state.foregroundCount, listener);
}

interface SerialTask {
  /** Runs the task soon. Requests that arrive before or during a run share the next run. */
  requestRun(): void;
  /** Prevents further runs. A run in progress finishes. */
  stop(): void;
}

/** Runs `task` in a macrotask of its own, never concurrently with itself, and logs a failure. */
export function createSerialTask(
  runtime: Runtime,
  taskName: string,
  task: () => Promise<void>,
): SerialTask {
  let isRunning = false;
  let isRequested = false;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runTask(): Promise<void> {
    isRequested = false;
    isRunning = true;
    try {
      await task();
    } finally {
      isRunning = false;
      if (isRequested) scheduleRun();
    }
  }

  function scheduleRun(): void {
    if (!isStopped) timer = setTimeout(() => logFailure(runtime, taskName, runTask()), 0);
  }

  return {
    requestRun() {
      if (!isRequested && !isRunning) scheduleRun();
      isRequested = true;
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}

/** Runs `task` as a serial task at the start, and whenever one of the selected inputs changes. */
export function runOnChange(
  runtime: Runtime,
  taskName: string,
  selectInputs: (state: AppState) => unknown[],
  task: () => Promise<void>,
): Unsubscribe {
  const { requestRun, stop } = createSerialTask(runtime, taskName, task);
  const options = { equalityFn: shallow, fireImmediately: true };
  return combineSubscriptions([runtime.store.subscribe(selectInputs, requestRun, options), stop]);
}
