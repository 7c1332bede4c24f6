import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { compareCompanionModels, readModelSources } from './companion-models';
import { compareNames } from './compare-names';

const APP_ID = 'app.sundeck.habits';
const APP_GROUP = `group.${APP_ID}`;
const ANDROID_DIRECTORY = 'modules/companions/android/src/main';
const RECEIVER_NAMES = ['SmallWidgetReceiver', 'WideWidgetReceiver', 'DateChangeReceiver'];

const REQUIRED_TEXTS_BY_PATH = {
  'ios/Sundeck.xcodeproj/project.pbxproj': [
    'SundeckWidgets.appex in Embed Foundation Extensions',
    'SundeckWatch.app in Embed Watch Content',
    `INFOPLIST_KEY_WKCompanionAppBundleIdentifier = ${APP_ID};`,
    'path = _shared;',
  ],
  'ios/Sundeck/Sundeck.entitlements': [`<string>${APP_GROUP}</string>`],
  'ios/.targets/SundeckWidgets/generated.entitlements': [`<string>${APP_GROUP}</string>`],
  'modules/companions/ios/CompanionState.swift': [`"${APP_GROUP}"`, '"companion-state.json"'],
  'targets/widgets/AppGroupState.swift': [`"${APP_GROUP}"`, '"companion-state.json"'],
  [`${ANDROID_DIRECTORY}/java/app/sundeck/companions/WidgetReceivers.kt`]: RECEIVER_NAMES.map(
    (name) => `class ${name} `,
  ),
  // The Data Layer connects only apps with the same id.
  'android/app/build.gradle': [`applicationId '${APP_ID}'`],
  'wear/build.gradle.kts': [`applicationId = "${APP_ID}"`],
};

/** Checks the Apple targets, the App Group, the Android receivers and the protocol models. */
export async function checkCompanions(prebuiltRoot: string): Promise<string[]> {
  return [
    ...checkRequiredTexts(prebuiltRoot),
    ...(await checkReceivers(prebuiltRoot)),
    ...compareCompanionModels(readModelSources(prebuiltRoot)),
  ];
}

function checkRequiredTexts(prebuiltRoot: string): string[] {
  return Object.entries(REQUIRED_TEXTS_BY_PATH).flatMap(([relativePath, requiredTexts]) => {
    const content = readFileSync(path.join(prebuiltRoot, relativePath), 'utf8');
    return requiredTexts
      .filter((text) => !content.includes(text))
      .map((text) => `${relativePath} does not contain: ${text}`);
  });
}

async function checkReceivers(prebuiltRoot: string): Promise<string[]> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(prebuiltRoot, ANDROID_DIRECTORY, 'AndroidManifest.xml'),
  );
  const receivers = (manifest.application?.[0]?.receiver ?? []).map(
    (receiver) => `${receiver.$['android:name']} exported=${receiver.$['android:exported']}`,
  );
  const expectedReceivers = RECEIVER_NAMES.map(
    (name) => `app.sundeck.companions.${name} exported=false`,
  );
  return compareNames('receiver', receivers, expectedReceivers);
}
