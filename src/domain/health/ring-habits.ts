import type { Catalog } from '../catalog';
import type { EditTime } from '../edit-time';
import { addHabit } from '../habits';
import { RING_KINDS, type Habit, type RingKind } from '../records';
import { getHabitIdsWithOpenPause } from '../schedule';
import { endPause, startPause } from '../schedule-edits';
import { EVERY_DAY } from '../weekdays';

/** The poster of each ring habit. A ring habit's id is its kind. */
export const RING_POSTERS: Record<RingKind, Pick<Habit, 'title' | 'word' | 'sceneId'>> = {
  ring_move: { title: 'Move ring', word: 'Move', sceneId: 'coast' },
  ring_exercise: { title: 'Exercise ring', word: 'Exercise', sceneId: 'summit' },
  ring_stand: { title: 'Stand ring', word: 'Stand', sceneId: 'balloons' },
};

/**
 * Gives each of `enabledRings` an active habit, and archives the habits of the other rings, which
 * keeps their streaks. Returns `catalog` itself when it already matches.
 */
export function applyEnabledRings(
  catalog: Catalog,
  enabledRings: RingKind[],
  time: EditTime,
): Catalog {
  return RING_KINDS.reduce(
    (result, kind) =>
      enabledRings.includes(kind)
        ? activateRingHabit(result, kind, time)
        : archiveRingHabit(result, kind, time),
    catalog,
  );
}

export function findRingHabit(catalog: Catalog, kind: RingKind): Habit | undefined {
  return catalog.habits.find((habit) => habit.kind === kind);
}

function activateRingHabit(catalog: Catalog, kind: RingKind, time: EditTime): Catalog {
  const habit = findRingHabit(catalog, kind);
  if (!habit) {
    const defaults = { weekdays: EVERY_DAY, reminderTime: null, personId: null, reason: null };
    return addHabit(catalog, { id: kind, kind, ...RING_POSTERS[kind], ...defaults }, time);
  }
  if (!isArchived(catalog, habit.id)) return catalog;
  return endPause(catalog, { habitId: habit.id, cause: 'archive' }, time);
}

function archiveRingHabit(catalog: Catalog, kind: RingKind, time: EditTime): Catalog {
  const habit = findRingHabit(catalog, kind);
  if (!habit || isArchived(catalog, habit.id)) return catalog;
  return startPause(catalog, { habitId: habit.id, cause: 'archive', toDate: null }, time);
}

function isArchived(catalog: Catalog, habitId: string): boolean {
  return getHabitIdsWithOpenPause(catalog, 'archive').has(habitId);
}
