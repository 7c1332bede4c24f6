import {
  PROTOCOL_VERSION,
  type CompanionCard,
  type CompanionDay,
  type CompanionPoster,
  type CompanionSnapshot,
} from '@/domain/companions/protocol';
import { addDays, listDates, type LocalDate } from '@/domain/dates';
import type { Deck } from '@/domain/deck';
import { getDeckStatus } from '@/domain/deck-status';
import { getHeadlineWord } from '@/domain/lines/headline-word';
import type { Habit } from '@/domain/records';
import { isScheduled } from '@/domain/schedule';
import { formatCount } from '@/formatting/count-text';
import { formatWeekday } from '@/formatting/date-text';

import type { AppState } from './app-state';
import { selectPersonalWord } from './line-selectors';
import { selectDeck, selectHabitSummaries, selectIsPro } from './selectors';

const FUTURE_DAY_COUNT = 7;

/** Keeps a snapshot below the 100 KB limit of a Wear OS data item. */
const MAX_CARDS_PER_DAY = 20;

const NOTICES = {
  onboarding: { sceneId: 'trail', word: 'Hello', title: 'Set up Sundeck on your phone' },
  noHabits: { sceneId: 'balloons', word: 'Begin', title: 'Add a habit on your phone' },
  restDay: { sceneId: 'lake', word: 'Rest', title: 'Nothing is due today' },
  allDone: { sceneId: 'summit', word: 'Done', title: 'That was every card' },
  closed: { sceneId: 'dunes', word: 'Closed', title: 'See you tomorrow' },
  moreCards: { sceneId: 'coast', word: 'More', title: 'Open Sundeck on your phone' },
  locked: { sceneId: 'aurora', word: 'Pro', title: 'Unlock cards in the phone app' },
} satisfies Record<string, CompanionPoster>;

/** Holds only the word, title and scene of a card: never its line, person, reason or step count. */
export function buildCompanionSnapshot(state: AppState): CompanionSnapshot {
  const futureDates = listDates(addDays(state.today, 1), addDays(state.today, FUTURE_DAY_COUNT));
  const decks = [selectDeck(state), ...futureDates.map((date) => buildFutureDeck(state, date))];
  return {
    version: PROTOCOL_VERSION,
    lockNotice: getLockNotice(state),
    days: decks.map((deck) => buildDay(state, deck)),
  };
}

function buildFutureDeck(state: AppState, date: LocalDate): Deck {
  const remaining = selectHabitSummaries(state).filter(({ schedule }) =>
    isScheduled(schedule, date),
  );
  return { date, isClosed: false, remaining, completed: [], dueCount: remaining.length };
}

function buildDay(state: AppState, deck: Deck): CompanionDay {
  const { date, isClosed, remaining } = deck;
  const cardLimit = selectIsPro(state) && !isClosed ? MAX_CARDS_PER_DAY : 0;
  const personalWord = selectPersonalWord(state);
  const cards = remaining
    .slice(0, cardLimit)
    .map(({ habit }) => buildCard(habit, getHeadlineWord(habit, date, personalWord)));
  return {
    date,
    weekday: formatWeekday(date),
    doneCount: deck.completed.length,
    dueCount: deck.dueCount,
    captions: Array.from({ length: cards.length + 1 }, (_, queuedDoneCount) =>
      formatCaption(deck, remaining.length - queuedDoneCount),
    ),
    cards,
    notice: getDayNotice(state, deck),
  };
}

function buildCard({ id, kind, sceneId, title }: Habit, word: string): CompanionCard {
  return { habitId: id, isRing: kind !== 'manual', poster: { sceneId, word, title } };
}

function formatCaption({ isClosed, dueCount }: Deck, remainingCount: number): string {
  if (dueCount === 0) return 'Nothing due';
  if (remainingCount === 0) return 'All done';
  return isClosed ? 'Day closed' : `${formatCount(remainingCount, 'card')} to go`;
}

function getLockNotice(state: AppState): CompanionPoster | null {
  if (!state.catalog.profile) return NOTICES.onboarding;
  return selectIsPro(state) ? null : NOTICES.locked;
}

function getDayNotice(state: AppState, deck: Deck): CompanionPoster {
  if (!state.catalog.profile) return NOTICES.onboarding;

  switch (getDeckStatus(deck, selectHabitSummaries(state))) {
    case 'noHabits':
      return NOTICES.noHabits;
    case 'allPaused':
    case 'restDay':
      return NOTICES.restDay;
    case 'closed':
      return NOTICES.closed;
    case 'inProgress':
    case 'finished':
      return deck.remaining.length > MAX_CARDS_PER_DAY ? NOTICES.moreCards : NOTICES.allDone;
  }
}
