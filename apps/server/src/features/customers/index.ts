import type { Feature } from '../feature.ts';
import { balanceAdjustment } from './adjust-balance.ts';
import { closeCohorts } from './cohorts.ts';
import { routes } from './routes.ts';
import { migrations } from './tables.ts';

export { matchingCustomers } from './search.ts';

export const customers: Feature = {
  name: 'customers',
  routes,
  approvals: [balanceAdjustment],
  migrations,
  jobs: [{ name: 'customers.closeCohorts', everySeconds: 3_600, run: ({ db }) => closeCohorts(db) }],
};
