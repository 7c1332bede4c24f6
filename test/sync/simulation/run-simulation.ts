import { fromDayNumber, MS_PER_DAY } from '@/domain/dates';
import { refreshClock } from '@/stores/launch-actions';

import { EXCLUSIVE_EVENTS, INTERRUPTING_EVENTS } from './device-events';
import { EDIT_EVENTS } from './edit-events';
import { createRandom, type Random } from './random';
import {
  createSimulation,
  MS_PER_HOUR,
  restartDevice,
  type SimulatedDevice,
  type Simulation,
} from './simulation-state';
import { verifyOutcome } from './verify-outcome';

const EVENTS = { ...EDIT_EVENTS, ...INTERRUPTING_EVENTS, ...EXCLUSIVE_EVENTS };
const REQUIRED_EVENT_NAMES = ['completeCard', 'exportBackup', 'runSync', 'turnSyncOn'];

const STEP_COUNTS = [15, 40, 80, 160];
const CRASH_PROBABILITIES = [0, 0.1, 0.4];

/** The chance that another event happens before a given cloud request. */
const INTERLEAVING_PROBABILITY = 0.2;

/** An interleaved event can restart a run, whose requests cause further events without bound. */
const MAX_INTERLEAVING_EVENT_COUNT = 600;

/** The chance that an event within an Undo window is the Undo. */
const UNDO_PROBABILITY = 0.25;

/** Drives three devices through random events. Rejects with the seed and its events on a failure. */
export async function runSimulation(seed: number) {
  const random = createRandom(seed);
  const simulation = await createSimulation(random, drawEventPool(random));
  try {
    await runSteps(simulation);
    return {
      eventCount: simulation.eventLog.length,
      expectationCount: await verifyOutcome(simulation),
    };
  } catch (cause) {
    throw new Error(`Seed ${seed} failed after: ${simulation.eventLog.join(', ')}`, { cause });
  }
}

/**
 * Leaves out about half of the event types. With all of them, the frequent full syncs would repair
 * a lost update before the final check could see it.
 */
function drawEventPool(random: Random) {
  return Object.entries(EVENTS)
    .filter(([name]) => REQUIRED_EVENT_NAMES.includes(name) || random.drawBoolean())
    .flatMap(([name, { weight }]) => Array<string>(weight).fill(name));
}

async function runSteps(simulation: Simulation) {
  const { random, devices } = simulation;
  for (const { runtime } of devices) {
    runtime.services.sync.beforeRequest = async () => {
      if (simulation.eventLog.length >= MAX_INTERLEAVING_EVENT_COUNT) return;
      if (random.drawBoolean(INTERLEAVING_PROBABILITY))
        await applyRandomEvent(simulation, random.drawItem(devices));
    };
  }

  const stepCount = random.drawItem(STEP_COUNTS);
  const crashProbability = random.drawItem(CRASH_PROBABILITIES);
  let device = devices[0];
  for (let step = 0; step < stepCount; step++) {
    // Half of the steps follow the previous one at once, which is within its Undo window.
    if (random.drawBoolean()) {
      device = random.drawItem(devices);
      simulation.time += random.drawInteger(4 * MS_PER_HOUR);
    }
    if (random.drawBoolean(crashProbability)) await crashDuringEvent(simulation, device);
    else await applyRandomEvent(simulation, device);
  }
}

async function applyRandomEvent(simulation: Simulation, device: SimulatedDevice) {
  const { random } = simulation;
  const { runtime, isBusy } = device;
  await setDeviceTime(device, ++simulation.time + device.clockSkewMs);

  const eventName = drawEventName(simulation, device);
  simulation.eventLog.push(`${device.name} ${eventName}`);
  device.isBusy = true;
  try {
    await EVENTS[eventName].apply({ simulation, random, device, runtime });
  } finally {
    device.isBusy = isBusy;
    simulation.editLog.tombstones.push(...runtime.store.getState().catalog.tombstones);
  }
  await device.runtime.repository.flush();
}

function drawEventName({ random, eventPool }: Simulation, { runtime, isBusy }: SimulatedDevice) {
  if (runtime.store.getState().undo && random.drawBoolean(UNDO_PROBABILITY)) return 'undoSwipe';
  return random.drawItem(eventPool.filter((name) => !(isBusy && name in EXCLUSIVE_EVENTS)));
}

/** Also does what the clock and Undo effects would. The devices are in UTC. */
async function setDeviceTime({ runtime }: SimulatedDevice, now: number) {
  const { today, undo } = runtime.store.getState();
  runtime.services.clock.timestamp = now;
  if (fromDayNumber(now / MS_PER_DAY) !== today) await refreshClock(runtime);
  if (undo && undo.expiresAt <= now) runtime.store.setState({ undo: null });
}

/** Stores only the first few writes of an event, and then restarts the device. */
async function crashDuringEvent(simulation: Simulation, device: SimulatedDevice) {
  const { storage } = device.runtime.services;
  const storedExpectations = [...device.unsyncedExpectations];
  storage.remainingWriteCount = simulation.random.drawItem([0, 1, 1, 2, 2, 3, 4, 5, 7]);
  try {
    await applyRandomEvent(simulation, device);
  } catch (error) {
    if (storage.remainingWriteCount > 0) throw error;
    device.unsyncedExpectations = device.unsyncedExpectations.filter((expectation) =>
      storedExpectations.includes(expectation),
    );
  }
  simulation.eventLog.push(`${device.name} crash`);
  await restartDevice(device, device.runtime.services.storage.items);
}
