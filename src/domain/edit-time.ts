import type { LocalDate, Timestamp } from './dates';

/** When an edit happens: the instant, and the local date that it applies from. */
export interface EditTime {
  now: Timestamp;
  today: LocalDate;
}

/** Returns an `updatedAt` that wins over `previous`, also when the clock has moved back. */
export function getNextUpdatedAt(
  previous: { updatedAt: Timestamp } | null | undefined,
  now: Timestamp,
): Timestamp {
  return previous ? Math.max(now, previous.updatedAt + 1) : now;
}
