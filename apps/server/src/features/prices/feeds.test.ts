import { expect, test } from 'vitest';
import { apiAt, order } from '../../../test/api.ts';
import { useMock } from '../../../test/mock-provider.ts';
import { useServer } from '../../../test/use-server.ts';

const PUSH_KEY = 'k'.repeat(32);
const source = { toman: 900_000, unit: 'تومان', frozenAt: undefined };
const seconds = () => Math.floor((source.frozenAt ?? server.services.clock.now()) / 1_000);

const feeds = useMock(({ path, query }) =>
  path === '/latest/'
    ? query.api_key === 'n' && { [query.item]: { value: String(source.toman), change: 0, timestamp: seconds() } }
    : query.key === 'b' && {
        gold: [{ symbol: 'IR_GOLD_18K', price: source.toman, time_unix: seconds(), unit: source.unit }],
        currency: [],
      },
);
const server = useServer({
  env: () => ({
    BRSAPI_KEY: 'b',
    BRSAPI_URL: feeds.url,
    NAVASAN_KEY: 'n',
    NAVASAN_URL: feeds.url,
    PRICE_PUSH_KEY: PUSH_KEY,
  }),
});
const gold = async () => (await server.visitor.get('/prices')).items[0];

async function problem(language = 'en') {
  const operator = await server.operator();
  return (await operator.send('GET', '/operator/prices', undefined, { 'accept-language': language })).body.feeds[0]
    .problem;
}

test.each([
  ['brsapi', '2030-01-05T09:00:00Z', 900_000, 9_027_000, 8_973_000],
  ['navasan', '2030-01-05T10:00:00Z', 910_000, 9_127_300, 9_072_700],
])("%s's tomans become rials, with the spread around them", async (name, instant, toman, buy, sell) => {
  source.toman = toman;
  await server.setting('prices.goldSource', name);
  await server.moveClock(instant);
  expect(await gold()).toMatchObject({ buy, sell, stale: false, marketClosed: false });
});

test('a feed that freezes in market hours goes stale, whether or not its clock moves', async () => {
  source.frozenAt = await server.now();
  await server.passSeconds(61);
  expect((await gold()).stale).toBe(true);
  source.frozenAt = undefined;
  await server.passSeconds(31 * 60);
  expect([(await gold()).stale, await problem()]).toEqual([true, 'The price has stopped changing']);
  expect(await problem('fa')).toBe('قیمت منبع مدتی است تغییر نکرده است');
});

test('a price in another unit is not guessed at', async () => {
  source.unit = 'دلار';
  await server.setting('prices.goldSource', 'brsapi');
  await server.passSeconds(61);
  expect([(await gold()).stale, await problem()]).toEqual([true, expect.stringContaining('neither rials nor tomans')]);
  expect(await problem('fa')).toBe('واحد قیمت سرویس‌دهنده «دلار» است، نه ریال یا تومان');
});

test("a feed's problem is told in the operator's language, and one stored in English alone still shows", async () => {
  await server.setting('prices.goldSymbol', 'XAU');
  await server.passSeconds(61);
  expect([await problem(), await problem('fa')]).toEqual([
    'BrsApi has no price for XAU',
    'سرویس‌دهنده برای نماد \u2066XAU\u2069 قیمتی ندارد',
  ]);
  await server.setting('prices.goldSymbol', '');

  feeds.silent = true;
  await server.passSeconds(61);
  feeds.silent = false;
  expect(await problem('fa')).toBe('ارتباط با سرویس‌دهنده برقرار نشد');
  await server.services.db.updateTable('feed_health').set({ problem_fa: null }).execute();
  expect(await problem('fa')).toBe('BrsApi gave no usable answer (TypeError)');
});

test('while the source market is shut, the dealer quotes wider, under a cap', async () => {
  Object.assign(source, { unit: 'تومان', toman: 900_000 });
  await server.setting('prices.closedCustomerCapRial', '10000000');
  await server.moveClock('2030-01-10T16:29:00Z');
  await server.moveClock('2030-01-11T09:00:00Z');
  expect(await gold()).toMatchObject({ buy: 9_090_000, sell: 8_910_000, stale: false, marketClosed: true });
  const trader = await server.trader({ rial: '100000000' });
  await trader.post('/orders', order('buy', { grams: '1' }));
  expect(await trader.refused('/orders', order('sell', { grams: '0.5' }))).toMatchObject({
    code: 'closed_market_cap',
    leftRial: '910000',
  });
});

test("the cap starts afresh at each closing, even when the other metal's price was left at an earlier one", async () => {
  await server.setting('prices.silverSource', 'navasan');
  await server.setting('prices.silverSymbol', 'silver');
  await server.price(9_027_000, 8_973_000, 'silver');
  const trader = await server.trader({ rial: '100000000' });
  for (const day of ['2030-01-12', '2030-01-13']) {
    source.toman += 1_000;
    await server.moveClock(`${day}T16:29:00Z`);
    await server.moveClock(`${day}T18:00:00Z`);
    await trader.post('/orders', order('buy', { grams: '1' }, 'silver'));
    await server.setting('prices.goldSource', 'console');
  }
  expect(await trader.refused('/orders', order('buy', { grams: '1' }, 'silver'))).toMatchObject({ leftRial: '889800' });
  await server.setting('prices.silverSource', 'console');
});

test("the dealer's own feed pushes the specification's record, with its key", async () => {
  await server.setting('prices.goldSource', 'push');
  const record = { metal: 'gold', buy: 9_010_000, sell: 8_960_000, at: server.services.clock.now() };
  expect((await apiAt(server.url, { token: 'wrong' }).refused('/feed/prices', record)).status).toBe(401);
  expect(await apiAt(server.url, { token: PUSH_KEY }).post('/feed/prices', record)).toEqual({ state: 'published' });
});
