import type { Timestamp } from '@/domain/dates';

import type { Unsubscribe } from './lifecycle';

/** While `requestable`, the system can still show its prompt. Once `denied`, only Settings helps. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  fireAt: Timestamp;
  hasDoneAction: boolean;
}

export interface NotificationResponse {
  notificationId: string;
  /** `open` is a tap on the notification itself. */
  action: 'open' | 'done';
}

export interface Notifications {
  /** Never prompts. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Returns the ids of the scheduled and the delivered notifications. */
  listNotificationIds(): Promise<string[]>;
  /** Replaces a scheduled notification with the same id. `fireAt` must be in the future. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Removes a scheduled notification. */
  cancelNotification(id: string): Promise<void>;
  /** Removes a delivered notification. */
  dismissNotification(id: string): Promise<void>;
  /** Removes every scheduled and every delivered notification. */
  removeAllNotifications(): Promise<void>;
  /** Reports each response once, starting with the one that launched the app. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
}
