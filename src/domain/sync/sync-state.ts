import * as v from 'valibot';

/** This installation's sync bookkeeping. It stays on the device. */
export const syncStateSchema = v.object({
  syncEnabled: v.boolean(),
  /** The cloud account that this device's records were last merged with. */
  accountId: v.nullable(v.string()),
  /** True when the next run must pull every document and push every partition. */
  needsFullSync: v.boolean(),
  /** The dirty markers: for each partition that awaits upload, its number of edits. */
  dirtyPartitions: v.record(v.string(), v.number()),
  /** The pull cursor: by document name, the version whose records this device has stored. */
  mergedVersions: v.record(v.string(), v.string()),
  /** Null until a run has finished since sync was turned on. */
  lastSyncedAt: v.nullable(v.number()),
});

export type SyncState = v.InferOutput<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = {
  syncEnabled: false,
  accountId: null,
  needsFullSync: false,
  dirtyPartitions: {},
  mergedVersions: {},
  lastSyncedAt: null,
};

/** Why the latest run stopped, or, for the last two, why it left a document out. */
export type SyncProblem =
  | 'signedOut'
  | 'unsupported'
  | 'unauthorized'
  | 'unreachable'
  | 'storageFull'
  | 'failed'
  | 'accountChanged'
  | 'newerFormat'
  | 'malformedDocument';

/** What sync is doing now. It is not stored. */
export interface SyncStatus {
  /** The finished fraction of the current run, from 0 to 1. Null between runs. */
  progress: number | null;
  problem: SyncProblem | null;
  /** Increases with each request for a run. */
  requestCount: number;
  isDeletingCloudCopy: boolean;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  progress: null,
  problem: null,
  requestCount: 0,
  isDeletingCloudCopy: false,
};
