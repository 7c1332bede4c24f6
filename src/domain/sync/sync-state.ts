import * as v from 'valibot';

/** This installation's sync bookkeeping. It stays on the device. */
export const syncStateSchema = v.object({
  syncEnabled: v.boolean(),
});

export type SyncState = v.InferOutput<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = { syncEnabled: false };

/** What sync is doing now. It is not stored. */
export type SyncStatus = 'idle' | 'syncing';

export const INITIAL_SYNC_STATUS: SyncStatus = 'idle';
