import { act, screen } from '@testing-library/react-native';

import { createHabit } from '@/stores/habit-actions';
import { selectFirstName, selectIsOnboarded } from '@/stores/selectors';

import { buildHabitInput } from '../support/habit-input';
import {
  enterText,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../support/render-app';

async function submitName(firstName: string) {
  const runtime = await renderApp();
  enterText('First name', firstName);
  await pressButton('Continue');
  return runtime;
}

test.each([
  ['Enter a name.', '   '],
  ['Use 30 characters or fewer.', 'W'.repeat(31)],
])('stays on the name step with "%s"', async (message, firstName) => {
  await submitName(firstName);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('stores the name trimmed and otherwise as typed', async () => {
  const runtime = await submitName('  100%25 {name} ');

  await pressButton('Not now');

  expect(selectFirstName(runtime.store.getState())).toBe('100%25 {name}');
});

test('keeps the name after Back from the habit step', async () => {
  await submitName('Maya');

  await pressButton('Back');

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Maya');
});

test('creates the chosen preset with its word and scene', async () => {
  const runtime = await submitName('Maya');

  await pressControl('radio', 'Sleep early');
  await pressButton('Add habit');

  expect(runtime.store.getState().catalog.habits).toMatchObject([
    { title: 'Sleep early', word: 'Sleep', sceneId: 'dunes' },
  ]);
});

test('creates a custom habit with a proposed word and scene', async () => {
  const runtime = await submitName('Maya');

  await pressControl('radio', 'My own');
  enterText('Title', 'Evening yoga');
  await pressButton('Add habit');

  expect(runtime.store.getState().catalog.habits).toMatchObject([
    { title: 'Evening yoga', word: 'Stretch', sceneId: 'blossom' },
  ]);
});

test('does not finish with a blank custom title', async () => {
  const runtime = await submitName('Maya');

  await pressControl('radio', 'My own');
  await pressButton('Add habit');

  expect(screen.getByRole('alert')).toHaveTextContent('Give your habit a title.');
  expect(selectIsOnboarded(runtime.store.getState())).toBe(false);
});

test('opens an empty Today after Not now', async () => {
  await submitName('Maya');

  await pressButton('Not now');

  expect(screen.getByText('Your deck is empty')).toBeOnTheScreen();
});

test('does not show onboarding on the next launch', async () => {
  const runtime = await submitName('Maya');
  await pressButton('Add habit');

  await relaunchApp(runtime);

  expect(screen.getByText('0 of 1 done')).toBeOnTheScreen();
});

test('skips the habit step when a habit already exists', async () => {
  const runtime = await renderApp();
  act(() => void createHabit(runtime, buildHabitInput()));

  enterText('First name', 'Maya');
  await pressButton('Continue');

  expect(screen.getByText('0 of 1 done')).toBeOnTheScreen();
});

test('asks for the name when a deep link opens the habit step', async () => {
  await renderApp({ path: '/onboarding/first-habit' });

  expect(screen.getByLabelText('First name')).toBeOnTheScreen();
});

test('opens the returning-user screen from its link', async () => {
  await renderApp();

  await pressButton('I already use Sundeck');

  expect(screen.getByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
});
