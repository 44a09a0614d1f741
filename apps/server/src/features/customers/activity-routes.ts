import { sql } from 'kysely';
import { transactionNames } from '../../ledger/index.ts';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import { type Api, roles } from '../../platform/api/routes.ts';
import type { Services } from '../feature.ts';
import { isOpen } from '../trading/index.ts';

export function activityRoutes(api: Api, services: Services): void {
  listRoute(api, services, {
    url: '/operator/transactions',
    roles,
    summary: "Customers' History",
    columns: {
      tracking: column.tracking,
      type: column.choice('Type', 'نوع', transactionNames),
      amountRial: column.amount,
      metal: column.metal,
      grams: column.weight,
      price: column.rial('Price', 'قیمت'),
      status: column.state({
        pending: { en: 'Pending', fa: 'در انتظار' },
        settled: { en: 'Completed', fa: 'انجام‌شده' },
        failed: { en: 'Not completed', fa: 'انجام‌نشده' },
      }),
      createdAt: column.time,
      customerId: column.hidden,
    },
    source: () =>
      sql`select id, id as tracking, type, amount_rial as "amountRial", metal, milligrams as grams, price, status, created_at as "createdAt", user_id as "customerId" from transactions`,
  });

  listRoute(api, services, {
    url: '/operator/orders',
    roles,
    summary: 'Open orders',
    columns: {
      tracking: column.tracking,
      side: column.choice('Side', 'سمت', { buy: transactionNames.buy, sell: transactionNames.sell }),
      metal: column.metal,
      grams: column.weight,
      price: column.rial('Price', 'قیمت'),
      createdAt: column.time,
      customerId: column.hidden,
    },
    source: () =>
      sql`select id, id as tracking, side, metal, milligrams - filled_milligrams as grams, coalesce(limit_price, stop_price) as price, created_at as "createdAt", user_id as "customerId" from orders where ${isOpen}`,
  });
}
