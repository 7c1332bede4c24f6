import { toDayNumber, type LocalDate } from '../dates';
import type { Habit } from '../records';
import { hashText } from './seeded-random';

const PERSONAL_WORD_PERIOD_DAYS = 4;

/**
 * Returns the large word of a habit's card on `date`. The personal word takes one seeded day in
 * each period of four, so it neither vanishes for weeks nor hides the habit's word for long.
 */
export function getHeadlineWord(
  habit: Pick<Habit, 'id' | 'word'>,
  date: LocalDate,
  personalWord: string | null,
): string {
  if (personalWord === null) return habit.word;

  const dayNumber = toDayNumber(date);
  const periodIndex = Math.floor(dayNumber / PERSONAL_WORD_PERIOD_DAYS);
  const dayOffset = hashText(`${habit.id}:${periodIndex}`) % PERSONAL_WORD_PERIOD_DAYS;
  return dayNumber % PERSONAL_WORD_PERIOD_DAYS === dayOffset ? personalWord : habit.word;
}
