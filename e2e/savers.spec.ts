import { readFile } from 'node:fs/promises';
import { balances } from '../apps/server/test/api.ts';
import { confirm, expect, see, tap, test, type } from './support/fixtures.ts';

test.use({ serviceWorkers: 'block' });

test('the app verifies its own proof of reserves, and notices a doctored one', async ({
  page,
  openApp,
  say,
  server,
}) => {
  const trader = await server.trader({ gold: '2.5' });
  await server.passSeconds(86_400);
  await openApp('/', trader);
  await tap(page, 'home-reserves');
  await expect(see(page, 'proof-ok')).toContainText(say.grams(2_500));
  const proof = await trader.get('/reserves/proof');
  proof.parts[0].sum += '1';
  await page.route('**/reserves/proof', (route) => route.fulfill({ json: proof }));
  await page.reload();
  await expect(see(page, 'proof-failed')).toBeVisible();
});

test('a savings plan buys, and can be paused', async ({ page, openApp, say, server }) => {
  const trader = await server.trader({ rial: '10000000' });
  await openApp('/plans', trader);
  await type(page, { amount: '10000000' });
  await confirm(page, trader.pin);
  await expect.poll(async () => (await balances(trader)).gold, { timeout: 30_000 }).toBe('1.105');
  await tap(page, 'plan-pause', 'confirm-submit');
  await expect(see(page, 'plan')).toContainText(say('Paused', 'متوقف'));
});

test('a stop-loss warns and fills, an alert fires, and both reach the inbox', async ({
  page,
  openApp,
  say,
  server,
}) => {
  const trader = await server.trader({ gold: '1' });
  await openApp('/alerts', trader);
  await type(page, { amount: '8800000' });
  await tap(page, 'submit');
  await expect(see(page, 'alert')).toBeVisible();
  await openApp('/trade?side=sell');
  await tap(page, 'type-stop');
  await expect(see(page, 'stop-warning')).toBeVisible();
  await type(page, { 'own-price': '8800000', amount: '1' });
  await confirm(page, trader.pin);
  await expect(see(page, 'cancel')).toBeVisible();
  await server.price(8_550_000, 8_500_000);
  await openApp('/notices');
  await expect(see(page, 'notice').filter({ hasText: say.rials(8_500_000) })).toHaveCount(2);
});

test('value over time, a statement and a shared receipt', async ({ page, context, openApp, say, server }) => {
  const trader = await server.trader({ rial: '10000000' });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await server.passSeconds(2 * 86_400);
  await openApp('/portfolio', trader);
  await expect(see(page, 'put-in')).toContainText(say.rials(10_000_000));
  await tap(page, 'open-statement');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'statement-page')]);
  expect(await readFile(await download.path(), 'utf8')).toContain(say.figure('10000000'));
  await tap(page, 'back', 'open-history', 'transaction-adjustment', 'share');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain(say.rials(10_000_000));
});

test('an article is read, and a consultation is booked and cancelled', async ({ page, openApp, server }) => {
  await openApp('/learn', await server.trader());
  await tap(page, 'article');
  await expect(see(page, 'article-body')).toContainText(/750|۷۵۰/);
  await tap(page, 'back', 'book');
  await page.getByRole('radio').first().click();
  await tap(page, 'submit', 'cancel', 'confirm-submit');
  await expect(page.getByRole('radio')).toHaveCount(9);
});

test('a new device gives the PIN, is told of the hold, and signs out clean', async ({ page, openApp, server }) => {
  const { phone, pin } = await server.trader({ rial: '7654321' });
  await openApp('/sign-in');
  await type(page, { phone });
  await tap(page, 'submit');
  await expect(see(page, 'sandbox-code')).toBeVisible();
  await type(page, { code: (await server.visitor.get(`/sandbox/sms/${phone}`)).code });
  await tap(page, 'submit');
  await type(page, { pin });
  await tap(page, 'submit');
  await expect(see(page, 'home-total')).toBeVisible();
  await tap(page, 'tab-more', 'more-profile');
  await expect(see(page, 'hold')).toBeVisible();
  await expect(see(page, 'device')).toHaveCount(2);
  await tap(page, 'sign-out');
  await expect(see(page, 'step-sign-in')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/7654321|"token/);
});
