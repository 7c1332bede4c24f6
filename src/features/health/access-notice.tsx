import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { openHealthSettings, reconnectHealth } from '@/stores/health-actions';
import { selectEnabledMetrics, selectHealth } from '@/stores/health-selectors';
import { useAppState, useRuntime } from '@/stores/runtime-context';

import { PROVIDER_TEXT } from './health-text';
import { useHealthConnection } from './use-health-connection';

/** Says why health data cannot be read, and how to fix that. Renders nothing when it can. */
export function AccessNotice(): ReactNode {
  const runtime = useRuntime();
  const { availability, access } = useAppState(selectHealth);
  const enabledMetrics = useAppState(selectEnabledMetrics);
  const { errorMessage, startConnection } = useHealthConnection(reconnectHealth);
  const { name, permissionNames, permissionPath } = PROVIDER_TEXT[runtime.services.health.provider];

  if (availability === 'unavailable') {
    return (
      <Notice
        title="Not available on this device"
        message={`Steps and ring cards need ${name}, which this device doesn’t support. Your other habits work as usual.`}
      />
    );
  }

  if (availability === 'updateRequired') {
    return (
      <Notice
        icon="download"
        title={`Get ${name}`}
        message={`Steps and ring cards need the latest ${name}. Install or update it, then come back here.`}
        action={{ label: 'Open Google Play', onPress: () => openHealthSettings(runtime) }}
      />
    );
  }

  // A system backup restores the app's settings, but not its health permission.
  if (enabledMetrics.some((metric) => access[metric] === 'notRequested')) {
    return (
      <Notice
        title="Connect again"
        message={errorMessage ?? `${name} needs your permission on this device.`}
        action={{ label: 'Connect', onPress: startConnection }}
      />
    );
  }

  const deniedMetrics = enabledMetrics.filter((metric) => access[metric] === 'denied');
  const deniedNames = new Set(deniedMetrics.map((metric) => permissionNames[metric]));
  if (deniedNames.size === 0) return null;
  return (
    <Notice
      icon="lock"
      title="Sundeck can’t see your activity"
      message={`In ${name}, ${permissionPath}. Turn on ${formatList([...deniedNames])}.`}
      action={{ label: `Open ${name}`, onPress: () => openHealthSettings(runtime) }}
    />
  );
}

/** "A", "A and B" or "A, B and C" */
function formatList(names: string[]): string {
  return [...names.slice(0, -2), names.slice(-2).join(' and ')].join(', ');
}
