import { lockCustomer } from '../../ledger/index.ts';
import type { SignedInCustomer } from '../../platform/api/routes.ts';
import type { Db } from '../../platform/database/tables.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
import { afterWrongPin, noWrongPins, pinLock, pinMatches, rehashPin } from './pin.ts';
import { pinRequired } from './refusals.ts';
import { requireSession } from './sessions.ts';
import { getUser, updateUser } from './users.ts';

/** Runs `change` behind the PIN, for what moves no money. It takes the commands' lock, so both share one count of wrong PINs. */
export async function withPin(
  { db, clock, settings, keys }: Services,
  customer: SignedInCustomer,
  pin: unknown,
  change: (trx: Db, restricted: boolean) => Promise<unknown>,
): Promise<void> {
  const moment = { now: clock.now(), settings };
  const outcome = await db.transaction().execute(async (trx) => {
    await lockCustomer(trx, customer.id);
    const { restricted } = await requireSession(trx, customer.sessionId, { anyDevice: true });
    const user = await getUser(trx, customer.id);
    const before = restricted
      ? { pin_failures: user.stranger_pin_failures, pin_locked_until: user.stranger_pin_locked_until }
      : user;
    const locked = pinLock(before, moment);
    if (locked || typeof pin !== 'string' || !pin || !user.pin_hash) return locked ?? pinRequired();

    const wrong = pinMatches(keys, user.id, pin, user.pin_hash) ? undefined : afterWrongPin(before, moment);
    const tries = wrong?.tries ?? noWrongPins;
    await updateUser(
      trx,
      user.id,
      restricted
        ? { stranger_pin_failures: tries.pin_failures, stranger_pin_locked_until: tries.pin_locked_until }
        : tries,
    );
    if (!wrong && !keys.isCurrent(user.pin_hash)) await updateUser(trx, user.id, rehashPin(keys, user.id, pin));
    // Returned rather than thrown, so that the count commits.
    return wrong?.refusal ?? change(trx, restricted);
  });
  if (outcome instanceof Refusal) throw outcome;
}
