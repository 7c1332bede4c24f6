import type { HabitSummary } from '@/domain/habit-summary';

/** Returns whether the user can reorder the habit, pause it and resume it. */
export function isWritable({ status }: HabitSummary): boolean {
  return status === 'active' || status === 'paused';
}

/** Returns whether the habit has an editor and corrections. Health data decides a ring habit. */
export function isEditable(summary: HabitSummary): boolean {
  return summary.habit.kind === 'manual' && isWritable(summary);
}
