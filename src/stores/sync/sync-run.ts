import type { MonthKey } from '@/domain/dates';
import { UnreadableDataError } from '@/persistence/storage-errors';
import type { DocumentVersions } from '@/services/sync';

import type { Runtime } from '../runtime';
import { selectCanSync } from './sync-selectors';

/** Documents per transfer. A month of 40 habits is about 140 kB. */
export const TRANSFER_BATCH_SIZE = 6;

/** What the pull and the push of one run share. */
export interface SyncRun {
  runtime: Runtime;
  /** The cloud's listing at the start of the run. */
  cloudVersions: DocumentVersions;
  /** The stored months that could not be read. The run neither merges nor uploads them. */
  unreadableMonths: Set<MonthKey>;
  reportTransferred(documentCount: number): void;
}

export class SyncInterruptedError extends Error {
  constructor() {
    super('The state changed during the sync run');
    this.name = 'SyncInterruptedError';
  }
}

/**
 * Call it after each `await` that precedes a write or an upload. Meanwhile the user may have
 * swiped, imported a file, turned sync off or deleted all data.
 */
export function throwIfInterrupted({ store }: Runtime): void {
  const state = store.getState();
  if (!selectCanSync(state) || state.sync.needsFullSync) throw new SyncInterruptedError();
}

/** Lets the run continue without `month`. Rethrows any error but `UnreadableDataError`. */
export function skipUnreadableMonth(run: SyncRun, month: MonthKey, error: unknown): void {
  if (!(error instanceof UnreadableDataError)) throw error;

  run.runtime.services.logger.logError(`Sync skips the unreadable month ${month}`, error);
  run.unreadableMonths.add(month);
}
