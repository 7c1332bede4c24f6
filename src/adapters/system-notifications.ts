import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NotificationPermission, Notifications } from '@/services/notifications';

const CHANNEL_ID = 'reminders';
const DONE_CATEGORY_ID = 'completableReminder';
const DONE_ACTION_ID = 'done';

export function createSystemNotifications(): Notifications {
  let isRegistered = false;

  async function registerOnce(): Promise<void> {
    if (!isRegistered) await registerChannelAndCategory();
    isRegistered = true;
  }

  // Without a handler, a notification that fires while the app is open is dropped.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows its prompt only when a channel exists.
      await registerOnce();
      const request = { ios: { allowAlert: true, allowSound: true } };
      return toPermission(await ExpoNotifications.requestPermissionsAsync(request));
    },
    openSystemSettings: () => Linking.openSettings(),
    async listNotificationIds() {
      const [scheduled, delivered] = await Promise.all([
        ExpoNotifications.getAllScheduledNotificationsAsync(),
        ExpoNotifications.getPresentedNotificationsAsync(),
      ]);
      const requests = [...scheduled, ...delivered.map((notification) => notification.request)];
      return requests.map((request) => request.identifier);
    },
    async scheduleNotification({ id, title, body, fireAt, hasDoneAction }) {
      await registerOnce();
      const category = hasDoneAction ? { categoryIdentifier: DONE_CATEGORY_ID } : {};
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, ...category },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancelNotification: ExpoNotifications.cancelScheduledNotificationAsync,
    dismissNotification: ExpoNotifications.dismissNotificationAsync,
    async removeAllNotifications() {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },
    subscribeToResponses(listener) {
      function reportResponse(response: ExpoNotifications.NotificationResponse): void {
        // The library keeps the last response, which a later subscription would report again.
        ExpoNotifications.clearLastNotificationResponse();
        listener({
          notificationId: response.notification.request.identifier,
          action: response.actionIdentifier === DONE_ACTION_ID ? 'done' : 'open',
        });
      }

      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(reportResponse);
      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) reportResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}

async function registerChannelAndCategory(): Promise<void> {
  if (Platform.OS === 'android') {
    await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Habit reminders',
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  }
  // A terminated app receives an action only when the action opens it.
  await ExpoNotifications.setNotificationCategoryAsync(DONE_CATEGORY_ID, [
    { identifier: DONE_ACTION_ID, buttonTitle: 'Done', options: { opensAppToForeground: true } },
  ]);
}

/** Ignores `status`, which on Android 13 is already `denied` before the first prompt. */
function toPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}
