import AxeBuilder from '@axe-core/playwright';
import { schemeFor, seriousFaults } from './support/axe.ts';
import { openDialog, prepareConsoleTour } from './support/console-tour.ts';
import { expect, tap, test } from './support/fixtures.ts';

test.describe.configure({ timeout: 900_000 });

async function withoutTestId(page, name) {
  const controls = page.locator(':is(a, button, input, select, textarea):not([data-testid])').filter({ visible: true });
  const found = await controls.evaluateAll((all) => all.map(({ outerHTML }) => outerHTML.slice(0, 160)));
  return found.map((html) => `${name}: no test id ${html}`);
}

// The page behind it has been checked already.
async function dialogFaults(page, name) {
  const { violations } = await new AxeBuilder({ page }).include('[role="dialog"]').setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${name}: ${id} ${nodes[0].html.slice(0, 160)}`);
}

test('on every page and dialog of the console, axe finds nothing serious and each control has a test id', async ({
  openConsole,
  server,
  language,
}) => {
  const stops = await prepareConsoleTour(server);
  const door = await openConsole('/', null);
  const faults = [await seriousFaults(door, 'sign-in'), await withoutTestId(door, 'sign-in')];
  const desk = await openConsole('/');
  await desk.emulateMedia(schemeFor(language));
  for (const [address, ...dialogs] of stops) {
    await desk.goto(`${server.url}/console/${address}`);
    faults.push(await seriousFaults(desk, address), await withoutTestId(desk, address));
    for (const dialog of dialogs) {
      await openDialog(desk, dialog);
      faults.push(await dialogFaults(desk, `${address} ${dialog}`), await withoutTestId(desk, `${address} ${dialog}`));
      await tap(desk, 'close-dialog');
    }
  }
  expect(faults.flat()).toEqual([]);
});
