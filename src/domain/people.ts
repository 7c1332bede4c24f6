import * as v from 'valibot';

import { deleteRecord, findRecord, upsertRecord, type Catalog } from './catalog';
import type { Timestamp } from './dates';
import { getNextUpdatedAt } from './edit-time';
import { goalSchema, personSchema, type Goal, type Person } from './records';

type RecordTimes = Pick<Person, 'createdAt' | 'updatedAt'>;

/** Returns undefined also for the id of a person whom another device has deleted. */
export function findLinkedPerson(people: Person[], personId: string | null): Person | undefined {
  return personId === null ? undefined : findRecord(people, personId);
}

/** Adds the person, or edits the one with the same id. Throws when a field is invalid. */
export function upsertPerson(
  catalog: Catalog,
  fields: Omit<Person, keyof RecordTimes>,
  now: Timestamp,
): Catalog {
  const times = getRecordTimes(findRecord(catalog.people, fields.id), now);
  const person = v.parse(personSchema, { ...fields, ...times });
  return { ...catalog, people: upsertRecord(catalog.people, person) };
}

/** Adds the goal, or edits the one with the same id. Throws when its text is invalid. */
export function upsertGoal(
  catalog: Catalog,
  fields: Omit<Goal, keyof RecordTimes>,
  now: Timestamp,
): Catalog {
  const times = getRecordTimes(findRecord(catalog.goals, fields.id), now);
  const goal = v.parse(goalSchema, { ...fields, ...times });
  return { ...catalog, goals: upsertRecord(catalog.goals, goal) };
}

/**
 * Deletes the person and clears their links. The habits keep their `updatedAt`, so the deletion
 * cannot overwrite an unseen edit on another device, where the tombstone ends the links.
 */
export function removePerson(catalog: Catalog, personId: string, now: Timestamp): Catalog {
  const habits = catalog.habits.map((habit) =>
    habit.personId === personId ? { ...habit, personId: null } : habit,
  );
  return deleteRecord({ ...catalog, habits }, personId, now);
}

function getRecordTimes(previous: RecordTimes | undefined, now: Timestamp): RecordTimes {
  return { createdAt: previous?.createdAt ?? now, updatedAt: getNextUpdatedAt(previous, now) };
}
