import { createSigner, createVerifier } from 'fast-jwt';
import type { SignedInCustomer } from './api/routes.ts';
import type { Keyring } from './keyring.ts';

/** A recent token's signature is checked once. Its expiry still applies. */
const REMEMBERED_TOKENS = 10_000;

/** A token only names a session, which is looked up on every request, so that revoking it takes effect at once. */
export interface Tokens {
  /** Without a lifetime the token lasts as long as its session. */
  issue(session: SignedInCustomer, lifetimeSeconds?: number): string;
  read(token: string): SignedInCustomer | undefined;
}

/** Customers and operators sign with different keys, so that neither's token means anything to the other's routes. */
export function createTokens(keys: Keyring, audience: 'customer' | 'operator'): Tokens {
  const keyOf = (keyId?: string): Buffer => keys.derive(`${audience} token`, keyId).export();
  const sign = createSigner({ key: keyOf(), algorithm: 'HS256', kid: keys.ids[0] });
  const verifiers = keys.ids.map((keyId) =>
    createVerifier({ key: keyOf(keyId), algorithms: ['HS256'], cache: REMEMBERED_TOKENS }),
  );

  return {
    issue: ({ id, sessionId }, lifetimeSeconds) =>
      sign({
        sub: id,
        sid: sessionId,
        ...(lifetimeSeconds && { exp: Math.floor(Date.now() / 1_000) + lifetimeSeconds }),
      }),
    read(token): SignedInCustomer | undefined {
      for (const verify of verifiers) {
        try {
          const { sub, sid } = verify(token);
          return { id: sub, sessionId: sid };
        } catch {
          // Not this key's token; an older key may have signed it.
        }
      }
      return undefined;
    },
  };
}
