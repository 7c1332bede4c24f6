import * as fc from 'fast-check';

import {
  applyStep,
  countStreaksByBruteForce,
  createStepsArbitrary,
  HABIT_ID,
  launchWithOneHabit,
} from './usage-model';
import { getSummary } from '../support/test-runtime';

test('streak and best streak equal a brute-force count after each step', async () => {
  const property = fc.asyncProperty(createStepsArbitrary(40), async (steps) => {
    const runtime = await launchWithOneHabit();

    for (const [index, step] of steps.entries()) {
      await applyStep(runtime, step);

      const { streak, bestStreak } = getSummary(runtime, HABIT_ID).progress;
      expect({ streak, bestStreak }).toEqual(countStreaksByBruteForce(steps.slice(0, index + 1)));
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 60 });
});
