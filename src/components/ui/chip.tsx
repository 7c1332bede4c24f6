import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEIGHTS, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import type { IconName } from './icon-paths';
import { getOptionColors } from './option-colors';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omit it for a chip that is an action and not an option. */
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected, icon }: ChipProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, getOptionColors(colors, isSelected)]}
    >
      {icon && <Icon name={icon} size={18} />}
      <AppText variant="label" isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Wraps chips into rows that fill the width. */
export function ChipGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: HEIGHTS.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
