import { findRecord } from '../catalog';
import { hashText } from '../lines/seeded-random';
import type { Habit } from '../records';
import { getNameKey, getUniqueNames } from './habit-names';
import type { ImportedHabit, ImportedHistory } from './imported-history';

export interface HabitMatch {
  imported: ImportedHabit;
  habitId: string;
  /** The device's habit that receives the history. Undefined when the import adds a habit. */
  localHabit: Habit | undefined;
}

/** Matches each habit to the one that an earlier import created, or else to one of its name. */
export function matchHabits(history: ImportedHistory, localHabits: Habit[]): HabitMatch[] {
  const localIdsByKey = new Map(
    [...getUniqueNames(localHabits)].map(([habitId, name]) => [getNameKey(name), habitId]),
  );
  return history.habits.map((imported) => {
    const nameKey = getNameKey(imported.name);
    const derivedId = deriveHabitId(history.source, nameKey);
    const isImported = findRecord(localHabits, derivedId) !== undefined;
    const habitId = isImported ? derivedId : (localIdsByKey.get(nameKey) ?? derivedId);
    return { imported, habitId, localHabit: findRecord(localHabits, habitId) };
  });
}

/**
 * Returns the same id on every device and in every release. It is a 64-bit hash, because the id
 * outlives the habit in its tombstone and must not reveal the name.
 */
function deriveHabitId(source: ImportedHistory['source'], nameKey: string): string {
  const hashes = [1, 2].map((seed) => hashText(nameKey, seed).toString(16).padStart(8, '0'));
  return `${source}-${hashes.join('')}`;
}
