import {
  createUniformAccess,
  INITIAL_HEALTH_STATE,
  type HealthState,
} from '@/domain/health/health-state';
import { RING_POSTERS } from '@/domain/health/ring-habits';
import { RING_KINDS, type RingKind } from '@/domain/records';

import type { SeedHabit } from './seed-data';

/** Returns the state of a user who has granted permission, with steps and `enabledRings` on. */
export function buildHealthState(
  enabledRings: readonly RingKind[] = [],
  overrides: Partial<HealthState> = {},
): HealthState {
  const ringCardsEnabled = enabledRings.length > 0;
  return {
    ...INITIAL_HEALTH_STATE,
    stepsEnabled: true,
    ringCardsEnabled,
    disabledRings: RING_KINDS.filter((kind) => ringCardsEnabled && !enabledRings.includes(kind)),
    access: createUniformAccess('granted'),
    ...overrides,
  };
}

/** The habit stays active only when the seeded health state enables `kind`. */
export function buildRingHabit(kind: RingKind, overrides: Partial<SeedHabit> = {}): SeedHabit {
  return { id: kind, kind, ...RING_POSTERS[kind], ...overrides };
}
