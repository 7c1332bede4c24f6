import { startEffects } from '@/effects/start-effects';
import { getMonthStorageKey, STORAGE_KEYS } from '@/persistence/storage-schema';
import { updateCheckpoint } from '@/stores/history-actions';
import { deleteLocalData, loadStoredData } from '@/stores/launch-actions';
import { createRuntime } from '@/stores/runtime';
import { selectIsProgressKnown } from '@/stores/selectors';

import { flushEffects } from '../support/effects';
import {
  completeToday,
  getStreak,
  getSummary,
  launchRuntime,
  relaunchRuntime,
} from '../support/test-runtime';

const SEED = { habits: [{ title: 'Walk', history: 'x'.repeat(400) }] };

async function createStoredServices() {
  return (await launchRuntime(SEED)).services;
}

describe.each([
  ['truncated JSON', STORAGE_KEYS.catalog, '{"profile":', 'unreadable'],
  [
    'an invalid card',
    getMonthStorageKey('2027-01'),
    '{"cards":{"Walk":{"1":{}}},"days":{}}',
    'unreadable',
  ],
  ['a newer schemaVersion', STORAGE_KEYS.schemaVersion, '2', 'newerSchema'],
])('launch on %s', (_description, key, value, expectedStatus) => {
  test(`sets loadStatus to ${expectedStatus}`, async () => {
    const services = await createStoredServices();
    services.storage.items.set(key, value);

    const runtime = await launchRuntime(null, services);

    expect(runtime.store.getState().loadStatus).toBe(expectedStatus);
  });

  test('leaves storage untouched', async () => {
    const services = await createStoredServices();
    const expectedItems = new Map(services.storage.items.set(key, value));

    await launchRuntime(null, services);

    expect(services.storage.items).toEqual(expectedItems);
  });
});

test('does not treat a failed read as empty data', async () => {
  const services = await createStoredServices();
  jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('Database is locked'));

  const runtime = await launchRuntime(null, services);

  expect(runtime.store.getState().loadStatus).toBe('unreadable');
});

test('reads no month but the current one at launch', async () => {
  const services = await createStoredServices();
  const getItem = jest.spyOn(services.storage, 'getItem');

  await launchRuntime(null, services);

  const monthKeys = getItem.mock.calls.flat().filter((key) => key.includes('months'));
  expect(monthKeys).toEqual([getMonthStorageKey('2027-01')]);
});

test('rebuilds an unreadable checkpoint', async () => {
  const services = await createStoredServices();
  services.storage.items.set(STORAGE_KEYS.checkpoint, '{');

  expect(getStreak(await launchRuntime(null, services), 'Walk')).toBe(400);
});

test('reports an unreadable earlier month instead of a wrong streak', async () => {
  const services = await createStoredServices();
  services.storage.items.delete(STORAGE_KEYS.checkpoint);
  services.storage.items.set(getMonthStorageKey('2026-06'), '{');

  const state = (await launchRuntime(null, services)).store.getState();

  expect([state.hasUnreadableHistory, selectIsProgressKnown(state)]).toEqual([true, false]);
});

test('applies a swipe while the checkpoint is being rebuilt', async () => {
  const services = await createStoredServices();
  services.storage.items.delete(STORAGE_KEYS.checkpoint);
  const runtime = createRuntime(services);
  await loadStoredData(runtime);
  jest.spyOn(services.storage, 'getItem').mockReturnValue(new Promise(() => {}));
  void updateCheckpoint(runtime);

  expect(await completeToday(runtime, 'Walk')).toBe('applied');
});

test('keeps only the schema version after deleting local data', async () => {
  const runtime = await launchRuntime({ ...SEED, isPro: true });

  await deleteLocalData(runtime);
  await runtime.repository.flush();

  expect([...runtime.services.storage.items.keys()]).toEqual([STORAGE_KEYS.schemaVersion]);
});

test('launches after local data with an unreadable schemaVersion was deleted', async () => {
  const services = await createStoredServices();
  services.storage.items.set(STORAGE_KEYS.schemaVersion, '{');
  const runtime = await launchRuntime(null, services);

  await deleteLocalData(runtime);

  expect((await relaunchRuntime(runtime)).store.getState().loadStatus).toBe('ready');
});

describe('a failed write', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function completeWithFailingStorage() {
    const runtime = await launchRuntime(SEED);
    startEffects(runtime);
    runtime.services.storage.remainingWriteCount = 0;
    await completeToday(runtime, 'Walk');
    await flushEffects();
    return runtime;
  }

  test('sets hasSaveFailed', async () => {
    const runtime = await completeWithFailingStorage();

    expect(runtime.store.getState().hasSaveFailed).toBe(true);
  });

  test('is retried until storage accepts it', async () => {
    const { services } = await completeWithFailingStorage();

    services.storage.remainingWriteCount = Infinity;
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getSummary(await launchRuntime(null, services), 'Walk').outcome).toBe('done');
  });
});
