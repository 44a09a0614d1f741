import { isAtLeastAged, tehranDay } from '@goldsilver/domain/calendar';
import { formatDigits, formatRial, type Text } from '@goldsilver/domain/format';
import { available, larger, MILLION, metals, type Rial, smaller, sum, worth } from '@goldsilver/domain/money';
import type { Balances, Moment } from '../../ledger/index.ts';
import type { Db } from '../../platform/database/tables.ts';
import { type Refusal, refuse } from '../../platform/refusal.ts';
import { getUser, standingRefusal, type User } from '../identity/index.ts';
import { loadMarket, loadServiceHalt, type Market } from '../prices/index.ts';
import { customerCap, dealerCap, minimumAge, shareOfAssets } from './settings.ts';

export interface Applicant {
  user: User;
  market: Market;
  halted: Refusal | undefined;
  hasOtherOpen: boolean;
}

export async function loadApplicant(db: Db, userId: string, exceptId?: string): Promise<Applicant> {
  const open = db
    .selectFrom('facilities')
    .select('id')
    .where('user_id', '=', userId)
    .where('state', 'in', ['requested', 'active', 'defaulted']);
  const [user, market, halted, facilities] = await Promise.all([
    getUser(db, userId),
    loadMarket(db),
    loadServiceHalt(db, 'facility'),
    open.execute(),
  ]);
  return { user, market, halted, hasOtherOpen: facilities.some(({ id }) => id !== exceptId) };
}

export interface Eligibility {
  limitRial: Rial;
  reasons: Text[];
}

/** An overdue instalment belongs to an open facility, so one rule covers both. */
export function eligibility(
  { user, market, hasOtherOpen }: Applicant,
  balances: Balances,
  lentRial: Rial,
  { now, settings }: Moment,
): Eligibility {
  const freeAssets =
    available(balances.rial) + sum(metals.map((metal) => worth(available(balances[metal]), market[metal]?.sell ?? 0n)));
  const own = smaller((freeAssets * settings.get(shareOfAssets)) / MILLION, settings.get(customerCap));
  const limitRial = larger(0n, smaller(own, settings.get(dealerCap) - lentRial));
  const age = settings.get(minimumAge);
  const reasons = [
    standingRefusal(user, 'verified', now)?.text,
    user.birth_date &&
      !isAtLeastAged(age, user.birth_date, tehranDay(now)) && {
        en: `You must be ${age} or older.`,
        fa: `باید دست‌کم ${formatDigits(age, 'fa')} سال داشته باشید.`,
      },
    hasOtherOpen && { en: 'Your present facility must be repaid first.', fa: 'ابتدا باید خرید قسطی فعلی تسویه شود.' },
    own === 0n && {
      en: 'The limit is a share of your own free assets, and you have none yet.',
      fa: 'سقف خرید قسطی سهمی از دارایی آزاد شماست و هنوز دارایی آزادی ندارید.',
    },
    own > 0n &&
      limitRial === 0n && {
        en: 'We cannot offer new facilities at present.',
        fa: 'ظرفیت خرید قسطی در حال حاضر تکمیل است.',
      },
  ];
  return { limitRial, reasons: reasons.flatMap((reason) => reason || []) };
}

export function notEligible({ limitRial, reasons: [reason] }: Eligibility, principalRial: Rial): Refusal | undefined {
  if (!reason && principalRial <= limitRial) return undefined;
  return refuse(
    422,
    'not_eligible',
    reason ?? {
      en: `Your limit is ${formatRial(limitRial, 'en')}.`,
      fa: `سقف خرید قسطی شما ${formatRial(limitRial, 'fa')} است.`,
    },
    { limitRial: String(limitRial) },
  );
}
