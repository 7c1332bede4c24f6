import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { DayOutcome } from '@/domain/outcomes';
import { useTheme } from '@/hooks/use-theme';

/** One mark for each day, oldest first. Decorative: the row's label has the summary. */
export function RecentOutcomes({ outcomes }: { outcomes: DayOutcome[] }): ReactNode {
  const { colors } = useTheme();
  const outcomeStyles: Record<DayOutcome, ViewStyle> = {
    done: { backgroundColor: colors.success },
    open: { borderColor: colors.success },
    missed: { backgroundColor: colors.border },
    skipped: { backgroundColor: colors.border },
    unscheduled: { backgroundColor: colors.successMuted, transform: [{ scale: 0.3 }] },
  };

  return (
    <View style={styles.row}>
      {outcomes.map((outcome, index) => (
        <View key={index} style={[styles.mark, outcomeStyles[outcome]]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: 122, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: 5 },
  mark: { flex: 1, aspectRatio: 1, borderWidth: 1, borderColor: 'transparent', borderRadius: 5 },
});
