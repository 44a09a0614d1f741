import { expect, test } from 'vitest';
import { form, order } from '../../../test/api.ts';
import { useServer } from '../../../test/use-server.ts';

const server = useServer();
const gold = async () => (await server.visitor.get('/prices')).items[0];
const buy = order('buy', { grams: '1' });
const highest = async () =>
  Math.max(...(await server.visitor.get('/prices/gold/candles?range=1D')).items.slice(-2).map(({ close }) => close));

test.each(['1D', '1W', '1M', '1Y'])(
  'the %s chart is oldest first, ends at the price, and stays under 400 points',
  async (range) => {
    const { items } = await server.visitor.get(`/prices/gold/candles?range=${range}`);
    expect([items.length > 200, items.length < 400, items[0].t < items[1].t, items.at(-1).close]).toEqual([
      true,
      true,
      true,
      8_950_000,
    ]);
  },
);

test('the 24 h change is on the sell price', async () => {
  await server.passSeconds(24 * 3_600 + 1);
  await server.price(9_900_000, 9_845_000);
  expect((await gold()).change24hPercent).toBe('10.00');
});

test('the mini chart says when it shows a month, for want of prices in the last day', async () => {
  const { buy, sell } = await gold();
  await server.passSeconds(2 * 24 * 3_600);
  const seen = [];
  for (let tick = 0; tick < 24; tick++) {
    await server.passSeconds(300);
    await server.price(buy, sell);
    seen.push((await gold()).sparkRange);
  }
  expect([seen[0], seen.at(-1), (await gold()).spark]).toEqual(['1M', '1D', Array(24).fill(sell)]);
});

test.each([
  ['crossed', { buy: 8_900_000, sell: 8_960_000 }],
  ['zero', { buy: 9_000_000, sell: 0 }],
  ['from the future', { buy: 9_000_000, sell: 8_960_000, at: '2199-01-01T00:00:00Z' }],
  ['out of order', { buy: 9_000_000, sell: 8_960_000, at: '2020-01-01T00:00:00Z' }],
])('a price that is %s never trades or enters a candle', async (_what, price) => {
  expect((await (await server.operator()).refused('/operator/prices', { metal: 'gold', ...price })).status).toBe(400);
  expect((await gold()).sell).toBe(8_950_000);
});

test.each([
  ['confirmed', 89_500_000],
  ['discarded', 8_950_000],
])('a tenfold price pauses the metal until another operator has %s it', async (state, sell) => {
  const [typist, checker, trader] = [
    await server.operator(),
    await server.operator(),
    await server.trader({ rial: '100000000' }),
  ];
  await server.passSeconds(3_600);
  await server.price();
  expect(await typist.post('/operator/prices', { metal: 'gold', buy: 90_000_000, sell: 89_500_000 })).toEqual({
    state: 'held',
  });
  expect([(await trader.refused('/orders', buy)).code, (await highest()) < 10_000_000]).toEqual([
    'trading_halted',
    true,
  ]);
  const url = `/operator/prices/held/${(await checker.get('/operator/prices')).held[0].id}`;
  expect((await typist.refused(url, { state })).status).toBe(403);
  await checker.post(url, { state });
  expect([(await gold()).sell, (await trader.post('/orders', buy)).status]).toEqual([sell, 'filled']);
});

test('small steps that add up to over 10% in an hour are held', async () => {
  const operator = await server.operator();
  const states = [];
  for (const sell of [9_200_000, 9_450_000, 9_700_000, 9_950_000])
    states.push((await operator.post('/operator/prices', { metal: 'gold', buy: sell + 50_000, sell })).state);
  expect(states).toEqual(['published', 'published', 'published', 'held']);
});

test('a halt of one side shows its notice and leaves the other trading', async () => {
  const [operator, trader] = [await server.operator(), await server.trader({ rial: '10000000', gold: '1' })];
  await operator.put('/operator/halts/gold.buy', { en: 'Back at noon', fa: 'تا ظهر' });
  expect(await trader.refused('/orders', buy)).toMatchObject({ code: 'trading_halted', detail: 'Back at noon' });
  expect([(await gold()).halts, (await trader.post('/orders', order('sell', { grams: '1' }))).status]).toMatchObject([
    [{ side: 'buy' }],
    'filled',
  ]);
  await operator.delete('/operator/halts/gold.buy');
  expect((await trader.post('/orders', buy)).status).toBe('filled');
});

test('trading hours close the market outside them', async () => {
  const trader = await server.trader({ rial: '10000000' });
  await server.setting('prices.tradingOpens', '۹:۰۰');
  await server.moveClock('2030-01-01T04:00:00Z');
  await server.price();
  expect((await trader.refused('/orders', buy)).detail).toBe('Trading opens at 09:00, Tehran time.');
  await server.setting('prices.tradingOpens', '00:00');
});

const importing = async (text, query = '?dryRun=true') =>
  (await server.operator()).post(`/operator/prices/import${query}`, form({ file: Buffer.from(text) }));

test('an import reports faulty rows by number, and charts the rest only when accepted', async () => {
  await server.moveClock('2033-01-20T08:00:00Z');
  const rows = [
    '01,100,110,90,100',
    '02,100,110,90,105',
    '03,1000,1100,900,1000',
    '04,100.5,110,90,100',
    '05,100,110,95,90',
    '06,100,110,-9,100',
    '07,100,110,90,102',
    '07,100,110,90,103',
    '08,1,000,110,90,100',
  ];
  const file = ['metal,date,open,high,low,close', ...rows.map((row) => `silver,2033-01-${row}`)].join('\n');
  const closes = async () =>
    (await server.visitor.get('/prices/silver/candles?range=1M')).items.map(({ close }) => close);
  const { problems } = await importing(file);
  expect(problems.map(({ row, code }) => `${row} ${code}`)).toEqual([
    '4 outlier',
    '5 not_whole',
    '6 outside_range',
    '7 not_a_number',
    '9 repeated',
    '10 extra_cells',
  ]);
  await server.setting('prices.outlierFactor', 20);
  expect((await importing(file)).problems[0]).toMatchObject({ row: 5 });
  await server.setting('prices.outlierFactor', 2);
  expect(await closes()).toEqual([]);
  await importing(file, '');
  expect(await closes()).toEqual([100, 105, 102]);
});

test.each([
  'Prices\r\n\r\n CLOSE ;Low;High;Open;Date;Metal\r\n\r\n"1,030,000";1 000 000;1.040.000;1010000;23.07.2013;Gold\r\n;;;;;\r\n',
  '\ufeffفلز\tتاريخ\tبازگشایی\tبیشترین\tکمترین\tپایانی\nطلا\t۱۳۹۲/۰۵/۰۱\t۱٬۰۱۰٬۰۰۰\t۱۰۴۰۰۰۰\t۱۰۰۰۰۰۰\t۱۰۳۰۰۰۰',
])('a file as people save it reads like a clean one (%#)', async (file) => {
  expect(await importing(file)).toMatchObject({
    problems: [],
    rows: [{ metal: 'gold', date: '2013-07-23', open: 1_010_000, high: 1_040_000, low: 1_000_000, close: 1_030_000 }],
  });
});

test('the xlsx template imports, and a file without a column says which', async () => {
  const operator = await server.operator();
  expect(
    (
      await importing(
        (
          await operator.send('GET', '/operator/prices/import/template', undefined, { 'accept-language': 'fa' })
        ).bytes,
      )
    ).rowCount,
  ).toBe(1);
  await expect(importing('metal,date,open,high,low\ngold,2020-01-01,1,1,1')).rejects.toThrow('no column named close');
  await expect(
    importing(`metal,date,open,high,low,close\n${'gold,2020-01-01,1,1,1,1\n'.repeat(200_001)}`),
  ).rejects.toThrow('200,000 rows');
});
