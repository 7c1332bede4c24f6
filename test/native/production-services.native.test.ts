import { Platform } from 'react-native';

import { createProductionServices } from '@/adapters/production-services';

// A local module of the other platform reaches the real function, which throws.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const platformNames =
    process.env.EXPO_OS === 'ios'
      ? ['AppStoreBilling', 'CloudKitSync']
      : ['DriveAuthorization', 'PlayBilling'];
  const localModuleNames = [
    ...platformNames,
    'InstallationId',
    'SundeckCompanions',
    'SundeckHinge',
  ];
  return {
    ...expo,
    requireNativeModule: (name) =>
      localModuleNames.includes(name) ? new expo.NativeModule() : expo.requireNativeModule(name),
  };
});

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => new Proxy({}, { get: () => jest.fn() }) },
}));

// jest-expo has no mocks for the native modules that these two libraries use on Android.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('constructs every service from the native modules of this platform', () => {
  expect(Object.values(createProductionServices())).not.toContain(undefined);
});

test('selects the health store of this platform', () => {
  const expectedProvider = Platform.select({ ios: 'appleHealth', android: 'healthConnect' });

  expect(createProductionServices().health.provider).toBe(expectedProvider);
});
