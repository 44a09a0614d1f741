import { publicKeyOf, type Statement } from '@goldsilver/domain/reserves';
import type { Keyring } from '../../platform/keyring.ts';

const secretOf = (keys: Keyring, keyId?: string): Buffer => keys.derive('reserves', keyId).export();

export function reservesKeyOf(keys: Keyring, keyId?: string): string {
  return publicKeyOf(secretOf(keys, keyId));
}

/** Apps and auditors hold the public key, so it changes only when the key behind it has been taken out of the keyring. */
export function signingSecret(keys: Keyring, previous: Statement | undefined): Buffer {
  return secretOf(
    keys,
    keys.ids.find((keyId) => reservesKeyOf(keys, keyId) === previous?.publicKey),
  );
}
