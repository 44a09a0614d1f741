import { addMetal, freeMetal, freeRial, record, removeMetal } from './account.ts';
import { grams, halfUp, metals, roundUp, total } from './arithmetic.ts';
import { MINUTE_MS } from './calendar.ts';
import { priceRefusals } from './prices.ts';
import type { Account, Product, Ruling, StoreOrder, World } from './world.ts';

export const CANCEL_WITHIN_MS = 30 * MINUTE_MS;
const FINENESS = { gold: 750n, silver: 999n };

export type Cart = { product: Product; qty: number }[];
export type StoreStep = Exclude<StoreOrder['state'], 'paid'>;

const follows: Record<StoreStep, string[]> = {
  packed: ['paid'],
  shipped: ['packed'],
  delivered: ['shipped'],
  cancelled: ['paid', 'packed'],
};

/** One piece, in rials and in held metal. */
function pricePiece({ quotes }: World, { metal, mg, purity, makingFee }: Product): { rial: bigint; mg: bigint } {
  const { buy, sell } = quotes[metal];
  return {
    rial: halfUp(mg * purity * buy, FINENESS[metal] * 1_000n) + makingFee,
    mg: roundUp(mg * purity, FINENESS[metal]) + roundUp(makingFee * 1_000n, sell),
  };
}

export function priceCart(world: World, cart: Cart, unit: 'rial' | 'mg'): bigint {
  return total(cart.map(({ product, qty }) => pricePiece(world, product)[unit] * BigInt(qty)));
}

/** `most` bounds the total, in the unit that it is paid in. */
export function checkOut(world: World, account: Account, cart: Cart, inMetal: boolean, most: bigint): Ruling {
  const [rial, mg] = [priceCart(world, cart, 'rial'), priceCart(world, cart, 'mg')];
  const used = metals.filter((metal) => cart.some(({ product }) => product.metal === metal));
  const isShortOf = (metal: Product['metal']): boolean =>
    priceCart(
      world,
      cart.filter(({ product }) => product.metal === metal),
      'mg',
    ) > freeMetal(account, metal);
  return {
    refusals: {
      stale_price: used.some((metal) => priceRefusals(world, metal).stale_price),
      trading_halted: used.some((metal) => priceRefusals(world, metal).trading_halted),
      out_of_stock: cart.some(({ product, qty }) => qty > product.stock),
      price_moved: (inMetal ? mg : rial) > most,
      insufficient_funds: !inMetal && rial > freeRial(account),
      insufficient_metal: inMetal && used.some(isShortOf),
    },
    apply(id) {
      if (!inMetal) account.rial -= rial;
      const items = cart.map((line) => {
        line.product.stock -= line.qty;
        const paid = inMetal ? priceCart(world, [line], 'mg') : 0n;
        return { ...line, mg: paid, cost: paid && removeMetal(account, line.product.metal, paid) };
      });
      const paidMetal = inMetal && used.length === 1 && { metal: used[0], mg };
      const row = record(account, { type: 'storePurchase', status: 'settled', rial, ...paidMetal });
      const order: StoreOrder = { id, placedAt: world.now, state: 'paid', rial, inMetal, items, row };
      account.storeOrders.push(order);
      world.note(inMetal ? 'store order paid in metal' : 'store order paid from the wallet');
      return storeOrderView(order);
    },
  };
}

export function moveStoreOrder(
  world: World,
  account: Account,
  order: StoreOrder,
  state: StoreStep,
  byCustomer = false,
): Ruling {
  return {
    refusals: {
      already_decided: !follows[state].includes(order.state),
      too_late: byCustomer && world.now - order.placedAt > CANCEL_WITHIN_MS,
    },
    apply() {
      order.state = state;
      // Metal that paid for an order is the dealer's to sell only once the goods have left.
      if (state === 'shipped') for (const { product, mg } of order.items) world.unsold[product.metal] += mg;
      if (state === 'cancelled') {
        order.row.status = 'failed';
        if (!order.inMetal) account.rial += order.rial;
        for (const { product, qty, mg, cost } of order.items) {
          product.stock += qty;
          addMetal(account, product.metal, mg, cost);
        }
      }
      world.note(`store order ${state}`);
      return storeOrderView(order);
    },
  };
}

export function storeOrderView({ id, state, rial, items }: StoreOrder): object {
  return { id, state, totalRial: String(rial), paidGrams: grams(total(items.map(({ mg }) => mg))) };
}

export function productView(world: World, product: Product): object {
  const { rial, mg } = pricePiece(world, product);
  return { id: product.id, stock: product.stock, priceRial: String(rial), priceGrams: grams(mg) };
}
