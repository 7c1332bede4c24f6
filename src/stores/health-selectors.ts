import { createSelector } from 'reselect';

import {
  canReadMetric,
  listEnabledRings,
  type HealthMetric,
  type HealthState,
} from '@/domain/health/health-state';
import { getRingProgress } from '@/domain/health/ring-progress';
import type { HealthSnapshot } from '@/domain/health/snapshot';
import type { RingKind } from '@/domain/records';

import type { AppState } from './app-state';
import { selectIsPro, selectToday } from './selectors';

export function selectHealth(state: AppState): HealthState {
  return state.health;
}

export function selectIsHealthAvailable(state: AppState): boolean {
  return state.health.availability === 'available';
}

export function selectAreRingCardsOn(state: AppState): boolean {
  return state.health.ringCardsEnabled && selectIsPro(state);
}

export function selectTodaySnapshot({ health, today }: AppState): HealthSnapshot | null {
  return health.snapshot?.date === today ? health.snapshot : null;
}

/** Null when steps are off, not permitted or unknown for today. */
export function selectTodaySteps(state: AppState): number | null {
  if (!selectReadableMetrics(state).includes('steps')) return null;
  return selectTodaySnapshot(state)?.steps ?? null;
}

export const selectRingProgress = createSelector(
  [selectHealth, selectToday, (_state: AppState, kind: RingKind) => kind],
  getRingProgress,
);

/** The metrics that are switched on. Rings are included only while the Pro gate is open. */
export const selectEnabledMetrics = createSelector(
  [selectHealth, selectIsPro],
  (health, isPro): HealthMetric[] => {
    const rings = isPro ? listEnabledRings(health) : [];
    return health.stepsEnabled ? ['steps', ...rings] : rings;
  },
);

export const selectReadableMetrics = createSelector(
  [selectHealth, selectEnabledMetrics],
  (health, metrics) => metrics.filter((metric) => canReadMetric(health, metric)),
);
