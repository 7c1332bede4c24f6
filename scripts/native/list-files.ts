import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

/** Returns the files under `directory`, at any depth, that have one of `extensions`. */
export function listFiles(directory: string, extensions: string[]): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => extensions.includes(path.extname(relativePath)))
    .map((relativePath) => path.join(directory, relativePath));
}
