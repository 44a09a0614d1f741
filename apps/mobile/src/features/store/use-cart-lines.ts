import { hasCode, type Schemas } from '@goldsilver/client';
import { sum } from '@goldsilver/domain/money';
import { useQueries } from '@tanstack/react-query';
import { api } from '~/api/client';
import { POLL_MS } from '~/api/hooks';
import type { Loadable } from '~/ui';
import { addToCart, useCart } from './cart';

type Line = { product: Schemas['Product']; qty: number };

/** The cart at live prices. A product that is no longer on sale drops out of it. */
export function useCartLines(): Loadable<Line[]> {
  const entries = Object.entries(useCart(({ items }) => items));
  async function read(id: string, qty: number): Promise<Schemas['Product']> {
    return api.get('/products/{id}', { path: { id } }).catch((error) => {
      if (hasCode(error, 'not_found')) addToCart(id, -qty);
      throw error;
    });
  }
  const results = useQueries({
    queries: entries.map(([id, qty]) => ({
      queryKey: ['/products/{id}', { path: { id } }],
      queryFn: () => read(id, qty),
      refetchInterval: POLL_MS,
    })),
  });
  const lines = results.flatMap(({ data: product }, index) =>
    product ? [{ product, qty: entries[index]?.[1] ?? 0 }] : [],
  );
  return {
    data: lines.length === entries.length ? lines : undefined,
    error: results.find(({ error }) => error)?.error ?? null,
    isPaused: results.some(({ isPaused }) => isPaused),
    refetch: () => results.map(({ refetch }) => refetch()),
  };
}

export const totalOf = (lines: Line[]): bigint =>
  sum(lines.map(({ product, qty }) => BigInt(product.priceRial ?? 0) * BigInt(qty)));
