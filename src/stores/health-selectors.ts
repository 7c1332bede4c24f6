import { createSelector } from 'reselect';

import {
  canReadMetric,
  listEnabledRings,
  type HealthMetric,
  type HealthState,
} from '@/domain/health/health-state';
import { getRingProgress } from '@/domain/health/ring-progress';
import type { RingKind } from '@/domain/records';

import type { AppState } from './app-state';
import { selectIsPro, selectToday } from './selectors';

export function selectHealth(state: AppState): HealthState {
  return state.health;
}

/** Null when steps are off, not permitted or unknown for today. */
export function selectTodaySteps({ health, today }: AppState): number | null {
  if (!health.stepsEnabled || !canReadMetric(health, 'steps')) return null;
  return health.snapshot?.date === today ? health.snapshot.steps : null;
}

export const selectRingProgress = createSelector(
  [selectHealth, selectToday, (_state: AppState, kind: RingKind) => kind],
  getRingProgress,
);

/** The metrics that the app reads. Rings are included only while the Pro gate is open. */
export const selectEnabledMetrics = createSelector(
  [selectHealth, selectIsPro],
  (health, isPro): HealthMetric[] => {
    const rings = isPro ? listEnabledRings(health) : [];
    return health.stepsEnabled ? ['steps', ...rings] : rings;
  },
);
