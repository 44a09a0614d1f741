import { randomUUID } from 'node:crypto';
import { diceFor } from './dice.ts';
import { emptyAccount } from './model/account.ts';
import { grams, metals } from './model/arithmetic.ts';
import { DAY_MS } from './model/calendar.ts';
import { MAX_OPEN_ORDERS } from './model/trading.ts';
import type { World } from './model/world.ts';
import { openDealer } from './open-dealer.ts';
import { createOutside } from './outside.ts';
import { ask, type Counts, type Customer, type Run, read } from './run.ts';

const CUSTOMERS = 5;
const EARLIEST_START = Date.parse('2027-01-01T00:00:00Z');

/** The examples' prices, and prices of the real size. */
const markets = [
  { gold: 9_000_000n, silver: 100_000n },
  { gold: 260_000_000n, silver: 4_200_000n },
];

/** A new dealer with a small vault and empty accounts, and a model that knows its catalogue and holidays. */
export async function setUp(seed: number, databaseUrl: string | undefined): Promise<Run> {
  const [dice, outside] = [diceFor(seed), createOutside()];
  const counts: Counts = { commands: {}, events: {} };
  const usualPrices = markets[seed % markets.length] as World['unsold'];
  const start = EARLIEST_START + dice.below(365 * DAY_MS);
  const [gold, silver] = [usualPrices.gold, usualPrices.silver].map((price) => ({
    buy: price,
    sell: price,
    at: start,
    earlier: [],
  }));
  const world: World = {
    // The sandbox's own sample prices are left two days behind.
    now: start - 2 * DAY_MS,
    commissionPpm: 5_000n,
    quotes: { gold, silver } as World['quotes'],
    unsold: { gold: 60_000n, silver: 3_000_000n },
    holidays: new Set(),
    products: [],
    accounts: [],
    resting: [],
    plans: [],
    arrivals: [],
    batches: [],
    proposals: [],
    note(event) {
      counts.events[event] = (counts.events[event] ?? 0) + 1;
    },
  };
  const link = { dealer: await openDealer({ databaseUrl, outside, now: () => world.now }), trail: [] };
  const post = (path: string, body?: object): ReturnType<typeof ask> => ask(link, { method: 'POST', path, body });

  for (const now of [start - DAY_MS, start]) {
    world.now = now;
    for (const metal of metals)
      await post('/sandbox/prices', { metal, buy: Number(usualPrices[metal]), sell: Number(usualPrices[metal]) });
  }
  for (const metal of metals) await post('/sandbox/vault', { metal, freeGrams: grams(world.unsold[metal]) });

  const operators: Run['operators'] = [await post('/sandbox/operators'), await post('/sandbox/operators')];
  const [as] = operators;
  await ask(link, {
    method: 'PUT',
    path: '/operator/settings/trading.maxOpenOrders',
    as,
    body: { value: MAX_OPEN_ORDERS },
    requestId: randomUUID(),
  });
  for (const { day } of (await read(link, as, '/operator/holidays?limit=200')).items) world.holidays.add(day);
  for (const { id, metal, weightGrams, purity, makingFeeRial, stock } of (await read(link, as, '/products')).items)
    world.products.unshift({
      id,
      metal,
      stock,
      mg: BigInt(weightGrams.replace('.', '')),
      purity: BigInt(purity),
      makingFee: BigInt(makingFeeRial),
    });

  // The sandbox's sample customer never acts, but the vault holds that metal too.
  const bystander = emptyAccount();
  for (const { metal, owedGrams } of (await read(link, as, '/operator/vault')).items)
    bystander.holdings[metal as 'gold' | 'silver'].mg = BigInt(owedGrams.replace('.', ''));

  const customers: Customer[] = [];
  while (customers.length < CUSTOMERS) customers.push({ ...(await post('/sandbox/traders')), account: emptyAccount() });
  world.accounts = [bystander, ...customers.map(({ account }) => account)];
  await link.dealer.runQueued();
  return { ...link, dice, world, outside, customers, operators, usualPrices, counts, commandsRun: 0, past: [] };
}
