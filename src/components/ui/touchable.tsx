import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { EXIT_TIMING } from '@/constants/motion';
import { useReduceMotion } from '@/hooks/use-reduce-motion';

import { playHaptic } from './haptics';

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.4;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  'aria-label': string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: press feedback, a light haptic and a required label. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactNode {
  const isMotionReduced = useReduceMotion();
  const pressProgress = useSharedValue(0);
  const isDimmed = pressableProps.disabled && !pressableProps['aria-busy'];

  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: isDimmed ? DISABLED_OPACITY : 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: isMotionReduced ? 1 : 1 - pressProgress.get() * (1 - PRESSED_SCALE) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => pressProgress.set(withTiming(1, EXIT_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, EXIT_TIMING))}
      onPress={() => {
        playHaptic('press');
        onPress();
      }}
      style={[style, feedbackStyle]}
      {...pressableProps}
    />
  );
}
