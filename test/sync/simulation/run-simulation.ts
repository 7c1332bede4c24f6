import { fromDayNumber, MS_PER_DAY } from '@/domain/dates';
import { refreshClock } from '@/stores/launch-actions';

import { EXCLUSIVE_EVENTS, INTERRUPTING_EVENTS } from './device-events';
import { EDIT_EVENTS, type SimulationEvent } from './edit-events';
import {
  createSimulation,
  MS_PER_HOUR,
  restartDevice,
  type SimulatedDevice,
  type Simulation,
} from './simulation-state';
import { verifyOutcome } from './verify-outcome';

const STEP_COUNT = 100;
const CRASH_PROBABILITY = 0.08;

/** The chance that another event happens before a given cloud request. */
const INTERLEAVING_PROBABILITY = 0.15;

const BUSY_DEVICE_EVENTS = repeatByWeight({ ...EDIT_EVENTS, ...INTERRUPTING_EVENTS });
const IDLE_DEVICE_EVENTS = [...BUSY_DEVICE_EVENTS, ...repeatByWeight(EXCLUSIVE_EVENTS)];

function repeatByWeight(events: Record<string, SimulationEvent>) {
  return Object.entries(events).flatMap(([name, { weight, apply }]) =>
    Array.from({ length: weight }, () => ({ name, apply })),
  );
}

/** Drives three devices through random events. Rejects with the seed and its events on a failure. */
export async function runSimulation(seed: number) {
  const simulation = await createSimulation(seed);
  const { random, devices, eventNames } = simulation;
  for (const device of devices) {
    device.runtime.services.sync.beforeRequest = async () => {
      if (random.drawBoolean(INTERLEAVING_PROBABILITY))
        await applyRandomEvent(simulation, random.drawItem(devices));
    };
  }

  try {
    let device = devices[0];
    for (let step = 0; step < STEP_COUNT; step++) {
      // Half of the steps follow the previous one at once, which is within its Undo window.
      if (random.drawBoolean()) {
        device = random.drawItem(devices);
        simulation.time += random.drawInteger(4 * MS_PER_HOUR);
      }
      if (random.drawBoolean(CRASH_PROBABILITY)) await crashDuringEvent(simulation, device);
      else await applyRandomEvent(simulation, device);
    }
    return { eventCount: eventNames.length, expectationCount: await verifyOutcome(simulation) };
  } catch (cause) {
    throw new Error(`Seed ${seed} failed after: ${eventNames.join(', ')}`, { cause });
  }
}

async function applyRandomEvent(simulation: Simulation, device: SimulatedDevice) {
  const { random } = simulation;
  const { runtime, isBusy } = device;
  const now = ++simulation.time + device.clockSkewMs;
  runtime.services.clock.timestamp = now;
  // What the clock and Undo effects do. The devices are in UTC.
  if (fromDayNumber(now / MS_PER_DAY) !== runtime.store.getState().today)
    await refreshClock(runtime);
  runtime.store.setState(({ undo }) => ({ undo: undo && undo.expiresAt > now ? undo : null }));

  const event = random.drawItem(isBusy ? BUSY_DEVICE_EVENTS : IDLE_DEVICE_EVENTS);
  simulation.eventNames.push(`${device.name} ${event.name}`);
  device.isBusy = true;
  try {
    await event.apply({ simulation, random, device, runtime });
  } finally {
    device.isBusy = isBusy;
    simulation.editLog.tombstones.push(...runtime.store.getState().catalog.tombstones);
  }
  await device.runtime.repository.flush();
}

/** Stores only the first few writes of an event, and then restarts the device. */
async function crashDuringEvent(simulation: Simulation, device: SimulatedDevice) {
  const { storage } = device.runtime.services;
  const storedExpectations = [...device.unsyncedExpectations];
  storage.remainingWriteCount = simulation.random.drawInteger(6);
  try {
    await applyRandomEvent(simulation, device);
  } catch (error) {
    if (storage.remainingWriteCount > 0) throw error;
    device.unsyncedExpectations = device.unsyncedExpectations.filter((expectation) =>
      storedExpectations.includes(expectation),
    );
  }
  simulation.eventNames.push(`${device.name} crash`);
  await restartDevice(device, device.runtime.services.storage.items);
}
