import { useState } from 'react';

import { formatSyncProblem } from '@/formatting/sync-text';
import { deleteAllData } from '@/stores/data-deletion';
import type { Runtime } from '@/stores/runtime';
import { useRuntime } from '@/stores/runtime-context';
import { deleteCloudCopy } from '@/stores/sync/delete-cloud-copy';

export type DeletionScope = 'device' | 'deviceAndCloud';

interface DeletionFailure {
  title: string;
  message: string;
}

interface DataDeletion {
  isDeleting: boolean;
  failure: DeletionFailure | null;
  startDeletion: (scope: DeletionScope) => Promise<void>;
}

export function useDataDeletion(): DataDeletion {
  const runtime = useRuntime();
  const [isDeleting, setIsDeleting] = useState(false);
  const [failure, setFailure] = useState<DeletionFailure | null>(null);

  async function startDeletion(scope: DeletionScope): Promise<void> {
    setFailure(null);
    setIsDeleting(true);
    setFailure(await deleteData(runtime, scope));
    setIsDeleting(false);
  }

  return { isDeleting, failure, startDeletion };
}

/** Deletes the cloud copy first, so that a failure leaves this screen open for a retry. */
async function deleteData(runtime: Runtime, scope: DeletionScope): Promise<DeletionFailure | null> {
  const { logger, sync } = runtime.services;
  const problem = scope === 'deviceAndCloud' ? await deleteCloudCopy(runtime) : null;
  if (problem !== null) {
    const syncText = runtime.store.getState().sync.syncEnabled ? '' : ' Sync is off.';
    return {
      title: `Couldn’t delete your ${sync.cloudName} copy`,
      message: `${formatSyncProblem(problem, sync.cloudName)} Your data is still on this device.${syncText}`,
    };
  }

  try {
    await deleteAllData(runtime);
    return null;
  } catch (error) {
    logger.logError('Deleting local data failed', error);
    return {
      title: 'Couldn’t delete your data',
      message: 'This device’s storage didn’t respond. Restart Sundeck and try again.',
    };
  }
}
