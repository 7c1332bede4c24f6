import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface CardProps extends ViewProps {
  /** `highlight` is the flat cream card for the user's own words. */
  variant?: 'raised' | 'highlight';
}

export function Card({ variant = 'raised', style, ...viewProps }: CardProps): ReactNode {
  const { colors, shadows } = useTheme();
  const variantStyle =
    variant === 'raised'
      ? { backgroundColor: colors.surface, boxShadow: shadows.card }
      : { backgroundColor: colors.surfaceHighlight };

  return <View style={[styles.card, variantStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg + SPACING.xs, borderRadius: RADII.card },
});
