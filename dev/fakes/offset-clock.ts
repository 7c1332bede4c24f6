import type { Timestamp } from '@/domain/dates';
import type { Clock } from '@/services/clock';

export interface OffsetClock extends Clock {
  /** The clock keeps running from `timestamp`. */
  setTimestamp(timestamp: Timestamp): void;
  resetOffset(): void;
}

export function createOffsetClock(systemClock: Clock): OffsetClock {
  let offsetMs = 0;
  return {
    getTimeZone: systemClock.getTimeZone,
    getTimestamp: () => systemClock.getTimestamp() + offsetMs,
    setTimestamp(timestamp) {
      offsetMs = timestamp - systemClock.getTimestamp();
    },
    resetOffset() {
      offsetMs = 0;
    },
  };
}
