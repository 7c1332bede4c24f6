import type { LocalDate } from './dates';
import type { DayCard } from './records';
import { hasStarted, isScheduled, type HabitSchedule } from './schedule';

/** The outcomes of a due day that is decided. `skipped` is a miss whose card ended skipped. */
export const FINAL_OUTCOMES = ['done', 'skipped', 'missed'] as const;

/** How one date counts for one habit. `open` is a due card that can still be finished. */
export type DayOutcome = (typeof FINAL_OUTCOMES)[number] | 'open' | 'unscheduled';

/**
 * A done card counts even when a later edit unscheduled its date.
 * `openDate` is today while the day is open, and null once the user has closed it.
 */
export function getDayOutcome(
  schedule: HabitSchedule,
  card: DayCard | undefined,
  date: LocalDate,
  openDate: LocalDate | null,
): DayOutcome {
  if (!hasStarted(schedule, date)) return 'unscheduled';
  if (card?.state === 'done') return 'done';
  if (card?.state === 'excused' || !isScheduled(schedule, date)) return 'unscheduled';
  if (date === openDate) return 'open';
  return card?.state === 'skipped' ? 'skipped' : 'missed';
}
