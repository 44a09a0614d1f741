import { sum, toGrams } from '@goldsilver/domain/money';
import { z } from 'zod';
import type { Moment } from '../../ledger/index.ts';
import { timelineSchema, wire } from '../../platform/api/fields.ts';
import { addressSchema } from '../addresses/index.ts';
import { customerCanCancel, type FullOrder, itemTotal } from './read-store.ts';
import { storeOrderStates } from './tables.ts';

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
