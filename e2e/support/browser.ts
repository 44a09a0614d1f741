import type { Page } from '@playwright/test';
import { photo } from '../../apps/server/test/people.ts';

/** Puts a value where the app or console keeps it, unless the page has since stored its own. */
export async function store(page: Page, name: string, state: object): Promise<void> {
  await page.addInitScript(
    ([key, value]) => location.protocol === 'http:' && !localStorage.getItem(key) && localStorage.setItem(key, value),
    [name, JSON.stringify({ state, version: 0 })] as const,
  );
}

/** By test id, on the screen that is showing: those under it stay mounted. */
export function see(page: Page, testId: string) {
  return page.getByTestId(testId).filter({ visible: true });
}

export async function tap(page: Page, ...testIds: string[]): Promise<void> {
  for (const testId of testIds) await see(page, testId).first().click();
}

export async function type(page: Page, values: Record<string, string>): Promise<void> {
  for (const [testId, text] of Object.entries(values)) await see(page, testId).fill(text);
}

/** Presses the screen's main button, and confirms with the PIN. */
export async function confirm(page: Page, pin: string, button = 'review'): Promise<void> {
  await tap(page, button);
  await type(page, { 'confirm-pin': pin });
  await tap(page, 'confirm-submit');
}

/** Gives an identity form its two photos. */
export async function addPhotos(page: Page): Promise<void> {
  for (const kind of ['idCard', 'selfie']) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, `${kind}-library`)]);
    await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await photo() });
    await see(page, `${kind}-preview`).waitFor();
  }
}

/** Opens a console action, fills its dialog by field name, and waits for the server to agree. */
export async function act(page: Page, testId: string, values: Record<string, string> = {}): Promise<void> {
  await tap(page, testId);
  const dialog = page.getByRole('dialog');
  await dialog.waitFor();
  for (const [name, value] of Object.entries(values)) {
    const input = dialog.locator(`[name="${name}"]`);
    await ((await input.evaluate(({ tagName }) => tagName === 'SELECT'))
      ? input.selectOption(value)
      : input.fill(value));
  }
  await dialog.getByTestId('submit').click();
  await dialog.waitFor({ state: 'hidden' });
}
