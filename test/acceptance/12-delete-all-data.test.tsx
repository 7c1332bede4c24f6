import { screen } from '@testing-library/react-native';

import { pressButton, relaunchApp, renderApp } from '../support/render-app';

test('acceptance check 12: Delete all data returns to Onboarding with no habits', async () => {
  const seed = { habits: [{ title: 'Walk', history: 'xxx' }] };
  const runtime = await renderApp({ seed, path: '/settings' });

  await pressButton('Delete all data');
  await pressButton('Delete all data');
  await pressButton('Delete everything');

  expect(screen.getByLabelText('First name')).toBeOnTheScreen();
  expect((await relaunchApp(runtime)).store.getState().catalog.habits).toEqual([]);
});
