import * as v from 'valibot';

import { catalogSchema, EMPTY_CATALOG, type Catalog } from '@/domain/catalog';
import { checkpointSchema, type Checkpoint } from '@/domain/checkpoint';
import type { MonthKey } from '@/domain/dates';
import { deviceSettingsSchema } from '@/domain/device-settings';
import { entitlementSchema } from '@/domain/entitlement';
import { healthStateSchema } from '@/domain/health/health-state';
import { EMPTY_MONTH, monthHistorySchema, type MonthHistory } from '@/domain/month-history';
import { syncStateSchema } from '@/domain/sync/sync-state';
import type { KeyValueStorage } from '@/services/key-value-storage';

import { NewerSchemaError, UnreadableDataError } from './storage-errors';
import {
  getMonthStorageKey,
  INITIAL_DEVICE_VALUES,
  MONTH_KEY_PREFIX,
  SCHEMA_VERSION,
  STORAGE_KEYS,
  type DeviceValues,
} from './storage-schema';
import { createWriteQueue, type WriteListener } from './write-queue';

/**
 * Typed access to storage. Reads validate, include queued writes, and reject with
 * `UnreadableDataError`; only an absent key reads as empty. Writes are queued in call order.
 */
export interface Repository {
  /** Rejects with `NewerSchemaError` when a later release wrote the data. */
  checkSchemaVersion(): Promise<void>;
  readCatalog(): Promise<Catalog>;
  readMonth(month: MonthKey): Promise<MonthHistory>;
  readCheckpoint(): Promise<Checkpoint | null>;
  readDeviceValues(): Promise<DeviceValues>;
  /** Returns the months that have a storage key, oldest first. */
  listStoredMonths(): Promise<MonthKey[]>;
  writeCatalog(catalog: Catalog): void;
  writeMonth(month: MonthKey, history: MonthHistory): void;
  /** Null removes the checkpoint. */
  writeCheckpoint(checkpoint: Checkpoint | null): void;
  writeDeviceValue<Name extends keyof DeviceValues>(name: Name, value: DeviceValues[Name]): void;
  /** Removes `months` and every other value, and rewrites the schema version. */
  removeAll(months: MonthKey[]): void;
  /** Resolves when every queued write is stored. After a failure, it retries. */
  flush(): Promise<void>;
}

export function createRepository(storage: KeyValueStorage, listener: WriteListener): Repository {
  const queue = createWriteQueue(storage, listener);

  function findPendingWrite(key: string): { value: unknown } | undefined {
    return queue.listPendingWrites().findLast((write) => write.key === key);
  }

  async function readJson(key: string): Promise<unknown> {
    const pendingWrite = findPendingWrite(key);
    if (pendingWrite) return pendingWrite.value;

    const text = await storage.getItem(key);
    const concurrentWrite = findPendingWrite(key);
    if (concurrentWrite) return concurrentWrite.value;
    return text === null ? null : JSON.parse(text);
  }

  async function readValue<T>(key: string, schema: v.GenericSchema<unknown, T>): Promise<T | null> {
    try {
      return v.parse(v.nullable(schema), await readJson(key));
    } catch (error) {
      throw new UnreadableDataError(key, error);
    }
  }

  return {
    async checkSchemaVersion() {
      const storedVersion = await readValue(STORAGE_KEYS.schemaVersion, v.number());
      if (storedVersion === null) {
        queue.enqueue(STORAGE_KEYS.schemaVersion, SCHEMA_VERSION);
      } else if (storedVersion > SCHEMA_VERSION) {
        throw new NewerSchemaError(storedVersion, SCHEMA_VERSION);
      }
    },
    async readCatalog() {
      return (await readValue(STORAGE_KEYS.catalog, catalogSchema)) ?? EMPTY_CATALOG;
    },
    async readMonth(month) {
      return (await readValue(getMonthStorageKey(month), monthHistorySchema)) ?? EMPTY_MONTH;
    },
    readCheckpoint: () => readValue(STORAGE_KEYS.checkpoint, checkpointSchema),
    async readDeviceValues() {
      const [settings, entitlement, health, sync] = await Promise.all([
        readValue(STORAGE_KEYS.settings, deviceSettingsSchema),
        readValue(STORAGE_KEYS.entitlement, entitlementSchema),
        readValue(STORAGE_KEYS.health, healthStateSchema),
        readValue(STORAGE_KEYS.sync, syncStateSchema),
      ]);
      return {
        settings: settings ?? INITIAL_DEVICE_VALUES.settings,
        entitlement,
        health: health ?? INITIAL_DEVICE_VALUES.health,
        sync: sync ?? INITIAL_DEVICE_VALUES.sync,
      };
    },
    async listStoredMonths() {
      const pendingKeys = queue.listPendingWrites().map((write) => write.key);
      const keys = new Set([...pendingKeys, ...(await storage.getAllKeys())]);
      return [...keys]
        .filter((key) => key.startsWith(MONTH_KEY_PREFIX))
        .map((key) => key.slice(MONTH_KEY_PREFIX.length))
        .sort();
    },
    writeCatalog: (catalog) => queue.enqueue(STORAGE_KEYS.catalog, catalog),
    writeMonth: (month, history) => queue.enqueue(getMonthStorageKey(month), history),
    writeCheckpoint: (checkpoint) => queue.enqueue(STORAGE_KEYS.checkpoint, checkpoint),
    writeDeviceValue: (name, value) => queue.enqueue(STORAGE_KEYS[name], value),
    removeAll(months) {
      // If the process dies midway, sync is already off, and the remaining catalog shows the user
      // that the deletion is unfinished.
      const { sync, checkpoint, health, entitlement, settings, catalog } = STORAGE_KEYS;
      const monthKeys = months.map(getMonthStorageKey);
      for (const key of [sync, checkpoint, ...monthKeys, health, entitlement, settings, catalog]) {
        queue.enqueue(key, null);
      }
      queue.enqueue(STORAGE_KEYS.schemaVersion, SCHEMA_VERSION);
    },
    flush: queue.flush,
  };
}
