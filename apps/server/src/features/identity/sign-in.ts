import { randomInt } from 'node:crypto';
import type { Language } from '@goldsilver/domain/format';
import { countAttempt, forgetAttempts, networkOf, uncountAttempt } from '../../platform/attempts.ts';
import type { Db } from '../../platform/database/tables.ts';
import { newId } from '../../platform/ids.ts';
import { refuse, unavailable } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
import { hashSecret } from './sessions.ts';
import { codeSeconds, codesPerAddress, codesPerDay, codesPerHour, codeTries } from './settings.ts';
import type { User } from './tables.ts';
import { createUser, findUserByPhone, getUser } from './users.ts';

const WINDOW_MINUTES = 15;

interface Asker {
  phone: string;
  deviceKey?: string;
}

/** Each known device has its own code and counters, and all unknown ones share a set, so a stranger locks out only strangers. */
async function scopeOf(db: Db, { phone, deviceKey }: Asker): Promise<string> {
  const known = deviceKey
    ? await db
        .selectFrom('devices')
        .innerJoin('users', 'users.id', 'user_id')
        .select('devices.id')
        .where('phone', '=', phone)
        .where('key_hash', '=', hashSecret(deviceKey))
        .where('trusted_at', 'is not', null)
        .executeTakeFirst()
    : undefined;
  return known ? `${phone} ${known.id}` : phone;
}

export async function sendCode(
  { db, clock, settings, keys, providers, log }: Services,
  asker: Asker,
  address: string,
): Promise<void> {
  const now = clock.now();
  const scope = await scopeOf(db, asker);
  await countAttempt(db, { key: `codes sent ${scope}`, most: settings.get(codeTries), minutes: WINDOW_MINUTES }, now);
  const isStranger = scope === asker.phone;
  if (isStranger)
    await countAttempt(
      db,
      { key: `codes from ${networkOf(address)}`, most: settings.get(codesPerAddress), minutes: 60 },
      now,
    );
  // Signing in clears the short limit, but not this one: else whoever holds one number could order codes without end.
  const daily = {
    key: `codes today ${asker.phone} ${isStranger ? 'unknown' : 'known'}`,
    most: settings.get(codesPerDay),
    minutes: 24 * 60,
  };
  await countAttempt(db, daily, now);
  if (isStranger) await countAttempt(db, { key: 'codes', most: settings.get(codesPerHour), minutes: 60 }, now);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const row = {
    scope,
    code_hash: keys.hash('code', `${scope} ${code}`),
    expires_at: new Date(now.getTime() + settings.get(codeSeconds) * 1_000),
  };
  await db
    .insertInto('sign_in_codes')
    .values(row)
    .onConflict((conflict) => conflict.column('scope').doUpdateSet(row))
    .execute();
  await providers.sms.sendCode(asker.phone, code).catch(async (err) => {
    log.error({ err }, 'a sign-in code was not sent');
    await uncountAttempt(db, daily);
    throw unavailable();
  });
}

/** Spends the code, and returns the number's account, new if it had none. */
export async function verifyCode(
  { db, clock, settings, keys }: Services,
  asker: Asker & { code: string },
  language: Language,
): Promise<User> {
  const now = clock.now();
  const scope = await scopeOf(db, asker);
  // Counted before the check and apart from the code, so that neither guessing at once nor a resend buys more tries.
  await countAttempt(db, { key: `codes tried ${scope}`, most: settings.get(codeTries), minutes: WINDOW_MINUTES }, now);

  return db.transaction().execute(async (trx) => {
    const hashes = keys.ids.map((keyId) => keys.hash('code', `${scope} ${asker.code}`, keyId));
    const spent = await trx
      .deleteFrom('sign_in_codes')
      .where('scope', '=', scope)
      .where('code_hash', 'in', hashes)
      .where('expires_at', '>', now)
      .returning('scope')
      .executeTakeFirst();
    if (!spent)
      throw refuse(401, 'wrong_code', {
        en: 'That code is wrong or has expired.',
        fa: 'کد نادرست است یا اعتبار آن تمام شده است.',
      });
    await forgetAttempts(trx, `codes tried ${scope}`, `codes sent ${scope}`);
    const user = await findUserByPhone(trx, asker.phone);
    if (user) return user;
    const id = newId(now);
    await createUser(trx, { id, phone: asker.phone, language, created_at: now });
    return getUser(trx, id);
  });
}
