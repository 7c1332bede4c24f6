import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildHealthState, buildRingHabit } from '../../dev/scenarios/health-seed';
import type { SeedData, SeedHabit } from '../../dev/scenarios/seed-data';
import { TEST_DATE } from '../fakes/fake-clock';
import { flushUpdates, pressButton, pressControl, renderApp } from '../support/render-app';
import { getDeckTitles, getSummary } from '../support/test-runtime';

const ARCHIVE_PAUSES: SeedHabit['pauses'] = [
  { cause: 'archive', fromDate: TEST_DATE, toDate: null },
];
const PAUSED_HABIT: SeedHabit = {
  title: 'Swim',
  pauses: [{ cause: 'pause', fromDate: TEST_DATE, toDate: '2027-03-01' }],
};
const LINKED_HABIT_SEED: SeedData = {
  people: [{ name: 'Sam', relation: 'child' }],
  habits: [{ title: 'Read', personId: 'Sam' }],
};

function openHabits(seed: SeedData) {
  return renderApp({ seed, path: '/habits' });
}

function getRow(title: string) {
  return screen.getByRole('button', { name: new RegExp(`^${title}, `) });
}

describe('rows', () => {
  test('labels a row with its schedule, reminder, streak and last seven days', async () => {
    await openHabits({ habits: [{ title: 'Walk', reminderTime: '10:30', history: 'xxxx-xx' }] });

    expect(getRow('Walk')).toHaveAccessibleName(
      /^Walk, Every day · 10:30( AM)?, 2-day streak, 5 of 6 done in the last 7 days$/,
    );
  });

  test('names the linked person with Pro', async () => {
    await openHabits({ ...LINKED_HABIT_SEED, isPro: true });

    expect(getRow('Read')).toHaveAccessibleName(/for Sam/);
  });

  test('omits the linked person without Pro', async () => {
    await openHabits(LINKED_HABIT_SEED);

    expect(getRow('Read')).not.toHaveAccessibleName(/Sam/);
  });

  test('opens Habit Detail from a row', async () => {
    await openHabits({ habits: [{ title: 'Walk' }] });

    await pressButton(/^Walk, /);

    expect(screen.getByRole('checkbox', { name: 'Today, To do' })).toBeOnTheScreen();
  });

  test('opens the ring settings from the control of a ring habit', async () => {
    await openHabits({
      isPro: true,
      habits: [buildRingHabit('ring_move')],
      deviceValues: { health: buildHealthState(['ring_move']) },
    });

    await pressButton('Settings for Move ring');

    expect(screen.getByRole('switch', { name: /^Move/ })).toBeChecked();
  });

  test('renders all of 40 habits', async () => {
    await openHabits({
      isPro: true,
      habits: Array.from({ length: 40 }, (_, index) => ({ title: `Habit ${index}` })),
    });

    expect(screen.getAllByLabelText(/^Edit Habit/)).toHaveLength(40);
  });
});

describe('actions on all habits', () => {
  test('Pause all empties the deck', async () => {
    const runtime = await openHabits({ habits: [{ title: 'Walk' }, { title: 'Read' }] });

    await pressButton('Pause all');
    await pressButton('Pause');

    expect(getDeckTitles(runtime)).toEqual([]);
  });

  test('Pause all keeps the end date of an existing pause', async () => {
    const runtime = await openHabits({ habits: [{ title: 'Walk' }, PAUSED_HABIT] });

    await pressButton('Pause all');
    await pressControl('radio', 'Just today');
    await pressButton('Pause');

    expect(getSummary(runtime, 'Swim').resumeDate).toBe('2027-03-01');
  });

  test('Resume all returns paused habits to the deck', async () => {
    const runtime = await openHabits({
      habits: [PAUSED_HABIT, { ...PAUSED_HABIT, title: 'Read' }],
    });

    await pressButton('Resume all');

    expect(getDeckTitles(runtime)).toEqual(['Swim', 'Read']);
  });
});

describe('Reorder', () => {
  function openReorder() {
    const habits = [{ title: 'Walk' }, { title: 'Read' }, { title: 'Swim' }];
    return renderApp({ seed: { habits }, path: '/reorder' });
  }

  async function dragRow(habitId: string, translationY: number, finalState: State) {
    await act(async () =>
      fireGestureHandler(getByGestureTestId(`reorder-${habitId}`), [
        { state: State.BEGAN, translationY: 0 },
        { state: State.ACTIVE, translationY: 0 },
        { state: State.ACTIVE, translationY },
        { state: finalState, translationY },
      ]),
    );
    await flushUpdates();
  }

  test('moves a row that is dragged beyond the list to its end', async () => {
    const runtime = await openReorder();

    await dragRow('Walk', 2000, State.END);

    expect(getDeckTitles(runtime)).toEqual(['Read', 'Swim', 'Walk']);
  });

  test('keeps the order when the system cancels a drag', async () => {
    const runtime = await openReorder();

    await dragRow('Walk', 2000, State.CANCELLED);

    expect(getDeckTitles(runtime)).toEqual(['Walk', 'Read', 'Swim']);
  });

  test.each([
    ['Move Swim up', ['Walk', 'Swim', 'Read']],
    ['Move Walk down', ['Read', 'Walk', 'Swim']],
  ])('"%s" reorders the deck without a drag', async (buttonName, expectedTitles) => {
    const runtime = await openReorder();

    await pressButton(buttonName);

    expect(getDeckTitles(runtime)).toEqual(expectedTitles);
  });
});

describe('Archived', () => {
  test('restores a habit to the end of the deck', async () => {
    const runtime = await openHabits({
      habits: [{ title: 'Swim', pauses: ARCHIVE_PAUSES }, { title: 'Walk' }],
    });

    await pressButton('Archived');
    await pressButton('Restore Swim');

    expect(getDeckTitles(runtime)).toEqual(['Walk', 'Swim']);
  });

  test('deletes a habit after confirmation', async () => {
    const runtime = await openHabits({ habits: [{ title: 'Swim', pauses: ARCHIVE_PAUSES }] });

    await pressButton('Archived');
    await pressButton('Delete Swim');
    await pressButton('Delete');

    expect(runtime.store.getState().catalog.habits).toEqual([]);
  });

  test('omits a ring that is switched off', async () => {
    await renderApp({
      seed: { isPro: true, habits: [buildRingHabit('ring_move', { pauses: ARCHIVE_PAUSES })] },
      path: '/archived',
    });

    expect(screen.getByText('Nothing archived')).toBeOnTheScreen();
  });
});
