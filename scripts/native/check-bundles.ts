import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpoTool } from './expo-cli';

const PLATFORMS = ['ios', 'android'] as const;
const BYTES_PER_MEBIBYTE = 1024 * 1024;
const MAX_BYTECODE_BYTES = 5 * BYTES_PER_MEBIBYTE;

// Source paths are relative to the project root, with a leading slash.
const ENTRY_SOURCE_PATH = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(benchmarks|dev|e2e|scripts|test)\//;

/** React Native ships no Hermes compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

/** Exports the production bundles to `outputDirectory`, and checks their sources and sizes. */
export function checkBundles(projectRoot: string, outputDirectory: string): string[] {
  const exportArguments = ['export', '--source-maps', '--output-dir', outputDirectory];
  if (!HAS_HERMES_COMPILER) exportArguments.push('--no-bytecode');
  runExpoTool('expo', exportArguments, projectRoot);

  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  return PLATFORMS.flatMap((platform) => {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    return [...checkSources(platform, bundlePath), ...checkBytecodeSize(platform, bundlePath)];
  });
}

function checkSources(platform: string, bundlePath: string): string[] {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes(ENTRY_SOURCE_PATH)) {
    return [`The ${platform} source map does not list ${ENTRY_SOURCE_PATH}`];
  }
  return sources
    .filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath))
    .map((sourcePath) => `The ${platform} bundle contains ${sourcePath}`);
}

function checkBytecodeSize(platform: string, bundlePath: string): string[] {
  if (!HAS_HERMES_COMPILER) {
    console.log(`  ${platform}: size not checked, no Hermes compiler for ${process.arch}`);
    return [];
  }

  const { size } = statSync(bundlePath);
  console.log(`  ${platform}: ${formatSize(size)} of Hermes bytecode`);
  if (size <= MAX_BYTECODE_BYTES) return [];
  return [`The ${platform} bytecode exceeds ${formatSize(MAX_BYTECODE_BYTES)}`];
}

function formatSize(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEBIBYTE).toFixed(2)} MiB (${byteCount} bytes)`;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}
