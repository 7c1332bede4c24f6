import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { fireDrag, getTopCard } from '../support/deck-gestures';
import { renderApp } from '../support/render-app';

// The other route tests use a mock that finishes every animation at once.
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated'));
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

const MID_EXIT_MS = 130;

async function getStyleDuringExit(isMotionReduced: boolean) {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isMotionReduced);
  await renderApp({ seed: { habits: [{ title: 'Walk' }, { title: 'Read' }] } });
  const swipedCard = getTopCard();

  await act(async () => fireDrag(400));
  await act(() => jest.advanceTimersByTimeAsync(MID_EXIT_MS));

  expect(getTopCard()).toHaveTextContent(/^Read/);
  const { opacity, transform } = getAnimatedStyle(swipedCard);
  return Object.assign({ opacity }, ...transform);
}

test('acceptance check 10: with reduce motion, a swiped card fades and does not slide', async () => {
  const style = await getStyleDuringExit(true);

  expect(style).toMatchObject({ translateX: 0, rotate: '0deg' });
  expect(style.opacity).toBeGreaterThan(0);
  expect(style.opacity).toBeLessThan(1);
});

test('without reduce motion, the same swipe slides the card', async () => {
  const style = await getStyleDuringExit(false);

  expect(style.translateX).toBeGreaterThan(400);
});
