import { startEffects } from '@/effects/start-effects';
import { applyCardAction } from '@/stores/deck-actions';
import { applyReminderResponse } from '@/stores/reminder-actions';

import { buildHealthState, buildRingHabit } from '../../dev/scenarios/health-seed';
import type { SeedData } from '../../dev/scenarios/seed-data';
import { buildCommand, getCompanionState, getUtcTimestamp } from '../companions/support';
import { flushEffects } from '../support/effects';
import {
  getStreak,
  getSummary,
  launchRuntime,
  moveToDate,
  relaunchRuntime,
  type TestRuntime,
} from '../support/test-runtime';

/** Eight days after the last successful check, so the Pro gate is closed until the next one. */
const STALE_DATE = '2027-01-16';

const FIVE_HABITS = ['Walk', 'Read', 'Train', 'Swim', 'Write'].map((title) => ({ title }));

const FIFTH_HABIT_COMMAND = buildCommand({
  habitId: 'Write',
  date: STALE_DATE,
  createdAt: getUtcTimestamp('08:00', STALE_DATE),
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function launchOnStaleDate(seed: SeedData = { habits: FIVE_HABITS }) {
  const runtime = await launchRuntime({ isPro: true, ...seed });
  runtime.services.clock.setLocalTime(STALE_DATE);
  return relaunchRuntime(runtime);
}

async function runEffects(runtime: TestRuntime) {
  startEffects(runtime);
  await flushEffects();
}

describe('for a habit beyond the free limit', () => {
  test('the Done action that launches the app completes its card', async () => {
    const runtime = await launchOnStaleDate();

    await applyReminderResponse(runtime, { notificationId: `Write:${STALE_DATE}`, action: 'done' });

    expect(getSummary(runtime, 'Write').outcome).toBe('done');
  });

  test('a queued watch command completes its card before the store answers', async () => {
    const runtime = await launchOnStaleDate();
    runtime.services.billing.setState({ connection: 'unresponsive' });
    runtime.services.companions.sendCommand(FIFTH_HABIT_COMMAND);

    await runEffects(runtime);

    expect(getSummary(runtime, 'Write').outcome).toBe('done');
  });

  test('an action is refused from the day after the gate closed', async () => {
    const runtime = await launchOnStaleDate();
    const date = '2027-01-17';
    await moveToDate(runtime, date);

    const result = await applyCardAction(runtime, { habitId: 'Write', date, action: 'done' });

    expect(result).toBe('notDue');
  });
});

test('a watch command that wakes the suspended app leaves the watch unlocked', async () => {
  const runtime = await launchRuntime({ isPro: true, habits: FIVE_HABITS });
  await runEffects(runtime);

  runtime.services.clock.setLocalTime(STALE_DATE);
  runtime.services.companions.sendCommand(FIFTH_HABIT_COMMAND);
  await flushEffects();

  expect(getCompanionState(runtime).snapshot?.lockNotice).toBeNull();
});

test('rings that were met while the app was closed count once the store answers', async () => {
  const runtime = await launchOnStaleDate({
    habits: [buildRingHabit('ring_move')],
    deviceValues: { health: buildHealthState(['ring_move']) },
  });
  runtime.services.health.setActivity({ move: 500 }, '2027-01-14');
  runtime.services.health.setActivity({ move: 500 }, '2027-01-15');

  await runEffects(runtime);

  expect(getStreak(runtime, 'ring_move')).toBe(2);
});
