import { defineCommand } from '../../ledger/index.ts';
import { notFound } from '../../platform/refusal.ts';
import { lockedAsset } from './fill-order.ts';
import { type OrderView, orderView } from './order-view.ts';
import { findOrder } from './read-orders.ts';
import { orderNotOpen } from './refusals.ts';
import { isResting, type Order, type Trade } from './tables.ts';

/** The order is read under its customer's lock, as a fill reads it, so exactly one of the two wins. */
export const cancelOrder = defineCommand<{ id: string }, { order: Order; trades: Trade[] } | undefined, OrderView>({
  name: 'trading.cancelOrder',
  guard: 'signed-in',
  load: (db, [{ input, userId }]) => findOrder(db, userId, input.id),
  decide({ id }, { userId, loaded, changes }) {
    if (!loaded) return notFound();
    const { order, trades } = loaded;
    if (!isResting(order)) return orderNotOpen();

    const cancelled = { status: 'cancelled', locked: 0n } as const;
    changes.unlock(userId, lockedAsset(order), order.locked);
    changes.update('orders', { id }, cancelled);
    return orderView({ ...order, ...cancelled }, trades);
  },
});
