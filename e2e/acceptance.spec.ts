import { address, balances, order, sampleBar } from '../apps/server/test/api.ts';
import { confirm, expect, see, tap, test, type } from './support/fixtures.ts';

test('1. a visitor sees prices and charts, with no sign-in', async ({ page, openApp, say, server }) => {
  await openApp('/');
  await expect(see(page, 'buy-price-gold')).toHaveText(say.rials(9_000_000));
  await expect(see(page, 'spark-silver')).toBeVisible();
  await server.price(9_100_000, 9_050_000);
  await expect(see(page, 'buy-price-gold')).toHaveText(say.rials(9_100_000));
  await tap(page, 'open-chart-silver', 'range-1Y');
  await expect(see(page, 'chart').locator('path').first()).toBeVisible();
  await expect(see(page, 'phone')).toHaveCount(0);
});

test('2. trading is locked while verification is pending', async ({ page, openApp, say, server }) => {
  const trader = await server.trader({ kyc: 'pending', rial: '10000000' });
  await openApp('/', trader);
  await tap(page, 'buy-gold');
  await type(page, { amount: '1' });
  await expect(see(page, 'step-pending')).toContainText(say('Verification pending', 'در حال بررسی'));
  await expect(see(page, 'review')).toBeDisabled();
  expect((await trader.get('/orders')).items).toEqual([]);
});

test('3. a market buy of 1 g', async ({ page, openApp, say, server }) => {
  const trader = await server.trader({ rial: '10000000' });
  await openApp('/', trader);
  await tap(page, 'buy-gold');
  await type(page, { amount: '2' });
  await expect(see(page, 'amount-error')).toBeVisible();
  await expect(see(page, 'review')).toBeDisabled();
  await type(page, { amount: say('1', '۱') });
  await expect(see(page, 'trade-commission')).toContainText(say.rials(45_000));
  await confirm(page, trader.pin);
  await expect(see(page, 'receipt-commission')).toContainText(say.rials(45_000));
  await tap(page, 'see-portfolio');
  await expect(see(page, 'wallet-balance')).toHaveText(say.rials(955_000));
  await expect(see(page, 'gold-grams')).toHaveText(say.grams(1_000));
});

test('4. a limit sell locks a gram until it is cancelled', async ({ page, openApp, say, server }) => {
  const trader = await server.trader({ gold: '2' });
  await openApp('/trade', trader);
  await tap(page, 'side-sell', 'type-limit');
  await type(page, { 'own-price': '9500000', amount: '1' });
  await confirm(page, trader.pin);
  await expect(see(page, 'receipt-title')).toHaveText(say('Open', 'باز'));
  await tap(page, 'back', 'tab-portfolio');
  await expect(see(page, 'gold-locked')).toContainText(say.grams(1_000));
  await expect(see(page, 'gold-available')).toContainText(say.grams(1_000));
  await tap(page, 'portfolio-orders', 'order', 'cancel', 'confirm-submit');
  await expect(see(page, 'receipt-title')).toHaveText(say('Cancelled', 'لغو شد'));
  await tap(page, 'see-portfolio');
  await expect(see(page, 'gold-grams')).toHaveText(say.grams(2_000));
  await expect(see(page, 'gold-locked')).toHaveCount(0);
});

test('5. profit and loss', async ({ page, openApp, say, server }) => {
  const trader = await server.trader({ rial: '10000000' });
  await trader.post('/orders', order('buy', { grams: '1' }));
  await server.price(9_950_000, 9_900_000);
  await openApp('/portfolio', trader);
  await expect(see(page, 'gold-profit')).toContainText(`+${say.figure('900000')}`);
  await expect(see(page, 'gold-profit-percent')).toContainText(`+${say.figure('10.00')}`);
  await expect(see(page, 'gold-net')).toContainText(`+${say.figure('855000')}`);
});

test("6. a withdrawal is queued for the next cycle, and is in its card's history", async ({
  page,
  openApp,
  say,
  server,
}) => {
  const trader = await server.trader({ rial: '1000000' });
  await server.moveClock('2032-01-29T16:30:00Z');
  await openApp('/portfolio', trader);
  await tap(page, 'withdraw');
  await type(page, { amount: '500,000' });
  await confirm(page, trader.pin);
  await expect(see(page, 'cycle')).toContainText(say('31 Jan 2032, 03:45', '۱۱ بهمن ۱۴۱۰، ساعت ۰۳:۴۵'));
  await openApp('/cards');
  await tap(page, 'card');
  await expect(see(page, 'transaction-withdraw')).toContainText(say.rials(500_000));
});

test('7. delivery of gold needs half a gram', async ({ page, openApp, say, server }) => {
  await openApp('/delivery', await server.trader({ gold: '0.4', rial: '2000000' }));
  await type(page, { amount: '0.4' });
  await expect(see(page, 'amount-error')).toContainText(say.grams(500));
  await expect(see(page, 'review')).toBeDisabled();
});

test('8. a facility has six equal instalments and no interest line', async ({ page, openApp, say, server }) => {
  const trader = await server.trader({ rial: '20000000' });
  const six = Array(6).fill(say.rials(1_000_000));
  await openApp('/facility', trader);
  await type(page, { amount: '6000000' });
  await tap(page, 'term-6');
  await expect(see(page, 'instalment')).toHaveText(six);
  await confirm(page, trader.pin);
  await expect(see(page, 'receipt-title')).toBeVisible();
  await expect(see(page, 'instalment')).toHaveText(six);
  await expect(page.locator('body')).not.toContainText(/interest|سود|بهره/i);
});

test('9. at 21:00 chat is closed and takes a message, and calling is disabled', async ({
  page,
  openApp,
  say,
  server,
}) => {
  await page.clock.setFixedTime('2027-06-01T17:30:00Z');
  await openApp('/support', await server.trader());
  await expect(see(page, 'chat-closed')).toContainText(say('closed, opens at 8:00', 'ساعت ۸:۰۰ باز می‌شود'));
  await expect(see(page, 'call')).toBeDisabled();
  await type(page, { 'chat-text': 'Sample message' });
  await tap(page, 'send');
  await expect(see(page, 'message')).toContainText('Sample message');
});

test('10. offline, the last price is marked and Confirm is disabled, even after a restart', async ({
  page,
  context,
  openApp,
  say,
  server,
}) => {
  await openApp('/', await server.trader({ rial: '10000000' }));
  await expect(see(page, 'home-total')).toBeVisible();
  await page.waitForFunction(
    () => navigator.serviceWorker.controller && localStorage.REACT_QUERY_OFFLINE_CACHE?.includes('/portfolio'),
  );
  await context.setOffline(true);
  await tap(page, 'tab-trade');
  await type(page, { amount: '1' });
  await expect(see(page, 'not-live')).toContainText(say('Offline', 'آفلاین'));
  await expect(see(page, 'review')).toBeDisabled();
  await openApp('/portfolio');
  await expect(see(page, 'total')).toHaveText(say.rials(10_000_000));
  await tap(page, 'tab-trade');
  await expect(see(page, 'trade-price')).toContainText(say.rials(9_000_000));
});

test('11. checking out a 1 g bar from the wallet', async ({ page, openApp, say, server }) => {
  const trader = await server.trader({ rial: '20000000' });
  await openApp('/store', trader);
  await tap(page, 'product', 'add-to-cart', 'check-out');
  await type(page, address);
  await confirm(page, trader.pin);
  await expect(see(page, 'receipt-title')).toHaveText(say('Paid', 'پرداخت‌شده'));
  expect([(await balances(trader)).rial, (await sampleBar(server)).stock]).toEqual(['7560000', 19]);
});
