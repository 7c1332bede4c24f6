/** `toLocaleString` would construct a formatter on every call. */
const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** "1,338" */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** "1 day" or "12 days" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "12-day streak" */
export function formatStreak(streak: number): string {
  return streak === 0 ? 'No streak yet' : `${streak}-day streak`;
}
