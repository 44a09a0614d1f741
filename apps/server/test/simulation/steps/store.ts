import { address } from '../../api.ts';
import { grams } from '../model/arithmetic.ts';
import { checkOut, moveStoreOrder, priceCart, type StoreStep } from '../model/store.ts';
import type { StoreOrder } from '../model/world.ts';
import type { Deck, Step } from '../run.ts';
import { sendCommand } from '../send-command.ts';

const following: Partial<Record<StoreOrder['state'], StoreStep>> = {
  paid: 'packed',
  packed: 'shipped',
  shipped: 'delivered',
};

const buy: Step = async (run, customer) => {
  const { dice, world } = run;
  const products = new Set(Array.from({ length: dice.oneOf([1, 1, 2]) }, () => dice.oneOf(world.products)));
  const cart = [...products].map((product) => ({
    product,
    qty: dice.chance(5) ? product.stock + 1 : dice.oneOf([1, 1, 1, 2]),
  }));
  const inMetal = dice.chance(50);
  const most = priceCart(world, cart, inMetal ? 'mg' : 'rial') - (dice.chance(7) ? 1n : 0n);
  const isPlaced = await sendCommand(run, 'store order', {
    as: customer,
    path: '/store-orders',
    needs: 'pin',
    body: {
      items: cart.map(({ product, qty }) => ({ productId: product.id, qty })),
      ...(inMetal ? { payWith: 'metal', maxGrams: grams(most) } : { payWith: 'wallet', maxTotalRial: String(most) }),
      address,
    },
    ruling: checkOut(world, customer.account, cart, inMetal, most),
  });
  if (isPlaced && dice.chance(15)) await cancel(run, customer);
};

const cancel: Step = async (run, customer) => {
  const order = run.dice.mostly(customer.account.storeOrders, ({ state }) => state === 'paid' || state === 'packed');
  if (!order) return;
  const ruling = moveStoreOrder(run.world, customer.account, order, 'cancelled', true);
  await sendCommand(run, 'cancel store order', {
    as: customer,
    path: `/store-orders/${order.id}/cancel`,
    needs: 'id',
    ruling,
  });
};

const fulfil: Step = async (run, { account }) => {
  const { dice, world } = run;
  const order = dice.mostly(account.storeOrders, ({ state }) => state in following);
  if (!order) return;
  const state =
    (dice.chance(80) && following[order.state]) ||
    dice.oneOf(['cancelled', 'cancelled', 'packed', 'shipped', 'delivered'] as const);
  await sendCommand(run, 'fulfil store order', {
    as: run.operators[0],
    path: `/operator/store-orders/${order.id}/state`,
    needs: 'id',
    body: { state, ...(state === 'shipped' && { shipmentCode: 'P-1' }) },
    ruling: moveStoreOrder(world, account, order, state),
  });
};

export const storeSteps: Deck = [
  [12, buy],
  [3, cancel],
  [8, fulfil],
];
