import { expect, test } from 'vitest';
import { balances, order } from '../../../test/api.ts';
import { useServer } from '../../../test/use-server.ts';

const server = useServer();

test('buying 1 g pays 45,000 commission and leaves 955,000', async () => {
  const trader = await server.trader({ rial: '10000000' });
  expect(await trader.post('/orders', order('buy', { grams: '1' }))).toMatchObject({
    status: 'filled',
    filledGrams: '1.000',
    trades: [{ price: 9_000_000, commissionRial: '45000' }],
  });
  expect(await balances(trader)).toMatchObject({ rial: '955000', gold: '1.000' });
});

test('a rial amount is the most paid on a buy, and the least received on a sell', async () => {
  const trader = await server.trader({ rial: '10000000' });
  expect((await trader.post('/orders', order('buy', { amountRial: '۱۰٬۰۰۰٬۰۰۰' }))).trades).toMatchObject([
    { grams: '1.105', totalRial: '9994725' },
  ]);
  expect((await trader.post('/orders', order('sell', { amountRial: '5000000' }))).trades).toMatchObject([
    { grams: '0.562', totalRial: '5004750' },
  ]);
});

test('a remainder under the minimum can be sold whole, but not bought or sold in part', async () => {
  const trader = await server.trader({ rial: '1000000', gold: '0.007' });
  expect(await trader.refused('/orders', order('buy', { grams: '0.007' }))).toMatchObject({
    code: 'below_minimum',
    minimumGrams: '0.010',
  });
  expect((await trader.refused('/orders', order('sell', { grams: '0.005' }))).code).toBe('below_minimum');
  expect((await trader.post('/orders', order('sell', { grams: '0.007' }))).trades[0].totalRial).toBe('62337');
});

test('past the worst price nothing moves, and a better price is passed on', async () => {
  const trader = await server.trader({ rial: '10000000' });
  expect(await trader.refused('/orders', order('buy', { grams: '1', worstPrice: 8_999_999 }))).toMatchObject({
    code: 'price_moved',
    price: 9_000_000,
  });
  expect((await trader.post('/orders', order('buy', { grams: '1', worstPrice: 9_500_000 }))).trades[0].price).toBe(
    9_000_000,
  );
});

test('a price over 60 s old blocks market orders', async () => {
  const trader = await server.trader({ rial: '10000000' });
  await server.passSeconds(61);
  expect((await trader.refused('/orders', order('buy', { grams: '1' }))).code).toBe('stale_price');
  expect((await server.visitor.get('/prices')).items[0].stale).toBe(true);
});

test.each([
  ['pending', 'kyc_pending'],
  ['none', 'kyc_required'],
])('with KYC %s no order is created', async (kyc, code) => {
  const trader = await server.trader({ kyc, rial: '10000000' });
  expect(await trader.refused('/orders', order('buy', { grams: '1' }))).toMatchObject({ status: 403, code });
  expect((await trader.get('/orders')).items).toEqual([]);
});

test.each([
  [order('buy', { grams: '1.0001' }), 400, 'invalid_request'],
  [order('buy', { grams: 1 }), 400, 'invalid_request'],
  [order('buy', { grams: '1', amountRial: '5' }), 400, 'invalid_request'],
  [order('buy', { grams: '1' }, 'copper'), 400, 'invalid_request'],
  [order('buy', { grams: '1', note: 'x'.repeat(70_000) }), 413, 'too_large'],
  [order('buy', { grams: '2' }), 422, 'insufficient_funds'],
  [order('buy', { grams: '9999999' }), 422, 'insufficient_funds'],
  [order('sell', { grams: '1' }), 422, 'insufficient_metal'],
])('bad order %# is refused in Persian and moves nothing', async (body, status, code) => {
  const trader = await server.trader({ rial: '10000000' });
  expect(await trader.refused('/orders', body, { 'accept-language': 'fa' })).toMatchObject({
    status,
    code,
    detail: expect.stringMatching(/[آ-ی]/),
  });
  expect(await balances(trader)).toMatchObject({ rial: '10000000', gold: '0.000' });
});

test('profit leaves commission out, and shows it on its own lines', async () => {
  const trader = await server.trader({ rial: '10000000' });
  await trader.post('/orders', order('buy', { grams: '1' }));
  await server.price(9_950_000, 9_900_000);
  const { totalRial, holdings } = await trader.get('/portfolio');
  expect(totalRial).toBe('10855000');
  expect(holdings).toMatchObject([
    { profitRial: '900000', profitPercent: '10.00', commissionRial: '45000', netProfitRial: '855000' },
    { metal: 'silver', avgCostPerGram: null, profitPercent: null },
  ]);
  expect((await trader.get('/transactions?type=buy')).items).toMatchObject([
    { amountRial: '9045000', changePercent: '10.00' },
  ]);
});

test('selling part of a holding leaves its average cost unchanged', async () => {
  const trader = await server.trader({ gold: '2' });
  await server.price(9_950_000, 9_900_000);
  await trader.post('/orders', order('sell', { grams: '1' }));
  expect(await trader.get('/portfolio')).toMatchObject({
    wallet: { balanceRial: '9850500' },
    holdings: [{ avgCostPerGram: 9_000_000, realisedProfitRial: '900000' }, {}],
  });
});

test("History pages newest first, and filters by Tehran's days in either calendar", async () => {
  const trader = await server.trader({ rial: '100000000' });
  for (const [instant, grams] of [
    ['2040-03-19T20:29:00Z', '1'],
    ['2040-03-19T20:31:00Z', '2'],
    ['2040-03-20T10:00:00Z', '3'],
  ]) {
    await server.moveClock(instant);
    await server.price();
    await trader.post('/orders', order('buy', { grams }));
  }
  const first = await trader.get('/transactions?from=1419/01/01&limit=1');
  const second = await trader.get(`/transactions?from=2040-03-20&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ grams }) => grams)).toEqual(['3.000', '2.000']);
  expect((await trader.get('/transactions?to=2040-03-19&type=buy')).items).toMatchObject([{ grams: '1.000' }]);
});
