import type { CardAction } from '@/domain/cards';
import { EMPTY_CATALOG, type Catalog } from '@/domain/catalog';
import type { Checkpoint } from '@/domain/checkpoint';
import type { LocalDate, MonthKey, Timestamp } from '@/domain/dates';
import type { CardKey, MonthHistory } from '@/domain/month-history';
import type { Posture } from '@/domain/posture';
import type { DayCard } from '@/domain/records';
import { INITIAL_SYNC_STATUS, type SyncStatus } from '@/domain/sync/sync-state';
import { INITIAL_DEVICE_VALUES, type DeviceValues } from '@/persistence/storage-schema';
import type { NotificationPermission } from '@/services/notifications';

/** The latest card action, while it can be undone. */
interface UndoEntry extends CardKey {
  action: CardAction;
  previousCard: DayCard | undefined;
  previousFrontHabitId: string | null;
  expiresAt: Timestamp;
}

/** The clock as last read: at launch, at midnight and on foreground. */
export interface ClockReading {
  now: Timestamp;
  today: LocalDate;
  timeZone: string;
}

/** The state that Delete all data resets. */
export interface UserState extends DeviceValues {
  catalog: Catalog;
  /** The current month, and each other month that has been loaded since launch. */
  months: Record<MonthKey, MonthHistory>;
  checkpoint: Checkpoint | null;
  /** True from an edit of an earlier month until the checkpoint is rebuilt. */
  isCheckpointStale: boolean;
  /** True when rebuilding the checkpoint failed on an unreadable month. */
  hasUnreadableHistory: boolean;
  undo: UndoEntry | null;
  /** The habit whose card a notification brought to the top, until the next card action. */
  frontHabitId: string | null;
  syncStatus: SyncStatus;
}

export interface AppState extends ClockReading, UserState {
  loadStatus: 'loading' | 'ready' | 'unreadable' | 'newerSchema';
  hasSaveFailed: boolean;
  /** Increases with each change that makes a checkpoint rebuild in progress obsolete. */
  historyRevision: number;
  /** Increases on each return to the foreground, after the clock is read. */
  foregroundCount: number;
  /** Increases with each Delete all data, which ends an import in progress. */
  dataDeletionCount: number;
  posture: Posture;
  /** Null until it has been read. */
  notificationPermission: NotificationPermission | null;
}

export const INITIAL_USER_STATE: UserState = {
  ...INITIAL_DEVICE_VALUES,
  catalog: EMPTY_CATALOG,
  months: {},
  checkpoint: null,
  isCheckpointStale: false,
  hasUnreadableHistory: false,
  undo: null,
  frontHabitId: null,
  syncStatus: INITIAL_SYNC_STATUS,
};
