import { useEffect, useState } from 'react';

import type { MonthKey } from '@/domain/dates';
import { useRuntime } from '@/stores/runtime-context';
import { loadMonthRange } from '@/stores/trend-actions';

export interface MonthLoading {
  hasFailed: boolean;
  retryLoading: () => void;
}

/** Loads the months from `firstMonth` to `lastMonth` into the state, where selectors read them. */
export function useMonthLoading(firstMonth: MonthKey, lastMonth: MonthKey): MonthLoading {
  const runtime = useRuntime();
  const [retryCount, setRetryCount] = useState(0);
  const [failedRequestId, setFailedRequestId] = useState<string | null>(null);
  const requestId = `${firstMonth}:${lastMonth}:${retryCount}`;

  useEffect(() => {
    loadMonthRange(runtime, firstMonth, lastMonth).catch((error: unknown) => {
      runtime.services.logger.logError(`Loading ${firstMonth} to ${lastMonth} failed`, error);
      setFailedRequestId(requestId);
    });
  }, [runtime, firstMonth, lastMonth, requestId]);

  return {
    hasFailed: failedRequestId === requestId,
    retryLoading: () => setRetryCount(retryCount + 1),
  };
}
