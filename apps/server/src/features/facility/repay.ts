import { formatGrams, formatRial } from '@goldsilver/domain/format';
import { milligramsFor, priceTrade, type Rial, smaller } from '@goldsilver/domain/money';
import { type Changes, defineCommand, line } from '../../ledger/index.ts';
import { alreadyDecided, Refusal, refuse } from '../../platform/refusal.ts';
import { loadMarket, type Market, tradablePrice } from '../prices/index.ts';
import { commissionRate, postTrade } from '../trading/index.ts';
import { type FacilityView, facilityView } from './facility-view.ts';
import type { AboutFacility } from './open-facility.ts';
import { getFacility, owedOn, type Scheduled } from './read-facility.ts';

/** Pays from the wallet, oldest instalment first, and unlocks the metal with the last rial. It updates `facility` in place. */
export function repay(changes: Changes, facility: Scheduled, amountRial: Rial): void {
  const { id, user_id: userId } = facility;
  changes.post('instalment', [line.wallet(userId, -amountRial), line.debt(userId, amountRial)]);
  changes.record({
    id: changes.newId(),
    user_id: userId,
    type: 'instalment',
    status: 'settled',
    amount_rial: amountRial,
    source_id: id,
  });
  let left = amountRial;
  for (const instalment of facility.instalments.filter(({ paid_at }) => !paid_at)) {
    const part = smaller(left, owedOn([instalment]));
    left -= part;
    instalment.paid_rial += part;
    instalment.paid_at = owedOn([instalment]) === 0n ? changes.now : null;
    changes.update(
      'instalments',
      { facility_id: id, due_date: instalment.due_date },
      { paid_rial: instalment.paid_rial, paid_at: instalment.paid_at },
    );
  }

  const owed = owedOn(facility.instalments);
  if (owed === 0n) {
    changes.unlock(userId, facility.metal, facility.locked);
    Object.assign(facility, { state: 'repaid', locked: 0n });
  }
  changes.update('facilities', { id }, { state: facility.state, locked: facility.locked });
  const rest =
    owed === 0n
      ? { en: 'Nothing more is owed, and your metal is unlocked.', fa: 'بدهی شما تسویه و فلز شما آزاد شد.' }
      : { en: `${formatRial(owed, 'en')} remains.`, fa: `${formatRial(owed, 'fa')} مانده است.` };
  const body = {
    en: `${formatRial(amountRial, 'en')} was paid from your wallet. ${rest.en}`,
    fa: `${formatRial(amountRial, 'fa')} از کیف پول پرداخت شد. ${rest.fa}`,
  };
  changes.notify({
    userId,
    kind: 'facility',
    title: { en: 'Instalment paid', fa: 'قسط پرداخت شد' },
    body,
    link: `/facilities/${id}`,
  });
}

/** Paying early is free. */
export const payFacility = defineCommand<{ id: string; all: boolean }, Scheduled, FacilityView>({
  name: 'facility.pay',
  guard: 'spend',
  load: (db, [{ input, userId }]) => getFacility(db, input.id, userId),
  decide({ all }, { userId, loaded: facility, changes, now }) {
    const unpaid = facility.instalments.filter(({ paid_at }) => !paid_at);
    if (unpaid.length === 0) return alreadyDecided();
    const amountRial = owedOn(all ? unpaid : unpaid.slice(0, 1));
    const short = changes.shortOf(userId, 'rial', amountRial);
    if (short) return short;
    repay(changes, facility, amountRial);
    return facilityView(facility, now);
  },
});

/** Sells only enough to clear the debt. There is no penalty, and a shortfall stays owed rather than overdrawing the wallet. */
export const sellCollateral = defineCommand<AboutFacility, [Scheduled, Market], FacilityView>({
  name: 'facility.sell',
  guard: 'spend',
  customers: ({ userId }) => [userId],
  load: (db, [{ input }]) => Promise.all([getFacility(db, input.id, input.userId), loadMarket(db)]),
  decide({ id, userId }, decision) {
    const {
      loaded: [facility, market],
      changes,
      settings,
      now,
    } = decision;
    const { metal } = facility;
    if (facility.state !== 'defaulted' || facility.locked === 0n)
      return refuse(422, 'nothing_to_sell', {
        en: 'Only the locked metal of a defaulted facility can be sold.',
        fa: 'فقط فلز مسدود خرید قسطیِ نکول‌شده فروخته می‌شود.',
      });
    const price = tradablePrice(market, metal, 'sell', decision);
    if (price instanceof Refusal) return price;

    const [terms, owed] = [
      { side: 'sell', price, commissionPpm: settings.get(commissionRate) } as const,
      owedOn(facility.instalments),
    ];
    const milligrams = smaller(facility.locked, milligramsFor(owed, terms));
    const figures = priceTrade(milligrams, terms);
    changes.unlock(userId, metal, milligrams);
    facility.locked -= milligrams;
    postTrade(changes, {
      id: changes.newId(),
      userId,
      metal,
      side: 'sell',
      milligrams,
      price,
      orderId: null,
      ...figures,
    });
    const body = {
      en: `We sold ${formatGrams(milligrams, 'en')} of the locked metal to pay the overdue debt.`,
      fa: `${formatGrams(milligrams, 'fa')} از فلز مسدود برای پرداخت بدهی معوق فروخته شد.`,
    };
    changes.notify({
      userId,
      kind: 'facility',
      title: { en: 'Locked metal sold', fa: 'فروش فلز مسدود' },
      body,
      link: `/facilities/${id}`,
      sms: true,
    });
    repay(changes, facility, smaller(owed, figures.totalRial));
    return facilityView(facility, now);
  },
});
