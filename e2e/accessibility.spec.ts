import AxeBuilder from '@axe-core/playwright';
import { expect, see, store, test } from './support/fixtures.ts';
import { consolePages, prepareTour } from './support/tour.ts';

test.describe.configure({ timeout: 900_000 });
test.use({ serviceWorkers: 'block' });

async function seriousFaults(page, name) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(see(page, 'loading').or(page.locator('.mantine-Skeleton-root'))).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return serious.map(({ id, nodes }) => `${name}: ${id} ${nodes[0].html.slice(0, 160)}`);
}

// Persian is checked in the light theme, and English in the dark.
const schemeFor = (language) => ({ colorScheme: language === 'fa' ? 'light' : 'dark' });

test('axe finds nothing serious on any screen of the app', async ({ page, openApp, server, language }) => {
  const { trader, screens } = await prepareTour(server);
  await page.emulateMedia(schemeFor(language));
  await openApp('/sign-in');
  const faults = await seriousFaults(page, 'sign-in');
  await page.evaluate(() => localStorage.removeItem('session'));
  await store(page, 'session', { token: trader.token });
  for (const screen of screens) {
    await openApp(`/${screen}`);
    faults.push(...(await seriousFaults(page, screen)));
  }
  expect(faults).toEqual([]);
});

test('axe finds nothing serious on any page of the console', async ({ openConsole, server, language }) => {
  const { trader } = await prepareTour(server);
  const faults = await seriousFaults(await openConsole('/', null), 'sign-in');
  const desk = await openConsole('/');
  await desk.emulateMedia(schemeFor(language));
  for (const address of [...consolePages, `customers/${trader.id}`, `chat?customer=${trader.id}`]) {
    await desk.goto(`${server.url}/console/${address}`);
    faults.push(...(await seriousFaults(desk, address)));
  }
  expect(faults).toEqual([]);
});
