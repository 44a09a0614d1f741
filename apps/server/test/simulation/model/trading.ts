import { addMetal, freeMetal, freeRial, isResting, record, removeMetal } from './account.ts';
import { grams, least, type Metal, metalFor, metals, rialsFor, type Side, type Terms, valueAt } from './arithmetic.ts';
import { isTrading, marketTerms, priceRefusals } from './prices.ts';
import type { Account, HistoryRow, Order, Ruling, World } from './world.ts';

export const MINIMUM_MG = 10n;
/** Lower than the default, so that runs reach it. */
export const MAX_OPEN_ORDERS = 8;

export interface OrderRequest extends Pick<Order, 'metal' | 'side' | 'type'> {
  amount: { mg: bigint } | { rial: bigint };
  /** The limit, the stop, or a market order's worst price. */
  bound?: bigint;
}

const isNoWorse = (side: Side, price: bigint, bound: bigint): boolean =>
  side === 'buy' ? price <= bound : price >= bound;

/** A buy takes no more than `mostRial`: the dealer bears the rest, from commission first. */
export function trade(
  world: World,
  account: Account,
  metal: Metal,
  mg: bigint,
  terms: Terms,
  mostRial?: bigint,
): Required<HistoryRow> {
  const { side, price } = terms;
  const holding = account.holdings[metal];
  const rial = least(rialsFor(mg, terms), mostRial ?? rialsFor(mg, terms));
  const value = side === 'buy' ? least(valueAt(mg, price), rial) : valueAt(mg, price);
  const commission = side === 'buy' ? rial - value : value - rial;
  if (side === 'buy') addMetal(account, metal, mg, value);
  else holding.realised += value - removeMetal(account, metal, mg);
  holding.commission += commission;
  account.rial += side === 'buy' ? -rial : rial;
  world.unsold[metal] += side === 'buy' ? -mg : mg;
  const row = { type: side, status: 'settled', rial, metal, mg, price, commission } as const;
  record(account, row);
  return row;
}

/** Fills what the vault backs, at the market's price and the order's own commission. */
function fill(world: World, order: Order): void {
  const { account, metal, side } = order;
  const mg = side === 'buy' ? least(order.leftMg, world.unsold[metal]) : order.leftMg;
  if (mg === 0n) return;
  const terms = { ...order, price: world.quotes[metal][side] };
  const row = trade(world, account, metal, mg, terms, side === 'buy' ? order.lockedRial : undefined);
  order.fills.push(row);
  order.leftMg -= mg;
  order.status = order.leftMg ? 'partial' : 'filled';
  if (side === 'buy') order.lockedRial = least(order.lockedRial - row.rial, rialsFor(order.leftMg, order));
  if (order.type !== 'market') world.note(`${order.type} ${side} ${order.status}`);
}

function isCrossed(world: World, { metal, side, type, price }: Order): boolean {
  const market = world.quotes[metal][side];
  return isTrading(world, metal) && (type === 'stop' ? market <= price : isNoWorse(side, market, price));
}

export function placeOrder(world: World, account: Account, { metal, side, type, amount, bound }: OrderRequest): Ruling {
  const market = marketTerms(world, metal, side);
  const isMarket = type === 'market';
  const terms = isMarket || !bound ? market : { ...market, price: bound };
  const mg = 'mg' in amount ? amount.mg : metalFor(amount.rial, terms);
  const lockedRial = side === 'buy' ? rialsFor(mg, terms) : 0n;
  const isWholeRemainder = side === 'sell' && mg > 0n && mg === freeMetal(account, metal);
  const { stale_price, trading_halted } = priceRefusals(world, metal);
  return {
    refusals: {
      trading_halted,
      stale_price: isMarket && stale_price,
      price_moved: isMarket && !isNoWorse(side, market.price, bound ?? market.price),
      below_minimum: mg < MINIMUM_MG && !isWholeRemainder,
      insufficient_funds: lockedRial > freeRial(account),
      insufficient_metal: side === 'sell' && mg > freeMetal(account, metal),
      vault_short: isMarket && side === 'buy' && mg > world.unsold[metal],
      stop_above_market: type === 'stop' && terms.price >= market.price,
      too_many_open_orders: !isMarket && account.orders.filter(isResting).length >= MAX_OPEN_ORDERS,
    },
    apply(id) {
      const order: Order = {
        ...terms,
        id: id || undefined,
        account,
        metal,
        type,
        mg,
        leftMg: mg,
        lockedRial,
        status: 'open',
        fills: [],
      };
      account.orders.push(order);
      if (isCrossed(world, order)) fill(world, order);
      if (isResting(order)) world.resting.push(order);
      return orderView(order);
    },
  };
}

export function cancelOrder(order: Order): Ruling {
  return {
    refusals: { order_not_open: !isResting(order) },
    apply: () => orderView(Object.assign(order, { status: 'cancelled', lockedRial: 0n })),
  };
}

/** Sells first, since they free metal for the buys. Then the best price, and then the oldest. */
export function fillCrossedOrders(world: World): void {
  world.resting = world.resting.filter(isResting);
  for (const [queue, best] of [
    ['stop sell', -1],
    ['limit sell', 1],
    ['limit buy', -1],
  ] as const)
    for (const metal of metals)
      for (const order of world.resting
        .filter((order) => `${order.type} ${order.side}` === queue && order.metal === metal && isCrossed(world, order))
        .sort((a, b) => best * Number(a.price - b.price)))
        fill(world, order);
}

export function orderView({ id, metal, side, type, status, mg, leftMg, lockedRial, fills }: Order): object {
  return {
    id,
    metal,
    side,
    type,
    status,
    grams: grams(mg),
    filledGrams: grams(mg - leftMg),
    lockedRial: String(lockedRial),
    trades: fills.map((row) => ({
      grams: grams(row.mg ?? 0n),
      price: Number(row.price),
      commissionRial: String(row.commission),
      totalRial: String(row.rial),
    })),
  };
}
