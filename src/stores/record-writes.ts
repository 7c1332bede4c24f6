import { findRecord, getDeletedIds, type Catalog } from '@/domain/catalog';
import { getRequiredThroughMonth, hasPastScheduleChanged } from '@/domain/checkpoint';
import type { MonthKey } from '@/domain/dates';
import type { DeviceSettings } from '@/domain/device-settings';
import type { EditTime } from '@/domain/edit-time';
import { applyProGate } from '@/domain/free-limit';
import type { MonthHistory } from '@/domain/month-history';
import { hasClearedTombstone } from '@/domain/sync/catalog-rules';
import { CATALOG_PARTITION, type Partition } from '@/domain/sync/documents';
import type { SyncState } from '@/domain/sync/sync-state';
import type { DeviceValues } from '@/persistence/storage-schema';

import type { AppState } from './app-state';
import { getLoadedMonth } from './month-loading';
import { getEditTime, type Runtime } from './runtime';
import { selectIsPro } from './selectors';
import { requestSync } from './sync/sync-status';

// Every edit of a record or a device value goes through this file. Each function queues its writes
// before it sets the state, so a write that a subscriber causes is queued after them.

/** A change from the `cloud` is already there, so it is not queued for upload. */
type ChangeSource = 'device' | 'cloud';

export function saveDeviceValue<Name extends keyof DeviceValues>(
  runtime: Runtime,
  name: Name,
  value: DeviceValues[Name],
): void {
  runtime.repository.writeDeviceValue(name, value);
  runtime.store.setState({ [name]: value });
}

export function updateSettings(runtime: Runtime, changes: Partial<DeviceSettings>): void {
  saveDeviceValue(runtime, 'settings', { ...runtime.store.getState().settings, ...changes });
}

export function updateSyncState(runtime: Runtime, changes: Partial<SyncState>): void {
  saveDeviceValue(runtime, 'sync', { ...runtime.store.getState().sync, ...changes });
}

/** Stores the result of `update`, with the Pro gate applied, in one atomic write. */
export function updateCatalog(
  runtime: Runtime,
  update: (catalog: Catalog, time: EditTime) => Catalog,
  source: ChangeSource = 'device',
): void {
  const state = runtime.store.getState();
  const time = getEditTime(runtime);
  const catalog = applyProGate(update(state.catalog, time), selectIsPro(state), time);
  if (catalog === state.catalog) return;

  if (hasPastScheduleChanged(state.catalog, catalog, getLastCheckpointedMonth(state))) {
    invalidateCheckpoint(runtime);
  }
  if (hasDeletedHabit(state.catalog, catalog)) {
    updateSettings(runtime, { isCardPurgePending: true });
  }
  if (state.sync.syncEnabled && hasClearedTombstone(state.catalog, catalog)) {
    // Each device may have purged a different part of the restored habit's records.
    updateSyncState(runtime, { needsFullSync: true });
  }
  if (source === 'device') queueUpload(runtime, CATALOG_PARTITION);
  runtime.repository.writeCatalog(catalog);
  runtime.store.setState({ catalog });
}

/** Call after the entitlement or the clock has changed. */
export function updateProGate(runtime: Runtime): void {
  updateCatalog(runtime, (catalog) => catalog);
}

/** Stores the result of `update` in one atomic write. `month` must be loaded; see `loadMonth`. */
export function updateMonth(
  runtime: Runtime,
  month: MonthKey,
  update: (history: MonthHistory) => MonthHistory,
  source: ChangeSource = 'device',
): void {
  const previousHistory = getLoadedMonth(runtime, month);
  const history = update(previousHistory);
  if (history === previousHistory) return;

  if (month <= getLastCheckpointedMonth(runtime.store.getState())) invalidateCheckpoint(runtime);
  if (source === 'device') queueUpload(runtime, month);
  runtime.repository.writeMonth(month, history);
  runtime.store.setState((state) => ({ months: { ...state.months, [month]: history } }));
}

export function markDirty(runtime: Runtime, partitions: Partition[]): void {
  if (partitions.length === 0) return;

  const dirtyPartitions = { ...runtime.store.getState().sync.dirtyPartitions };
  for (const partition of partitions) {
    dirtyPartitions[partition] = (dirtyPartitions[partition] ?? 0) + 1;
  }
  updateSyncState(runtime, { dirtyPartitions });
}

/** Must precede the write that it is for, or a crash between the two leaves the edit unsynced. */
function queueUpload(runtime: Runtime, partition: Partition): void {
  if (!runtime.store.getState().sync.syncEnabled) return;

  markDirty(runtime, [partition]);
  requestSync(runtime);
}

/** An unknown id counts as a habit, because sync can deliver cards before their habit. */
function hasDeletedHabit(previous: Catalog, next: Catalog): boolean {
  const previousIds = getDeletedIds(previous);
  const otherRecords = [...previous.people, ...previous.goals];
  return [...getDeletedIds(next)].some(
    (id) => !previousIds.has(id) && !findRecord(otherRecords, id),
  );
}

/** The stored checkpoint ends later than the required month when the clock has moved back. */
function getLastCheckpointedMonth({ checkpoint, today }: AppState): MonthKey {
  const requiredMonth = getRequiredThroughMonth(today);
  return checkpoint && checkpoint.throughMonth > requiredMonth
    ? checkpoint.throughMonth
    : requiredMonth;
}

/** Must precede the write that it is for, or a crash between the two leaves wrong streaks. */
function invalidateCheckpoint({ repository, store }: Runtime): void {
  const { isCheckpointStale, historyRevision } = store.getState();
  if (!isCheckpointStale) repository.writeCheckpoint(null);
  store.setState({ isCheckpointStale: true, historyRevision: historyRevision + 1 });
}
