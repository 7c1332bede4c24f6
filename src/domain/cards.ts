import type { Timestamp } from './dates';
import { getNextUpdatedAt } from './edit-time';
import type { DayCard } from './records';

export const CARD_ACTIONS = ['done', 'skip'] as const;

export type CardAction = (typeof CARD_ACTIONS)[number];

export const UNDO_WINDOW_MS = 5000;

/** The card of a due habit before any action. It is never stored. */
export const PENDING_CARD: DayCard = {
  state: 'pending',
  skipCount: 0,
  skippedAt: null,
  completedAt: null,
  updatedAt: 0,
};

export function completeCard(card: DayCard, completedAt: Timestamp): DayCard {
  return { ...card, state: 'done', completedAt, updatedAt: getNextUpdatedAt(card, completedAt) };
}

/** Advances `updatedAt` by only 1, so that a completion on another device wins the merge. */
export function moveCardToBack(card: DayCard, skippedAt: Timestamp): DayCard {
  return { ...card, state: 'skipped', skippedAt, updatedAt: card.updatedAt + 1 };
}

export function skipCard(card: DayCard, skippedAt: Timestamp): DayCard {
  return { ...moveCardToBack(card, skippedAt), skipCount: card.skipCount + 1 };
}

/** Marks a card done or not done after the fact, when the time of completion is unknown. */
export function overrideCard(card: DayCard, isDone: boolean, now: Timestamp): DayCard {
  const unfinishedState = card.skipCount > 0 ? 'skipped' : 'pending';
  return {
    ...card,
    state: isDone ? 'done' : unfinishedState,
    completedAt: null,
    updatedAt: getNextUpdatedAt(card, now),
  };
}
