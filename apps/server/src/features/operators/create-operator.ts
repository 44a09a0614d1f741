import { DAY_MS } from '@goldsilver/domain/calendar';
import { z } from 'zod';
import { field, saying } from '../../platform/api/fields.ts';
import { roles } from '../../platform/api/routes.ts';
import type { Db } from '../../platform/database/tables.ts';
import { newId } from '../../platform/ids.ts';
import type { Keyring } from '../../platform/keyring.ts';
import { newTotpSecret } from './credentials.ts';

const SETUP_DAYS = 3;

export const username = z
  .string()
  .trim()
  .toLowerCase()
  .refine(
    (name) => /^[a-z][\w.-]{2,39}$/.test(name),
    saying({ en: 'A username is 3 to 40 Latin letters and digits.', fa: 'نام کاربری ۳ تا ۴۰ حرف و رقم لاتین است.' }),
  );
export const newOperator = z.object({ username, name: field.text(100), role: z.enum(roles) });

export function hashSetupCode(keys: Keyring, code: string): string {
  return keys.hash('operator set-up', code);
}

/** Makes an operator who can do nothing until they use the set-up code. For an existing username, it replaces lost credentials. */
export async function inviteOperator(
  db: Db,
  keys: Keyring,
  operator: z.output<typeof newOperator>,
  setupHash: string,
  now: Date,
): Promise<string> {
  const invited = {
    ...operator,
    password_hash: null,
    totp_secret: newTotpSecret(keys),
    setup_hash: setupHash,
    setup_expires_at: new Date(now.getTime() + SETUP_DAYS * DAY_MS),
    disabled_at: null,
  };
  const { id } = await db
    .insertInto('operators')
    .values({ ...invited, id: newId(now), created_at: now })
    .onConflict((conflict) => conflict.column('username').doUpdateSet(invited))
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .updateTable('operator_sessions')
    .set({ revoked_at: now })
    .where('operator_id', '=', id)
    .where('revoked_at', 'is', null)
    .execute();
  return id;
}
