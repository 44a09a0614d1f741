import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { balances, order, withId } from '../../test/api.ts';
import { useServer } from '../../test/use-server.ts';
import { line, loadNothing, systemCaller } from './index.ts';

const server = useServer();
const buy = order('buy', { grams: '1' });

test('a repeat gives the first answer, in either letter case, and another request cannot take its id', async () => {
  const trader = await server.trader({ rial: '30000000' });
  const id = randomUUID();
  const first = await trader.send('POST', '/orders', buy, withId(id));
  expect((await trader.send('POST', '/orders', buy, withId(id.toUpperCase()))).body).toEqual(first.body);
  expect((await trader.refused('/orders', order('buy', { grams: '2' }), withId(id))).code).toBe('request_id_reused');
  expect((await balances(trader)).gold).toBe('1.000');
});

test('a refusal is the answer to its id for ever, but a wrong PIN does not use the id up', async () => {
  const trader = await server.trader({ rial: '9000000', gold: '1' });
  const [refusedId, mistypedId] = [withId(), withId()];
  const refusal = await trader.refused('/orders', buy, refusedId);
  await trader.post('/orders', order('sell', { grams: '1' }));
  expect(await trader.refused('/orders', buy, refusedId)).toEqual(refusal);
  expect((await trader.refused('/orders', buy, { ...mistypedId, 'x-pin': '999111' })).code).toBe('wrong_pin');
  expect((await trader.send('POST', '/orders', buy, mistypedId)).body.status).toBe('filled');
});

test('resolving an id gives its answer, or voids it for good', async () => {
  const trader = await server.trader({ rial: '30000000' });
  const [sent, lost] = [randomUUID(), randomUUID()];
  const { body } = await trader.send('POST', '/orders', buy, withId(sent));
  expect(await trader.post(`/requests/${sent}/resolve`)).toEqual(body);
  expect(await trader.post(`/requests/${lost}/resolve`)).toEqual({ voided: true });
  expect((await trader.refused('/orders', buy, withId(lost))).code).toBe('request_id_reused');
});

test('money requests past the limit for a minute are refused', async () => {
  const trader = await server.trader({ gold: '1' });
  await server.setting('ledger.requestsPerMinute', 2);
  await server.moveClock('2035-01-01T00:00:00Z');
  await server.price();
  const statuses = [];
  while (statuses.length < 3)
    statuses.push((await trader.send('POST', '/orders', order('sell', { grams: '0.1' }))).status);
  expect(statuses).toEqual([200, 200, 429]);
  await server.setting('ledger.requestsPerMinute', 10_000);
});

const unencodable = {
  toPostgres: () => {
    throw new Error('cannot be encoded');
  },
};

test.each([
  [
    'throws',
    () => {
      throw new Error('a bug');
    },
  ],
  ['does not balance', (changes, userId) => changes.post('test', [line.wallet(userId, 5n)])],
  ['overdraws', (changes, userId) => changes.lock(userId, 'rial', 1_000n)],
  ['breaks a constraint', (changes) => changes.insert('wallets', { user_id: randomUUID(), balance: -1n })],
  ['holds a value that cannot be encoded', (changes) => changes.insert('settings', { key: 'x', value: unencodable })],
])('a call that %s fails alone, and commits none of itself', async (_what, poison) => {
  const trader = await server.trader();
  const gift = {
    name: 'test.gift',
    guard: 'spend',
    batchSize: 10,
    load: loadNothing,
    customers: () => [trader.id],
    decide({ poisoned }, { changes }) {
      changes.post('test', [line.wallet(trader.id, 1n), line.dealer('adjustments', 'rial', -1n)]);
      if (poisoned) poison(changes, trader.id);
      return null;
    },
  };
  const results = await Promise.allSettled(
    [false, false, true, false].map((poisoned) => server.services.runner.run(gift, { poisoned }, systemCaller())),
  );
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'rejected', 'fulfilled']);
  expect((await balances(trader)).rial).toBe('3');
});

test('postings cannot be changed, and the books check finds a balance or a lock that was', async () => {
  const { db } = server.services;
  const [trader, operator] = [await server.trader({ rial: '100' }), await server.operator()];
  await expect(sql`update postings set amount = 0`.execute(db)).rejects.toThrow('append-only');
  await sql`update wallets set balance = 107, locked = 3 where user_id = ${trader.id}`.execute(db);
  expect((await operator.get('/operator/books/check')).problems).toEqual([
    expect.stringContaining('postings by -7'),
    expect.stringContaining('open by -3'),
  ]);
  await sql`update wallets set balance = 100, locked = 0 where user_id = ${trader.id}`.execute(db);
});
