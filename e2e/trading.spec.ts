import { balances, order } from '../apps/server/test/api.ts';
import { confirm, expect, see, tap, test, type } from './support/fixtures.ts';

// A service worker would keep the test from standing between the page and the server.
test.use({ serviceWorkers: 'block' });

test('a price that moved is shown for another confirmation', async ({ page, openApp, say, server }) => {
  const trader = await server.trader({ rial: '10000000' });
  await openApp('/trade', trader);
  await type(page, { amount: '1' });
  await tap(page, 'review');
  await server.price(9_200_000, 9_150_000);
  for (const total of [9_045_000, 9_246_000]) {
    await expect(see(page, 'confirm-sentence')).toContainText(say.rials(total));
    await type(page, { 'confirm-pin': trader.pin });
    await tap(page, 'confirm-submit');
  }
  await expect(see(page, 'receipt-total')).toContainText(say.rials(9_246_000));
});

test('a refusal does not block the next attempt', async ({ page, openApp, server }) => {
  const trader = await server.trader({ rial: '10000000' });
  await server.visitor.post('/sandbox/vault', { metal: 'gold', freeGrams: '0' });
  await openApp('/trade', trader);
  await type(page, { amount: '1' });
  await confirm(page, trader.pin);
  await expect(see(page, 'failure')).toBeVisible();
  await server.visitor.post('/sandbox/vault', { metal: 'gold', freeGrams: '5' });
  await type(page, { 'confirm-pin': trader.pin });
  await tap(page, 'confirm-submit');
  await expect(see(page, 'receipt-total')).toBeVisible();
  expect((await balances(trader)).rial).toBe('955000');
});

for (const recovery of ['trying again', 'a restart']) {
  test(`an answer that is lost charges once, after ${recovery}`, async ({ page, openApp, say, server }) => {
    const trader = await server.trader({ rial: '30000000' });
    await page.route(`${server.url}/orders`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await openApp('/trade', trader);
    await type(page, { amount: '1' });
    await confirm(page, trader.pin);
    await expect(see(page, 'confirm-unknown')).toBeVisible();
    await (recovery === 'a restart' ? openApp('/') : tap(page, 'confirm-retry'));
    await expect(see(page, 'receipt-total')).toContainText(say.rials(9_045_000));
    expect((await balances(trader)).gold).toBe('1.000');
  });
}

test('the right edge of the chart is the newest price, in either direction of text', async ({
  page,
  openApp,
  say,
  server,
}) => {
  await openApp('/chart/gold');
  await tap(page, 'range-1Y');
  const { items } = await server.visitor.get('/prices/gold/candles?range=1Y');
  await expect(see(page, 'chart').locator('path').first()).toBeVisible();
  const box = await see(page, 'chart').boundingBox();
  const isOneOf = (candles) => new RegExp(`^(${candles.map(({ close }) => say.rials(close)).join('|')})$`);
  for (const [x, candles] of [
    [box.x + 1, items.slice(0, 3)],
    [box.x + box.width - 0.1, items.slice(-2)],
  ]) {
    await expect(async () => {
      await page.mouse.move(x, box.y + 100, { steps: 4 });
      await expect(see(page, 'chart-price')).toHaveText(isOneOf(candles), { timeout: 2_000 });
    }).toPass();
  }
});

for (const [fall, sell, least, most] of [
  ['0.01% is nearly flat', 8_999_100, 0.001, 0.01],
  ['5% takes most of the height', 8_550_000, 0.6, 1],
] as const) {
  test(`on the chart, a fall of ${fall}`, async ({ page, openApp, server }) => {
    await server.passSeconds(2 * 86_400);
    await server.price(9_050_000, 9_000_000);
    await server.passSeconds(3_600);
    await server.price(sell + 50_000, sell);
    await openApp('/chart/gold');
    await expect(async () => {
      const [chart, line] = [see(page, 'chart'), see(page, 'chart').locator('path[stroke]').first()];
      const share = (await line.evaluate((path) => path.getBBox().height)) / (await chart.boundingBox()).height;
      expect(share).toBeGreaterThan(least);
      expect(share).toBeLessThan(most);
    }).toPass();
  });
}

test('a chart with no prices says so', async ({ page, openApp, server }) => {
  await server.passSeconds(10 * 86_400);
  await openApp('/chart/gold');
  await expect(see(page, 'empty')).toBeVisible();
});

test('History filters by type, scrolls on, and opens a row', async ({ page, openApp, say, server }) => {
  const trader = await server.trader({ rial: '900000000', gold: '1' });
  await trader.post('/orders', order('sell', { grams: '1' }));
  await Promise.all(Array.from({ length: 70 }, () => trader.post('/orders', order('buy', { grams: '1' }))));
  await openApp('/history', trader);
  await expect(see(page, 'change').first()).toContainText(say.figure('0.56'));
  await expect(async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 4_000);
    await expect(see(page, 'transaction-sell')).toBeVisible({ timeout: 500 });
  }).toPass();
  await tap(page, 'filter', 'type-sell', 'apply-filter');
  await expect(see(page, 'transaction-buy')).toHaveCount(0);
  await tap(page, 'transaction-sell');
  await expect(see(page, 'tracking-number')).toBeVisible();
});

test('the first launch is Persian and right to left, and language and unit change without a restart', async ({
  page,
  server,
}) => {
  await page.goto(`${server.url}/app/more`);
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await tap(page, 'language-en', 'unit-toman', 'tab-home');
  await expect(page.locator('html')).toHaveAttribute('dir', 'ltr');
  await expect(see(page, 'buy-price-gold')).toHaveText('900,000 toman');
});
