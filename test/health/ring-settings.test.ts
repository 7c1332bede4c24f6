import {
  disableRingCards,
  disableSteps,
  enableRingCards,
  enableSteps,
  refreshHealth,
  setRingEnabled,
  setRingGoal,
} from '@/stores/health-actions';
import { selectCanAddHabit } from '@/stores/selectors';

import { launchWithRings } from './launch-with-rings';
import {
  getDeckTitles,
  getStreak,
  getSummary,
  launchRuntime,
  moveToDate,
} from '../support/test-runtime';

/** More than 7 days after the seeded entitlement was last checked. */
const GATE_CLOSED_DATE = '2027-01-16';

test('refuses ring cards to a free user without prompting', async () => {
  const runtime = await launchRuntime();

  expect(await enableRingCards(runtime)).toBe('needsPro');
  expect(runtime.services.health.permissionRequests).toEqual([]);
});

test('adds a card for each ring after the existing habits', async () => {
  const runtime = await launchRuntime({ isPro: true, habits: [{ title: 'Read' }] });

  await enableRingCards(runtime);

  expect(getDeckTitles(runtime)).toEqual(['Read', 'Move ring', 'Exercise ring', 'Stand ring']);
});

test('adds no card for a ring that the device cannot supply', async () => {
  const runtime = await launchRuntime({ isPro: true });
  runtime.services.health.unsupportedRings = ['ring_exercise', 'ring_stand'];

  await enableRingCards(runtime);

  expect(getDeckTitles(runtime)).toEqual(['Move ring']);
});

test('reuses the fixed habit ids when ring cards are turned on again', async () => {
  const runtime = await launchRuntime({ isPro: true });
  await enableRingCards(runtime);

  disableRingCards(runtime);
  await enableRingCards(runtime);

  const habitIds = runtime.store.getState().catalog.habits.map((habit) => habit.id);
  expect(habitIds).toEqual(['ring_move', 'ring_exercise', 'ring_stand']);
});

test('removes every ring card when ring cards are turned off', async () => {
  const runtime = await launchWithRings(['ring_move', 'ring_stand'], [{ title: 'Read' }]);

  disableRingCards(runtime);

  expect(getDeckTitles(runtime)).toEqual(['Read']);
});

test('removes only the card of the ring that is switched off', async () => {
  const runtime = await launchWithRings(['ring_move', 'ring_stand']);

  setRingEnabled(runtime, 'ring_move', false);

  expect(getDeckTitles(runtime)).toEqual(['Stand ring']);
});

test('continues a streak across the days on which its ring was switched off', async () => {
  const runtime = await launchWithRings();
  runtime.services.health.setActivity({ move: 500 }, '2027-01-08');
  runtime.services.health.setActivity({ move: 500 }, '2027-01-12');
  await refreshHealth(runtime);
  setRingEnabled(runtime, 'ring_move', false);

  await moveToDate(runtime, '2027-01-12');
  setRingEnabled(runtime, 'ring_move', true);
  await refreshHealth(runtime);

  expect(getStreak(runtime, 'ring_move')).toBe(2);
});

test('leaves steps off for a user who turned them off before enabling rings', async () => {
  const runtime = await launchRuntime({ isPro: true });
  await enableSteps(runtime);
  disableSteps(runtime);

  await enableRingCards(runtime);

  expect(runtime.store.getState().health.stepsEnabled).toBe(false);
});

test('completes no ring card while the Pro gate is closed', async () => {
  const runtime = await launchWithRings();
  await moveToDate(runtime, GATE_CLOSED_DATE);

  runtime.services.health.setActivity({ move: 900 });
  await refreshHealth(runtime);

  expect(getSummary(runtime, 'ring_move').outcome).toBe('unscheduled');
});

test('counts no ring habit toward the free limit', async () => {
  const manualHabits = [{ title: 'Read' }, { title: 'Walk' }, { title: 'Water' }];
  const runtime = await launchWithRings(['ring_move', 'ring_stand'], manualHabits);

  await moveToDate(runtime, GATE_CLOSED_DATE);

  expect(getDeckTitles(runtime)).toEqual(['Read', 'Walk', 'Water']);
  expect(selectCanAddHabit(runtime.store.getState())).toBe(true);
});

test.each([0, 3050, NaN])('rejects a move goal of %d', async (goal) => {
  const runtime = await launchWithRings();

  expect(() => setRingGoal(runtime, 'ring_move', goal)).toThrow(/Invalid/);
});
