import * as v from 'valibot';

import type { Catalog } from './catalog';
import {
  addMonths,
  getLastDateOfMonth,
  getMonthKey,
  listMonthDatesThrough,
  type LocalDate,
  type MonthKey,
} from './dates';
import type { MonthHistory } from './month-history';
import { advanceProgress, EMPTY_PROGRESS, habitProgressSchema } from './progress';
import { monthKeySchema } from './records';
import { groupSchedules, type HabitSchedule } from './schedule';

/** Each habit's progress at the end of `throughMonth`. A cache that the months can rebuild. */
export const checkpointSchema = v.object({
  throughMonth: monthKeySchema,
  progressByHabitId: v.record(v.string(), habitProgressSchema),
});

export type Checkpoint = v.InferOutput<typeof checkpointSchema>;

/** Returns the `throughMonth` that a checkpoint needs in order to give streaks on `today`. */
export function getRequiredThroughMonth(today: LocalDate): MonthKey {
  return addMonths(getMonthKey(today), -1);
}

/** Returns the empty checkpoint of the month before the first scheduled date. */
export function createInitialCheckpoint(catalog: Catalog, today: LocalDate): Checkpoint {
  const firstDate = catalog.scheduleEntries.reduce(
    (earliestDate, { fromDate }) => (fromDate < earliestDate ? fromDate : earliestDate),
    today,
  );
  return { throughMonth: getRequiredThroughMonth(firstDate), progressByHabitId: {} };
}

/** Extends `checkpoint` by one month, whose records are `history`. */
export function advanceCheckpoint(
  checkpoint: Checkpoint,
  schedules: Map<string, HabitSchedule>,
  history: MonthHistory,
): Checkpoint {
  const throughMonth = addMonths(checkpoint.throughMonth, 1);
  const dates = listMonthDatesThrough(getLastDateOfMonth(throughMonth));
  const progressByHabitId: Checkpoint['progressByHabitId'] = {};
  for (const [habitId, schedule] of schedules) {
    progressByHabitId[habitId] = advanceProgress(
      checkpoint.progressByHabitId[habitId] ?? EMPTY_PROGRESS,
      { schedule, cardsByDay: history.cards[habitId], dates, openDate: null },
    );
  }
  return { throughMonth, progressByHabitId };
}

/** Returns whether the two catalogs can differ in what was due up to the end of `throughMonth`. */
export function hasPastScheduleChanged(
  previous: Catalog,
  next: Catalog,
  throughMonth: MonthKey,
): boolean {
  const lastDate = getLastDateOfMonth(throughMonth);
  return serializePastSchedules(previous, lastDate) !== serializePastSchedules(next, lastDate);
}

function serializePastSchedules(catalog: Catalog, lastDate: LocalDate): string {
  const rows: string[] = [];
  for (const [habitId, { entries, pauses }] of groupSchedules(catalog)) {
    for (const { fromDate, weekdays } of entries) {
      if (fromDate <= lastDate) rows.push(`${habitId} ${fromDate} weekdays ${weekdays}`);
    }
    for (const { fromDate, toDate } of pauses) {
      const pastToDate = toDate !== null && toDate <= lastDate ? toDate : null;
      if (fromDate <= lastDate) rows.push(`${habitId} ${fromDate} pause ${pastToDate}`);
    }
  }
  return rows.sort().join('\n');
}
