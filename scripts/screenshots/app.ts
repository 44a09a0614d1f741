import { store } from '../../e2e/support/browser.ts';
import { prepareTour } from '../../e2e/support/tour.ts';
import { openAlbum, type Shoot, visit } from './album.ts';

export const appLooks = [
  'fa-light-390',
  'en-dark-390',
  'fa-dark-320-large',
  'en-light-320-rich',
  'fa-light-390-offline',
];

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

export async function photographApp({ look, language, colorScheme, browser, server }: Shoot): Promise<void> {
  const { trader, screens } = await prepareTour(server, look.includes('rich') ? 1_000 : 1);
  const page = await browser.newPage({
    colorScheme,
    viewport: { width: look.includes('320') ? 320 : 390, height: 800 },
  });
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
  const album = openAlbum(look, 10, 5);
  for (const screen of screens) {
    await visit(page, `${server.url}/app/${screen}`);
    if (look.includes('large')) await page.evaluate(doubleText);
    await album.add(page, screen);
  }
  await Promise.all([album.close(), page.close()]);
}
