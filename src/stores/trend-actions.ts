import { listMonths, type MonthKey } from '@/domain/dates';

import { loadMonth } from './month-loading';
import type { Runtime } from './runtime';

/** Loads one month at a time, so that touches are handled between two months. */
export async function loadMonthRange(
  runtime: Runtime,
  firstMonth: MonthKey,
  lastMonth: MonthKey,
): Promise<void> {
  for (const month of listMonths(firstMonth, lastMonth)) await loadMonth(runtime, month);
}
