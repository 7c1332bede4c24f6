import { addDays, getWeekdayIndex } from '../dates';
import { EVERY_DAY, toWeekdayMask, type WeekdayMask } from '../weekdays';
import { getDateRange, listCompletionDates, type ImportedDays } from './imported-history';

/** Monday, Wednesday and Friday come first, so that weekdays with equal counts spread evenly. */
const PREFERRED_WEEKDAY_INDEXES = [1, 3, 5, 2, 4, 6, 0];

const SAMPLE_DAY_COUNT = 26 * 7;
const MIN_SAMPLE_COMPLETION_COUNT = 14;

/** A weekday is regular when it has at least this share of the top weekday's completions. */
const MIN_REGULAR_SHARE = 0.2;

/** Returns the `weekdayCount` weekdays, at least one, with the highest recent completion counts. */
export function proposeTopWeekdays(days: ImportedDays, weekdayCount: number): WeekdayMask {
  const topWeekdays = rankWeekdays(days).slice(0, Math.max(1, Math.round(weekdayCount)));
  return toWeekdayMask(topWeekdays.map(({ weekdayIndex }) => weekdayIndex));
}

/** Returns the weekdays with regular completions, or every day when there are too few to tell. */
export function proposeRegularWeekdays(days: ImportedDays): WeekdayMask {
  const counts = rankWeekdays(days).map(({ completionCount }) => completionCount);
  if (counts.reduce((sum, count) => sum + count) < MIN_SAMPLE_COMPLETION_COUNT) return EVERY_DAY;

  const minCount = Math.max(...counts) * MIN_REGULAR_SHARE;
  return proposeTopWeekdays(days, counts.filter((count) => count >= minCount).length);
}

function rankWeekdays(days: ImportedDays): { weekdayIndex: number; completionCount: number }[] {
  const sampledIndexes = sampleCompletionWeekdays(days);
  return PREFERRED_WEEKDAY_INDEXES.map((weekdayIndex) => ({
    weekdayIndex,
    completionCount: sampledIndexes.filter((index) => index === weekdayIndex).length,
  })).sort((left, right) => right.completionCount - left.completionCount);
}

function sampleCompletionWeekdays(days: ImportedDays): number[] {
  const range = getDateRange(days);
  if (!range) return [];

  const cutoffDate = addDays(range.last, -SAMPLE_DAY_COUNT);
  return listCompletionDates(days)
    .filter((date) => date > cutoffDate)
    .map(getWeekdayIndex);
}
