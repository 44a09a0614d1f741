import { addDays, daysBetween, tehranDay } from '@goldsilver/domain/calendar';
import { formatDay, formatRial, type Text } from '@goldsilver/domain/format';
import { defineCommand, systemCaller } from '../../ledger/index.ts';
import type { Job } from '../../platform/jobs.ts';
import type { Services } from '../feature.ts';
import type { AboutFacility } from './open-facility.ts';
import { getFacility, owedOn, type Scheduled } from './read-facility.ts';
import { repay } from './repay.ts';
import { graceDays, reminderDays } from './settings.ts';

const LATE_REMINDER_DAYS = 7;

/** A facility's day: take what is due from free wallet money, then remind, or begin default. */
const visitFacility = defineCommand<AboutFacility, Scheduled, null>({
  name: 'facility.visit',
  guard: 'spend',
  customers: ({ userId }) => [userId],
  load: (db, [{ input }]) => getFacility(db, input.id, input.userId),
  decide({ id, userId }, { loaded: facility, changes, settings, now }) {
    const today = tehranDay(now);
    changes.update('facilities', { id }, { visited_on: today });
    for (const instalment of facility.instalments.filter(({ paid_at, due_date }) => !paid_at && due_date <= today)) {
      if (changes.shortOf(userId, 'rial', owedOn([instalment]))) break;
      repay(changes, facility, owedOn([instalment]));
    }

    const next = facility.instalments.find(({ paid_at }) => !paid_at);
    if (!next || facility.state !== 'active') return null;
    const daysLate = daysBetween(next.due_date, today);
    const body = {
      en: `An instalment of ${formatRial(owedOn([next]), 'en')} is due on ${formatDay(next.due_date, 'en')}. It is taken from your wallet.`,
      fa: `سررسید قسط ${formatRial(owedOn([next]), 'fa')}، ${formatDay(next.due_date, 'fa')} است و از کیف پول شما برداشت می‌شود.`,
    };
    const tell = (title: Text): void =>
      changes.notify({ userId, kind: 'facility', title, body, link: `/facilities/${id}`, sms: true });
    if (daysLate > settings.get(graceDays)) {
      changes.update('facilities', { id }, { state: 'defaulted' });
      tell({
        en: 'Your facility is in default, and its locked metal may be sold',
        fa: 'مهلت پرداخت قسط گذشت و ممکن است فلز مسدود فروخته شود',
      });
    } else if (daysLate >= 0 && daysLate % LATE_REMINDER_DAYS === 0)
      tell({ en: 'Your wallet is short of an instalment', fa: 'موجودی کیف پول برای قسط کافی نیست' });
    else if (
      daysLate < 0 &&
      (!facility.visited_on || daysBetween(facility.visited_on, next.due_date) > settings.get(reminderDays))
    )
      tell({ en: 'An instalment is coming up', fa: 'یادآوری قسط' });
    return null;
  },
});

export const collectInstalments: Job<Services> = {
  name: 'facility.collect',
  everySeconds: 60,
  async run({ db, clock, settings, runner }) {
    const today = tehranDay(clock.now());
    const due = db
      .selectFrom('instalments')
      .select('facility_id')
      .where('paid_at', 'is', null)
      .where('due_date', '<=', addDays(today, settings.get(reminderDays)));
    const unvisited = db
      .selectFrom('facilities')
      .select(['id', 'user_id as userId'])
      .where('id', 'in', due)
      .where('visited_on', 'is distinct from', today);
    for (const facility of await unvisited.execute()) await runner.run(visitFacility, facility, systemCaller());
  },
};
