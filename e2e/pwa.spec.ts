import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { chromium, type Page } from '@playwright/test';
import Fastify from 'fastify';
import sharp from 'sharp';
import { webBuilds } from '../apps/server/src/cli/web-builds.ts';
import { writeServiceWorker } from '../scripts/finish-web-build.ts';
import { chromiumOptions } from './support/chromium.ts';
import { expect, see, store, tap, test } from './support/fixtures.ts';

const installed = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** From the next visit on, the page stays as it is while the app's script is on its way. */
async function holdScript(page: Page) {
  const tools = await page.context().newCDPSession(page);
  await tools.send('Network.enable');
  await tools.send('Network.setBlockedURLs', { urls: ['*/entry-*.js'] });
}

test('Chromium finds the app installable, and it has what iOS and a masked icon need', async ({ server }) => {
  // A private window, which is what a test is given, can install nothing.
  const profile = await chromium.launchPersistentContext('', chromiumOptions());
  try {
    const page = await profile.newPage();
    await page.goto(`${server.url}/app/`);
    await installed(page);
    const tools = await profile.newCDPSession(page);
    expect(await tools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
    const { errors, data = '', url } = await tools.send('Page.getAppManifest');
    expect(errors).toEqual([]);

    const picture = async (src: string | null) => sharp(await (await fetch(new URL(src ?? '', url))).arrayBuffer());
    await expect(page.locator('meta[name="apple-mobile-web-app-capable"]')).toHaveAttribute('content', 'yes');
    await expect(page.locator('meta[name="apple-mobile-web-app-title"]')).toHaveAttribute('content', 'طلا و نقره');
    const touchIcon = await picture(await page.locator('link[rel="apple-touch-icon"]').getAttribute('href'));
    expect((await touchIcon.metadata()).width).toBeGreaterThanOrEqual(180);
    expect((await touchIcon.stats()).isOpaque).toBe(true);

    // A mask may cut all but a circle of four fifths of the side, so only the ground may lie outside that.
    const maskable = await picture(JSON.parse(data).icons.find(({ purpose = '' }) => purpose === 'maskable').src);
    const pixels = await maskable.resize(100).ensureAlpha().raw().toBuffer();
    const outside = [...Array(10_000).keys()].filter((at) => Math.hypot((at % 100) - 50, at / 100 - 50) > 40);
    expect([...new Set(outside.map((at) => pixels.readUInt32BE(at * 4).toString(16)))]).toEqual(['16202eff']);

    await page.goto(`${server.url}/health/live`);
    expect((await tools.send('Page.getInstallabilityErrors')).installabilityErrors).not.toEqual([]);
  } finally {
    await profile.close();
  }
});

test('the page itself carries the prices, and only while they are current', async ({ browser, server }) => {
  const page = await browser.newPage({ javaScriptEnabled: false });
  const response = await page.goto(`${server.url}/app/`);
  expect(response?.headers()['cache-control']).toBe('no-store');
  await expect(see(page, 'first-price-gold')).toContainText(/۹٬۰۰۰٬۰۰۰ ریال.*۸٬۹۵۰٬۰۰۰ ریال/);

  const [{ at }] = (await server.visitor.get('/prices')).items;
  await server.moveClock(new Date(Date.parse(at) + 3_590_000).toISOString());
  await page.reload();
  await expect(page.getByTestId('first-price-gold')).toBeAttached();
  await expect(page.getByTestId('first-price-gold')).toBeHidden();

  await server.moveClock(new Date(Date.parse(at) + 7_200_000).toISOString());
  await page.reload();
  await expect(page.getByTestId('first-price-gold')).not.toBeAttached();
  await page.close();
});

test("the app opens on the page's prices, without waiting for them again", async ({ page, openApp, say }) => {
  await page.route('**/prices', (route) => route.abort());
  await openApp('/');
  await expect(see(page, 'buy-price-gold')).toHaveText(say.rials(9_000_000));
  await expect(page.getByTestId('first-price-gold')).not.toBeAttached();
});

test("the page's prices are as large as the customer has chosen", async ({ page, server, language }) => {
  await store(page, 'preferences', { language, textScale: 2 });
  await page.route('**/entry-*.js', (route) => route.abort());
  await page.goto(`${server.url}/app/`);
  await expect(see(page, 'first-price-gold').locator('b').first()).toHaveCSS('font-size', '34px');

  await page.unrouteAll();
  await page.reload();
  await expect(see(page, 'buy-price-gold')).toHaveCSS('font-size', '34px');
});

test('a return shows the price of the moment, and an offline start marks the last one', async ({
  page,
  context,
  openApp,
  say,
  server,
}) => {
  await openApp('/');
  await installed(page);
  await page.waitForFunction(() => localStorage.REACT_QUERY_OFFLINE_CACHE?.includes('/prices'));
  await holdScript(page);
  await openApp('/');
  await server.price(9_100_000, 9_050_000);
  await openApp('/');
  await expect(see(page, 'first-price-gold')).toContainText(say.rials(9_100_000));

  await context.setOffline(true);
  await openApp('/');
  await expect(page.getByRole('heading')).toHaveText([say('Gold & Silver', 'طلا و نقره')]);

  const restarted = await context.newPage();
  // Chromium 150's emulation fails a new page's requests, but tells the page that it is online.
  await restarted.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await restarted.goto(`${server.url}/app/`);
  await expect(see(restarted, 'buy-price-gold')).toHaveText(say.rials(9_000_000));
  await expect(see(restarted, 'not-live-gold')).toContainText(say('Offline', 'آفلاین'));
  await expect
    .poll(() => restarted.evaluate(() => [...document.fonts].map(({ status }) => status)))
    .toEqual(['loaded', 'loaded']);
});

test('a new release reaches an installed copy, but never in the middle of a form', async ({ page, context }) => {
  const root = await mkdtemp(path.join(tmpdir(), 'goldsilver-release-'));
  await cp(webBuilds.app, root, { recursive: true });
  const host = Fastify({ forceCloseConnections: true });
  host.register(fastifyStatic, { root, prefix: '/app' });
  host.get('/elsewhere', () => 'Outside the app');

  const turn = (value: string) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  /** Gives the script that it replaced, once the copy has been brought back and has fetched the release. */
  async function publish(release: number) {
    const html = await readFile(path.join(root, 'index.html'), 'utf8');
    const [old = ''] = /_expo\S+entry-\w+\.js/.exec(html) ?? [];
    const next = old.replace(/entry-\w+/, `entry-${release}`);
    await writeFile(path.join(root, next), `window.release ??= ${release};${await readFile(path.join(root, old))}`);
    await rm(path.join(root, old));
    await writeFile(path.join(root, 'index.html'), html.replace(old, next));
    await writeServiceWorker(root);
    await expect(async () => {
      await turn('visible');
      expect(await page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state)).toBe('installed');
    }).toPass();
    return `/app/${old}`;
  }

  try {
    await page.goto(`${await host.listen({ host: '127.0.0.1', port: 0 })}/app/`);
    await installed(page);
    await tap(page, 'step-sign-in');
    await see(page, 'phone').fill('۰۹۱۲');
    const oldScript = await publish(2);
    await turn('hidden');
    await turn('visible');
    expect(await page.evaluate(async (file) => (await fetch(file, { cache: 'no-store' })).status, oldScript)).toBe(200);
    await expect(see(page, 'phone')).toHaveValue('۰۹۱۲');
    await tap(page, 'back');
    await expect(page).not.toHaveURL(/sign-in/);
    expect(await page.evaluate('window.release')).toBeUndefined();

    await context.setOffline(true);
    await expect(see(page, 'offline')).toBeVisible();
    await turn('hidden');
    await page.waitForFunction(() => Reflect.get(window, 'release') === 2);
    await expect(see(page, 'step-sign-in')).toBeVisible();

    await context.setOffline(false);
    await publish(3);
    // Closed and opened again. After a mere reload, the browser decides how soon the old worker gives way.
    await page.goto(`${host.listeningOrigin}/elsewhere`);
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.getRegistration('/app/'))?.waiting))
      .toBeNull();
    await page.goto(`${host.listeningOrigin}/app/`);
    await page.waitForFunction(() => Reflect.get(window, 'release') === 3);
  } finally {
    await host.close();
    await rm(root, { recursive: true });
  }
});

test('a release that takes over late waits until the form is left', async ({ page, openApp }) => {
  await openApp('/');
  await installed(page);
  await tap(page, 'step-sign-in');
  await see(page, 'phone').fill('۰۹۱۲');
  const reloadsAtOnce = await page.evaluate(() => {
    let reloads = false;
    navigation.addEventListener('navigate', () => {
      reloads = true;
    });
    navigator.serviceWorker.dispatchEvent(new Event('controllerchange'));
    return reloads;
  });
  expect(reloadsAtOnce).toBe(false);
  await expect(see(page, 'phone')).toHaveValue('۰۹۱۲');

  await Promise.all([page.waitForEvent('load'), tap(page, 'back')]);
  await expect(see(page, 'step-sign-in')).toBeVisible();
});
