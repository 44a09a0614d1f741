import { formatRial, metalName } from '@goldsilver/domain/format';
import type { Db } from '../../platform/database/tables.ts';
import type { Job } from '../../platform/jobs.ts';
import { noticeRow } from '../../platform/outbox.ts';
import type { Services } from '../feature.ts';
import { loadMarket, type Market } from '../prices/index.ts';

const CHUNK = 1_000;

/** An alert is spent in the commit that writes its notice. Returns how many fired. */
async function fire(
  trx: Db,
  { metal, sell }: NonNullable<Market['gold']>,
  direction: 'above' | 'below',
  now: Date,
): Promise<number> {
  const reached = trx
    .selectFrom('price_alerts')
    .select('id')
    .where('metal', '=', metal)
    .where('direction', '=', direction)
    .where('price', direction === 'above' ? '<=' : '>=', sell)
    .limit(CHUNK);
  const fired = await trx.deleteFrom('price_alerts').where('id', 'in', reached).returning('user_id').execute();
  const body = {
    en: `A gram of ${metal} now sells for ${formatRial(sell, 'en')}.`,
    fa: `قیمت فروش هر گرم ${metalName(metal, 'fa')} به ${formatRial(sell, 'fa')} رسید.`,
  };
  const notice = {
    kind: 'savings',
    title: { en: 'Price alert', fa: 'هشدار قیمت' },
    body,
    link: `/chart/${metal}`,
    sms: true,
  };
  if (fired.length > 0)
    await trx
      .insertInto('notices')
      .values(fired.map(({ user_id }) => noticeRow({ ...notice, userId: user_id }, now)))
      .execute();
  return fired.length;
}

export const fireAlerts: Job<Services> = {
  name: 'savings.fireAlerts',
  everySeconds: 10,
  async run({ db, clock }) {
    for (const price of Object.values(await loadMarket(db)).filter(({ closed_since }) => !closed_since)) {
      for (const direction of ['above', 'below'] as const) {
        for (let count = CHUNK; count === CHUNK; )
          count = await db.transaction().execute((trx) => fire(trx, price, direction, clock.now()));
      }
    }
  },
};
