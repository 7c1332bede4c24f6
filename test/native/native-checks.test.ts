import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from '../../scripts/native/check-android-project';
import { checkBundles } from '../../scripts/native/check-bundles';
import { checkIosProject } from '../../scripts/native/check-ios-project';
import { checkLocalModules } from '../../scripts/native/check-local-modules';
import { checkNativeSyntax } from '../../scripts/native/check-native-syntax';
import { runExpoTool } from '../../scripts/native/expo-cli';

jest.mock('../../scripts/native/expo-cli');

let projectRoot: string;

beforeEach(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'sundeck-native-test-'));
});
afterEach(() => rmSync(projectRoot, { recursive: true }));

function writeProjectFile(relativePath: string, content: string) {
  const filePath = path.join(projectRoot, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

function mockLinkedModules(modules: object[]) {
  jest.mocked(runExpoTool).mockReturnValue(JSON.stringify({ modules, dependencies: {} }));
}

test('reports the push entitlement', async () => {
  const plist = '<plist><dict><key>aps-environment</key><string/></dict></plist>';
  writeProjectFile('ios/Sundeck/Sundeck.entitlements', plist);
  writeProjectFile('ios/Sundeck/Info.plist', '<plist><dict><key>CFBundleName</key></dict></plist>');

  expect(await checkIosProject(projectRoot)).toContain('Unexpected entitlement: aps-environment');
});

describe('a location permission of a library', () => {
  const PERMISSION = 'android.permission.ACCESS_FINE_LOCATION';

  function checkWithAppPermissions(permissionElements: string) {
    const application =
      '<application android:name=".MainApplication"><activity android:name=".MainActivity"/></application>';
    writeProjectFile(
      'android/app/src/main/AndroidManifest.xml',
      `<manifest>${permissionElements}${application}</manifest>`,
    );
    writeProjectFile(
      'maps/src/main/AndroidManifest.xml',
      `<manifest><uses-permission android:name="${PERMISSION}"/></manifest>`,
    );
    writeProjectFile('android/gradle.properties', '');
    const sourceDir = path.join(projectRoot, 'maps');
    mockLinkedModules([{ packageName: 'maps', projects: [{ sourceDir }] }]);
    return checkAndroidProject(projectRoot);
  }

  test('is reported', async () => {
    expect(await checkWithAppPermissions('')).toContain(`Unexpected permission: ${PERMISSION}`);
  });

  test('is accepted when the app manifest removes it', async () => {
    const problems = await checkWithAppPermissions(
      `<uses-permission android:name="${PERMISSION}" tools:node="remove"/>`,
    );

    expect(problems).not.toContain(`Unexpected permission: ${PERMISSION}`);
  });
});

test.each([
  ['targets/watch/Card.swift', 'struct Card {\n  let title: = 1\n}\n'],
  ['wear/Card.kt', 'fun getTitle(): String {\n  return listOf("Walk".first()\n}\n'],
])('reports a syntax error in %s', (relativePath, source) => {
  writeProjectFile(relativePath, source);

  expect(checkNativeSyntax(projectRoot)[0]).toContain(`Syntax error at ${relativePath}`);
});

describe('local modules', () => {
  beforeEach(() => writeProjectFile('modules/hinge/ios/Hinge.swift', 'class HingeModule {}'));

  test('reports a module that does not autolink', () => {
    mockLinkedModules([]);

    expect(checkLocalModules(projectRoot)).toEqual([
      'modules/hinge/ios: Autolinking does not resolve this module',
    ]);
  });

  test('reports a registered class that no source declares', () => {
    mockLinkedModules([
      { packageName: 'hinge', modules: [{ class: 'FoldModule' }], appDelegateSubscribers: [] },
    ]);

    expect(checkLocalModules(projectRoot)).toEqual([
      'modules/hinge/ios: Missing class: FoldModule',
    ]);
  });
});

describe('bundles', () => {
  function checkExport({ sources }: { sources: string[] }) {
    const fileMetadata = { ios: { bundle: 'index.hbc' }, android: { bundle: 'index.hbc' } };
    writeProjectFile('metadata.json', JSON.stringify({ fileMetadata }));
    writeProjectFile('index.hbc', '');
    writeProjectFile('index.hbc.map', JSON.stringify({ sources }));
    jest.spyOn(console, 'log').mockImplementation();
    return checkBundles(projectRoot, projectRoot);
  }

  test('reports a source from dev/', () => {
    const problems = checkExport({ sources: ['/index.ts', '/dev/fakes/fake-hinge.ts'] });

    expect(problems).toContain('The ios bundle contains /dev/fakes/fake-hinge.ts');
  });

  test('reports a source map whose paths have another root', () => {
    const problems = checkExport({ sources: ['/sundeck/index.ts'] });

    expect(problems).toContain('The ios source map does not list /index.ts');
  });
});
