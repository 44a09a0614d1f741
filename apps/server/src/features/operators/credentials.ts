import { argon2, randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import { Secret, TOTP } from 'otpauth';
import { type Keyring, sameText } from '../../platform/keyring.ts';

export const TOTP_PURPOSE = 'totp secret';
/** OWASP's figures for Argon2id. They are stored with each hash, so they can be raised. */
const COST = { memory: 19_456, passes: 2 };

async function derive(password: string, salt: string, memory: number, passes: number): Promise<string> {
  const hash = await promisify(argon2)('argon2id', {
    message: password.normalize('NFKC'),
    nonce: salt,
    parallelism: 1,
    tagLength: 32,
    memory,
    passes,
  });
  return ['argon2id', memory, passes, salt, hash.toString('base64url')].join('$');
}

export function hashPassword(password: string): Promise<string> {
  return derive(password, randomBytes(16).toString('base64url'), COST.memory, COST.passes);
}

/** Takes as long with no hash as with one, so that timing does not say who is an operator. */
export async function passwordMatches(password: string, stored: string | null | undefined): Promise<boolean> {
  const [, memory = COST.memory, passes = COST.passes, salt = 'no such operator'] = stored?.split('$') ?? [];
  return sameText(await derive(password, salt, Number(memory), Number(passes)), stored ?? '');
}

export function newTotpSecret(keys: Keyring): Buffer {
  return keys.seal(TOTP_PURPOSE, randomBytes(20));
}

export function totpOf(keys: Keyring, operator: { username: string; totp_secret: Buffer }): TOTP {
  return new TOTP({
    issuer: 'Gold Silver Trading',
    label: operator.username,
    secret: Secret.fromHex(keys.open(TOTP_PURPOSE, operator.totp_secret).toString('hex')),
  });
}

/** The time step that `code` belongs to. Authenticators follow real time, even in the sandbox. */
export function stepOfCode(totp: TOTP, code: string): number | undefined {
  const timestamp = Date.now();
  const drift = totp.validate({ token: code, timestamp, window: 1 });
  return drift === null ? undefined : totp.counter({ timestamp }) + drift;
}
