import { formatDigits } from '@goldsilver/domain/format';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import type { Db } from './database/tables.ts';
import { rateLimited } from './refusal.ts';

export interface Limit {
  key: string;
  most: number;
  minutes: number;
}

/** What a limit by address counts under. One subscriber has a whole /64 of IPv6 addresses to choose from. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6
    ? `${parsed.toNormalizedString().split(':', 4).join(':')}::/64`
    : parsed.toString();
}

/** Counts one attempt, for all processes together. Returns the seconds to wait when its window has had too many. */
export async function tallyAttempt(db: Db, { key, most, minutes }: Limit, now: Date): Promise<number> {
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
  return count <= most ? 0 : Math.ceil((resets_at.getTime() - now.getTime()) / 1_000);
}

/** Counts one attempt, and refuses it when there have been too many. */
export async function countAttempt(db: Db, limit: Limit, now: Date): Promise<void> {
  const seconds = await tallyAttempt(db, limit, now);
  if (seconds === 0) return;
  const wait = Math.ceil(seconds / 60);
  throw rateLimited(
    {
      en: `Too many tries. Try again in ${wait} min.`,
      fa: `تعداد تلاش‌ها زیاد است. ${formatDigits(wait, 'fa')} دقیقهٔ دیگر دوباره تلاش کنید.`,
    },
    seconds,
  );
}

/** For an attempt that came to nothing through no fault of whoever made it. */
export async function uncountAttempt(db: Db, { key }: Limit): Promise<void> {
  await db.updateTable('attempts').set({ count: sql`count - 1` }).where('key', '=', key).execute();
}

export async function forgetAttempts(db: Db, ...keys: string[]): Promise<void> {
  await db.deleteFrom('attempts').where('key', 'in', keys).execute();
}
