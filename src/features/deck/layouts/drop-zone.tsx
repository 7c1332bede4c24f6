import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import type { DeckController } from '../use-deck-controller';

/** The target beyond the fold. It lights up as the top card approaches the done threshold. */
export function DropZone({ controller }: { controller: DeckController }): ReactNode {
  const { topCard, topSwipeProgress } = controller;
  const { colors } = useTheme();
  const highlightStyle = useAnimatedStyle(() => ({ opacity: Math.max(0, topSwipeProgress.get()) }));
  const highlightColors = { borderColor: colors.accent, backgroundColor: colors.accentContainer };

  return (
    <View style={styles.zone}>
      <View
        style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.successMuted }]}
      />
      {topCard && (
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.outline, highlightColors, highlightStyle]}
        />
      )}
      <Icon name="check" size={28} color="accent" />
      <AppText variant="button" isCentered maxFontSizeMultiplier={1.5}>
        {topCard ? 'Drop here to finish' : 'Finished cards land here'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  zone: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  outline: { borderWidth: 2, borderStyle: 'dashed', borderRadius: RADII.card },
});
