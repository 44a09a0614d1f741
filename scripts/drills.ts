// The slow proofs, which CI leaves out. Arguments filter them by name.
// They run one at a time, so that one drill's load is not another's fault.
import { build, product } from './build-steps.ts';
import { run } from './run.ts';

await build(...product);
await run(`vitest run --no-file-parallelism --reporter=verbose ${process.argv.slice(2).join(' ')}`, {
  env: { DRILLS: '1' },
});
