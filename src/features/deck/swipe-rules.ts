import type { CardAction } from '@/domain/cards';
import type { Fold } from '@/domain/posture';

// These functions are worklets, which are not hoisted: each is declared before its callers.

const THRESHOLD_WIDTH_FRACTION = 0.3;

/** In points a second. */
const MIN_FLICK_VELOCITY = 800;
const MIN_FLICK_DISTANCE = 24;

/** The part of a pan event that decides a swipe. `absoluteX` and `absoluteY` are in the window. */
export interface Drag {
  translationX: number;
  translationY: number;
  absoluteX: number;
  absoluteY: number;
  velocityX: number;
}

export interface SwipeArea {
  cardWidth: number;
  fold: Fold | null;
}

function getFoldProgress(translation: number, position: number, foldPosition: number): number {
  'worklet';
  const startPosition = position - translation;
  return translation / Math.max(1, foldPosition - startPosition);
}

function getUnclampedProgress(drag: Drag, { cardWidth, fold }: SwipeArea): number {
  'worklet';
  if (fold?.orientation === 'vertical' && drag.translationX > 0) {
    return getFoldProgress(drag.translationX, drag.absoluteX, fold.x + fold.width / 2);
  }
  if (fold?.orientation === 'horizontal' && drag.translationY > Math.abs(drag.translationX)) {
    return getFoldProgress(drag.translationY, drag.absoluteY, fold.y + fold.height / 2);
  }
  return drag.translationX / (cardWidth * THRESHOLD_WIDTH_FRACTION);
}

/** Returns a value from -1 (the skip threshold) to 1 (the done threshold). */
export function getSwipeProgress(drag: Drag, area: SwipeArea): number {
  'worklet';
  return Math.max(-1, Math.min(1, getUnclampedProgress(drag, area)));
}

/** Returns the action of a released drag, or null when the card springs back. */
export function getSwipeAction(drag: Drag, area: SwipeArea): CardAction | null {
  'worklet';
  const progress = getSwipeProgress(drag, area);
  if (area.fold && progress === 1) return 'done';
  // Beside a vertical fold, only the release position finishes a card. A flick does not.
  if (area.fold?.orientation === 'vertical' && progress > 0) return null;

  const action = drag.translationX > 0 ? 'done' : 'skip';
  if (Math.abs(drag.velocityX) < MIN_FLICK_VELOCITY) {
    return Math.abs(progress) === 1 ? action : null;
  }
  const flickDistance = drag.translationX * Math.sign(drag.velocityX);
  return flickDistance >= MIN_FLICK_DISTANCE ? action : null;
}
