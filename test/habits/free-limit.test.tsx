import { screen } from '@testing-library/react-native';

import type { SeedHabit } from '../../dev/scenarios/seed-data';
import { TEST_DATE } from '../fakes/fake-clock';
import {
  enterForeground,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../support/render-app';
import { getDeckTitles, getSummary } from '../support/test-runtime';

const FOUR_HABITS: SeedHabit[] = ['Walk', 'Read', 'Train', 'Cook'].map((title) => ({ title }));
const FIVE_HABITS: SeedHabit[] = [...FOUR_HABITS, { title: 'Swim' }];
const BUY_LABEL = 'Start 7-day free trial';

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

describe('at the limit', () => {
  test('returns to Habits after the fourth habit is saved', async () => {
    await renderApp({ seed: { habits: FOUR_HABITS.slice(1) }, path: '/habits' });

    await pressButton('Add');
    enterText('Title', 'Swim');
    await pressButton('Save');

    expect(screen.getByText(/Your free deck is full/)).toBeOnTheScreen();
  });

  test('opens the Pro screen for a deep link to the new-habit editor', async () => {
    await renderApp({ seed: { habits: FOUR_HABITS }, path: '/habit/new' });

    expect(getHeading('Sundeck Pro')).toBeOnTheScreen();
  });

  test('continues to the editor after a purchase', async () => {
    await renderApp({ seed: { habits: FOUR_HABITS }, path: '/habits' });

    await pressButton('Add');
    await pressButton(BUY_LABEL);

    expect(getHeading('New habit')).toBeOnTheScreen();
  });

  test('opens the Pro screen in place of restoring a fifth habit', async () => {
    const archivedHabit: SeedHabit = {
      title: 'Swim',
      pauses: [{ cause: 'archive', fromDate: TEST_DATE, toDate: null }],
    };
    const runtime = await renderApp({
      seed: { habits: [...FOUR_HABITS, archivedHabit] },
      path: '/archived',
    });

    await pressButton('Restore Swim');

    expect(getHeading('Sundeck Pro')).toBeOnTheScreen();
    expect(getSummary(runtime, 'Swim').status).toBe('archived');
  });

  test.each(['/habit/new', '/habit/Swim/edit'])(
    'keeps the draft of %s when Pro lapses before Save',
    async (path) => {
      const runtime = await renderApp({ seed: { isPro: true, habits: FIVE_HABITS }, path });
      enterText('Title', 'Dive');
      runtime.services.billing.setState({ ownedPlan: null });
      await enterForeground(runtime);

      await pressButton('Save');
      await pressButton(BUY_LABEL);

      expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dive');
    },
  );
});

describe('above the limit', () => {
  async function openChooseFour() {
    const runtime = await renderApp({ seed: { habits: FIVE_HABITS }, path: '/habits' });
    await pressButton('Choose four');
    return runtime;
  }

  test('lists the fifth habit as read-only, without an edit control', async () => {
    await renderApp({ seed: { habits: FIVE_HABITS }, path: '/habits' });

    expect(screen.getByRole('button', { name: /^Swim, Read-only/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit Swim' })).toBeNull();
  });

  test('opens Habit Detail for a deep link to the editor of a read-only habit', async () => {
    await renderApp({ seed: { habits: FIVE_HABITS }, path: '/habit/Swim/edit' });

    expect(screen.getByText('This habit is read-only')).toBeOnTheScreen();
  });

  test('archives the habit that is not chosen', async () => {
    const runtime = await openChooseFour();

    await pressControl('checkbox', /^Walk/);
    await pressControl('checkbox', /^Swim/);
    await pressButton('Keep these four');

    expect(getDeckTitles(runtime)).toEqual(['Read', 'Train', 'Cook', 'Swim']);
    expect(getSummary(runtime, 'Walk').status).toBe('archived');
  });

  test('returns to Habits after the choice', async () => {
    await openChooseFour();

    await pressButton('Keep these four');

    expect(screen.getByText('4 habits')).toBeOnTheScreen();
  });

  test.each([
    ['Choose 1 more habit.', /^Walk/],
    ['Deselect 1 habit.', /^Swim/],
  ])('archives nothing and says "%s"', async (message, toggledName) => {
    const runtime = await openChooseFour();

    await pressControl('checkbox', toggledName);
    await pressButton('Keep these four');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(getSummary(runtime, 'Swim').status).toBe('readOnly');
  });

  test('returns to Habits with every habit after a purchase', async () => {
    await openChooseFour();

    await pressButton('Keep all with Pro');
    await pressButton(BUY_LABEL);

    expect(screen.getByRole('button', { name: 'Edit Swim' })).toBeOnTheScreen();
  });

  test('does not offer the choice while the store has not confirmed the lapse', async () => {
    const runtime = await renderApp({
      seed: { isPro: true, habits: FIVE_HABITS },
      path: '/habits',
    });

    runtime.services.billing.setState({ connection: 'offline' });
    runtime.services.clock.setLocalTime('2027-01-16');
    await enterForeground(runtime);

    expect(screen.getByText(/haven’t been able to confirm Pro/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Choose four' })).toBeNull();
  });
});

test('leaves /choose-four when there is nothing to choose', async () => {
  await renderApp({ seed: { habits: FOUR_HABITS }, path: '/choose-four' });

  expect(screen.getByText('0 of 4 done')).toBeOnTheScreen();
});
