import * as v from 'valibot';

import type { LocalDate } from './dates';
import type { CardsByDay } from './month-history';
import { FINAL_OUTCOMES, getDayOutcome } from './outcomes';
import type { HabitSchedule } from './schedule';

export const MILESTONE_DAY_COUNTS = [7, 30, 100, 365];

/** Covers the last seven dates in the habit list and the five scheduled days of the skip nag. */
const RECENT_OUTCOME_COUNT = 7;

/** What a habit's history adds up to at some date. */
export const habitProgressSchema = v.object({
  streak: v.number(),
  bestStreak: v.number(),
  /** The latest date on which each milestone was reached. */
  milestones: v.array(v.object({ dayCount: v.number(), date: v.string() })),
  /** The most recent decided days, oldest first. */
  recentOutcomes: v.array(v.object({ date: v.string(), outcome: v.picklist(FINAL_OUTCOMES) })),
});

export type HabitProgress = v.InferOutput<typeof habitProgressSchema>;

export const EMPTY_PROGRESS: HabitProgress = {
  streak: 0,
  bestStreak: 0,
  milestones: [],
  recentOutcomes: [],
};

export interface HabitMonth {
  schedule: HabitSchedule;
  cardsByDay: CardsByDay | undefined;
  /** Consecutive dates from the first of the month. */
  dates: LocalDate[];
  openDate: LocalDate | null;
}

/** Continues `progress`, which ends with the previous month, through the dates of one month. */
export function advanceProgress(
  progress: HabitProgress,
  { schedule, cardsByDay, dates, openDate }: HabitMonth,
): HabitProgress {
  let { streak, bestStreak, milestones } = progress;
  const outcomes = [...progress.recentOutcomes];

  dates.forEach((date, index) => {
    const outcome = getDayOutcome(schedule, cardsByDay?.[index + 1], date, openDate);
    if (outcome === 'unscheduled' || outcome === 'open') return;

    outcomes.push({ date, outcome });
    streak = outcome === 'done' ? streak + 1 : 0;
    if (streak > bestStreak) bestStreak = streak;
    if (MILESTONE_DAY_COUNTS.includes(streak)) {
      const otherMilestones = milestones.filter(({ dayCount }) => dayCount !== streak);
      milestones = [...otherMilestones, { dayCount: streak, date }];
    }
  });

  return { streak, bestStreak, milestones, recentOutcomes: outcomes.slice(-RECENT_OUTCOME_COUNT) };
}
