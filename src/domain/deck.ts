import type { LocalDate, Timestamp } from './dates';
import type { HabitSummary } from './habit-summary';
import { getCard, type MonthHistory } from './month-history';

export interface Deck {
  date: LocalDate;
  isClosed: boolean;
  /** Unfinished cards, top card first. On a closed day they are the missed cards. */
  remaining: HabitSummary[];
  /** Finished cards in order of completion. */
  completed: HabitSummary[];
  dueCount: number;
}

/**
 * `summaries` are in habit order. The card of `frontHabitId` comes first, and skipped cards follow
 * the others in the order of their skips.
 */
export function buildDeck(
  summaries: HabitSummary[],
  date: LocalDate,
  isClosed: boolean,
  frontHabitId: string | null,
): Deck {
  function getSortKey({ habit, card }: HabitSummary): number {
    return habit.id === frontHabitId ? -1 : (card.skippedAt ?? 0);
  }

  const due = summaries.filter((summary) => summary.outcome !== 'unscheduled');
  const remaining = due
    .filter((summary) => summary.outcome !== 'done')
    .sort((left, right) => getSortKey(left) - getSortKey(right));
  const completed = due
    .filter((summary) => summary.outcome === 'done')
    .sort((left, right) => left.card.updatedAt - right.card.updatedAt);
  return { date, isClosed, remaining, completed, dueCount: due.length };
}

/** Returns a `skippedAt` that is behind every card of `date`, also when the clock moved back. */
export function getNextSkippedAt(
  history: MonthHistory,
  date: LocalDate,
  now: Timestamp,
): Timestamp {
  return Object.keys(history.cards).reduce((skippedAt, habitId) => {
    const card = getCard(history, { habitId, date });
    return Math.max(skippedAt, (card?.skippedAt ?? 0) + 1);
  }, now);
}
