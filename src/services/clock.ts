import type { Timestamp } from '@/domain/dates';

export interface Clock {
  getTimestamp(): Timestamp;
  /** Returns the device's current time zone: an IANA id, or an offset such as `GMT+01:00`. */
  getTimeZone(): string;
}
