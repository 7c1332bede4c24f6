import { addDays, listDates, type LocalDate } from '../dates';

const MAX_CATCH_UP_DAY_COUNT = 30;

/** Returns the dates before `today` whose rings can have been met since the last read. */
export function listCatchUpDates(catchUpFromDate: LocalDate | null, today: LocalDate): LocalDate[] {
  return listDates(addDays(today, -MAX_CATCH_UP_DAY_COUNT), addDays(today, -1)).filter(
    (date) => catchUpFromDate === null || date >= catchUpFromDate,
  );
}

/**
 * Returns `catchUpFromDate` after a successful read on `today`. Yesterday stays included, because
 * a watch can deliver its data hours late, unless a goal change has excluded it.
 */
export function advanceCatchUpDate(catchUpFromDate: LocalDate | null, today: LocalDate): LocalDate {
  return catchUpFromDate === today ? today : addDays(today, -1);
}
