import { build, translations } from './build-steps.ts';
import { run } from './run.ts';

await build([...translations, 'types']);
for (const project of ['packages/domain', 'packages/client', 'apps/server', 'apps/mobile', 'apps/console', '.'])
  await run(`tsc -p ${project}`);
