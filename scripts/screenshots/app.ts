import { appWalks } from '../../e2e/support/app-tour.ts';
import { see, store } from '../../e2e/support/browser.ts';
import { layoutFaults } from '../../e2e/support/layout-faults.ts';
import { openAlbum, type Shoot } from './album.ts';

/** `large` is 200% text, and `rich` has thirteen-digit totals. A walk's name, as in `fa-light-390-newcomer`, takes it alone. */
export const appLooks = [
  'fa-light-390',
  'en-light-390',
  'fa-dark-320-rich',
  'fa-light-320-large-rich',
  'en-dark-320-large-rich',
];

const SETTLE_MS = 400;
const MOST_FOLDS = 4;

/** Scrolls the topmost screen or sheet by nearly its height. False when it is at its end. */
function scrollOn(): boolean {
  const within = document.querySelector('[data-testid="sheet"]') ?? document;
  const scroller = [...within.querySelectorAll('div')].find(
    (div) => getComputedStyle(div).overflowY === 'auto' && div.scrollHeight - div.scrollTop - div.clientHeight > 24,
  );
  if (scroller) scroller.scrollTop += scroller.clientHeight - 24;
  return Boolean(scroller);
}

export async function photographApp({ look, language, colorScheme, browser, server }: Shoot): Promise<void> {
  const narrow = look.includes('320');
  const album = narrow ? openAlbum(look, 18, 6) : openAlbum(look, 10, 5);
  const named = Object.entries(appWalks).filter(([name]) => look.includes(name));
  for (const [, walk] of named.length > 0 ? named : Object.entries(appWalks)) {
    const page = await browser.newPage({
      colorScheme,
      serviceWorkers: 'block',
      viewport: narrow ? { width: 320, height: 640 } : { width: 390, height: 800 },
    });
    await store(page, 'preferences', { language, textScale: look.includes('large') ? 2 : 1 });
    async function stop(name: string): Promise<void> {
      await page.waitForTimeout(SETTLE_MS);
      if (!name.startsWith('load')) await see(page, 'loading').first().waitFor({ state: 'hidden' });
      for (const fault of await page.evaluate(layoutFaults)) console.warn(`${look}, ${name}: ${fault}`);
      await album.add(page, name);
      for (let fold = 2; fold <= MOST_FOLDS && (await page.evaluate(scrollOn)); fold++)
        await album.add(page, `${name}-${fold}`);
    }
    await walk({ page, server, scale: look.includes('rich') ? 1_000 : 1, stop });
    await page.close();
  }
  await album.close();
}
