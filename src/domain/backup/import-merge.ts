import { EMPTY_CATALOG, type Catalog } from '../catalog';
import type { Timestamp } from '../dates';
import { getNextUpdatedAt } from '../edit-time';
import { mergeCatalogs, mergeMonths } from '../merge';
import type { MonthHistory } from '../month-history';

/**
 * Marks every habit, person and goal of `imported` as not deleted. An id without a tombstone gets
 * one too, because the cloud can hold a deletion that this device has not seen.
 */
export function clearTombstones(local: Catalog, imported: Catalog, now: Timestamp): Catalog {
  const localTombstones = new Map(local.tombstones.map((record) => [record.recordId, record]));
  const tombstones = [...imported.habits, ...imported.people, ...imported.goals]
    .filter(({ id }) => localTombstones.get(id)?.isDeleted ?? true)
    .map(({ id }) => ({
      recordId: id,
      isDeleted: false,
      updatedAt: getNextUpdatedAt(localTombstones.get(id), now),
    }));
  return mergeCatalogs(local, { ...EMPTY_CATALOG, tombstones });
}

/** Merges as sync does, except that a completed local card is never replaced. */
export function mergeImportedMonth(local: MonthHistory, imported: MonthHistory): MonthHistory {
  const cards = { ...imported.cards };
  for (const [habitId, importedCards] of Object.entries(imported.cards)) {
    const localCards = local.cards[habitId];
    if (!localCards) continue;
    cards[habitId] = Object.fromEntries(
      Object.entries(importedCards).filter(([day]) => localCards[day]?.state !== 'done'),
    );
  }
  return mergeMonths(local, { ...imported, cards });
}

export function countCompletions(history: MonthHistory, habitIds: string[]): number {
  return habitIds
    .flatMap((habitId) => Object.values(history.cards[habitId] ?? {}))
    .filter((card) => card.state === 'done').length;
}
