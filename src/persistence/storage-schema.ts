import type { MonthKey } from '@/domain/dates';
import { INITIAL_DEVICE_SETTINGS, type DeviceSettings } from '@/domain/device-settings';
import type { Entitlement } from '@/domain/entitlement';
import { INITIAL_HEALTH_STATE, type HealthState } from '@/domain/health/health-state';
import { INITIAL_SYNC_STATE, type SyncState } from '@/domain/sync/sync-state';

export const SCHEMA_VERSION = 1;

export const STORAGE_KEYS = {
  schemaVersion: 'sundeck/schemaVersion',
  catalog: 'sundeck/catalog',
  checkpoint: 'sundeck/checkpoint',
  settings: 'sundeck/settings',
  entitlement: 'sundeck/entitlement',
  health: 'sundeck/health',
  sync: 'sundeck/sync',
} as const;

export const MONTH_KEY_PREFIX = 'sundeck/months/';

export function getMonthStorageKey(month: MonthKey): string {
  return MONTH_KEY_PREFIX + month;
}

/** Values that stay on this device. Each has its own storage key. */
export interface DeviceValues {
  settings: DeviceSettings;
  entitlement: Entitlement | null;
  health: HealthState;
  sync: SyncState;
}

export const INITIAL_DEVICE_VALUES: DeviceValues = {
  settings: INITIAL_DEVICE_SETTINGS,
  entitlement: null,
  health: INITIAL_HEALTH_STATE,
  sync: INITIAL_SYNC_STATE,
};
