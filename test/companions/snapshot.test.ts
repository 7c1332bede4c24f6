import { toWeekdayMask } from '@/domain/weekdays';
import { buildCompanionSnapshot } from '@/stores/companion-snapshot';
import { closeDay } from '@/stores/deck-actions';
import { pauseHabits } from '@/stores/habit-actions';
import { refreshHealth } from '@/stores/health-actions';
import { selectCardText } from '@/stores/line-selectors';
import type { Runtime } from '@/stores/runtime';

import { PRO_SEED } from './support';
import { buildHealthState, buildRingHabit } from '../../dev/scenarios/health-seed';
import { launchRuntime, moveToDate, skipToday } from '../support/test-runtime';

const DONE = { state: 'done' } as const;
const FRIDAYS = toWeekdayMask([5]);
const MONDAYS = toWeekdayMask([1]);

function getSnapshot(runtime: Runtime) {
  return buildCompanionSnapshot(runtime.store.getState());
}

function getFirstDay(runtime: Runtime) {
  return getSnapshot(runtime).days[0]!;
}

describe('the days of a snapshot', () => {
  test('are today and the next 7', async () => {
    const { days } = getSnapshot(await launchRuntime(PRO_SEED));

    expect(days).toHaveLength(8);
    expect([days[0]?.date, days[7]?.date]).toEqual(['2027-01-08', '2027-01-15']);
  });

  test('show 0 of 3 after a day of 4 of 4, without the app being opened', async () => {
    const runtime = await launchRuntime({
      habits: [
        { title: 'Walk', todayCard: DONE },
        { title: 'Read', todayCard: DONE },
        { title: 'Drink', todayCard: DONE },
        { title: 'Train', todayCard: DONE, weekdays: FRIDAYS },
      ],
    });

    expect(getSnapshot(runtime).days.slice(0, 2)).toMatchObject([
      { weekday: 'Friday', doneCount: 4, dueCount: 4, captions: ['All done'] },
      { weekday: 'Saturday', doneCount: 0, dueCount: 3, captions: ['3 cards to go'] },
    ]);
  });

  test('equal what the app computes when each date arrives', async () => {
    const runtime = await launchRuntime({
      isPro: true,
      habits: [{ title: 'Walk' }, { title: 'Read' }, { title: 'Train', weekdays: MONDAYS }],
    });
    pauseHabits(runtime, ['Read'], '2027-01-12');
    await skipToday(runtime, 'Walk');
    closeDay(runtime);

    for (const futureDay of getSnapshot(runtime).days.slice(1)) {
      await moveToDate(runtime, futureDay.date);
      expect(getFirstDay(runtime)).toEqual(futureDay);
    }
  });

  test('have a caption for each number of queued completions', async () => {
    const day = getFirstDay(await launchRuntime(PRO_SEED));

    expect(day.captions).toEqual(['2 cards to go', '1 card to go', 'All done']);
  });
});

describe('the cards of a snapshot', () => {
  test('are in deck order', async () => {
    const runtime = await launchRuntime(PRO_SEED);

    await skipToday(runtime, 'Walk');

    expect(getFirstDay(runtime).cards.map(({ habitId }) => habitId)).toEqual(['Read', 'Walk']);
  });

  test('show the personal word on the same dates as the phone', async () => {
    const runtime = await launchRuntime({ ...PRO_SEED, profile: { personalWord: 'Onward' } });

    for (const { date, cards } of getSnapshot(runtime).days) {
      await moveToDate(runtime, date);
      expect(cards[0]?.poster.word).toBe(selectCardText(runtime.store.getState(), 'Walk').word);
    }
  });

  test('mark a ring card', async () => {
    const runtime = await launchRuntime({
      isPro: true,
      habits: [buildRingHabit('ring_move'), { title: 'Walk' }],
    });

    expect(getFirstDay(runtime).cards.map(({ isRing }) => isRing)).toEqual([true, false]);
  });

  test('hold no person, reason or step count', async () => {
    const runtime = await launchRuntime({
      isPro: true,
      people: [{ name: 'Sam', relation: 'partner' }],
      goals: ['Run a marathon'],
      habits: [{ title: 'Read', personId: 'Sam', reason: 'Bedtime stories' }, { title: 'Walk' }],
      deviceValues: { health: buildHealthState() },
    });
    runtime.services.health.setActivity({ steps: 6240 });
    await refreshHealth(runtime);

    expect(JSON.stringify(getSnapshot(runtime))).not.toMatch(/Maya|Sam|marathon|Bedtime|6,?240/);
  });

  test('are replaced by a lock notice without Pro', async () => {
    const snapshot = getSnapshot(await launchRuntime({ ...PRO_SEED, isPro: false }));

    expect(snapshot.days.flatMap(({ cards }) => cards)).toEqual([]);
    expect(snapshot.lockNotice?.word).toBe('Pro');
  });

  test('fit a 100 KB data item with 100 habits of the longest text', async () => {
    const habits = Array.from({ length: 100 }, (_, index) => ({
      id: String(index).padStart(36, '0'),
      title: '🌄'.repeat(40),
    }));

    const snapshot = getSnapshot(await launchRuntime({ isPro: true, habits }));

    expect(Buffer.byteLength(JSON.stringify(snapshot))).toBeLessThan(100_000);
  });
});

describe('the notice of a day', () => {
  const manyHabits = Array.from({ length: 21 }, (_, index) => ({ title: `Habit ${index}` }));

  test.each([
    ['before onboarding', null, 'Set up Sundeck on your phone'],
    ['without habits', {}, 'Add a habit on your phone'],
    [
      'with only a read-only ring',
      { habits: [buildRingHabit('ring_move')] },
      'Add a habit on your phone',
    ],
    ['on a rest day', { habits: [{ title: 'Train', weekdays: MONDAYS }] }, 'Nothing is due today'],
    [
      'with every card done',
      { habits: [{ title: 'Walk', todayCard: DONE }] },
      'That was every card',
    ],
    ['with more cards than fit', { isPro: true, habits: manyHabits }, 'Open Sundeck on your phone'],
  ])('explains the state %s', async (_, seed, expectedTitle) => {
    expect(getFirstDay(await launchRuntime(seed)).notice.title).toBe(expectedTitle);
  });

  test('replaces the cards when the day is closed', async () => {
    const runtime = await launchRuntime(PRO_SEED);

    closeDay(runtime);

    expect(getFirstDay(runtime)).toMatchObject({
      cards: [],
      captions: ['Day closed'],
      notice: { word: 'Closed' },
    });
  });
});
