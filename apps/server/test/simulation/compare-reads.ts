import assert from 'node:assert/strict';
import { historyView, portfolioView } from './model/account.ts';
import { grams, metals } from './model/arithmetic.ts';
import { dayOf, isoDay } from './model/calendar.ts';
import { deliveryView } from './model/deliveries.ts';
import { depositView } from './model/deposits.ts';
import { facilityLimit, facilityView } from './model/facilities.ts';
import { planView } from './model/plans.ts';
import { pricesView } from './model/prices.ts';
import { productView, storeOrderView } from './model/store.ts';
import { orderView } from './model/trading.ts';
import { transferView } from './model/transfers.ts';
import { coverView } from './model/vault.ts';
import { withdrawalView } from './model/withdrawals.ts';
import { agree, type Customer, type Run, read } from './run.ts';

const PAGE_ROWS = 200;
const GLANCE_ROWS = 5;
/** The server sends one rendering of the prices again for this long. */
const BOARD_REUSE_MS = 5;

/** Compares one route's answer with the model: a list's newest `rows`. */
type Comparison = (run: Run, customer: Customer, rows: number) => Promise<void>;

function list<Item>(
  path: string,
  items: (run: Run, customer: Customer) => Item[],
  view: (item: Item, run: Run) => object,
): Comparison {
  return async (run, customer, rows) => {
    const as = path.startsWith('/operator') ? run.operators[0] : customer;
    const found = [];
    for (let cursor = ''; ; ) {
      const page = await read(run, as, `${path}?limit=${Math.min(rows, PAGE_ROWS)}${cursor}`);
      found.push(...page.items);
      if (!page.nextCursor || found.length >= rows) break;
      cursor = `&cursor=${page.nextCursor}`;
    }
    agree(
      found,
      items(run, customer)
        .slice(-rows)
        .reverse()
        .map((item) => view(item, run)),
    );
  };
}

const customerReads: Comparison[] = [
  list(
    '/transactions',
    (_run, { account }) => account.history,
    (row, { world }) => historyView(world, row),
  ),
  list('/orders', (_run, { account }) => account.orders, orderView),
  list('/withdrawals', (_run, { account }) => account.withdrawals, withdrawalView),
  list('/transfers', (_run, { account }) => account.transfers, transferView),
  list(
    '/facilities',
    (_run, { account }) => account.facilities,
    (facility, { world }) => facilityView(world, facility),
  ),
  list('/store-orders', (_run, { account }) => account.storeOrders, storeOrderView),
  list('/deliveries', (_run, { account }) => account.deliveries, deliveryView),
  list('/plans', ({ world }, { account }) => world.plans.filter((plan) => plan.account === account), planView),
  async (run, customer) => {
    const deposit = customer.account.deposits.at(-1);
    if (deposit) agree(await read(run, customer, `/deposits/${deposit.id}`), depositView(deposit));
  },
  async (run, customer) =>
    agree(await read(run, customer, '/facilities/eligibility'), {
      limitRial: String(facilityLimit(run.world, customer.account)),
    }),
];

const dealerReads: Comparison[] = [
  list(
    '/products',
    ({ world }) => world.products,
    (product, { world }) => productView(world, product),
  ),
  list(
    '/operator/paya',
    ({ world }) => world.batches,
    ({ rows, rial }) => ({ rowCount: String(rows), totalRial: String(rial) }),
  ),
  async (run) => {
    const board = await read(run, {}, '/prices');
    const now = Date.parse(board.now);
    assert.ok(Math.abs(run.world.now - now) < BOARD_REUSE_MS, `The prices are those of ${board.now}`);
    agree(board, pricesView({ ...run.world, now }));
  },
  async (run) =>
    agree(await read(run, run.operators[0], '/operator/vault'), {
      items: metals.map((metal) => ({ ...coverView(run.world, metal), freeGrams: grams(run.world.unsold[metal]) })),
    }),
];

async function comparePortfolio(run: Run, customer: Customer): Promise<void> {
  agree(await read(run, customer, '/portfolio'), portfolioView(run.world, customer.account));
}

/** After each step: the customer's portfolio, and now and then one more route. */
export async function glance(run: Run, customer: Customer): Promise<void> {
  await comparePortfolio(run, customer);
  if (run.dice.chance(15)) await run.dice.oneOf([...customerReads, ...dealerReads])(run, customer, GLANCE_ROWS);
}

/** Every route for every customer, the books check, and what the transfer provider was made to do. It draws nothing. */
export async function audit(run: Run, rows: number): Promise<void> {
  const { world, outside, customers } = run;
  for (const customer of customers) {
    for (const compare of [comparePortfolio, ...customerReads]) await compare(run, customer, rows);
    if (customer === customers[0]) for (const compare of dealerReads) await compare(run, customer, rows);
  }
  agree(await read(run, run.operators[0], '/operator/books/check'), { ok: true, problems: [] });

  for (const { id, mg, state } of world.accounts.flatMap(({ transfers }) => transfers)) {
    const sent = outside.carriedOut.filter(({ reference }) => reference === id).map(({ milligrams }) => milligrams);
    if (id) agree(sent, state === 'done' || (state === 'pending' && sent.length > 0) ? [mg] : []);
  }

  const date = isoDay(dayOf(world.now));
  if ((await read(run, {}, '/reserves')).date === date) return;
  await run.dealer.runJob('reserves.publish');
  agree(await read(run, {}, '/reserves'), { date, items: metals.map((metal) => coverView(world, metal)) });
}
