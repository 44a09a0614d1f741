import { schemeFor, seriousFaults } from './support/axe.ts';
import { consolePages } from './support/console-tour.ts';
import { expect, test } from './support/fixtures.ts';
import { prepareTour } from './support/tour.ts';

test.describe.configure({ timeout: 900_000 });

test('axe finds nothing serious on any page of the console', async ({ openConsole, server, language }) => {
  const { trader } = await prepareTour(server);
  const faults = await seriousFaults(await openConsole('/', null), 'sign-in');
  const desk = await openConsole('/');
  await desk.emulateMedia(schemeFor(language));
  for (const address of consolePages(trader.id)) {
    await desk.goto(`${server.url}/console/${address}`);
    faults.push(...(await seriousFaults(desk, address)));
  }
  expect(faults).toEqual([]);
});
