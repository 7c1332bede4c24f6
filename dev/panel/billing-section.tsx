import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PLANS } from '@/domain/products';

import { PanelActions, PanelOptions, PanelSection } from './panel-controls';
import { FAKE_CONNECTIONS, FAKE_PURCHASE_RESULTS, type FakeBilling } from '../fakes/fake-billing';

const OWNED_PLANS = [null, ...PLANS, 'family'] as const;

export function BillingSection({ billing }: { billing: FakeBilling }): ReactNode {
  const state = useStore(billing);

  return (
    <PanelSection title="Store">
      <PanelOptions
        label="Owned plan (none is a lapse)"
        options={OWNED_PLANS}
        value={state.ownedPlan}
        onChange={(ownedPlan) => {
          billing.setState({ ownedPlan });
          billing.emitTransaction();
        }}
      />
      <PanelOptions
        label="Store connection"
        options={FAKE_CONNECTIONS}
        value={state.connection}
        onChange={(connection) => billing.setState({ connection })}
      />
      <PanelOptions
        label="Purchase result"
        options={FAKE_PURCHASE_RESULTS}
        value={state.purchaseResult}
        onChange={(purchaseResult) => billing.setState({ purchaseResult })}
      />
      <PanelOptions
        label="Eligible for the trial"
        options={[true, false]}
        value={state.isTrialEligible}
        onChange={(isTrialEligible) => billing.setState({ isTrialEligible })}
      />
      <PanelActions
        label="Pending or timed-out purchase"
        actions={{ 'Complete purchase': billing.completePurchase }}
      />
    </PanelSection>
  );
}
