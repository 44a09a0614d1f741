import { store } from '../../e2e/support/browser.ts';
import { consolePages } from '../../e2e/support/console-tour.ts';
import { prepareTour } from '../../e2e/support/tour.ts';
import { openAlbum, type Shoot, visit } from './album.ts';

export const consoleLooks = ['console-fa-light', 'console-en-dark'];

export async function photographConsole({ look, language, colorScheme, browser, server }: Shoot): Promise<void> {
  const { trader } = await prepareTour(server);
  const page = await browser.newPage({ colorScheme, viewport: { width: 1_280, height: 860 } });
  await store(page, 'operator', { language, token: (await server.operator()).token });
  const album = openAlbum(look, 4, 2);
  for (const address of consolePages(trader.id)) {
    await visit(page, `${server.url}/console/${address}`);
    await album.add(page, address);
  }
  await Promise.all([album.close(), page.close()]);
}
