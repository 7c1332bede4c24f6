import { findRecord, upsertRecord, type Catalog } from './catalog';
import type { LocalDate } from './dates';
import { getNextUpdatedAt, type EditTime } from './edit-time';
import type { PausePeriod } from './records';
import type { WeekdayMask } from './weekdays';

type PauseTarget = Pick<PausePeriod, 'habitId' | 'cause'>;

/** Ids derive from the content, so that two devices create the same record for the same edit. */
export function getScheduleEntryId(habitId: string, fromDate: LocalDate): string {
  return `${habitId}:schedule:${fromDate}`;
}

export function getPausePeriodId({ habitId, cause }: PauseTarget, fromDate: LocalDate): string {
  return `${habitId}:${cause}:${fromDate}`;
}

/** Applies `weekdays` from today on. Earlier dates keep the schedule that they had. */
export function setWeekdays(
  catalog: Catalog,
  habitId: string,
  weekdays: WeekdayMask,
  { now, today }: EditTime,
): Catalog {
  // Entries after today exist when the clock has moved back. They would override this edit.
  const laterDates = catalog.scheduleEntries
    .filter((entry) => entry.habitId === habitId && entry.fromDate > today)
    .map((entry) => entry.fromDate);

  let { scheduleEntries } = catalog;
  for (const fromDate of [today, ...laterDates]) {
    const id = getScheduleEntryId(habitId, fromDate);
    const updatedAt = getNextUpdatedAt(findRecord(scheduleEntries, id), now);
    scheduleEntries = upsertRecord(scheduleEntries, { id, habitId, fromDate, weekdays, updatedAt });
  }
  return { ...catalog, scheduleEntries };
}

/** Ends the target's current and future periods, so that today is scheduled again. */
export function endPause(catalog: Catalog, target: PauseTarget, { now, today }: EditTime): Catalog {
  const pausePeriods = catalog.pausePeriods.map((period) => {
    const isTarget = period.habitId === target.habitId && period.cause === target.cause;
    const hasEnded = period.toDate !== null && period.toDate <= today;
    if (!isTarget || hasEnded) return period;
    return { ...period, toDate: today, updatedAt: getNextUpdatedAt(period, now) };
  });
  return { ...catalog, pausePeriods };
}

/** Starts a period today, in place of any current one with the same cause. */
export function startPause(
  catalog: Catalog,
  { habitId, cause, toDate }: Pick<PausePeriod, 'habitId' | 'cause' | 'toDate'>,
  time: EditTime,
): Catalog {
  const { pausePeriods } = endPause(catalog, { habitId, cause }, time);
  const id = getPausePeriodId({ habitId, cause }, time.today);
  const updatedAt = getNextUpdatedAt(findRecord(pausePeriods, id), time.now);
  const period: PausePeriod = { id, habitId, fromDate: time.today, toDate, cause, updatedAt };
  return { ...catalog, pausePeriods: upsertRecord(pausePeriods, period) };
}
