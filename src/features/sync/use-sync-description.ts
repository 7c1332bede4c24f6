import { addDays } from '@/domain/dates';
import { createZoneConverter } from '@/domain/time-zones';
import { formatDate, formatTime } from '@/formatting/date-text';
import { useCalendarPreferences } from '@/hooks/use-calendar-preferences';
import { useAppState, useRuntime } from '@/stores/runtime-context';
import { selectToday } from '@/stores/selectors';
import { selectHasQueuedChanges, selectIsSyncOn } from '@/stores/sync/sync-selectors';

/** Returns the status line under the toggle. */
export function useSyncDescription(): string {
  const { cloudName } = useRuntime().services.sync;
  const { uses24HourClock } = useCalendarPreferences();
  const isSyncOn = useAppState(selectIsSyncOn);
  const isSyncing = useAppState((state) => state.syncStatus.progress !== null);
  const hasQueuedChanges = useAppState(selectHasQueuedChanges);
  const lastSyncedAt = useAppState((state) => state.sync.lastSyncedAt);
  const timeZone = useAppState((state) => state.timeZone);
  const today = useAppState(selectToday);

  if (!isSyncOn) return `Through your ${cloudName}`;
  if (isSyncing) return 'Syncing…';
  if (lastSyncedAt === null || hasQueuedChanges) return 'Changes waiting to sync';

  const converter = createZoneConverter(timeZone);
  const date = converter.getLocalDate(lastSyncedAt);
  const time = formatTime(converter.getLocalTime(lastSyncedAt), uses24HourClock);
  if (date === today) return `Synced at ${time}`;
  return date === addDays(today, -1) ? 'Synced yesterday' : `Synced on ${formatDate(date)}`;
}
