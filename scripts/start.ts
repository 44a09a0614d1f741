import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { build, product } from './build-steps.ts';
import { root } from './run.ts';

await build(...product);
process.argv.splice(2, 0, 'sandbox');
await import(pathToFileURL(path.join(root, 'apps/server/dist/cli/main.js')).href);
