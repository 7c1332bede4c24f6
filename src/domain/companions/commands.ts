import * as v from 'valibot';

import { MS_PER_DAY, MS_PER_MINUTE, toDayNumber } from '../dates';
import type { DayCard } from '../records';
import { cardCommandSchema, type CardCommand } from './protocol';

export const cardCommandJsonSchema = v.pipe(v.string(), v.parseJson(), cardCommandSchema);

/** Returns whether the watch created `command` after the midnight that closed its date. */
export function isCreatedAfterMidnight(command: CardCommand): boolean {
  const wallClockMs = command.createdAt + command.utcOffsetMinutes * MS_PER_MINUTE;
  return Math.floor(wallClockMs / MS_PER_DAY) > toDayNumber(command.date);
}

/**
 * Returns whether `card` holds the result of `command` or of a later edit. As in the sync merge,
 * a later skip does not cancel a completion.
 */
export function isSuperseded(command: CardCommand, card: DayCard | undefined): boolean {
  if (!card) return false;

  const skippedAt = command.action === 'skip' ? (card.skippedAt ?? 0) : 0;
  return Math.max(card.updatedAt, skippedAt) >= command.createdAt;
}
