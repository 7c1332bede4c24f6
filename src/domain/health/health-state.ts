import * as v from 'valibot';

import { localDateSchema, RING_KINDS, type RingKind } from '../records';
import { DEFAULT_RING_GOALS, ringGoalsSchema } from './ring-goals';
import { healthSnapshotSchema } from './snapshot';

export const HEALTH_METRICS = ['steps', ...RING_KINDS] as const;

export type HealthMetric = (typeof HEALTH_METRICS)[number];

/** `unsupported` is a ring that this device cannot supply, such as Stand without a watch. */
const metricAccessSchema = v.picklist(['notRequested', 'granted', 'denied', 'unsupported']);

/** Health data and settings. They stay on the device. */
export const healthStateSchema = v.object({
  stepsEnabled: v.boolean(),
  ringCardsEnabled: v.boolean(),
  disabledRings: v.array(v.picklist(RING_KINDS)),
  goals: ringGoalsSchema,
  /** `availability` and `access` are the health store's latest answers. */
  availability: v.picklist(['available', 'updateRequired', 'unavailable']),
  access: v.object(v.entriesFromList(HEALTH_METRICS, metricAccessSchema)),
  snapshot: v.nullable(healthSnapshotSchema),
  /** The earliest date whose rings the next read checks. Null before the first read of rings. */
  catchUpFromDate: v.nullable(localDateSchema),
});

export type HealthState = v.InferOutput<typeof healthStateSchema>;
export type HealthAvailability = HealthState['availability'];
export type HealthAccess = HealthState['access'];
export type MetricAccess = HealthAccess[HealthMetric];

export function createUniformAccess(access: MetricAccess): HealthAccess {
  return { steps: access, ring_move: access, ring_exercise: access, ring_stand: access };
}

export const INITIAL_HEALTH_STATE: HealthState = {
  stepsEnabled: false,
  ringCardsEnabled: false,
  disabledRings: [],
  goals: DEFAULT_RING_GOALS,
  availability: 'available',
  access: createUniformAccess('notRequested'),
  snapshot: null,
  catchUpFromDate: null,
};

export function isHealthEnabled(health: HealthState): boolean {
  return health.stepsEnabled || health.ringCardsEnabled;
}

/** Returns the rings that are switched on and that the device can supply. */
export function listEnabledRings(health: HealthState): RingKind[] {
  if (!health.ringCardsEnabled) return [];
  return RING_KINDS.filter(
    (kind) => !health.disabledRings.includes(kind) && health.access[kind] !== 'unsupported',
  );
}

export function canReadMetric(health: HealthState, metric: HealthMetric): boolean {
  return health.availability === 'available' && health.access[metric] === 'granted';
}
