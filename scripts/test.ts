import { findPostgres, HOW_TO_GET_POSTGRES } from '../apps/server/test/postgres.ts';
import { findChromium, HOW_TO_GET_CHROMIUM } from '../e2e/support/chromium.ts';
import { build, product, translations } from './build-steps.ts';
import { run } from './run.ts';

/** With PostgreSQL at hand, these run on the embedded database as well. */
const ALSO_EMBEDDED = 'trading deposits withdrawals identity month';

const skipped: string[] = [];
const hasPostgres = Boolean(process.env.TEST_DATABASE_URL ?? findPostgres());

await run('vitest run');
if (hasPostgres) await run(`vitest run ${ALSO_EMBEDDED}`, { env: { TEST_DATABASE: 'embedded' } });
else skipped.push(`the tests of several processes on PostgreSQL. ${HOW_TO_GET_POSTGRES}`);

await build(translations);
await run('jest', { cwd: 'apps/mobile' });

if (findChromium()) {
  await build(...product);
  await run('playwright test');
} else skipped.push(`the browser tests. ${HOW_TO_GET_CHROMIUM}`);

for (const what of skipped) console.log(`Skipped ${what}`);
if (skipped.length > 0 && process.argv.includes('--no-skips')) process.exit(1);
