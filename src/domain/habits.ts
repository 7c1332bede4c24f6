import * as v from 'valibot';

import { upsertRecord, type Catalog } from './catalog';
import { compareText } from './compare-text';
import type { Timestamp } from './dates';
import { getNextUpdatedAt, type EditTime } from './edit-time';
import { habitSchema, weekdayMaskSchema, type Habit } from './records';
import { setWeekdays } from './schedule-edits';

/** What the user enters for a habit. The editor and the store action both validate with it. */
export const habitInputSchema = v.object({
  ...v.pick(habitSchema, ['title', 'word', 'sceneId', 'reminderTime', 'personId', 'reason'])
    .entries,
  weekdays: weekdayMaskSchema,
});

export type HabitInput = v.InferOutput<typeof habitInputSchema>;

type HabitChanges = Partial<Omit<Habit, 'id' | 'kind' | 'createdAt' | 'updatedAt'>>;

/** Orders by `sortOrder`. Habits that two devices added can share one, so ties are broken. */
export function sortHabits(habits: Habit[]): Habit[] {
  return [...habits].sort(
    (left, right) =>
      left.sortOrder - right.sortOrder ||
      left.createdAt - right.createdAt ||
      compareText(left.id, right.id),
  );
}

export function getNextSortOrder(habits: Habit[]): number {
  return habits.reduce((sortOrder, habit) => Math.max(sortOrder, habit.sortOrder + 1), 0);
}

/** Appends a habit that is scheduled from today. */
export function addHabit(
  catalog: Catalog,
  { weekdays, ...fields }: HabitInput & Pick<Habit, 'id' | 'kind'>,
  time: EditTime,
): Catalog {
  const habit = v.parse(habitSchema, {
    ...fields,
    sortOrder: getNextSortOrder(catalog.habits),
    createdAt: time.now,
    updatedAt: time.now,
  });
  return setWeekdays({ ...catalog, habits: [...catalog.habits, habit] }, habit.id, weekdays, time);
}

/** Keeps `updatedAt` when nothing differs, so that a no-op save cannot win a merge. */
export function editHabit(
  catalog: Catalog,
  habit: Habit,
  changes: HabitChanges,
  now: Timestamp,
): Catalog {
  const editedHabit = { ...habit, ...changes };
  if (JSON.stringify(editedHabit) === JSON.stringify(habit)) return catalog;

  const updatedAt = getNextUpdatedAt(habit, now);
  return { ...catalog, habits: upsertRecord(catalog.habits, { ...editedHabit, updatedAt }) };
}

/** Puts the habits of `orderedIds` first, in that order. The others follow in their own order. */
export function setHabitOrder(catalog: Catalog, orderedIds: string[], now: Timestamp): Catalog {
  const currentIds = sortHabits(catalog.habits).map((habit) => habit.id);
  const allIds = [...new Set([...orderedIds, ...currentIds])];
  return catalog.habits.reduce(
    (result, habit) => editHabit(result, habit, { sortOrder: allIds.indexOf(habit.id) }, now),
    catalog,
  );
}
