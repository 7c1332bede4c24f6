import { formatNumber } from '@/domain/format-number';

/** "1 day" or "12 days" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "12-day streak" */
export function formatStreak(streak: number): string {
  return streak === 0 ? 'No streak yet' : `${streak}-day streak`;
}
