import { useDeferredValue } from 'react';

/** Enough rows to fill a phone's screen. */
const INITIAL_ROW_COUNT = 8;

/** Returns the first `rows` at once. Later rows and updates render without blocking input. */
export function useDeferredRows<Row>(rows: Row[]): Row[] {
  return useDeferredValue(rows, rows.slice(0, INITIAL_ROW_COUNT));
}
