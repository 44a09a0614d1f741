import type { Feature } from '../feature.ts';
import { fillCrossedOrders } from './fill-crossed-orders.ts';
import { routes } from './routes.ts';
import * as settings from './settings.ts';
import { books, migrations } from './tables.ts';

export type { OrderView } from './order-view.ts';
export { type Desk, decideMarketOrder, loadDesk } from './place-order.ts';
export { postTrade } from './post-trade.ts';
export { commissionRate, minimumOrder } from './settings.ts';
export { isOpen } from './tables.ts';

export const trading: Feature = {
  name: 'trading',
  migrations,
  routes,
  books,
  jobs: [fillCrossedOrders],
  settings: Object.values(settings),
};
