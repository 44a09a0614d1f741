import { MINUTE_MS } from '@goldsilver/domain/calendar';
import { type Quote, sum, toGrams } from '@goldsilver/domain/money';
import { type PiecePrice, pricePiece } from '@goldsilver/domain/store';
import { z } from 'zod';
import type { Moment } from '../../ledger/index.ts';
import { timelineSchema, wire } from '../../platform/api/fields.ts';
import type { Db } from '../../platform/database/tables.ts';
import type { Settings } from '../../platform/settings.ts';
import { addressSchema } from '../addresses/index.ts';
import { finenessOf } from '../vault/index.ts';
import { cancelMinutes, vatRate } from './settings.ts';
import { type Product, type StoreItem, type StoreOrder, storeOrderStates } from './tables.ts';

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

export const storeOrderSchema = z
  .object({
    id: wire.id,
    state: z.enum(storeOrderStates),
    payWith: z.enum(['wallet', 'metal']),
    totalRial: wire.rial,
    paidGrams: wire.grams,
    items: z.array(
      z.object({
        productId: wire.id,
        title: wire.text,
        metal: wire.metal,
        qty: z.int(),
        unitPrice: wire.rial,
        paidGrams: wire.grams,
      }),
    ),
    address: addressSchema,
    shipmentCode: z.string().nullable(),
    canCancel: z.boolean(),
    timeline: timelineSchema,
    createdAt: wire.instant,
  })
  .meta({ id: 'StoreOrder' });

export type StoreOrderView = z.infer<typeof storeOrderSchema>;

export function storeOrderView(order: FullOrder, moment: Moment): StoreOrderView {
  return {
    id: order.id,
    state: order.state,
    payWith: order.pay_with,
    totalRial: String(order.total_rial),
    paidGrams: toGrams(sum(order.items.map(({ paid_milligrams }) => paid_milligrams))),
    items: order.items.map((item) => ({
      productId: item.product_id,
      title: item.title,
      metal: item.metal,
      qty: item.qty,
      unitPrice: String(itemTotal(item) / BigInt(item.qty)),
      paidGrams: toGrams(item.paid_milligrams),
    })),
    address: order.address,
    shipmentCode: order.shipment_code,
    canCancel: customerCanCancel(order, moment),
    timeline: order.timeline,
    createdAt: order.created_at.toISOString(),
  };
}
