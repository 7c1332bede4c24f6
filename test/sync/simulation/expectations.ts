import { findRecord, type Catalog } from '@/domain/catalog';
import type { LocalDate, Timestamp } from '@/domain/dates';
import type { CardKey } from '@/domain/month-history';
import type { Tombstone } from '@/domain/records';

import { readCard, type TestRuntime } from '../../support/test-runtime';

/** What must hold in the end because of one user action, unless a later action overrides it. */
export interface Expectation {
  habitId: string;
  isDeleted: boolean;
  /** The `updatedAt` of the habit's tombstone on the acting device, or 0 without one. */
  tombstoneTime: Timestamp;
  completedDate?: LocalDate;
}

/** The actions that can override an expectation, including those that a crash may have lost. */
export interface EditLog {
  tombstones: Tombstone[];
  /** Cards that a user corrected to not done. */
  unmarkedCards: CardKey[];
}

/** Expects the habit to stay as it is in `catalog`: present or deleted. */
export function buildExpectation(
  catalog: Catalog,
  habitId: string,
  completedDate?: LocalDate,
): Expectation {
  const tombstone = catalog.tombstones.find(({ recordId }) => recordId === habitId);
  return {
    habitId,
    isDeleted: tombstone?.isDeleted ?? false,
    tombstoneTime: tombstone?.updatedAt ?? 0,
    completedDate,
  };
}

/** A deletion overrides a habit's presence, an import its deletion, and a correction a completion. */
export function isOverridden(expectation: Expectation, editLog: EditLog) {
  const { habitId, isDeleted, tombstoneTime, completedDate } = expectation;
  return (
    editLog.tombstones.some(
      (tombstone) =>
        tombstone.recordId === habitId &&
        tombstone.isDeleted !== isDeleted &&
        tombstone.updatedAt >= tombstoneTime,
    ) ||
    editLog.unmarkedCards.some((card) => card.habitId === habitId && card.date === completedDate)
  );
}

export async function isMet(
  { habitId, isDeleted, completedDate }: Expectation,
  device: TestRuntime,
) {
  const isPresent = findRecord(device.store.getState().catalog.habits, habitId) !== undefined;
  if (isPresent === isDeleted) return false;
  return !completedDate || (await readCard(device, habitId, completedDate))?.state === 'done';
}
