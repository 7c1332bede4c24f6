import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ENTER_TIMING } from '@/constants/motion';

interface FadeInViewProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FadeInView({ style, children }: FadeInViewProps): ReactNode {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(1, ENTER_TIMING)), [opacity]);

  return <Animated.View style={[style, fadeStyle]}>{children}</Animated.View>;
}
