import type { LocalDate } from '../dates';
import { formatNumber } from '../format-number';
import type { RingKind } from '../records';
import { canReadMetric, type HealthState } from './health-state';
import { isRingMet } from './snapshot';

/** What a ring shows for one date. */
export interface RingProgress {
  status: 'needsPermission' | 'noData' | 'inProgress' | 'met';
  /** From 0 to 1. */
  fraction: number;
  /** For example "360 of 500 kcal". */
  label: string;
}

export function getRingProgress(
  health: HealthState,
  date: LocalDate,
  kind: RingKind,
): RingProgress {
  if (!canReadMetric(health, kind)) {
    return { status: 'needsPermission', fraction: 0, label: 'Connect health data in Settings' };
  }

  const { snapshot } = health;
  const reading = snapshot?.rings[kind];
  if (snapshot?.date !== date || !reading) {
    return { status: 'noData', fraction: 0, label: 'No activity yet today' };
  }

  // The `value` of an unmet ring stays below `goal`, so its label is never "500 of 500".
  const isMet = isRingMet(snapshot, kind);
  const goal = Math.round(reading.goal);
  const value = isMet ? Math.round(reading.value) : Math.min(Math.floor(reading.value), goal - 1);
  return {
    status: isMet ? 'met' : 'inProgress',
    fraction: Math.min(1, reading.value / reading.goal),
    label: `${formatNumber(value)} of ${formatNumber(goal)} ${reading.unit}`,
  };
}
