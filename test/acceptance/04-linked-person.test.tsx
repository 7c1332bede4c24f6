import { screen } from '@testing-library/react-native';

import {
  enterText,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../support/render-app';

test('acceptance check 4: the Read card names the linked person Sam on each launch', async () => {
  let runtime = await renderApp({
    seed: { isPro: true, habits: [{ title: 'Read' }] },
    path: '/habit/Read/edit',
  });
  await pressButton('Add someone');
  enterText('Name', 'Sam');
  await pressControl('radio', 'Child');
  await pressButton('Save');
  expect(screen.getByRole('radio', { name: 'Sam' })).toBeChecked();
  await pressButton('Save');

  for (const date of ['2027-01-08', '2027-01-09', '2027-01-10']) {
    runtime.services.clock.setLocalTime(date);
    runtime = await relaunchApp(runtime);

    expect(screen.getByRole('button', { name: /^Read\..*\bSam\b/ })).toBeOnTheScreen();
  }
});
