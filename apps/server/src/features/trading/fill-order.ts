import {
  type Milligrams,
  type PricePerGram,
  priceTrade,
  type Rial,
  smaller,
  type TradeFigures,
} from '@goldsilver/domain/money';
import type { Asset, Changes } from '../../ledger/index.ts';
import { postTrade } from './post-trade.ts';
import type { Order, Trade } from './tables.ts';

export function lockedAsset({ side, metal }: Pick<Order, 'side' | 'metal'>): Asset {
  return side === 'buy' ? 'rial' : metal;
}

/** What `milligrams` of this order take from the customer at `price`: rials on a buy, and the metal itself on a sell. */
export function needed(
  order: Pick<Order, 'side' | 'commission_ppm'>,
  milligrams: Milligrams,
  price: PricePerGram,
): bigint {
  return order.side === 'buy'
    ? priceTrade(milligrams, { side: 'buy', price, commissionPpm: order.commission_ppm }).totalRial
    : milligrams;
}

/** Parts that are each rounded can add up to a rial more than the whole. The dealer bears that, commission first. */
function withinLock(figures: TradeFigures, locked: Rial): TradeFigures {
  if (figures.totalRial <= locked) return figures;
  const valueRial = smaller(figures.valueRial, locked);
  return { valueRial, commissionRial: locked - valueRial, totalRial: locked };
}

/**
 * Fills as much of a locked order as the vault backs, at `price`, and releases what the rest no longer needs.
 * It updates `order` in place; the caller writes that row.
 */
export function fillOrder(changes: Changes, order: Order, price: PricePerGram, tradeId: string): Trade | undefined {
  const { user_id: userId, metal, side } = order;
  const remaining = order.milligrams - order.filled_milligrams;
  const milligrams = side === 'buy' ? smaller(remaining, changes.total('free_metal', metal)) : remaining;
  if (milligrams === 0n) return undefined;

  const priced = priceTrade(milligrams, { side, price, commissionPpm: order.commission_ppm });
  const figures = side === 'buy' ? withinLock(priced, order.locked) : priced;
  const complete = milligrams === remaining;
  const stillLocked = complete
    ? 0n
    : smaller(order.locked - figures.totalRial, needed(order, remaining - milligrams, order.limit_price ?? price));

  changes.unlock(userId, lockedAsset(order), order.locked - stillLocked);
  postTrade(changes, { id: tradeId, userId, metal, side, milligrams, price, orderId: order.id, ...figures });
  order.locked = stillLocked;
  order.filled_milligrams += milligrams;
  order.status = complete ? 'filled' : 'partial';

  const trade = {
    id: tradeId,
    order_id: order.id,
    milligrams,
    price,
    commission_rial: figures.commissionRial,
    total_rial: figures.totalRial,
    executed_at: changes.now,
  };
  changes.insert('trades', trade);
  return trade;
}
