import { defineConfig } from 'vitest/config';
import { plantBug } from './apps/server/test/simulation/planted-bugs.ts';

const { TEST_DATABASE, TEST_DATABASE_URL, DRILLS, PLANT_BUG } = process.env;

export default defineConfig({
  plugins: PLANT_BUG ? [plantBug(PLANT_BUG)] : [],
  test: {
    include: DRILLS ? ['apps/server/**/*.drill.ts'] : ['packages/*/src/**/*.test.ts', 'apps/server/**/*.test.ts'],
    exclude: TEST_DATABASE === 'embedded' && !TEST_DATABASE_URL ? ['**/*.postgres.test.ts'] : [],
    globalSetup: 'apps/server/test/global-setup.ts',
    testTimeout: 120_000,
    hookTimeout: 180_000,
  },
});
