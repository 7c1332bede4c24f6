import { deleteRecord, getDeletedIds } from '@/domain/catalog';
import { removePerson, upsertGoal, upsertPerson } from '@/domain/people';
import type { Relation } from '@/domain/records';

import { updateCatalog } from './record-writes';
import type { Runtime } from './runtime';

/** Edits the person with `input.id`, or adds one. Throws when a field is invalid. */
export function savePerson(
  runtime: Runtime,
  input: { id?: string; name: string; relation: Relation },
): void {
  const id = resolveRecordId(runtime, input.id);
  updateCatalog(runtime, (catalog, { now }) => upsertPerson(catalog, { ...input, id }, now));
}

export function deletePerson(runtime: Runtime, personId: string): void {
  updateCatalog(runtime, (catalog, { now }) => removePerson(catalog, personId, now));
}

/** Edits the goal with `input.id`, or adds one. Throws when its text is invalid. */
export function saveGoal(runtime: Runtime, input: { id?: string; reasonText: string }): void {
  const id = resolveRecordId(runtime, input.id);
  updateCatalog(runtime, (catalog, { now }) => upsertGoal(catalog, { ...input, id }, now));
}

export function deleteGoal(runtime: Runtime, goalId: string): void {
  updateCatalog(runtime, (catalog, { now }) => deleteRecord(catalog, goalId, now));
}

/** A record that another device deleted during the edit is saved as a new one, so it is not lost. */
function resolveRecordId({ services, store }: Runtime, id: string | undefined): string {
  const isUsable = id !== undefined && !getDeletedIds(store.getState().catalog).has(id);
  return isUsable ? id : services.idGenerator.createId();
}
