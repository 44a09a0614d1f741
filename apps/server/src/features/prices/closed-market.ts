import { formatRial } from '@goldsilver/domain/format';
import { type Metal, type Rial, smaller } from '@goldsilver/domain/money';
import { sql } from 'kysely';
import { NIL as DEALER } from 'uuid';
import type { Changes, Moment } from '../../ledger/index.ts';
import type { Db } from '../../platform/database/tables.ts';
import { type Refusal, refuse } from '../../platform/refusal.ts';
import type { Market } from './market.ts';
import { closedCustomerCap, closedDealerCap } from './settings.ts';

/** Counts a trade on the dealer's own quote against the caps, or refuses it. Call it last, once nothing else can refuse. */
export type CountClosedTrade = (changes: Changes, userId: string, metal: Metal, valueRial: Rial) => Refusal | undefined;

/** While the source market is open this reads nothing. While it is shut, the dealer's row makes batches take turns. */
export async function loadClosedMarketCaps(
  db: Db,
  market: Market,
  userIds: string[],
  { settings }: Moment,
): Promise<CountClosedTrade> {
  // A metal whose feed has died still carries an earlier closing.
  const [closedSince] = Object.values(market)
    .flatMap(({ closed_since }) => closed_since ?? [])
    .sort((a, b) => b.getTime() - a.getTime());
  if (!closedSince) return () => undefined;
  const { rows } = await sql<{ user_id: string; value_rial: Rial }>`
    insert into closed_market_trades select ${closedSince}, unnest(${[...new Set([DEALER, ...userIds])]}::uuid[]), 0
    on conflict (closed_since, user_id) do update set value_rial = closed_market_trades.value_rial
    returning user_id, value_rial`.execute(db);
  const traded = new Map(rows.map((row) => [row.user_id, row.value_rial]));

  return (changes, userId, metal, valueRial) => {
    if (!market[metal]?.closed_since) return undefined;
    const left = smaller(
      settings.get(closedCustomerCap) - (traded.get(userId) ?? 0n),
      settings.get(closedDealerCap) - (traded.get(DEALER) ?? 0n),
    );
    if (valueRial > left) {
      const room = left > 0n ? left : 0n;
      const text = {
        en: `Until the market opens you can trade ${formatRial(room, 'en')} more.`,
        fa: `تا بازگشایی بازار، ${formatRial(room, 'fa')} دیگر می‌توانید معامله کنید.`,
      };
      return refuse(422, 'closed_market_cap', text, { leftRial: String(room) });
    }
    for (const user_id of [userId, DEALER]) {
      const value_rial = (traded.get(user_id) ?? 0n) + valueRial;
      traded.set(user_id, value_rial);
      changes.update('closed_market_trades', { closed_since: closedSince, user_id }, { value_rial });
    }
    return undefined;
  };
}
