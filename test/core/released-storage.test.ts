import storageVersion1 from './fixtures/storage-version-1.json';
import { getStreak, launchRuntime } from '../support/test-runtime';
import { createTestServices } from '../support/test-services';

function launchOnVersion1() {
  const services = createTestServices();
  for (const [key, value] of Object.entries(storageVersion1)) {
    services.storage.items.set(key, JSON.stringify(value));
  }
  return launchRuntime(null, services);
}

test.each(['catalog', 'settings', 'entitlement', 'health', 'sync'])(
  'loads the %s of schema version 1 whole',
  async (name) => {
    const { store } = await launchOnVersion1();

    expect(store.getState()[name]).toEqual(storageVersion1[`sundeck/${name}`]);
  },
);

test.each(['2026-12', '2027-01'])('reads the month %s of schema version 1 whole', async (month) => {
  const { repository } = await launchOnVersion1();

  expect(await repository.readMonth(month)).toEqual(storageVersion1[`sundeck/months/${month}`]);
});

test('counts the same streak from schema version 1', async () => {
  expect(getStreak(await launchOnVersion1(), 'Walk')).toBe(16);
});
