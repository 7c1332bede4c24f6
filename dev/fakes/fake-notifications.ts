import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/services/clock';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationResponse,
  Notifications,
} from '@/services/notifications';

interface NotificationCenterState {
  permission: NotificationPermission;
  /** What the user answers to the system prompt. */
  promptAnswer: NotificationPermission;
  /** Soonest first. */
  scheduled: LocalNotification[];
  delivered: LocalNotification[];
}

export interface FakeNotifications extends Notifications {
  store: StoreApi<NotificationCenterState>;
  /** Delivers each scheduled notification whose time the clock has reached. */
  deliverDueNotifications(): void;
  /** Taps a notification or its action. Without a subscriber, it launches the app. */
  emitResponse(response: NotificationResponse): void;
}

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const store = createStore<NotificationCenterState>(() => ({
    permission: 'requestable',
    promptAnswer: 'granted',
    scheduled: [],
    delivered: [],
  }));
  const listeners = new Set<(response: NotificationResponse) => void>();
  let launchResponse: NotificationResponse | null = null;

  function removeNotification(listName: 'scheduled' | 'delivered', id: string): void {
    store.setState((state) => ({ [listName]: state[listName].filter((item) => item.id !== id) }));
  }

  function deliverDueNotifications(): void {
    const now = clock.getTimestamp();
    store.setState(({ scheduled, delivered }) => ({
      scheduled: scheduled.filter(({ fireAt }) => fireAt > now),
      delivered: [...delivered, ...scheduled.filter(({ fireAt }) => fireAt <= now)],
    }));
  }

  return {
    store,
    deliverDueNotifications,
    emitResponse(response) {
      if (listeners.size === 0) launchResponse = response;
      removeNotification('delivered', response.notificationId);
      listeners.forEach((listener) => listener(response));
    },
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      const { permission, promptAnswer } = store.getState();
      if (permission === 'requestable') store.setState({ permission: promptAnswer });
      return store.getState().permission;
    },
    // Stands for the user switching notifications on in the system settings.
    openSystemSettings: async () => store.setState({ permission: 'granted' }),
    async listNotificationIds() {
      const { scheduled, delivered } = store.getState();
      return [...scheduled, ...delivered].map(({ id }) => id);
    },
    async scheduleNotification(notification) {
      removeNotification('scheduled', notification.id);
      store.setState(({ scheduled }) => ({
        scheduled: [...scheduled, notification].sort((left, right) => left.fireAt - right.fireAt),
      }));
    },
    cancelNotification: async (id) => removeNotification('scheduled', id),
    dismissNotification: async (id) => removeNotification('delivered', id),
    removeAllNotifications: async () => store.setState({ scheduled: [], delivered: [] }),
    subscribeToResponses(listener) {
      listeners.add(listener);
      if (launchResponse) listener(launchResponse);
      launchResponse = null;
      return () => listeners.delete(listener);
    },
  };
}
