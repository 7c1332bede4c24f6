import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { CheckIndicator } from '@/components/ui/check-indicator';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface DayTileProps {
  dayName: string;
  stateText: string;
  isDone: boolean;
  /** Without it, the tile is static. */
  onToggle?: () => void;
}

export function DayTile({ dayName, stateText, isDone, onToggle }: DayTileProps): ReactNode {
  const { colors } = useTheme();
  const stateStyle = isDone
    ? { backgroundColor: colors.accentContainer, borderColor: colors.accentContainer }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  const text = (
    <View style={styles.text}>
      <AppText variant="overline" color="textSecondary">
        {dayName}
      </AppText>
      <AppText variant="button">{stateText}</AppText>
    </View>
  );

  if (!onToggle) {
    return (
      <View accessible style={[styles.tile, stateStyle]}>
        {text}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={`${dayName}, ${stateText}`}
      aria-checked={isDone}
      onPress={onToggle}
      style={[styles.tile, stateStyle]}
    >
      {text}
      <CheckIndicator isChecked={isDone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  text: { flex: 1, gap: 2 },
});
