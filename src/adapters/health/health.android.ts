import { Linking } from 'react-native';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { HealthAvailability, HealthMetric, MetricAccess } from '@/domain/health/health-state';
import { RING_GOAL_RANGES } from '@/domain/health/ring-goals';
import { createSnapshot, type RingReadings } from '@/domain/health/snapshot';
import type { Clock } from '@/services/clock';
import type { Health } from '@/services/health';

import { getDayInterval, type DateInterval } from './day-interval';

const PROVIDER_STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

const RECORD_TYPES = {
  steps: 'Steps',
  ring_move: 'ActiveCaloriesBurned',
  ring_exercise: 'ExerciseSession',
} as const;

type SupportedMetric = keyof typeof RECORD_TYPES;

export function createHealth(clock: Clock): Health {
  return {
    provider: 'healthConnect',
    getAvailability,
    async requestPermission(metrics) {
      await initializeClient();
      await requestPermission(
        metrics
          .filter(isSupportedMetric)
          .map((metric) => ({ accessType: 'read', recordType: RECORD_TYPES[metric] })),
      );
    },
    async getAccess() {
      await initializeClient();
      const readableTypes = (await getGrantedPermissions())
        .filter(({ accessType }) => accessType === 'read')
        .map(({ recordType }) => recordType);

      function getAccess(metric: SupportedMetric): MetricAccess {
        return readableTypes.includes(RECORD_TYPES[metric]) ? 'granted' : 'denied';
      }

      return {
        steps: getAccess('steps'),
        ring_move: getAccess('ring_move'),
        ring_exercise: getAccess('ring_exercise'),
        ring_stand: 'unsupported',
      };
    },
    async getSnapshot(date, { metrics, goals }) {
      await initializeClient();
      const interval = getDayInterval(clock.getTimeZone(), date);
      const rings: RingReadings = {};
      let steps: number | null = null;
      for (const metric of metrics.filter(isSupportedMetric)) {
        const value = await queryTotal(metric, interval);
        // The library reports missing data as 0.
        if (value === 0) continue;
        if (metric === 'steps') steps = value;
        else rings[metric] = { value, goal: goals[metric], unit: RING_GOAL_RANGES[metric].unit };
      }
      return createSnapshot({ date, steps, rings, fetchedAt: clock.getTimestamp() });
    },
    async openSettings() {
      if ((await getAvailability()) === 'available') openHealthConnectSettings();
      else await Linking.openURL(PROVIDER_STORE_URL);
    },
  };
}

/** Before Android 14, `updateRequired` also covers a provider app that is not installed. */
async function getAvailability(): Promise<HealthAvailability> {
  switch (await getSdkStatus()) {
    case SdkAvailabilityStatus.SDK_AVAILABLE:
      return 'available';
    case SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
      return 'updateRequired';
    default:
      return 'unavailable';
  }
}

async function initializeClient(): Promise<void> {
  if (!(await initialize())) throw new Error('Health Connect initialize() resolved to false');
}

function isSupportedMetric(metric: HealthMetric): metric is SupportedMetric {
  return metric in RECORD_TYPES;
}

/** Returns steps, kilocalories or minutes. Aggregation removes the overlap between data sources. */
async function queryTotal(metric: SupportedMetric, interval: DateInterval): Promise<number> {
  const timeRangeFilter = {
    operator: 'between',
    startTime: interval.startDate.toISOString(),
    endTime: interval.endDate.toISOString(),
  } as const;

  switch (metric) {
    case 'steps': {
      const result = await aggregateRecord({ recordType: RECORD_TYPES[metric], timeRangeFilter });
      return result.COUNT_TOTAL;
    }
    case 'ring_move': {
      const result = await aggregateRecord({ recordType: RECORD_TYPES[metric], timeRangeFilter });
      return result.ACTIVE_CALORIES_TOTAL.inKilocalories;
    }
    case 'ring_exercise': {
      const result = await aggregateRecord({ recordType: RECORD_TYPES[metric], timeRangeFilter });
      return result.EXERCISE_DURATION_TOTAL.inSeconds / 60;
    }
  }
}
