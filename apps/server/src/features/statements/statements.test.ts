import { trackingNumber } from '@goldsilver/domain/tracking';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { balances, order } from '../../../test/api.ts';
import { useServer } from '../../../test/use-server.ts';

const server = useServer();

async function morningOf(day, ...quote) {
  await server.moveClock(`${day}T05:00:00Z`);
  await server.price(...quote);
}

/** Each row's entry, tracking number, rials and gold. */
async function statement(trader, from, to) {
  const { bytes } = await trader.send('GET', `/statement?from=${from}&to=${to}&format=xlsx`);
  return (await readSheet(bytes)).slice(1).map((row) => row.slice(1, 5));
}

const chart = async (trader) =>
  (await trader.get('/portfolio/history')).items.map(({ valueRial, putInRial }) => [valueRial, putInRial]);

test("a statement opens where the last one closed, at Tehran's midnight, and closes on the ledger", async () => {
  await morningOf('2033-01-03');
  const trader = await server.trader({ rial: '30000000' });
  await server.moveClock('2033-01-04T20:25:00Z');
  await server.price();
  const bought = await trader.post('/orders', order('buy', { grams: '1' }));
  await server.moveClock('2033-01-04T20:30:00Z');
  await server.price();
  const { id } = await trader.post('/facilities', { metal: 'gold', principalRial: '6000000', termMonths: 6 });
  await (await server.operator()).post(`/operator/facilities/${id}/approve`);
  await server.moveClock((await trader.post('/withdrawals', { amountRial: '955000', cardId: trader.cardId })).cycleAt);

  expect(await statement(trader, '2033-01-04', '2033-01-04')).toEqual([
    ['Opening balance', null, 30_000_000, 0],
    ['Buy', trackingNumber(bought.id), -9_045_000, 1],
    ['Closing balance', null, 20_955_000, 1],
  ]);
  expect(await statement(trader, '2033-01-05', '2033-01-31')).toEqual([
    ['Opening balance', null, 20_955_000, 1],
    ['Facility', null, 6_000_000, 0],
    ['Buy', trackingNumber((await trader.get('/transactions?type=buy')).items[0].id), -5_996_835, 0.663],
    ['Withdrawal', null, -955_000, 0],
    ['Closing balance', null, 20_003_165, 1.663],
  ]);
  expect(await balances(trader)).toMatchObject({ rial: '20003165', gold: '1.663' });
});

test("the printable page keeps the holder's name as text, and a backward period is refused", async () => {
  const trader = await server.trader({ rial: '1234567' });
  await server.services.db.updateTable('users').set({ full_name: '<b>&' }).where('id', '=', trader.id).execute();
  const page = await trader.get('/statement?from=2020-01-01&to=2040-01-01&format=html');
  expect(page).toContain('&lt;b&gt;&amp;');
  expect(page).toMatch(/Closing balance.*1,234,567/s);
  expect((await trader.send('GET', '/statement?from=2033-01-02&to=2033-01-01&format=html')).body).toMatchObject({
    code: 'invalid_request',
    field: 'to',
  });
});

test('the value chart sets net worth against money put in, which neither a trade nor a facility changes', async () => {
  await morningOf('2033-02-01');
  const trader = await server.trader({ rial: '30000000' });
  await morningOf('2033-02-02');
  await trader.post('/orders', order('buy', { grams: '1' }));
  await morningOf('2033-02-03');
  const { id } = await trader.post('/facilities', { metal: 'gold', principalRial: '6000000', termMonths: 6 });
  await (await server.operator()).post(`/operator/facilities/${id}/approve`);
  await morningOf('2033-02-04', 10_000_000, 10_000_000);
  expect(await chart(trader)).toEqual([
    ['30000000', '30000000'],
    ['29905000', '30000000'],
    ['29842015', '30000000'],
    ['31588165', '30000000'],
  ]);
});

test("metal that arrives on a day with no price is put in at the last one before it, not at today's", async () => {
  await server.passSeconds(2 * 86_400);
  const trader = await server.trader({ gold: '1' });
  await server.passSeconds(86_400);
  await server.price(10_000_000, 10_000_000);
  expect(await chart(trader)).toEqual([
    ['8950000', '8950000'],
    ['10000000', '8950000'],
  ]);
});
