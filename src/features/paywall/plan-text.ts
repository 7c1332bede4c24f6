import type { LocalDate } from '@/domain/dates';
import type { EntitlementPlan } from '@/domain/entitlement';
import { getTrialEndDate, type BillingPeriod, type Plan, type Product } from '@/domain/products';
import { formatCount } from '@/formatting/count-text';
import { formatDate } from '@/formatting/date-text';

export const PLAN_NAMES: Record<Plan, string> = {
  yearly: 'Yearly',
  monthly: 'Monthly',
  lifetime: 'Lifetime',
};

/** "Yearly plan" or "Shared by your family" */
export function formatActivePlan(plan: EntitlementPlan): string {
  return plan === 'family' ? 'Shared by your family' : `${PLAN_NAMES[plan]} plan`;
}

/** "7 days free, then billed every year" */
export function formatBillingSummary({ billingPeriod, trialPeriod }: Product): string {
  if (!billingPeriod) return 'Billed once';
  if (!trialPeriod) return `Billed ${formatInterval(billingPeriod)}`;
  const trialLength = formatCount(trialPeriod.count, trialPeriod.unit);
  return `${trialLength} free, then billed ${formatInterval(billingPeriod)}`;
}

/** "Start 7-day free trial" or "Buy Monthly for $2.99" */
export function formatBuyLabel({ plan, localizedPrice, trialPeriod }: Product): string {
  if (trialPeriod) return `Start ${trialPeriod.count}-${trialPeriod.unit} free trial`;
  return `Buy ${PLAN_NAMES[plan]} for ${localizedPrice}`;
}

/** States each amount that a purchase on `today` bills, and when. */
export function formatBillingTerms(product: Product, today: LocalDate): string {
  const { localizedPrice, billingPeriod, trialPeriod } = product;
  if (!billingPeriod) return `${localizedPrice} today, and nothing after that.`;

  const renewal = `${formatInterval(billingPeriod)} after, until you cancel in Settings`;
  if (!trialPeriod) return `${localizedPrice} today and ${renewal}.`;

  const firstChargeDate = formatDate(getTrialEndDate(today, trialPeriod));
  return `Nothing today. ${localizedPrice} on ${firstChargeDate} and ${renewal}.`;
}

/** "every year" or "every 3 months" */
function formatInterval({ unit, count }: BillingPeriod): string {
  return `every ${count === 1 ? unit : formatCount(count, unit)}`;
}
