import path from 'node:path';
import type { Browser, Page } from '@playwright/test';
import sharp from 'sharp';
import type { Sandbox } from '../../apps/server/test/api.ts';
import { root } from '../run.ts';

export const folder = path.join(root, '.cache/screenshots');
const SETTLE_MS = 500;

/** One look to photograph, on a sandbox of its own. */
export interface Shoot {
  look: string;
  language: 'fa' | 'en';
  colorScheme: 'light' | 'dark';
  browser: Browser;
  server: Sandbox;
}

export interface Album {
  add(page: Page, name: string): Promise<void>;
  /** Writes the contact sheets. */
  close(): Promise<void>;
}

export async function visit(page: Page, url: string): Promise<void> {
  await page.goto(url);
  await page.getByRole('heading').first().waitFor();
  await page.waitForTimeout(SETTLE_MS);
}

export function openAlbum(look: string, perSheet: number, across: number): Album {
  const shots: Buffer[] = [];
  return {
    async add(page, name): Promise<void> {
      const file = `${name.replace(/[\da-f-]{36}/, 'one').replace(/\W/g, '-') || 'home'}.png`;
      shots.push(await page.screenshot({ path: path.join(folder, look, file) }));
    },
    async close(): Promise<void> {
      for (let first = 0; first < shots.length; first += perSheet) {
        const sheet = shots.slice(first, first + perSheet);
        await (sheet.length > 1 ? sharp(sheet, { join: { across, shim: 10 } }) : sharp(sheet[0]))
          .png()
          .toFile(path.join(folder, `${look}-${first / perSheet + 1}.png`));
      }
    },
  };
}
