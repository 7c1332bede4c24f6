import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/render-app';

test('acceptance check 2: Add opens the Pro screen for a free user with four habits', async () => {
  const habits = ['Walk', 'Read', 'Train', 'Swim'].map((title) => ({ title }));
  const runtime = await renderApp({ seed: { habits }, path: '/habits' });

  await pressButton('Add');

  expect(screen.getByRole('heading', { name: 'Sundeck Pro' })).toBeOnTheScreen();
  expect(runtime.store.getState().catalog.habits).toHaveLength(4);
});
