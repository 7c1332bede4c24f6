import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import type { IconName } from './icon-paths';

const TONE_COLORS = {
  warm: { content: 'badgeText', background: 'badgeBackground' },
  accent: { content: 'textPrimary', background: 'accentContainer' },
  muted: { content: 'textSecondary', background: 'surfaceMuted' },
} satisfies Record<string, { content: ColorName; background: ColorName }>;

interface BadgeProps {
  label?: string;
  icon?: IconName;
  tone?: keyof typeof TONE_COLORS;
}

export function Badge({ label, icon, tone = 'warm' }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { content, background } = TONE_COLORS[tone];
  const hasLabel = label !== undefined;

  return (
    <View
      style={[styles.badge, hasLabel && styles.labelled, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon name={icon} size={14} color={content} />}
      {hasLabel && (
        <AppText variant="badge" color={content} maxFontSizeMultiplier={1.5}>
          {label}
        </AppText>
      )}
    </View>
  );
}

/** Marks a feature that needs Pro. */
export function ProBadge(): ReactNode {
  return <Badge icon="lock" label="Pro" />;
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 26,
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.full,
  },
  labelled: { paddingHorizontal: 10 },
});
