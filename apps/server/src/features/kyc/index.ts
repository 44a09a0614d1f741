import type { Feature } from '../feature.ts';
import { measureQueue } from '../measure-queue.ts';
import { checkMobile } from './check-mobile.ts';
import { keyUses } from './key-uses.ts';
import { routes } from './routes.ts';
import { migrations } from './tables.ts';

export const kyc: Feature = {
  name: 'kyc',
  migrations,
  routes,
  keyUses,
  jobs: [checkMobile],
  queues: [
    {
      name: 'kyc',
      label: { en: 'Identity reviews', fa: 'احراز هویت' },
      roles: ['compliance'],
      measure: ({ db }) =>
        measureQueue(
          db,
          db.selectFrom('identity_reviews').select('created_at as since').where('state', '=', 'pending'),
        ),
    },
  ],
};
