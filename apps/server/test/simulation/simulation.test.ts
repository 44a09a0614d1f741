import { hash } from 'node:crypto';
import { expect, test } from 'vitest';
import { address, order, withId } from '../api.ts';
import { useServer } from '../use-server.ts';
import { Account, grams } from './model.ts';

const SEED = process.env.SEED ?? '1';
const COMMANDS = Number(process.env.COMMANDS ?? 600);
const DELIVERY_FEE = 1_500_000n;

const server = useServer();
let draws = 0;
const below = (bound) => hash('sha1', `${SEED} ${draws++}`, 'buffer').readUIntBE(0, 6) % bound;
const between = (low, high) => BigInt(low + below(high - low));
const oneOf = (items) => items[below(items.length)];
const takeOne = (items) => items.splice(below(items.length || 1), 1)[0];

const quotes = { gold: { buy: 9_000_000n, sell: 8_950_000n }, silver: { buy: 100_000n, sell: 99_000n } };
const people = [];

/** A third of requests are sent twice at once, as a lost answer's retry would be. */
async function command({ api }, allowed, path, body) {
  const id = withId();
  const answers = await Promise.all(Array.from({ length: below(3) ? 1 : 2 }, () => api.send('POST', path, body, id)));
  for (const answer of answers)
    expect(answer.status < 300 ? 'done' : answer.status, `${path} ${JSON.stringify(body)} ${answer.bytes}`).toBe(
      allowed ? 'done' : 422,
    );
  expect(answers.at(-1).body.id).toBe(answers[0].body.id);
  return answers[0].body;
}

async function publish(metal) {
  await server.price(Number(quotes[metal].buy), Number(quotes[metal].sell), metal);
  for (const { account } of people) account.priceMoved(metal, quotes[metal]);
}

async function wait(seconds) {
  const { now } = await server.passSeconds(seconds);
  for (const { account } of people) account.timePassed(now);
  await publish('gold');
  await publish('silver');
}

const anyOrder = () => [oneOf(['gold', 'silver']), oneOf(['buy', 'sell']), between(1_000, 6_000)];

const steps = {
  async market(person, account) {
    const [metal, side, mg] = anyOrder();
    const allowed = account.affords(metal, side, mg, quotes[metal][side]);
    await command(person, allowed, '/orders', order(side, { grams: grams(mg) }, metal));
    if (allowed) account.trade(metal, side, mg, quotes[metal][side]);
  },
  async limit(person, account) {
    const [metal, side, mg] = anyOrder();
    const limit = (quotes[metal][side] * (side === 'buy' ? between(930, 999) : between(1_002, 1_070))) / 1_000n;
    const allowed = account.affords(metal, side, mg, limit);
    const { id } = await command(
      person,
      allowed,
      '/orders',
      order(side, { grams: grams(mg), limitPrice: Number(limit) }, metal),
    );
    if (allowed) account.resting.push({ id, metal, side, mg, limit });
  },
  async cancel(person, account) {
    const resting = takeOne(account.resting);
    if (resting) await command(person, true, `/orders/${resting.id}/cancel`);
  },
  async priceGap() {
    const metal = oneOf(['gold', 'silver']);
    const buy = metal === 'gold' ? between(8_400_000, 9_600_000) : between(93_000, 107_000);
    quotes[metal] = { buy, sell: (buy * 994n) / 1_000n };
    await publish(metal);
  },
  async depositWhoseCallbackIsLost(person, account) {
    const rial = between(1_000_000, 150_000_000);
    const { id } = await command(person, true, '/deposits', { amountRial: String(rial), cardId: person.api.cardId });
    await server.visitor.post(`/sandbox/deposits/${id}/pay`);
    await wait(120);
    account.held.rial += rial;
  },
  async withdraw(person, account) {
    const rial = between(500_000, 90_000_000);
    const allowed = account.free('rial') >= rial;
    const { id, cycleAt } = await command(person, allowed, '/withdrawals', {
      amountRial: String(rial),
      cardId: person.api.cardId,
    });
    if (allowed) account.queued.push({ id, rial, cycleAt });
  },
  async cancelWithdrawal(person, account) {
    const payout = takeOne(account.queued);
    if (payout) await command(person, true, `/withdrawals/${payout.id}/cancel`);
  },
  async bankReturns(_person, account) {
    const payout = takeOne(account.atBank);
    if (!payout) return;
    await server.approve(
      await (await server.operator()).post(`/operator/withdrawals/${payout.id}/return`, { reason: 'Closed account' }),
    );
    account.held.rial += payout.rial;
  },
  async transferThatTimesOut(person, account) {
    const mg = between(1_000, 3_000);
    const allowed = account.free('gold') >= mg;
    await command(person, allowed, '/transfers', { metal: 'gold', grams: grams(mg), recipientCode: 'SILENT' });
    if (allowed) account.held.gold -= mg;
    await wait(120);
  },
  async deliveryCalledOff(person, account) {
    const allowed = account.free('gold') >= 2_000n && account.free('rial') >= DELIVERY_FEE;
    const { id } = await command(person, allowed, '/deliveries', { metal: 'gold', grams: '2', address });
    if (allowed) await command(person, true, `/deliveries/${id}/cancel`);
  },
  clockJump: () => wait(3_600 + below(86_400)),
};
const deck = [
  ...Object.keys(steps),
  ...Array(6).fill(['market', 'market', 'limit']).flat(),
  'priceGap',
  'priceGap',
  'cancel',
];

test(`${COMMANDS} commands agree with the model (SEED=${SEED} replays them)`, { timeout: 0 }, async () => {
  await server.setting('ledger.requestsPerMinute', 1_000_000);
  for (let count = 0; count < 5; count++) people.push({ api: await server.trader(), account: new Account() });
  for (const person of people) await steps.depositWhoseCallbackIsLost(person, person.account);

  for (let count = 0; count < COMMANDS; count++) {
    const [person, name] = [oneOf(people), oneOf(deck)];
    await steps[person.account.resting.length >= 20 ? 'cancel' : name](person, person.account);
    expect(await person.api.get('/portfolio'), `after command ${count}, ${name}`).toMatchObject(
      person.account.portfolio(),
    );
  }
});
