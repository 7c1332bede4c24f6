import type { CardAction } from '@/domain/cards';
import { addDays, type LocalDate } from '@/domain/dates';
import type { Deck } from '@/domain/deck';
import type { DeckStatus, NextDeck } from '@/domain/deck-status';
import type { HabitSummary } from '@/domain/habit-summary';
import type { RingProgress } from '@/domain/health/ring-progress';
import { formatCount, formatStreak } from '@/formatting/count-text';
import { formatDate, formatWeekday } from '@/formatting/date-text';

export const HINTS = {
  firstSkip: 'Skipped cards come back. Any left when the day ends count as missed.',
  ringRefused: 'This card finishes itself once your health data shows the ring is closed.',
  ringStillOpen: 'Checked just now. This ring isn’t closed yet.',
  healthUnreadable: 'Your health data couldn’t be read. Try again in a moment.',
};

/** A status in which the stack shows no card. */
export type IdleStatus = Exclude<DeckStatus, 'inProgress'>;

export interface StatusText {
  title: string;
  message: string;
}

/** "2 of 4 done" */
export function formatDoneCount(deck: Deck): string {
  return `${deck.completed.length} of ${deck.dueCount} done`;
}

/** "12-day streak", or null without a streak. */
export function describeStreak({ progress }: HabitSummary): string | null {
  return progress.streak > 0 ? formatStreak(progress.streak) : null;
}

/** Returns what a screen reader speaks for the top card. */
export function describeCard(
  summary: HabitSummary,
  line: string,
  ringProgress: RingProgress | null,
): string {
  const ringText = ringProgress && `${ringProgress.label}.`;
  return [`${summary.habit.title}.`, ringText, line, describeStreak(summary)]
    .filter(Boolean)
    .join(' ');
}

/** Returns the announcement of an action. `deck` is the deck after it. */
export function describeAction(title: string, action: CardAction, deck: Deck): string {
  const result =
    action === 'done' ? `${title} done. ${formatDoneCount(deck)}.` : `${title} skipped for now.`;
  const nextTitle = deck.remaining[0]?.habit.title;
  return nextTitle === undefined ? result : `${result} Next: ${nextTitle}.`;
}

export function describeCloseConsequence(missedCount: number): string {
  return `${formatCount(missedCount, 'card')} will count as missed. You can reopen the day until midnight.`;
}

export function getStatusText(
  status: IdleStatus,
  { deck, nextDeck, firstName }: { deck: Deck; nextDeck: NextDeck | null; firstName: string },
): StatusText {
  const nextDeckText = describeNextDeck(nextDeck, deck.date);
  const missedCount = deck.remaining.length;

  switch (status) {
    case 'noHabits':
      return {
        title: 'Your deck is empty',
        message: 'Add a habit and its card will be here on each day that you choose.',
      };
    case 'restDay':
      return { title: 'Nothing is due today', message: `Your streaks are safe.\n${nextDeckText}` };
    case 'allPaused':
      return { title: 'Everything is paused', message: `Your streaks are safe.\n${nextDeckText}` };
    case 'finished':
      return { title: `That’s the deck, ${firstName}.`, message: nextDeckText };
    case 'closed':
      return {
        title: 'The day is closed.',
        message:
          missedCount > 0
            ? `${formatCount(missedCount, 'card')} missed. You can reopen until midnight.`
            : nextDeckText,
      };
  }
}

function describeNextDeck(nextDeck: NextDeck | null, today: LocalDate): string {
  if (!nextDeck) return 'Cards return when you resume a habit.';

  const subject = formatCount(nextDeck.cardCount, 'card is', 'cards are');
  return `${subject} waiting for ${formatUpcomingDate(nextDeck.date, today)}.`;
}

function formatUpcomingDate(date: LocalDate, today: LocalDate): string {
  if (date === addDays(today, 1)) return 'tomorrow';
  return date < addDays(today, 7) ? formatWeekday(date) : formatDate(date);
}
