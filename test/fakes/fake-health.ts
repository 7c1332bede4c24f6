import type { LocalDate } from '@/domain/dates';
import {
  createUniformAccess,
  HEALTH_METRICS,
  type HealthAvailability,
  type HealthMetric,
} from '@/domain/health/health-state';
import { createSnapshot, type RingReadings } from '@/domain/health/snapshot';
import type { RingKind } from '@/domain/records';
import type { Clock } from '@/services/clock';
import type { Health, SnapshotQuery } from '@/services/health';
import { readClock } from '@/stores/runtime';

/** One date's scripted data. Apple Health's goals are 500 kcal, 30 minutes and 12 hours. */
export interface FakeActivity {
  steps?: number;
  move?: number;
  exercise?: number;
  stand?: number;
}

export interface FakeHealth extends Health {
  availability: HealthAvailability;
  /** The user's answer, which applies to every metric at once. */
  permission: 'granted' | 'denied' | 'notRequested';
  unsupportedRings: RingKind[];
  isReadFailing: boolean;
  /** The metrics of each permission prompt so far. */
  permissionRequests: (readonly HealthMetric[])[];
  /** The date of each snapshot read so far. */
  readDates: LocalDate[];
  settingsOpenCount: number;
  /** Replaces the data of `date`, which defaults to the clock's date. */
  setActivity(activity: FakeActivity, date?: LocalDate): void;
}

const APPLE_HEALTH_GOALS = { ring_move: 500, ring_exercise: 30, ring_stand: 12 };

export function createFakeHealth(clock: Clock): FakeHealth {
  const activityByDate = new Map<LocalDate, FakeActivity>();

  function isSupported(metric: HealthMetric) {
    if (metric === 'ring_stand' && health.provider === 'healthConnect') return false;
    return !health.unsupportedRings.some((kind) => kind === metric);
  }

  function getRings({ move, exercise, stand }: FakeActivity, query: SnapshotQuery) {
    const goals = {
      ...APPLE_HEALTH_GOALS,
      ...(health.provider === 'healthConnect' && query.goals),
    };
    const rings: RingReadings = {};
    for (const [kind, value, unit] of [
      ['ring_move', move, 'kcal'],
      ['ring_exercise', exercise, 'min'],
      ['ring_stand', stand, 'hr'],
    ] as const) {
      if (value === undefined || !query.metrics.includes(kind)) continue;
      rings[kind] = { value, goal: goals[kind], unit };
    }
    return rings;
  }

  const health: FakeHealth = {
    provider: 'appleHealth',
    availability: 'available',
    permission: 'granted',
    unsupportedRings: [],
    isReadFailing: false,
    permissionRequests: [],
    readDates: [],
    settingsOpenCount: 0,
    setActivity(activity, date = readClock(clock).today) {
      activityByDate.set(date, activity);
    },
    getAvailability: async () => health.availability,
    async requestPermission(metrics) {
      health.permissionRequests.push(metrics);
    },
    async getAccess() {
      const access = createUniformAccess(health.permission);
      for (const metric of HEALTH_METRICS) {
        if (!isSupported(metric)) access[metric] = 'unsupported';
      }
      return access;
    },
    async getSnapshot(date, query) {
      if (health.isReadFailing) throw new Error(`Simulated health read failure for ${date}`);

      health.readDates.push(date);
      const activity = activityByDate.get(date) ?? {};
      return createSnapshot({
        date,
        steps: query.metrics.includes('steps') ? (activity.steps ?? null) : null,
        rings: getRings(activity, query),
        fetchedAt: clock.getTimestamp(),
      });
    },
    async openSettings() {
      health.settingsOpenCount += 1;
    },
  };
  return health;
}
