import type { ProgressTask } from '@/domain/backup/progress-task';
import type { Clock } from '@/services/clock';

const TIME_SLICE_MS = 50;

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export type ProgressReporter = (fraction: number) => Promise<void>;

/**
 * Returns a function to await between the steps of long work. Once in each time slice, it calls
 * `listener` and waits for a macrotask, in which the UI renders and handles touches.
 */
export function createProgressReporter(
  clock: Clock,
  listener?: ProgressListener,
): ProgressReporter {
  let sliceStartedAt = clock.getTimestamp();
  return async (fraction) => {
    if (clock.getTimestamp() - sliceStartedAt < TIME_SLICE_MS) return;

    listener?.(fraction);
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartedAt = clock.getTimestamp();
  };
}

export async function runProgressTask<Result>(
  task: ProgressTask<Result>,
  reportProgress: ProgressReporter,
): Promise<Result> {
  let step = task.next();
  while (!step.done) {
    await reportProgress(step.value);
    step = task.next();
  }
  return step.value;
}
