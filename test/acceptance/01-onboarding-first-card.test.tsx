import { screen, within } from '@testing-library/react-native';

import { getTopCard } from '../support/deck-gestures';
import { enterText, pressButton, pressControl, renderApp } from '../support/render-app';
import { getDeckTitles } from '../support/test-runtime';

test('acceptance check 1: after onboarding, Today shows one card whose line has the name', async () => {
  const runtime = await renderApp();

  enterText('First name', 'Maya');
  await pressButton('Continue');
  await pressControl('radio', 'Walk');
  await pressButton('Add habit');

  expect(getDeckTitles(runtime)).toEqual(['Walk']);
  expect(screen.getByText('0 of 1 done')).toBeOnTheScreen();
  expect(within(getTopCard()).getByText(/Maya/)).toBeOnTheScreen();
});
