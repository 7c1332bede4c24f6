import { compareText } from '../compare-text';
import type { Habit } from '../records';
import { normalizeText } from '../text-fields';

// A CSV file identifies a habit by its name alone. A name can be longer than a title.

/** Returns `text` on one line, without control characters and with composed accents. */
export function normalizeName(text: string): string {
  return normalizeText(text.normalize('NFC').replace(/\p{Cc}/gu, ' '));
}

/** Names with the same key belong to the same habit. */
export function getNameKey(name: string): string {
  return normalizeName(name).toLowerCase();
}

/** Returns `name`, or `name (2)` and so on when its key is taken, and adds the key to `usedKeys`. */
export function reserveUniqueName(name: string, usedKeys: Set<string>): string {
  let uniqueName = name;
  for (let suffix = 2; usedKeys.has(getNameKey(uniqueName)); suffix += 1) {
    uniqueName = `${name} (${suffix})`;
  }
  usedKeys.add(getNameKey(uniqueName));
  return uniqueName;
}

/**
 * Returns each manual habit's unique name by id. Of habits with equal titles, the oldest has no
 * suffix. A ring habit has no name, because only health data may complete its cards.
 */
export function getUniqueNames(habits: Habit[]): Map<string, string> {
  const usedKeys = new Set<string>();
  const habitsByAge = habits
    .filter((habit) => habit.kind === 'manual')
    .sort((left, right) => left.createdAt - right.createdAt || compareText(left.id, right.id));
  return new Map(habitsByAge.map(({ id, title }) => [id, reserveUniqueName(title, usedKeys)]));
}
