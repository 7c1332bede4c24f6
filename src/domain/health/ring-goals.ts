import * as v from 'valibot';

/** The rings whose goal the user sets in the app, for a health store that has no goals. */
export const GOAL_RING_KINDS = ['ring_move', 'ring_exercise'] as const;

export type GoalRingKind = (typeof GOAL_RING_KINDS)[number];

export const RING_GOAL_RANGES = {
  ring_move: { min: 50, max: 3000, step: 50, unit: 'kcal' },
  ring_exercise: { min: 5, max: 240, step: 5, unit: 'min' },
} as const;

function createGoalSchema(kind: GoalRingKind): v.GenericSchema<number> {
  const { min, max } = RING_GOAL_RANGES[kind];
  return v.pipe(v.number(), v.minValue<number, number>(min), v.maxValue<number, number>(max));
}

export const ringGoalsSchema = v.object({
  ring_move: createGoalSchema('ring_move'),
  ring_exercise: createGoalSchema('ring_exercise'),
});

export type RingGoals = v.InferOutput<typeof ringGoalsSchema>;

export const DEFAULT_RING_GOALS: RingGoals = { ring_move: 400, ring_exercise: 30 };
