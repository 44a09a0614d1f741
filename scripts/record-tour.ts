// Records the starter video of the Learn section from the sandbox. It needs Chromium and ffmpeg.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { sandboxAt } from '../apps/server/test/api.ts';
import { BUILT, spawnServer } from '../apps/server/test/spawn-server.ts';
import { store } from '../e2e/support/browser.ts';
import { chromiumOptions } from '../e2e/support/chromium.ts';
import { build, product } from './build-steps.ts';
import { root } from './run.ts';

await build(...product);
const folder = mkdtempSync(path.join(tmpdir(), 'goldsilver-tour-'));
const [child, browser] = await Promise.all([
  spawnServer({ DATA_DIR: path.join(folder, 'data') }, [BUILT]),
  chromium.launch(chromiumOptions()),
]);
try {
  const trader = await sandboxAt(child.url).trader({ rial: '900000000' });
  const page = await browser.newPage({ viewport: { width: 390, height: 720 } });
  const captions = await browser.newPage({ viewport: { width: 390, height: 800 } });
  let frames = 0;
  const frame = async (persian: string, english: string): Promise<void> => {
    await page.waitForTimeout(800);
    const picture = (await page.screenshot()).toString('base64');
    await captions.setContent(`<style>@font-face{font-family:V;src:url(${child.url}/app/fonts/Vazirmatn-Bold.woff2)}</style>
      <body style="margin:0;background:#16202e;color:#fff;font:18px/2 V;text-align:center;overflow:hidden">
      <div dir="rtl">${persian}</div><div style="height:44px">${english}</div><img src="data:image/png;base64,${picture}">`);
    await captions.evaluate(() => document.fonts.ready);
    await captions.screenshot({ path: path.join(folder, `${++frames}.png`) });
  };
  await captions.goto(`${child.url}/health`);
  await store(page, 'session', { token: trader.token });
  await page.goto(`${child.url}/app/`);
  await frame('خرید را بزنید', 'Choose Buy');
  await page.getByTestId('buy-gold').click();
  await page.getByTestId('amount').fill('1');
  await frame('مقدار را وارد کنید', 'Type an amount');
  await page.getByTestId('review').click();
  await page.getByTestId('confirm-pin').fill(trader.pin);
  await frame('با رمز تأیید کنید', 'Confirm with your PIN');
  await page.getByTestId('confirm-submit').click();
  await frame('رسید خرید شما', 'Your receipt');
  await page.getByTestId('see-portfolio').click();
  await frame('طلای شما در بخش دارایی است', 'Your gold is in the Portfolio');
  const options = '-y -loglevel error -framerate 1/3 -i %d.png -r 5 -crf 30 -pix_fmt yuv420p -movflags +faststart';
  execFileSync('ffmpeg', [...options.split(' '), path.join(root, 'apps/server/assets/tour.mp4')], { cwd: folder });
} finally {
  await Promise.all([browser.close(), child.stop()]);
  rmSync(folder, { recursive: true });
}
