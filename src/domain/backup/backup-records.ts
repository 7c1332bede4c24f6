import { findRecord, type Catalog } from '../catalog';
import { getNextSortOrder } from '../habits';
import type { Habit, PausePeriod, Profile } from '../records';
import type { Backup, RecordSet } from './backup-format';

/** Returns the records of `backup` to merge into `local`. On an empty device, they are unchanged. */
export function prepareBackupRecords(backup: Backup, local: Catalog): RecordSet {
  const catalog = {
    ...backup.catalog,
    profile: findNewerProfile(backup.catalog.profile, local.profile),
    habits: appendNewHabits(backup.catalog.habits, local.habits),
    pausePeriods: backup.catalog.pausePeriods.filter(
      (period) => !isObsoleteGatePause(period, backup, local),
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
 * `proGate` pauses are restored, because streaks depend on them. But a device removes one that
 * ends on its first day, which leaves no newer record to win over the open copy in a backup.
 */
function isObsoleteGatePause(period: PausePeriod, backup: Backup, local: Catalog): boolean {
  return (
    period.cause === 'proGate' &&
    period.fromDate === backup.exportDate &&
    findRecord(local.habits, period.habitId) !== undefined
  );
}
