import type { Feature } from '../feature.ts';
import { measureQueue } from '../measure-queue.ts';
import { routes } from './routes.ts';
import * as settings from './settings.ts';
import { books, migrations } from './tables.ts';

export const delivery: Feature = {
  name: 'delivery',
  migrations,
  routes,
  books,
  settings: Object.values(settings),
  queues: [
    {
      name: 'deliveries',
      label: { en: 'Deliveries to send', fa: 'تحویل‌های فیزیکی برای ارسال' },
      roles: ['fulfilment'],
      measure: ({ db }) =>
        measureQueue(
          db,
          db.selectFrom('deliveries').select('created_at as since').where('state', 'in', ['requested', 'preparing']),
        ),
    },
  ],
};
