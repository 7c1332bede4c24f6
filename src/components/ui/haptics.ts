import * as Haptics from 'expo-haptics';

const HAPTIC_PLAYERS = {
  press: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: (): Promise<void> => Haptics.selectionAsync(),
  success: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(kind: keyof typeof HAPTIC_PLAYERS): void {
  HAPTIC_PLAYERS[kind]().catch((error: unknown) => console.warn(`Haptic "${kind}" failed`, error));
}
