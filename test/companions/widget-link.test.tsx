import { act, screen } from '@testing-library/react-native';

import { flushUpdates, renderApp } from '../support/render-app';

const WIDGET_URL = 'sundeck:///';

test('a tap on a widget opens Today from another screen', async () => {
  const addEventListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  await renderApp({ seed: { habits: [{ title: 'Walk' }] }, path: '/name' });
  const emitUrl = addEventListener.mock.lastCall?.[1] as (event: { url: string }) => void;

  await act(async () => emitUrl({ url: WIDGET_URL }));
  await flushUpdates();

  expect(screen.getByRole('button', { name: /^Walk\./ })).toBeOnTheScreen();
});
