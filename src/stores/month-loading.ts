import type { MonthKey } from '@/domain/dates';
import type { MonthHistory } from '@/domain/month-history';

import type { Runtime } from './runtime';

/** Returns a month without keeping it in the state. For a single pass over a long history. */
export async function readMonth(runtime: Runtime, month: MonthKey): Promise<MonthHistory> {
  return runtime.store.getState().months[month] ?? runtime.repository.readMonth(month);
}

/** Puts a month into `state.months`, where it can be shown and edited. */
export async function loadMonth(runtime: Runtime, month: MonthKey): Promise<void> {
  if (runtime.store.getState().months[month]) return;

  const history = await runtime.repository.readMonth(month);
  // A concurrent load may have finished first, and its month may have been edited since.
  runtime.store.setState((state) => ({ months: { [month]: history, ...state.months } }));
}

export function getLoadedMonth(runtime: Runtime, month: MonthKey): MonthHistory {
  const history = runtime.store.getState().months[month];
  if (!history) throw new Error(`Month ${month} is not loaded; await loadMonth first`);
  return history;
}
