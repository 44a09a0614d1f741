import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './e2e/support/chromium.ts';

export default defineConfig<{ language: string }>({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'line',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: ['fa', 'en'].map((language) => ({ name: language, use: { language } })),
});
