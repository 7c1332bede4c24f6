import { AccessibilityInfo } from 'react-native';

/** Returns the messages that the screen reader was asked to speak, on either platform. */
export function listAnnouncements() {
  return [
    ...jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls,
    ...jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls,
  ].map(([message]) => message);
}
