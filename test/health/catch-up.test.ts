import { listDates } from '@/domain/dates';
import { listCatchUpDates } from '@/domain/health/catch-up';
import { refreshEntitlement } from '@/stores/entitlement-actions';
import { refreshHealth, setRingGoal } from '@/stores/health-actions';
import { updateCheckpoint } from '@/stores/history-actions';

import { launchWithRings } from './launch-with-rings';
import { getStreak, getSummary, moveToDate } from '../support/test-runtime';

test('applies a ring that was met after the last read to its own date only', async () => {
  const runtime = await launchWithRings();
  await refreshHealth(runtime);
  runtime.services.health.setActivity({ move: 520 }, '2027-01-08');

  await moveToDate(runtime, '2027-01-09', '07:00');
  await refreshHealth(runtime);

  expect(getSummary(runtime, 'ring_move')).toMatchObject({
    outcome: 'open',
    progress: { recentOutcomes: [{ date: '2027-01-08', outcome: 'done' }] },
  });
});

test('restores a streak of 28 days across a month boundary', async () => {
  const runtime = await launchWithRings();
  await refreshHealth(runtime);
  for (const date of listDates('2027-01-08', '2027-02-04')) {
    runtime.services.health.setActivity({ move: 520 }, date);
  }

  await moveToDate(runtime, '2027-02-05');
  await refreshHealth(runtime);
  await refreshEntitlement(runtime);
  await refreshHealth(runtime);
  await updateCheckpoint(runtime);

  expect(getStreak(runtime, 'ring_move')).toBe(28);
});

test('reads at most 30 earlier dates', () => {
  expect(listCatchUpDates('2026-06-01', '2027-01-31')).toEqual(
    listDates('2027-01-01', '2027-01-30'),
  );
});

test('reads no earlier date whose ring cards are all done', async () => {
  const runtime = await launchWithRings();
  runtime.services.health.setActivity({ move: 520 });
  await refreshHealth(runtime);

  await moveToDate(runtime, '2027-01-09');
  await refreshHealth(runtime);

  expect(runtime.services.health.readDates).toEqual(['2027-01-08', '2027-01-09']);
});

test('counts data that a watch delivers on the next day', async () => {
  const runtime = await launchWithRings();
  await moveToDate(runtime, '2027-01-09', '00:01');
  await refreshHealth(runtime);

  runtime.services.health.setActivity({ move: 520 }, '2027-01-08');
  await refreshHealth(runtime);

  expect(getStreak(runtime, 'ring_move')).toBe(1);
});

test('retries the same dates after a failed read', async () => {
  const runtime = await launchWithRings();
  const { health } = runtime.services;
  for (const date of listDates('2027-01-08', '2027-01-10')) health.setActivity({ move: 520 }, date);
  await moveToDate(runtime, '2027-01-11');
  health.isReadFailing = true;
  await refreshHealth(runtime);

  health.isReadFailing = false;
  await refreshHealth(runtime);

  expect(getStreak(runtime, 'ring_move')).toBe(3);
});

test('does not apply a lowered goal to yesterday', async () => {
  const runtime = await launchWithRings();
  runtime.services.health.provider = 'healthConnect';
  runtime.services.health.setActivity({ move: 300 }, '2027-01-08');
  await moveToDate(runtime, '2027-01-09');

  setRingGoal(runtime, 'ring_move', 250);
  await refreshHealth(runtime);
  await refreshHealth(runtime);

  expect(getStreak(runtime, 'ring_move')).toBe(0);
});
