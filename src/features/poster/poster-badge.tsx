import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon-paths';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface PosterBadgeProps {
  label: string;
  icon?: IconName;
  /** Shown in place of an icon. */
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A short label that stays readable on any part of a scene. */
export function PosterBadge({ label, icon, leading, style }: PosterBadgeProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors.posterOverlay }, style]}>
      {icon ? <Icon name={icon} size={15} color="posterText" /> : leading}
      <AppText
        variant="label"
        color="posterText"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});
