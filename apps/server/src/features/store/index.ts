import type { Feature } from '../feature.ts';
import { measureQueue } from '../measure-queue.ts';
import { catalogueRoutes } from './catalogue-routes.ts';
import { orderRoutes } from './order-routes.ts';
import { productRoutes } from './product-routes.ts';
import * as settings from './settings.ts';
import { books, migrations } from './tables.ts';

export { productRequest, savePicture, saveProduct } from './save-products.ts';
export { undeliveredMetal } from './tables.ts';

export const store: Feature = {
  name: 'store',
  migrations,
  books,
  settings: Object.values(settings),
  routes(api, services) {
    productRoutes(api, services);
    orderRoutes(api, services);
    catalogueRoutes(api, services);
  },
  queues: [
    {
      name: 'store-orders',
      label: { en: 'Store orders to send', fa: 'سفارش‌های فروشگاه برای ارسال' },
      roles: ['fulfilment'],
      measure: ({ db }) =>
        measureQueue(
          db,
          db.selectFrom('store_orders').select('created_at as since').where('state', 'in', ['paid', 'packed']),
        ),
    },
  ],
};
