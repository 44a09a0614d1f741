// Photographs every screen into .cache/screenshots, with a contact sheet for each look.
// Arguments name the looks, such as `fa-light-390`, `en-dark-320-large`, `fa-light-390-offline` or `console-fa-light`.
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { sandboxAt } from '../apps/server/test/api.ts';
import { BUILT, spawnServer } from '../apps/server/test/spawn-server.ts';
import { store } from '../e2e/support/browser.ts';
import { chromiumOptions } from '../e2e/support/chromium.ts';
import { consolePages, prepareTour } from '../e2e/support/tour.ts';
import { build, product } from './build-steps.ts';
import { root } from './run.ts';

const looks =
  process.argv.length > 2
    ? process.argv.slice(2)
    : [
        'fa-light-390',
        'en-dark-390',
        'fa-dark-320-large',
        'en-light-320-rich',
        'fa-light-390-offline',
        'console-fa-light',
        'console-en-dark',
      ];
const folder = path.join(root, '.cache/screenshots');
const SETTLE_MS = 500;

/** A phone's text setting scales type but not layout, which a browser's zoom does not imitate. */
function doubleText(): void {
  const texts = [...document.querySelectorAll<HTMLElement>('[dir][style*="font-size"]')];
  for (const { style, role, parentElement } of texts) {
    const factor =
      parentElement?.role === 'tab' ? 1.1 : role === 'heading' || Number.parseFloat(style.fontSize) > 30 ? 1.4 : 2;
    for (const property of ['fontSize', 'lineHeight'] as const)
      style[property] = `${Number.parseFloat(style[property]) * factor}px`;
  }
}

async function photograph(
  page: Page,
  look: string,
  base: string,
  addresses: string[],
  perSheet: number,
  across: number,
): Promise<void> {
  const shots: Buffer[] = [];
  for (const address of addresses) {
    await page.goto(base + address);
    await page.getByRole('heading').first().waitFor();
    await page.waitForTimeout(SETTLE_MS);
    if (look.includes('large')) await page.evaluate(doubleText);
    shots.push(
      await page.screenshot({
        path: path.join(folder, look, `${address.replace(/[\da-f-]{36}/, 'one').replace(/\W/g, '-') || 'home'}.png`),
      }),
    );
  }
  for (let first = 0; first < shots.length; first += perSheet) {
    await sharp(shots.slice(first, first + perSheet), { join: { across, shim: 10 } })
      .png()
      .toFile(path.join(folder, `${look}-${first / perSheet + 1}.png`));
  }
}

await build(...product);
mkdirSync(folder, { recursive: true });
const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'goldsilver-screenshots-'));
const [child, browser] = await Promise.all([spawnServer({ DATA_DIR }, [BUILT]), chromium.launch(chromiumOptions())]);
try {
  const server = sandboxAt(child.url);
  const tours = { usual: await prepareTour(server), rich: await prepareTour(server, 1_000) };
  await Promise.all(
    looks.map(async (look) => {
      const [language, colorScheme, isConsole] = [
        look.includes('en-') ? 'en' : 'fa',
        look.includes('dark') ? 'dark' : 'light',
        look.startsWith('console'),
      ] as const;
      const { trader, screens } = look.includes('rich') ? tours.rich : tours.usual;
      const page = await browser.newPage({
        colorScheme,
        viewport: isConsole ? { width: 1_280, height: 860 } : { width: look.includes('320') ? 320 : 390, height: 800 },
      });
      if (isConsole) {
        await store(page, 'operator', { language, token: (await server.operator()).token });
        return photograph(
          page,
          look,
          `${server.url}/console/`,
          [...consolePages, `customers/${trader.id}`, `chat?customer=${trader.id}`],
          4,
          2,
        );
      }
      await store(page, 'preferences', { language });
      await store(page, 'session', { token: trader.token });
      await store(page, 'cart', { items: { [screens.at(-1)?.split('/')[1] ?? '']: 1 } });
      if (look.includes('offline')) {
        await page.goto(`${server.url}/app/`);
        await page.waitForFunction(
          () => navigator.serviceWorker.controller && localStorage.REACT_QUERY_OFFLINE_CACHE?.includes('/portfolio'),
        );
        await page.context().setOffline(true);
      }
      await photograph(page, look, `${server.url}/app/`, screens, 10, 5);
    }),
  );
  console.log(`Written to ${folder}`);
} finally {
  await Promise.all([browser.close(), child.stop()]);
  rmSync(DATA_DIR, { recursive: true });
}
