import type { LocalDate } from '@/domain/dates';
import { getRecentOutcome, type HabitSummary } from '@/domain/habit-summary';
import type { DayOutcome } from '@/domain/outcomes';
import type { Habit } from '@/domain/records';
import { hasStarted, includesDate } from '@/domain/schedule';
import { formatShortDate } from '@/formatting/date-text';

/** Sets the direction of a line that starts with the user's text, which may be right-to-left. */
const LEFT_TO_RIGHT_MARK = '\u200e';

/** "Read 20 pages · Every day". A title that only repeats the word is omitted. */
export function formatPosterCaption({ title, word }: Habit, scheduleText: string): string {
  return title === word ? scheduleText : `${LEFT_TO_RIGHT_MARK}${title} · ${scheduleText}`;
}

/** "Paused" or "Paused until 18 Jan" */
export function formatPause(resumeDate: LocalDate | null): string {
  return resumeDate === null ? 'Paused' : `Paused until ${formatShortDate(resumeDate)}`;
}

/** "5 of 6 done in the last 7 days". An open card is not counted. */
export function formatRecentOutcomes(outcomes: DayOutcome[]): string {
  const period = `in the last ${outcomes.length} days`;
  const finalOutcomes = outcomes.filter(
    (outcome) => outcome !== 'unscheduled' && outcome !== 'open',
  );
  if (finalOutcomes.length === 0) return `Nothing recorded ${period}`;

  const doneCount = finalOutcomes.filter((outcome) => outcome === 'done').length;
  return `${doneCount} of ${finalOutcomes.length} done ${period}`;
}

/** Returns the state of the habit on `date`, which is one of the last seven dates. */
export function formatDayState(summary: HabitSummary, date: LocalDate, today: LocalDate): string {
  const outcome = getRecentOutcome(summary, date, today);
  if (outcome === 'done') return 'Done';
  if (outcome === 'open') return summary.card.state === 'skipped' ? 'Skipped' : 'To do';
  if (outcome !== 'unscheduled') return 'Missed';

  const { schedule } = summary;
  if (!hasStarted(schedule, date)) return 'Not started';
  return schedule.pauses.some((period) => includesDate(period, date)) ? 'Paused' : 'Rest day';
}
