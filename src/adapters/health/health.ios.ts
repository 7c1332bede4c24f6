import {
  ActivityMoveMode,
  ActivitySummaryTypeIdentifier,
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryActivitySummary,
  queryStatisticsForQuantity,
  requestAuthorization,
  type ActivitySummary,
  type ObjectTypeIdentifier,
  type Quantity,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { addDays } from '@/domain/dates';
import type { HealthMetric, MetricAccess } from '@/domain/health/health-state';
import { createSnapshot, type RingReading, type RingReadings } from '@/domain/health/snapshot';
import type { RingKind } from '@/domain/records';
import { createZoneConverter } from '@/domain/time-zones';
import type { Clock } from '@/services/clock';
import type { Health } from '@/services/health';

import { getDayInterval, type DateInterval } from './day-interval';

const STEP_COUNT_TYPE = 'HKQuantityTypeIdentifierStepCount';
const HEALTH_APP_URL = 'x-apple-health://';

/** HealthKit answers a denied read with no data, so this many empty days count as a denial. */
const ACCESS_CHECK_DAY_COUNT = 7;

export function createHealth(clock: Clock): Health {
  return {
    provider: 'appleHealth',
    getAvailability: async () => (isHealthDataAvailable() ? 'available' : 'unavailable'),
    async requestPermission(metrics) {
      await requestAuthorization({ toRead: [...new Set(metrics.map(getObjectType))] });
    },
    async getAccess() {
      const timeZone = clock.getTimeZone();
      const today = createZoneConverter(timeZone).getLocalDate(clock.getTimestamp());
      const interval = getDayInterval(timeZone, addDays(today, 1 - ACCESS_CHECK_DAY_COUNT), today);
      return { steps: await getStepAccess(interval), ...(await getRingAccess(interval)) };
    },
    async getSnapshot(date, { metrics }) {
      const interval = getDayInterval(clock.getTimeZone(), date);
      const hasRingMetric = metrics.some((metric) => metric !== 'steps');
      const steps = metrics.includes('steps') ? await querySteps(interval) : null;
      const [rings = {}] = hasRingMetric ? await queryDailyRings(interval) : [];
      return createSnapshot({ date, steps, rings, fetchedAt: clock.getTimestamp() });
    },
    openSettings: () => Linking.openURL(HEALTH_APP_URL),
  };
}

function getObjectType(metric: HealthMetric): ObjectTypeIdentifier {
  return metric === 'steps' ? STEP_COUNT_TYPE : ActivitySummaryTypeIdentifier;
}

/** A query for a type whose authorization was never requested can crash the app. */
async function isAuthorizationRequested(objectType: ObjectTypeIdentifier): Promise<boolean> {
  const status = await getRequestStatusForAuthorization({ toRead: [objectType] });
  return status === AuthorizationRequestStatus.unnecessary;
}

async function getStepAccess(interval: DateInterval): Promise<MetricAccess> {
  if (!(await isAuthorizationRequested(STEP_COUNT_TYPE))) return 'notRequested';
  return (await querySteps(interval)) === null ? 'denied' : 'granted';
}

async function getRingAccess(interval: DateInterval): Promise<Record<RingKind, MetricAccess>> {
  const isRequested = await isAuthorizationRequested(ActivitySummaryTypeIdentifier);
  const dailyRings = isRequested ? await queryDailyRings(interval) : [];

  function getAccess(kind: RingKind): MetricAccess {
    if (!isRequested) return 'notRequested';
    if (dailyRings.length === 0) return 'denied';
    return dailyRings.some((rings) => rings[kind]) ? 'granted' : 'unsupported';
  }

  return {
    ring_move: getAccess('ring_move'),
    ring_exercise: getAccess('ring_exercise'),
    ring_stand: getAccess('ring_stand'),
  };
}

async function querySteps(interval: DateInterval): Promise<number | null> {
  const { sumQuantity } = await queryStatisticsForQuantity(STEP_COUNT_TYPE, ['cumulativeSum'], {
    filter: { date: { ...interval, strictStartDate: true } },
    unit: 'count',
  });
  return sumQuantity ? Math.round(sumQuantity.quantity) : null;
}

async function queryDailyRings({ startDate, endDate }: DateInterval): Promise<RingReadings[]> {
  // This query includes the whole calendar day of its end date.
  const lastInstant = new Date(endDate.getTime() - 1);
  const summaries = await queryActivitySummary({ date: { startDate, endDate: lastInstant } });
  return summaries.map(toRingReadings);
}

/** Omits a ring whose goal is 0, as a device without a watch is assumed to report it. */
function toRingReadings(summary: ActivitySummary): RingReadings {
  const rings: Record<RingKind, RingReading> = {
    ring_move:
      summary.activityMoveMode === ActivityMoveMode.appleMoveTime
        ? toReading(summary.appleMoveTime, summary.appleMoveTimeGoal, 'min')
        : toReading(summary.activeEnergyBurned, summary.activeEnergyBurnedGoal, 'kcal'),
    ring_exercise: toReading(summary.appleExerciseTime, summary.appleExerciseTimeGoal, 'min'),
    ring_stand: toReading(summary.appleStandHours, summary.appleStandHoursGoal, 'hr'),
  };
  return Object.fromEntries(Object.entries(rings).filter(([, reading]) => reading.goal > 0));
}

function toReading(
  value: Quantity | undefined,
  goal: Quantity | undefined,
  unit: RingReading['unit'],
): RingReading {
  return { value: value?.quantity ?? 0, goal: goal?.quantity ?? 0, unit };
}
