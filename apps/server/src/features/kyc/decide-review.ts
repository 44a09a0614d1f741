import { formatDateTime, type Text } from '@goldsilver/domain/format';
import { lockCustomer, type Moment } from '../../ledger/index.ts';
import type { Db } from '../../platform/database/tables.ts';
import { notify } from '../../platform/outbox.ts';
import { alreadyDecided, notFound, refuse } from '../../platform/refusal.ts';
import { getUser, holdUntil, noWrongPins, revokeSessions, trustDevice, updateUser } from '../identity/index.ts';
import type { Review } from './tables.ts';

async function conclude(trx: Db, id: string, state: Review['state'], note: Text | null): Promise<Review> {
  const review = await trx
    .selectFrom('identity_reviews')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
  if (review.state !== 'pending') throw alreadyDecided();
  for (const userId of [...new Set([review.user_id, review.subject_id ?? review.user_id])].sort())
    await lockCustomer(trx, userId);
  await trx.updateTable('identity_reviews').set({ state, note, new_pin_hash: null }).where('id', '=', id).execute();
  return review;
}

async function verifyAccount(trx: Db, { user_id: userId, national_id }: Review, now: Date): Promise<void> {
  const other = await trx
    .selectFrom('users')
    .select('id')
    .where('national_id', '=', national_id)
    .where('kyc_state', '=', 'verified')
    .executeTakeFirst();
  if (other)
    throw refuse(422, 'national_id_taken', {
      en: 'This national ID already has a verified account.',
      fa: 'با این کد ملی پیش‌تر حسابی تأیید شده است.',
    });
  await updateUser(trx, userId, { kyc_state: 'verified' });
  const body = {
    en: 'Add your bank card, and you can buy your first gram.',
    fa: 'کارت بانکی خود را ثبت کنید و نخستین خرید را انجام دهید.',
  };
  await notify(
    trx,
    {
      userId,
      kind: 'kyc',
      title: { en: 'You are verified', fa: 'احراز هویت شما تأیید شد' },
      body,
      link: '/cards',
      sms: true,
    },
    now,
  );
}

/** Whatever was lost, someone else may have it: so a new PIN, every other device signed out, and the hold on outflows. */
async function restoreAccount(trx: Db, review: Review, moment: Moment): Promise<void> {
  const { now } = moment;
  const subject = review.subject_id ? await getUser(trx, review.subject_id) : undefined;
  if (!subject || (subject.kyc_state === 'verified' && subject.national_id !== review.national_id)) {
    throw refuse(422, 'not_account_holder', {
      en: "The national ID is not this account's.",
      fa: 'این کد ملی با صاحب حساب یکی نیست.',
    });
  }
  const hold_until = holdUntil(moment);
  const unfrozen = review.purpose === 'unfreeze' && { frozen_at: null };
  await updateUser(trx, subject.id, {
    pin_hash: review.new_pin_hash,
    ...noWrongPins,
    stranger_pin_failures: 0,
    stranger_pin_locked_until: null,
    hold_until,
    ...unfrozen,
  });
  await trustDevice(trx, { id: subject.id, sessionId: review.session_id }, now, { alone: true });
  if (review.purpose === 'phone') {
    const asker = await getUser(trx, review.user_id);
    if (asker.kyc_state === 'verified')
      throw refuse(422, 'already_verified', {
        en: 'The new number has a verified account of its own.',
        fa: 'با شمارهٔ تازه پیش‌تر حساب دیگری تأیید شده است.',
      });
    await updateUser(trx, asker.id, { phone: `retired ${asker.id}` });
    await revokeSessions(trx, { user_id: asker.id }, now);
    await updateUser(trx, subject.id, { phone: asker.phone });
  }
  const body = {
    en: `Use your new PIN from now on. Outflows wait until ${formatDateTime(hold_until, 'en')}.`,
    fa: `از این پس با رمز تازه وارد شوید. خروج دارایی تا ${formatDateTime(hold_until, 'fa')} متوقف است.`,
  };
  await notify(
    trx,
    {
      userId: subject.id,
      kind: 'kyc',
      title: { en: 'Your account is restored', fa: 'حساب شما بازیابی شد' },
      body,
      link: '/profile',
      sms: true,
    },
    now,
  );
}

export async function approveReview(trx: Db, id: string, moment: Moment): Promise<Review> {
  const review = await conclude(trx, id, 'verified', null);
  await (review.purpose === 'kyc' ? verifyAccount(trx, review, moment.now) : restoreAccount(trx, review, moment));
  return review;
}

export async function rejectReview(trx: Db, id: string, reason: Text, now: Date): Promise<Review> {
  const review = await conclude(trx, id, 'rejected', reason);
  if (review.purpose === 'kyc') await updateUser(trx, review.user_id, { kyc_state: 'rejected', kyc_note: reason });
  await notify(
    trx,
    {
      userId: review.user_id,
      kind: 'kyc',
      title: { en: 'We could not verify you', fa: 'احراز هویت تأیید نشد' },
      body: reason,
      link: '/profile',
      sms: true,
    },
    now,
  );
  return review;
}
