import type { Feature } from '../feature.ts';
import { fillCrossedOrders } from './fill-crossed-orders.ts';
import { routes } from './routes.ts';
import * as settings from './settings.ts';
import { books, migrations } from './tables.ts';

export { orderSchema } from './order-view.ts';
export { postTrade } from './post-trade.ts';
export { listOrders } from './read-orders.ts';
export { priceMoved } from './refusals.ts';
export { commissionRate, minimumOrder } from './settings.ts';

export const trading: Feature = {
  name: 'trading',
  migrations,
  routes,
  books,
  jobs: [fillCrossedOrders],
  settings: Object.values(settings),
};
