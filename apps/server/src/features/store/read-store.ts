import { MINUTE_MS } from '@goldsilver/domain/calendar';
import type { Quote } from '@goldsilver/domain/money';
import { type PiecePrice, pricePiece } from '@goldsilver/domain/store';
import type { Moment } from '../../ledger/index.ts';
import type { Db } from '../../platform/database/tables.ts';
import type { Settings } from '../../platform/settings.ts';
import { finenessOf } from '../vault/index.ts';
import { cancelMinutes, vatRate } from './settings.ts';
import type { Product, StoreItem, StoreOrder } from './tables.ts';

export type FullOrder = StoreOrder & { items: StoreItem[] };

export function priceProduct(product: Product, quote: Quote, settings: Settings): PiecePrice {
  return pricePiece(
    { weight: product.weight_milligrams, purity: product.purity, makingFeeRial: product.making_fee_rial },
    quote,
    finenessOf(product.metal, settings),
    settings.get(vatRate),
  );
}

export function itemTotal({ metal_rial, making_fee_rial, vat_rial }: StoreItem): bigint {
  return metal_rial + making_fee_rial + vat_rial;
}

export async function withItems(db: Db, order: StoreOrder): Promise<FullOrder> {
  return {
    ...order,
    items: await db
      .selectFrom('store_items')
      .selectAll()
      .where('order_id', '=', order.id)
      .orderBy('product_id')
      .execute(),
  };
}

export function customerCanCancel({ state, created_at }: StoreOrder, { now, settings }: Moment): boolean {
  return (
    (state === 'paid' || state === 'packed') &&
    now.getTime() - created_at.getTime() <= settings.get(cancelMinutes) * MINUTE_MS
  );
}
