import { z } from 'zod';
import { lockCustomer } from '../../ledger/index.ts';
import { field } from '../../platform/api/fields.ts';
import { countAttempt } from '../../platform/attempts.ts';
import { newId } from '../../platform/ids.ts';
import type { Services } from '../feature.ts';
import { loadMarket } from '../prices/index.ts';
import { MAX_EACH, tooMany } from './refusals.ts';
import type { PriceAlert } from './tables.ts';

export const alertRequest = z.object({ metal: field.metal, price: field.price });

/** An alert waits for the sell price to come to it, from whichever side that is on now. */
export async function setAlert(
  { db, clock }: Services,
  userId: string,
  { metal, price }: z.output<typeof alertRequest>,
): Promise<PriceAlert> {
  // Each alert costs an SMS.
  await countAttempt(db, { key: `alerts ${userId}`, most: 2 * MAX_EACH, minutes: 24 * 60 }, clock.now());
  const direction = price > ((await loadMarket(db))[metal]?.sell ?? 0n) ? 'above' : 'below';
  const alert: PriceAlert = { id: newId(clock.now()), user_id: userId, metal, direction, price };
  await db.transaction().execute(async (trx) => {
    await lockCustomer(trx, userId);
    const waiting = await trx.selectFrom('price_alerts').select('id').where('user_id', '=', userId).execute();
    if (waiting.length >= MAX_EACH) throw tooMany();
    await trx.insertInto('price_alerts').values(alert).execute();
  });
  return alert;
}
