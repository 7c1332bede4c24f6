import { useEffect, useState } from 'react';

import type { Product } from '@/domain/products';
import { loadProducts, type BillingFailure } from '@/stores/entitlement-actions';
import { useRuntime } from '@/stores/runtime-context';

interface ProductRequest {
  /** Null while loading, and after a failure. */
  products: Product[] | null;
  failure: BillingFailure | null;
  reloadProducts: () => void;
}

export function useProducts(): ProductRequest {
  const runtime = useRuntime();
  const [response, setResponse] = useState<Product[] | BillingFailure | null>(null);
  const isLoading = response === null;

  useEffect(() => {
    if (isLoading) void loadProducts(runtime).then(setResponse);
  }, [runtime, isLoading]);

  const reloadProducts = (): void => setResponse(null);
  return Array.isArray(response)
    ? { products: response, failure: null, reloadProducts }
    : { products: null, failure: response, reloadProducts };
}
