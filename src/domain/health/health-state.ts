import * as v from 'valibot';

import { localDateSchema } from '../records';

/** Health data and settings. They stay on the device. */
export const healthStateSchema = v.object({
  permission: v.picklist(['notRequested', 'granted', 'denied']),
  ringCardsEnabled: v.boolean(),
  snapshot: v.nullable(v.object({ date: localDateSchema, steps: v.nullable(v.number()) })),
});

export type HealthState = v.InferOutput<typeof healthStateSchema>;

export const INITIAL_HEALTH_STATE: HealthState = {
  permission: 'notRequested',
  ringCardsEnabled: false,
  snapshot: null,
};
