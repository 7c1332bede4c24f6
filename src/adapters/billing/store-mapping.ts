import { INACTIVE_ENTITLEMENT, type StoreEntitlement } from '@/domain/entitlement';
import { PLANS, type BillingPeriod, type Plan, type Product } from '@/domain/products';
import { BillingError, type BillingErrorCode } from '@/services/billing';

/** The same ids identify the products in App Store Connect and in the Play Console. */
export const PRODUCT_IDS: Record<Plan, string> = {
  yearly: 'app.sundeck.habits.pro.yearly',
  monthly: 'app.sundeck.habits.pro.monthly',
  lifetime: 'app.sundeck.habits.pro.lifetime',
};

/** The user's own purchase comes before a shared one, because only it can be managed. */
const PLAN_PRECEDENCE = ['lifetime', 'yearly', 'monthly', 'family'] as const;

const PERIOD_BY_DESIGNATOR: Record<string, BillingPeriod> = {
  D: { unit: 'day', count: 1 },
  W: { unit: 'day', count: 7 },
  M: { unit: 'month', count: 1 },
  Y: { unit: 'year', count: 1 },
};

export function findPlan(productId: string): Plan | undefined {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}

/** Parses an ISO 8601 period with one unit, such as `P1W`. */
export function parseIsoPeriod(isoPeriod: string): BillingPeriod {
  const [, digits, designator = ''] = /^P(\d+)([DWMY])$/.exec(isoPeriod) ?? [];
  const period = PERIOD_BY_DESIGNATOR[designator];
  if (!period) throw new Error(`Expected an ISO 8601 period with one unit, got "${isoPeriod}"`);
  return { unit: period.unit, count: period.count * Number(digits) };
}

/** Converts `storeProducts` in the order of `PLANS`. Throws when none is for sale. */
export function convertProducts<StoreProduct extends { productId: string }>(
  storeProducts: StoreProduct[],
  convertProduct: (plan: Plan, storeProduct: StoreProduct) => Product | null,
): Product[] {
  const products = PLANS.flatMap((plan) => {
    const storeProduct = storeProducts.find(({ productId }) => productId === PRODUCT_IDS[plan]);
    return (storeProduct && convertProduct(plan, storeProduct)) ?? [];
  });
  if (products.length === 0) throw new BillingError('productUnavailable');
  return products;
}

/** Returns the one of `entitlements` that the app shows, or the inactive entitlement. */
export function chooseEntitlement(entitlements: StoreEntitlement[]): StoreEntitlement {
  const orderedEntitlements = PLAN_PRECEDENCE.flatMap((plan) =>
    entitlements.filter((entitlement) => entitlement.plan === plan),
  );
  return orderedEntitlements[0] ?? INACTIVE_ENTITLEMENT;
}

/** Rethrows any error of `request` as a `BillingError`. An unlisted native code is `failed`. */
export async function translateErrors<T>(
  codeByNativeCode: Record<string, BillingErrorCode>,
  request: Promise<T>,
): Promise<T> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof BillingError) throw error;
    throw new BillingError(codeByNativeCode[getNativeErrorCode(error)] ?? 'failed', error);
  }
}

/** Returns an empty string for an error without a code. */
export function getNativeErrorCode(error: unknown): string {
  return error instanceof Object && 'code' in error ? String(error.code) : '';
}
