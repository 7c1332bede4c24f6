import type { Clock } from '@/services/clock';
import type { Health } from '@/services/health';

/** Implemented by `health.ios.ts` and `health.android.ts`. */
export function createHealth(clock: Clock): Health;
