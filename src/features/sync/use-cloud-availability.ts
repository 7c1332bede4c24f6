import { useEffect, useState } from 'react';

import type { CloudAvailability } from '@/services/sync';
import { logFailure } from '@/stores/runtime';
import { useAppState, useRuntime } from '@/stores/runtime-context';

/** Asks again on each foreground, because the user signs in and out in the system's settings. */
export function useCloudAvailability(): CloudAvailability {
  const runtime = useRuntime();
  const foregroundCount = useAppState((state) => state.foregroundCount);
  const [availability, setAvailability] = useState<CloudAvailability>('available');

  useEffect(() => {
    const check = runtime.services.sync.getAvailability().then(setAvailability);
    logFailure(runtime, 'Cloud availability check', check);
  }, [runtime, foregroundCount]);

  return availability;
}
