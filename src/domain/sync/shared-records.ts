import type { Catalog } from '../catalog';
import { removeHabitCards, type MonthHistory } from '../month-history';
import { RING_KINDS } from '../records';

/** A ring habit's id is its kind. */
const RING_HABIT_IDS = new Set<string>(RING_KINDS);

/** Removes the records that stay on the device: ring habits and the pauses of the Pro gate. */
export function getSharedCatalog(catalog: Catalog): Catalog {
  return {
    ...catalog,
    habits: catalog.habits.filter((habit) => habit.kind === 'manual'),
    scheduleEntries: catalog.scheduleEntries.filter((entry) => !RING_HABIT_IDS.has(entry.habitId)),
    pausePeriods: catalog.pausePeriods.filter(
      (period) => period.cause !== 'proGate' && !RING_HABIT_IDS.has(period.habitId),
    ),
    tombstones: catalog.tombstones.filter((tombstone) => !RING_HABIT_IDS.has(tombstone.recordId)),
  };
}

/** Removes the cards of ring habits, which derive from health data. */
export function getSharedMonth(history: MonthHistory): MonthHistory {
  return removeHabitCards(history, RING_HABIT_IDS);
}
