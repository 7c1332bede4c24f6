import { getMilestoneId, getRemainingDayCount } from '@/domain/milestones';
import { correctCard, undoCardAction } from '@/stores/deck-actions';
import { archiveHabits } from '@/stores/habit-actions';
import { selectHabitSummaries } from '@/stores/selectors';
import { selectMilestones, selectTodayMilestone } from '@/stores/trend-selectors';

import { TEST_DATE } from '../fakes/fake-clock';
import { completeToday, launchRuntime, type TestRuntime } from '../support/test-runtime';

function launchWithHistories(historyByTitle: Record<string, string>) {
  const habits = Object.entries(historyByTitle).map(([title, history]) => ({ title, history }));
  return launchRuntime({ habits });
}

function completeOneSecondLater(runtime: TestRuntime, habitId: string) {
  runtime.services.clock.timestamp += 1000;
  return completeToday(runtime, habitId);
}

test('lists the milestones of all habits, newest first', async () => {
  const runtime = await launchWithHistories({ Walk: 'x'.repeat(32), Read: 'x'.repeat(7) });

  expect(selectMilestones(runtime.store.getState()).map(getMilestoneId)).toEqual([
    'Read:7',
    'Walk:30',
    'Walk:7',
  ]);
});

test('keeps a milestone after its streak ends', async () => {
  const runtime = await launchWithHistories({ Walk: 'xxxxxxx--' });

  expect(selectMilestones(runtime.store.getState())).toMatchObject([
    { dayCount: 7, date: '2027-01-05' },
  ]);
});

test('retracts a milestone on Undo', async () => {
  const runtime = await launchWithHistories({ Walk: 'xxxxxx' });
  await completeOneSecondLater(runtime, 'Walk');

  undoCardAction(runtime);

  expect(selectMilestones(runtime.store.getState())).toEqual([]);
});

test('celebrates the later of two milestones of today', async () => {
  const runtime = await launchWithHistories({ Walk: 'xxxxxx', Read: 'xxxxxx' });

  await completeOneSecondLater(runtime, 'Walk');
  await completeOneSecondLater(runtime, 'Read');

  expect(selectTodayMilestone(runtime.store.getState())?.habit.id).toBe('Read');
});

test('celebrates nothing on the day after a milestone', async () => {
  const runtime = await launchWithHistories({ Walk: 'xxxxxxx' });

  await completeOneSecondLater(runtime, 'Walk');

  expect(selectTodayMilestone(runtime.store.getState())).toBeNull();
});

test('does not celebrate a correction', async () => {
  const runtime = await launchWithHistories({ Walk: 'xxxxxx' });

  await correctCard(runtime, { habitId: 'Walk', date: TEST_DATE }, true);

  expect(selectTodayMilestone(runtime.store.getState())).toBeNull();
});

test('counts the days to a milestone from the longest streak that is not archived', async () => {
  const runtime = await launchWithHistories({
    Walk: 'x'.repeat(20),
    Read: 'x'.repeat(12),
    Swim: 'x',
  });

  archiveHabits(runtime, ['Walk']);

  expect(getRemainingDayCount(selectHabitSummaries(runtime.store.getState()), 30)).toBe(18);
});
