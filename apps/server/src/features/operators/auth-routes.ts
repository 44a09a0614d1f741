import { parseCode } from '@goldsilver/domain/identifiers';
import type { Selectable, Updateable } from 'kysely';
import { z } from 'zod';
import { done, saying, typed, wire } from '../../platform/api/fields.ts';
import { type Api, roles, route } from '../../platform/api/routes.ts';
import { countAttempt, forgetAttempts, networkOf } from '../../platform/attempts.ts';
import { audit } from '../../platform/audit.ts';
import { audited } from '../../platform/audited.ts';
import type { Tables } from '../../platform/database/tables.ts';
import { invalidRequest, type Refusal, refuse } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
import { username } from './create-operator.ts';
import { hashPassword, passwordMatches, stepOfCode, totpOf } from './credentials.ts';
import { requireStrongPassword } from './require-strong-password.ts';
import { openOperatorSession } from './sessions.ts';

const SESSION_SECONDS = 12 * 3_600;

type Operator = Selectable<Tables['operators']> & { totp_secret: Buffer };

const secret = z.string().max(200);
const invitation = z.object({ username, setupCode: secret.trim() });
const newPassword = secret.refine(
  (text) => text.length >= 12,
  saying({ en: 'A password has at least 12 characters.', fa: 'گذرواژه دست‌کم ۱۲ نویسه است.' }),
);
const signedIn = { 200: z.object({ token: z.string() }) };

function wrongCredentials(): Refusal {
  return refuse(401, 'wrong_code', {
    en: 'The username, password or code is wrong.',
    fa: 'نام کاربری، گذرواژه یا کد نادرست است.',
  });
}

export function authRoutes(api: Api, services: Services): void {
  const { db, clock, keys, tokens } = services;

  /** The tighter limit is for each address, so that a stranger cannot easily lock an operator out. */
  async function attempt(name: string, address: string): Promise<Operator | undefined> {
    // Each try costs a slow hash, whatever name it is made under.
    await countAttempt(db, { key: `operators from ${networkOf(address)}`, most: 300, minutes: 15 }, clock.now());
    await countAttempt(db, { key: `operator ${name} ${networkOf(address)}`, most: 10, minutes: 15 }, clock.now());
    await countAttempt(db, { key: `operator ${name}`, most: 100, minutes: 15 }, clock.now());
    return db
      .selectFrom('operators')
      .selectAll()
      .where('username', '=', name)
      .where('disabled_at', 'is', null)
      .where('totp_secret', 'is not', null)
      .$narrowType<{ totp_secret: Buffer }>()
      .executeTakeFirst();
  }

  async function invited(body: z.output<typeof invitation>, address: string): Promise<Operator> {
    const operator = await attempt(body.username, address);
    const live =
      operator?.setup_hash &&
      operator.setup_expires_at &&
      operator.setup_expires_at > clock.now() &&
      keys.matches('operator set-up', body.setupCode, operator.setup_hash);
    if (!operator || !live)
      throw refuse(401, 'wrong_code', {
        en: 'That set-up code is wrong, expired, or not yet approved.',
        fa: 'کد راه‌اندازی نادرست، منقضی یا هنوز تأییدنشده است.',
      });
    return operator;
  }

  async function signIn(
    operator: Operator,
    code: string,
    address: string,
    changes: Updateable<Tables['operators']> = {},
  ): Promise<{ token: string }> {
    const totp_step = stepOfCode(totpOf(keys, operator), code);
    if (totp_step === undefined) throw wrongCredentials();
    const now = clock.now();
    await db
      .updateTable('operators')
      .set({ ...changes, totp_step })
      .where('id', '=', operator.id)
      .where((where) => where(where.fn.coalesce('totp_step', where.lit(0)), '<', totp_step))
      .returning('id')
      .executeTakeFirstOrThrow(wrongCredentials);
    await forgetAttempts(db, `operator ${operator.username} ${networkOf(address)}`, `operator ${operator.username}`);
    await audit(db, { operatorId: operator.id, action: 'operators.signIn', after: { address } }, now);
    return { token: tokens.operator.issue(await openOperatorSession(db, operator.id, now), SESSION_SECONDS) };
  }

  api.post(
    '/operator/auth/sign-in',
    route('visitor', 'Sign in with a password and an authenticator code', {
      body: z.object({ username, password: secret, code: typed(parseCode) }),
      response: signedIn,
    }),
    async ({ body, ip }) => {
      const operator = await attempt(body.username, ip);
      if (!(await passwordMatches(body.password, operator?.password_hash)) || !operator) throw wrongCredentials();
      return signIn(operator, body.code, ip);
    },
  );

  api.post(
    '/operator/auth/invitation',
    route('visitor', "An invited operator's authenticator secret", {
      body: invitation,
      response: { 200: z.object({ secret: z.string(), uri: z.string() }) },
    }),
    async ({ body, ip }) => {
      const totp = totpOf(keys, await invited(body, ip));
      return { secret: totp.secret.base32, uri: totp.toString() };
    },
  );

  api.post(
    '/operator/auth/set-up',
    route('visitor', 'Choose a password, and sign in for the first time', {
      body: invitation.extend({ password: newPassword, code: typed(parseCode) }),
      response: signedIn,
    }),
    async ({ body, ip }) => {
      const operator = await invited(body, ip);
      await requireStrongPassword(body.password, operator);
      return signIn(operator, body.code, ip, { password_hash: await hashPassword(body.password), setup_hash: null });
    },
  );

  api.put(
    '/operator/me/password',
    route(roles, 'Change my password, which ends my other sessions', {
      body: z.object({ currentPassword: secret, password: newPassword }),
      response: done,
    }),
    async ({ operator: { id, sessionId }, body }) => {
      await countAttempt(db, { key: `password ${id}`, most: 10, minutes: 15 }, clock.now());
      const operator = await db.selectFrom('operators').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
      if (!(await passwordMatches(body.currentPassword, operator.password_hash)))
        throw invalidRequest('currentPassword', {
          en: 'That is not your current password.',
          fa: 'گذرواژهٔ کنونی نادرست است.',
        });
      await requireStrongPassword(body.password, operator);
      const password_hash = await hashPassword(body.password);
      return audited(services, operator, 'operators.changePassword', async (trx, now) => {
        await trx.updateTable('operators').set({ password_hash }).where('id', '=', id).execute();
        await trx
          .updateTable('operator_sessions')
          .set({ revoked_at: now })
          .where('operator_id', '=', id)
          .where('id', '<>', sessionId)
          .where('revoked_at', 'is', null)
          .execute();
        return { subjectId: id };
      });
    },
  );

  api.get(
    '/operator/me',
    route(roles, 'The signed-in operator', {
      response: { 200: z.object({ id: wire.id, name: z.string(), role: z.enum(roles) }) },
    }),
    ({ operator }) =>
      db.selectFrom('operators').select(['id', 'name', 'role']).where('id', '=', operator.id).executeTakeFirstOrThrow(),
  );

  api.post('/operator/sign-out', route(roles, 'End this session', { response: done }), async ({ operator }) => {
    await db
      .updateTable('operator_sessions')
      .set({ revoked_at: clock.now() })
      .where('id', '=', operator.sessionId)
      .execute();
    return {};
  });
}
