import { formatDigits } from '@goldsilver/domain/format';
import { sql } from 'kysely';
import type { Db } from './database/tables.ts';
import { rateLimited } from './refusal.ts';

export interface Limit {
  key: string;
  most: number;
  minutes: number;
}

/** Counts one attempt, for all processes together, and refuses it when its window has had too many. */
export async function countAttempt(db: Db, { key, most, minutes }: Limit, now: Date): Promise<void> {
  const fresh = sql`attempts.resets_at <= ${now}`;
  const { count, resets_at } = await db
    .insertInto('attempts')
    .values({ key, count: 1, resets_at: new Date(now.getTime() + minutes * 60_000) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${fresh} then 1 else attempts.count + 1 end`,
        resets_at: sql`case when ${fresh} then excluded.resets_at else attempts.resets_at end`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (count <= most) return;
  const seconds = Math.ceil((resets_at.getTime() - now.getTime()) / 1_000);
  const wait = Math.ceil(seconds / 60);
  throw rateLimited(
    {
      en: `Too many tries. Try again in ${wait} min.`,
      fa: `تعداد تلاش‌ها زیاد است. ${formatDigits(wait, 'fa')} دقیقهٔ دیگر دوباره تلاش کنید.`,
    },
    seconds,
  );
}

export async function forgetAttempts(db: Db, ...keys: string[]): Promise<void> {
  await db.deleteFrom('attempts').where('key', 'in', keys).execute();
}
