import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { formatDecimal, formatGrams, formatRial, type Language } from '@goldsilver/domain/format';
import { test as base, expect, type Page } from '@playwright/test';
import { type Sandbox, sandboxAt, type Trader } from '../../apps/server/test/api.ts';
import { createDatabase } from '../../apps/server/test/postgres.ts';
import { BUILT, spawnServer } from '../../apps/server/test/spawn-server.ts';
import { store } from './browser.ts';

export * from './browser.ts';
export { expect };

interface Fixtures {
  language: Language;
  /** Set to run on the embedded database with a moving price, as `npm start` does. */
  asStarted: Record<string, string> | undefined;
  server: Sandbox & { banner: string[] };
  /** Expected text in this run's language. */
  say: {
    (en: string, fa: string): string;
    rials(rial: number): string;
    grams(milligrams: number): string;
    figure(decimal: string): string;
  };
  openApp(screen: string, trader?: Trader): Promise<void>;
  /** In a window of its own, as a new operator. */
  openConsole(address: string, role?: string | null): Promise<Page>;
}

/** Each test has a sandbox of its own, since prices and the clock are shared by all who use one. */
export const test = base.extend<Fixtures>({
  language: ['fa', { option: true }],
  asStarted: [undefined, { option: true }],
  async server({ asStarted }, use) {
    const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'goldsilver-e2e-'));
    const postgres = asStarted ? undefined : process.env.TEST_DATABASE_URL;
    const child = await spawnServer(
      { DATA_DIR, DATABASE_URL: postgres && (await createDatabase(postgres)), ...asStarted },
      [BUILT],
    );
    try {
      const server = sandboxAt(child.url);
      if (!asStarted) {
        await server.setting('prices.staleAfterSeconds', 3_600);
        await server.price();
      }
      await use({ ...server, banner: child.banner });
      expect(await (await server.operator()).get('/operator/books/check')).toEqual({ ok: true, problems: [] });
    } finally {
      await child.stop('SIGKILL');
      await rm(DATA_DIR, { recursive: true, force: true });
    }
  },
  async say({ language }, use) {
    const figures = {
      rials: (rial: number) => formatRial(BigInt(rial), language),
      grams: (milligrams: number) => formatGrams(BigInt(milligrams), language),
      figure: (decimal: string) => formatDecimal(decimal, language),
    };
    await use(Object.assign((en: string, fa: string) => ({ en, fa })[language], figures));
  },
  async openApp({ page, server, language }, use) {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await store(page, 'preferences', { language });
    await use(async (screen, trader) => {
      if (trader) await store(page, 'session', { token: trader.token });
      await page.goto(`${server.url}/app${screen}`);
    });
    expect(errors).toEqual([]);
  },
  async openConsole({ browser, server, language }, use) {
    const [errors, pages]: [Error[], Page[]] = [[], []];
    await use(async (address, role = 'admin') => {
      const page = await (await browser.newContext({ viewport: { width: 1_366, height: 850 } })).newPage();
      pages.push(page.on('pageerror', (error) => errors.push(error)));
      await store(page, 'operator', { language, token: role ? (await server.operator(role)).token : undefined });
      await page.goto(`${server.url}/console${address}`);
      return page;
    });
    for (const page of pages) await page.context().close();
    expect(errors).toEqual([]);
  },
});
