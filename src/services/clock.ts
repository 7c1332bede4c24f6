import type { Timestamp } from '@/domain/dates';

export interface Clock {
  getTimestamp(): Timestamp;
  /** Returns the device's current IANA time zone. */
  getTimeZone(): string;
}
