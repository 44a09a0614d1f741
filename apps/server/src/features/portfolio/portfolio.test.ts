import { expect, test } from 'vitest';
import { order } from '../../../test/api.ts';
import { useServer } from '../../../test/use-server.ts';

const server = useServer();

test('an empty portfolio lists both metals, with no average and no percentage', async () => {
  const empty = { grams: '0.000', valueRial: '0', avgCostPerGram: null, profitRial: '0', profitPercent: null };
  expect(await (await server.trader()).get('/portfolio')).toMatchObject({
    totalRial: '0',
    holdings: [
      { metal: 'gold', ...empty },
      { metal: 'silver', ...empty },
    ],
  });
});

test('the total counts what is locked at the last sell price, however old, and debt stands apart', async () => {
  const trader = await server.trader({ rial: '12000000', silver: '10' });
  const { id } = await trader.post('/facilities', { metal: 'gold', principalRial: '6000000', termMonths: 6 });
  await (await server.operator()).post(`/operator/facilities/${id}/approve`);
  await trader.post('/orders', order('buy', { grams: '1', limitPrice: 8_000_000 }));
  await server.passSeconds(61);
  expect(await trader.get('/portfolio')).toMatchObject({
    totalRial: '18927015',
    debtRial: '6000000',
    netWorthRial: '12927015',
    wallet: { balanceRial: '12003165', lockedRial: '8040000' },
    holdings: [
      { lockedGrams: '0.663', valueRial: '5933850' },
      { valueRial: '990000', profitPercent: '-1.00' },
    ],
  });
});

test("History compares a row's price with today's sell price, and is its owner's alone", async () => {
  const trader = await server.trader({ rial: '10000000' });
  await trader.post('/orders', order('buy', { grams: '1' }));
  await server.price(9_950_000, 9_900_000);
  const { items } = await trader.get('/transactions');
  expect(items).toMatchObject([
    { type: 'buy', price: 9_000_000, changePercent: '10.00' },
    { metal: null, changePercent: null },
  ]);
  expect(await trader.get(`/transactions/${items[0].id}`)).toEqual(items[0]);
  expect((await (await server.trader()).send('GET', `/transactions/${items[0].id}`)).status).toBe(404);
});

test('customers who poll at once each get their own answer, and one who signed out gets none', async () => {
  const traders = await Promise.all(['1000', '2000', '3000'].map((rial) => server.trader({ rial })));
  await traders[1].post('/auth/sign-out');
  const poll = (url: string) => Promise.all(traders.map((trader) => trader.send('GET', url)));
  expect(await poll('/portfolio')).toMatchObject([
    { body: { totalRial: '1000' } },
    { status: 401 },
    { body: { totalRial: '3000' } },
  ]);
  expect(await poll('/me')).toMatchObject([
    { body: { id: traders[0].id } },
    { status: 401 },
    { body: { id: traders[2].id } },
  ]);
});
