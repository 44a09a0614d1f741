import { sides, toGrams } from '@goldsilver/domain/money';
import { z } from 'zod';
import { wire } from '../../platform/api/fields.ts';
import { type Order, orderStatuses, orderTypes, type Trade } from './tables.ts';

export const orderSchema = z
  .object({
    id: wire.id,
    metal: wire.metal,
    side: z.enum(sides),
    type: z.enum(orderTypes),
    status: z.enum(orderStatuses),
    grams: wire.grams,
    filledGrams: wire.grams,
    limitPrice: wire.price.nullable(),
    stopPrice: wire.price.nullable(),
    lockedRial: wire.rial,
    createdAt: wire.instant,
    trades: z.array(
      z.object({
        id: wire.id,
        grams: wire.grams,
        price: wire.price,
        commissionRial: wire.rial,
        totalRial: wire.rial,
        executedAt: wire.instant,
      }),
    ),
  })
  .meta({ id: 'Order' });

export type OrderView = z.infer<typeof orderSchema>;

export function orderView(order: Order, trades: Trade[]): OrderView {
  return {
    id: order.id,
    metal: order.metal,
    side: order.side,
    type: order.type,
    status: order.status,
    grams: toGrams(order.milligrams),
    filledGrams: toGrams(order.filled_milligrams),
    limitPrice: order.limit_price === null ? null : Number(order.limit_price),
    stopPrice: order.stop_price === null ? null : Number(order.stop_price),
    lockedRial: String(order.side === 'buy' ? order.locked : 0n),
    createdAt: order.created_at.toISOString(),
    trades: trades.map((trade) => ({
      id: trade.id,
      grams: toGrams(trade.milligrams),
      price: Number(trade.price),
      commissionRial: String(trade.commission_rial),
      totalRial: String(trade.total_rial),
      executedAt: trade.executed_at.toISOString(),
    })),
  };
}
