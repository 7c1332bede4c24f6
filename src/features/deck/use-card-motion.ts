import { useEffect, useEffectEvent } from 'react';
import type { ViewStyle } from 'react-native';
import {
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
  type AnimatedStyle,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { ENTER_TIMING, EXIT_TIMING } from '@/constants/motion';
import type { CardAction } from '@/domain/cards';
import { useReduceMotion } from '@/hooks/use-reduce-motion';

import { isTopCard, type StackCard } from './stack-cards';

/** How far each card shows below the one in front of it. */
export const STACK_OFFSET = 8;

/** How much paler each card is than the one in front of it. */
export const STACK_TINT_OPACITY = 0.22;

const STACK_SCALE_STEP = 0.06;
const MAX_ROTATION_DEGREES = 10;
const EXIT_WIDTH_FACTOR = 1.35;

/** The drag distance, as a fraction of the card's width, at which rotation and parallax peak. */
const MAX_TILT_WIDTH_FRACTION = 0.6;

/** With reduce motion, how much of its opacity a card loses by the threshold. */
const DRAG_FADE = 0.2;

/** Lets the only card exit before it returns. */
const RETURN_DELAY_MS = 160;

const ACTION_DIRECTIONS: Record<CardAction, number> = { done: 1, skip: -1 };
const SLIDE_OUT_TIMING = { ...EXIT_TIMING, duration: 300, easing: Easing.out(Easing.quad) };
const FADE_OUT_TIMING = { ...EXIT_TIMING, duration: 260, easing: Easing.in(Easing.quad) };
const RETURN_SPRING = { duration: 320, dampingRatio: 0.8, reduceMotion: ReduceMotion.Never };

/** The methods are worklets. */
export interface CardMotion {
  style: AnimatedStyle<ViewStyle>;
  /** For the overlay that sets the next card apart from the top card. */
  tintStyle: AnimatedStyle<ViewStyle>;
  /** From -1 to 1. Always 0 with reduce motion. */
  tilt: DerivedValue<number>;
  /** From -1 (the skip threshold) to 1 (the done threshold). */
  swipeProgress: SharedValue<number>;
  followDrag(translationX: number, translationY: number, progress: number): void;
  animateExit(action: CardAction): void;
  animateToRest(delayMs?: number): void;
}

/** Places a card at `depth` in the stack. Its `transformOrigin` must be `bottom`. */
export function getDepthTransform(depth: number): [{ translateY: number }, { scale: number }] {
  'worklet';
  return [{ translateY: depth * STACK_OFFSET }, { scale: 1 - depth * STACK_SCALE_STEP }];
}

/** The top card publishes its progress to `topSwipeProgress`, and the next card rises with it. */
export function useCardMotion(
  card: StackCard,
  cardWidth: number,
  topSwipeProgress: SharedValue<number>,
): CardMotion {
  const { depth, exitAction, returnAction } = card;
  const isMotionReduced = useReduceMotion();
  const exitDistance = cardWidth * EXIT_WIDTH_FACTOR;
  const isTop = isTopCard(card);

  const offsetX = useSharedValue(returnAction ? ACTION_DIRECTIONS[returnAction] * exitDistance : 0);
  const offsetY = useSharedValue(0);
  const opacity = useSharedValue(depth === 0 && returnAction === null ? 1 : 0);
  const animatedDepth = useSharedValue(depth);
  const swipeProgress = useSharedValue(0);

  function followDrag(translationX: number, translationY: number, progress: number): void {
    'worklet';
    offsetX.set(translationX);
    offsetY.set(translationY);
    swipeProgress.set(progress);
  }

  function animateExit(action: CardAction): void {
    'worklet';
    offsetX.set(withTiming(ACTION_DIRECTIONS[action] * exitDistance, SLIDE_OUT_TIMING));
    opacity.set(withTiming(0, FADE_OUT_TIMING));
    swipeProgress.set(withTiming(ACTION_DIRECTIONS[action], ENTER_TIMING));
  }

  function animateToRest(delayMs = 0): void {
    'worklet';
    offsetX.set(withDelay(delayMs, withSpring(0, RETURN_SPRING), ReduceMotion.Never));
    offsetY.set(withSpring(0, RETURN_SPRING));
    opacity.set(withDelay(delayMs, withTiming(1, ENTER_TIMING), ReduceMotion.Never));
    swipeProgress.set(withTiming(0, EXIT_TIMING));
  }

  const animateToPosition = useEffectEvent(() => {
    animatedDepth.set(withTiming(depth, ENTER_TIMING));
    if (exitAction) animateExit(exitAction);
    else animateToRest(returnAction === 'skip' ? RETURN_DELAY_MS : 0);
  });
  useEffect(() => animateToPosition(), [depth, exitAction]);

  useAnimatedReaction(
    () => swipeProgress.get(),
    (progress) => {
      if (isTop) topSwipeProgress.set(progress);
    },
  );
  useAnimatedReaction(
    () => Math.abs(topSwipeProgress.get()),
    (progress, previousProgress) => {
      const hasChanged = previousProgress !== null && progress !== previousProgress;
      if (depth === 1 && hasChanged) animatedDepth.set(1 - progress);
    },
  );

  const tilt = useDerivedValue(() => {
    const fraction = offsetX.get() / (cardWidth * MAX_TILT_WIDTH_FRACTION);
    return isMotionReduced ? 0 : Math.max(-1, Math.min(1, fraction));
  });

  const style = useAnimatedStyle<ViewStyle>(() => ({
    opacity: opacity.get() * (isMotionReduced ? 1 - Math.abs(swipeProgress.get()) * DRAG_FADE : 1),
    transform: [
      { translateX: isMotionReduced ? 0 : offsetX.get() },
      { translateY: isMotionReduced ? 0 : offsetY.get() },
      { rotate: `${tilt.get() * MAX_ROTATION_DEGREES}deg` },
      ...getDepthTransform(isMotionReduced ? depth : animatedDepth.get()),
    ],
  }));

  const tintStyle = useAnimatedStyle<ViewStyle>(() => ({
    opacity: animatedDepth.get() * STACK_TINT_OPACITY,
  }));

  return { style, tintStyle, tilt, swipeProgress, followDrag, animateExit, animateToRest };
}
