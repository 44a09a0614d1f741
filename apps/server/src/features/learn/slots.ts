import { formatDateTime } from '@goldsilver/domain/format';
import { lockCustomer } from '../../ledger/index.ts';
import type { Db } from '../../platform/database/tables.ts';
import { firstIdAt, newId } from '../../platform/ids.ts';
import { notify } from '../../platform/outbox.ts';
import { notFound, type Refusal, refuse } from '../../platform/refusal.ts';
import type { Consultation } from './tables.ts';

const slotTaken = (): Refusal =>
  refuse(422, 'slot_taken', {
    en: 'That time is no longer free. Choose another.',
    fa: 'این زمان دیگر آزاد نیست. زمان دیگری انتخاب کنید.',
  });

/** A slot's id is made from its time, so that the operators' list runs in the order of the day. */
export async function addSlots(db: Db, times: Date[]): Promise<void> {
  await db
    .insertInto('consultation_slots')
    .values(times.map((at) => ({ id: firstIdAt(at), at })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The unique index is what keeps a slot from being booked twice. */
export async function book(trx: Db, userId: string, slotAt: Date, now: Date): Promise<Consultation> {
  await lockCustomer(trx, userId);
  const held = await trx
    .selectFrom('consultations')
    .select('id')
    .where('user_id', '=', userId)
    .where('state', '=', 'booked')
    .where('slot_at', '>', now)
    .executeTakeFirst();
  if (held)
    throw refuse(422, 'already_booked', {
      en: 'You already have a consultation. Cancel it to choose another time.',
      fa: 'یک نوبت مشاوره دارید. برای انتخاب زمان دیگر، آن را لغو کنید.',
    });
  await trx
    .selectFrom('consultation_slots')
    .select('id')
    .where('at', '=', slotAt)
    .where('at', '>', now)
    .forShare()
    .executeTakeFirstOrThrow(slotTaken);
  return trx
    .insertInto('consultations')
    .values({ id: newId(now), user_id: userId, slot_at: slotAt, state: 'booked' })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(slotTaken);
}

/** Marks a slot's consultation done, or removes the slot and tells whoever had it. */
export async function closeSlot(
  trx: Db,
  id: string,
  state: 'done' | 'cancelled',
  now: Date,
): Promise<{ at: Date; userId?: string }> {
  const { at } = await trx
    .selectFrom('consultation_slots')
    .select('at')
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
  const booking = await trx
    .updateTable('consultations')
    .set({ state })
    .where('slot_at', '=', at)
    .where('state', '=', 'booked')
    .returning('user_id')
    .executeTakeFirst();
  if (state === 'cancelled') await trx.deleteFrom('consultation_slots').where('id', '=', id).execute();
  if (state === 'cancelled' && booking) {
    const text = {
      en: `We cannot keep ${formatDateTime(at, 'en')}. Please choose another time.`,
      fa: `نوبت ${formatDateTime(at, 'fa')} برگزار نمی‌شود. لطفاً زمان دیگری انتخاب کنید.`,
    };
    await notify(
      trx,
      {
        userId: booking.user_id,
        kind: 'learn',
        title: { en: 'Consultation cancelled', fa: 'نوبت مشاوره لغو شد' },
        body: text,
        link: '/consultation',
        sms: true,
      },
      now,
    );
  }
  return { at, userId: booking?.user_id };
}
