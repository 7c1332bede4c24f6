import { useState } from 'react';

import { restorePurchases } from '@/stores/entitlement-actions';
import type { Runtime } from '@/stores/runtime';
import { useRuntime } from '@/stores/runtime-context';
import { selectIsPro } from '@/stores/selectors';
import { restoreFromCloud } from '@/stores/sync/restore-from-cloud';

import { getCloudMessage, getPurchaseMessage, type RestoreMessage } from './restore-messages';

type RestoreStep = 'purchases' | 'cloud';

interface RestoreSteps {
  activeStep: RestoreStep | null;
  /** Why the latest step did not succeed. It outlasts its dismissal, for the exit animation. */
  message: RestoreMessage | null;
  isMessageVisible: boolean;
  dismissMessage: () => void;
  runStep: (step: RestoreStep) => Promise<void>;
}

export function useRestoreSteps(): RestoreSteps {
  const runtime = useRuntime();
  const [activeStep, setActiveStep] = useState<RestoreStep | null>(null);
  const [message, setMessage] = useState<RestoreMessage | null>(null);
  const [isMessageVisible, setIsMessageVisible] = useState(false);

  async function runStep(step: RestoreStep): Promise<void> {
    setMessage(null);
    setActiveStep(step);
    setMessage(await (step === 'cloud' ? runCloudStep(runtime) : runPurchasesStep(runtime)));
    setIsMessageVisible(true);
    setActiveStep(null);
  }

  return {
    activeStep,
    message,
    isMessageVisible,
    dismissMessage: () => setIsMessageVisible(false),
    runStep,
  };
}

async function runPurchasesStep(runtime: Runtime): Promise<RestoreMessage | null> {
  return getPurchaseMessage(await restorePurchases(runtime));
}

/** Sync needs Pro, so purchases are restored first unless the store has already reported them. */
async function runCloudStep(runtime: Runtime): Promise<RestoreMessage | null> {
  if (!selectIsPro(runtime.store.getState())) {
    const billingResult = await restorePurchases(runtime);
    if (billingResult !== 'active') return getPurchaseMessage(billingResult);
  }
  return getCloudMessage(await restoreFromCloud(runtime), runtime.services.sync.cloudName);
}
