import {
  completeCard,
  moveCardToBack,
  overrideCard,
  PENDING_CARD,
  skipCard,
  UNDO_WINDOW_MS,
  type CardAction,
} from '@/domain/cards';
import { findRecord } from '@/domain/catalog';
import { addDays, getMonthKey, type LocalDate, type Timestamp } from '@/domain/dates';
import { getNextSkippedAt } from '@/domain/deck';
import { getNextUpdatedAt } from '@/domain/edit-time';
import { omitGatePauseStartingOn } from '@/domain/free-limit';
import { canReadMetric } from '@/domain/health/health-state';
import {
  getCard,
  getDay,
  setCard,
  setDay,
  type CardKey,
  type MonthHistory,
} from '@/domain/month-history';
import { getDayOutcome } from '@/domain/outcomes';
import type { DayCard, Habit } from '@/domain/records';
import type { HabitSchedule } from '@/domain/schedule';

import { getLoadedMonth, loadMonth } from './month-loading';
import { updateMonth } from './record-writes';
import type { Runtime } from './runtime';
import { selectIsDayClosed, selectIsPro, selectSchedule } from './selectors';

export interface CardActionRequest extends CardKey {
  action: CardAction;
  /** When the user acted. Defaults to now; an action on the watch arrives later. */
  createdAt?: Timestamp;
}

/** Every result except `applied` leaves the card unchanged. */
export type CardActionResult = 'applied' | 'notDue' | 'alreadyDone' | 'dayClosed' | 'ringNotMet';

/**
 * Completes or skips the card of `habitId` on `date`. Swipes, buttons, screen readers,
 * notifications and the watch all call it. It resolves when the write is queued.
 */
export async function applyCardAction(
  runtime: Runtime,
  request: CardActionRequest,
): Promise<CardActionResult> {
  const { habitId, date, action } = request;
  const month = getMonthKey(date);
  await loadMonth(runtime, month);

  const state = runtime.store.getState();
  const now = runtime.services.clock.getTimestamp();
  const actedAt = request.createdAt ?? now;
  const history = getLoadedMonth(runtime, month);
  // A launch can close the Pro gate before it applies that day's watch or notification action.
  const schedule = omitGatePauseStartingOn(selectSchedule(state, habitId), date);
  const habit = findDueHabit(runtime, request, schedule);
  const previousCard = getCard(history, request);

  if (!habit) return 'notDue';
  if (previousCard?.state === 'done') return 'alreadyDone';
  if (isAfterClose(request, history)) return 'dayClosed';
  if (action === 'done' && habit.kind !== 'manual') return 'ringNotMet';

  const isUnreadableRing = habit.kind !== 'manual' && !canReadMetric(state.health, habit.kind);
  const deferCard = isUnreadableRing ? moveCardToBack : skipCard;
  const card =
    action === 'done'
      ? completeCard(previousCard ?? PENDING_CARD, actedAt)
      : deferCard(previousCard ?? PENDING_CARD, getNextSkippedAt(history, date, actedAt));

  // Undo must not revert a watch swipe from hours ago, possibly of a card that Today does not show.
  if (now - actedAt < UNDO_WINDOW_MS) {
    const previousFrontHabitId = state.frontHabitId;
    const expiresAt = now + UNDO_WINDOW_MS;
    const undo = { habitId, date, action, previousCard, previousFrontHabitId, expiresAt };
    runtime.store.setState({ undo, frontHabitId: null });
  } else {
    discardUndo(runtime, request);
  }
  saveCard(runtime, request, card);
  return 'applied';
}

/** Restores the exact card from before the latest action, and reopens a day closed since. */
export function undoCardAction(runtime: Runtime): void {
  const { undo } = runtime.store.getState();
  if (!undo) return;

  if (runtime.services.clock.getTimestamp() < undo.expiresAt) {
    runtime.store.setState({ frontHabitId: undo.previousFrontHabitId });
    saveCard(runtime, undo, undo.previousCard);
    if (selectIsDayClosed(runtime.store.getState())) reopenDay(runtime);
  }
  runtime.store.setState({ undo: null });
}

/** Call before an edit that has no Undo, or undoing the card's earlier action would revert it. */
export function discardUndo({ store }: Runtime, { habitId, date }: CardKey): void {
  const { undo } = store.getState();
  if (undo?.habitId === habitId && undo.date === date) store.setState({ undo: null });
}

/** Everyone can correct today and yesterday. Pro can correct any earlier date too. */
function canCorrectDate(date: LocalDate, today: LocalDate, isPro: boolean): boolean {
  return date <= today && (isPro || date >= addDays(today, -1));
}

/** Marks a manual habit's due card done or not done. Returns whether that was allowed. */
export async function correctCard(
  runtime: Runtime,
  cardKey: CardKey,
  isDone: boolean,
): Promise<boolean> {
  const month = getMonthKey(cardKey.date);
  await loadMonth(runtime, month);

  const state = runtime.store.getState();
  const schedule = selectSchedule(state, cardKey.habitId);
  const isManual = findDueHabit(runtime, cardKey, schedule)?.kind === 'manual';
  if (!isManual || !canCorrectDate(cardKey.date, state.today, selectIsPro(state))) return false;

  const card = getCard(getLoadedMonth(runtime, month), cardKey) ?? PENDING_CARD;
  if (isDone !== (card.state === 'done')) {
    discardUndo(runtime, cardKey);
    saveCard(runtime, cardKey, overrideCard(card, isDone, runtime.services.clock.getTimestamp()));
  }
  return true;
}

/** Closes today. Its unfinished cards count as missed until it is reopened. */
export function closeDay(runtime: Runtime, closedAt = runtime.services.clock.getTimestamp()): void {
  setClosedAt(runtime, closedAt);
}

export function reopenDay(runtime: Runtime): void {
  setClosedAt(runtime, null);
}

function setClosedAt(runtime: Runtime, closedAt: Timestamp | null): void {
  const { today } = runtime.store.getState();
  const now = runtime.services.clock.getTimestamp();
  updateMonth(runtime, getMonthKey(today), (history) => {
    const updatedAt = getNextUpdatedAt(getDay(history, today), now);
    return setDay(history, today, { closed: closedAt !== null, closedAt, updatedAt });
  });
}

function isAfterClose({ date, createdAt }: CardActionRequest, history: MonthHistory): boolean {
  const closedAt = getDay(history, date)?.closedAt ?? null;
  return closedAt !== null && (createdAt === undefined || createdAt >= closedAt);
}

/** Returns the habit of `cardKey` when it has a card on that date. The month must be loaded. */
function findDueHabit(
  runtime: Runtime,
  cardKey: CardKey,
  schedule: HabitSchedule,
): Habit | undefined {
  const { habitId, date } = cardKey;
  const state = runtime.store.getState();
  const card = getCard(getLoadedMonth(runtime, getMonthKey(date)), cardKey);
  const isDue = date <= state.today && getDayOutcome(schedule, card, date, null) !== 'unscheduled';
  return isDue ? findRecord(state.catalog.habits, habitId) : undefined;
}

function saveCard(runtime: Runtime, cardKey: CardKey, card: DayCard | undefined): void {
  updateMonth(runtime, getMonthKey(cardKey.date), (history) => setCard(history, cardKey, card));
}
