import { catalogSchema, EMPTY_CATALOG, getDeletedIds, type Catalog } from '@/domain/catalog';
import { mergeCatalogs, mergeMonths } from '@/domain/merge';
import { monthHistorySchema } from '@/domain/month-history';
import { splitIntoBatches } from '@/domain/sync/batches';
import { joinCatalogs } from '@/domain/sync/catalog-rules';
import { isCatalogKey, parseDocument, type DocumentKey } from '@/domain/sync/documents';
import { getSharedCatalog } from '@/domain/sync/shared-records';

import { loadMonth } from '../month-loading';
import { updateCatalog, updateMonth, updateSyncState } from '../record-writes';
import type { Runtime } from '../runtime';
import {
  skipUnreadableMonth,
  throwIfInterrupted,
  TRANSFER_BATCH_SIZE,
  type SyncRun,
} from './sync-run';

/** Merges the documents of `keys`. A malformed one is left out, and its version is not saved. */
export async function pullChanges(run: SyncRun, keys: DocumentKey[]): Promise<void> {
  const { runtime } = run;
  const catalogKeys = keys.filter(isCatalogKey);
  const monthKeys = keys.filter((key) => !isCatalogKey(key));

  // Tombstones come first, because they decide which of a month's cards are kept.
  const { cloudCatalog, validNames } = await pullCatalogs(runtime, catalogKeys);
  const tombstonesOnly = { ...EMPTY_CATALOG, tombstones: cloudCatalog.tombstones };
  throwIfInterrupted(runtime);
  updateCatalog(runtime, (catalog) => mergeCatalogs(catalog, tombstonesOnly), 'cloud');

  for (const batch of splitIntoBatches(monthKeys, TRANSFER_BATCH_SIZE)) {
    throwIfInterrupted(runtime);
    await pullMonths(run, batch);
    run.reportTransferred(batch.length);
  }

  // Habits and the profile come last, so that they appear with their whole history.
  throwIfInterrupted(runtime);
  if (runtime.store.getState().sync.lastSyncedAt === null) {
    updateCatalog(runtime, (catalog) => joinCatalogs(catalog, cloudCatalog), 'device');
  } else {
    updateCatalog(runtime, (catalog) => mergeCatalogs(catalog, cloudCatalog), 'cloud');
  }
  saveMergedVersions(run, validNames);
  run.reportTransferred(catalogKeys.length);
}

/** Returns the merge of the valid catalogs among `keys`, and their names. It stores nothing. */
export async function pullCatalogs(
  { services }: Runtime,
  keys: DocumentKey[],
): Promise<{ cloudCatalog: Catalog; validNames: string[] }> {
  const documents = await services.sync.pullDocuments(keys.map((key) => key.name));
  const catalogsByName = new Map<string, Catalog>();
  for (const { name, content } of documents) {
    const catalog = parseDocument(catalogSchema, content);
    if (catalog) catalogsByName.set(name, getSharedCatalog(catalog));
  }

  // Starting from all tombstones keeps an outdated deletion from dropping a restored record.
  const catalogs = [...catalogsByName.values()];
  const tombstones = catalogs.flatMap((catalog) => catalog.tombstones);
  const cloudCatalog = [{ ...EMPTY_CATALOG, tombstones }, ...catalogs].reduce(
    mergeCatalogs,
    EMPTY_CATALOG,
  );
  return { cloudCatalog, validNames: [...catalogsByName.keys()] };
}

async function pullMonths(run: SyncRun, keys: DocumentKey[]): Promise<void> {
  const { runtime } = run;
  const documents = await runtime.services.sync.pullDocuments(keys.map((key) => key.name));
  const validNames: string[] = [];
  for (const { name, partition: month } of keys) {
    const document = documents.find((candidate) => candidate.name === name);
    const incoming = document && parseDocument(monthHistorySchema, document.content);
    if (!incoming) continue;

    await loadMonth(runtime, month).catch((error: unknown) =>
      skipUnreadableMonth(run, month, error),
    );
    throwIfInterrupted(runtime);
    if (run.unreadableMonths.has(month)) continue;

    const deletedIds = getDeletedIds(runtime.store.getState().catalog);
    updateMonth(runtime, month, (history) => mergeMonths(history, incoming, deletedIds), 'cloud');
    validNames.push(name);
    // Waiting for storage lets gestures and rendering run between two months.
    await runtime.repository.flush();
  }
  saveMergedVersions(run, validNames);
}

/** Must follow the writes of the merged records, or a crash between the two loses them. */
function saveMergedVersions({ runtime, cloudVersions }: SyncRun, names: string[]): void {
  throwIfInterrupted(runtime);
  if (names.length === 0) return;

  const versions = Object.entries(cloudVersions).filter(([name]) => names.includes(name));
  const { mergedVersions } = runtime.store.getState().sync;
  updateSyncState(runtime, {
    mergedVersions: { ...mergedVersions, ...Object.fromEntries(versions) },
  });
}
