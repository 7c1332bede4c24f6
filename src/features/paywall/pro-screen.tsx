import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { announceMessage } from '@/components/ui/announcements';
import { playHaptic } from '@/components/ui/haptics';
import type { Plan } from '@/domain/products';
import { selectActivePlan } from '@/stores/entitlement-selectors';
import { useAppState } from '@/stores/runtime-context';

import { ActivePlan } from './active-plan';
import { PlanOffer } from './plan-offer';
import { useBillingRequests } from './use-billing-requests';

interface ProScreenProps {
  /** Called when a purchase that a free user started here completes, however late. */
  onUpgrade: () => void;
}

export function ProScreen({ onUpgrade }: ProScreenProps): ReactNode {
  const activePlan = useAppState(selectActivePlan);
  const requests = useBillingRequests();
  const isFocused = useIsFocused();
  const [hasStartedUpgrade, setHasStartedUpgrade] = useState(false);
  const isUpgradeComplete = hasStartedUpgrade && activePlan !== null;

  const finishUpgrade = useEffectEvent(() => {
    playHaptic('success');
    announceMessage('Sundeck Pro is on.');
    onUpgrade();
  });

  // Terms or Privacy can cover this screen when a pending purchase completes.
  useEffect(() => {
    if (isUpgradeComplete && isFocused) finishUpgrade();
  }, [isUpgradeComplete, isFocused]);

  function startUpgrade(plan: Plan): Promise<void> {
    setHasStartedUpgrade(true);
    return requests.startPurchase(plan);
  }

  if (activePlan && !isUpgradeComplete) return <ActivePlan plan={activePlan} requests={requests} />;
  return <PlanOffer requests={{ ...requests, startPurchase: startUpgrade }} />;
}
