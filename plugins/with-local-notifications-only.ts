import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const FIREBASE_FLAG_NAMES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withoutFirebaseAutoInit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const flagName of FIREBASE_FLAG_NAMES) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flagName, 'false');
    }
    return modConfig;
  });

/**
 * Removes the push support that expo-notifications adds. List it before that plugin, because mods
 * run in the reverse order of their plugins.
 */
const withLocalNotificationsOnly: ConfigPlugin = (config) =>
  withPlugins(config, [withoutPushEntitlement, withoutFirebaseAutoInit]);

export default withLocalNotificationsOnly;
