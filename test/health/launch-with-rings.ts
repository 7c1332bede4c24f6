import type { RingKind } from '@/domain/records';

import { buildHealthState, buildRingHabit } from '../../dev/scenarios/health-seed';
import type { SeedHabit } from '../../dev/scenarios/seed-data';
import { launchRuntime } from '../support/test-runtime';

/** Launches a Pro user who has granted permission. The ring habits come first and start today. */
export function launchWithRings(kinds: RingKind[] = ['ring_move'], otherHabits: SeedHabit[] = []) {
  return launchRuntime({
    isPro: true,
    habits: [...kinds.map((kind) => buildRingHabit(kind)), ...otherHabits],
    deviceValues: { health: buildHealthState(kinds) },
  });
}
