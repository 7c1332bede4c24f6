import type { LocalDate } from '@/domain/dates';
import { createZoneConverter, type LocalTime } from '@/domain/time-zones';
import type { Clock } from '@/services/clock';

/** A Friday. */
export const TEST_DATE = '2027-01-08';

export interface FakeClock extends Clock {
  timestamp: number;
  timeZone: string;
  /** Sets the wall clock of the current `timeZone`. */
  setLocalTime(date: LocalDate, time?: LocalTime): void;
}

/** The time changes only when a test sets it. */
export function createFakeClock(date = TEST_DATE, time = '09:00', timeZone = 'UTC'): FakeClock {
  const clock: FakeClock = {
    timestamp: 0,
    timeZone,
    getTimestamp: () => clock.timestamp,
    getTimeZone: () => clock.timeZone,
    setLocalTime(nextDate, nextTime = '09:00') {
      clock.timestamp = createZoneConverter(clock.timeZone).getTimestamp(nextDate, nextTime);
    },
  };
  clock.setLocalTime(date, time);
  return clock;
}
