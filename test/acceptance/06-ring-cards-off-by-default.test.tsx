import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support/render-app';

const SWITCH_NAME = 'Activity-ring cards';

test('acceptance check 6: activity-ring cards are off, and turning them on asks for health permission', async () => {
  const { services } = await renderApp({ seed: { isPro: true }, path: '/settings' });
  expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
  expect(services.health.permissionRequests).toEqual([]);

  await pressControl('switch', SWITCH_NAME);

  expect(services.health.permissionRequests).toEqual([expect.arrayContaining(['ring_move'])]);
  expect(screen.getByRole('switch', { name: SWITCH_NAME })).toBeChecked();
});
