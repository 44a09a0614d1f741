import type { Text } from '@goldsilver/domain/format';
import { defineCommand, line } from '../../ledger/index.ts';
import { reached } from '../../platform/api/fields.ts';
import { getOwned } from '../../platform/api/own-routes.ts';
import { alreadyDecided, type Refusal, refuse } from '../../platform/refusal.ts';
import { loadFreeze } from '../identity/index.ts';
import { lockProducts, paymentLines } from './check-out.ts';
import { type StoreOrderView, storeOrderView } from './order-view.ts';
import { customerCanCancel, type FullOrder, withItems } from './read-store.ts';
import type { Product, StoreOrder } from './tables.ts';

type Next = Exclude<StoreOrder['state'], 'paid'>;

const steps: Record<Next, { from: StoreOrder['state'][]; title: Text }> = {
  packed: { from: ['paid'], title: { en: 'Your order is packed', fa: 'سفارش شما بسته‌بندی شد' } },
  shipped: { from: ['packed'], title: { en: 'Your order is on its way', fa: 'سفارش شما ارسال شد' } },
  delivered: { from: ['shipped'], title: { en: 'Your order was delivered', fa: 'سفارش شما تحویل شد' } },
  cancelled: {
    from: ['paid', 'packed'],
    title: { en: 'Your order was cancelled and refunded', fa: 'سفارش شما لغو و پرداخت آن برگردانده شد' },
  },
};

export const moveStoreOrder = defineCommand<
  { id: string; userId: string; state: Next; shipmentCode?: string },
  [FullOrder, Product[], Refusal | undefined],
  StoreOrderView
>({
  name: 'store.move',
  guard: 'signed-in',
  customers: ({ userId }) => [userId],
  async load(db, [{ input }]) {
    const order = await withItems(db, await getOwned(db, 'store_orders', input.id, input.userId));
    return [
      order,
      await lockProducts(
        db,
        order.items.map(({ product_id }) => product_id),
      ),
      await loadFreeze(db, input.userId),
    ];
  },
  decide({ id, userId, state, shipmentCode }, decision) {
    const {
      caller,
      loaded: [order, products, frozen],
      changes,
      now,
    } = decision;
    if (!steps[state].from.includes(order.state)) return alreadyDecided();
    if (state === 'shipped' && frozen) return frozen;
    if (caller.kind === 'customer' && !customerCanCancel(order, decision)) {
      return refuse(422, 'too_late', {
        en: 'The time for cancelling has passed. Support can still cancel it before it ships.',
        fa: 'مهلت لغو گذشته است. پشتیبانی تا پیش از ارسال می‌تواند آن را لغو کند.',
      });
    }

    for (const item of order.items) {
      const { product_id, qty, metal, paid_milligrams } = item;
      // Only once the goods have left is the metal that paid for them the dealer's to sell.
      if (state === 'shipped')
        changes.post('store_shipment', [
          line.dealer('undelivered', metal, -paid_milligrams),
          line.dealer('free_metal', metal, paid_milligrams),
        ]);
      if (state !== 'cancelled') continue;
      changes.post('store_refund', paymentLines(userId, item, -1n));
      changes.update(
        'products',
        { id: product_id },
        { stock: (products.find((product) => product.id === product_id)?.stock ?? 0) + qty },
      );
    }
    if (state === 'cancelled') changes.conclude(id, 'failed');
    const moved = {
      state,
      shipment_code: shipmentCode ?? order.shipment_code,
      timeline: reached(order.timeline, state, now),
    };
    changes.update('store_orders', { id }, moved);
    const body = {
      en: order.items.map(({ title }) => title.en).join(', '),
      fa: order.items.map(({ title }) => title.fa).join('، '),
    };
    changes.notify({ userId, kind: 'store', title: steps[state].title, body, link: `/store-orders/${id}` });
    changes.audit = { before: { id, state: order.state }, after: { state, shipmentCode } };
    return storeOrderView({ ...order, ...moved }, decision);
  },
});
