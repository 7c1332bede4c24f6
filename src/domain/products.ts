import {
  addDays,
  addMonths,
  getDateInMonth,
  getDayOfMonth,
  getLastDateOfMonth,
  getMonthKey,
  type LocalDate,
} from './dates';

/** The ways to buy Pro, in display order. */
export const PLANS = ['yearly', 'monthly', 'lifetime'] as const;

export type Plan = (typeof PLANS)[number];

export interface BillingPeriod {
  unit: 'day' | 'month' | 'year';
  count: number;
}

/** A plan as the store offers it to this user. */
export interface Product {
  plan: Plan;
  /** Formatted by the store, in the currency of the user's storefront. */
  localizedPrice: string;
  /** Null for a one-time purchase. */
  billingPeriod: BillingPeriod | null;
  /** Null unless the store offers a free trial and the user is eligible for it. */
  trialPeriod: BillingPeriod | null;
}

const MONTHS_PER_YEAR = 12;

/** Returns the date of the first charge. A shorter month ends the trial on its last day. */
export function getTrialEndDate(startDate: LocalDate, { unit, count }: BillingPeriod): LocalDate {
  if (unit === 'day') return addDays(startDate, count);

  const monthCount = unit === 'year' ? count * MONTHS_PER_YEAR : count;
  const month = addMonths(getMonthKey(startDate), monthCount);
  const lastDayOfMonth = getDayOfMonth(getLastDateOfMonth(month));
  return getDateInMonth(month, Math.min(getDayOfMonth(startDate), lastDayOfMonth));
}
