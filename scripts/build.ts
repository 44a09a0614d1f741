import { build, product } from './build-steps.ts';

await build(...product);
