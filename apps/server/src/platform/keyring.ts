import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  type KeyObject,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const KEY_PATTERN = /^([a-z0-9]{1,16}):([A-Za-z0-9_-]{43})$/;

/**
 * The server's secrets, which are never in the database. Each purpose gets its own derived key. Every hash and
 * ciphertext starts with its key's id, so that a new key can be put first while the older ones still open what they made.
 */
export interface Keyring {
  /** The current key's id comes first. */
  ids: string[];
  derive(purpose: string, keyId?: string): KeyObject;
  hash(purpose: string, text: string, keyId?: string): string;
  matches(purpose: string, text: string, hash: string): boolean;
  /** Whether the current key made this hash. */
  isCurrent(hash: string): boolean;
  seal(purpose: string, plain: Buffer): Buffer;
  open(purpose: string, sealed: Buffer): Buffer;
}

export function generateKey(): string {
  return `${randomBytes(4).toString('hex')}:${randomBytes(KEY_BYTES).toString('base64url')}`;
}

/** The key that made a hash or a ciphertext. */
export function keyIdOf(made: string | Buffer): string {
  return made.slice(0, made.indexOf(':')).toString();
}

export function sameText(a: string, b: string): boolean {
  const [left, right] = [Buffer.from(a), Buffer.from(b)];
  return left.length === right.length && timingSafeEqual(left, right);
}

/** `keys` is what `generateKey` makes, several separated by commas, the current one first. */
export function createKeyring(keys: string): Keyring {
  const listed = keys.split(',');
  const secrets = new Map(
    listed.map((key): [string, Buffer] => {
      const [, id, secret] = KEY_PATTERN.exec(key.trim()) ?? [];
      if (!id || !secret) throw new Error('A secret key must be an id, a colon and 32 bytes in base64url');
      return [id, Buffer.from(secret, 'base64url')];
    }),
  );
  if (secrets.size < listed.length) throw new Error('Two secret keys have the same id');
  const ids = [...secrets.keys()];
  const [currentId = ''] = ids;
  const currentPrefix = `${currentId}:`;
  const derived = new Map<string, KeyObject>();

  function derive(purpose: string, keyId = currentId): KeyObject {
    const known = derived.get(`${keyId} ${purpose}`);
    if (known) return known;
    const secret = secrets.get(keyId);
    if (!secret) throw new Error(`The secret key ${keyId} is missing`);
    const key = createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', purpose, KEY_BYTES)));
    derived.set(`${keyId} ${purpose}`, key);
    return key;
  }

  function hash(purpose: string, text: string, keyId = currentId): string {
    return `${keyId}:${createHmac('sha256', derive(purpose, keyId)).update(text).digest('base64url')}`;
  }

  return {
    ids,
    derive,
    hash,
    matches: (purpose, text, stored) => sameText(hash(purpose, text, keyIdOf(stored)), stored),
    isCurrent: (stored) => stored.startsWith(currentPrefix),
    seal(purpose, plain): Buffer {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv('aes-256-gcm', derive(purpose), nonce);
      return Buffer.concat([
        Buffer.from(currentPrefix),
        nonce,
        cipher.update(plain),
        cipher.final(),
        cipher.getAuthTag(),
      ]);
    },
    open(purpose, sealed): Buffer {
      const start = sealed.indexOf(':') + 1;
      const nonce = sealed.subarray(start, start + NONCE_BYTES);
      const decipher = createDecipheriv('aes-256-gcm', derive(purpose, keyIdOf(sealed)), nonce, {
        authTagLength: TAG_BYTES,
      });
      decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
      return Buffer.concat([decipher.update(sealed.subarray(start + NONCE_BYTES, -TAG_BYTES)), decipher.final()]);
    },
  };
}
