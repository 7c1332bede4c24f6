import { findRecord, type Catalog } from '../catalog';
import type { LocalDate } from '../dates';
import { getNextSortOrder } from '../habits';
import type { Habit, PausePeriod, Profile } from '../records';
import type { Backup, RecordSet } from './backup-format';

/** Returns the records of `backup` to merge into `local`. On an empty device, they are unchanged. */
export function prepareBackupRecords(backup: Backup, local: Catalog): RecordSet {
  const catalog = {
    ...backup.catalog,
    profile: findNewerProfile(backup.catalog.profile, local.profile),
    habits: appendNewHabits(backup.catalog.habits, local.habits),
    pausePeriods: backup.catalog.pausePeriods.flatMap(
      (period) => preparePause(period, backup.exportDate, local) ?? [],
    ),
  };
  return { catalog, months: backup.months };
}

/** Two unedited profiles tie. The name that was entered on this device then stays. */
function findNewerProfile(imported: Profile | null, local: Profile | null): Profile | null {
  return imported && local && imported.updatedAt <= local.updatedAt ? null : imported;
}

/** `updatedAt` advances by only 1, so that a later edit on another device still wins. */
function appendNewHabits(imported: Habit[], local: Habit[]): Habit[] {
  if (local.length === 0) return imported;

  const sortOrderOffset = getNextSortOrder(local);
  return imported.map((habit) =>
    findRecord(local, habit.id)
      ? habit
      : { ...habit, sortOrder: habit.sortOrder + sortOrderOffset, updatedAt: habit.updatedAt + 1 },
  );
}

/**
 * `proGate` pauses are restored, because streaks depend on them. For a habit that this device has
 * tracked since, an open one ends on `exportDate`. Returns null for a pause to leave out.
 */
function preparePause(
  period: PausePeriod,
  exportDate: LocalDate,
  local: Catalog,
): PausePeriod | null {
  const isOpenGatePause = period.cause === 'proGate' && period.toDate === null;
  if (!isOpenGatePause || !findRecord(local.habits, period.habitId)) return period;
  if (findRecord(local.pausePeriods, period.id) || period.fromDate >= exportDate) return null;
  return { ...period, toDate: exportDate };
}
