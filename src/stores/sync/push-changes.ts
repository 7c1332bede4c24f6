import { getDeletedIds } from '@/domain/catalog';
import { removeHabitCards } from '@/domain/month-history';
import { splitIntoBatches } from '@/domain/sync/batches';
import { CATALOG_PARTITION, getDocumentName, type Partition } from '@/domain/sync/documents';
import { getSharedCatalog, getSharedMonth } from '@/domain/sync/shared-records';
import type { CloudDocument } from '@/services/sync';

import { readMonth } from '../month-loading';
import { updateSyncState } from '../record-writes';
import type { Runtime } from '../runtime';
import {
  skipUnreadableMonth,
  throwIfInterrupted,
  TRANSFER_BATCH_SIZE,
  type SyncRun,
} from './sync-run';

/** Uploads each dirty partition as this installation's own document. */
export async function pushChanges(run: SyncRun): Promise<void> {
  // Descending order is the catalog, then the newest month, which other devices need soonest.
  const partitions = Object.keys(run.runtime.store.getState().sync.dirtyPartitions)
    .sort()
    .reverse();
  for (const batch of splitIntoBatches(partitions, TRANSFER_BATCH_SIZE)) {
    await pushPartitions(run, batch);
    run.reportTransferred(batch.length);
  }
}

async function pushPartitions(run: SyncRun, partitions: Partition[]): Promise<void> {
  const { runtime, unreadableMonths } = run;
  const { services, store } = runtime;
  const installationId = await services.sync.getInstallationId();
  const editCounts = store.getState().sync.dirtyPartitions;
  const uploadedEditCounts: Record<Partition, number | undefined> = {};
  const documents: CloudDocument[] = [];
  for (const partition of partitions) {
    const content = await serializePartition(runtime, partition).catch((error: unknown) =>
      skipUnreadableMonth(run, partition, error),
    );
    throwIfInterrupted(runtime);
    if (!content || unreadableMonths.has(partition)) continue;

    uploadedEditCounts[partition] = editCounts[partition];
    documents.push({ name: getDocumentName(installationId, partition), content });
  }

  const uploadedVersions = await services.sync.pushDocuments(documents);
  throwIfInterrupted(runtime);

  // A partition that was edited during the upload keeps its marker.
  const { dirtyPartitions, mergedVersions } = store.getState().sync;
  const remainingMarkers = Object.entries(dirtyPartitions).filter(
    ([partition, editCount]) => editCount !== uploadedEditCounts[partition],
  );
  updateSyncState(runtime, {
    dirtyPartitions: Object.fromEntries(remainingMarkers),
    mergedVersions: { ...mergedVersions, ...uploadedVersions },
  });
}

async function serializePartition(runtime: Runtime, partition: Partition): Promise<string> {
  if (partition === CATALOG_PARTITION) {
    return JSON.stringify(getSharedCatalog(runtime.store.getState().catalog));
  }
  const history = getSharedMonth(await readMonth(runtime, partition));
  // The purge of a deleted habit's cards may not have reached this month yet.
  const deletedIds = getDeletedIds(runtime.store.getState().catalog);
  return JSON.stringify(removeHabitCards(history, deletedIds));
}
