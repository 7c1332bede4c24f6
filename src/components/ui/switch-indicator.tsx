import type { ReactNode } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ENTER_TIMING } from '@/constants/motion';
import { RADII } from '@/constants/theme';
import { useReduceMotion } from '@/hooks/use-reduce-motion';
import { useTheme } from '@/hooks/use-theme';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

/** Only draws a switch. The control around it has the role, the state and the press handler. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const { colors, shadows } = useTheme();
  const isMotionReduced = useReduceMotion();
  const onOffset = I18nManager.isRTL ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const offset = isOn ? onOffset : 0;

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: isMotionReduced ? offset : withTiming(offset, ENTER_TIMING) }],
  }));

  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.border }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: colors.switchThumb, boxShadow: shadows.control },
          thumbStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.full,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.full },
});
