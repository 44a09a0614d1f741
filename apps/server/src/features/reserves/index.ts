import type { Feature } from '../feature.ts';
import { publishStatement } from './publish-statement.ts';
import { routes } from './routes.ts';
import { migrations } from './tables.ts';

export { proofSchema } from './proof-view.ts';
export { findBrokenSeals } from './seal-postings.ts';
export { reservesKeyOf } from './signing-key.ts';

export const reserves: Feature = { name: 'reserves', migrations, routes, jobs: [publishStatement] };
