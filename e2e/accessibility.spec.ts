import { schemeFor, seriousFaults } from './support/axe.ts';
import { expect, store, test } from './support/fixtures.ts';
import { prepareTour } from './support/tour.ts';

test.describe.configure({ timeout: 900_000 });
test.use({ serviceWorkers: 'block' });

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
