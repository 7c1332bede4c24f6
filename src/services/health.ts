import type { LocalDate } from '@/domain/dates';
import type { HealthAccess, HealthAvailability, HealthMetric } from '@/domain/health/health-state';
import type { RingGoals } from '@/domain/health/ring-goals';
import type { HealthSnapshot } from '@/domain/health/snapshot';

/** Apple Health has its own ring goals. Health Connect has neither goals nor a Stand ring. */
export type HealthProvider = 'appleHealth' | 'healthConnect';

export interface SnapshotQuery {
  /** The metrics to read. Access to each must be `granted`. */
  metrics: readonly HealthMetric[];
  /** Ignored by a provider that has its own goals. */
  goals: RingGoals;
}

/** Read-only access to the device's health store. */
export interface Health {
  provider: HealthProvider;
  getAvailability(): Promise<HealthAvailability>;
  /** Shows the system prompt, unless the system suppresses it. `getAccess` has the outcome. */
  requestPermission(metrics: readonly HealthMetric[]): Promise<void>;
  /** Never prompts. Requires an available health store. */
  getAccess(): Promise<HealthAccess>;
  /** Rejects when the store cannot be read, as on a locked iPhone. */
  getSnapshot(date: LocalDate, query: SnapshotQuery): Promise<HealthSnapshot>;
  /** Opens the system page that manages access, or that installs a required update. */
  openSettings(): Promise<void>;
}
