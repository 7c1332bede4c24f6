import { SyncError } from '@/services/sync';

/** A longer wait is left to the next foreground. */
const MAX_RETRY_AFTER_MS = 30_000;

/** A rate limit, a write conflict or a server fault, which a retry can resolve. */
export class TransientError extends SyncError {
  readonly retryAfterMs: number;

  constructor(message: string, retryAfterSeconds: number) {
    super('unreachable', message);
    this.name = 'TransientError';
    this.retryAfterMs = retryAfterSeconds * 1000;
  }
}

/** Repeats `operation` after each of `delaysMs`, for as long as it throws a `TransientError`. */
export async function runWithRetries<T>(
  delaysMs: number[],
  operation: () => Promise<T>,
): Promise<T> {
  for (const delayMs of delaysMs) {
    try {
      return await operation();
    } catch (error) {
      if (!(error instanceof TransientError) || error.retryAfterMs > MAX_RETRY_AFTER_MS)
        throw error;
      await new Promise((resolve) => setTimeout(resolve, Math.max(delayMs, error.retryAfterMs)));
    }
  }
  return operation();
}
