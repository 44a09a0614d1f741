import { HOUR_MS } from '@goldsilver/domain/calendar';
import { searchKey } from '@goldsilver/domain/typing';
import type { Insertable, Updateable } from 'kysely';
import { lockCustomer, type Moment, openAccounts } from '../../ledger/index.ts';
import type { Db, Tables } from '../../platform/database/tables.ts';
import { notify } from '../../platform/outbox.ts';
import { notFound, type Refusal } from '../../platform/refusal.ts';
import { accountFrozen } from './refusals.ts';
import { holdHours } from './settings.ts';
import type { User } from './tables.ts';

/** `db` must be a transaction: a customer never exists without a wallet. */
export async function createUser(db: Db, user: Insertable<Tables['users']>): Promise<void> {
  await openAccounts(db, user.id);
  await db.insertInto('users').values(user).execute();
}

export function getUser(db: Db, id: string): Promise<User> {
  return db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

export async function readUsers(db: Db, ids: readonly string[]): Promise<Map<string, User>> {
  const users = await db.selectFrom('users').selectAll().where('id', 'in', ids).execute();
  return new Map(users.map((user) => [user.id, user]));
}

export function findUserByPhone(db: Db, phone: string): Promise<User | undefined> {
  return db.selectFrom('users').selectAll().where('phone', '=', phone).executeTakeFirst();
}

export async function updateUser(db: Db, id: string, values: Updateable<Tables['users']>): Promise<void> {
  await db.updateTable('users').set(values).where('id', '=', id).execute();
}

/** The name from each of its words onwards, however spaced, so that a search can start at a first or a family name. */
export function nameKeys(fullName: string): string[] {
  const words = fullName.split(/[\s\u200c]+/);
  return words.map((_word, index) => searchKey(words.slice(index).join(''))).filter(Boolean);
}

export function holdUntil({ now, settings }: Moment): Date {
  return new Date(now.getTime() + settings.get(holdHours) * HOUR_MS);
}

/** The refusal for sending what a customer asked for earlier, since a thief may have asked and the owner then frozen it. */
export async function loadFreeze(db: Db, userId: string): Promise<Refusal | undefined> {
  return (await getUser(db, userId)).frozen_at ? accountFrozen() : undefined;
}

/** Stops every money action but cancelling, until an identity review. */
export async function freezeAccount(db: Db, userId: string, now: Date): Promise<void> {
  await lockCustomer(db, userId);
  if ((await getUser(db, userId)).frozen_at) return;
  await updateUser(db, userId, { frozen_at: now });
  const title = { en: 'Your account is frozen', fa: 'حساب شما مسدود شد' };
  const body = {
    en: 'Your money and metal stay in your account until an identity review unfreezes it.',
    fa: 'دارایی شما در حساب محفوظ است و حساب با بررسی دوبارهٔ هویت باز می‌شود.',
  };
  await notify(db, { userId, kind: 'identity', title, body, link: '/profile', sms: true }, now);
}
