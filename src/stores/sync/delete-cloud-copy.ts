import { mergeCatalogs } from '@/domain/merge';
import { createDeletionCatalog } from '@/domain/sync/catalog-rules';
import {
  CATALOG_PARTITION,
  getDocumentName,
  isCatalogKey,
  parseDocumentNames,
} from '@/domain/sync/documents';
import { getSharedCatalog } from '@/domain/sync/shared-records';
import type { SyncProblem } from '@/domain/sync/sync-state';

import type { Runtime } from '../runtime';
import { pullCatalogs } from './pull-changes';
import { disableSync } from './sync-actions';
import { reportSyncError, updateSyncStatus } from './sync-status';
import { waitForState } from './wait-for-state';

/**
 * Replaces the cloud's content with tombstones, which clear the user's other devices, and turns
 * sync off. Returns null on success. It needs no Pro, so it also works after a lapse.
 */
export async function deleteCloudCopy(runtime: Runtime): Promise<SyncProblem | null> {
  updateSyncStatus(runtime, { isDeletingCloudCopy: true });
  try {
    // An upload that is in flight would otherwise arrive after the removal.
    await waitForState(runtime, (state) => state.syncStatus.progress === null);
    if (!(await runtime.services.sync.requestAccess())) return 'unauthorized';

    const signedInId = await runtime.services.sync.getAccountId();
    const { accountId } = runtime.store.getState().sync;
    if (accountId !== null && accountId !== signedInId) return 'accountChanged';

    await replaceWithTombstones(runtime);
    return null;
  } catch (error) {
    return reportSyncError(runtime, error);
  } finally {
    updateSyncStatus(runtime, { isDeletingCloudCopy: false });
  }
}

async function replaceWithTombstones(runtime: Runtime): Promise<void> {
  const { clock, idGenerator, sync } = runtime.services;
  const names = Object.keys(await sync.listDocuments());
  const catalogKeys = parseDocumentNames(names).filter(isCatalogKey);
  const { cloudCatalog } = await pullCatalogs(runtime, catalogKeys);
  const catalog = mergeCatalogs(getSharedCatalog(runtime.store.getState().catalog), cloudCatalog);

  // No installation has this id, so no upload replaces the tombstones if the removal fails.
  const name = getDocumentName(idGenerator.createId(), CATALOG_PARTITION);
  const content = JSON.stringify(createDeletionCatalog(catalog, clock.getTimestamp()));
  // After a failure below, a sync run would pull the tombstones and clear this device too.
  disableSync(runtime);
  await sync.pushDocuments([{ name, content }]);
  await sync.removeDocuments(names);
}
