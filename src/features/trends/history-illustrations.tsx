import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { PosterFan } from '@/features/poster/poster-fan';
import { useTheme } from '@/hooks/use-theme';

const BAR_HEIGHTS = [22, 34, 28, 44, 38, 52, 46, 62, 56, 72, 66, 80, 88, 88];
const EMPHASIZED_BAR_HEIGHT = 60;

/** `x` is a filled cell. */
const CALENDAR_ROWS = ['xx-xxxx', 'xxxxx-x', 'xxxx---'];

/** A drawing of a chart. It has no axes or values, so it cannot be read as the user's data. */
export function ChartIllustration({ isEmpty = false }: { isEmpty?: boolean }): ReactNode {
  const { colors } = useTheme();

  function getBarColor(height: number): string {
    if (isEmpty) return colors.border;
    return height >= EMPHASIZED_BAR_HEIGHT ? colors.success : colors.successMuted;
  }

  return (
    <View style={styles.row}>
      {BAR_HEIGHTS.map((height, index) => (
        <View key={index} style={[styles.bar, { height, backgroundColor: getBarColor(height) }]} />
      ))}
    </View>
  );
}

export function CalendarIllustration(): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={styles.calendar}>
      {CALENDAR_ROWS.map((row) => (
        <View key={row} style={styles.row}>
          {[...row].map((symbol, column) => {
            const backgroundColor = symbol === 'x' ? colors.successMuted : colors.surfaceMuted;
            return <View key={column} style={[styles.cell, { backgroundColor }]} />;
          })}
        </View>
      ))}
    </View>
  );
}

export function FirstDayIllustration(): ReactNode {
  return <PosterFan sceneIds={['orchard', 'balloons', 'aurora']} word="Day one" />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  bar: { flex: 1, borderRadius: 6 },
  calendar: { gap: 6 },
  cell: { flex: 1, height: SPACING.xxl, borderRadius: RADII.thumbnail },
});
