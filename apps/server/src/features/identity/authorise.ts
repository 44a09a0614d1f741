import { createHmac } from 'node:crypto';
import { sql } from 'kysely';
import type { Authorise, CustomerCaller, Guard, Moment, Writes } from '../../ledger/index.ts';
import { type Keyring, sameText } from '../../platform/keyring.ts';
import type { Platform } from '../../platform/platform.ts';
import { type Refusal, unauthenticated } from '../../platform/refusal.ts';
import { afterWrongPin, noWrongPins, pinLock, pinMatches, rehashPin } from './pin.ts';
import {
  accountFrozen,
  kycPending,
  kycRequired,
  outflowHeld,
  pinRequired,
  pinWantedOnce,
  wrongSignature,
} from './refusals.ts';
import { BIOMETRIC_PURPOSE } from './sessions.ts';
import type { User } from './tables.ts';

type Standing = Pick<User, 'kyc_state' | 'frozen_at' | 'hold_until'>;
type Credentials = Standing & Pick<User, 'pin_hash' | 'pin_failures' | 'pin_locked_until'>;

interface SessionRow extends Credentials {
  id: string;
  user_id: string;
  restricted: boolean;
  biometric_secret: Buffer | null;
}

/** Why this account may not do what `guard` covers. Jobs that act for a customer ask too. */
export function standingRefusal(
  { kyc_state, frozen_at, hold_until }: Standing,
  guard: Guard,
  now: Date,
): Refusal | undefined {
  if (guard === 'signed-in') return undefined;
  if (kyc_state !== 'verified') return kyc_state === 'pending' ? kycPending() : kycRequired();
  if (frozen_at) return accountFrozen();
  return guard === 'send' && hold_until && hold_until > now ? outflowHeld(hold_until) : undefined;
}

function signatureMatches(
  keys: Keyring,
  sealedSecret: Buffer | null,
  { value, signedText }: { value: string; signedText: string },
): boolean {
  if (!sealedSecret) return false;
  const expected = createHmac('sha256', keys.open(BIOMETRIC_PURPOSE, sealedSecret)).update(signedText).digest('hex');
  return sameText(expected, value.toLowerCase());
}

function confirm(
  keys: Keyring,
  caller: CustomerCaller,
  session: SessionRow,
  user: Credentials,
  writes: Writes,
  moment: Moment,
): Refusal | undefined {
  const locked = pinLock(user, moment);
  if (locked) return locked;
  if (!user.pin_hash) return pinRequired();
  const underOldKey = !keys.isCurrent(user.pin_hash);
  if (caller.signature && !caller.pin) {
    if (!signatureMatches(keys, session.biometric_secret, caller.signature)) return wrongSignature();
    // Someone who always uses a fingerprint would otherwise keep an old key alive for good.
    return underOldKey ? pinWantedOnce() : undefined;
  }
  if (!caller.pin) return pinRequired();

  const right = pinMatches(keys, caller.actorId, caller.pin, user.pin_hash);
  if (right && underOldKey) {
    const moved = rehashPin(keys, caller.actorId, caller.pin);
    Object.assign(user, moved);
    writes.update('users', { id: caller.actorId }, moved);
  }
  if (right && user.pin_failures === 0) return undefined;
  const { tries, refusal } = right ? { tries: noWrongPins, refusal: undefined } : afterWrongPin(user, moment);
  Object.assign(user, tries);
  writes.update('users', { id: caller.actorId }, tries);
  return refusal;
}

/** Reads under the customers' wallet locks, so wrong PINs are counted one by one however many arrive at once. */
export function createAuthorise({ keys, settings }: Platform): Authorise {
  return async (db, callers, now) => {
    const { rows } = await sql<SessionRow>`
      select sessions.id, user_id, restricted, biometric_secret,
        kyc_state, frozen_at, hold_until, pin_hash, pin_failures, pin_locked_until
      from sessions join users on users.id = user_id
      where sessions.id = any(${callers.map(({ sessionId }) => sessionId)}) and revoked_at is null`.execute(db);
    const sessions = new Map(rows.map((row) => [row.id, row]));
    // A customer's sessions share one count of wrong PINs.
    const users = new Map<string, Credentials>(rows.map((row) => [row.user_id, row]));

    return {
      admit({ sessionId }): Refusal | undefined {
        const session = sessions.get(sessionId);
        if (!session) return unauthenticated();
        return session.restricted ? pinRequired() : undefined;
      },
      permit({ actorId }, guard): Refusal | undefined {
        const user = users.get(actorId);
        return user ? standingRefusal(user, guard, now) : unauthenticated();
      },
      confirm(caller, writes): Refusal | undefined {
        const [session, user] = [sessions.get(caller.sessionId), users.get(caller.actorId)];
        return session && user ? confirm(keys, caller, session, user, writes, { now, settings }) : unauthenticated();
      },
    };
  };
}
