import { afterEach, expect, test } from 'vitest';
import { balances, order } from '../../../test/api.ts';
import { useServer } from '../../../test/use-server.ts';

const server = useServer();
const vault = (freeGrams) => server.visitor.post('/sandbox/vault', { metal: 'gold', freeGrams });
afterEach(() => vault('1000000'));

test('a limit sell locks its grams until it is cancelled, once', async () => {
  const trader = await server.trader({ gold: '2' });
  const { id, status } = await trader.post('/orders', order('sell', { grams: '1', limitPrice: 9_500_000 }));
  expect([status, await balances(trader)]).toMatchObject(['open', { gold: '2.000', lockedGold: '1.000' }]);
  expect((await trader.refused('/orders', order('sell', { grams: '1.5' }))).code).toBe('insufficient_metal');
  expect((await (await server.trader()).refused(`/orders/${id}/cancel`)).status).toBe(404);
  await trader.post(`/orders/${id}/cancel`);
  expect(await balances(trader)).toMatchObject({ gold: '2.000', lockedGold: '0.000' });
  expect((await trader.refused(`/orders/${id}/cancel`)).code).toBe('order_not_open');
});

test('a limit buy locks value and commission, fills at the price it gaps to, and releases the rest', async () => {
  const trader = await server.trader({ rial: '50000000' });
  const { id } = await trader.post('/orders', order('buy', { grams: '5', limitPrice: 8_800_000 }));
  expect((await balances(trader)).lockedRial).toBe('44220000');
  await server.setting('trading.commissionPercent', '1');
  await server.price(8_750_000, 8_700_000);
  await server.setting('trading.commissionPercent', '0.5');
  expect(await trader.get(`/orders/${id}`)).toMatchObject({
    status: 'filled',
    trades: [{ price: 8_750_000, totalRial: '43968750' }],
  });
  expect(await balances(trader)).toMatchObject({ rial: '6031250', lockedRial: '0', gold: '5.000' });
  expect((await trader.get('/notices')).items[0].title).toBe('Your order was filled');
});

test('the dealer sells no more than is in the vault', async () => {
  const trader = await server.trader({ rial: '50000000' });
  await vault('2');
  expect(await trader.refused('/orders', order('buy', { grams: '3' }))).toMatchObject({
    code: 'vault_short',
    freeGrams: '2.000',
  });
  const placed = await trader.post('/orders', order('buy', { grams: '5', limitPrice: 9_100_000 }));
  expect(placed).toMatchObject({ status: 'partial', filledGrams: '2.000', lockedRial: '27436500' });
  await vault('10');
  await server.price();
  expect(await trader.get(`/orders/${placed.id}`)).toMatchObject({
    status: 'filled',
    trades: [{ grams: '2.000' }, { grams: '3.000' }],
  });
});

test('scarce metal goes to the best limit, then the oldest', async () => {
  const trader = await server.trader({ rial: '50000000' });
  for (const limitPrice of [8_800_000, 8_800_000, 8_900_000])
    await trader.post('/orders', order('buy', { grams: '1', limitPrice }));
  await vault('1.5');
  await server.price(8_700_000, 8_650_000);
  const { items } = await trader.get('/orders');
  expect(items.map(({ filledGrams }) => filledGrams)).toEqual(['1.000', '0.000', '0.500']);
  for (const { id } of (await trader.get('/orders?state=open')).items) await trader.post(`/orders/${id}/cancel`);
});

test('parts that each round up never take more than the lock', async () => {
  await server.price(9_010_000, 8_950_000);
  const trader = await server.trader({ rial: '181101' });
  await vault('0.01');
  const { id } = await trader.post('/orders', order('buy', { grams: '0.02', limitPrice: 9_010_000 }));
  await vault('1');
  await server.price(9_010_000, 8_950_000);
  expect((await trader.get(`/orders/${id}`)).trades.map(({ commissionRial }) => commissionRial)).toEqual([
    '451',
    '450',
  ]);
  expect((await balances(trader)).rial).toBe('0');
});

test('a stale price fills nothing, and cancelling goes on', async () => {
  const trader = await server.trader({ gold: '1' });
  await server.passSeconds(61);
  const { id, status } = await trader.post('/orders', order('sell', { grams: '1', limitPrice: 8_000_000 }));
  await server.passSeconds(1);
  expect([status, (await trader.post(`/orders/${id}/cancel`)).status]).toEqual(['open', 'cancelled']);
});

test('orders sent at once stop at the limit on open orders', async () => {
  const trader = await server.trader({ gold: '10' });
  const answers = await Promise.all(
    Array.from({ length: 205 }, () =>
      trader.send('POST', '/orders', order('sell', { grams: '0.01', limitPrice: 99_000_000 })),
    ),
  );
  expect(answers.filter(({ body }) => body.code === 'too_many_open_orders')).toHaveLength(5);
});
