import { INITIAL_HEALTH_STATE } from '@/domain/health/health-state';
import { disableSteps, enableSteps, refreshHealth } from '@/stores/health-actions';
import { selectTodaySteps } from '@/stores/health-selectors';
import { deleteLocalData } from '@/stores/launch-actions';

import { launchRuntime, moveToDate, relaunchRuntime } from '../support/test-runtime';

async function launchWithSteps(steps: number) {
  const runtime = await launchRuntime();
  runtime.services.health.setActivity({ steps });
  await enableSteps(runtime);
  return runtime;
}

test('neither prompts nor reads before the user connects', async () => {
  const runtime = await launchRuntime();

  await refreshHealth(runtime);

  expect(runtime.services.health).toMatchObject({ permissionRequests: [], readDates: [] });
});

test('asks a free user only for steps', async () => {
  const runtime = await launchWithSteps(6240);

  expect(runtime.services.health.permissionRequests).toEqual([['steps']]);
});

test('keeps the steps of today across a relaunch', async () => {
  const runtime = await relaunchRuntime(await launchWithSteps(6240));

  expect(selectTodaySteps(runtime.store.getState())).toBe(6240);
});

test('omits steps once permission is revoked', async () => {
  const runtime = await launchWithSteps(6240);

  runtime.services.health.permission = 'denied';
  await refreshHealth(runtime);

  expect(selectTodaySteps(runtime.store.getState())).toBeNull();
});

test('omits the steps of an earlier date', async () => {
  const runtime = await launchWithSteps(6240);

  await moveToDate(runtime, '2027-01-09');

  expect(selectTodaySteps(runtime.store.getState())).toBeNull();
});

test('keeps the last snapshot when a read fails', async () => {
  const runtime = await launchWithSteps(6240);
  runtime.services.health.isReadFailing = true;

  expect(await refreshHealth(runtime)).toBe(false);
  expect(selectTodaySteps(runtime.store.getState())).toBe(6240);
});

test('removes the snapshot when health is turned off', async () => {
  const runtime = await launchWithSteps(6240);

  disableSteps(runtime);

  expect(runtime.store.getState().health.snapshot).toBeNull();
});

test('discards a read that ends after all data was deleted', async () => {
  const runtime = await launchWithSteps(6240);
  const { getSnapshot } = runtime.services.health;
  runtime.services.health.getSnapshot = async (date, query) => {
    await deleteLocalData(runtime);
    return getSnapshot(date, query);
  };

  await refreshHealth(runtime);

  expect(runtime.store.getState().health).toEqual(INITIAL_HEALTH_STATE);
});

test('does not prompt when the health store is unavailable', async () => {
  const runtime = await launchRuntime();
  runtime.services.health.availability = 'unavailable';

  expect(await enableSteps(runtime)).toBe('unavailable');
  expect(runtime.services.health.permissionRequests).toEqual([]);
});

test('detects that a required update was installed', async () => {
  const runtime = await launchRuntime();
  runtime.services.health.availability = 'updateRequired';
  await enableSteps(runtime);

  runtime.services.health.availability = 'available';
  await refreshHealth(runtime);

  expect(runtime.store.getState().health.availability).toBe('available');
});

test('leaves steps off when the permission request rejects', async () => {
  const runtime = await launchRuntime();
  jest.spyOn(runtime.services.health, 'requestPermission').mockRejectedValue(new Error('Timeout'));

  expect(await enableSteps(runtime)).toBe('failed');
  expect(runtime.store.getState().health.stepsEnabled).toBe(false);
});
