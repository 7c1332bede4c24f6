import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const FOLD_CONFIG_CHANGES = ['density', 'screenLayout', 'screenSize', 'smallestScreenSize'];

/** Keeps the Android activity, and so the screen's state, when the app moves between displays. */
const withFoldingScreens: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const existingChanges = attributes['android:configChanges']?.split('|') ?? [];
    const configChanges = new Set([...existingChanges, ...FOLD_CONFIG_CHANGES]);
    attributes['android:configChanges'] = [...configChanges].join('|');
    attributes['android:resizeableActivity'] = 'true';
    return modConfig;
  });

export default withFoldingScreens;
