import { hash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@goldsilver/domain/calendar';
import { sql } from 'kysely';
import type { SignedInCustomer } from '../../platform/api/routes.ts';
import { gatherReads } from '../../platform/database/gather-reads.ts';
import type { Db } from '../../platform/database/tables.ts';
import { firstIdAt, newId } from '../../platform/ids.ts';
import { unauthenticated } from '../../platform/refusal.ts';
import { pinRequired } from './refusals.ts';

export const BIOMETRIC_PURPOSE = 'biometric secret';
const IDLE_DAYS = 30;
/** However much it is used, a session then needs an SMS code again. */
const LONGEST_DAYS = 180;

interface LiveSession {
  id: string;
  device_id: string;
  restricted: boolean;
  biometrics: boolean;
}

interface Admission {
  /** Lets in a device that has not yet given the PIN. */
  anyDevice: boolean;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on `customer` and `any-device` routes only. */
    session: LiveSession;
  }
}

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** For secrets too random to guess, which therefore need no key. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

interface NewSession {
  userId: string;
  deviceKey: string;
  deviceName: string;
  hasPin: boolean;
}

/** On an account with a PIN, a device that has never given it gets a restricted session. */
export async function openSession(
  db: Db,
  { userId, deviceKey, deviceName, hasPin }: NewSession,
  now: Date,
): Promise<SignedInCustomer & { refreshToken: string; restricted: boolean }> {
  const device = await db
    .insertInto('devices')
    .values({
      id: newId(now),
      user_id: userId,
      key_hash: hashSecret(deviceKey),
      name: deviceName,
      created_at: now,
      seen_at: now,
    })
    .onConflict((conflict) => conflict.columns(['user_id', 'key_hash']).doUpdateSet({ seen_at: now }))
    .returning(['id', 'trusted_at'])
    .executeTakeFirstOrThrow();
  const [sessionId, secret, restricted] = [newId(now), newSecret(), hasPin && !device.trusted_at];
  await db
    .insertInto('sessions')
    .values({
      id: sessionId,
      user_id: userId,
      device_id: device.id,
      restricted,
      refresh_hash: hashSecret(secret),
      refreshed_at: now,
    })
    .execute();
  return { id: userId, sessionId, restricted, refreshToken: `${sessionId}.${secret}` };
}

export async function refreshSession(db: Db, refreshToken: string, now: Date): Promise<SignedInCustomer> {
  const [, sessionId, secret] = /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\.(.+)$/.exec(refreshToken) ?? [];
  if (!sessionId || !secret) throw unauthenticated();
  const session = await db
    .updateTable('sessions')
    .set({ refreshed_at: now })
    .where('id', '=', sessionId)
    .where('refresh_hash', '=', hashSecret(secret))
    .where('revoked_at', 'is', null)
    .where('id', '>=', firstIdAt(new Date(now.getTime() - LONGEST_DAYS * DAY_MS)))
    .where('refreshed_at', '>', new Date(now.getTime() - IDLE_DAYS * DAY_MS))
    .returning(['user_id', 'device_id'])
    .executeTakeFirstOrThrow(unauthenticated);
  await db.updateTable('devices').set({ seen_at: now }).where('id', '=', session.device_id).execute();
  return { id: session.user_id, sessionId };
}

async function readSessions(db: Db, ids: readonly string[]): Promise<Map<string, LiveSession>> {
  const { rows } = await sql<LiveSession>`select id, device_id, restricted, biometric_secret is not null as biometrics
    from sessions where id = any(${ids}) and revoked_at is null`.execute(db);
  return new Map(rows.map((row) => [row.id, row]));
}

function admit(session: LiveSession | undefined, { anyDevice }: Admission): LiveSession {
  if (!session) throw unauthenticated();
  if (session.restricted && !anyDevice) throw pinRequired();
  return session;
}

export async function requireSession(db: Db, sessionId: string, admission: Admission): Promise<LiveSession> {
  return admit((await readSessions(db, [sessionId])).get(sessionId), admission);
}

/** `requireSession` for requests as they arrive. */
export function createSessionCheck(db: Db): (sessionId: string, admission: Admission) => Promise<LiveSession> {
  const readSession = gatherReads((ids) => readSessions(db, ids));
  return async (sessionId, admission) => admit(await readSession(sessionId), admission);
}

export async function revokeSessions(
  db: Db,
  match: { user_id: string; id?: string; device_id?: string },
  now: Date,
): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ revoked_at: now, biometric_secret: null })
    .where((where) => where.and(match))
    .where('revoked_at', 'is', null)
    .execute();
}

/** Each must then give the PIN again, as a new device does. */
export async function forgetDevices(db: Db, userId: string): Promise<void> {
  await db.updateTable('devices').set({ trusted_at: null }).where('user_id', '=', userId).execute();
}

/** Makes this session's device known. With `alone`, every other device is signed out and forgotten. */
export async function trustDevice(
  db: Db,
  { id, sessionId }: SignedInCustomer,
  now: Date,
  options: { alone: boolean },
): Promise<void> {
  if (options.alone) {
    await forgetDevices(db, id);
    await db
      .updateTable('sessions')
      .set({ revoked_at: now, biometric_secret: null })
      .where('user_id', '=', id)
      .where('id', '<>', sessionId)
      .where('revoked_at', 'is', null)
      .execute();
  }
  const session = await db
    .updateTable('sessions')
    .set({ restricted: false })
    .where('id', '=', sessionId)
    .where('user_id', '=', id)
    .returning('device_id')
    .executeTakeFirst();
  if (session) await db.updateTable('devices').set({ trusted_at: now }).where('id', '=', session.device_id).execute();
}
