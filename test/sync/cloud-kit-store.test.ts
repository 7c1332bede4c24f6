import { createCloudKitStore } from '@/adapters/sync/cloud-kit-store';
import { ACCOUNT_STATUSES, ERROR_CODES } from '@/modules/cloud-sync/cloud-kit-module';

import { createFakeCloudKit } from './support/fake-cloud-kit';

function buildDocuments(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    name: `record-${index}`,
    content: `content-${index}`,
  }));
}

async function createStore(recordCount = 0) {
  const cloudKit = createFakeCloudKit();
  const store = createCloudKitStore(cloudKit, [0, 0]);
  const versions = await store.pushDocuments(buildDocuments(recordCount));
  return { cloudKit, store, versions };
}

describe('more than 400 records', () => {
  test('are saved', async () => {
    const { cloudKit } = await createStore(950);

    expect(cloudKit.records.size).toBe(950);
  });

  test('are listed with the versions that the upload returned', async () => {
    const { store, versions } = await createStore(950);

    expect(await store.listDocuments()).toEqual(versions);
  });

  test('are fetched', async () => {
    const { store, versions } = await createStore(950);

    expect(await store.pullDocuments(Object.keys(versions))).toEqual(buildDocuments(950));
  });

  test('are deleted', async () => {
    const { cloudKit, store, versions } = await createStore(950);

    await store.removeDocuments(Object.keys(versions));

    expect(cloudKit.records.size).toBe(0);
  });
});

describe('listing', () => {
  test('asks only for the changes since the previous listing', async () => {
    const { cloudKit, store, versions } = await createStore(3);
    await store.listDocuments();
    const fetchZoneChanges = jest.spyOn(cloudKit, 'fetchZoneChanges');

    expect(await store.listDocuments()).toEqual(versions);
    expect(fetchZoneChanges.mock.calls).toEqual([['3']]);
  });

  test('drops a record that another device deleted', async () => {
    const { cloudKit, store } = await createStore(2);
    await store.listDocuments();

    await cloudKit.deleteRecords(['record-0']);

    expect(Object.keys(await store.listDocuments())).toEqual(['record-1']);
  });

  test('starts again after an expired token, and so notices an unreported deletion', async () => {
    const { cloudKit, store } = await createStore(2);
    await store.listDocuments();

    cloudKit.records.delete('record-0');
    cloudKit.requestErrorCodes.push(ERROR_CODES.changeTokenExpired);

    expect(Object.keys(await store.listDocuments())).toEqual(['record-1']);
  });

  test('discards the listing of the previous account', async () => {
    const { cloudKit, store } = await createStore(2);
    await store.getAccountId();
    await store.listDocuments();

    cloudKit.userRecordName = 'user-2';
    cloudKit.records.clear();
    await store.getAccountId();

    expect(await store.listDocuments()).toEqual({});
  });

  test('is empty after the user deletes the zone', async () => {
    const { cloudKit, store } = await createStore(2);
    await store.listDocuments();

    cloudKit.requestErrorCodes.push(ERROR_CODES.userDeletedZone);

    expect(await store.listDocuments()).toEqual({});
  });

  test('does not advance the token past a record that failed', async () => {
    const { cloudKit, store, versions } = await createStore(2);
    cloudKit.recordErrorCodes.set('record-0', ERROR_CODES.networkFailure);
    await expect(store.listDocuments()).rejects.toMatchObject({ code: 'unreachable' });

    expect(await store.listDocuments()).toEqual(versions);
  });
});

describe('saving', () => {
  test('creates the missing zone', async () => {
    const { cloudKit, store } = await createStore();
    cloudKit.hasZone = false;

    await store.pushDocuments(buildDocuments(1));

    expect(cloudKit.records.size).toBe(1);
  });

  test('rejects on a partial failure', async () => {
    const { cloudKit, store } = await createStore();
    cloudKit.recordErrorCodes.set('record-1', ERROR_CODES.quotaExceeded);

    await expect(store.pushDocuments(buildDocuments(3))).rejects.toMatchObject({
      code: 'storageFull',
    });
  });

  test('retries after a conflict', async () => {
    const { cloudKit, store } = await createStore(1);
    cloudKit.recordErrorCodes.set('record-0', ERROR_CODES.serverRecordChanged);

    await store.pushDocuments([{ name: 'record-0', content: 'edited' }]);

    expect(cloudKit.records.get('record-0')?.content).toBe('edited');
  });

  test('retries after a rate limit', async () => {
    const { cloudKit, store } = await createStore();
    cloudKit.requestErrorCodes.push(ERROR_CODES.requestRateLimited);

    await store.pushDocuments(buildDocuments(1));

    expect(cloudKit.records.size).toBe(1);
  });

  test('splits a request that the server finds too large', async () => {
    const { cloudKit, store } = await createStore();
    cloudKit.maxRecordCount = 2;

    await store.pushDocuments(buildDocuments(6));

    expect(cloudKit.records.size).toBe(6);
  });
});

test('omits a record that was deleted after the listing', async () => {
  const { store } = await createStore(1);

  expect(await store.pullDocuments(['record-0', 'deleted'])).toEqual(buildDocuments(1));
});

test.each([
  ['networkUnavailable', 'unreachable'],
  ['notAuthenticated', 'signedOut'],
  ['managedAccountRestricted', 'unsupported'],
] as const)('reports the error %s as %s', async (errorName, code) => {
  const { cloudKit, store } = await createStore();
  cloudKit.requestErrorCodes.push(ERROR_CODES[errorName]);

  await expect(store.listDocuments()).rejects.toMatchObject({ code });
});

test.each([
  ['noAccount', 'signedOut'],
  ['restricted', 'unsupported'],
] as const)('reports the account status %s as %s', async (statusName, availability) => {
  const { cloudKit, store } = await createStore();
  cloudKit.accountStatus = ACCOUNT_STATUSES[statusName];

  expect(await store.getAvailability()).toBe(availability);
});
