import type { Page } from '@playwright/test';
import { order, type Sandbox } from '../apps/server/test/api.ts';
import { expect, see, tap, test } from './support/fixtures.ts';

const OLDEST_MILLIGRAMS = 777;

/** Three pages of History, with another weight in each row. */
async function busyTrader(server: Sandbox) {
  await server.setting('ledger.requestsPerMinute', 1_000);
  const trader = await server.trader({ rial: '900000000' });
  for (let bought = 0; bought < 121; bought++)
    await trader.post('/orders', order('buy', { grams: `0.${OLDEST_MILLIGRAMS - bought}` }));
  return trader;
}

const rowsOf = (page: Page) => page.getByTestId(/^transaction-/);

/** In one step, since a row's element passes to another row once it is far off screen. */
const textAtEnd = (page: Page) =>
  see(page, 'list').evaluate((list) => {
    list.scrollTo(0, list.scrollHeight);
    return [...list.querySelectorAll('[data-testid^="transaction-"]')]
      .filter((row) => row.getBoundingClientRect().top > 0 && row.getBoundingClientRect().bottom < innerHeight)
      .map((row) => row.textContent)
      .join();
  });

test('a long History is drawn in reading order, and keeps its place under a receipt', async ({
  page,
  openApp,
  say,
  server,
}) => {
  await openApp('/history', await busyTrader(server));
  await expect.poll(() => textAtEnd(page)).toContain(say.grams(OLDEST_MILLIGRAMS));
  const gaps = () =>
    rowsOf(page).evaluateAll((all) => [
      ...new Set(
        all.slice(1).map((row, above) => row.getBoundingClientRect().top - all[above].getBoundingClientRect().bottom),
      ),
    ]);
  await expect.poll(gaps).toEqual([1]);

  const oldest = rowsOf(page).filter({ hasText: say.grams(OLDEST_MILLIGRAMS) });
  await oldest.click();
  await expect(see(page, 'receipt-title')).toBeVisible();
  await tap(page, 'back');
  await expect(oldest).toBeInViewport();
  expect(await rowsOf(page).count()).toBeLessThan(40);
});

test('when the next page arrives, no row is covered, and none turns into another under the finger', async ({
  page,
  openApp,
  say,
  server,
}) => {
  const lastPage = Promise.withResolvers<void>();
  let laterPages = 0;
  await page.route(/transactions\?cursor=./, async (route) => {
    if (++laterPages > 1) await lastPage.promise;
    await route.continue();
  });
  await openApp('/history', await busyTrader(server));
  const [lastLoaded, next] = [say.grams(OLDEST_MILLIGRAMS - 21), say.grams(OLDEST_MILLIGRAMS - 12)];
  await expect.poll(() => textAtEnd(page)).toContain(lastLoaded);

  const faults = await rowsOf(page)
    .filter({ hasText: lastLoaded })
    .evaluateHandle((pressed) => {
      const [found, text] = [new Set<string>(), pressed.textContent];
      new MutationObserver(() => {
        const boxes = [...document.querySelectorAll('[data-testid^="transaction-"]')]
          .map((row) => row.getBoundingClientRect())
          .sort((one, other) => one.top - other.top);
        if (boxes.slice(1).some((box, above) => box.top < boxes[above].bottom)) found.add('covered');
        if (!pressed.isConnected || pressed.textContent !== text) found.add('replaced');
      }).observe(document.body, { subtree: true, childList: true, characterData: true, attributes: true });
      return found;
    });
  lastPage.resolve();
  await expect(rowsOf(page).filter({ hasText: next })).toBeAttached();
  await expect(rowsOf(page).filter({ hasText: next })).not.toBeInViewport();
  expect(await faults.evaluate((found) => [...found])).toEqual([]);
});
