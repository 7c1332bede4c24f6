import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { HEIGHTS, RADII, SPACING } from '@/constants/theme';
import { TREND_DAY_COUNTS, type TrendDayCount } from '@/domain/trends';
import { useTheme } from '@/hooks/use-theme';

interface PeriodPickerProps {
  value: TrendDayCount;
  onChange: (dayCount: TrendDayCount) => void;
}

export function PeriodPicker({ value, onChange }: PeriodPickerProps): ReactNode {
  const { colors, shadows } = useTheme();
  const selectedStyle = { backgroundColor: colors.background, boxShadow: shadows.control };

  return (
    <View
      role="radiogroup"
      aria-label="Period"
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {TREND_DAY_COUNTS.map((dayCount) => {
        const label = `${dayCount} days`;
        const isSelected = dayCount === value;
        return (
          <Touchable
            key={dayCount}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(dayCount)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <AppText
                variant="label"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={1.5}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: SPACING.xs, borderRadius: RADII.full },
  target: { paddingVertical: SPACING.xs },
  segment: {
    minHeight: HEIGHTS.target - 2 * SPACING.xs,
    justifyContent: 'center',
    paddingHorizontal: 9,
    borderRadius: RADII.full,
  },
});
