import { acceptAccountChange, disableSync } from '@/stores/sync/sync-actions';

import { getSyncProblem, launchSyncedDevices, syncDevices, turnSyncOn } from './support/devices';
import { createFakeCloudAccount, writeFakeDocument } from '../../dev/fakes/fake-sync';
import { writeCloudSeed } from '../../dev/scenarios/cloud-seed';
import { completeToday, getHabitTitles, readCard } from '../support/test-runtime';

function serializeWalkMonth(state: string) {
  const card = { state, skipCount: 0, skippedAt: null, completedAt: null, updatedAt: 5 };
  return JSON.stringify({ cards: { Walk: { 8: card } }, days: {} });
}

describe.each([
  [
    'truncated JSON',
    'v1.other.2027-01.json',
    serializeWalkMonth('done').slice(0, -5),
    'malformedDocument',
  ],
  [
    'an invalid record',
    'v1.other.2027-01.json',
    serializeWalkMonth('finished'),
    'malformedDocument',
  ],
  [
    'this device’s own name and no content',
    'v1.installation-1.2027-01.json',
    '',
    'malformedDocument',
  ],
  ['a newer format', 'v2.other.2027-01.json', serializeWalkMonth('done'), 'newerFormat'],
])('a document with %s', (_description, name, content, problem) => {
  async function launchWithDocument() {
    const devices = await launchSyncedDevices();
    writeFakeDocument(devices.account, name, content);
    return devices;
  }

  test('is reported', async () => {
    const { phone } = await launchWithDocument();

    await syncDevices(phone);

    expect(getSyncProblem(phone)).toBe(problem);
  });

  test('is not applied', async () => {
    const { phone } = await launchWithDocument();

    await syncDevices(phone);

    expect(await readCard(phone, 'Walk')).toBeUndefined();
  });

  test('is not overwritten', async () => {
    const { account, phone } = await launchWithDocument();
    await completeToday(phone, 'Walk');

    await syncDevices(phone);

    expect(account.documents.get(name)?.content).toBe(content);
  });

  test('does not stop other changes from syncing', async () => {
    const { phone, tablet } = await launchWithDocument();
    await completeToday(phone, 'Walk');

    await syncDevices(phone, tablet);

    expect(await readCard(tablet, 'Walk')).toMatchObject({ state: 'done' });
  });
});

describe('with a different account', () => {
  async function switchAccount() {
    const { phone } = await launchSyncedDevices();
    const otherAccount = createFakeCloudAccount('account-2');
    otherAccount.installationCount = 10;
    await writeCloudSeed(otherAccount, phone.services.clock, { habits: [{ title: 'Swim' }] });
    phone.services.sync.account = otherAccount;
    return { phone, otherAccount };
  }

  test('nothing is pulled or pushed', async () => {
    const { phone, otherAccount } = await switchAccount();

    await syncDevices(phone);

    expect(getSyncProblem(phone)).toBe('accountChanged');
    expect(getHabitTitles(phone)).toEqual(['Walk']);
    expect(otherAccount.documents.size).toBe(1);
  });

  test('turning sync off and on does not skip the question', async () => {
    const { phone } = await switchAccount();

    disableSync(phone);
    await turnSyncOn(phone);
    await syncDevices(phone);

    expect(getSyncProblem(phone)).toBe('accountChanged');
  });

  test('both sets of habits are merged once the user accepts', async () => {
    const { phone } = await switchAccount();

    acceptAccountChange(phone);
    await syncDevices(phone);

    expect(getHabitTitles(phone)).toEqual(['Swim', 'Walk']);
  });
});

test('a device still pulls while the cloud storage is full', async () => {
  const { phone, tablet } = await launchSyncedDevices({
    habits: [{ title: 'Walk' }, { title: 'Read' }],
  });
  await completeToday(phone, 'Walk');
  await completeToday(tablet, 'Read');
  tablet.services.sync.failure = 'storageFull';

  await syncDevices(phone, tablet);

  expect(getSyncProblem(tablet)).toBe('storageFull');
  expect(await readCard(tablet, 'Walk')).toMatchObject({ state: 'done' });
});

test('a device uploads its records again after the cloud was emptied outside the app', async () => {
  const { account, tablet } = await launchSyncedDevices({
    habits: [{ title: 'Walk', history: 'x' }],
  });
  account.documents.clear();

  await syncDevices(tablet);

  expect([...account.documents.keys()]).toEqual([
    'v1.installation-2.catalog.json',
    'v1.installation-2.2027-01.json',
  ]);
});
