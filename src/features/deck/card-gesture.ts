import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '@/components/ui/haptics';
import type { CardAction } from '@/domain/cards';

import { getSwipeAction, getSwipeProgress, type SwipeArea } from './swipe-rules';
import type { CardMotion } from './use-card-motion';

/** A touch that moves further is a drag, not a tap. */
const TOUCH_SLOP = 8;

interface CardGestureOptions {
  isEnabled: boolean;
  /** False for a ring card, which springs back from a right swipe. */
  canComplete: boolean;
  area: SwipeArea;
  motion: CardMotion;
  /** Resolves with whether the action was applied. */
  onSwipe: (action: CardAction) => Promise<boolean>;
  onTap: () => void;
}

/** A drag runs on the UI thread and sets no React state until its release. */
export function createCardGesture({
  isEnabled,
  canComplete,
  area,
  motion,
  onSwipe,
  onTap,
}: CardGestureOptions): ComposedGesture {
  const { swipeProgress, followDrag, animateExit, animateToRest } = motion;

  async function commitSwipe(action: CardAction): Promise<void> {
    const isApplied = await onSwipe(action);
    if (!isApplied) animateToRest();
  }

  const pan = Gesture.Pan()
    .withTestId(isEnabled ? 'top-card-pan' : 'disabled-card-pan')
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
    .onUpdate((drag) => {
      'worklet';
      const progress = Math.min(getSwipeProgress(drag, area), canComplete ? 1 : 0);
      if (Math.abs(progress) === 1 && progress !== swipeProgress.get()) {
        scheduleOnRN(playHaptic, 'selection');
      }
      followDrag(drag.translationX, drag.translationY, progress);
    })
    .onEnd((drag, isReleased) => {
      'worklet';
      const action = isReleased ? getSwipeAction(drag, area) : null;
      if (action === 'skip' || (action === 'done' && canComplete)) animateExit(action);
      else animateToRest();
      if (action) scheduleOnRN(commitSwipe, action);
    });
  // Elsewhere a vertical drag is left to the poster, whose text can scroll.
  if (area.fold?.orientation === 'horizontal') pan.activeOffsetY(TOUCH_SLOP);

  const tap = Gesture.Tap()
    .withTestId(isEnabled ? 'top-card-tap' : 'disabled-card-tap')
    .enabled(isEnabled)
    .maxDistance(TOUCH_SLOP)
    .onEnd((_event, isReleased) => {
      'worklet';
      if (isReleased) scheduleOnRN(onTap);
    });

  return Gesture.Race(pan, tap);
}
