// Photographs every screen into .cache/screenshots, with contact sheets for each look.
// Arguments name the looks, such as `fa-light-390`, `en-dark-320-large`, `fa-light-390-offline` or `console-fa-light`.
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { type Browser, chromium } from '@playwright/test';
import pMap from 'p-map';
import { sandboxAt } from '../apps/server/test/api.ts';
import { BUILT, spawnServer } from '../apps/server/test/spawn-server.ts';
import { chromiumOptions } from '../e2e/support/chromium.ts';
import { build, product } from './build-steps.ts';
import { folder } from './screenshots/album.ts';
import { appLooks, photographApp } from './screenshots/app.ts';
import { consoleLooks, photographConsole } from './screenshots/console.ts';

const LOOKS_AT_ONCE = 3;

async function photograph(browser: Browser, look: string): Promise<void> {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'goldsilver-screenshots-'));
  const child = await spawnServer({ DATA_DIR }, [BUILT]);
  try {
    await (look.startsWith('console') ? photographConsole : photographApp)({
      look,
      language: look.includes('en-') ? 'en' : 'fa',
      colorScheme: look.includes('dark') ? 'dark' : 'light',
      browser,
      server: sandboxAt(child.url),
    });
  } finally {
    await child.stop();
    rmSync(DATA_DIR, { recursive: true });
  }
}

await build(...product);
mkdirSync(folder, { recursive: true });
const looks = process.argv.length > 2 ? process.argv.slice(2) : [...appLooks, ...consoleLooks];
const browser = await chromium.launch(chromiumOptions());
try {
  await pMap(looks, (look) => photograph(browser, look), { concurrency: LOOKS_AT_ONCE, stopOnError: false });
  console.log(`Written to ${folder}`);
} finally {
  await browser.close();
}
