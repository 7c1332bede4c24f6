import { screen } from '@testing-library/react-native';

import { selectFirstName } from '@/stores/selectors';

import { enterText, pressButton, renderApp } from '../support/render-app';

async function openNameScreen() {
  const runtime = await renderApp({ seed: {}, path: '/settings' });
  await pressButton('Name');
  return runtime;
}

test('shows the trimmed name in Settings after saving', async () => {
  await openNameScreen();

  enterText('First name', '  Noor ');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Name' })).toHaveAccessibilityValue({ text: 'Noor' });
});

test('explains a name of 31 characters and keeps the stored name', async () => {
  const runtime = await openNameScreen();

  enterText('First name', 'a'.repeat(31));
  await pressButton('Save');

  expect(screen.getByText('Use 30 characters or fewer.')).toBeOnTheScreen();
  expect(selectFirstName(runtime.store.getState())).toBe('Maya');
});

test('keeps the typed name when the user declines to discard it', async () => {
  await openNameScreen();

  enterText('First name', 'Noor');
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Noor');
});

test('returns to Settings without saving after Discard', async () => {
  await openNameScreen();

  enterText('First name', 'Noor');
  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByRole('button', { name: 'Name' })).toHaveAccessibilityValue({ text: 'Maya' });
});
