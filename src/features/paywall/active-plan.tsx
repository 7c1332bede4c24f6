import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { PLATFORM_VENDOR } from '@/constants/platform-vendor';
import { SPACING } from '@/constants/theme';
import type { LocalDate } from '@/domain/dates';
import { isSubscriptionPlan, type EntitlementPlan } from '@/domain/entitlement';
import { formatFullDate } from '@/formatting/date-text';
import { selectPeriodEndDate } from '@/stores/entitlement-selectors';
import { useAppState } from '@/stores/runtime-context';

import { formatActivePlan, formatBuyLabel } from './plan-text';
import { ProLayout } from './pro-layout';
import type { BillingRequests } from './use-billing-requests';
import { useProducts } from './use-products';

interface ActivePlanProps {
  plan: EntitlementPlan;
  requests: BillingRequests;
}

/** The Pro screen of a user who has Pro. */
export function ActivePlan({ plan, requests }: ActivePlanProps): ReactNode {
  const periodEndDate = useAppState(selectPeriodEndDate);

  return (
    <ProLayout
      requests={requests}
      notice={requests.notice}
      heroSize={isSubscriptionPlan(plan) ? 'regular' : 'large'}
    >
      <Card variant="highlight" style={styles.card}>
        <AppText variant="overline" color="textSecondary">
          Pro is on
        </AppText>
        <AppText role="heading" variant="displaySmall">
          {formatActivePlan(plan)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatPlanDetails(plan, periodEndDate)}
        </AppText>
      </Card>
      <View style={styles.actions}>
        {plan !== 'family' && (
          <Button
            label="Manage subscription"
            variant={isSubscriptionPlan(plan) ? 'primary' : 'secondary'}
            onPress={requests.manageSubscription}
          />
        )}
        {isSubscriptionPlan(plan) && <LifetimeOffer requests={requests} />}
      </View>
    </ProLayout>
  );
}

/** An optional extra, so it is hidden while the store has not supplied its price. */
function LifetimeOffer({ requests }: { requests: BillingRequests }): ReactNode {
  const product = useProducts().products?.find(({ plan }) => plan === 'lifetime');
  if (!product) return null;

  return (
    <>
      <Button
        label={formatBuyLabel(product)}
        variant="secondary"
        isBusy={requests.runningRequest === 'purchase'}
        isDisabled={requests.runningRequest !== null}
        onPress={() => requests.startPurchase(product.plan)}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        Billed once. Your subscription continues until you cancel it.
      </AppText>
    </>
  );
}

function formatPlanDetails(plan: EntitlementPlan, periodEndDate: LocalDate | null): string {
  if (plan === 'family') {
    return 'A family member’s purchase covers you, for as long as they share it. Your habits stay private.';
  }
  if (plan === 'lifetime') {
    return 'Paid once, yours for good. If you also have a subscription, it continues until you cancel it.';
  }
  const billing = `Billed through ${PLATFORM_VENDOR.storeName} until you cancel.`;
  if (!periodEndDate) return billing;
  return `The current period ends on ${formatFullDate(periodEndDate)}. ${billing}`;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.sm },
});
