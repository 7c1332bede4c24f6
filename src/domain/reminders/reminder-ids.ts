import { isLocalDate } from '../dates';
import type { CardKey } from '../month-history';

/** A card has one reminder, so scheduling it again replaces the earlier request. */
export function getReminderId({ habitId, date }: CardKey): string {
  return `${habitId}:${date}`;
}

/** Returns null for an id that `getReminderId` did not create. */
export function parseReminderId(id: string): CardKey | null {
  const separatorIndex = id.lastIndexOf(':');
  const date = id.slice(separatorIndex + 1);
  if (separatorIndex < 1 || !isLocalDate(date)) return null;
  return { habitId: id.slice(0, separatorIndex), date };
}
