import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `message`. VoiceOver interrupts earlier speech without `queue`. */
export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
