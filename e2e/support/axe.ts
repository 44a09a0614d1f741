import AxeBuilder from '@axe-core/playwright';
import { expect, see } from './fixtures.ts';

export async function seriousFaults(page, name) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(see(page, 'loading').or(page.locator('.mantine-Skeleton-root'))).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return serious.map(({ id, nodes }) => `${name}: ${id} ${nodes[0].html.slice(0, 160)}`);
}

// Persian is checked in the light theme, and English in the dark.
export const schemeFor = (language) => ({ colorScheme: language === 'fa' ? 'light' : 'dark' });
