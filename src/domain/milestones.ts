import { compareText } from './compare-text';
import type { LocalDate, Timestamp } from './dates';
import type { HabitSummary } from './habit-summary';
import type { Habit } from './records';

export const CELEBRATION_DURATION_MS = 6000;

/** The latest date on which the streak of `habit` reached `dayCount`. */
export interface Milestone {
  habit: Habit;
  dayCount: number;
  date: LocalDate;
}

export interface TodayMilestone extends Milestone {
  completedAt: Timestamp;
}

export function getMilestoneId({ habit, dayCount }: Milestone): string {
  return `${habit.id}:${dayCount}`;
}

/** Returns the milestones of every habit, newest first. */
export function listMilestones(summaries: HabitSummary[]): Milestone[] {
  return summaries
    .flatMap(({ habit, progress }) =>
      progress.milestones.map((milestone) => ({ habit, ...milestone })),
    )
    .sort((left, right) => compareText(right.date, left.date) || right.dayCount - left.dayCount);
}

/** Returns the milestone that one of today's completions reached last. A correction reaches none. */
export function findTodayMilestone(
  summaries: HabitSummary[],
  today: LocalDate,
): TodayMilestone | null {
  const milestones = summaries.flatMap(({ habit, progress, card: { completedAt } }) => {
    const milestone = progress.milestones.find(({ date }) => date === today);
    return milestone && completedAt !== null ? [{ habit, ...milestone, completedAt }] : [];
  });
  return milestones.sort((left, right) => right.completedAt - left.completedAt)[0] ?? null;
}

/** Returns the completions that the longest streak that can still grow needs for `dayCount`. */
export function getRemainingDayCount(summaries: HabitSummary[], dayCount: number): number {
  const streaks = summaries
    .filter(({ status }) => status === 'active' || status === 'paused')
    .map(({ progress }) => progress.streak);
  return dayCount - Math.max(0, ...streaks);
}
