import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { RADII, SPACING } from '@/constants/theme';
import { formatCount } from '@/formatting/count-text';
import { useTheme } from '@/hooks/use-theme';

import type { DeckController } from '../use-deck-controller';

/** The target beyond the fold. It is highlighted as the top card approaches the done threshold. */
export function DropZone({ controller }: { controller: DeckController }): ReactNode {
  const { deck, topCard, topSwipeProgress } = controller;
  const { colors } = useTheme();
  const highlightStyle = useAnimatedStyle(() => ({ opacity: Math.max(0, topSwipeProgress.get()) }));
  const highlightColors = { borderColor: colors.accent, backgroundColor: colors.accentContainer };
  const restColors = { borderColor: colors.successMuted, backgroundColor: colors.surfaceHighlight };

  return (
    <View style={styles.zone}>
      <View style={[StyleSheet.absoluteFill, styles.outline, restColors]} />
      {topCard && (
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.outline, highlightColors, highlightStyle]}
        />
      )}
      <View style={[styles.mark, { backgroundColor: colors.accent }]}>
        <Icon name="check" size={24} strokeWidth={2.6} color="onPrimary" />
      </View>
      <AppText variant="button" isCentered maxFontSizeMultiplier={1.5}>
        {topCard ? 'Drop here to finish' : 'Finished cards land here'}
      </AppText>
      {topCard && (
        <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={1.5}>
          {formatCount(deck.remaining.length, 'card')} to go
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  zone: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  outline: { borderWidth: 2, borderStyle: 'dashed', borderRadius: RADII.card },
  mark: { marginBottom: SPACING.md, padding: SPACING.md, borderRadius: RADII.full },
});
