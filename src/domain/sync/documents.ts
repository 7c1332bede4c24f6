import * as v from 'valibot';

import type { MonthKey } from '../dates';

/** Increase it with any change to a synced schema, because parsing drops unknown fields. */
const FORMAT_VERSION = 1;

const DOCUMENT_NAME_PATTERN = /^v(\d+)\.([\w-]+)\.(catalog|\d{4}-(?:0[1-9]|1[0-2]))\.json$/;

export const CATALOG_PARTITION = 'catalog';

/** The unit of transfer: the catalog, or one month. */
export type Partition = typeof CATALOG_PARTITION | MonthKey;

/** Identifies one installation's copy of one partition. */
export interface DocumentKey {
  name: string;
  installationId: string;
  partition: Partition;
}

export function getDocumentName(installationId: string, partition: Partition): string {
  return `v${FORMAT_VERSION}.${installationId}.${partition}.json`;
}

/** Omits each name that this release's format does not define. */
export function parseDocumentNames(names: string[]): DocumentKey[] {
  return names.flatMap((name) => {
    const [, formatVersion, installationId, partition] = DOCUMENT_NAME_PATTERN.exec(name) ?? [];
    const isSupported = Number(formatVersion) === FORMAT_VERSION && installationId && partition;
    return isSupported ? [{ name, installationId, partition }] : [];
  });
}

export function isCatalogKey(key: DocumentKey): boolean {
  return key.partition === CATALOG_PARTITION;
}

export function hasNewerFormat(name: string): boolean {
  return Number(/^v(\d+)\./.exec(name)?.[1]) > FORMAT_VERSION;
}

/** Returns null when `content` is not JSON or any of its records does not match `schema`. */
export function parseDocument<T>(schema: v.GenericSchema<unknown, T>, content: string): T | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), content);
  return result.success ? result.output : null;
}
