import { available, isWithin, meetsMinimum, milligramsFor, type PricePerGram, worth } from '@goldsilver/domain/money';
import { belowMinimum, type Decision, defineCommand, type Moment } from '../../ledger/index.ts';
import type { Db } from '../../platform/database/tables.ts';
import { Refusal } from '../../platform/refusal.ts';
import {
  type CountClosedTrade,
  loadClosedMarketCaps,
  loadMarket,
  type Market,
  tradablePrice,
} from '../prices/index.ts';
import { fillOrder, lockedAsset, needed } from './fill-order.ts';
import type { OrderRequest } from './order-request.ts';
import { type OrderView, orderView } from './order-view.ts';
import { countOpenOrders } from './read-orders.ts';
import { priceMoved, stopAboveMarket, tooManyOpenOrders } from './refusals.ts';
import { commissionRate, maxOpenOrders, minimumOrder } from './settings.ts';
import { isResting, type Order } from './tables.ts';

/** What deciding orders needs, beyond balances. */
export interface Desk {
  market: Market;
  openOrders: Map<string, number>;
  countClosedTrade: CountClosedTrade;
}

/** `resting` are the customers whose open orders must be counted. */
export async function loadDesk(db: Db, userIds: string[], resting: string[], moment: Moment): Promise<Desk> {
  const [market, openOrders] = await Promise.all([loadMarket(db), countOpenOrders(db, resting)]);
  return { market, openOrders, countClosedTrade: await loadClosedMarketCaps(db, market, userIds, moment) };
}

/** Sizes the order at `price`, and checks that the customer has what it needs. */
function sizeOrder(
  request: OrderRequest,
  price: PricePerGram,
  { userId, changes, settings, now }: Decision<Desk>,
): Order | Refusal {
  const { metal, side, type } = request;
  const commissionPpm = settings.get(commissionRate);
  const milligrams = request.grams ?? milligramsFor(request.amountRial ?? 0n, { side, price, commissionPpm });
  const minimum = settings.get(minimumOrder);
  if (!meetsMinimum({ side, milligrams }, minimum, available(changes.balances(userId)[metal])))
    return belowMinimum(minimum);

  const locked = needed({ side, commission_ppm: commissionPpm }, milligrams, price);
  return (
    changes.shortOf(userId, lockedAsset(request), locked) ?? {
      id: changes.newId(),
      user_id: userId,
      metal,
      side,
      type,
      status: 'open',
      milligrams,
      filled_milligrams: 0n,
      limit_price: request.limitPrice ?? null,
      stop_price: request.stopPrice ?? null,
      commission_ppm: commissionPpm,
      locked,
      created_at: now,
    }
  );
}

/** Locks what the order needs, and fills it at `price`. Without one it rests. */
function accept(
  order: Order,
  price: PricePerGram | undefined,
  { changes, loaded }: Decision<Desk>,
): OrderView | Refusal {
  const capped = price && loaded.countClosedTrade(changes, order.user_id, order.metal, worth(order.milligrams, price));
  if (capped) return capped;
  changes.lock(order.user_id, lockedAsset(order), order.locked);
  const trade = price ? fillOrder(changes, order, price, order.id) : undefined;
  changes.insert('orders', order);
  if (isResting(order)) loaded.openOrders.set(order.user_id, (loaded.openOrders.get(order.user_id) ?? 0) + 1);
  return orderView(order, trade ? [trade] : []);
}

/** A market order fills whole at the current price. When it is refused, it has changed nothing. */
export function decideMarketOrder(request: OrderRequest, decision: Decision<Desk>): OrderView | Refusal {
  const { metal, side, worstPrice } = request;
  const price = tradablePrice(decision.loaded.market, metal, side, decision);
  if (price instanceof Refusal) return price;
  if (worstPrice !== undefined && !isWithin(side, price, worstPrice)) return priceMoved(price);

  const order = sizeOrder(request, price, decision);
  if (order instanceof Refusal) return order;
  const unbacked = side === 'buy' ? decision.changes.vaultShortOf(metal, order.milligrams) : undefined;
  return unbacked ?? accept(order, price, decision);
}

/** A limit order that already crosses fills at once. A stale price only makes it wait; a halt refuses it. */
function decideRestingOrder(
  request: OrderRequest,
  ownPrice: PricePerGram,
  decision: Decision<Desk>,
): OrderView | Refusal {
  const { userId, loaded, settings } = decision;
  const price = tradablePrice(loaded.market, request.metal, request.side, decision);
  if (price instanceof Refusal && price.code !== 'stale_price') return price;
  if ((loaded.openOrders.get(userId) ?? 0) >= settings.get(maxOpenOrders))
    return tooManyOpenOrders(settings.get(maxOpenOrders));
  const last = loaded.market[request.metal]?.sell;
  if (request.type === 'stop' && last && ownPrice >= last) return stopAboveMarket(last);

  const order = sizeOrder(request, ownPrice, decision);
  if (order instanceof Refusal) return order;
  const crosses = request.type === 'limit' && !(price instanceof Refusal) && isWithin(request.side, price, ownPrice);
  return accept(order, crosses ? price : undefined, decision);
}

export const placeOrder = defineCommand<OrderRequest, Desk, OrderView>({
  name: 'trading.placeOrder',
  guard: 'spend',
  batchSize: 500,
  load: (db, calls, moment) =>
    loadDesk(
      db,
      calls.map(({ userId }) => userId),
      calls.filter(({ input }) => input.type !== 'market').map(({ userId }) => userId),
      moment,
    ),
  decide(request, decision) {
    const ownPrice = request.limitPrice ?? request.stopPrice;
    return ownPrice ? decideRestingOrder(request, ownPrice, decision) : decideMarketOrder(request, decision);
  },
});
