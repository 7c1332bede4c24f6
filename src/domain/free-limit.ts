import type { Catalog } from './catalog';
import type { LocalDate } from './dates';
import type { EditTime } from './edit-time';
import { sortHabits } from './habits';
import type { Habit } from './records';
import { getHabitIdsWithOpenPause, type HabitSchedule } from './schedule';
import { endPause, startPause } from './schedule-edits';

export const FREE_HABIT_LIMIT = 4;

/** Returns the habits that count toward the limit: manual and not archived, paused or not. */
function listCountedHabits(catalog: Catalog): Habit[] {
  const archivedIds = getHabitIdsWithOpenPause(catalog, 'archive');
  return catalog.habits.filter((habit) => habit.kind === 'manual' && !archivedIds.has(habit.id));
}

export function canAddHabit(catalog: Catalog, isPro: boolean): boolean {
  return isPro || listCountedHabits(catalog).length < FREE_HABIT_LIMIT;
}

function listProOnlyHabits(catalog: Catalog): Habit[] {
  const extraHabits = sortHabits(listCountedHabits(catalog)).slice(FREE_HABIT_LIMIT);
  return [...extraHabits, ...catalog.habits.filter((habit) => habit.kind !== 'manual')];
}

/**
 * Opens a `proGate` pause for each habit that needs Pro while the gate is closed, and ends the
 * others. Returns `catalog` itself when its pauses already match the gate.
 */
export function applyProGate(catalog: Catalog, isPro: boolean, time: EditTime): Catalog {
  const gatedIds = getHabitIdsWithOpenPause(catalog, 'proGate');
  const requiredIds = new Set(isPro ? [] : listProOnlyHabits(catalog).map((habit) => habit.id));

  let result = catalog;
  for (const habitId of requiredIds) {
    if (gatedIds.has(habitId)) continue;
    result = startPause(result, { habitId, cause: 'proGate', toDate: null }, time);
  }
  for (const habitId of gatedIds) {
    if (requiredIds.has(habitId)) continue;
    result = endPause(result, { habitId, cause: 'proGate' }, time);
  }
  return result === catalog ? catalog : removeEmptyGatePauses(result);
}

/** Returns `schedule` as it was early on `date`, before the Pro gate closed on that date. */
export function omitGatePauseStartingOn(schedule: HabitSchedule, date: LocalDate): HabitSchedule {
  const pauses = schedule.pauses.filter(
    ({ cause, fromDate }) => cause !== 'proGate' || fromDate !== date,
  );
  return { ...schedule, pauses };
}

/** `proGate` pauses are not synced, so one that covers no date has no merge to win. */
function removeEmptyGatePauses(catalog: Catalog): Catalog {
  const pausePeriods = catalog.pausePeriods.filter(
    ({ cause, fromDate, toDate }) => cause !== 'proGate' || toDate === null || toDate > fromDate,
  );
  return { ...catalog, pausePeriods };
}
