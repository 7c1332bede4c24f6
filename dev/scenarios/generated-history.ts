import { addDays, getWeekdayIndex, type LocalDate } from '@/domain/dates';
import { EVERY_DAY, hasWeekday, type WeekdayMask } from '@/domain/weekdays';

/** Returns a generator of numbers in [0, 1) that repeats for the same `seed` (Park–Miller). */
function createRandom(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = ((seed * 7_368_787) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

interface HistoryOptions {
  dayCount: number;
  weekdays?: WeekdayMask;
  /** The exact streak at the end of yesterday. Without it, the last days are random too. */
  streak?: number;
  missRate?: number;
  seed?: number;
}

/** Returns a `SeedHabit.history` that ends yesterday. */
export function generateHistory(
  today: LocalDate,
  { dayCount, weekdays = EVERY_DAY, streak = -1, missRate = 0.1, seed = dayCount }: HistoryOptions,
): string {
  const getRandom = createRandom(seed);
  const symbols: string[] = [];
  let dueCount = 0;
  for (let daysAgo = 1; daysAgo <= dayCount; daysAgo += 1) {
    const isDue = hasWeekday(weekdays, getWeekdayIndex(addDays(today, -daysAgo)));
    const isMissed = dueCount === streak || (dueCount > streak && getRandom() < missRate);
    symbols.push(isDue && !isMissed ? 'x' : '-');
    if (isDue) dueCount += 1;
  }
  return symbols.reverse().join('');
}
