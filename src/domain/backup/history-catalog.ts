import { EMPTY_CATALOG, type Catalog } from '../catalog';
import { addDays, type LocalDate, type Timestamp } from '../dates';
import type { EditTime } from '../edit-time';
import { suggestPoster } from '../habit-suggestions';
import { getNextSortOrder } from '../habits';
import type { Habit, PausePeriod, ScheduleEntry } from '../records';
import { EMPTY_SCHEDULE, groupSchedules, hasStarted } from '../schedule';
import { getPausePeriodId, getScheduleEntryId } from '../schedule-edits';
import { MAX_LENGTHS, truncateText } from '../text-fields';
import type { WeekdayMask } from '../weekdays';
import type { HabitMatch } from './habit-matching';
import { getDateRange, type ImportedHabit } from './imported-history';

// Every record here has `updatedAt` 0, so that the same file imported on a second device cannot
// overwrite an edit that was made on the first.

/** The weekdays that the user chose in the preview, by habit id. */
export type WeekdayChoices = Record<string, WeekdayMask>;

/** Returns the habits of `matches`, and the schedule records that `local` lacks for them. */
export function buildHistoryCatalog(
  matches: HabitMatch[],
  local: Catalog,
  weekdayChoices: WeekdayChoices,
  { now, today }: EditTime,
): Catalog {
  const firstSortOrder = getNextSortOrder(local.habits);
  const localSchedules = groupSchedules(local);
  return {
    ...EMPTY_CATALOG,
    habits: matches.map(
      (match, index) => match.localHabit ?? buildHabit(match, firstSortOrder + index, now),
    ),
    // A local habit keeps its own schedule. The import only extends it into the past.
    scheduleEntries: matches
      .flatMap((match) => buildScheduleEntries(match, weekdayChoices, today))
      .filter(
        (entry) => !hasStarted(localSchedules.get(entry.habitId) ?? EMPTY_SCHEDULE, entry.fromDate),
      ),
    pausePeriods: matches.flatMap((match) => buildOpenPause(match, today) ?? []),
  };
}

export function buildPoster({ name }: ImportedHabit): Pick<Habit, 'title' | 'word' | 'sceneId'> {
  const title = truncateText(name, MAX_LENGTHS.title);
  return { title, ...suggestPoster(title) };
}

function buildHabit({ habitId, imported }: HabitMatch, sortOrder: number, now: Timestamp): Habit {
  return {
    id: habitId,
    ...buildPoster(imported),
    reminderTime: null,
    personId: null,
    reason: null,
    kind: 'manual',
    sortOrder,
    createdAt: now,
    updatedAt: 0,
  };
}

/** The chosen weekdays apply after the history, and to the history too without `pastWeekdays`. */
function buildScheduleEntries(
  { habitId, imported }: HabitMatch,
  weekdayChoices: WeekdayChoices,
  today: LocalDate,
): ScheduleEntry[] {
  const chosenWeekdays = weekdayChoices[habitId] ?? imported.proposedWeekdays;
  const weekdaysByFromDate = new Map([
    [getDateRange(imported.days)?.first ?? today, imported.pastWeekdays ?? chosenWeekdays],
    [getDateAfterHistory(imported, today), chosenWeekdays],
  ]);
  return [...weekdaysByFromDate].map(([fromDate, weekdays]) => ({
    id: getScheduleEntryId(habitId, fromDate),
    habitId,
    fromDate,
    weekdays,
    updatedAt: 0,
  }));
}

/** Returns null for an active habit, and for a local one, which keeps its own status. */
function buildOpenPause(
  { habitId, imported, localHabit }: HabitMatch,
  today: LocalDate,
): PausePeriod | null {
  const cause = imported.pauseCause;
  if (cause === null || localHabit) return null;

  const fromDate = getDateAfterHistory(imported, today);
  const id = getPausePeriodId({ habitId, cause }, fromDate);
  return { id, habitId, fromDate, toDate: null, cause, updatedAt: 0 };
}

/** Returns the date after the habit's last row, and today at the latest. */
function getDateAfterHistory({ days }: ImportedHabit, today: LocalDate): LocalDate {
  const lastDate = getDateRange(days)?.last ?? today;
  return lastDate < today ? addDays(lastDate, 1) : today;
}
