import { sql } from 'kysely';
import { lockCustomer } from '../../ledger/index.ts';
import type { Db } from '../../platform/database/tables.ts';
import { countByKey, type KeyUse, sealedColumn } from '../../platform/key-uses.ts';
import { notify } from '../../platform/outbox.ts';
import { pinsVoided } from './pin.ts';
import { BIOMETRIC_PURPOSE } from './sessions.ts';

export const pinUse: KeyUse = {
  name: 'PINs',
  count: ({ db }) => countByKey(db, sql`select pin_hash as made from users`),
  remedy: 'Each moves when its customer next gives it. --reset-pins sends the rest to an identity review.',
};

export const keyUses = [
  pinUse,
  sealedColumn({
    name: 'biometric secrets',
    table: 'sessions',
    column: 'biometric_secret',
    purpose: BIOMETRIC_PURPOSE,
  }),
];

const resetNotice = {
  kind: 'identity',
  title: { en: 'Please choose a new PIN', fa: 'لطفاً رمز تازه‌ای انتخاب کنید' },
  body: {
    en: 'For your safety, your old PIN no longer works. Your money and metal are untouched. Reset your PIN in the app.',
    fa: 'برای امنیت شما، رمز پیشین دیگر پذیرفته نمی‌شود. دارایی شما محفوظ است. رمز خود را در برنامه بازیابی کنید.',
  },
  link: '/recovery',
  sms: true,
};

/** Gives up the PINs that are still under a key, and tells their owners. Returns how many there were. */
export async function resetPinsUnder(db: Db, keyId: string, now: Date): Promise<number> {
  const underKey = sql<boolean>`starts_with(pin_hash, ${`${keyId}:`})`;
  let count = 0;
  for (const { id } of await db.selectFrom('users').select('id').where(underKey).execute()) {
    await db.transaction().execute(async (trx) => {
      await lockCustomer(trx, id);
      const { numUpdatedRows } = await trx
        .updateTable('users')
        .set(pinsVoided)
        .where('id', '=', id)
        .where(underKey)
        .executeTakeFirst();
      if (numUpdatedRows === 0n) return;
      await notify(trx, { userId: id, ...resetNotice }, now);
      count++;
    });
  }
  return count;
}
