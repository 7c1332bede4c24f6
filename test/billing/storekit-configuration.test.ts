import { readFileSync } from 'node:fs';

import { PRODUCT_IDS } from '@/adapters/billing/store-mapping';

test('the StoreKit configuration sells the product ids that the app requests', () => {
  const { products, subscriptionGroups } = JSON.parse(readFileSync('dev/sundeck.storekit', 'utf8'));

  const productIds = [...subscriptionGroups[0].subscriptions, ...products].map(
    ({ productID }) => productID,
  );

  expect(productIds).toEqual(Object.values(PRODUCT_IDS));
});
