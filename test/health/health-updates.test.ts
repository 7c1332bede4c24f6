import { MS_PER_MINUTE } from '@/domain/dates';
import { startClockUpdates } from '@/effects/clock-updates';
import { startHealthUpdates } from '@/effects/health-updates';
import { closeDay, reopenDay } from '@/stores/deck-actions';
import { setRingGoal } from '@/stores/health-actions';

import { launchWithRings } from './launch-with-rings';
import { buildRingHabit } from '../../dev/scenarios/health-seed';
import { flushEffects, resumeRuntime } from '../support/effects';
import { getSummary, launchRuntime, type TestRuntime } from '../support/test-runtime';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startUpdates(runtime: TestRuntime) {
  startClockUpdates(runtime);
  const stopUpdates = startHealthUpdates(runtime);
  await flushEffects();
  return stopUpdates;
}

test('reads at launch and then every 15 minutes', async () => {
  const runtime = await launchWithRings();
  await startUpdates(runtime);

  await jest.advanceTimersByTimeAsync(44 * MS_PER_MINUTE);

  expect(runtime.services.health.readDates).toHaveLength(3);
});

test('reads on foreground', async () => {
  const runtime = await launchWithRings();
  await startUpdates(runtime);

  await resumeRuntime(runtime);

  expect(runtime.services.health.readDates).toHaveLength(2);
});

test('reads no more once stopped', async () => {
  const runtime = await launchWithRings();
  const stopUpdates = await startUpdates(runtime);

  stopUpdates();
  await jest.advanceTimersByTimeAsync(60 * MS_PER_MINUTE);

  expect(runtime.services.health.readDates).toHaveLength(1);
});

test('completes a met ring when the day is reopened', async () => {
  const runtime = await launchWithRings();
  runtime.services.health.setActivity({ move: 500 });
  closeDay(runtime);
  await startUpdates(runtime);

  reopenDay(runtime);
  await flushEffects();

  expect(getSummary(runtime, 'ring_move').outcome).toBe('done');
});

test('applies a changed goal to today', async () => {
  const runtime = await launchWithRings();
  runtime.services.health.provider = 'healthConnect';
  runtime.services.health.setActivity({ move: 360 });
  await startUpdates(runtime);

  setRingGoal(runtime, 'ring_move', 350);
  await flushEffects();

  expect(getSummary(runtime, 'ring_move').outcome).toBe('done');
});

test('archives a ring habit whose ring is off on this device', async () => {
  const runtime = await launchRuntime({ isPro: true, habits: [buildRingHabit('ring_move')] });

  await startUpdates(runtime);

  expect(getSummary(runtime, 'ring_move').status).toBe('archived');
});
