import { getMonthKey } from '@/domain/dates';
import { getCompletionPercent, type TrendDayCount } from '@/domain/trends';
import { toWeekdayMask } from '@/domain/weekdays';
import { closeDay, correctCard } from '@/stores/deck-actions';
import { archiveHabits, deleteHabit } from '@/stores/habit-actions';
import { loadMonthRange } from '@/stores/trend-actions';
import { getFirstTrendMonth, selectHabitCompletion, selectTrend } from '@/stores/trend-selectors';

import type { SeedHabit } from '../../dev/scenarios/seed-data';
import { TEST_DATE } from '../fakes/fake-clock';
import { completeToday, launchRuntime, type TestRuntime } from '../support/test-runtime';

function launchWithHabits(...habits: SeedHabit[]) {
  return launchRuntime({ isPro: true, habits });
}

async function loadTrend(runtime: TestRuntime, dayCount: TrendDayCount = 30) {
  await loadMonthRange(runtime, getFirstTrendMonth(TEST_DATE, dayCount), getMonthKey(TEST_DATE));
  return selectTrend(runtime.store.getState(), dayCount)!;
}

test('is null until its months are loaded', async () => {
  const runtime = await launchWithHabits({ title: 'Walk', history: 'x'.repeat(40) });

  expect(selectTrend(runtime.store.getState(), 30)).toBeNull();
});

test('counts skipped and untouched days as due, and excused days as not due', async () => {
  const runtime = await launchWithHabits({ title: 'Walk', history: 'xs-ex' });

  expect((await loadTrend(runtime)).total).toEqual({ doneCount: 2, dueCount: 4 });
});

test('shows the open cards in the bar of today but leaves them out of the total', async () => {
  const runtime = await launchWithHabits({ title: 'Walk' }, { title: 'Read' });
  await completeToday(runtime, 'Walk');

  const { bars, total } = await loadTrend(runtime);

  expect(bars.at(-1)).toMatchObject({ date: TEST_DATE, doneCount: 1, dueCount: 2 });
  expect(total).toEqual({ doneCount: 1, dueCount: 1 });
});

test('counts an unfinished card once the day is closed', async () => {
  const runtime = await launchWithHabits({ title: 'Walk', history: 'x' });

  closeDay(runtime);

  expect((await loadTrend(runtime)).total).toEqual({ doneCount: 1, dueCount: 2 });
});

test('gives a rest day no percentage and a missed day 0', async () => {
  const wednesdays = toWeekdayMask([3]);
  const runtime = await launchWithHabits({ title: 'Walk', weekdays: wednesdays, history: '--' });

  const [wednesday, thursday] = (await loadTrend(runtime)).bars.slice(-3).map(getCompletionPercent);

  expect({ wednesday, thursday }).toEqual({ wednesday: 0, thursday: null });
});

test('compares the last 30 days with the 30 before them', async () => {
  const runtime = await launchWithHabits({
    title: 'Walk',
    history: 'x-'.repeat(15) + 'x'.repeat(29),
  });

  expect((await loadTrend(runtime)).percentChange).toBe(50);
});

test('makes no comparison when nothing was due in the earlier period', async () => {
  const runtime = await launchWithHabits({ title: 'Walk', history: 'x'.repeat(29) });

  expect((await loadTrend(runtime)).percentChange).toBeNull();
});

test('splits exactly 365 days into calendar months', async () => {
  const runtime = await launchWithHabits({
    title: 'Walk',
    history: 'x'.repeat(800),
    todayCard: { state: 'done' },
  });

  const { bars, total } = await loadTrend(runtime, 365);

  expect(total.dueCount).toBe(365);
  expect(bars.map((bar) => bar.dueCount)).toEqual([
    23, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31, 8,
  ]);
});

test('loads 13 months for 365 days of a ten-year history', async () => {
  const runtime = await launchWithHabits({ title: 'Walk', history: 'x'.repeat(3650) });

  await loadTrend(runtime, 365);

  expect(Object.keys(runtime.store.getState().months)).toHaveLength(13);
});

test('follows a correction in an earlier month', async () => {
  const runtime = await launchWithHabits({ title: 'Walk', history: 'x'.repeat(20) });
  await loadTrend(runtime);

  await correctCard(runtime, { habitId: 'Walk', date: '2026-12-25' }, false);

  expect((await loadTrend(runtime)).total).toEqual({ doneCount: 19, dueCount: 20 });
});

test('keeps the days of an archived habit', async () => {
  const runtime = await launchWithHabits({ title: 'Walk', history: 'xx' });

  archiveHabits(runtime, ['Walk']);

  expect((await loadTrend(runtime)).total).toEqual({ doneCount: 2, dueCount: 2 });
});

test('drops the days of a deleted habit before its cards are purged', async () => {
  const runtime = await launchWithHabits({ title: 'Walk', history: 'xx' });

  deleteHabit(runtime, 'Walk');

  expect((await loadTrend(runtime)).total).toEqual({ doneCount: 0, dueCount: 0 });
});

test('selectHabitCompletion counts only the cards of its habit', async () => {
  const runtime = await launchWithHabits(
    { title: 'Walk', history: 'xxxx' },
    { title: 'Read', history: 'x--' },
  );
  await loadTrend(runtime, 365);

  expect(selectHabitCompletion(runtime.store.getState(), 'Read')).toEqual({
    doneCount: 1,
    dueCount: 3,
  });
});

test('getCompletionPercent does not round a rate with a miss up to 100', () => {
  expect(getCompletionPercent({ doneCount: 364, dueCount: 365 })).toBe(99);
});
