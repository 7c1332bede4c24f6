import { UNDO_WINDOW_MS } from '@/domain/cards';
import { startClockUpdates } from '@/effects/clock-updates';
import { startCloudSync } from '@/effects/cloud-sync';
import { startUndoExpiry } from '@/effects/undo-expiry';
import { refreshEntitlement } from '@/stores/entitlement-actions';
import { createHabit } from '@/stores/habit-actions';
import { runSync } from '@/stores/sync/run-sync';
import { disableSync, enableSync } from '@/stores/sync/sync-actions';

import {
  getCloudText,
  launchDevice,
  launchSyncedDevices,
  syncDevices,
  turnSyncOn,
} from './support/devices';
import { createMemoryStorage } from '../fakes/memory-storage';
import { flushEffects, resumeRuntime } from '../support/effects';
import { buildHabitInput } from '../support/habit-input';
import {
  completeToday,
  getHabitTitles,
  launchRuntime,
  readCard,
  relaunchRuntime,
  type TestRuntime,
} from '../support/test-runtime';

describe('the sync effect', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function startSyncEffects(device: TestRuntime) {
    for (const startEffect of [startClockUpdates, startUndoExpiry, startCloudSync])
      startEffect(device);
    await flushEffects();
  }

  async function completeWalk(device: TestRuntime) {
    await completeToday(device, 'Walk');
    await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS + 100);
  }

  test('calls no cloud while sync is off, which is the default', async () => {
    const phone = await launchRuntime({ isPro: true, habits: [{ title: 'Walk' }] });
    await startSyncEffects(phone);

    await completeWalk(phone);
    await resumeRuntime(phone);

    expect(phone.services.sync.requestCount).toBe(0);
  });

  test('calls no cloud after Pro lapses', async () => {
    const phone = await launchDevice({ habits: [{ title: 'Walk' }] });
    phone.services.billing.setState({ ownedPlan: null });
    await refreshEntitlement(phone);
    await startSyncEffects(phone);

    await completeWalk(phone);

    expect(phone.services.sync.requestCount).toBe(0);
  });

  test('uploads a swipe when its Undo window ends', async () => {
    const { account, phone } = await launchSyncedDevices();
    await startSyncEffects(phone);

    await completeWalk(phone);

    expect(getCloudText(account)).toContain('"done"');
  });

  test('retries a failed upload on the next foreground', async () => {
    const { account, phone } = await launchSyncedDevices();
    await startSyncEffects(phone);
    phone.services.sync.failure = 'unreachable';
    await completeWalk(phone);

    phone.services.sync.failure = null;
    await resumeRuntime(phone);

    expect(getCloudText(account)).toContain('"done"');
  });

  test('sends no further request once everything is synced', async () => {
    const phone = await launchDevice({ habits: [{ title: 'Walk' }] });
    await startSyncEffects(phone);
    const { requestCount } = phone.services.sync;

    await jest.advanceTimersByTimeAsync(60_000);

    expect(phone.services.sync.requestCount).toBe(requestCount);
  });
});

test('a free user cannot turn sync on', async () => {
  const phone = await launchRuntime();

  await enableSync(phone);

  expect(phone.store.getState().sync.syncEnabled).toBe(false);
});

describe('the cost of one swipe', () => {
  async function measureUploadLengths(dayCount: number) {
    const { phone } = await launchSyncedDevices({
      habits: [{ title: 'Walk', history: 'x'.repeat(dayCount) }],
    });
    const pushDocuments = jest.spyOn(phone.services.sync, 'pushDocuments');
    await completeToday(phone, 'Walk');
    await syncDevices(phone);
    return pushDocuments.mock.calls.flat(2).map((document) => document.content.length);
  }

  test('the upload has the same size with 10 days and with 10 years of history', async () => {
    const [expectedLength] = await measureUploadLengths(10);

    expect(await measureUploadLengths(3650)).toEqual([expectedLength]);
  });

  test('the other device downloads one document and uploads none', async () => {
    const { phone, tablet } = await launchSyncedDevices({
      habits: [{ title: 'Walk', history: 'x'.repeat(400) }],
    });
    await completeToday(phone, 'Walk');
    const pullDocuments = jest.spyOn(tablet.services.sync, 'pullDocuments');
    const pushDocuments = jest.spyOn(tablet.services.sync, 'pushDocuments');

    await syncDevices(phone, tablet);

    expect(pullDocuments.mock.calls.flat(2)).toEqual(['v1.installation-1.2027-01.json']);
    expect(pushDocuments).not.toHaveBeenCalled();
  });

  test('is one storage write while sync is off', async () => {
    const phone = await launchRuntime({ isPro: true, habits: [{ title: 'Walk' }] });
    const setItem = jest.spyOn(phone.services.storage, 'setItem');

    await completeToday(phone, 'Walk');
    await phone.repository.flush();

    expect(setItem).toHaveBeenCalledTimes(1);
  });
});

describe('a change reaches the other device', () => {
  test('when it was queued offline before a relaunch', async () => {
    const { phone, tablet } = await launchSyncedDevices();
    phone.services.sync.failure = 'unreachable';
    await completeToday(phone, 'Walk');
    await syncDevices(phone);

    phone.services.sync.failure = null;
    await syncDevices(await relaunchRuntime(phone), tablet);

    expect(await readCard(tablet, 'Walk')).toMatchObject({ state: 'done' });
  });

  test('when it was made while sync was off', async () => {
    const { phone, tablet } = await launchSyncedDevices();
    disableSync(phone);
    await completeToday(phone, 'Walk');

    await turnSyncOn(phone);
    await syncDevices(phone, tablet);

    expect(await readCard(tablet, 'Walk')).toMatchObject({ state: 'done' });
  });

  test('when it was made during the upload of the same partition', async () => {
    const { phone, tablet } = await launchSyncedDevices();
    const { pushDocuments } = phone.services.sync;
    jest.spyOn(phone.services.sync, 'pushDocuments').mockImplementationOnce((documents) => {
      createHabit(phone, buildHabitInput({ title: 'Swim' }));
      return pushDocuments(documents);
    });

    createHabit(phone, buildHabitInput({ title: 'Read' }));
    await syncDevices(phone, phone, tablet);

    expect(getHabitTitles(tablet)).toEqual(['Walk', 'Read', 'Swim']);
  });
});

describe.each([0, 1, 2])('after a crash that allowed %i writes', (writeCount) => {
  /** Returns the device's next launch. */
  async function crashDuring(device: TestRuntime, action: () => Promise<unknown>) {
    device.services.storage.remainingWriteCount = writeCount;
    await action();
    await Promise.allSettled([device.repository.flush()]);
    return launchRuntime(null, {
      ...device.services,
      storage: createMemoryStorage(device.services.storage.items),
    });
  }

  test('a swipe is on both devices or on neither', async () => {
    const { phone, tablet } = await launchSyncedDevices();

    const restartedPhone = await crashDuring(phone, () => completeToday(phone, 'Walk'));
    await syncDevices(restartedPhone, tablet);

    expect(await readCard(tablet, 'Walk')).toEqual(await readCard(restartedPhone, 'Walk'));
  });

  test('an unfinished pull is repeated', async () => {
    const { phone, tablet } = await launchSyncedDevices();
    await completeToday(phone, 'Walk');
    await syncDevices(phone);

    const restartedTablet = await crashDuring(tablet, () => runSync(tablet));
    await syncDevices(restartedTablet);

    expect(await readCard(restartedTablet, 'Walk')).toMatchObject({ state: 'done' });
  });
});
