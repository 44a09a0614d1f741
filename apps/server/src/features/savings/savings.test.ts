import { fromJalali, spellJalali, tehranTime } from '@goldsilver/domain/calendar';
import { expect, test } from 'vitest';
import { balances, order } from '../../../test/api.ts';
import { useServer } from '../../../test/use-server.ts';

const server = useServer();

async function passDays(days) {
  await server.passSeconds(days * 86_400);
  await server.price();
  await server.passSeconds(1);
}

test('a plan buys once each period, waits out a stale price, skips, pauses, and says when the wallet was short', async () => {
  await server.moveClock('2032-01-03T08:00:00Z');
  await server.price();
  const trader = await server.trader({ rial: '27135000' });
  const gold = async () => (await balances(trader)).gold;
  const { id } = await trader.post('/plans', { metal: 'gold', amountRial: '9045000', every: 'week' });
  await passDays(0);
  await server.passSeconds(7 * 86_400);
  expect(await gold()).toBe('1.000');
  await passDays(0);
  await passDays(1);
  expect(await gold()).toBe('2.000');

  expect((await trader.post(`/plans/${id}/skip`)).nextOn).toBe('2032-01-24');
  await trader.post(`/plans/${id}/pause`);
  await passDays(14);
  expect([(await trader.post(`/plans/${id}/resume`)).nextOn, await gold()]).toEqual(['2032-01-31', '2.000']);
  await passDays(30);
  await passDays(7);
  expect([
    await gold(),
    (await trader.get(`/plans/${id}`)).lastResult,
    (await trader.get('/notices')).items[0].title,
  ]).toEqual(['3.000', 'short', 'Your savings plan could not buy']);
});

test('a stop-loss must be under the market, and fills at the price that there is', async () => {
  const trader = await server.trader({ gold: '1' });
  const stop = (stopPrice) => ({ ...order('sell', { grams: '1' }), type: 'stop', stopPrice });
  expect((await trader.refused('/orders', stop(8_950_000))).code).toBe('stop_above_market');
  const { id } = await trader.post('/orders', stop(8_800_000));
  await server.price(8_900_000, 8_800_001);
  expect((await trader.get(`/orders/${id}`)).status).toBe('open');
  await server.price(8_100_000, 8_000_000);
  expect((await trader.get(`/orders/${id}`)).trades).toMatchObject([{ price: 8_000_000 }]);
});

test('an alert fires once', async () => {
  const trader = await server.trader();
  await trader.post('/alerts', { metal: 'gold', price: 9_100_000 });
  for (const sell of [9_000_000, 9_100_000, 9_200_000]) await server.price(sell, sell);
  expect((await trader.get('/notices')).items.map(({ body }) => body)).toEqual([
    'A gram of gold now sells for 9,100,000 rials.',
  ]);
});

test('an alert under the price fires on a fall, and a removed one never does', async () => {
  const trader = await server.trader();
  const { direction } = await trader.post('/alerts', { metal: 'gold', price: 8_900_000 });
  const { id } = await trader.post('/alerts', { metal: 'gold', price: 8_800_000 });
  expect([direction, (await (await server.trader()).send('DELETE', `/alerts/${id}`)).status]).toEqual(['below', 404]);
  await trader.delete(`/alerts/${id}`);
  await server.price(8_000_000, 8_000_000);
  expect([(await trader.get('/notices')).items, (await trader.get('/alerts')).items]).toMatchObject([
    [{ body: 'A gram of gold now sells for 8,000,000 rials.' }],
    [],
  ]);
});

test('a monthly plan begun on the 31st keeps to the end of shorter Jalali months, and a cancelled one buys no more', async () => {
  await server.moveClock(tehranTime(fromJalali({ year: 1412, month: 6, day: 31 }), '12:00'));
  await server.price();
  const trader = await server.trader({ rial: '27135000' });
  const { id } = await trader.post('/plans', { metal: 'gold', amountRial: '9045000', every: 'month' });
  await passDays(0);
  const days = [(await trader.get(`/plans/${id}`)).nextOn];
  while (days.length < 7) days.push((await trader.post(`/plans/${id}/skip`)).nextOn);
  expect([days[0], days[6]].map((day) => spellJalali(day))).toEqual(['1412/07/30', '1413/01/31']);
  await trader.post(`/plans/${id}/cancel`);
  await passDays(250);
  expect([(await balances(trader)).gold, (await trader.refused(`/plans/${id}/resume`)).code]).toEqual([
    '1.000',
    'already_decided',
  ]);
});
