import { act, screen } from '@testing-library/react-native';

import { selectIsDayClosed } from '@/stores/selectors';

import { DRAG_START_X, dragTopCard } from '../support/deck-gestures';
import { flushUpdates, renderApp } from '../support/render-app';
import { getSummary } from '../support/test-runtime';

const DONE_PAGE_X = 600;

test('acceptance check 11: dragging the last card across the fold and closing the device closes the day', async () => {
  const runtime = await renderApp({ seed: { habits: [{ title: 'Walk' }] } });
  act(() => runtime.services.hinge.setPosture('open'));
  await flushUpdates();

  await dragTopCard(DONE_PAGE_X - DRAG_START_X);
  expect(getSummary(runtime, 'Walk').card.state).toBe('done');
  expect(selectIsDayClosed(runtime.store.getState())).toBe(false);

  act(() => runtime.services.hinge.setPosture('closed'));
  await flushUpdates();

  expect(selectIsDayClosed(runtime.store.getState())).toBe(true);
  expect(screen.getByText('The day is closed.')).toBeOnTheScreen();
});
