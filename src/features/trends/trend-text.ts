import { formatNumber } from '@/domain/format-number';
import { getCompletionPercent, type Completion, type Trend, type TrendBar } from '@/domain/trends';
import { formatCount } from '@/formatting/count-text';
import {
  formatMonth,
  formatShortDate,
  formatShortMonth,
  formatWeekday,
} from '@/formatting/date-text';

export const UNKNOWN_VALUE = '–';

const MONTH_LABEL_INTERVAL = 3;

/** "94%", or a dash when nothing was due. */
export function formatPercent(completion: Completion | null): string {
  const percent = completion && getCompletionPercent(completion);
  return percent === null ? UNKNOWN_VALUE : `${percent}%`;
}

/** "113 of 120 cards done" */
export function formatCompletion({ doneCount, dueCount }: Completion): string {
  return `${formatNumber(doneCount)} of ${formatCount(dueCount, 'card')} done`;
}

/** "January 2027" */
export function formatMonthAndYear(month: string): string {
  return `${formatMonth(month)} ${month.slice(0, 4)}`;
}

/** "Up 9 points" */
export function formatPercentChange(percentChange: number): string {
  if (percentChange === 0) return 'Steady';
  return `${percentChange > 0 ? 'Up' : 'Down'} ${formatCount(Math.abs(percentChange), 'point')}`;
}

/** "Today", "Fri 1 Jan" or "January 2027" */
export function formatBarPeriod(trend: Trend, bar: TrendBar): string {
  if (trend.dayCount === 365) return formatMonthAndYear(bar.date);
  if (bar === trend.bars.at(-1)) return 'Today';
  return `${formatWeekday(bar.date).slice(0, 3)} ${formatShortDate(bar.date)}`;
}

/** Returns an empty string for most bars, so that the labels do not overlap. */
export function formatAxisLabel({ dayCount, bars }: Trend, barIndex: number): string {
  const bar = bars[barIndex];
  const distanceFromEnd = bars.length - 1 - barIndex;
  if (!bar) return '';
  if (dayCount === 365) {
    return distanceFromEnd % MONTH_LABEL_INTERVAL === 0 ? formatShortMonth(bar.date) : '';
  }
  if (distanceFromEnd === 0) return 'Today';
  return barIndex === 0 || barIndex === bars.length / 2 ? formatShortDate(bar.date) : '';
}

/** What a screen reader says in place of the chart. */
export function formatSpokenSummary({ dayCount, total, bars }: Trend): string {
  const overview = `Last ${dayCount} days: ${formatPercent(total)}, ${formatCompletion(total)}.`;
  const dueBars = bars.filter(({ dueCount }) => dueCount > 0);
  if (dayCount === 365) {
    const monthRates = dueBars.map((bar) => `${formatMonth(bar.date)} ${formatPercent(bar)}`);
    return `${overview} ${monthRates.join(', ')}.`;
  }
  const completeDayCount = dueBars.filter((bar) => bar.doneCount === bar.dueCount).length;
  return `${overview} Every card was done on ${formatCount(completeDayCount, 'day')}.`;
}
