import { CATALOG_PARTITION, getDocumentName } from '@/domain/sync/documents';
import { MONTH_KEY_PREFIX, STORAGE_KEYS } from '@/persistence/storage-schema';
import type { Clock } from '@/services/clock';

import { writeSeedData, type SeedData } from './seed-data';
import { createMemoryStorage } from '../../test/fakes/memory-storage';
import { writeFakeDocument, type FakeCloudAccount } from '../fakes/fake-sync';

/** Adds the documents that a further device with the records of `seed` would upload. */
export async function writeCloudSeed(
  account: FakeCloudAccount,
  clock: Clock,
  seed: SeedData,
): Promise<void> {
  const storage = createMemoryStorage();
  await writeSeedData({ storage, clock }, seed);

  const installationId = `installation-${++account.installationCount}`;
  for (const [key, content] of storage.items) {
    if (key === STORAGE_KEYS.catalog) {
      writeFakeDocument(account, getDocumentName(installationId, CATALOG_PARTITION), content);
    } else if (key.startsWith(MONTH_KEY_PREFIX)) {
      const month = key.slice(MONTH_KEY_PREFIX.length);
      writeFakeDocument(account, getDocumentName(installationId, month), content);
    }
  }
}
