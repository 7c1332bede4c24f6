import { getSwipeAction, getSwipeProgress, type Drag } from '@/features/deck/swipe-rules';

import { POSTURE_PRESETS } from '../../dev/fakes/fake-hinge';

const START = { x: 200, y: 200 };

function buildDrag({ translationX = 0, translationY = 0, velocityX = 0 }: Partial<Drag>): Drag {
  const position = { absoluteX: START.x + translationX, absoluteY: START.y + translationY };
  return { translationX, translationY, velocityX, ...position };
}

describe('without a fold', () => {
  const area = { cardWidth: 300, fold: null };

  test.each([
    ['finishes at 30% of the width to the right', { translationX: 90 }, 'done'],
    ['skips at 30% of the width to the left', { translationX: -90 }, 'skip'],
    ['springs back below the threshold', { translationX: 89 }, null],
    ['finishes on a short flick to the right', { translationX: 30, velocityX: 900 }, 'done'],
    ['skips on a short flick to the left', { translationX: -30, velocityX: -900 }, 'skip'],
    ['ignores a fast movement of a few points', { translationX: 10, velocityX: 2000 }, null],
    ['cancels on a flick back toward the centre', { translationX: 150, velocityX: -900 }, null],
    ['ignores a vertical drag', { translationY: 400 }, null],
  ])('%s', (_title, drag, expectedAction) => {
    expect(getSwipeAction(buildDrag(drag), area)).toBe(expectedAction);
  });

  test.each([
    [45, 0.5],
    [-45, -0.5],
    [500, 1],
    [-500, -1],
  ])('a translation of %d has a progress of %d', (translationX, expectedProgress) => {
    expect(getSwipeProgress(buildDrag({ translationX }), area)).toBe(expectedProgress);
  });
});

describe('beside a vertical fold centred at 475.5', () => {
  const area = { cardWidth: 400, fold: POSTURE_PRESETS.open.fold };

  test.each([
    ['finishes on a release past the fold', { translationX: 276 }, 'done'],
    ['springs back on a release short of the fold', { translationX: 275 }, null],
    ['springs back on a flick short of the fold', { translationX: 200, velocityX: 3000 }, null],
    ['skips at the ordinary threshold', { translationX: -120 }, 'skip'],
  ])('%s', (_title, drag, expectedAction) => {
    expect(getSwipeAction(buildDrag(drag), area)).toBe(expectedAction);
  });
});

describe('above a horizontal fold centred at 475.5', () => {
  const area = { cardWidth: 400, fold: POSTURE_PRESETS.openHorizontal.fold };

  test.each([
    ['finishes on a release past the fold', { translationX: -20, translationY: 276 }, 'done'],
    ['springs back on a release short of the fold', { translationY: 275 }, null],
    ['finishes on an ordinary right swipe', { translationX: 120 }, 'done'],
  ])('%s', (_title, drag, expectedAction) => {
    expect(getSwipeAction(buildDrag(drag), area)).toBe(expectedAction);
  });
});
