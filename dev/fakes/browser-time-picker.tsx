import type { ReactNode } from 'react';

import { FONTS, HEIGHTS, RADII, SPACING, TEXT_STYLES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { TimePickerProps } from '@/services/time-picker';

/** The browser's time input, shown where iOS shows its wheel. */
export function BrowserTimePicker({ value, onChange }: TimePickerProps): ReactNode {
  const { colors, scheme } = useTheme();

  return (
    <input
      type="time"
      aria-label="Time"
      defaultValue={value}
      // The value is empty while the hour or the minute is.
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        minHeight: HEIGHTS.field,
        marginBottom: SPACING.lg,
        paddingInline: SPACING.lg,
        border: 'none',
        borderRadius: RADII.control,
        backgroundColor: colors.surfaceMuted,
        color: colors.textPrimary,
        colorScheme: scheme,
        fontFamily: FONTS.semibold,
        fontSize: TEXT_STYLES.title.fontSize,
      }}
    />
  );
}
