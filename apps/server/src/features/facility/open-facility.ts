import { termsInMonths } from '@goldsilver/domain/facility';
import { formatGrams, metalName } from '@goldsilver/domain/format';
import { milligramsFor, priceTrade } from '@goldsilver/domain/money';
import { z } from 'zod';
import { belowMinimum, type Decision, defineCommand, line } from '../../ledger/index.ts';
import { field } from '../../platform/api/fields.ts';
import { alreadyDecided, Refusal } from '../../platform/refusal.ts';
import { type CountClosedTrade, loadClosedMarketCaps, tradablePrice } from '../prices/index.ts';
import { commissionRate, minimumOrder, postTrade } from '../trading/index.ts';
import { type Applicant, eligibility, loadApplicant, notEligible } from './eligibility.ts';
import { type FacilityView, facilityView } from './facility-view.ts';
import { getFacility, type Scheduled, scheduleFrom } from './read-facility.ts';
import type { Facility } from './tables.ts';

export const facilityRequest = z.object({
  metal: field.metal,
  principalRial: field.rial,
  termMonths: z.literal(termsInMonths),
});

function refusalFor(applicant: Applicant, principalRial: bigint, decision: Decision<unknown>): Refusal | undefined {
  const { userId, changes } = decision;
  return (
    applicant.halted ??
    notEligible(
      eligibility(applicant, changes.balances(userId), -changes.total('debt', 'rial'), decision),
      principalRial,
    )
  );
}

export const requestFacility = defineCommand<z.output<typeof facilityRequest>, Applicant, FacilityView>({
  name: 'facility.request',
  guard: 'spend',
  locksTotals: true,
  load: (db, [{ userId }]) => loadApplicant(db, userId),
  decide({ metal, principalRial, termMonths }, decision) {
    const { userId, loaded, changes, settings, now } = decision;
    const refusal = refusalFor(loaded, principalRial, decision);
    if (refusal) return refusal;
    const price = loaded.market[metal]?.buy;
    const milligrams = price
      ? milligramsFor(principalRial, { side: 'buy', price, commissionPpm: settings.get(commissionRate) })
      : 0n;
    if (milligrams < settings.get(minimumOrder)) return belowMinimum(settings.get(minimumOrder));
    const facility: Facility = {
      id: changes.newId(),
      user_id: userId,
      metal,
      milligrams,
      locked: 0n,
      principal_rial: principalRial,
      term_months: termMonths,
      state: 'requested',
      note: null,
      visited_on: null,
      created_at: now,
    };
    changes.insert('facilities', facility);
    return facilityView({ ...facility, instalments: [] }, now);
  },
});

export type AboutFacility = { id: string; userId: string };

/** A buy that the dealer pays for, priced now. What the principal cannot buy in whole milligrams goes to the wallet. */
export const approveFacility = defineCommand<AboutFacility, [Scheduled, Applicant, CountClosedTrade], FacilityView>({
  name: 'facility.approve',
  guard: 'spend',
  customers: ({ userId }) => [userId],
  locksTotals: true,
  async load(db, [{ input, userId }], moment) {
    const [facility, applicant] = await Promise.all([
      getFacility(db, input.id, userId),
      loadApplicant(db, userId, input.id),
    ]);
    return [facility, applicant, await loadClosedMarketCaps(db, applicant.market, [userId], moment)];
  },
  decide({ id, userId }, decision) {
    const {
      loaded: [facility, applicant, countClosedTrade],
      changes,
      settings,
      now,
    } = decision;
    const { metal, principal_rial } = facility;
    if (facility.state !== 'requested') return alreadyDecided();
    const price = tradablePrice(applicant.market, metal, 'buy', decision);
    if (price instanceof Refusal) return price;
    const terms = { side: 'buy', price, commissionPpm: settings.get(commissionRate) } as const;
    const milligrams = milligramsFor(principal_rial, terms);
    const figures = priceTrade(milligrams, terms);
    const refusal =
      refusalFor(applicant, principal_rial, decision) ??
      changes.vaultShortOf(metal, milligrams) ??
      countClosedTrade(changes, userId, metal, figures.valueRial);
    if (refusal) return refusal;

    changes.post('facility', [line.debt(userId, -principal_rial), line.wallet(userId, principal_rial)]);
    changes.record({
      id: changes.newId(),
      user_id: userId,
      type: 'facility',
      status: 'settled',
      amount_rial: principal_rial,
      source_id: id,
    });
    postTrade(changes, {
      id: changes.newId(),
      userId,
      metal,
      side: 'buy',
      milligrams,
      price,
      orderId: null,
      ...figures,
    });
    changes.lock(userId, metal, milligrams);
    const [active, instalments] = [
      { state: 'active', milligrams, locked: milligrams } as const,
      scheduleFrom(facility, now),
    ];
    changes.update('facilities', { id }, active);
    for (const instalment of instalments) changes.insert('instalments', instalment);
    const body = {
      en: `${formatGrams(milligrams, 'en')} of ${metal} is yours, and unlocks with the last instalment.`,
      fa: `${formatGrams(milligrams, 'fa')} ${metalName(metal, 'fa')} به نام شما شد و با آخرین قسط آزاد می‌شود.`,
    };
    changes.notify({
      userId,
      kind: 'facility',
      title: { en: 'Facility approved', fa: 'خرید قسطی تأیید شد' },
      body,
      link: `/facilities/${id}`,
      sms: true,
    });
    return facilityView({ ...facility, ...active, instalments }, now);
  },
});

/** By an operator with a reason, or by the customer withdrawing the request. */
export const rejectFacility = defineCommand<AboutFacility & { reason?: string }, Scheduled, FacilityView>({
  name: 'facility.reject',
  guard: 'signed-in',
  customers: ({ userId }) => [userId],
  load: (db, [{ input }]) => getFacility(db, input.id, input.userId),
  decide({ id, userId, reason }, { loaded, changes, now }) {
    if (loaded.state !== 'requested') return alreadyDecided();
    const rejected = { state: 'rejected', note: reason ?? null } as const;
    changes.update('facilities', { id }, rejected);
    if (reason)
      changes.notify({
        userId,
        kind: 'facility',
        title: { en: 'Facility not approved', fa: 'خرید قسطی تأیید نشد' },
        body: { en: reason, fa: reason },
        link: `/facilities/${id}`,
      });
    return facilityView({ ...loaded, ...rejected }, now);
  },
});
