import { UNDO_WINDOW_MS } from '@/domain/cards';
import {
  applyCardAction,
  closeDay,
  correctCard,
  reopenDay,
  undoCardAction,
} from '@/stores/deck-actions';
import { selectIsDayClosed } from '@/stores/selectors';

import {
  completeToday,
  getDeckTitles,
  getStreak,
  getSummary,
  launchRuntime,
  moveToDate,
  relaunchRuntime,
  skipToday,
} from '../support/test-runtime';

const THREE_HABITS = { habits: [{ title: 'Walk' }, { title: 'Read' }, { title: 'Train' }] };

describe('skip', () => {
  test('increments skipCount when the card is already skipped', async () => {
    const runtime = await launchRuntime(THREE_HABITS);

    await skipToday(runtime, 'Walk');
    await skipToday(runtime, 'Walk');

    expect(getSummary(runtime, 'Walk').card.skipCount).toBe(2);
  });

  test('orders skips that happen within one millisecond', async () => {
    const runtime = await launchRuntime(THREE_HABITS);

    await skipToday(runtime, 'Read');
    await skipToday(runtime, 'Walk');

    expect(getDeckTitles(runtime)).toEqual(['Train', 'Read', 'Walk']);
  });

  test('keeps the deck order across a relaunch', async () => {
    const runtime = await launchRuntime(THREE_HABITS);

    await skipToday(runtime, 'Walk');

    expect(getDeckTitles(await relaunchRuntime(runtime))).toEqual(['Read', 'Train', 'Walk']);
  });

  test('starts the next day in sortOrder', async () => {
    const runtime = await launchRuntime(THREE_HABITS);
    await skipToday(runtime, 'Walk');

    await moveToDate(runtime, '2027-01-09');

    expect(getDeckTitles(runtime)).toEqual(['Walk', 'Read', 'Train']);
  });

  test('is refused for a done card', async () => {
    const runtime = await launchRuntime(THREE_HABITS);
    await completeToday(runtime, 'Walk');

    expect(await skipToday(runtime, 'Walk')).toBe('alreadyDone');
  });
});

test('refuses to complete the card of a future date', async () => {
  const runtime = await launchRuntime(THREE_HABITS);

  const result = await applyCardAction(runtime, {
    habitId: 'Walk',
    date: '2027-01-09',
    action: 'done',
  });

  expect(result).toBe('notDue');
});

describe('undo', () => {
  test('restores the exact previous card', async () => {
    const runtime = await launchRuntime(THREE_HABITS);
    await skipToday(runtime, 'Walk');
    const skippedCard = getSummary(runtime, 'Walk').card;
    await completeToday(runtime, 'Walk');

    undoCardAction(runtime);

    expect(getSummary(runtime, 'Walk').card).toEqual(skippedCard);
  });

  test('leaves no stored card for a card that was untouched', async () => {
    const runtime = await launchRuntime(THREE_HABITS);
    await skipToday(runtime, 'Walk');

    undoCardAction(runtime);

    expect(await runtime.repository.readMonth('2027-01')).toEqual({ cards: {}, days: {} });
  });

  test('does nothing after 5 seconds', async () => {
    const runtime = await launchRuntime(THREE_HABITS);
    await completeToday(runtime, 'Walk');
    runtime.services.clock.timestamp += UNDO_WINDOW_MS;

    undoCardAction(runtime);

    expect(getSummary(runtime, 'Walk').outcome).toBe('done');
  });

  test('reopens a day that was closed within its window', async () => {
    const runtime = await launchRuntime(THREE_HABITS);
    await completeToday(runtime, 'Walk');
    closeDay(runtime);

    undoCardAction(runtime);

    expect(selectIsDayClosed(runtime.store.getState())).toBe(false);
  });

  test('keeps the completion when the process is killed during the window', async () => {
    const runtime = await launchRuntime(THREE_HABITS);
    await completeToday(runtime, 'Walk');

    const relaunched = await launchRuntime(null, runtime.services);

    expect(getSummary(relaunched, 'Walk').outcome).toBe('done');
  });
});

describe('closing the day', () => {
  const seed = { habits: [{ title: 'Walk', history: 'xxx' }] };

  test('counts an unfinished card as missed', async () => {
    const runtime = await launchRuntime(seed);

    closeDay(runtime);

    expect(getStreak(runtime, 'Walk')).toBe(0);
  });

  test('refuses a later swipe', async () => {
    const runtime = await launchRuntime(seed);
    closeDay(runtime);

    expect(await completeToday(runtime, 'Walk')).toBe('dayClosed');
  });

  test('is reversed by reopening', async () => {
    const runtime = await launchRuntime(seed);
    closeDay(runtime);

    reopenDay(runtime);

    expect(getStreak(runtime, 'Walk')).toBe(3);
  });
});

describe('correction', () => {
  test('repairs the streak when a free user marks yesterday done', async () => {
    const runtime = await launchRuntime({ habits: [{ title: 'Walk', history: 'xxx-' }] });

    await correctCard(runtime, { habitId: 'Walk', date: '2027-01-07' }, true);

    expect(getStreak(runtime, 'Walk')).toBe(4);
  });

  test("returns today's card to the deck when it is unmarked", async () => {
    const runtime = await launchRuntime({
      habits: [{ title: 'Walk', todayCard: { state: 'done' } }],
    });

    await correctCard(runtime, { habitId: 'Walk', date: '2027-01-08' }, false);

    expect(getDeckTitles(runtime)).toEqual(['Walk']);
  });

  test.each([
    { isPro: false, expected: false },
    { isPro: true, expected: true },
  ])(
    'of a date before yesterday returns $expected when isPro is $isPro',
    async ({ isPro, expected }) => {
      const runtime = await launchRuntime({ isPro, habits: [{ title: 'Walk', history: 'x-x' }] });

      expect(await correctCard(runtime, { habitId: 'Walk', date: '2027-01-06' }, true)).toBe(
        expected,
      );
    },
  );

  test('restores a skipped day that is marked done and then unmarked', async () => {
    const runtime = await launchRuntime({ habits: [{ title: 'Walk', history: 's' }] });
    const cardKey = { habitId: 'Walk', date: '2027-01-07' };

    await correctCard(runtime, cardKey, true);
    await correctCard(runtime, cardKey, false);

    expect(getSummary(runtime, 'Walk').progress.recentOutcomes).toEqual([
      { date: '2027-01-07', outcome: 'skipped' },
    ]);
  });

  test('is refused for a date before the first schedule entry', async () => {
    const runtime = await launchRuntime({ habits: [{ title: 'Walk' }] });

    expect(await correctCard(runtime, { habitId: 'Walk', date: '2027-01-07' }, true)).toBe(false);
  });

  test('is refused for a ring card', async () => {
    const runtime = await launchRuntime({
      isPro: true,
      habits: [{ title: 'Move', kind: 'ring_move', history: '-' }],
    });

    expect(await correctCard(runtime, { habitId: 'Move', date: '2027-01-07' }, true)).toBe(false);
  });
});
