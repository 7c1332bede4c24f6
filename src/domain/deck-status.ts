import type { LocalDate } from './dates';
import type { Deck } from './deck';
import type { HabitSummary } from './habit-summary';
import { findNextDueDate, isScheduled, type HabitSchedule } from './schedule';

/** The last three are the reasons for a day without cards. */
export type DeckStatus =
  'inProgress' | 'finished' | 'closed' | 'noHabits' | 'allPaused' | 'restDay';

export interface NextDeck {
  date: LocalDate;
  cardCount: number;
}

export function getDeckStatus(deck: Deck, summaries: HabitSummary[]): DeckStatus {
  if (deck.dueCount === 0) {
    if (summaries.some(({ status }) => status === 'active')) return 'restDay';
    return summaries.some(({ status }) => status === 'paused') ? 'allPaused' : 'noHabits';
  }
  if (deck.isClosed) return 'closed';
  return deck.remaining.length > 0 ? 'inProgress' : 'finished';
}

/** Returns the first deck after `today` that has a card, or null when no habit becomes due. */
export function findNextDeck(schedules: HabitSchedule[], today: LocalDate): NextDeck | null {
  const date = findNextDueDate(schedules, today);
  if (date === null) return null;
  return { date, cardCount: schedules.filter((schedule) => isScheduled(schedule, date)).length };
}
