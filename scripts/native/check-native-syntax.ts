import { readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { listFiles } from './list-files';

const SOURCE_DIRECTORIES = ['modules', 'targets', 'wear'];
const EXTENSIONS_BY_LANGUAGE = { swift: ['.swift'], kotlin: ['.kt', '.kts'] };

/** The Swift grammar does not know the second argument of `#if canImport(UIKit, _version: 1)`. */
const IMPORT_VERSION_PATTERN = /, _version: [\d.]+/g;

registerDynamicLanguage({ kotlin, swift });

/** Parses each Swift and Kotlin file. Only a compiler finds a wrong type or a misspelled API. */
export function checkNativeSyntax(projectRoot: string): string[] {
  return Object.entries(EXTENSIONS_BY_LANGUAGE).flatMap(([language, extensions]) => {
    const filePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
      listFiles(path.join(projectRoot, directory), extensions),
    );
    return filePaths.flatMap((filePath) => {
      const source = readFileSync(filePath, 'utf8').replace(IMPORT_VERSION_PATTERN, '');
      return findErrorNodes(parse(language, source).root()).map((node) => {
        const { line, column } = node.range().start;
        return `Syntax error at ${path.relative(projectRoot, filePath)}:${line + 1}:${column + 1}`;
      });
    });
  });
}

/** The parser wraps unexpected text in an ERROR node, and inserts a missing token as empty text. */
function findErrorNodes(node: SgNode): SgNode[] {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node] : node.children().flatMap(findErrorNodes);
}
