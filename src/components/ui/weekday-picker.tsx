import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEIGHTS, RADII } from '@/constants/theme';
import { hasWeekday, listWeekdayIndexes, toggleWeekday, type WeekdayMask } from '@/domain/weekdays';
import { getWeekdayName } from '@/formatting/date-text';
import { useCalendarPreferences } from '@/hooks/use-calendar-preferences';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Touchable } from './touchable';

interface WeekdayPickerProps {
  value: WeekdayMask;
  onChange: (weekdays: WeekdayMask) => void;
}

/** Seven toggles in the locale's order. On a 320-point screen they extend into its padding. */
export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactNode {
  const { colors } = useTheme();
  const { firstWeekdayIndex } = useCalendarPreferences();

  return (
    <View style={styles.row}>
      {listWeekdayIndexes(firstWeekdayIndex).map((weekdayIndex) => {
        const name = getWeekdayName(weekdayIndex);
        const isSelected = hasWeekday(value, weekdayIndex);
        return (
          <Touchable
            key={weekdayIndex}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(toggleWeekday(value, weekdayIndex))}
            style={styles.target}
          >
            <View
              style={[
                styles.circle,
                { backgroundColor: isSelected ? colors.primary : colors.surfaceMuted },
              ]}
            >
              <AppText
                variant="label"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={1.5}
              >
                {name.charAt(0)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -2 },
  target: {
    flexGrow: 1,
    width: HEIGHTS.target,
    minHeight: HEIGHTS.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
  circle: {
    width: '100%',
    maxWidth: HEIGHTS.chip,
    maxHeight: HEIGHTS.chip,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
