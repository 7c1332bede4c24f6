import { fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { selectGoals, selectPeople } from '@/stores/people-selectors';

import type { SeedData } from '../../dev/scenarios/seed-data';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
} from '../support/render-app';

const PRO_SEED: SeedData = {
  isPro: true,
  profile: { personalWord: 'Steady' },
  people: [{ name: 'Sam', relation: 'child' }],
  goals: ['To hike the ridge'],
  habits: [{ title: 'Read', personId: 'Sam', reason: 'Bedtime stories' }],
};
const LAPSED_SEED = { ...PRO_SEED, isPro: false };

function openPeopleScreen(seed = PRO_SEED) {
  return renderApp({ seed, path: '/people' });
}

describe('Voice', () => {
  test('selects the pressed voice with Pro', async () => {
    await renderApp({ seed: PRO_SEED, path: '/voice' });

    await pressControl('radio', 'Savage');

    expect(screen.getByRole('radio', { name: 'Savage' })).toBeChecked();
  });

  test('opens the Pro screen from a locked voice, and keeps Balanced', async () => {
    const runtime = await renderApp({ seed: {}, path: '/voice' });

    await pressControl('radio', 'Savage');

    expect(screen).toHavePathname('/pro');
    expect(runtime.store.getState().catalog.profile?.voice).toBe('balanced');
  });
});

describe('People & Why', () => {
  test('lists a new supporter', async () => {
    await openPeopleScreen();

    await pressButton('Add supporter');
    enterText('Name', 'Miso');
    await pressControl('radio', 'Pet');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Miso' })).toHaveTextContent(/Pet/);
  });

  test('removes a supporter after a confirmation', async () => {
    await openPeopleScreen();

    await pressButton('Sam');
    await pressButton('Delete supporter');
    await pressButton('Delete');

    expect(screen.getByText('Who’s in your corner?')).toBeOnTheScreen();
  });

  test('explains a blank name and adds nobody', async () => {
    const runtime = await openPeopleScreen();

    await pressButton('Add supporter');
    enterText('Name', '   ');
    await pressButton('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(selectPeople(runtime.store.getState())).toHaveLength(1);
  });

  test('shows an edited goal', async () => {
    await openPeopleScreen();

    await pressButton('“To hike the ridge”');
    enterText('Reason', 'To swim the lake');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: '“To swim the lake”' })).toBeOnTheScreen();
  });

  test('removes a goal after a confirmation', async () => {
    await openPeopleScreen();

    await pressButton('“To hike the ridge”');
    await pressButton('Delete goal');
    await pressButton('Delete');

    expect(screen.getByText('What is it all for?')).toBeOnTheScreen();
  });

  test('adds one goal when Save is pressed twice', async () => {
    const runtime = await openPeopleScreen({ isPro: true });
    await pressButton('Add goal');
    enterText('Reason', 'To swim the lake');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(selectGoals(runtime.store.getState())).toHaveLength(1);
  });

  test('shows a chosen personal word', async () => {
    await openPeopleScreen({ isPro: true });

    await pressButton('Choose a word');
    enterText('Personal word', 'Brave');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Your word, Brave' })).toBeOnTheScreen();
  });

  test('removes the personal word after a confirmation', async () => {
    await openPeopleScreen();

    await pressButton('Your word, Steady');
    await pressButton('Delete word');
    await pressButton('Delete');

    expect(screen.getByRole('button', { name: 'Choose a word' })).toBeOnTheScreen();
  });

  test.each([
    ['Add supporter', 'Name'],
    ['Add goal', 'Reason'],
    ['Your word, Steady', 'Personal word'],
  ])('asks before discarding the text typed under "%s"', async (buttonLabel, fieldLabel) => {
    await openPeopleScreen();
    await pressButton(buttonLabel);
    enterText(fieldLabel, 'Robin');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('Robin');
  });

  test('leads from the locked preview to the Pro screen', async () => {
    await openPeopleScreen({});

    await pressButton('Unlock with Pro');

    expect(screen).toHavePathname('/pro');
  });

  test('shows the locked preview for a free user’s link to an editor', async () => {
    await renderApp({ seed: {}, path: '/people/person' });

    expect(screen.getByRole('button', { name: 'Unlock with Pro' })).toBeOnTheScreen();
  });
});

describe('a habit’s person and reason', () => {
  test('appear in Habit Detail with Pro', async () => {
    await renderApp({ seed: PRO_SEED, path: '/habit/Read' });

    expect(screen.getByText('For Sam')).toBeOnTheScreen();
    expect(screen.getByText('“Bedtime stories”')).toBeOnTheScreen();
  });

  test('do not appear in Habit Detail without Pro', async () => {
    await renderApp({ seed: LAPSED_SEED, path: '/habit/Read' });

    expect(screen.queryByText(/Sam|Bedtime/)).toBeNull();
  });

  test('show "Just me" when another device has deleted the person', async () => {
    await renderApp({ seed: { ...PRO_SEED, people: [] }, path: '/habit/Read/edit' });

    expect(screen.getByRole('radio', { name: 'Just me' })).toBeChecked();
  });
});
