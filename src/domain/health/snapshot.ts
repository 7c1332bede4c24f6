import * as v from 'valibot';

import { localDateSchema, RING_KINDS, type RingKind } from '../records';

const ringReadingSchema = v.object({
  value: v.number(),
  goal: v.number(),
  unit: v.picklist(['kcal', 'min', 'hr']),
});

/** One date's health data. A null step count and an absent ring are unknown, not zero. */
export const healthSnapshotSchema = v.object({
  date: localDateSchema,
  steps: v.nullable(v.number()),
  moveMet: v.boolean(),
  exerciseMet: v.boolean(),
  standMet: v.boolean(),
  rings: v.record(v.picklist(RING_KINDS), ringReadingSchema),
  fetchedAt: v.number(),
});

export type RingReading = v.InferOutput<typeof ringReadingSchema>;
export type HealthSnapshot = v.InferOutput<typeof healthSnapshotSchema>;
export type RingReadings = HealthSnapshot['rings'];

const MET_FIELD_NAMES = {
  ring_move: 'moveMet',
  ring_exercise: 'exerciseMet',
  ring_stand: 'standMet',
} as const;

export function createSnapshot(
  fields: Pick<HealthSnapshot, 'date' | 'steps' | 'rings' | 'fetchedAt'>,
): HealthSnapshot {
  return {
    ...fields,
    moveMet: hasReachedGoal(fields.rings.ring_move),
    exerciseMet: hasReachedGoal(fields.rings.ring_exercise),
    standMet: hasReachedGoal(fields.rings.ring_stand),
  };
}

export function isRingMet(snapshot: HealthSnapshot, kind: RingKind): boolean {
  return snapshot[MET_FIELD_NAMES[kind]];
}

function hasReachedGoal(reading: RingReading | undefined): boolean {
  return reading !== undefined && reading.goal > 0 && reading.value >= reading.goal;
}
