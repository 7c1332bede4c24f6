import type { Timestamp } from '@/domain/dates';
import { createZoneConverter } from '@/domain/time-zones';

import { closeDay } from './deck-actions';
import type { Runtime } from './runtime';
import { selectDeck } from './selectors';

/**
 * Closes the day when its last card was done before the phone was folded at `foldedAt`. A fold on
 * an earlier date changes nothing, because midnight has closed that date.
 */
export function closeDayOnFold(runtime: Runtime, foldedAt: Timestamp): void {
  const state = runtime.store.getState();
  const deck = selectDeck(state);
  const foldDate = createZoneConverter(state.timeZone).getLocalDate(foldedAt);
  if (deck.isClosed || deck.dueCount === 0 || foldDate !== deck.date) return;

  // The watch or another device can finish a card between the fold and its delivery on resume.
  const wasDeckEmpty =
    deck.remaining.length === 0 &&
    deck.completed.every(({ card }) => (card.completedAt ?? card.updatedAt) <= foldedAt);
  if (wasDeckEmpty) closeDay(runtime, foldedAt);
}
