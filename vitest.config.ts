import { defineConfig } from 'vitest/config';

const { TEST_DATABASE, TEST_DATABASE_URL } = process.env;

export default defineConfig({
  test: {
    include: ['packages/*/src/**/*.test.ts', 'apps/server/**/*.test.ts'],
    exclude: TEST_DATABASE === 'embedded' && !TEST_DATABASE_URL ? ['**/*.postgres.test.ts'] : [],
    globalSetup: 'apps/server/test/global-setup.ts',
    testTimeout: 120_000,
    hookTimeout: 180_000,
  },
});
