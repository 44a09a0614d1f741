import { readTotals } from '../../ledger/index.ts';
import type { Alert, Feature, Services } from '../feature.ts';
import { auditDaily, booksAlerts } from './audit-books.ts';
import { auditLogRoute } from './audit-log-route.ts';
import { booksRoutes } from './books-routes.ts';
import { closeRoute } from './close-route.ts';
import { rollUpTrading } from './daily-trading.ts';
import { resultRoute } from './result-route.ts';
import { migrations } from './tables.ts';
import { todayRoutes } from './today-routes.ts';

export { readAttention } from './today-routes.ts';

async function cashAlerts({ db }: Services): Promise<Alert[]> {
  const total = await readTotals(db);
  const short = -total('bank', 'rial') - total('gateway', 'rial') < total('wallet', 'rial') + total('paya', 'rial');
  const text = { en: "Cash does not cover customers' wallets.", fa: 'نقدینگی، موجودی کیف پول مشتریان را پوشش نمی‌دهد.' };
  return short ? [{ name: 'cash_short', page: 'books', text }] : [];
}

export const reports: Feature = {
  name: 'reports',
  migrations,
  jobs: [rollUpTrading, auditDaily],
  routes(api, services) {
    todayRoutes(api, services);
    booksRoutes(api, services);
    resultRoute(api, services);
    closeRoute(api, services);
    auditLogRoute(api, services);
  },
  alerts: async (services) => (await Promise.all([booksAlerts(services), cashAlerts(services)])).flat(),
};
