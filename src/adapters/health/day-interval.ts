import { addDays, type LocalDate } from '@/domain/dates';
import { createZoneConverter } from '@/domain/time-zones';

export interface DateInterval {
  startDate: Date;
  /** Exclusive. */
  endDate: Date;
}

/** Returns the interval from the start of `firstDate` to the end of `lastDate` in `timeZone`. */
export function getDayInterval(
  timeZone: string,
  firstDate: LocalDate,
  lastDate = firstDate,
): DateInterval {
  const { getTimestamp } = createZoneConverter(timeZone);
  return {
    startDate: new Date(getTimestamp(firstDate, '00:00')),
    endDate: new Date(getTimestamp(addDays(lastDate, 1), '00:00')),
  };
}
