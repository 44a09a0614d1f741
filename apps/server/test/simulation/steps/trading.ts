import { freeMetal, freeRial, isResting } from '../model/account.ts';
import { grams, metalFor, metals, rialsFor } from '../model/arithmetic.ts';
import { marketTerms } from '../model/prices.ts';
import { cancelOrder, MINIMUM_MG, type OrderRequest, placeOrder } from '../model/trading.ts';
import type { Deck, Step } from '../run.ts';
import { sendCommand } from '../send-command.ts';

const boundField = { market: 'worstPrice', limit: 'limitPrice', stop: 'stopPrice' };

/** In thousandths of the market price, how far in the customer's favour a bound lies. Zero is exactly at the market. */
const reach = { market: [-6n, 1n], limit: [-8n, 50n], stop: [-50n, 3n] } as const;

function place(type: OrderRequest['type']): Step {
  return async (run, customer) => {
    const { dice, world } = run;
    const { account } = customer;
    const [metal, side] = [dice.oneOf(metals), type === 'stop' ? 'sell' : dice.oneOf(['buy', 'sell'] as const)];
    const market = marketTerms(world, metal, side);
    const favour = (side === 'buy' ? -market.price : market.price) * dice.between(reach[type][0], reach[type][1]);
    const bound = type === 'market' && dice.chance(50) ? undefined : market.price + favour / 1_000n;
    const terms = type === 'market' || !bound ? market : { ...market, price: bound };
    const most = side === 'buy' ? metalFor(freeRial(account), terms) : freeMetal(account, metal);
    if (most < MINIMUM_MG && dice.chance(80)) return;
    const mg = dice.chance(5) ? dice.between(1n, MINIMUM_MG + 1n) : dice.upTo(most);
    // A sum at, or a rial either side of, what whole milligrams come to is where rounding goes wrong.
    const amount = dice.chance(70) ? { mg } : { rial: rialsFor(mg, terms) + dice.between(-1n, 1n) };
    await sendCommand(run, `${type} order`, {
      as: customer,
      path: '/orders',
      needs: 'pin',
      body: {
        metal,
        side,
        type,
        ...(amount.mg ? { grams: grams(mg) } : { amountRial: String(amount.rial) }),
        ...(bound && { [boundField[type]]: Number(bound) }),
      },
      ruling: placeOrder(world, account, { metal, side, type, amount, bound }),
    });
  };
}

const cancel: Step = async (run, customer) => {
  const order = run.dice.mostly(customer.account.orders, isResting);
  if (!order?.id) return;
  const as = run.dice.chance(5) ? run.dice.oneOf(run.customers) : customer;
  const ruling = cancelOrder(order);
  if (as !== customer) ruling.refusals = { not_found: true };
  await sendCommand(run, 'cancel order', { as, path: `/orders/${order.id}/cancel`, needs: 'id', ruling });
};

export const tradingSteps: Deck = [
  [80, place('market')],
  [36, place('limit')],
  [10, place('stop')],
  [20, cancel],
];
