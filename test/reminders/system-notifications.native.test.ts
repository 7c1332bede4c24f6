import '../fakes/native-notification-modules';

import { DeviceEventEmitter, Platform } from 'react-native';

import { createSystemNotifications } from '@/adapters/system-notifications';

const {
  ExpoNotificationCategoriesModule: categories,
  ExpoNotificationChannelManager: channels,
  ExpoNotificationPermissionsModule: permissions,
  ExpoNotificationPresenter: presenter,
  ExpoNotificationScheduler: scheduler,
  ExpoNotificationsEmitter: emitter,
} = globalThis.expo.modules;

const NOTIFICATION = {
  id: 'walk:2027-01-08',
  title: 'Walk',
  body: 'Keep your word, Maya.',
  fireAt: Date.parse('2027-01-08T15:00Z'),
  hasDoneAction: true,
};

function buildNativeRequest(identifier: string) {
  const trigger = Platform.select<object>({
    ios: { type: 'timeInterval', repeats: false, seconds: 21_600 },
    android: { type: 'date', repeats: false, value: NOTIFICATION.fireAt, channelId: 'reminders' },
  });
  return { identifier, trigger, content: { title: 'Walk', subtitle: null, sound: 'default' } };
}

function buildNativeResponse(actionIdentifier: string) {
  const notification = { date: NOTIFICATION.fireAt, request: buildNativeRequest(NOTIFICATION.id) };
  return { actionIdentifier, notification };
}

beforeEach(() => {
  jest.clearAllMocks();
  emitter.getLastNotificationResponse.mockReturnValue(null);
  emitter.clearLastNotificationResponse.mockImplementation(() =>
    emitter.getLastNotificationResponse.mockReturnValue(null),
  );
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (reply, expectedPermission) => {
  permissions.getPermissionsAsync.mockResolvedValue({ expires: 'never', ...reply });

  expect(await createSystemNotifications().getPermission()).toBe(expectedPermission);
});

test('creates a channel before the prompt, on Android only', async () => {
  let channelCountAtPrompt = -1;
  permissions.requestPermissionsAsync.mockImplementation(async () => {
    channelCountAtPrompt = channels.setNotificationChannelAsync.mock.calls.length;
    return { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };
  });

  await createSystemNotifications().requestPermission();

  expect(channelCountAtPrompt).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('schedules a dated request under the given id', async () => {
  await createSystemNotifications().scheduleNotification(NOTIFICATION);

  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'walk:2027-01-08',
    {
      title: 'Walk',
      body: NOTIFICATION.body,
      sound: true,
      categoryIdentifier: 'completableReminder',
    },
    { type: 'date', timestamp: NOTIFICATION.fireAt, channelId: 'reminders' },
  );
});

test('gives a notification without a Done action no category', async () => {
  await createSystemNotifications().scheduleNotification({ ...NOTIFICATION, hasDoneAction: false });

  const [, content] = scheduler.scheduleNotificationAsync.mock.calls[0];
  expect(content).not.toHaveProperty('categoryIdentifier');
});

test('registers the category once', async () => {
  const notifications = createSystemNotifications();

  await notifications.scheduleNotification(NOTIFICATION);
  await notifications.scheduleNotification(NOTIFICATION);

  expect(categories.setNotificationCategoryAsync).toHaveBeenCalledTimes(1);
});

test('registers a Done action that opens the app', async () => {
  await createSystemNotifications().scheduleNotification(NOTIFICATION);

  expect(categories.setNotificationCategoryAsync).toHaveBeenCalledWith(
    'completableReminder',
    [{ identifier: 'done', buttonTitle: 'Done', options: { opensAppToForeground: true } }],
    undefined,
  );
});

test('lists the ids of scheduled and delivered notifications', async () => {
  scheduler.getAllScheduledNotificationsAsync.mockResolvedValue([buildNativeRequest('scheduled')]);
  presenter.getPresentedNotificationsAsync.mockResolvedValue([
    { date: NOTIFICATION.fireAt, request: buildNativeRequest('delivered') },
  ]);

  expect(await createSystemNotifications().listNotificationIds()).toEqual([
    'scheduled',
    'delivered',
  ]);
});

test('removes scheduled and delivered notifications', async () => {
  await createSystemNotifications().removeAllNotifications();

  expect(scheduler.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(presenter.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('reports a tap as the open action', () => {
  const listener = jest.fn();
  const unsubscribe = createSystemNotifications().subscribeToResponses(listener);

  const response = buildNativeResponse('expo.modules.notifications.actions.DEFAULT');
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', response);
  unsubscribe();

  expect(listener.mock.calls).toEqual([[{ notificationId: NOTIFICATION.id, action: 'open' }]]);
});

test('reports the Done action that launched the app to the first subscription only', () => {
  emitter.getLastNotificationResponse.mockReturnValue(buildNativeResponse('done'));
  const notifications = createSystemNotifications();
  const listener = jest.fn();

  notifications.subscribeToResponses(listener)();
  notifications.subscribeToResponses(listener)();

  expect(listener.mock.calls).toEqual([[{ notificationId: NOTIFICATION.id, action: 'done' }]]);
});
