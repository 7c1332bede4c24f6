import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { ProBadge } from './badge';
import { CheckIndicator } from './check-indicator';
import { getOptionColors } from './option-colors';
import { Touchable } from './touchable';

interface OptionCardProps {
  title: string;
  description: string;
  isSelected: boolean;
  /** Marks the option as needing Pro. It stays pressable. */
  isLocked?: boolean;
  /** Shown before the text, such as a thumbnail. */
  leading?: ReactNode;
  onPress: () => void;
}

/** A radio button of an `OptionGroup`. */
export function OptionCard({
  title,
  description,
  isSelected,
  isLocked = false,
  leading,
  onPress,
}: OptionCardProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Touchable
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={isLocked ? `Needs Sundeck Pro. ${description}` : description}
      onPress={onPress}
      style={[styles.card, getOptionColors(colors, isSelected)]}
    >
      {leading}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="titleSmall" maxFontSizeMultiplier={1.5} style={styles.title}>
            {title}
          </AppText>
          {isLocked ? <ProBadge /> : <CheckIndicator isChecked={isSelected} />}
        </View>
        <AppText variant="label">{description}</AppText>
      </View>
    </Touchable>
  );
}

export function OptionGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  card: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 2,
    borderRadius: RADII.card,
  },
  text: { flex: 1, justifyContent: 'center', gap: SPACING.xs, padding: SPACING.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: { flexShrink: 1 },
});
