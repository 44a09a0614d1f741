import { appWalks } from './support/app-tour.ts';
import { schemeFor, seriousFaults } from './support/axe.ts';
import { expect, store, test } from './support/fixtures.ts';
import { layoutFaults } from './support/layout-faults.ts';

test.describe.configure({ timeout: 900_000 });
test.use({ serviceWorkers: 'block', viewport: { width: 320, height: 640 } });

/** Runs in the page. A control is whatever takes the focus, other than a region that scrolls. */
function controlFaults() {
  return [...document.querySelectorAll('button, a, input, textarea, [tabindex="0"]')]
    .filter((control) => control.clientHeight > 0 && control.role !== 'dialog' && !control.closest('[role="img"]'))
    .filter((control) => control.matches('textarea') || getComputedStyle(control).overflowY !== 'auto')
    .flatMap((control) =>
      Object.entries({
        name: control.ariaLabel || control.textContent,
        role: control.role || control.matches('button, a, input, textarea'),
        'test id': control.getAttribute('data-testid'),
      }).flatMap(([what, has]) => (has ? [] : [`no ${what} on ${control.outerHTML.slice(0, 160)}`])),
    );
}

for (const [name, walk] of Object.entries(appWalks)) {
  test(`at 200% text on a narrow phone, the app is accessible and nothing is cut: ${name}`, async ({
    page,
    server,
    language,
  }) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    await page.emulateMedia(schemeFor(language));
    await store(page, 'preferences', { language, textScale: 2 });
    async function stop(screen) {
      await page.evaluate(() =>
        Promise.allSettled([
          document.fonts.ready,
          ...document
            .getAnimations()
            .filter(({ effect }) => effect.getTiming().iterations === 1)
            .map(({ finished }) => finished),
        ]),
      );
      if (!screen.startsWith('loading')) faults.push(...(await seriousFaults(page, screen)));
      for (const check of [controlFaults, layoutFaults])
        faults.push(...(await page.evaluate(check)).map((fault) => `${screen}: ${fault}`));
    }
    await walk({ page, server, scale: 1_000, stop });
    expect(faults).toEqual([]);
  });
}
