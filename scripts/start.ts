import { enableCompileCache } from 'node:module';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { build, product } from './build-steps.ts';
import { root } from './run.ts';

enableCompileCache(path.join(root, '.cache/compiled'));
await build(...product);
process.argv.splice(2, 0, 'sandbox');
await import(pathToFileURL(path.join(root, 'apps/server/dist/cli/main.js')).href);
