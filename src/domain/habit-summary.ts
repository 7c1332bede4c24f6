import { PENDING_CARD } from './cards';
import { getDayOfMonth, type LocalDate } from './dates';
import type { CardsByDay } from './month-history';
import { getDayOutcome, type DayOutcome } from './outcomes';
import { advanceProgress, EMPTY_PROGRESS, type HabitProgress } from './progress';
import type { DayCard, Habit, PausePeriod } from './records';
import { getWeekdayMask, includesDate, type HabitSchedule } from './schedule';
import type { WeekdayMask } from './weekdays';

/** `readOnly` is a habit that needs Pro while the Pro gate is closed. */
export type HabitStatus = 'active' | 'paused' | 'readOnly' | 'archived';

/** A habit with everything that is derived about it for today. */
export interface HabitSummary {
  habit: Habit;
  schedule: HabitSchedule;
  weekdays: WeekdayMask;
  status: HabitStatus;
  /** The date on which the user's pause ends. Null without a pause, or until resumed. */
  resumeDate: LocalDate | null;
  /** Today's card. */
  card: DayCard;
  /** Today's outcome. */
  outcome: DayOutcome;
  /** Includes today. Empty while the earlier months are still being counted. */
  progress: HabitProgress;
}

export interface CurrentMonth {
  today: LocalDate;
  /** The dates from the first of the month to today. */
  dates: LocalDate[];
  openDate: LocalDate | null;
}

/** `pastProgress` ends with the previous month, and is null while it is unknown. */
export function summarizeHabit(
  habit: Habit,
  schedule: HabitSchedule,
  { today, dates, openDate }: CurrentMonth,
  cardsByDay: CardsByDay | undefined,
  pastProgress: HabitProgress | null,
): HabitSummary {
  const card = cardsByDay?.[getDayOfMonth(today)] ?? PENDING_CARD;
  const userPauses = schedule.pauses.filter(
    (period) => period.cause === 'pause' && includesDate(period, today),
  );
  return {
    habit,
    schedule,
    // The first entry is after today when the clock has moved back since the habit was added.
    weekdays: getWeekdayMask(schedule, today) || (schedule.entries[0]?.weekdays ?? 0),
    status: getStatus(schedule, userPauses.length > 0),
    resumeDate: getLatestEndDate(userPauses),
    card,
    outcome: getDayOutcome(schedule, card, today, openDate),
    progress: pastProgress
      ? advanceProgress(pastProgress, { schedule, cardsByDay, dates, openDate })
      : EMPTY_PROGRESS,
  };
}

/** Returns the outcome of `date`, which is today or one of the six dates before it. */
export function getRecentOutcome(
  summary: HabitSummary,
  date: LocalDate,
  today: LocalDate,
): DayOutcome {
  if (date === today) return summary.outcome;
  const recentOutcome = summary.progress.recentOutcomes.find((recent) => recent.date === date);
  return recentOutcome?.outcome ?? 'unscheduled';
}

function getStatus(schedule: HabitSchedule, isPaused: boolean): HabitStatus {
  const openPeriods = schedule.pauses.filter((period) => period.toDate === null);
  if (openPeriods.some((period) => period.cause === 'archive')) return 'archived';
  if (openPeriods.some((period) => period.cause === 'proGate')) return 'readOnly';
  return isPaused ? 'paused' : 'active';
}

/** Pauses overlap when two devices each started one. */
function getLatestEndDate(periods: PausePeriod[]): LocalDate | null {
  const endDates = periods.map((period) => period.toDate);
  return endDates.includes(null) ? null : (endDates.sort().at(-1) ?? null);
}
