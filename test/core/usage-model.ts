import * as fc from 'fast-check';

import { addDays } from '@/domain/dates';
import { closeDay, correctCard, reopenDay } from '@/stores/deck-actions';
import { createHabit, pauseHabits, resumeHabits, updateHabit } from '@/stores/habit-actions';
import { updateCheckpoint } from '@/stores/history-actions';

import { buildHabitInput } from '../support/habit-input';
import { completeToday, launchRuntime, moveToDate, skipToday } from '../support/test-runtime';

export const HABIT_ID = 'id-1';

const stepArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('completeDays'),
      dayCount: fc.integer({ min: 1, max: 12 }),
    }),
  },
  fc.record({ type: fc.constant('wait'), dayCount: fc.constantFrom(1, 1, 2, 9, 40) }),
  fc.record({ type: fc.constantFrom('complete', 'skip', 'close', 'reopen', 'resume') }),
  fc.record({ type: fc.constant('pause'), dayCount: fc.integer({ min: 1, max: 20 }) }),
  fc.record({ type: fc.constant('setWeekdays'), weekdays: fc.integer({ min: 1, max: 127 }) }),
  fc.record({
    type: fc.constant('correct'),
    daysAgo: fc.integer({ min: 0, max: 45 }),
    isDone: fc.boolean(),
  }),
);

/** Random use of one habit over several months. */
export function createStepsArbitrary(maxLength) {
  return fc.array(stepArbitrary, { minLength: maxLength / 2, maxLength }).map((steps) =>
    steps.flatMap((step) =>
      step.type === 'completeDays'
        ? Array(step.dayCount)
            .fill([{ type: 'complete' }, { type: 'wait', dayCount: 1 }])
            .flat()
        : step,
    ),
  );
}

export async function launchWithOneHabit() {
  const lastCheckedAt = Date.parse('2100-01-01');
  const entitlement = { active: true, plan: 'lifetime', expiresAt: null, lastCheckedAt };
  const runtime = await launchRuntime({ deviceValues: { entitlement } });
  createHabit(runtime, buildHabitInput());
  await runtime.repository.flush();
  return runtime;
}

export async function applyStep(runtime, step) {
  const { today } = runtime.store.getState();
  const handlers = {
    complete: () => completeToday(runtime, HABIT_ID),
    skip: () => skipToday(runtime, HABIT_ID),
    close: () => closeDay(runtime),
    reopen: () => reopenDay(runtime),
    wait: () => moveToDate(runtime, addDays(today, step.dayCount)),
    pause: () => pauseHabits(runtime, [HABIT_ID], addDays(today, step.dayCount)),
    resume: () => resumeHabits(runtime, [HABIT_ID]),
    setWeekdays: () => updateHabit(runtime, HABIT_ID, buildHabitInput({ weekdays: step.weekdays })),
    correct: () =>
      correctCard(runtime, { habitId: HABIT_ID, date: addDays(today, -step.daysAgo) }, step.isDone),
  };
  await handlers[step.type]();
  await updateCheckpoint(runtime);
}

/** Counts streaks from a plain list of days, with none of the app's schedule or checkpoint code. */
export function countStreaksByBruteForce(steps) {
  const FRIDAY_INDEX = 5;
  const days = [];
  let weekdays = 127;
  let resumeIndex = 0;

  function updateToday() {
    const index = days.length - 1;
    days[index].isDue =
      index >= resumeIndex && Boolean((weekdays >> ((FRIDAY_INDEX + index) % 7)) & 1);
  }

  function startDay() {
    days.push({ isDone: false, isClosed: false });
    updateToday();
  }

  startDay();
  for (const step of steps) {
    const today = days.at(-1);
    if (step.type === 'complete' && today.isDue && !today.isClosed) today.isDone = true;
    if (step.type === 'close') today.isClosed = true;
    if (step.type === 'reopen') today.isClosed = false;
    if (step.type === 'pause') resumeIndex = days.length - 1 + step.dayCount;
    if (step.type === 'resume') resumeIndex = 0;
    if (step.type === 'setWeekdays') weekdays = step.weekdays;
    if (step.type === 'correct') {
      const day = days[days.length - 1 - step.daysAgo];
      if (day?.isDue || day?.isDone) day.isDone = step.isDone;
    }
    updateToday();
    if (step.type === 'wait') for (let count = 0; count < step.dayCount; count += 1) startDay();
  }

  let streak = 0;
  let bestStreak = 0;
  for (const day of days) {
    const isOver = day.isClosed || day !== days.at(-1);
    if (day.isDone) streak += 1;
    else if (day.isDue && isOver) streak = 0;
    bestStreak = Math.max(bestStreak, streak);
  }
  return { streak, bestStreak };
}
