import { refreshEntitlement } from '@/stores/entitlement-actions';
import { purgeDeletedCards, updateCheckpoint } from '@/stores/history-actions';
import { applyImport, readImportFile } from '@/stores/import-actions';
import { runSync } from '@/stores/sync/run-sync';
import { enableSync } from '@/stores/sync/sync-actions';

import {
  createFakeCloudAccount,
  createFakeSync,
  type FakeCloudAccount,
} from '../../../dev/fakes/fake-sync';
import type { SeedData } from '../../../dev/scenarios/seed-data';
import { buildPickedFile } from '../../fakes/fake-files';
import { launchRuntime, type TestRuntime } from '../../support/test-runtime';
import { createTestServices } from '../../support/test-services';

export function createDeviceServices(account: FakeCloudAccount) {
  const sync = createFakeSync(account);
  return { ...createTestServices({ idPrefix: `device${account.installationCount}` }), sync };
}

/** Gives the device Pro and turns sync on, without running it. */
export async function turnSyncOn(device: TestRuntime) {
  device.services.billing.setState({ ownedPlan: 'yearly' });
  await refreshEntitlement(device);
  await enableSync(device);
}

/** Launches a device that has sync on and has not synced yet. A null `seed` is a fresh install. */
export async function launchDevice(seed: SeedData | null, account = createFakeCloudAccount()) {
  const device = await launchRuntime(
    seed && { isPro: true, ...seed },
    createDeviceServices(account),
  );
  await turnSyncOn(device);
  return device;
}

/** Launches two devices of one account that both hold the records of `seed`. */
export async function launchSyncedDevices(seed: SeedData = { habits: [{ title: 'Walk' }] }) {
  const account = createFakeCloudAccount();
  const phone = await launchDevice(seed, account);
  const tablet = await launchDevice(null, account);
  await syncDevices(phone, tablet);
  return { account, phone, tablet };
}

/** For each device in turn, ends the Undo window and does what the effects would do then. */
export async function syncDevices(...devices: TestRuntime[]) {
  for (const device of devices) {
    device.store.setState({ undo: null });
    await runSync(device);
    await purgeDeletedCards(device);
    await updateCheckpoint(device);
    await device.repository.flush();
  }
}

export function getSyncProblem(device: TestRuntime) {
  return device.store.getState().syncStatus.problem;
}

export function getCloudText(account: FakeCloudAccount) {
  return [...account.documents.values()].map((document) => document.content).join('\n');
}

export async function importBackup(device: TestRuntime, backupText: string) {
  await applyImport(
    device,
    await readImportFile(device, buildPickedFile('backup.json', backupText)),
  );
}
