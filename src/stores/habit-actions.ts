import * as v from 'valibot';

import { deleteRecord, type Catalog } from '@/domain/catalog';
import type { LocalDate } from '@/domain/dates';
import type { EditTime } from '@/domain/edit-time';
import {
  addHabit,
  editHabit,
  getNextSortOrder,
  habitInputSchema,
  setHabitOrder,
  type HabitInput,
} from '@/domain/habits';
import { getWeekdayMask } from '@/domain/schedule';
import { endPause, setWeekdays, startPause } from '@/domain/schedule-edits';

import { updateCatalog } from './record-writes';
import type { Runtime } from './runtime';
import { selectCanAddHabit, selectHabitSummary } from './selectors';

/** Returns the new habit's id, or null at the free limit. Throws when `input` is invalid. */
export function createHabit(runtime: Runtime, input: HabitInput): string | null {
  const fields = v.parse(habitInputSchema, input);
  if (!selectCanAddHabit(runtime.store.getState())) return null;

  const id = runtime.services.idGenerator.createId();
  updateCatalog(runtime, (catalog, time) =>
    addHabit(catalog, { ...fields, id, kind: 'manual' }, time),
  );
  return id;
}

/** Returns false when the habit is deleted or read-only. Throws when `input` is invalid. */
export function updateHabit(runtime: Runtime, habitId: string, input: HabitInput): boolean {
  const { weekdays, ...changes } = v.parse(habitInputSchema, input);
  const summary = selectHabitSummary(runtime.store.getState(), habitId);
  if (!summary || summary.status === 'readOnly') return false;

  updateCatalog(runtime, (catalog, time) => {
    const edited = editHabit(catalog, summary.habit, changes, time.now);
    const isInEffect = weekdays === getWeekdayMask(summary.schedule, time.today);
    return isInEffect ? edited : setWeekdays(edited, habitId, weekdays, time);
  });
  return true;
}

export function reorderHabits(runtime: Runtime, orderedIds: string[]): void {
  updateCatalog(runtime, (catalog, { now }) => setHabitOrder(catalog, orderedIds, now));
}

/** Pauses from today until `resumeDate`, the first active date, or until resumed when it is null. */
export function pauseHabits(
  runtime: Runtime,
  habitIds: string[],
  resumeDate: LocalDate | null,
): void {
  updateEachHabit(runtime, habitIds, (catalog, habitId, time) =>
    startPause(catalog, { habitId, cause: 'pause', toDate: resumeDate }, time),
  );
}

export function resumeHabits(runtime: Runtime, habitIds: string[]): void {
  updateEachHabit(runtime, habitIds, (catalog, habitId, time) =>
    endPause(catalog, { habitId, cause: 'pause' }, time),
  );
}

export function archiveHabits(runtime: Runtime, habitIds: string[]): void {
  updateEachHabit(runtime, habitIds, (catalog, habitId, time) =>
    startPause(catalog, { habitId, cause: 'archive', toDate: null }, time),
  );
}

/** Returns an archived habit to the end of the list. Returns false at the free limit. */
export function restoreHabit(runtime: Runtime, habitId: string): boolean {
  const state = runtime.store.getState();
  const summary = selectHabitSummary(state, habitId);
  if (!summary || !selectCanAddHabit(state)) return false;

  updateCatalog(runtime, (catalog, time) => {
    const sortOrder = getNextSortOrder(catalog.habits);
    const reordered = editHabit(catalog, summary.habit, { sortOrder }, time.now);
    return endPause(reordered, { habitId, cause: 'archive' }, time);
  });
  return true;
}

/** Deletes the habit and its schedule at once. `purgeDeletedCards` then removes its cards. */
export function deleteHabit(runtime: Runtime, habitId: string): void {
  if (runtime.store.getState().undo?.habitId === habitId) runtime.store.setState({ undo: null });
  updateCatalog(runtime, (catalog, { now }) => deleteRecord(catalog, habitId, now));
}

function updateEachHabit(
  runtime: Runtime,
  habitIds: string[],
  update: (catalog: Catalog, habitId: string, time: EditTime) => Catalog,
): void {
  updateCatalog(runtime, (catalog, time) =>
    habitIds.reduce((result, habitId) => update(result, habitId, time), catalog),
  );
}
