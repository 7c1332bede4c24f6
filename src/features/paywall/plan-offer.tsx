import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';
import { PLANS, type Plan } from '@/domain/products';
import { selectIsProUnconfirmed } from '@/stores/entitlement-selectors';
import { useAppState } from '@/stores/runtime-context';
import { selectToday } from '@/stores/selectors';

import { REQUEST_NOTICES, UNCONFIRMED_NOTICE, type BillingNotice } from './billing-notices';
import { PlanOption } from './plan-option';
import { formatBillingTerms, formatBuyLabel } from './plan-text';
import { ProLayout } from './pro-layout';
import type { BillingRequests } from './use-billing-requests';
import { useProducts } from './use-products';

/** The Pro screen of a user without Pro. */
export function PlanOffer({ requests }: { requests: BillingRequests }): ReactNode {
  const today = useAppState(selectToday);
  const isProUnconfirmed = useAppState(selectIsProUnconfirmed);
  const { products, failure, reloadProducts } = useProducts();
  const [chosenPlan, setChosenPlan] = useState<Plan>('yearly');

  const { runningRequest, startPurchase } = requests;
  const plans = products?.map(({ plan }) => plan) ?? PLANS;
  const product = products?.find(({ plan }) => plan === chosenPlan) ?? products?.[0];
  const selectedPlan = product?.plan ?? chosenPlan;

  function getNotice(): BillingNotice | null {
    if (requests.notice) return requests.notice;
    if (isProUnconfirmed) return UNCONFIRMED_NOTICE;
    const productNotice = failure && REQUEST_NOTICES[failure];
    return (
      productNotice && { ...productNotice, action: { label: 'Try again', onPress: reloadProducts } }
    );
  }

  // Without prices, Buy asks the store for them again: nothing is sold before its price is shown.
  const buyButton = product ? (
    <Button
      label={formatBuyLabel(product)}
      isBusy={runningRequest === 'purchase'}
      isDisabled={runningRequest !== null}
      onPress={() => startPurchase(product.plan)}
    />
  ) : (
    <Button
      label={failure ? 'Buy Pro' : 'Loading prices'}
      isBusy={!failure}
      onPress={reloadProducts}
    />
  );

  return (
    <ProLayout requests={requests} notice={getNotice()}>
      <View role="radiogroup" aria-label="Plan" style={styles.group}>
        {plans.map((plan, index) => (
          <PlanOption
            key={plan}
            plan={plan}
            product={products?.[index]}
            isLoading={!products && !failure}
            isSelected={plan === selectedPlan}
            isDisabled={runningRequest === 'purchase' && plan !== selectedPlan}
            onSelect={setChosenPlan}
          />
        ))}
      </View>
      <View style={styles.group}>
        {buyButton}
        <AppText variant="caption" color="textSecondary" isCentered>
          {product ? formatBillingTerms(product, today) : 'You see the exact price before you pay.'}
        </AppText>
      </View>
    </ProLayout>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
});
