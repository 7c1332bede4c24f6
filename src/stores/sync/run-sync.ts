import {
  CATALOG_PARTITION,
  hasNewerFormat,
  parseDocumentNames,
  type DocumentKey,
} from '@/domain/sync/documents';
import type { SyncProblem } from '@/domain/sync/sync-state';
import type { DocumentVersions } from '@/services/sync';

import { markDirty, updateSyncState } from '../record-writes';
import type { Runtime } from '../runtime';
import { pullChanges } from './pull-changes';
import { pushChanges } from './push-changes';
import { SyncInterruptedError, throwIfInterrupted, type SyncRun } from './sync-run';
import { selectCanSync, selectIsSyncOn } from './sync-selectors';
import { reportSyncError, updateSyncStatus } from './sync-status';

/**
 * Pulls, then pushes, and puts the result into `syncStatus`. Calls must not overlap, so the app
 * calls it only from the sync effect; see `requestSync`.
 */
export async function runSync(runtime: Runtime): Promise<void> {
  const { store } = runtime;
  if (!selectCanSync(store.getState())) return;

  updateSyncStatus(runtime, { progress: 0 });
  let problem: SyncProblem | null;
  try {
    problem = await exchangeDocuments(runtime);
  } catch (error) {
    if (error instanceof SyncInterruptedError) {
      updateSyncStatus(runtime, { progress: null });
      return runSync(runtime);
    }
    problem = reportSyncError(runtime, error);
  }
  updateSyncStatus(runtime, {
    progress: null,
    problem: selectIsSyncOn(store.getState()) ? problem : null,
  });
}

async function exchangeDocuments(runtime: Runtime): Promise<SyncProblem | null> {
  const { services, store } = runtime;
  if (store.getState().sync.needsFullSync) await prepareFullSync(runtime);
  if (!(await checkAccount(runtime))) return 'accountChanged';

  const cloudVersions = await services.sync.listDocuments();
  const installationId = await services.sync.getInstallationId();
  throwIfInterrupted(runtime);
  if (Object.keys(store.getState().sync.mergedVersions).some((name) => !(name in cloudVersions))) {
    // A removed document may have been the only cloud copy of records that this device has.
    updateSyncState(runtime, { needsFullSync: true });
    throw new SyncInterruptedError();
  }

  // An own document with an unknown version is the result of an upload that seemed to fail.
  const changedKeys = listUnmergedKeys(runtime, cloudVersions);
  const ownKeys = changedKeys.filter((key) => key.installationId === installationId);
  markDirty(
    runtime,
    ownKeys.map((key) => key.partition),
  );
  const run = createSyncRun(runtime, cloudVersions, changedKeys.length);
  await pullChanges(run, changedKeys);

  // A new id gives the uploads new names, so that a malformed document is not overwritten.
  const malformedKeys = listUnmergedKeys(runtime, cloudVersions).filter(
    (key) => !run.unreadableMonths.has(key.partition),
  );
  if (malformedKeys.some((key) => key.installationId === installationId)) {
    await services.sync.resetInstallationId();
  }
  await pushChanges(run);

  throwIfInterrupted(runtime);
  updateSyncState(runtime, { lastSyncedAt: services.clock.getTimestamp() });
  if (run.unreadableMonths.size > 0) return 'failed';
  if (Object.keys(cloudVersions).some(hasNewerFormat)) return 'newerFormat';
  return malformedKeys.length > 0 ? 'malformedDocument' : null;
}

/** Resets the pull cursor and marks every partition dirty. */
async function prepareFullSync(runtime: Runtime): Promise<void> {
  const partitions = [CATALOG_PARTITION, ...(await runtime.repository.listStoredMonths())];
  const state = runtime.store.getState();
  if (!selectCanSync(state)) throw new SyncInterruptedError();

  const markers = Object.fromEntries(partitions.map((partition) => [partition, 1]));
  updateSyncState(runtime, {
    needsFullSync: false,
    dirtyPartitions: { ...markers, ...state.sync.dirtyPartitions },
    mergedVersions: {},
  });
}

/** Stores the first account, and returns whether the signed-in account is the stored one. */
async function checkAccount(runtime: Runtime): Promise<boolean> {
  const accountId = await runtime.services.sync.getAccountId();
  throwIfInterrupted(runtime);
  if (runtime.store.getState().sync.accountId === null) updateSyncState(runtime, { accountId });
  return runtime.store.getState().sync.accountId === accountId;
}

function listUnmergedKeys({ store }: Runtime, cloudVersions: DocumentVersions): DocumentKey[] {
  const { mergedVersions } = store.getState().sync;
  const names = Object.keys(cloudVersions);
  return parseDocumentNames(names.filter((name) => cloudVersions[name] !== mergedVersions[name]));
}

function createSyncRun(
  runtime: Runtime,
  cloudVersions: DocumentVersions,
  pullCount: number,
): SyncRun {
  const pushCount = Object.keys(runtime.store.getState().sync.dirtyPartitions).length;
  let transferredCount = 0;
  return {
    runtime,
    cloudVersions,
    unreadableMonths: new Set(),
    reportTransferred(documentCount) {
      transferredCount += documentCount;
      // An edit during the run can add a partition to the push.
      const totalCount = Math.max(pullCount + pushCount, transferredCount, 1);
      updateSyncStatus(runtime, { progress: transferredCount / totalCount });
    },
  };
}
