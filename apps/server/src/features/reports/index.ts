import { readTotals } from '../../ledger/index.ts';
import type { Feature } from '../feature.ts';
import { booksRoutes } from './books-routes.ts';
import { rollUpTrading } from './daily-trading.ts';
import { migrations } from './tables.ts';
import { todayRoutes } from './today-routes.ts';

export { readAttention } from './today-routes.ts';

export const reports: Feature = {
  name: 'reports',
  migrations,
  jobs: [rollUpTrading],
  routes(api, services) {
    todayRoutes(api, services);
    booksRoutes(api, services);
  },
  async alerts({ db }) {
    const total = await readTotals(db);
    const short = -total('bank', 'rial') - total('gateway', 'rial') < total('wallet', 'rial') + total('paya', 'rial');
    return short
      ? [
          {
            name: 'cash_short',
            page: 'books',
            text: {
              en: "Cash does not cover customers' wallets.",
              fa: 'نقدینگی، موجودی کیف پول مشتریان را پوشش نمی‌دهد.',
            },
          },
        ]
      : [];
  },
};
