import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/list-row';
import { disableSteps, enableSteps } from '@/stores/health-actions';
import { useAppState, useRuntime } from '@/stores/runtime-context';

import { useHealthConnection } from './use-health-connection';

export function StepsSwitch(): ReactNode {
  const runtime = useRuntime();
  const isOn = useAppState((state) => state.health.stepsEnabled);
  const { isConnecting, errorMessage, startConnection } = useHealthConnection(enableSteps);

  return (
    <SwitchRow
      icon="chart"
      label="Steps on cards"
      description={errorMessage ?? 'Some lines mention today’s steps.'}
      isBusy={isConnecting}
      isOn={isOn}
      onChange={isOn ? () => disableSteps(runtime) : startConnection}
    />
  );
}
