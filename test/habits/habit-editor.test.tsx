import { act, screen } from '@testing-library/react-native';

import { toWeekdayMask } from '@/domain/weekdays';
import { closeDay } from '@/stores/deck-actions';
import { deleteHabit } from '@/stores/habit-actions';
import { selectIsDayClosed } from '@/stores/selectors';

import type { SeedData } from '../../dev/scenarios/seed-data';
import {
  enterForeground,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../support/render-app';
import { getSummary } from '../support/test-runtime';

const READ_SEED: SeedData = {
  habits: [{ title: 'Read' }],
  people: [{ name: 'Sam', relation: 'child' }],
};

async function openNewHabit() {
  const runtime = await renderApp({ seed: {}, path: '/habits' });
  await pressButton('Add habit');
  return runtime;
}

async function openEditor(seed = READ_SEED) {
  const runtime = await renderApp({ seed, path: '/habits' });
  await pressButton('Edit Read');
  return runtime;
}

describe('a new habit', () => {
  test('appears on Habits after Save', async () => {
    await openNewHabit();

    enterText('Title', ' Evening yoga ');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Evening yoga, Every day/ })).toBeOnTheScreen();
  });

  test('shows the word and the scene that the title proposes', async () => {
    await openNewHabit();

    enterText('Title', 'Evening yoga');

    expect(screen.getByLabelText('Word on the card')).toHaveDisplayValue('Stretch');
    expect(screen.getByRole('radio', { name: 'Cherry blossom' })).toBeChecked();
  });

  test('stores the word and the scene that the user set before the title', async () => {
    const runtime = await openNewHabit();

    enterText('Word on the card', 'Bend');
    await pressControl('radio', 'Northern lights');
    enterText('Title', 'Evening yoga');
    await pressButton('Save');

    expect(runtime.store.getState().catalog.habits).toMatchObject([
      { word: 'Bend', sceneId: 'aurora' },
    ]);
  });

  test('is not created without a title', async () => {
    const runtime = await openNewHabit();

    await pressButton('Save');

    expect(screen.getByText('Give your habit a title.')).toBeOnTheScreen();
    expect(runtime.store.getState().catalog.habits).toEqual([]);
  });

  test.each([
    ['Reopen', false],
    ['Keep it closed', true],
  ])('offers "%s" when it is due on a closed day', async (buttonName, isClosedAfterward) => {
    const runtime = await openNewHabit();
    act(() => closeDay(runtime));

    enterText('Title', 'Swim');
    await pressButton('Save');
    await pressButton(buttonName);

    expect(selectIsDayClosed(runtime.store.getState())).toBe(isClosedAfterward);
  });

  test('offers no reopening when it is not due on the closed day', async () => {
    const runtime = await openNewHabit();
    act(() => closeDay(runtime));

    enterText('Title', 'Swim');
    await pressControl('checkbox', 'Friday');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Edit Swim' })).toBeOnTheScreen();
  });
});

describe('an existing habit', () => {
  test('shows its new title on Habits after Save', async () => {
    await openEditor();

    enterText('Title', 'Read aloud');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Edit Read aloud' })).toBeOnTheScreen();
  });

  test('stores a reminder', async () => {
    const runtime = await openEditor();

    await pressControl('switch', 'Reminder');
    await pressButton('Save');

    expect(getSummary(runtime, 'Read').habit.reminderTime).toMatch(/^\d\d:\d\d$/);
  });

  test('stores a person and a reason with Pro', async () => {
    const runtime = await openEditor({ ...READ_SEED, isPro: true });

    await pressControl('radio', 'Sam');
    enterText('Reason', 'For bedtime stories');
    await pressButton('Save');

    expect(getSummary(runtime, 'Read').habit).toMatchObject({
      personId: 'Sam',
      reason: 'For bedtime stories',
    });
  });

  test('explains a reason that is too long after Pro lapses', async () => {
    const runtime = await openEditor({ ...READ_SEED, isPro: true });
    enterText('Reason', 'W'.repeat(141));
    runtime.services.billing.setState({ ownedPlan: null });
    await enterForeground(runtime);

    await pressButton('Save');

    expect(screen.getByText('Use 140 characters or fewer.')).toBeOnTheScreen();
  });

  test('keeps its person and reason when a free user edits it', async () => {
    const links = { personId: 'Sam', reason: 'For bedtime stories' };
    const runtime = await openEditor({ ...READ_SEED, habits: [{ title: 'Read', ...links }] });

    enterText('Title', 'Read aloud');
    await pressButton('Save');

    expect(getSummary(runtime, 'Read').habit).toMatchObject({ title: 'Read aloud', ...links });
  });

  test('needs at least one weekday', async () => {
    await openEditor({ habits: [{ title: 'Read', weekdays: toWeekdayMask([1]) }] });

    await pressControl('checkbox', 'Monday');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.');
  });
});

describe('leaving the editor', () => {
  test('asks nothing when the edits were reverted', async () => {
    await openEditor();

    enterText('Title', 'Read aloud');
    enterText('Title', 'Read');
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Edit Read' })).toBeOnTheScreen();
  });

  test('stores nothing after Discard', async () => {
    await openEditor();

    enterText('Title', 'Read aloud');
    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Edit Read' })).toBeOnTheScreen();
  });

  test('moves the habit to Archived after confirmation', async () => {
    await openEditor();

    await pressButton('Archive habit');
    await pressButton('Archive');

    expect(screen.getByRole('button', { name: 'Archived' })).toHaveAccessibilityValue({
      text: '1',
    });
  });

  test('keeps the habit when its deletion is cancelled', async () => {
    const runtime = await openEditor();

    await pressButton('Delete habit');
    await pressButton('Cancel');

    expect(getSummary(runtime, 'Read').status).toBe('active');
  });

  test('deletes a habit with unsaved edits without a second question', async () => {
    await openEditor();

    enterText('Title', 'Read aloud');
    await pressButton('Delete habit');
    await pressButton('Delete');

    expect(screen.getByText('Start with one habit')).toBeOnTheScreen();
  });

  test('returns to Habits, not to Habit Detail, after a deletion', async () => {
    await renderApp({ seed: READ_SEED, path: '/habit/Read' });
    await pressButton('Edit');

    await pressButton('Delete habit');
    await pressButton('Delete');

    expect(screen.getByText('Start with one habit')).toBeOnTheScreen();
  });

  test('explains that the habit is gone when it is deleted elsewhere', async () => {
    const runtime = await openEditor();

    await act(async () => deleteHabit(runtime, 'Read'));

    expect(screen.getByText('This habit is gone')).toBeOnTheScreen();
  });
});
