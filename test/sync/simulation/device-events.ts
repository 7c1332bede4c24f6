import { EMPTY_CATALOG, type Catalog } from '@/domain/catalog';
import { mergeCatalogs } from '@/domain/merge';
import { CATALOG_PARTITION } from '@/domain/sync/documents';
import { deleteAllData } from '@/stores/data-deletion';
import { deleteCloudCopy } from '@/stores/sync/delete-cloud-copy';
import { runSync } from '@/stores/sync/run-sync';
import { disableSync } from '@/stores/sync/sync-actions';
import { selectHasQueuedChanges } from '@/stores/sync/sync-selectors';

import type { EventContext, SimulationEvent } from './edit-events';
import { buildExpectation } from './expectations';
import { restartDevice } from './simulation-state';
import type { FakeCloudAccount } from '../../../dev/fakes/fake-sync';
import { turnSyncOn } from '../support/devices';

async function deleteDeviceData({ device, runtime }: EventContext) {
  device.unsyncedExpectations = [];
  await deleteAllData(runtime);
  await turnSyncOn(runtime);
}

async function deleteDataEverywhere(context: EventContext) {
  const { simulation, runtime } = context;
  const { habits } = runtime.store.getState().catalog;
  const problem = await deleteCloudCopy(runtime);

  // The user gave up the cloud's records, even if their removal then failed midway.
  const cloudCatalog = readCloudCatalog(simulation.account);
  simulation.editLog.tombstones.push(...cloudCatalog.tombstones);
  simulation.syncedExpectations = simulation.syncedExpectations.filter(
    ({ isDeleted }) => isDeleted,
  );
  if (problem !== null) return;

  const deletions = habits.map(({ id }) => ({
    ...buildExpectation(cloudCatalog, id),
    isDeleted: true,
  }));
  simulation.syncedExpectations.push(...deletions);
  await deleteDeviceData(context);
}

function readCloudCatalog(account: FakeCloudAccount) {
  return [...account.documents]
    .filter(([name]) => name.includes(CATALOG_PARTITION))
    .map(([, { content }]): Catalog => JSON.parse(content))
    .reduce(mergeCatalogs, EMPTY_CATALOG);
}

async function reinstallApp({ device, runtime }: EventContext, items: [string, string][]) {
  device.unsyncedExpectations = [];
  await runtime.services.sync.resetInstallationId();
  await restartDevice(device, items);
  await turnSyncOn(device.runtime);
}

/** Events that can also interrupt a sync run of the same device. */
export const INTERRUPTING_EVENTS: Record<string, SimulationEvent> = {
  changeConnection: {
    weight: 8,
    apply({ random, runtime }) {
      runtime.services.sync.failure = random.drawItem([
        null,
        null,
        null,
        null,
        'unreachable',
        'storageFull',
      ] as const);
    },
  },
  turnSyncOff: { weight: 1, apply: ({ runtime }) => disableSync(runtime) },
  turnSyncOn: { weight: 4, apply: ({ runtime }) => turnSyncOn(runtime) },
  deleteDeviceData: { weight: 1, apply: deleteDeviceData },
  takeSystemBackup: {
    weight: 2,
    apply({ device, runtime }) {
      device.systemBackup = [...runtime.services.storage.items];
    },
  },
};

/** Events for a device that is not waiting for the cloud. */
export const EXCLUSIVE_EVENTS: Record<string, SimulationEvent> = {
  runSync: {
    weight: 40,
    async apply({ simulation, device, runtime }) {
      await runSync(runtime);
      const state = runtime.store.getState();
      if (state.sync.syncEnabled && !selectHasQueuedChanges(state)) {
        simulation.syncedExpectations.push(...device.unsyncedExpectations.splice(0));
      }
    },
  },
  deleteDataEverywhere: { weight: 1, apply: deleteDataEverywhere },
  reinstallApp: { weight: 1, apply: (context) => reinstallApp(context, []) },
  restoreSystemBackup: {
    weight: 1,
    apply: (context) => reinstallApp(context, context.device.systemBackup),
  },
};
