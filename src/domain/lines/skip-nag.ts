import type { LocalDate } from '../dates';
import type { HabitSummary } from '../habit-summary';

const MIN_SKIP_COUNT = 3;
const MIN_SKIPPED_DAY_COUNT = 3;
const RECENT_DAY_COUNT = 5;

/** True after 3 skips today, or when 3 of the 5 previous scheduled days ended skipped. */
export function isSkippedRepeatedly(
  { habit, card, progress }: HabitSummary,
  today: LocalDate,
): boolean {
  if (card.skipCount >= MIN_SKIP_COUNT) return true;
  // The app itself skips a ring card without health permission, so its past skips prove nothing.
  if (habit.kind !== 'manual') return false;

  const skippedDays = progress.recentOutcomes
    .filter(({ date }) => date < today)
    .slice(-RECENT_DAY_COUNT)
    .filter(({ outcome }) => outcome === 'skipped');
  return skippedDays.length >= MIN_SKIPPED_DAY_COUNT;
}
