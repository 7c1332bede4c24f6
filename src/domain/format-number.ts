/** `toLocaleString` would construct a formatter on every call. */
const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** "1,338" */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}
