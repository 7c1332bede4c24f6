import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '@/components/ui/haptics';
import { ENTER_TIMING } from '@/constants/motion';
import { useReduceMotion } from '@/hooks/use-reduce-motion';

import { moveItem } from './move-item';

const DRAGGED_SCALE_INCREASE = 0.03;

export interface RowDragOptions {
  habitId: string;
  /** The index in the saved order. */
  index: number;
  /** The distance from the top of one row to the top of the next. */
  rowInterval: number;
  /** The order on screen, which differs from the saved order during a drag. */
  displayedIds: SharedValue<string[]>;
  onMove: (toIndex: number) => void;
}

/** Positions a row by `displayedIds`, and lets it follow a drag on the UI thread. */
export function useRowDrag({ habitId, index, rowInterval, displayedIds, onMove }: RowDragOptions): {
  gesture: PanGesture;
  rowStyle: AnimatedStyle<ViewStyle>;
} {
  const isMotionReduced = useReduceMotion();
  const draggedOffset = useSharedValue<number | null>(null);
  const liftProgress = useSharedValue(0);

  const gesture = Gesture.Pan()
    .withTestId(`reorder-${habitId}`)
    // Activates before the scroll view does.
    .minDistance(1)
    .onStart(() => {
      'worklet';
      liftProgress.set(withTiming(1, ENTER_TIMING));
      scheduleOnRN(playHaptic, 'press');
    })
    .onUpdate(({ translationY }) => {
      'worklet';
      const ids = displayedIds.get();
      const maxOffset = (ids.length - 1) * rowInterval;
      const offset = Math.min(Math.max(index * rowInterval + translationY, 0), maxOffset);
      draggedOffset.set(offset);

      const toIndex = Math.round(offset / rowInterval);
      if (ids[toIndex] === habitId) return;
      displayedIds.set(moveItem(ids, habitId, toIndex));
      scheduleOnRN(playHaptic, 'selection');
    })
    .onEnd((_event, isReleased) => {
      'worklet';
      draggedOffset.set(null);
      liftProgress.set(withTiming(0, ENTER_TIMING));
      if (isReleased) scheduleOnRN(onMove, displayedIds.get().indexOf(habitId));
      else displayedIds.set(moveItem(displayedIds.get(), habitId, index));
    });

  const rowStyle = useAnimatedStyle(() => {
    const restingOffset = displayedIds.get().indexOf(habitId) * rowInterval;
    const translateY =
      draggedOffset.get() ??
      (isMotionReduced ? restingOffset : withTiming(restingOffset, ENTER_TIMING));
    const scale = isMotionReduced ? 1 : 1 + liftProgress.get() * DRAGGED_SCALE_INCREASE;
    return { zIndex: liftProgress.get() > 0 ? 1 : 0, transform: [{ translateY }, { scale }] };
  });

  return { gesture, rowStyle };
}
