import type { CardAction } from '@/domain/cards';
import type { Deck } from '@/domain/deck';
import type { HabitSummary } from '@/domain/habit-summary';

export const VISIBLE_CARD_COUNT = 2;

/** How the top of the stack changed between two decks. */
export interface DeckTransition {
  /** The previous top card, when it was finished or skipped. */
  exit: { summary: HabitSummary; action: CardAction } | null;
  /** The action that the new top card returns from: after Undo, or as the only skipped card. */
  returnAction: CardAction | null;
}

export interface StackCard {
  key: string;
  summary: HabitSummary;
  /** 0 for the top card and for an exiting card, 1 for the next card. */
  depth: number;
  exitAction: CardAction | null;
  returnAction: CardAction | null;
}

export function getTopCard(deck: Deck): HabitSummary | undefined {
  return deck.isClosed ? undefined : deck.remaining[0];
}

export function isTopCard({ depth, exitAction }: StackCard): boolean {
  return depth === 0 && exitAction === null;
}

/** Changes whenever the buttons under the stack act on something else. */
export function getTopKey(deck: Deck): string {
  const topCard = getTopCard(deck);
  return topCard ? getStackKey(deck, topCard) : `${deck.date}:${deck.isClosed}`;
}

/**
 * Returns null when the top of the stack is unchanged. It compares decks rather than observing
 * gestures, so a button, the watch and a met ring animate like a swipe.
 */
export function getDeckTransition(previousDeck: Deck, deck: Deck): DeckTransition | null {
  if (getTopKey(previousDeck) === getTopKey(deck)) return null;
  if (previousDeck.date !== deck.date) return { exit: null, returnAction: null };

  const previousTop = getTopCard(previousDeck);
  const exitAction = previousTop && findAction(previousTop, deck);
  const exit = exitAction ? { summary: previousTop, action: exitAction } : null;

  const top = getTopCard(deck);
  if (!top) return { exit, returnAction: null };
  const isOnlyCard = exit?.summary.habit.id === top.habit.id;
  return { exit, returnAction: isOnlyCard ? 'skip' : findAction(top, previousDeck) };
}

/**
 * Returns the mounted cards in painting order, so the frontmost is last. An exiting card counts as
 * one of them: drawing a new poster during its exit would drop frames.
 */
export function listStackCards(deck: Deck, transition: DeckTransition | null): StackCard[] {
  function createCard(summary: HabitSummary, depth: number): StackCard {
    const returnAction = summary === getTopCard(deck) ? (transition?.returnAction ?? null) : null;
    return { key: getStackKey(deck, summary), summary, depth, exitAction: null, returnAction };
  }

  const cards = deck.isClosed ? [] : deck.remaining.map(createCard);
  if (transition?.exit) {
    cards.unshift({
      ...createCard(transition.exit.summary, 0),
      exitAction: transition.exit.action,
    });
  }
  return cards.slice(0, VISIBLE_CARD_COUNT).reverse();
}

/**
 * A skip changes the key, so one view exits while another joins the back of the stack. A new date
 * changes it too, which unmounts a card that is being dragged at midnight.
 */
function getStackKey(deck: Deck, { habit, card }: HabitSummary): string {
  return `${deck.date}:${habit.id}:${card.skippedAt}`;
}

/** Returns the action that turns the card of `summary` into the same habit's card in `deck`. */
function findAction({ habit, card }: HabitSummary, deck: Deck): CardAction | null {
  if (deck.completed.some((summary) => summary.habit.id === habit.id)) return 'done';

  const deckCard = deck.remaining.find((summary) => summary.habit.id === habit.id)?.card;
  return (deckCard?.skippedAt ?? 0) > (card.skippedAt ?? 0) ? 'skip' : null;
}
