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
