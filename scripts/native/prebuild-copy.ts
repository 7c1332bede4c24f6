import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { runExpoTool } from './expo-cli';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'app.json',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'targets',
  'wear',
];

const BUILD_DIRECTORY_NAMES = ['build', '.gradle', '.cxx'];

/** Generates ios/ and android/ in `copyRoot`, so that those of `projectRoot` stay untouched. */
export function prebuildCopy(projectRoot: string, copyRoot: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(projectRoot, input), path.join(copyRoot, input), {
      recursive: true,
      filter: (sourcePath) => !BUILD_DIRECTORY_NAMES.includes(path.basename(sourcePath)),
    });
  }
  symlinkSync(path.join(projectRoot, 'node_modules'), path.join(copyRoot, 'node_modules'));
  runExpoTool('expo', ['prebuild', '--no-install'], copyRoot);
}
