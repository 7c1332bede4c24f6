import { correctCard, undoCardAction } from '@/stores/deck-actions';
import { refreshEntitlement } from '@/stores/entitlement-actions';
import { buildBackupText } from '@/stores/export-actions';
import { deleteHabit, pauseHabits, updateHabit } from '@/stores/habit-actions';
import { createProfile } from '@/stores/profile-actions';
import { runSync } from '@/stores/sync/run-sync';

import {
  getCloudText,
  importBackup,
  launchDevice,
  launchSyncedDevices,
  syncDevices,
  turnSyncOn,
} from './support/devices';
import { buildHealthState, buildRingHabit } from '../../dev/scenarios/health-seed';
import { buildHabitInput } from '../support/habit-input';
import {
  completeToday,
  getHabitTitles,
  getStreak,
  getSummary,
  moveToDate,
  readCard,
  skipToday,
} from '../support/test-runtime';

test('a new device gets a streak that spans several months', async () => {
  const { tablet } = await launchSyncedDevices({
    habits: [{ title: 'Walk', history: 'x'.repeat(400) }],
  });

  expect(getStreak(tablet, 'Walk')).toBe(400);
});

test('a card that a stale second device skips after it was done elsewhere is done on both', async () => {
  const { phone, tablet } = await launchSyncedDevices();
  await completeToday(phone, 'Walk');
  await syncDevices(phone);

  tablet.services.clock.setLocalTime('2027-01-08', '18:00');
  await skipToday(tablet, 'Walk');
  await syncDevices(tablet, phone);

  expect(await readCard(phone, 'Walk')).toMatchObject({ state: 'done' });
  expect(await readCard(tablet, 'Walk')).toMatchObject({ state: 'done' });
});

test('a correction in an earlier month changes the streak on the other device', async () => {
  const { phone, tablet } = await launchSyncedDevices({
    habits: [{ title: 'Walk', history: 'x'.repeat(40) }],
  });

  await correctCard(phone, { habitId: 'Walk', date: '2026-12-30' }, false);
  await syncDevices(phone, tablet);

  expect(getStreak(tablet, 'Walk')).toBe(8);
});

test('a rename on one device and a pause on the other both apply', async () => {
  const { phone, tablet } = await launchSyncedDevices();

  updateHabit(phone, 'Walk', buildHabitInput({ title: 'Long walk' }));
  pauseHabits(tablet, ['Walk'], null);
  await syncDevices(phone, tablet, phone);

  expect(getSummary(phone, 'Walk')).toMatchObject({
    habit: { title: 'Long walk' },
    status: 'paused',
  });
});

describe('a device that joins', () => {
  test('puts its own habits after those that are already synced', async () => {
    const { account, phone } = await launchSyncedDevices({
      habits: [{ title: 'Walk' }, { title: 'Read' }],
    });
    const newPhone = await launchDevice(
      { habits: [{ title: 'Swim' }, { title: 'Cook' }] },
      account,
    );

    await syncDevices(newPhone, phone);

    expect(getHabitTitles(phone)).toEqual(['Walk', 'Read', 'Swim', 'Cook']);
    expect(getHabitTitles(newPhone)).toEqual(['Walk', 'Read', 'Swim', 'Cook']);
  });

  test('does not replace an edited profile with its onboarding defaults', async () => {
    const { account, phone } = await launchSyncedDevices({ profile: { voice: 'savage' } });
    const newPhone = await launchDevice(null, account);
    createProfile(newPhone, 'Maya');

    await syncDevices(newPhone, phone);

    expect(newPhone.store.getState().catalog.profile?.voice).toBe('savage');
  });
});

describe('during the Undo window', () => {
  test('the swipe is not uploaded', async () => {
    const { phone, tablet } = await launchSyncedDevices();

    await completeToday(phone, 'Walk');
    await runSync(phone);
    await syncDevices(tablet);

    expect(await readCard(tablet, 'Walk')).toBeUndefined();
  });

  test('a run in progress merges nothing that Undo would then erase', async () => {
    const { phone, tablet } = await launchSyncedDevices();
    await completeToday(phone, 'Walk');
    await syncDevices(phone);
    tablet.services.sync.beforeRequest = jest
      .fn()
      .mockImplementationOnce(() => skipToday(tablet, 'Walk'));

    await runSync(tablet);
    undoCardAction(tablet);
    await syncDevices(tablet);

    expect(await readCard(tablet, 'Walk')).toMatchObject({ state: 'done' });
  });
});

describe('a deleted habit', () => {
  test('stays deleted when the other device has edited it since', async () => {
    const { phone, tablet } = await launchSyncedDevices();
    deleteHabit(phone, 'Walk');
    tablet.services.clock.setLocalTime('2027-01-08', '18:00');
    updateHabit(tablet, 'Walk', buildHabitInput({ title: 'Long walk' }));

    await syncDevices(tablet, phone, tablet);

    expect([getHabitTitles(phone), getHabitTitles(tablet)]).toEqual([[], []]);
  });

  test('gets back, once imported, a purged completion that the other device still has', async () => {
    const { phone, tablet } = await launchSyncedDevices();
    const backupText = await buildBackupText(phone);
    await completeToday(phone, 'Walk');
    await syncDevices(phone, tablet);
    deleteHabit(phone, 'Walk');
    await syncDevices(phone, phone);

    await importBackup(phone, backupText);
    await syncDevices(phone, tablet, phone);

    expect(await readCard(phone, 'Walk')).toMatchObject({ state: 'done' });
  });
});

describe('records that stay on the device', () => {
  test('ring habits and their cards are not uploaded', async () => {
    const { account } = await launchSyncedDevices({
      habits: [buildRingHabit('ring_move', { history: 'xxx' })],
      deviceValues: { health: buildHealthState(['ring_move']) },
    });

    expect(getCloudText(account)).not.toContain('ring_move');
  });

  test('a pause from a closed Pro gate is not uploaded', async () => {
    const { account, phone } = await launchSyncedDevices({
      habits: [...'ABCDE'].map((title) => ({ title })),
    });
    phone.services.billing.setState({ ownedPlan: null });
    await refreshEntitlement(phone);
    await moveToDate(phone, '2027-01-10');

    await turnSyncOn(phone);
    await syncDevices(phone);

    expect(phone.store.getState().catalog.pausePeriods).toMatchObject([{ cause: 'proGate' }]);
    expect(getCloudText(account)).not.toContain('proGate');
  });
});
