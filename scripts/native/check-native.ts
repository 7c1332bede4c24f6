// Checks the iOS and Android builds as far as is possible without Xcode and the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './check-android-project';
import { checkBundles } from './check-bundles';
import { checkCompanions } from './check-companions';
import { checkIosProject } from './check-ios-project';
import { checkLocalModules } from './check-local-modules';
import { checkNativeSyntax } from './check-native-syntax';
import { prebuildCopy } from './prebuild-copy';

/** Returns one message for each problem. */
type Check = () => string[] | Promise<string[]>;

async function runChecks(projectRoot: string, temporaryDirectory: string): Promise<void> {
  const prebuiltRoot = path.join(temporaryDirectory, 'prebuild');
  console.log('Prebuilding a copy of the project');
  prebuildCopy(projectRoot, prebuiltRoot);

  const checks: Record<string, Check> = {
    'iOS entitlements and permissions': () => checkIosProject(prebuiltRoot),
    'Android permissions and settings': () => checkAndroidProject(prebuiltRoot),
    'Swift and Kotlin syntax': () => checkNativeSyntax(prebuiltRoot),
    'local modules': () => checkLocalModules(prebuiltRoot),
    'widgets and watch apps': () => checkCompanions(prebuiltRoot),
    'production bundles': () => checkBundles(projectRoot, path.join(temporaryDirectory, 'export')),
  };
  for (const [checkName, runCheck] of Object.entries(checks)) {
    console.log(`Checking ${checkName}`);
    for (const problem of await runCheck()) {
      console.error(`  FAILED: ${problem}`);
      process.exitCode = 1;
    }
  }
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'sundeck-native-'));
void runChecks(process.cwd(), temporaryDirectory).finally(() =>
  rmSync(temporaryDirectory, { recursive: true }),
);
