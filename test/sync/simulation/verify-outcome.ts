import assert from 'node:assert/strict';

import { compareText } from '@/domain/compare-text';
import { getSharedCatalog } from '@/domain/sync/shared-records';
import { refreshClock } from '@/stores/launch-actions';
import { readMonth } from '@/stores/month-loading';
import { selectHasQueuedChanges } from '@/stores/sync/sync-selectors';

import { isMet, isOverridden } from './expectations';
import type { Simulation } from './simulation-state';
import { relaunchRuntime, type TestRuntime } from '../../support/test-runtime';
import { getSyncProblem, launchDevice, syncDevices, turnSyncOn } from '../support/devices';

const FINAL_ROUND_COUNT = 4;

/**
 * Brings every device online and syncs. Throws unless they converge and meet the expectations.
 * Returns the number of expectations that it checked.
 */
export async function verifyOutcome(simulation: Simulation) {
  const { account, devices, editLog, syncedExpectations, time } = simulation;
  const runtimes = devices.map((device) => device.runtime);
  for (const runtime of runtimes) {
    Object.assign(runtime.services.sync, { failure: null, beforeRequest: () => Promise.resolve() });
    runtime.services.clock.timestamp = time;
    await refreshClock(runtime);
    await turnSyncOn(runtime);
  }
  for (let round = 0; round < FINAL_ROUND_COUNT; round++) await syncDevices(...runtimes);

  // A new device has only the cloud's records, so it also proves that the cloud is complete.
  const newDevice = await launchDevice(null, account);
  await syncDevices(newDevice);
  const expectedRecords = await listStoredRecords(newDevice);
  for (const runtime of runtimes) {
    assert.equal(getSyncProblem(runtime), null);
    assert.equal(selectHasQueuedChanges(runtime.store.getState()), false);
    assert.deepEqual(await listStoredRecords(runtime), expectedRecords);
  }

  const expectations = [
    ...syncedExpectations,
    ...devices.flatMap((device) => device.unsyncedExpectations),
  ].filter((expectation) => !isOverridden(expectation, editLog));
  for (const expectation of expectations) {
    assert.ok(
      await isMet(expectation, newDevice),
      `Unmet expectation ${JSON.stringify(expectation)}`,
    );
  }
  return expectations.length;
}

/** Returns every synced record that survives a relaunch, serialized and sorted. */
async function listStoredRecords(device: TestRuntime) {
  const runtime = await relaunchRuntime(device);
  const records: (object | null)[] = Object.values(
    getSharedCatalog(runtime.store.getState().catalog),
  ).flat();
  for (const month of await runtime.repository.listStoredMonths()) {
    const { cards, days } = await readMonth(runtime, month);
    for (const [key, recordsByDay] of Object.entries({ ...cards, days })) {
      for (const [day, record] of Object.entries(recordsByDay))
        records.push({ month, key, day, ...record });
    }
  }
  return records
    .map((record) => JSON.stringify(record, Object.keys(record ?? {}).sort()))
    .sort(compareText);
}
