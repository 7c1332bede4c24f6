import type { ViewStyle } from 'react-native';

import type { Theme } from '@/constants/theme';

/** Returns the fill and the border colour of a selectable option. */
export function getOptionColors(colors: Theme['colors'], isSelected = false): ViewStyle {
  return isSelected
    ? { backgroundColor: colors.accentContainer, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.border };
}
