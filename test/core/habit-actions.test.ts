import { findNextDueDate } from '@/domain/schedule';
import { EVERY_DAY, toWeekdayMask } from '@/domain/weekdays';
import {
  archiveHabits,
  createHabit,
  deleteHabit,
  pauseHabits,
  reorderHabits,
  restoreHabit,
  resumeHabits,
  updateHabit,
} from '@/stores/habit-actions';
import { purgeDeletedCards, updateCheckpoint } from '@/stores/history-actions';

import { buildHabitInput } from '../support/habit-input';
import {
  completeToday,
  getDeckTitles,
  getStreak,
  getSummary,
  launchRuntime,
  moveToDate,
} from '../support/test-runtime';

const MONDAY = toWeekdayMask([1]);
const MONDAY_WEDNESDAY_FRIDAY = toWeekdayMask([1, 3, 5]);
const FOUR_HABITS = ['Walk', 'Read', 'Train', 'Swim'].map((title) => ({ title }));

describe('the free limit', () => {
  test('refuses a fifth habit', async () => {
    const runtime = await launchRuntime({ habits: FOUR_HABITS });

    expect(createHabit(runtime, buildHabitInput())).toBeNull();
  });

  test('counts a paused habit', async () => {
    const runtime = await launchRuntime({ habits: FOUR_HABITS });
    pauseHabits(runtime, ['Swim'], null);

    expect(createHabit(runtime, buildHabitInput())).toBeNull();
  });

  test('refuses to restore a fifth habit', async () => {
    const runtime = await launchRuntime({ habits: FOUR_HABITS });
    archiveHabits(runtime, ['Swim']);
    createHabit(runtime, buildHabitInput());

    expect(restoreHabit(runtime, 'Swim')).toBe(false);
  });

  test('keeps the first four of five habits in the deck', async () => {
    const runtime = await launchRuntime({ habits: [...FOUR_HABITS, { title: 'Cook' }] });

    expect(getDeckTitles(runtime)).toEqual(['Walk', 'Read', 'Train', 'Swim']);
  });

  test('refuses an edit of a read-only habit', async () => {
    const runtime = await launchRuntime({ habits: [...FOUR_HABITS, { title: 'Cook' }] });

    expect(updateHabit(runtime, 'Cook', buildHabitInput())).toBe(false);
  });

  test('does not count read-only days as misses', async () => {
    const runtime = await launchRuntime({
      habits: [...FOUR_HABITS, { title: 'Cook', history: 'xxx' }],
    });
    await moveToDate(runtime, '2027-02-10');

    archiveHabits(runtime, ['Swim']);
    await completeToday(runtime, 'Cook');

    expect(getStreak(runtime, 'Cook')).toBe(4);
  });
});

describe('a weekday edit', () => {
  test('keeps a Mon/Wed/Fri streak of 12 when the habit becomes daily', async () => {
    const history = 'x--x-x-'.repeat(4);
    const runtime = await launchRuntime({
      habits: [{ title: 'Train', weekdays: MONDAY_WEDNESDAY_FRIDAY, history }],
    });

    updateHabit(runtime, 'Train', buildHabitInput({ weekdays: EVERY_DAY }));

    expect(getStreak(runtime, 'Train')).toBe(12);
  });

  test("drops today's unfinished card when it removes today's weekday", async () => {
    const runtime = await launchRuntime({ habits: [{ title: 'Walk' }] });

    updateHabit(runtime, 'Walk', buildHabitInput({ weekdays: MONDAY }));

    expect(getDeckTitles(runtime)).toEqual([]);
  });

  test("keeps today's done card when it removes today's weekday", async () => {
    const runtime = await launchRuntime({
      habits: [{ title: 'Walk', todayCard: { state: 'done' } }],
    });

    updateHabit(runtime, 'Walk', buildHabitInput({ weekdays: MONDAY }));

    expect(getSummary(runtime, 'Walk').outcome).toBe('done');
  });

  test('needs at least one weekday', async () => {
    const runtime = await launchRuntime({ habits: [{ title: 'Walk' }] });

    expect(() => updateHabit(runtime, 'Walk', buildHabitInput({ weekdays: 0 }))).toThrow(
      'Choose at least one day.',
    );
  });
});

describe('a pause', () => {
  test('turns a streak of 20 into 21 with one completion after a week', async () => {
    const runtime = await launchRuntime({ habits: [{ title: 'Walk', history: 'x'.repeat(20) }] });
    pauseHabits(runtime, ['Walk'], '2027-01-15');

    await moveToDate(runtime, '2027-01-15');
    await completeToday(runtime, 'Walk');

    expect(getStreak(runtime, 'Walk')).toBe(21);
  });

  test("returns today's card when it is resumed on its first day", async () => {
    const runtime = await launchRuntime({ habits: [{ title: 'Walk' }] });
    pauseHabits(runtime, ['Walk'], null);

    resumeHabits(runtime, ['Walk']);

    expect(getDeckTitles(runtime)).toEqual(['Walk']);
  });

  test.each([
    { resumeDate: '2027-06-02', expected: '2027-06-07' },
    { resumeDate: null, expected: null },
  ])('until $resumeDate makes $expected the next due Monday', async ({ resumeDate, expected }) => {
    const runtime = await launchRuntime({ habits: [{ title: 'Walk', weekdays: MONDAY }] });

    pauseHabits(runtime, ['Walk'], resumeDate);

    expect(findNextDueDate([getSummary(runtime, 'Walk').schedule], '2027-01-08')).toBe(expected);
  });
});

test('keeps the streak of a habit that is restored after months in the archive', async () => {
  const runtime = await launchRuntime({ habits: [{ title: 'Walk', history: 'xxx' }] });
  archiveHabits(runtime, ['Walk']);
  await moveToDate(runtime, '2027-04-20');

  restoreHabit(runtime, 'Walk');

  expect(getSummary(runtime, 'Walk')).toMatchObject({ status: 'active', progress: { streak: 3 } });
});

test('an edit starts a habit that was created while the clock was years ahead', async () => {
  const runtime = await launchRuntime();
  await moveToDate(runtime, '2030-01-01');
  const habitId = createHabit(runtime, buildHabitInput({ title: 'Walk' }));
  await moveToDate(runtime, '2027-01-08');

  updateHabit(runtime, habitId, buildHabitInput({ title: 'Walk' }));

  expect(getDeckTitles(runtime)).toEqual(['Walk']);
});

test('orders the deck as the habits were reordered', async () => {
  const runtime = await launchRuntime({ habits: FOUR_HABITS });

  reorderHabits(runtime, ['Swim', 'Walk', 'Train', 'Read']);

  expect(getDeckTitles(runtime)).toEqual(['Swim', 'Walk', 'Train', 'Read']);
});

test('leaves only the tombstone of a deleted habit in storage', async () => {
  const runtime = await launchRuntime({ habits: [{ title: 'Walk', history: 'x'.repeat(70) }] });

  deleteHabit(runtime, 'Walk');
  await purgeDeletedCards(runtime);
  await updateCheckpoint(runtime);
  await runtime.repository.flush();

  const storedText = [...runtime.services.storage.items.values()].join();
  expect(storedText.match(/.{0,11}"Walk/g)).toEqual(['"recordId":"Walk']);
});
