import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/list-row';
import { disableRingCards, enableRingCards } from '@/stores/health-actions';
import { selectAreRingCardsOn, selectIsHealthAvailable } from '@/stores/health-selectors';
import { useAppState, useRuntime } from '@/stores/runtime-context';
import { selectIsPro } from '@/stores/selectors';

import { PROVIDER_TEXT } from './health-text';
import { useHealthConnection } from './use-health-connection';

export function RingCardsSwitch(): ReactNode {
  const runtime = useRuntime();
  const isPro = useAppState(selectIsPro);
  const isOn = useAppState(selectAreRingCardsOn);
  const isAvailable = useAppState(selectIsHealthAvailable);
  const { isConnecting, errorMessage, startConnection } = useHealthConnection(enableRingCards);
  const providerName = PROVIDER_TEXT[runtime.services.health.provider].name;

  return (
    <SwitchRow
      icon="rings"
      label="Activity-ring cards"
      description={isAvailable ? errorMessage : `Needs ${providerName}`}
      isLocked={!isPro}
      isBusy={isConnecting}
      isDisabled={!isOn && !isAvailable}
      isOn={isOn}
      onChange={isOn ? () => disableRingCards(runtime) : startConnection}
    />
  );
}
