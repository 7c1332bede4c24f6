import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { canReadMetric, listEnabledRings, type HealthState } from '@/domain/health/health-state';
import { enableSteps } from '@/stores/health-actions';
import { selectAreRingCardsOn, selectHealth } from '@/stores/health-selectors';
import { useAppState } from '@/stores/runtime-context';

import { RingCardsSwitch } from './ring-cards-switch';
import { useHealthConnection } from './use-health-connection';

/** The rows of the Health group in Settings. */
export function HealthRows(): ReactNode {
  const router = useRouter();
  const health = useAppState(selectHealth);
  const areRingCardsOn = useAppState(selectAreRingCardsOn);
  const { isConnecting, errorMessage, startConnection } = useHealthConnection(enableSteps);

  function openHealthScreen(): void {
    router.navigate('/health');
  }

  return (
    <>
      <ListRow
        icon="chart"
        label="Steps on cards"
        description={errorMessage}
        value={formatStepsStatus(health)}
        isBusy={isConnecting}
        onPress={health.stepsEnabled ? openHealthScreen : startConnection}
      />
      <RingCardsSwitch />
      {areRingCardsOn && (
        <ListRow
          icon="sliders"
          label="Your rings"
          value={formatRingStatus(health)}
          onPress={openHealthScreen}
        />
      )}
    </>
  );
}

function formatStepsStatus(health: HealthState): string {
  if (!health.stepsEnabled) return 'Connect';
  return canReadMetric(health, 'steps') ? 'On' : 'No access';
}

function formatRingStatus(health: HealthState): string {
  const rings = listEnabledRings(health);
  if (rings.length === 0) return 'None';
  return rings.every((kind) => canReadMetric(health, kind)) ? `${rings.length} on` : 'No access';
}
