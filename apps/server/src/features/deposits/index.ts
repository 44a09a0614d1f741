import { HOUR_MS } from '@goldsilver/domain/calendar';
import type { Feature } from '../feature.ts';
import { measureQueue } from '../measure-queue.ts';
import { routes } from './routes.ts';
import { gatewaySwitches, maximumDeposit, minimumDeposit } from './settings.ts';
import { sweepDeposits } from './settle-deposit.ts';
import { books, migrations } from './tables.ts';

export { gatewayNames } from './gateway-names.ts';

export const deposits: Feature = {
  name: 'deposits',
  migrations,
  routes,
  books,
  jobs: [sweepDeposits],
  settings: [minimumDeposit, maximumDeposit, ...Object.values(gatewaySwitches)],
  queues: [
    {
      name: 'deposits',
      label: { en: 'Stuck deposits', fa: 'واریزهای معلق' },
      roles: ['finance'],
      measure({ db, clock }) {
        const open = db.selectFrom('deposits').select('created_at as since').where('status', '=', 'pending');
        return measureQueue(
          db,
          open.where((where) =>
            where('problem', 'is not', null).or('created_at', '<', new Date(clock.now().getTime() - HOUR_MS)),
          ),
        );
      },
    },
  ],
};
