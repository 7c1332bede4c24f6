import { startEffects } from '@/effects/start-effects';
import { applyCardAction, correctCard } from '@/stores/deck-actions';
import { selectDeck } from '@/stores/selectors';

import { createFakeClock } from '../fakes/fake-clock';
import { resumeRuntime } from '../support/effects';
import {
  completeToday,
  getStreak,
  getSummary,
  launchRuntime,
  relaunchRuntime,
} from '../support/test-runtime';
import { createTestServices } from '../support/test-services';

const MS_PER_HOUR = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function launchWithEffects(clock, history = '') {
  const runtime = await launchRuntime(
    { habits: [{ title: 'Walk', history }] },
    createTestServices({ clock }),
  );
  startEffects(runtime);
  return runtime;
}

async function advanceTime(runtime, durationMs) {
  runtime.services.clock.timestamp += durationMs;
  await jest.advanceTimersByTimeAsync(durationMs);
}

async function enterForegroundAt(runtime, date, time) {
  runtime.services.clock.setLocalTime(date, time);
  await resumeRuntime(runtime);
}

function getDeckDate(runtime) {
  return selectDeck(runtime.store.getState()).date;
}

test("shows today's deck when resumed at 07:00 after a night in the background", async () => {
  const runtime = await launchWithEffects(createFakeClock('2027-01-08', '22:00'));
  await completeToday(runtime, 'Walk');

  await enterForegroundAt(runtime, '2027-01-09', '07:00');

  expect(selectDeck(runtime.store.getState())).toMatchObject({ date: '2027-01-09', completed: [] });
});

test('keeps the streak when the month changes while the app is open', async () => {
  const runtime = await launchWithEffects(createFakeClock('2027-01-31', '23:00'), 'xxx');
  await completeToday(runtime, 'Walk');

  await advanceTime(runtime, MS_PER_HOUR + 100);

  expect(getSummary(runtime, 'Walk')).toMatchObject({ outcome: 'open', progress: { streak: 4 } });
});

test("leaves the new day's card untouched when a drag ends after midnight", async () => {
  const runtime = await launchWithEffects(createFakeClock('2027-01-08', '23:59'));
  await advanceTime(runtime, 61_000);

  await applyCardAction(runtime, { habitId: 'Walk', date: '2027-01-08', action: 'done' });

  expect(getSummary(runtime, 'Walk')).toMatchObject({ outcome: 'open', progress: { streak: 1 } });
});

test.each([
  { hourCount: 24, expectedDate: '2026-10-25' },
  { hourCount: 25, expectedDate: '2026-10-26' },
])(
  'shows $expectedDate $hourCount hours into the 25-hour day in Berlin',
  async ({ hourCount, expectedDate }) => {
    const runtime = await launchWithEffects(
      createFakeClock('2026-10-25', '00:00', 'Europe/Berlin'),
    );

    await advanceTime(runtime, hourCount * MS_PER_HOUR);

    expect(getDeckDate(runtime)).toBe(expectedDate);
  },
);

test('continues the streak at 00:30 after the 23-hour day in Berlin', async () => {
  const runtime = await launchWithEffects(
    createFakeClock('2026-03-29', '00:30', 'Europe/Berlin'),
    'xx',
  );
  await completeToday(runtime, 'Walk');

  await advanceTime(runtime, 23 * MS_PER_HOUR);
  await completeToday(runtime, 'Walk');

  expect(getStreak(runtime, 'Walk')).toBe(4);
});

test('stores a completion at 19:00 in Chicago under the local date', async () => {
  const runtime = await launchWithEffects(
    createFakeClock('2027-01-31', '19:00', 'America/Chicago'),
  );

  await completeToday(runtime, 'Walk');

  const { cards } = await runtime.repository.readMonth('2027-01');
  expect(Object.keys(cards.Walk)).toEqual(['31']);
});

describe('when the clock returns from Tuesday to Monday', () => {
  async function completeTuesdayAndReturn() {
    const runtime = await launchWithEffects(createFakeClock('2027-01-12'), 'xs');
    await completeToday(runtime, 'Walk');
    await enterForegroundAt(runtime, '2027-01-11', '23:00');
    return runtime;
  }

  test("resumes Monday's card", async () => {
    const runtime = await completeTuesdayAndReturn();

    expect(getSummary(runtime, 'Walk')).toMatchObject({ outcome: 'open', card: { skipCount: 1 } });
  });

  test("keeps Tuesday's completion", async () => {
    const runtime = await completeTuesdayAndReturn();
    await completeToday(runtime, 'Walk');

    await enterForegroundAt(runtime, '2027-01-12', '09:00');

    expect(getStreak(runtime, 'Walk')).toBe(3);
  });
});

test('discards a checkpoint whose month is edited after the clock has returned to it', async () => {
  const runtime = await launchWithEffects(createFakeClock('2027-02-01'), 'xxx-');
  await enterForegroundAt(runtime, '2027-01-31', '23:00');
  await correctCard(runtime, { habitId: 'Walk', date: '2027-01-31' }, true);

  runtime.services.clock.setLocalTime('2027-02-01');

  expect(getStreak(await relaunchRuntime(runtime), 'Walk')).toBe(4);
});
