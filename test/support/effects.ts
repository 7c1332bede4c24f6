import type { TestRuntime } from './test-runtime';

/** Runs the effects' pending tasks on fake timers. The app's clock does not move. */
export function flushEffects() {
  return jest.advanceTimersByTimeAsync(100);
}

/** Emits a return to the foreground, and runs the effects that it triggers. */
export async function resumeRuntime(runtime: TestRuntime) {
  runtime.services.lifecycle.emitForeground();
  await flushEffects();
}
