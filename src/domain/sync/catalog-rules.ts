import { deleteRecord, EMPTY_CATALOG, findRecord, getDeletedIds, type Catalog } from '../catalog';
import type { Timestamp } from '../dates';
import { editHabit, getNextSortOrder, sortHabits } from '../habits';
import { mergeCatalogs } from '../merge';

/** Returns whether an import, on any device, has cleared a tombstone between the two catalogs. */
export function hasClearedTombstone(previous: Catalog, next: Catalog): boolean {
  const previousTimes = new Map(
    previous.tombstones.map(({ recordId, updatedAt }) => [recordId, updatedAt]),
  );
  const previousDeletedIds = getDeletedIds(previous);
  return next.tombstones.some(
    ({ recordId, isDeleted, updatedAt }) =>
      !isDeleted && (previousDeletedIds.has(recordId) || previousTimes.get(recordId) !== updatedAt),
  );
}

/**
 * Merges for a device that joins sync. Both lists number their habits from 0, so the habits that
 * only this device has move behind the cloud's instead of alternating with them.
 */
export function joinCatalogs(local: Catalog, cloud: Catalog): Catalog {
  const merged = mergeCatalogs(local, cloud);
  if (merged.habits.every((habit) => findRecord(local.habits, habit.id))) return merged;

  const firstSortOrder = getNextSortOrder(cloud.habits);
  const joiningHabits = merged.habits.filter((habit) => !findRecord(cloud.habits, habit.id));
  // With `now` at 0, `updatedAt` advances by only 1, so the move cannot overwrite an unseen edit.
  return sortHabits(joiningHabits).reduce(
    (catalog, habit, index) => editHabit(catalog, habit, { sortOrder: firstSortOrder + index }, 0),
    merged,
  );
}

/** Returns a catalog of tombstones only, which deletes every habit, person and goal of `catalog`. */
export function createDeletionCatalog(catalog: Catalog, now: Timestamp): Catalog {
  const records = [...catalog.habits, ...catalog.people, ...catalog.goals];
  const { tombstones } = records.reduce((result, { id }) => deleteRecord(result, id, now), catalog);
  return { ...EMPTY_CATALOG, tombstones };
}
