import * as fc from 'fast-check';

import { getMonthStorageKey, STORAGE_KEYS } from '@/persistence/storage-schema';

import { applyStep, createStepsArbitrary, HABIT_ID, launchWithOneHabit } from './usage-model';
import { getSummary, launchRuntime } from '../support/test-runtime';
import { createTestServices } from '../support/test-services';

/** Returns what a process that is killed after each single write leaves behind. */
async function recordCrashPoints(steps) {
  const runtime = await launchWithOneHabit();
  const { storage, clock } = runtime.services;
  const crashPoints = [];
  for (const methodName of ['setItem', 'removeItem']) {
    const write = storage[methodName];
    storage[methodName] = async (...args) => {
      await write(...args);
      crashPoints.push({ items: new Map(storage.items), timestamp: clock.timestamp });
    };
  }
  for (const step of steps) {
    await applyStep(runtime, step);
    await runtime.repository.flush();
  }
  return crashPoints;
}

function launchFromCrashPoint({ items, timestamp }) {
  const services = createTestServices();
  services.clock.timestamp = timestamp;
  services.storage.items = new Map(items);
  return launchRuntime(null, services);
}

function assertAtEachCrashPoint(assertCrashPoint) {
  const property = fc.asyncProperty(createStepsArbitrary(30), async (steps) => {
    for (const crashPoint of await recordCrashPoints(steps)) await assertCrashPoint(crashPoint);
  });
  return fc.assert(property, { seed: 2, numRuns: 20 });
}

test('a relaunch after any write reads back every completed write', () =>
  assertAtEachCrashPoint(async (crashPoint) => {
    const { repository, store } = await launchFromCrashPoint(crashPoint);

    expect(store.getState().catalog).toEqual(
      JSON.parse(crashPoint.items.get(STORAGE_KEYS.catalog)),
    );
    for (const month of await repository.listStoredMonths()) {
      const writtenText = crashPoint.items.get(getMonthStorageKey(month));
      expect(await repository.readMonth(month)).toEqual(JSON.parse(writtenText));
    }
  }));

test('a relaunch after any write has the progress that a rebuild from the months gives', () =>
  assertAtEachCrashPoint(async (crashPoint) => {
    const relaunched = await launchFromCrashPoint(crashPoint);
    crashPoint.items.delete(STORAGE_KEYS.checkpoint);
    const rebuilt = await launchFromCrashPoint(crashPoint);

    expect(getSummary(relaunched, HABIT_ID).progress).toEqual(
      getSummary(rebuilt, HABIT_ID).progress,
    );
  }));
