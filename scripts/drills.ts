// The slow proofs, which CI leaves out. Arguments filter them by name.
import { build, product } from './build-steps.ts';
import { run } from './run.ts';

await build(...product);
await run(`vitest run ${process.argv.slice(2).join(' ')}`, { env: { DRILLS: '1' } });
