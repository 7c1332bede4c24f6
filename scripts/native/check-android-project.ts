import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';

import { listAndroidLibraryDirectories } from './autolinking';
import { compareNames, findMissingNames } from './compare-names';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

/** There is no location, push, tracking, overlay or external storage permission. */
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
  'android.permission.health.READ_EXERCISE',
  'android.permission.health.READ_STEPS',
  'com.android.vending.BILLING',
];

/** Push and tracking permissions of Maven libraries, whose manifests only Gradle downloads. */
const MAVEN_PERMISSIONS = [
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.google.android.gms.permission.AD_ID',
];

const REQUIRED_GRADLE_PROPERTIES = ['android.minSdkVersion=26', 'AsyncStorage_db_size_in_MB=200'];
const REQUIRED_CONFIG_CHANGES = ['density', 'smallestScreenSize'];
const REQUIRED_META_DATA = ['firebase_messaging_auto_init_enabled=false'];

export async function checkAndroidProject(prebuiltRoot: string): Promise<string[]> {
  const androidDirectory = path.join(prebuiltRoot, 'android');
  const manifest = await readAndroidManifestAsync(
    path.join(androidDirectory, 'app', MANIFEST_PATH),
  );
  const permissions = mergePermissions(manifest, await readLibraryManifests(prebuiltRoot));
  const properties = readFileSync(path.join(androidDirectory, 'gradle.properties'), 'utf8');
  const configChanges = getMainActivityOrThrow(manifest).$['android:configChanges'] ?? '';
  const metaData = (getMainApplicationOrThrow(manifest)['meta-data'] ?? []).map(
    (item) => `${item.$['android:name']}=${item.$['android:value']}`,
  );
  return [
    ...compareNames('permission', permissions, EXPECTED_PERMISSIONS),
    ...findMissingNames('Gradle property', properties.split('\n'), REQUIRED_GRADLE_PROPERTIES),
    ...findMissingNames('configChanges value', configChanges.split('|'), REQUIRED_CONFIG_CHANGES),
    ...findMissingNames('meta-data item', metaData, REQUIRED_META_DATA),
  ];
}

function readLibraryManifests(prebuiltRoot: string): Promise<AndroidManifest[]> {
  const manifestPaths = listAndroidLibraryDirectories(prebuiltRoot)
    .map((directory) => path.join(directory, MANIFEST_PATH))
    .filter(existsSync);
  return Promise.all(manifestPaths.map(readAndroidManifestAsync));
}

/** Returns every declared permission that the app's manifest does not remove. */
function mergePermissions(
  appManifest: AndroidManifest,
  libraryManifests: AndroidManifest[],
): string[] {
  const removedNames = (appManifest.manifest['uses-permission'] ?? [])
    .filter((permission) => permission.$['tools:node'] === 'remove')
    .map((permission) => permission.$['android:name']);
  const declaredNames = [appManifest, ...libraryManifests]
    .flatMap(({ manifest }) => [manifest['uses-permission'], manifest['uses-permission-sdk-23']])
    .flatMap((permissions = []) => permissions.map((permission) => permission.$['android:name']));
  return [...declaredNames, ...MAVEN_PERMISSIONS].filter((name) => !removedNames.includes(name));
}
