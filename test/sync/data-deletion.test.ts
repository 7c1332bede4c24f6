import { EMPTY_CATALOG } from '@/domain/catalog';
import { STORAGE_KEYS } from '@/persistence/storage-schema';
import { SyncError } from '@/services/sync';
import { deleteAllData } from '@/stores/data-deletion';
import { buildBackupText, shareExport } from '@/stores/export-actions';
import { createHabit } from '@/stores/habit-actions';
import { deleteCloudCopy } from '@/stores/sync/delete-cloud-copy';

import {
  getCloudText,
  importBackup,
  launchSyncedDevices,
  syncDevices,
  turnSyncOn,
} from './support/devices';
import type { SeedData } from '../../dev/scenarios/seed-data';
import { buildHabitInput } from '../support/habit-input';
import { getStreak } from '../support/test-runtime';

const SEED: SeedData = {
  habits: [{ title: 'Walk', history: 'x'.repeat(40) }],
  people: [{ name: 'Sam', relation: 'child' }],
  goals: ['To hike in June.'],
};

describe('deleting this device’s data', () => {
  test('leaves only the schema version in storage', async () => {
    const { phone } = await launchSyncedDevices(SEED);

    await deleteAllData(phone);
    await phone.repository.flush();

    expect([...phone.services.storage.items.keys()]).toEqual([STORAGE_KEYS.schemaVersion]);
  });

  test('removes exported temporary files', async () => {
    const { phone } = await launchSyncedDevices(SEED);
    await shareExport(phone, 'backup');

    await deleteAllData(phone);

    expect(phone.services.files.temporaryFiles.size).toBe(0);
  });

  test('resets the installation id', async () => {
    const { phone } = await launchSyncedDevices(SEED);
    const previousId = await phone.services.sync.getInstallationId();

    await deleteAllData(phone);

    expect(await phone.services.sync.getInstallationId()).not.toBe(previousId);
  });

  test('keeps the cloud copy, from which the streak comes back', async () => {
    const { phone } = await launchSyncedDevices(SEED);
    await deleteAllData(phone);

    await turnSyncOn(phone);
    await syncDevices(phone);

    expect(getStreak(phone, 'Walk')).toBe(40);
  });

  test('discards a pull that is in flight', async () => {
    const { phone } = await launchSyncedDevices(SEED);
    const { pullDocuments } = phone.services.sync;
    jest.spyOn(phone.services.sync, 'pullDocuments').mockImplementationOnce(async (names) => {
      await deleteAllData(phone);
      return pullDocuments(names);
    });

    await syncDevices(phone);

    expect(phone.store.getState().catalog).toEqual(EMPTY_CATALOG);
  });
});

describe('deleting the cloud copy', () => {
  test('leaves only tombstones in the cloud', async () => {
    const { account, phone } = await launchSyncedDevices(SEED);

    await deleteCloudCopy(phone);

    expect(JSON.parse(getCloudText(account))).toMatchObject({
      ...EMPTY_CATALOG,
      tombstones: [{ recordId: 'Walk' }, { recordId: 'Sam' }, { recordId: 'goal-0' }],
    });
  });

  test('clears the other device, also of a habit that this device had not pulled', async () => {
    const { phone, tablet } = await launchSyncedDevices(SEED);
    createHabit(tablet, buildHabitInput({ title: 'Swim' }));
    await syncDevices(tablet);

    await deleteCloudCopy(phone);
    await syncDevices(tablet);

    expect(tablet.store.getState().catalog).toMatchObject({ habits: [], people: [], goals: [] });
  });

  test('the other device does not upload the deleted history again', async () => {
    const { account, phone, tablet } = await launchSyncedDevices(SEED);

    await deleteCloudCopy(phone);
    await syncDevices(tablet);

    expect(getCloudText(account)).not.toContain('"done"');
  });

  test('waits for an upload that is in flight', async () => {
    const { account, phone } = await launchSyncedDevices(SEED);
    const { pushDocuments } = phone.services.sync;
    let deletion;
    jest.spyOn(phone.services.sync, 'pushDocuments').mockImplementationOnce(async (documents) => {
      deletion = deleteCloudCopy(phone);
      await new Promise(setImmediate);
      return pushDocuments(documents);
    });
    createHabit(phone, buildHabitInput({ title: 'Swim' }));

    await syncDevices(phone);
    await deletion;

    expect(getCloudText(account)).not.toContain('Swim');
  });

  test('reports an unreachable cloud', async () => {
    const { phone } = await launchSyncedDevices(SEED);
    phone.services.sync.failure = 'unreachable';

    expect(await deleteCloudCopy(phone)).toBe('unreachable');
  });

  test('keeps this device’s records when the removal fails after the tombstones', async () => {
    const { phone } = await launchSyncedDevices(SEED);
    const error = new SyncError('unreachable', 'Connection lost');
    jest.spyOn(phone.services.sync, 'removeDocuments').mockRejectedValueOnce(error);

    await deleteCloudCopy(phone);
    await syncDevices(phone);

    expect(getStreak(phone, 'Walk')).toBe(40);
  });

  test('leaves the documents of a different account unchanged', async () => {
    const { account, phone } = await launchSyncedDevices(SEED);
    const cloudText = getCloudText(account);
    account.id = 'account-2';

    expect(await deleteCloudCopy(phone)).toBe('accountChanged');
    expect(getCloudText(account)).toBe(cloudText);
  });
});

describe('after exporting, deleting everything with the cloud copy, importing and turning sync on', () => {
  async function deleteAndImport() {
    const { phone, tablet } = await launchSyncedDevices(SEED);
    const backupText = await buildBackupText(phone);
    await deleteCloudCopy(phone);
    await deleteAllData(phone);
    await syncDevices(tablet);
    await importBackup(phone, backupText);
    await turnSyncOn(phone);
    await syncDevices(phone, tablet, phone);
    return { phone, tablet };
  }

  test('the imported habits stay', async () => {
    const { phone } = await deleteAndImport();

    expect(getStreak(phone, 'Walk')).toBe(40);
  });

  test('the other device gets its purged history back', async () => {
    const { tablet } = await deleteAndImport();

    expect(getStreak(tablet, 'Walk')).toBe(40);
  });
});
