import { Platform } from 'react-native';

const APPLE = {
  name: 'Apple',
  storeName: 'the App Store',
  accountName: 'Apple Account',
  cloudName: 'iCloud',
  healthStoreName: 'Apple Health',
  healthDataNames: 'steps and activity rings',
  hasFamilySharing: true,
};

const GOOGLE: typeof APPLE = {
  name: 'Google',
  storeName: 'Google Play',
  accountName: 'Google Account',
  cloudName: 'Google Drive',
  healthStoreName: 'Health Connect',
  healthDataNames: 'steps, active calories and exercise time',
  hasFamilySharing: false,
};

/** What this platform's maker provides, by the names that users know. */
export const PLATFORM_VENDOR = Platform.OS === 'android' ? GOOGLE : APPLE;
