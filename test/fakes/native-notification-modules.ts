// Installs stand-ins for the native modules of expo-notifications. Import it before the library.

function mockMethods(...methodNames: string[]) {
  return Object.fromEntries(methodNames.map((methodName) => [methodName, jest.fn()]));
}

Object.assign(globalThis.expo.modules, {
  ExpoNotificationCategoriesModule: mockMethods('setNotificationCategoryAsync'),
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: mockMethods('setNotificationChannelAsync'),
  ExpoNotificationPermissionsModule: mockMethods('getPermissionsAsync', 'requestPermissionsAsync'),
  ExpoNotificationPresenter: mockMethods(
    'getPresentedNotificationsAsync',
    'dismissAllNotificationsAsync',
  ),
  ExpoNotificationScheduler: mockMethods(
    'getAllScheduledNotificationsAsync',
    'scheduleNotificationAsync',
    'cancelAllScheduledNotificationsAsync',
  ),
  ExpoNotificationsEmitter: mockMethods(
    'getLastNotificationResponse',
    'clearLastNotificationResponse',
  ),
  ExpoTopicSubscriptionModule: {},
});
