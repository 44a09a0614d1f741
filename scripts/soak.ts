import { run } from './run.ts';

const { COMMANDS = '1000000', SEED = String(Date.now()) } = process.env;
await run('vitest run simulation', { env: { COMMANDS, SEED } });
