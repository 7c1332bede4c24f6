import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates } from './render-app';

/** Where each drag starts, in points from the window's left edge. */
export const DRAG_START_X = 200;

const SWIPE_DISTANCE = 400;

export function getTopCard() {
  return screen.getByTestId('top-card');
}

/** Drags the top card by `translationX` and releases it without a flick. */
export function fireDrag(translationX: number, finalState: State = State.END) {
  const drag = { translationX, absoluteX: DRAG_START_X + translationX, velocityX: 0 };
  fireGestureHandler(getByGestureTestId('top-card-pan'), [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { state: State.ACTIVE, ...drag },
    { state: finalState, ...drag },
  ]);
}

export async function dragTopCard(translationX: number, finalState?: State) {
  await act(async () => fireDrag(translationX, finalState));
  await flushUpdates();
}

export function swipeTopCard(direction: 'left' | 'right') {
  return dragTopCard(direction === 'right' ? SWIPE_DISTANCE : -SWIPE_DISTANCE);
}

export async function tapTopCard() {
  fireGestureHandler(getByGestureTestId('top-card-tap'));
  await flushUpdates();
}
