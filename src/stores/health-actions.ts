import * as v from 'valibot';

import { advanceCatchUpDate, listCatchUpDates } from '@/domain/health/catch-up';
import {
  canReadMetric,
  HEALTH_METRICS,
  isHealthEnabled,
  type HealthMetric,
  type HealthState,
} from '@/domain/health/health-state';
import { ringGoalsSchema, type GoalRingKind } from '@/domain/health/ring-goals';
import { RING_KINDS, type RingKind } from '@/domain/records';
import type { SnapshotQuery } from '@/services/health';

import { selectEnabledMetrics, selectReadableMetrics } from './health-selectors';
import { saveDeviceValue } from './record-writes';
import {
  completeMetRings,
  hasUnfinishedRingCard,
  skipUnreadableRingCards,
  updateRingHabits,
} from './ring-card-actions';
import { logFailure, type Runtime } from './runtime';
import { selectIsPro } from './selectors';

/** The setting is on after `granted` and `denied`, and unchanged otherwise. */
export type HealthConnectionResult = 'granted' | 'denied' | 'unavailable' | 'failed' | 'needsPro';

/** Asks for permission to read steps, and turns steps on. */
export function enableSteps(runtime: Runtime): Promise<HealthConnectionResult> {
  return connectMetrics(runtime, ['steps'], { stepsEnabled: true });
}

export function disableSteps(runtime: Runtime): void {
  updateHealth(runtime, { stepsEnabled: false });
}

/** Asks for permission and turns ring cards on. The app's first prompt includes steps. */
export async function enableRingCards(runtime: Runtime): Promise<HealthConnectionResult> {
  const state = runtime.store.getState();
  if (!selectIsPro(state)) return 'needsPro';

  return state.health.access.steps === 'notRequested'
    ? connectMetrics(runtime, HEALTH_METRICS, { ringCardsEnabled: true, stepsEnabled: true })
    : connectMetrics(runtime, RING_KINDS, { ringCardsEnabled: true });
}

export function disableRingCards(runtime: Runtime): void {
  updateHealth(runtime, { ringCardsEnabled: false });
}

/** Asks again for permission to read every metric that is switched on. */
export function reconnectHealth(runtime: Runtime): Promise<HealthConnectionResult> {
  return connectMetrics(runtime, selectEnabledMetrics(runtime.store.getState()), {});
}

export function openHealthSettings(runtime: Runtime): void {
  logFailure(runtime, 'Opening the health settings', runtime.services.health.openSettings());
}

export function setRingEnabled(runtime: Runtime, kind: RingKind, isEnabled: boolean): void {
  const otherRings = runtime.store.getState().health.disabledRings.filter((ring) => ring !== kind);
  updateHealth(runtime, { disabledRings: isEnabled ? otherRings : [...otherRings, kind] });
}

/** Applies `goal` from today on. Throws when it is outside the ring's `RING_GOAL_RANGES`. */
export function setRingGoal(runtime: Runtime, kind: GoalRingKind, goal: number): void {
  const { health, today } = runtime.store.getState();
  const goals = v.parse(ringGoalsSchema, { ...health.goals, [kind]: goal });
  updateHealth(runtime, { goals, catchUpFromDate: today });
}

/**
 * Re-reads the enabled metrics and completes the cards of met rings. It never prompts. Resolves to
 * false when a read failed, which keeps the last snapshot.
 */
export async function refreshHealth(runtime: Runtime): Promise<boolean> {
  const { health } = runtime.store.getState();
  // A missing health store is checked again, because the user can install it at any time.
  if (!isHealthEnabled(health) && health.availability === 'available') return true;

  try {
    await refreshAccess(runtime);
    skipUnreadableRingCards(runtime);
    await refreshSnapshot(runtime);
    return true;
  } catch (error) {
    runtime.services.logger.logError('Reading health data failed', error);
    return false;
  }
}

async function connectMetrics(
  runtime: Runtime,
  metrics: readonly HealthMetric[],
  settings: Partial<HealthState>,
): Promise<HealthConnectionResult> {
  const { services, store } = runtime;
  try {
    const availability = await services.health.getAvailability();
    updateHealth(runtime, { availability });
    if (availability !== 'available') return 'unavailable';

    await services.health.requestPermission(metrics);
    updateHealth(runtime, { ...settings, access: await services.health.getAccess() });
  } catch (error) {
    services.logger.logError('Requesting health permission failed', error);
    return 'failed';
  }

  await refreshHealth(runtime);
  const { health } = store.getState();
  return metrics.some((metric) => canReadMetric(health, metric)) ? 'granted' : 'denied';
}

async function refreshAccess(runtime: Runtime): Promise<void> {
  const { health } = runtime.services;
  const availability = await health.getAvailability();
  updateHealth(runtime, { availability });
  if (availability === 'available') saveReadResult(runtime, { access: await health.getAccess() });
}

async function refreshSnapshot(runtime: Runtime): Promise<void> {
  const state = runtime.store.getState();
  const { health, today } = state;
  const metrics = selectReadableMetrics(state);
  if (metrics.length === 0) return;

  const query = { metrics, goals: health.goals };
  const snapshot = await runtime.services.health.getSnapshot(today, query);
  saveReadResult(runtime, { snapshot });
  await completeMetRings(runtime, snapshot);
  if (metrics.some((metric) => metric !== 'steps')) await catchUpRings(runtime, query);
}

/** Completes the cards of rings that were met on earlier dates, while the app was not running. */
async function catchUpRings(runtime: Runtime, query: SnapshotQuery): Promise<void> {
  const { services, store } = runtime;
  const { health, today } = store.getState();
  for (const date of listCatchUpDates(health.catchUpFromDate, today)) {
    if (await hasUnfinishedRingCard(runtime, date)) {
      await completeMetRings(runtime, await services.health.getSnapshot(date, query));
    }
  }
  const catchUpFromDate = advanceCatchUpDate(store.getState().health.catchUpFromDate, today);
  saveReadResult(runtime, { catchUpFromDate });
}

/** Discards the result of a read that ends after health was turned off or all data was deleted. */
function saveReadResult(runtime: Runtime, changes: Partial<HealthState>): void {
  if (isHealthEnabled(runtime.store.getState().health)) updateHealth(runtime, changes);
}

function updateHealth(runtime: Runtime, changes: Partial<HealthState>): void {
  const previousHealth = runtime.store.getState().health;
  const health = { ...previousHealth, ...changes };
  if (!isHealthEnabled(health)) health.snapshot = null;
  if (JSON.stringify(health) === JSON.stringify(previousHealth)) return;

  saveDeviceValue(runtime, 'health', health);
  updateRingHabits(runtime);
}
