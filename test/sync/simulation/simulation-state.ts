import type { Timestamp } from '@/domain/dates';

import type { Expectation, EditLog } from './expectations';
import type { Random } from './random';
import { createFakeCloudAccount, type FakeCloudAccount } from '../../../dev/fakes/fake-sync';
import type { SeedData } from '../../../dev/scenarios/seed-data';
import { createMemoryStorage } from '../../fakes/memory-storage';
import { launchRuntime, type TestRuntime } from '../../support/test-runtime';
import { createDeviceServices, turnSyncOn } from '../support/devices';

export const MS_PER_HOUR = 3_600_000;

const MAX_CLOCK_SKEW_MS = 26 * MS_PER_HOUR;

/** Two days before the end of a month, so that devices disagree about the current month. */
const START_TIME = Date.parse('2027-01-30T09:00:00Z');

const DEVICE_SEEDS: SeedData[] = [
  {
    isPro: true,
    habits: [
      { title: 'Walk', history: `xx${'-'.repeat(28)}xx` },
      { title: 'Read', history: 'xs-' },
    ],
  },
  { isPro: true, habits: [{ title: 'Swim', history: '-xx' }], profile: { firstName: 'Noor' } },
  { isPro: true },
];

export interface SimulatedDevice {
  name: string;
  runtime: TestRuntime;
  clockSkewMs: number;
  /** True during an event. Further events can happen while it waits for the cloud. */
  isBusy: boolean;
  /** Expectations that are void if the device loses its storage before it has synced. */
  unsyncedExpectations: Expectation[];
  /** The storage as the operating system last backed it up. */
  systemBackup: [string, string][];
}

export interface Simulation {
  random: Random;
  time: Timestamp;
  account: FakeCloudAccount;
  devices: SimulatedDevice[];
  backupTexts: string[];
  syncedExpectations: Expectation[];
  editLog: EditLog;
  /** The names of this run's event types, each repeated by its weight. */
  eventPool: string[];
  eventLog: string[];
}

export async function createSimulation(random: Random, eventPool: string[]): Promise<Simulation> {
  const account = createFakeCloudAccount();
  const devices: SimulatedDevice[] = [];
  for (const [index, deviceSeed] of DEVICE_SEEDS.entries()) {
    const clockSkewMs = random.drawInteger(2 * MAX_CLOCK_SKEW_MS + 1) - MAX_CLOCK_SKEW_MS;
    const services = createDeviceServices(account);
    services.clock.timestamp = START_TIME + clockSkewMs;
    const runtime = await launchRuntime(deviceSeed, services);
    await turnSyncOn(runtime);
    devices.push({
      name: `device${index + 1}`,
      runtime,
      clockSkewMs,
      isBusy: false,
      unsyncedExpectations: [],
      systemBackup: [],
    });
  }
  return {
    random,
    time: START_TIME,
    account,
    devices,
    backupTexts: [],
    syncedExpectations: [],
    editLog: { tombstones: [], unmarkedCards: [] },
    eventPool,
    eventLog: [],
  };
}

/** Starts a new process on a copy of `items`, which the previous process cannot write to. */
export async function restartDevice(device: SimulatedDevice, items: Iterable<[string, string]>) {
  const services = { ...device.runtime.services, storage: createMemoryStorage(items) };
  device.runtime = await launchRuntime(null, services);
}
