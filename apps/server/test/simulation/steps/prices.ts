import assert from 'node:assert/strict';
import { type Metal, metals } from '../model/arithmetic.ts';
import { fatesOf, isTrading, publish } from '../model/prices.ts';
import { fillCrossedOrders } from '../model/trading.ts';
import { ask, countCommand, type Deck, type Run, read, type Step } from '../run.ts';
import { sendCommand } from '../send-command.ts';

/** Offers a price up to `perThousand` from the last, leaning back towards the usual one. */
export async function offerPrice(run: Run, metal: Metal, perThousand: bigint): Promise<void> {
  const { dice, world, operators, usualPrices } = run;
  const last = world.quotes[metal];
  const step = (last.buy * perThousand) / 1_000n;
  const buy = last.buy + dice.between(-step, step) + (last.buy < usualPrices[metal] ? step : -step) / 5n;
  const price = { buy, sell: buy - (buy * dice.between(0n, 9n)) / 1_000n, at: world.now };
  const body = { metal, buy: Number(price.buy), sell: Number(price.sell) };
  const fates = fatesOf(world, metal, price);
  run.trail.push(`price: ${JSON.stringify(body)}`);
  const { state } = await ask(run, { method: 'POST', path: '/operator/prices', as: operators[0], body });
  assert.ok(fates.includes(state), `The model says ${fates.join(' or ')}, and the server ${state}`);
  countCommand(run, 'price', state);
  await run.dealer.runQueued();
  if (state === 'held') last.held ??= price;
  else {
    publish(world, metal, price);
    fillCrossedOrders(world);
  }
}

const review: Step = async (run) => {
  const { dice, world, operators } = run;
  const metal = metals.find((candidate) => world.quotes[candidate].held);
  const price = metal && world.quotes[metal].held;
  if (!price) return;
  const { held } = await read(run, operators[0], '/operator/prices');
  const [state, byTypist] = [dice.chance(80) ? 'confirmed' : 'discarded', dice.chance(15)];
  await sendCommand(run, 'review held price', {
    as: operators[byTypist ? 0 : 1],
    path: `/operator/prices/held/${held.find((row: { metal: Metal }) => row.metal === metal)?.id}`,
    body: { state },
    ruling: {
      refusals: { forbidden: byTypist },
      apply() {
        world.quotes[metal].held = undefined;
        if (state === 'discarded') return {};
        publish(world, metal, price);
        fillCrossedOrders(world);
        return {};
      },
    },
  });
};

const refresh: Step = async (run) => {
  const metal = metals.find((candidate) => !run.world.quotes[candidate].held && !isTrading(run.world, candidate));
  if (metal) await offerPrice(run, metal, 20n);
};

export const priceSteps: Deck = [
  [3, (run) => offerPrice(run, run.dice.oneOf(metals), 25n)],
  [2, (run) => offerPrice(run, run.dice.oneOf(metals), 160n)],
  [40, review],
  [40, refresh],
];
