import { HOUR_MS } from '@goldsilver/domain/calendar';
import { MILLION, type Ppm, type PricePerGram } from '@goldsilver/domain/money';
import { sql } from 'kysely';
import type { Db, Tables } from '../../platform/database/tables.ts';
import { newId } from '../../platform/ids.ts';
import { invalidRequest } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
import { liveSellPriceAt, rollUp, storeCandles } from './candles.ts';
import { maxHourlyMove, maxStep } from './settings.ts';
import type { Price } from './tables.ts';

export const PRICES_CHANGED = 'prices';

export interface Offer extends Omit<Price, 'at'> {
  /** The source's own time. Without one, now. */
  at?: Date;
  typedBy?: string;
  /** Set on the dealer's own quote while the source market is shut. */
  closedSince?: Date;
  /** Skips the jump guard, and ends a pause. */
  confirmed?: boolean;
}

function movesMore(from: PricePerGram | null | undefined, to: PricePerGram, limit: Ppm): boolean {
  return from ? (to > from ? to - from : from - to) * MILLION > from * limit : false;
}

function refuseIfBad({ buy, sell, at }: Price, last: Price | undefined, now: Date): void {
  if (sell > buy)
    throw invalidRequest('sell', {
      en: 'The sell price cannot be above the buy price.',
      fa: 'قیمت فروش نمی‌تواند از قیمت خرید بیشتر باشد.',
    });
  if (at > now) throw invalidRequest('at', { en: 'The price is dated in the future.', fa: 'زمان قیمت در آینده است.' });
  if (last && at < last.at)
    throw invalidRequest('at', { en: 'A newer price is already published.', fa: 'قیمت تازه‌تری پیش‌تر منتشر شده است.' });
}

async function jumps(
  db: Db,
  { settings }: Services,
  price: Price,
  last: Tables['prices'],
  now: Date,
): Promise<boolean> {
  if (movesMore(last.buy, price.buy, settings.get(maxStep)) || movesMore(last.sell, price.sell, settings.get(maxStep)))
    return true;
  const hourAgo = new Date(now.getTime() - HOUR_MS);
  const earlier =
    last.confirmed_at && last.confirmed_at > hourAgo
      ? last.confirmed_sell
      : await liveSellPriceAt(db, price.metal, hourAgo);
  return movesMore(earlier, price.sell, settings.get(maxHourlyMove));
}

/** Publishes a price or holds it, inside the caller's transaction. A bad one is refused. */
export async function offerPriceIn(trx: Db, services: Services, offer: Offer): Promise<'published' | 'held'> {
  const { metal, buy, sell } = offer;
  await sql`select pg_advisory_xact_lock(hashtextextended(${`price ${metal}`}, 0))`.execute(trx);
  const last = await trx.selectFrom('prices').selectAll().where('metal', '=', metal).executeTakeFirst();
  const now = services.clock.now();
  const price = { metal, buy, sell, at: offer.at ?? now };
  refuseIfBad(price, last, now);
  await services.signals.send(trx, PRICES_CHANGED);

  const held = trx.selectFrom('held_prices').select('id').where('metal', '=', metal).where('state', '=', 'held');
  if (offer.confirmed)
    await trx.updateTable('held_prices').set({ state: 'discarded' }).where('id', 'in', held).execute();
  // The first held price stays put while the feed ticks on, so that the operator confirms the figure on the screen.
  else if (await held.executeTakeFirst()) return 'held';
  else if (last && (await jumps(trx, services, price, last, now))) {
    await trx
      .insertInto('held_prices')
      .values({ ...price, id: newId(now), typed_by: offer.typedBy, last_sell: last.sell })
      .execute();
    return 'held';
  }

  const row = {
    ...price,
    closed_since: offer.closedSince ?? null,
    ...((offer.confirmed || !last) && { confirmed_sell: sell, confirmed_at: now }),
  };
  await trx
    .insertInto('prices')
    .values(row)
    .onConflict((conflict) => conflict.column('metal').doUpdateSet(row))
    .execute();
  await storeCandles(trx, rollUp(metal, [price]), 'extend');
  for (const job of ['trading.fillCrossedOrders', 'savings.fireAlerts']) await services.jobs.enqueue(trx, job);
  return 'published';
}

export async function offerPrice(services: Services, offer: Offer): Promise<'published' | 'held'> {
  const state = await services.db.transaction().execute((trx) => offerPriceIn(trx, services, offer));
  await services.signals.refresh(PRICES_CHANGED);
  return state;
}
