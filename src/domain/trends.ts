import { getMonthKey, listMonthDatesThrough, type LocalDate } from './dates';
import type { MonthHistory } from './month-history';
import { getDayOutcome } from './outcomes';
import type { HabitSchedule } from './schedule';

export const TREND_DAY_COUNTS = [30, 365] as const;

export type TrendDayCount = (typeof TREND_DAY_COUNTS)[number];

export interface Completion {
  doneCount: number;
  dueCount: number;
}

export interface DayCompletion extends Completion {
  date: LocalDate;
  /** The part of `dueCount` that can still be finished. */
  openCount: number;
}

/** One day of the 30-day chart, or one calendar month of the 365-day chart from `date` on. */
export interface TrendBar extends Completion {
  date: LocalDate;
}

export interface Trend {
  dayCount: TrendDayCount;
  total: Completion;
  bars: TrendBar[];
  /** Percentage points gained since the previous 30 days. Null for 365 days or without data. */
  percentChange: number | null;
}

/** Returns how many days, today included, `buildTrend` needs. */
export function getRequiredDayCount(dayCount: TrendDayCount): number {
  return dayCount === 30 ? 2 * dayCount : dayCount;
}

/** Counts the cards of `schedules` on each date from the first of the month to `lastDate`. */
export function countMonthCompletions(
  schedules: Map<string, HabitSchedule>,
  history: MonthHistory,
  lastDate: LocalDate,
  openDate: LocalDate | null,
): DayCompletion[] {
  return listMonthDatesThrough(lastDate).map((date, index) => {
    const day = { date, doneCount: 0, dueCount: 0, openCount: 0 };
    schedules.forEach((schedule, habitId) => {
      const outcome = getDayOutcome(schedule, history.cards[habitId]?.[index + 1], date, openDate);
      if (outcome !== 'unscheduled') day.dueCount += 1;
      if (outcome === 'done') day.doneCount += 1;
      if (outcome === 'open') day.openCount += 1;
    });
    return day;
  });
}

/** Leaves out open cards, so that the rate does not drop each morning. */
export function sumCompletions(days: DayCompletion[]): Completion {
  const total = { doneCount: 0, dueCount: 0 };
  for (const { doneCount, dueCount, openCount } of days) {
    total.doneCount += doneCount;
    total.dueCount += dueCount - openCount;
  }
  return total;
}

/** Returns null when nothing was due, and 100 only when every card is done. */
export function getCompletionPercent({ doneCount, dueCount }: Completion): number | null {
  if (dueCount === 0) return null;
  return doneCount === dueCount ? 100 : Math.min(99, Math.round((100 * doneCount) / dueCount));
}

/** `days` are the last `getRequiredDayCount(dayCount)` days, oldest first. */
export function buildTrend(days: DayCompletion[], dayCount: TrendDayCount): Trend {
  const periodDays = days.slice(-dayCount);
  const total = sumCompletions(periodDays);
  const percent = getCompletionPercent(total);
  const previousPercent = getCompletionPercent(sumCompletions(days.slice(0, -dayCount)));
  return {
    dayCount,
    total,
    bars: dayCount === 30 ? periodDays : sumByMonth(periodDays),
    percentChange: percent === null || previousPercent === null ? null : percent - previousPercent,
  };
}

function sumByMonth(days: DayCompletion[]): TrendBar[] {
  const months: { date: LocalDate; days: DayCompletion[] }[] = [];
  for (const day of days) {
    const month = months.at(-1);
    if (month && getMonthKey(month.date) === getMonthKey(day.date)) month.days.push(day);
    else months.push({ date: day.date, days: [day] });
  }
  return months.map((month) => ({ date: month.date, ...sumCompletions(month.days) }));
}
