import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';
import type { HealthConnectionResult } from '@/stores/health-actions';
import type { Runtime } from '@/stores/runtime';
import { useRuntime } from '@/stores/runtime-context';

interface HealthConnection {
  isConnecting: boolean;
  errorMessage: string | undefined;
  startConnection: () => Promise<void>;
}

/** Runs an action that asks for permission, and opens the screen that explains a refusal. */
export function useHealthConnection(
  enableMetrics: (runtime: Runtime) => Promise<HealthConnectionResult>,
): HealthConnection {
  const router = useRouter();
  const runtime = useRuntime();
  const [status, setStatus] = useState<HealthConnectionResult | 'connecting' | null>(null);
  const errorMessage = status === 'failed' ? 'Couldn’t connect. Try again.' : undefined;
  useAnnouncement(errorMessage);

  async function startConnection(): Promise<void> {
    setStatus('connecting');
    const result = await enableMetrics(runtime);
    setStatus(result);
    if (result === 'needsPro') router.navigate('/pro');
    if (result === 'denied' || result === 'unavailable') router.navigate('/health');
  }

  return { isConnecting: status === 'connecting', errorMessage, startConnection };
}
