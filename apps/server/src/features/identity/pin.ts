import { compact } from '@goldsilver/domain/typing';
import type { Moment } from '../../ledger/index.ts';
import type { Keyring } from '../../platform/keyring.ts';
import type { Refusal } from '../../platform/refusal.ts';
import { pinLocked, pinWithdrawn, wrongPin } from './refusals.ts';
import { pinLockMinutes, pinTries, pinTriesBeforeReset } from './settings.ts';

/** More wrong PINs than any setting lets a customer make. */
const VOIDED = 1_000;

export interface PinTries {
  pin_failures: number;
  pin_locked_until: Date | null;
}

/**
 * A keyed hash salted with the customer's id. A slow hash could not protect a million possible values;
 * a key that is not in the database does.
 */
export function hashPin(keys: Keyring, userId: string, pin: string): string {
  return keys.hash('pin', `${userId} ${pin}`);
}

export function pinMatches(keys: Keyring, userId: string, typedPin: string, hash: string): boolean {
  return keys.matches('pin', `${userId} ${compact(typedPin)}`, hash);
}

/** Only a customer who gives the right PIN lets its hash move to the current key. */
export function rehashPin(keys: Keyring, userId: string, rightPin: string): { pin_hash: string } {
  return { pin_hash: hashPin(keys, userId, compact(rightPin)) };
}

export function pinLock({ pin_failures, pin_locked_until }: PinTries, { now, settings }: Moment): Refusal | undefined {
  if (pin_failures >= VOIDED) return pinWithdrawn();
  if (pin_failures >= settings.get(pinTriesBeforeReset)) return pinLocked(null);
  return pin_locked_until && pin_locked_until > now ? pinLocked(pin_locked_until) : undefined;
}

export function afterWrongPin(before: PinTries, { now, settings }: Moment): { tries: PinTries; refusal: Refusal } {
  const pin_failures = before.pin_failures + 1;
  const allowed = settings.get(pinTries);
  const triesLeft = (allowed - (pin_failures % allowed)) % allowed;
  const pin_locked_until = triesLeft === 0 ? new Date(now.getTime() + settings.get(pinLockMinutes) * 60_000) : null;
  return { tries: { pin_failures, pin_locked_until }, refusal: wrongPin(triesLeft) };
}

export const noWrongPins: PinTries = { pin_failures: 0, pin_locked_until: null };

/** A PIN that nothing matches, on any device. It is not null: an account with no PIN lets an SMS code choose one. */
export const pinsVoided = { pin_hash: 'voided', pin_failures: VOIDED, stranger_pin_failures: VOIDED };
