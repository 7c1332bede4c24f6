import { I18nManager, type ViewStyle } from 'react-native';

// Swipes and folds are physical, so Today does not mirror them in a right-to-left layout.

/** Returns the style of a row whose first child is on the physical left. */
export function getPhysicalRowStyle(): ViewStyle {
  return { flexDirection: I18nManager.isRTL ? 'row-reverse' : 'row' };
}

export function getPhysicalPadding(left: number, right: number): ViewStyle {
  return I18nManager.isRTL
    ? { paddingStart: right, paddingEnd: left }
    : { paddingStart: left, paddingEnd: right };
}
