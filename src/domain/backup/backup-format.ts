import * as v from 'valibot';

import { catalogSchema, type Catalog } from '../catalog';
import type { LocalDate, MonthKey } from '../dates';
import { monthHistorySchema, type MonthHistory } from '../month-history';
import { localDateSchema, monthKeySchema } from '../records';
import { ImportError } from './import-error';
import type { ProgressTask } from './progress-task';

const BACKUP_FORMAT = 'sundeck-backup';
const BACKUP_VERSION = 1;

const envelopeSchema = v.object({ format: v.literal(BACKUP_FORMAT), version: v.number() });

/** The months are validated one at a time, so that a long history does not block the UI. */
const backupSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  exportDate: localDateSchema,
  // An import never deletes, so a backup has no tombstones.
  catalog: v.omit(catalogSchema, ['tombstones']),
  months: v.record(monthKeySchema, v.unknown()),
});

/** The records that an import merges into the device's. */
export interface RecordSet {
  catalog: Catalog;
  months: Map<MonthKey, MonthHistory>;
}

export interface Backup extends RecordSet {
  exportDate: LocalDate;
}

/** Returns one member of the backup's `months` object. */
export function serializeBackupMonth(month: MonthKey, history: MonthHistory): string {
  return `"${month}": ${JSON.stringify(history)}`;
}

/** `monthMembers` come from `serializeBackupMonth`, so only one month is an object at a time. */
export function serializeBackup(
  { tombstones, ...catalog }: Catalog,
  monthMembers: string[],
  exportDate: LocalDate,
): string {
  return `{
  "format": "${BACKUP_FORMAT}",
  "version": ${BACKUP_VERSION},
  "exportDate": "${exportDate}",
  "catalog": ${JSON.stringify(catalog)},
  "months": {
    ${monthMembers.join(',\n    ')}
  }
}
`;
}

/** Properties that the schemas do not name, such as an entitlement, are dropped. */
export function* parseBackup(text: string): ProgressTask<Backup> {
  const json = parseJson(text);
  if (!v.is(envelopeSchema, json)) throw new ImportError({ code: 'unknownFormat' });
  if (json.version > BACKUP_VERSION) throw new ImportError({ code: 'newerBackup' });

  const backup = validateValue(backupSchema, json, []);
  const monthEntries = Object.entries(backup.months);
  const months = new Map<MonthKey, MonthHistory>();
  for (const [month, history] of monthEntries) {
    yield months.size / monthEntries.length;
    months.set(month, validateValue(monthHistorySchema, history, ['months', month]));
  }
  return { exportDate: backup.exportDate, catalog: { ...backup.catalog, tombstones: [] }, months };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError({ code: 'damagedJson' }, error);
  }
}

function validateValue<T>(
  schema: v.GenericSchema<unknown, T>,
  value: unknown,
  parentPath: string[],
): T {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;

  const path = [...parentPath, v.getDotPath(result.issues[0])].filter(Boolean).join('.');
  throw new ImportError({ code: 'invalidBackup', path });
}
