import * as v from 'valibot';

import type { Timestamp } from './dates';
import { getNextUpdatedAt } from './edit-time';
import {
  goalSchema,
  habitSchema,
  pausePeriodSchema,
  personSchema,
  profileSchema,
  scheduleEntrySchema,
  tombstoneSchema,
} from './records';

/** Every user record that does not belong to a month. `profile` is null before onboarding. */
export const catalogSchema = v.object({
  profile: v.nullable(profileSchema),
  habits: v.array(habitSchema),
  scheduleEntries: v.array(scheduleEntrySchema),
  pausePeriods: v.array(pausePeriodSchema),
  people: v.array(personSchema),
  goals: v.array(goalSchema),
  tombstones: v.array(tombstoneSchema),
});

export type Catalog = v.InferOutput<typeof catalogSchema>;

export const EMPTY_CATALOG: Catalog = {
  profile: null,
  habits: [],
  scheduleEntries: [],
  pausePeriods: [],
  people: [],
  goals: [],
  tombstones: [],
};

export function findRecord<T extends { id: string }>(records: T[], id: string): T | undefined {
  return records.find((record) => record.id === id);
}

/** Replaces the record with the same id, or appends `record`. */
export function upsertRecord<T extends { id: string }>(records: T[], record: T): T[] {
  if (!findRecord(records, record.id)) return [...records, record];
  return records.map((existing) => (existing.id === record.id ? record : existing));
}

export function getDeletedIds(catalog: Catalog): Set<string> {
  const activeTombstones = catalog.tombstones.filter((tombstone) => tombstone.isDeleted);
  return new Set(activeTombstones.map((tombstone) => tombstone.recordId));
}

/** Removes each record that has a tombstone, and the schedule of each such habit. */
export function removeDeletedRecords(catalog: Catalog): Catalog {
  const deletedIds = getDeletedIds(catalog);
  return {
    ...catalog,
    habits: catalog.habits.filter((habit) => !deletedIds.has(habit.id)),
    scheduleEntries: catalog.scheduleEntries.filter((entry) => !deletedIds.has(entry.habitId)),
    pausePeriods: catalog.pausePeriods.filter((period) => !deletedIds.has(period.habitId)),
    people: catalog.people.filter((person) => !deletedIds.has(person.id)),
    goals: catalog.goals.filter((goal) => !deletedIds.has(goal.id)),
  };
}

/** Deletes the habit, person or goal with `recordId`, and leaves its tombstone. */
export function deleteRecord(catalog: Catalog, recordId: string, now: Timestamp): Catalog {
  const previous = catalog.tombstones.find((tombstone) => tombstone.recordId === recordId);
  const tombstones = [
    ...catalog.tombstones.filter((tombstone) => tombstone !== previous),
    { recordId, isDeleted: true, updatedAt: getNextUpdatedAt(previous, now) },
  ];
  return removeDeletedRecords({ ...catalog, tombstones });
}
