import { readFileSync } from 'node:fs';
import path from 'node:path';

import { XML } from 'expo/config-plugins';
import * as v from 'valibot';

import { compareNames, findMissingNames } from './compare-names';
import { listFiles } from './list-files';

/** Across the app, the widget and the watch app. There is no push entitlement. */
const EXPECTED_ENTITLEMENTS = [
  'com.apple.developer.healthkit',
  'com.apple.developer.icloud-container-identifiers',
  'com.apple.developer.icloud-services',
  'com.apple.security.application-groups',
];

/** There is no location or tracking prompt, and no background mode. */
const EXPECTED_PERMISSION_KEYS = [
  'NSHealthShareUsageDescription',
  // App Store Connect requires this key also from an app that only reads.
  'NSHealthUpdateUsageDescription',
  // expo-dev-client adds this key, and a build phase that removes it from release builds.
  'NSLocalNetworkUsageDescription',
];

const REQUIRED_INFO_KEYS = ['RCTAsyncStorageExcludeFromBackup', 'UIApplicationSceneManifest'];

const plistSchema = v.object({
  plist: v.object({ dict: v.tuple([v.object({ key: v.array(v.string()) })]) }),
});

export async function checkIosProject(prebuiltRoot: string): Promise<string[]> {
  const entitlementPaths = ['ios', 'targets'].flatMap((directory) =>
    listFiles(path.join(prebuiltRoot, directory), ['.entitlements']),
  );
  const entitlements = (await Promise.all(entitlementPaths.map(readPlistKeys))).flat();
  const infoKeys = await readPlistKeys(path.join(prebuiltRoot, 'ios/Sundeck/Info.plist'));
  const permissionKeys = infoKeys.filter((key) => /UsageDescription|UIBackgroundModes/.test(key));
  return [
    ...compareNames('entitlement', entitlements, EXPECTED_ENTITLEMENTS),
    ...compareNames('Info.plist key', permissionKeys, EXPECTED_PERMISSION_KEYS),
    ...findMissingNames('Info.plist key', infoKeys, REQUIRED_INFO_KEYS),
  ];
}

async function readPlistKeys(plistPath: string): Promise<string[]> {
  const document = await XML.parseXMLAsync(readFileSync(plistPath, 'utf8'));
  return v.parse(plistSchema, document).plist.dict[0].key;
}
