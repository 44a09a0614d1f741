import { MINUTE_MS } from '@goldsilver/domain/calendar';
import type { Feature, Queue } from '../feature.ts';
import { measureQueue } from '../measure-queue.ts';
import { followTransfers, transferRefusal } from './conclude-transfer.ts';
import { routes } from './routes.ts';
import { alertMinutes, operatorRunEnabled } from './settings.ts';
import { books, migrations } from './tables.ts';
import { receiveTransfers, transferIn } from './transfer-in.ts';

const pending: Queue = {
  name: 'transfers',
  label: { en: 'Pending transfers', fa: 'انتقال‌های معلق' },
  roles: ['finance'],
  measure: ({ db }) =>
    measureQueue(db, db.selectFrom('transfers').select('created_at as since').where('state', '=', 'pending')),
};

export const transfers: Feature = {
  name: 'transfers',
  migrations,
  routes,
  books,
  jobs: [followTransfers, receiveTransfers],
  approvals: [transferRefusal, transferIn],
  settings: [operatorRunEnabled, alertMinutes],
  queues: [pending],
  async alerts(services) {
    const { oldestAt } = await pending.measure(services);
    const stuck =
      oldestAt && services.clock.now().getTime() - oldestAt.getTime() > services.settings.get(alertMinutes) * MINUTE_MS;
    return stuck
      ? [
          {
            name: 'transfer_stuck',
            page: 'transfers',
            text: { en: 'A transfer has had no answer for too long.', fa: 'یک انتقال بیش از حد بی‌پاسخ مانده است.' },
          },
        ]
      : [];
  },
};
