import { I18nManager, type ViewStyle } from 'react-native';

// Swipes, folds and safe areas are physical, but a right-to-left layout mirrors rows, and also
// swaps the `left` and `right` styles.

/** Returns the style of a row whose first child is on the physical left. */
export function getPhysicalRowStyle(): ViewStyle {
  return { flexDirection: I18nManager.isRTL ? 'row-reverse' : 'row' };
}

export function getPhysicalPadding(left: number, right: number): ViewStyle {
  return I18nManager.isRTL
    ? { paddingStart: right, paddingEnd: left }
    : { paddingStart: left, paddingEnd: right };
}

export function getPhysicalMargins(left: number, right: number): ViewStyle {
  return I18nManager.isRTL
    ? { marginStart: right, marginEnd: left }
    : { marginStart: left, marginEnd: right };
}
