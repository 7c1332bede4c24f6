import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/list-row';
import { disableSteps, enableSteps } from '@/stores/health-actions';
import { selectIsHealthAvailable } from '@/stores/health-selectors';
import { useAppState, useRuntime } from '@/stores/runtime-context';

import { useHealthConnection } from './use-health-connection';

export function StepsSwitch(): ReactNode {
  const runtime = useRuntime();
  const isOn = useAppState((state) => state.health.stepsEnabled);
  const isAvailable = useAppState(selectIsHealthAvailable);
  const { isConnecting, errorMessage, startConnection } = useHealthConnection(enableSteps);

  return (
    <SwitchRow
      icon="chart"
      label="Steps on cards"
      description={errorMessage ?? 'Cards can mention your steps'}
      isBusy={isConnecting}
      isDisabled={!isOn && !isAvailable}
      isOn={isOn}
      onChange={isOn ? () => disableSteps(runtime) : startConnection}
    />
  );
}
