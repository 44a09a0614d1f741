import { available, isWithin, meetsMinimum, milligramsFor, type PricePerGram, worth } from '@goldsilver/domain/money';
import { belowMinimum, type Decision, defineCommand } from '../../ledger/index.ts';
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
import { priceMoved, tooManyOpenOrders } from './refusals.ts';
import { commissionRate, maxOpenOrders, minimumOrder } from './settings.ts';
import type { Order } from './tables.ts';

interface Loaded {
  market: Market;
  openOrders: Map<string, number>;
  countClosedTrade: CountClosedTrade;
}

/** Sizes the order at `price`, and locks what it needs. */
function openOrder(
  request: OrderRequest,
  price: PricePerGram,
  { userId, changes, settings, now }: Decision<Loaded>,
): Order | Refusal {
  const { metal, side, type } = request;
  const commissionPpm = settings.get(commissionRate);
  const milligrams = request.grams ?? milligramsFor(request.amountRial ?? 0n, { side, price, commissionPpm });
  const minimum = settings.get(minimumOrder);
  if (!meetsMinimum({ side, milligrams }, minimum, available(changes.balances(userId)[metal])))
    return belowMinimum(minimum);

  const locked = needed({ side, commission_ppm: commissionPpm }, milligrams, price);
  const short = changes.shortOf(userId, lockedAsset(request), locked);
  if (short) return short;
  changes.lock(userId, lockedAsset(request), locked);
  return {
    id: changes.newId(),
    user_id: userId,
    metal,
    side,
    type,
    status: 'open',
    milligrams,
    filled_milligrams: 0n,
    limit_price: request.limitPrice ?? null,
    commission_ppm: commissionPpm,
    locked,
    created_at: now,
  };
}

/** `price` is undefined when the order does not cross, and must rest. */
function finish(
  order: Order,
  price: PricePerGram | undefined,
  { changes, loaded }: Decision<Loaded>,
): OrderView | Refusal {
  const capped = price && loaded.countClosedTrade(changes, order.user_id, order.metal, worth(order.milligrams, price));
  if (capped) return capped;
  const trade = price === undefined ? undefined : fillOrder(changes, order, price, order.id);
  changes.insert('orders', order);
  return orderView(order, trade ? [trade] : []);
}

/** A market order fills whole at the current price, or not at all. */
function decideMarketOrder(request: OrderRequest, decision: Decision<Loaded>): OrderView | Refusal {
  const { metal, side, worstPrice } = request;
  const price = tradablePrice(decision.loaded.market, metal, side, decision);
  if (price instanceof Refusal) return price;
  if (worstPrice !== undefined && !isWithin(side, price, worstPrice)) return priceMoved(price);

  const order = openOrder(request, price, decision);
  if (order instanceof Refusal) return order;
  const unbacked = side === 'buy' ? decision.changes.vaultShortOf(metal, order.milligrams) : undefined;
  return unbacked ?? finish(order, price, decision);
}

/** A limit order that already crosses fills at once. A stale price only makes it wait; a halt refuses it. */
function decideLimitOrder(
  request: OrderRequest,
  limitPrice: PricePerGram,
  decision: Decision<Loaded>,
): OrderView | Refusal {
  const { userId, loaded, settings } = decision;
  const price = tradablePrice(loaded.market, request.metal, request.side, decision);
  if (price instanceof Refusal && price.code !== 'stale_price') return price;
  const openOrders = loaded.openOrders.get(userId) ?? 0;
  if (openOrders >= settings.get(maxOpenOrders)) return tooManyOpenOrders(settings.get(maxOpenOrders));

  const order = openOrder(request, limitPrice, decision);
  if (order instanceof Refusal) return order;
  const crosses = !(price instanceof Refusal) && isWithin(request.side, price, limitPrice);
  const view = finish(order, crosses ? price : undefined, decision);
  if (order.status !== 'filled' && !(view instanceof Refusal)) loaded.openOrders.set(userId, openOrders + 1);
  return view;
}

export const placeOrder = defineCommand<OrderRequest, Loaded, OrderView>({
  name: 'trading.placeOrder',
  guard: 'spend',
  batchSize: 500,
  async load(db, calls, moment) {
    const resting = calls.filter(({ input }) => input.type !== 'market').map(({ userId }) => userId);
    const [market, openOrders] = await Promise.all([loadMarket(db), countOpenOrders(db, resting)]);
    return {
      market,
      openOrders,
      countClosedTrade: await loadClosedMarketCaps(
        db,
        market,
        calls.map(({ userId }) => userId),
        moment,
      ),
    };
  },
  decide: (request, decision) =>
    request.limitPrice === undefined
      ? decideMarketOrder(request, decision)
      : decideLimitOrder(request, request.limitPrice, decision),
});
