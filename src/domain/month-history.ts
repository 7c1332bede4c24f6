import * as v from 'valibot';

import { getDayOfMonth, type LocalDate } from './dates';
import { dayCardSchema, daySchema, idSchema, type Day, type DayCard } from './records';

const DAY_KEYS = new Set<unknown>(Array.from({ length: 31 }, (_, index) => String(index + 1)));

const dayKeySchema = v.custom<string>((key) => DAY_KEYS.has(key), 'Expected a day from 1 to 31');

/** One month's records: `cards[habitId][dayOfMonth]` and `days[dayOfMonth]`. */
export const monthHistorySchema = v.object({
  cards: v.record(idSchema, v.record(dayKeySchema, dayCardSchema)),
  days: v.record(dayKeySchema, daySchema),
});

export type MonthHistory = v.InferOutput<typeof monthHistorySchema>;

/** One habit's stored cards in one month, by day of the month. */
export type CardsByDay = MonthHistory['cards'][string];

export const EMPTY_MONTH: MonthHistory = { cards: {}, days: {} };

/** Identifies a card. */
export interface CardKey {
  habitId: string;
  date: LocalDate;
}

/** Returns the stored card, or undefined when no action has touched it. */
export function getCard(history: MonthHistory, { habitId, date }: CardKey): DayCard | undefined {
  return history.cards[habitId]?.[getDayOfMonth(date)];
}

/** Returns `history` with `card` stored, or with the card removed when `card` is undefined. */
export function setCard(
  history: MonthHistory,
  { habitId, date }: CardKey,
  card: DayCard | undefined,
): MonthHistory {
  const cardsByDay = { ...history.cards[habitId] };
  if (card) cardsByDay[getDayOfMonth(date)] = card;
  else delete cardsByDay[getDayOfMonth(date)];

  const cards = { ...history.cards, [habitId]: cardsByDay };
  if (Object.keys(cardsByDay).length === 0) delete cards[habitId];
  return { ...history, cards };
}

export function getDay(history: MonthHistory, date: LocalDate): Day | undefined {
  return history.days[getDayOfMonth(date)];
}

export function setDay(history: MonthHistory, date: LocalDate, day: Day): MonthHistory {
  return { ...history, days: { ...history.days, [getDayOfMonth(date)]: day } };
}

/** Returns `history` itself when it has no card of `habitIds`. */
export function removeHabitCards(history: MonthHistory, habitIds: Set<string>): MonthHistory {
  const entries = Object.entries(history.cards);
  const keptEntries = entries.filter(([habitId]) => !habitIds.has(habitId));
  if (keptEntries.length === entries.length) return history;
  return { ...history, cards: Object.fromEntries(keptEntries) };
}
