import * as fc from 'fast-check';

import { addDays, listDates } from '@/domain/dates';
import { getHeadlineWord } from '@/domain/lines/headline-word';

import { TEST_DATE } from '../fakes/fake-clock';

const DATES = listDates(TEST_DATE, addDays(TEST_DATE, 249));

function listWords(habitId: string, personalWord: string | null) {
  return DATES.map((date) => getHeadlineWord({ id: habitId, word: 'Walk' }, date, personalWord));
}

test('the personal word headlines 22 to 28% of 1,000 habit-days, for any four habits', () => {
  fc.assert(
    fc.property(fc.array(fc.uuid(), { minLength: 4, maxLength: 4 }), (habitIds) => {
      const words = habitIds.flatMap((habitId) => listWords(habitId, 'Steady'));
      const personalWordCount = words.filter((word) => word === 'Steady').length;

      expect(personalWordCount).toBeGreaterThanOrEqual(220);
      expect(personalWordCount).toBeLessThanOrEqual(280);
    }),
    { seed: 1, numRuns: 25 },
    { seed: 1 },
  );
});

test('two habits get the personal word on different days', () => {
  expect(listWords('walk', 'Steady')).not.toEqual(listWords('read', 'Steady'));
});

test('a habit keeps its own word without a personal word', () => {
  expect(new Set(listWords('walk', null))).toEqual(new Set(['Walk']));
});
