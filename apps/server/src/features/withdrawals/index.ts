import { HOUR_MS } from '@goldsilver/domain/calendar';
import { formatDigits } from '@goldsilver/domain/format';
import type { Feature } from '../feature.ts';
import { measureQueue } from '../measure-queue.ts';
import { buildBatches } from './build-batch.ts';
import { payaReturn } from './record-results.ts';
import { routes } from './routes.ts';
import * as rules from './settings.ts';
import { books, migrations } from './tables.ts';

export { debtorIban } from './settings.ts';

export const withdrawals: Feature = {
  name: 'withdrawals',
  migrations,
  routes,
  books,
  jobs: [buildBatches],
  approvals: [payaReturn],
  settings: Object.values(rules),
  queues: [
    {
      name: 'paya',
      label: { en: 'Paya rows awaiting a result', fa: 'ردیف‌های پایا در انتظار نتیجه' },
      roles: ['finance'],
      measure: ({ db }) =>
        measureQueue(db, db.selectFrom('withdrawals').select('sent_at as since').where('state', '=', 'sentToPaya')),
    },
  ],
  async alerts({ db, clock, settings }) {
    const limit = new Date(clock.now().getTime() - settings.get(rules.overdueHours) * HOUR_MS);
    const { count } = await measureQueue(
      db,
      db
        .selectFrom('withdrawals')
        .select('cycle_at as since')
        .where('state', 'in', ['queued', 'sentToPaya'])
        .where('cycle_at', '<', limit),
    );
    const overdue = {
      name: 'paya_overdue',
      page: 'withdrawals',
      text: { en: `Overdue withdrawals: ${count}.`, fa: `${formatDigits(count, 'fa')} برداشت از موعد گذشته است.` },
    };
    const noSheba = {
      name: 'paya_no_sheba',
      page: 'settings',
      text: {
        en: "No batch can be built until the dealer's Sheba is set.",
        fa: 'تا شبای فروشنده ثبت نشود، دستهٔ پایا ساخته نمی‌شود.',
      },
    };
    return [...(count > 0 ? [overdue] : []), ...(settings.get(rules.debtorIban) ? [] : [noSheba])];
  },
};
