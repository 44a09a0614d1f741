import type { Feature } from '../feature.ts';
import { measureQueue } from '../measure-queue.ts';
import { collectInstalments } from './collect.ts';
import { routes } from './routes.ts';
import * as settings from './settings.ts';
import { books, migrations } from './tables.ts';

export const facility: Feature = {
  name: 'facility',
  migrations,
  routes,
  books,
  jobs: [collectInstalments],
  settings: Object.values(settings),
  queues: [
    {
      name: 'facilities',
      label: { en: 'Facilities to decide', fa: 'خریدهای قسطی در انتظار' },
      roles: ['finance'],
      measure: ({ db }) =>
        measureQueue(
          db,
          db.selectFrom('facilities').select('created_at as since').where('state', 'in', ['requested', 'defaulted']),
        ),
    },
  ],
};
