import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ENTER_TIMING } from '@/constants/motion';
import { RADII, SPACING } from '@/constants/theme';
import type { Deck } from '@/domain/deck';
import { useTheme } from '@/hooks/use-theme';

import { formatDoneCount } from './deck-text';

/** More segments would be too short to count, so a larger deck has one continuous bar. */
const MAX_SEGMENT_COUNT = 12;

export function DoneCounter({ deck }: { deck: Deck }): ReactNode {
  const { completed, dueCount } = deck;
  if (dueCount === 0) return null;

  return (
    <View style={styles.counter}>
      <View aria-hidden style={styles.fill}>
        {dueCount > MAX_SEGMENT_COUNT ? (
          <ProgressBar label="Cards done" fraction={completed.length / dueCount} />
        ) : (
          <View style={styles.segments}>
            {Array.from({ length: dueCount }, (_, index) => (
              <Segment key={index} isFilled={index < completed.length} />
            ))}
          </View>
        )}
      </View>
      <AppText variant="label" maxFontSizeMultiplier={1.5} style={styles.count}>
        {formatDoneCount(deck)}
      </AppText>
    </View>
  );
}

function Segment({ isFilled }: { isFilled: boolean }): ReactNode {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isFilled ? 1 : 0, ENTER_TIMING),
  }));

  return (
    <View style={[styles.segment, { backgroundColor: colors.surfaceMuted }]}>
      <Animated.View style={[styles.segment, { backgroundColor: colors.success }, fadeStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: SPACING.xs },
  fill: { flex: 1 },
  segments: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 6, borderRadius: RADII.full },
  count: { fontVariant: ['tabular-nums'] },
});
