import { removeDeletedRecords, type Catalog } from './catalog';
import type { Timestamp } from './dates';
import { removeHabitCards, type MonthHistory } from './month-history';

// The one last-write-wins merge, for sync and for import. Each function returns `local` itself
// when `incoming` changes nothing, so that callers can skip the write.

interface VersionedRecord {
  updatedAt: Timestamp;
}

/** Merges every record, then removes those whose merged tombstone marks them as deleted. */
export function mergeCatalogs(local: Catalog, incoming: Catalog): Catalog {
  const tombstones = mergeLists(local.tombstones, incoming.tombstones, 'recordId');
  const additions = removeDeletedRecords({ ...incoming, tombstones });
  const merged: Catalog = {
    profile: incoming.profile ? pickWinner(local.profile, incoming.profile) : local.profile,
    habits: mergeLists(local.habits, additions.habits, 'id'),
    scheduleEntries: mergeLists(local.scheduleEntries, additions.scheduleEntries, 'id'),
    pausePeriods: mergeLists(local.pausePeriods, additions.pausePeriods, 'id'),
    people: mergeLists(local.people, additions.people, 'id'),
    goals: mergeLists(local.goals, additions.goals, 'id'),
    tombstones,
  };
  return listDifferingFields(local, merged).length === 0 ? local : removeDeletedRecords(merged);
}

/** Merges cards and days. Cards of `deletedHabitIds` are dropped; those of unknown habits stay. */
export function mergeMonths(
  local: MonthHistory,
  incoming: MonthHistory,
  deletedHabitIds: Set<string> = new Set(),
): MonthHistory {
  const kept = removeHabitCards(local, deletedHabitIds);
  const additions = removeHabitCards(incoming, deletedHabitIds);
  const cards = mergeEntries(kept.cards, additions.cards, (localCards, incomingCards) =>
    localCards ? mergeEntries(localCards, incomingCards, pickWinner) : incomingCards,
  );
  const days = mergeEntries(kept.days, additions.days, pickWinner);
  return cards === local.cards && days === local.days ? local : { cards, days };
}

/**
 * The greater `updatedAt` wins. A tie goes to the lesser serialized value of the alphabetically
 * first field that differs, which prefers a completed card and a cleared tombstone.
 */
function pickWinner<T extends VersionedRecord>(local: T | null | undefined, incoming: T): T {
  if (!local || incoming.updatedAt > local.updatedAt) return incoming;
  if (incoming.updatedAt < local.updatedAt) return local;

  const [field] = listDifferingFields(local, incoming).sort();
  if (field === undefined) return local;
  return JSON.stringify(incoming[field]) < JSON.stringify(local[field]) ? incoming : local;
}

function listDifferingFields<T extends object>(left: T, right: T): (keyof T)[] {
  return (Object.keys(left) as (keyof T)[]).filter((field) => left[field] !== right[field]);
}

function mergeLists<T extends VersionedRecord>(local: T[], incoming: T[], idField: keyof T): T[] {
  const recordsById = new Map(local.map((record) => [record[idField], record]));
  for (const record of incoming) {
    recordsById.set(record[idField], pickWinner(recordsById.get(record[idField]), record));
  }
  const merged = [...recordsById.values()];
  return merged.every((record, index) => record === local[index]) ? local : merged;
}

function mergeEntries<T>(
  local: Record<string, T>,
  incoming: Record<string, T>,
  mergeValues: (localValue: T | undefined, incomingValue: T) => T,
): Record<string, T> {
  const changes: Record<string, T> = {};
  for (const [key, incomingValue] of Object.entries(incoming)) {
    const value = mergeValues(local[key], incomingValue);
    if (value !== local[key]) changes[key] = value;
  }
  return Object.keys(changes).length === 0 ? local : { ...local, ...changes };
}
