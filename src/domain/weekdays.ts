/** A set of weekdays. Bit 0 is Sunday and bit 6 is Saturday, in every locale. */
export type WeekdayMask = number;

export const EVERY_DAY: WeekdayMask = 0b1111111;

const DAYS_PER_WEEK = 7;

export function toWeekdayMask(weekdayIndexes: number[]): WeekdayMask {
  return weekdayIndexes.reduce((mask, weekdayIndex) => mask | (1 << weekdayIndex), 0);
}

export function hasWeekday(mask: WeekdayMask, weekdayIndex: number): boolean {
  return (mask & (1 << weekdayIndex)) !== 0;
}

export function toggleWeekday(mask: WeekdayMask, weekdayIndex: number): WeekdayMask {
  return mask ^ (1 << weekdayIndex);
}

/** Returns the seven weekday indexes in display order. */
export function listWeekdayIndexes(firstWeekdayIndex: number): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, offset) => (firstWeekdayIndex + offset) % DAYS_PER_WEEK,
  );
}
