import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { getPhysicalRowStyle } from '@/components/ui/physical-direction';
import { RADII, SPACING } from '@/constants/theme';
import type { CardAction } from '@/domain/cards';
import { useTheme } from '@/hooks/use-theme';

const LABELS = {
  done: {
    text: 'Done',
    icon: 'check',
    direction: 1,
    color: 'onPosterText',
    background: 'posterText',
  },
  skip: {
    text: 'Skip',
    icon: 'skip',
    direction: -1,
    color: 'posterText',
    background: 'onPosterText',
  },
} as const;

interface SwipeLabelsProps {
  /** From -1 (the skip threshold) to 1 (the done threshold). */
  swipeProgress: SharedValue<number>;
}

/** Each label is on the side of the card that stays on the screen during its swipe. */
export function SwipeLabels({ swipeProgress }: SwipeLabelsProps): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.labels, getPhysicalRowStyle()]}>
      <SwipeLabel action="done" swipeProgress={swipeProgress} />
      <SwipeLabel action="skip" swipeProgress={swipeProgress} />
    </View>
  );
}

function SwipeLabel({
  action,
  swipeProgress,
}: SwipeLabelsProps & { action: CardAction }): ReactNode {
  const { colors } = useTheme();
  const { text, icon, direction, color, background } = LABELS[action];
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, swipeProgress.get() * direction),
  }));
  const transform = [{ rotate: `${direction * -10}deg` }];

  return (
    <Animated.View
      style={[styles.label, { backgroundColor: colors[background], transform }, fadeStyle]}
    >
      <Icon name={icon} size={26} strokeWidth={2.6} color={color} />
      <AppText variant="title" color={color} allowFontScaling={false}>
        {text}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  labels: {
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingTop: 76,
    pointerEvents: 'none',
  },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADII.control,
  },
});
