import { getMonthStorageKey } from '@/persistence/storage-schema';
import { disableSync } from '@/stores/sync/sync-actions';

import { getSyncProblem, launchSyncedDevices, syncDevices, turnSyncOn } from './support/devices';
import { completeToday, readCard, relaunchRuntime } from '../support/test-runtime';

const DECEMBER_KEY = getMonthStorageKey('2026-12');
const DECEMBER_DOCUMENT_NAME = 'v1.installation-1.2026-12.json';
const TRUNCATED_MONTH = '{"cards":';

/** The phone's next run is a full sync, so it both pulls and pushes the unreadable month. */
async function launchWithUnreadableDecember() {
  const devices = await launchSyncedDevices({
    habits: [{ title: 'Walk', history: 'x'.repeat(20) }],
  });
  const phone = await relaunchRuntime(devices.phone);
  phone.services.storage.items.set(DECEMBER_KEY, TRUNCATED_MONTH);
  disableSync(phone);
  await turnSyncOn(phone);
  return { ...devices, phone };
}

describe('a stored month that is unreadable', () => {
  test('does not stop the other months from syncing', async () => {
    const { phone, tablet } = await launchWithUnreadableDecember();

    await completeToday(phone, 'Walk');
    await syncDevices(phone, tablet);

    expect(await readCard(tablet, 'Walk')).toMatchObject({ state: 'done' });
  });

  test('is reported as a failure', async () => {
    const { phone } = await launchWithUnreadableDecember();

    await syncDevices(phone);

    expect(getSyncProblem(phone)).toBe('failed');
  });

  test('is not overwritten on the device', async () => {
    const { phone } = await launchWithUnreadableDecember();

    await syncDevices(phone);

    expect(phone.services.storage.items.get(DECEMBER_KEY)).toBe(TRUNCATED_MONTH);
  });

  test('keeps its copy in the cloud', async () => {
    const { account, phone } = await launchWithUnreadableDecember();

    await syncDevices(phone);

    expect(account.documents.get(DECEMBER_DOCUMENT_NAME)?.content).toContain('"done"');
  });
});
