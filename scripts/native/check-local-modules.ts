import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { resolveAndroidClasses, resolveAppleClasses } from './autolinking';
import { findMissingNames } from './compare-names';
import { listFiles } from './list-files';

const CLASS_NAME_PATTERN = /\bclass (\w+)/g;
const KOTLIN_PACKAGE_PATTERN = /^package (\S+)/gm;
const NATIVE_MODULE_NAME_PATTERN = /\bName\("(\w+)"\)/g;
const REQUIRED_MODULE_NAME_PATTERN = /requireNativeModule<\w+>\(\s*'(\w+)'/g;

/** Checks that each module autolinks, and that its config, sources and TypeScript agree on names. */
export function checkLocalModules(projectRoot: string): string[] {
  const modulesDirectory = path.join(projectRoot, 'modules');
  const classesByPlatform = {
    ios: resolveAppleClasses(projectRoot),
    android: resolveAndroidClasses(projectRoot),
  };

  return readdirSync(modulesDirectory).flatMap((moduleName) =>
    Object.entries(classesByPlatform).flatMap(([platform, classesByModule]) => {
      const platformDirectory = path.join(modulesDirectory, moduleName, platform);
      if (!existsSync(platformDirectory)) return [];

      const linkedClasses = classesByModule.get(moduleName);
      const problems = linkedClasses
        ? checkModuleNames(platformDirectory, linkedClasses)
        : ['Autolinking does not resolve this module'];
      return problems.map((problem) => `modules/${moduleName}/${platform}: ${problem}`);
    }),
  );
}

function checkModuleNames(platformDirectory: string, linkedClasses: string[]): string[] {
  const nativeSources = readSources(platformDirectory, ['.swift', '.kt']);
  const typeScriptSources = readSources(path.dirname(platformDirectory), ['.ts']);
  const nativeNames = listCaptures(nativeSources.join('\n'), NATIVE_MODULE_NAME_PATTERN);
  const requiredNames = listCaptures(typeScriptSources.join('\n'), REQUIRED_MODULE_NAME_PATTERN);
  return [
    ...findMissingNames('class', nativeSources.flatMap(listClassNames), linkedClasses),
    ...findMissingNames('requireNativeModule call', requiredNames, nativeNames),
  ];
}

/** A Kotlin class name is qualified with its package. */
function listClassNames(source: string): string[] {
  const packageNames = listCaptures(source, KOTLIN_PACKAGE_PATTERN);
  return listCaptures(source, CLASS_NAME_PATTERN).map((name) => [...packageNames, name].join('.'));
}

function readSources(directory: string, extensions: string[]): string[] {
  return listFiles(directory, extensions).map((filePath) => readFileSync(filePath, 'utf8'));
}

function listCaptures(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].flatMap((match) => match.slice(1));
}
