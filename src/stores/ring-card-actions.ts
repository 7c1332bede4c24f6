import { completeCard, moveCardToBack, overrideCard, PENDING_CARD } from '@/domain/cards';
import { getMonthKey, type LocalDate } from '@/domain/dates';
import { getNextSkippedAt } from '@/domain/deck';
import { canReadMetric, listEnabledRings } from '@/domain/health/health-state';
import { applyEnabledRings, findRingHabit } from '@/domain/health/ring-habits';
import { isRingMet, type HealthSnapshot } from '@/domain/health/snapshot';
import { getCard, getDay, setCard, type CardKey } from '@/domain/month-history';
import { getDayOutcome } from '@/domain/outcomes';
import { RING_KINDS, type DayCard, type RingKind } from '@/domain/records';

import { discardUndo } from './deck-actions';
import { getLoadedMonth, loadMonth } from './month-loading';
import { updateCatalog, updateMonth } from './record-writes';
import type { Runtime } from './runtime';
import { selectSchedule } from './selectors';

interface RingCard extends CardKey {
  kind: RingKind;
  card: DayCard;
}

/** Makes the ring habits match the health settings. */
export function updateRingHabits(runtime: Runtime): void {
  const enabledRings = listEnabledRings(runtime.store.getState().health);
  updateCatalog(runtime, (catalog, time) => applyEnabledRings(catalog, enabledRings, time));
}

export async function hasUnfinishedRingCard(runtime: Runtime, date: LocalDate): Promise<boolean> {
  await loadMonth(runtime, getMonthKey(date));
  return listUnfinishedRingCards(runtime, date).length > 0;
}

/** Completes the cards of the snapshot's own date whose ring is met. */
export async function completeMetRings(runtime: Runtime, snapshot: HealthSnapshot): Promise<void> {
  const { date, fetchedAt } = snapshot;
  await loadMonth(runtime, getMonthKey(date));

  const isToday = date === runtime.store.getState().today;
  for (const ringCard of listUnfinishedRingCards(runtime, date)) {
    if (!isRingMet(snapshot, ringCard.kind)) continue;

    const card = isToday
      ? completeCard(ringCard.card, fetchedAt)
      : overrideCard(ringCard.card, true, fetchedAt);
    discardUndo(runtime, ringCard);
    updateMonth(runtime, getMonthKey(date), (history) => setCard(history, ringCard, card));
  }
}

/** Skips each of today's pending ring cards that has no permission. `skipCount` is unchanged. */
export function skipUnreadableRingCards(runtime: Runtime): void {
  const { health, today } = runtime.store.getState();
  const now = runtime.services.clock.getTimestamp();
  for (const ringCard of listUnfinishedRingCards(runtime, today)) {
    if (ringCard.card.state !== 'pending' || canReadMetric(health, ringCard.kind)) continue;

    updateMonth(runtime, getMonthKey(today), (history) => {
      const card = moveCardToBack(ringCard.card, getNextSkippedAt(history, today, now));
      return setCard(history, ringCard, card);
    });
  }
}

/** A date that the user closed has none. The month must be loaded. */
function listUnfinishedRingCards(runtime: Runtime, date: LocalDate): RingCard[] {
  const state = runtime.store.getState();
  const history = getLoadedMonth(runtime, getMonthKey(date));
  if (getDay(history, date)?.closed) return [];

  return RING_KINDS.flatMap((kind) => {
    const habitId = findRingHabit(state.catalog, kind)?.id;
    if (habitId === undefined) return [];

    const schedule = selectSchedule(state, habitId);
    const card = getCard(history, { habitId, date }) ?? PENDING_CARD;
    const isUnfinished = getDayOutcome(schedule, card, date, date) === 'open';
    return isUnfinished ? [{ habitId, date, kind, card }] : [];
  });
}
