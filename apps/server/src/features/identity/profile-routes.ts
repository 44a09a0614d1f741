import { languages } from '@goldsilver/domain/format';
import { parsePin } from '@goldsilver/domain/identifiers';
import { z } from 'zod';
import { lockCustomer } from '../../ledger/index.ts';
import { done, idParams, typed, wire } from '../../platform/api/fields.ts';
import { type Api, route } from '../../platform/api/routes.ts';
import { gatherReads } from '../../platform/database/gather-reads.ts';
import type { Db } from '../../platform/database/tables.ts';
import { notify } from '../../platform/outbox.ts';
import { notFound } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
import { hashPin } from './pin.ts';
import { BIOMETRIC_PURPOSE, newSecret, revokeSessions, trustDevice } from './sessions.ts';
import { kycStates } from './tables.ts';
import { freezeAccount, getUser, readUsers, updateUser } from './users.ts';
import { withPin } from './with-pin.ts';

const meSchema = z
  .object({
    id: wire.id,
    phone: z.string(),
    kycState: z.enum(kycStates),
    kycNote: wire.text.nullable(),
    fullName: z.string().nullable(),
    hasPin: z.boolean(),
    pinRequired: z.boolean().meta({ description: 'This device has not given the PIN yet' }),
    biometrics: z.boolean(),
    frozen: z.boolean(),
    holdUntil: wire.instant.nullable(),
    termsAccepted: z.boolean(),
  })
  .meta({ id: 'Me' });

const devicesSchema = z.object({
  items: z.array(z.object({ id: wire.id, name: z.string(), seenAt: wire.instant, current: z.boolean() })),
  nextCursor: z.null(),
});

export function profileRoutes(api: Api, services: Services): void {
  const { db, clock, keys } = services;
  const readUser = gatherReads((ids) => readUsers(db, ids));
  const setSecret = (trx: Db, sessionId: string, biometric_secret: Buffer | null): Promise<unknown> =>
    trx.updateTable('sessions').set({ biometric_secret }).where('id', '=', sessionId).execute();

  api.get(
    '/me',
    route('any-device', 'The signed-in customer', { response: { 200: meSchema } }),
    async ({ customer, session }) => {
      const user = await readUser(customer.id);
      if (!user) throw notFound();
      return {
        id: user.id,
        phone: user.phone,
        kycState: user.kyc_state,
        // Someone with only the SMS code learns nothing that would help them pass an identity review.
        kycNote: session.restricted ? null : user.kyc_note,
        fullName: session.restricted ? null : user.full_name,
        hasPin: user.pin_hash !== null,
        pinRequired: session.restricted,
        biometrics: session.biometrics,
        frozen: user.frozen_at !== null,
        holdUntil: user.hold_until && user.hold_until > clock.now() ? user.hold_until.toISOString() : null,
        termsAccepted: user.terms_accepted_at !== null,
      };
    },
  );

  api.put(
    '/me/pin',
    route('customer', 'Set the first PIN, or change it', {
      body: z.object({ pin: typed(parsePin), currentPin: z.string().max(50).optional() }),
      response: done,
    }),
    async ({ customer, body }) => {
      const now = clock.now();
      const pin_hash = hashPin(keys, customer.id, body.pin);
      const wasFirst = await db.transaction().execute(async (trx) => {
        await lockCustomer(trx, customer.id);
        if ((await getUser(trx, customer.id)).pin_hash) return false;
        await updateUser(trx, customer.id, { pin_hash });
        // Whoever else signed in before there was a PIN had only an SMS code.
        await trustDevice(trx, customer, now, { alone: true });
        return true;
      });
      if (wasFirst) return {};
      await withPin(services, customer, body.currentPin, async (trx) => {
        await updateUser(trx, customer.id, { pin_hash });
        const text = {
          en: 'If this was not you, freeze your account now.',
          fa: 'اگر شما نبوده‌اید، همین حالا حساب را مسدود کنید.',
        };
        await notify(
          trx,
          {
            userId: customer.id,
            kind: 'identity',
            title: { en: 'Your PIN was changed', fa: 'رمز شما تغییر کرد' },
            body: text,
            link: '/profile',
            sms: true,
          },
          now,
        );
      });
      return {};
    },
  );

  api.post(
    '/me/biometrics',
    route('customer', "Enrol biometrics: get this session's signing secret", {
      body: z.object({ pin: z.string().max(50) }),
      response: { 200: z.object({ secret: z.string() }) },
    }),
    async ({ customer, body }) => {
      const secret = newSecret();
      await withPin(services, customer, body.pin, (trx) =>
        setSecret(trx, customer.sessionId, keys.seal(BIOMETRIC_PURPOSE, Buffer.from(secret))),
      );
      return { secret };
    },
  );

  api.delete('/me/biometrics', route('customer', 'Turn biometrics off', { response: done }), async ({ customer }) => {
    await setSecret(db, customer.sessionId, null);
    return {};
  });

  api.put(
    '/me/language',
    route('customer', 'The language of SMS alerts', {
      body: z.object({ language: z.enum(languages) }),
      response: done,
    }),
    async ({ customer, body }) => {
      await updateUser(db, customer.id, body);
      return {};
    },
  );

  api.post(
    '/me/terms',
    route('customer', 'Accept the terms and the risk notice', { response: done }),
    async ({ customer }) => {
      await db
        .updateTable('users')
        .set({ terms_accepted_at: clock.now() })
        .where('id', '=', customer.id)
        .where('terms_accepted_at', 'is', null)
        .execute();
      return {};
    },
  );

  api.post('/me/freeze', route('customer', 'Freeze my account', { response: done }), async ({ customer }) => {
    await db.transaction().execute((trx) => freezeAccount(trx, customer.id, clock.now()));
    return {};
  });

  api.get(
    '/me/devices',
    route('customer', 'Known devices', { response: { 200: devicesSchema } }),
    async ({ customer, session }) => {
      const devices = await db
        .selectFrom('devices')
        .selectAll()
        .where('user_id', '=', customer.id)
        .where('trusted_at', 'is not', null)
        .orderBy('id', 'desc')
        .execute();
      return {
        items: devices.map(({ id, name, seen_at }) => ({
          id,
          name,
          seenAt: seen_at.toISOString(),
          current: id === session.device_id,
        })),
        nextCursor: null,
      };
    },
  );

  api.delete(
    '/me/devices/:id',
    route('customer', 'Sign a device out and forget it', { params: idParams, response: done }),
    async ({ customer, params }) => {
      await db.transaction().execute(async (trx) => {
        await trx
          .updateTable('devices')
          .set({ trusted_at: null })
          .where('id', '=', params.id)
          .where('user_id', '=', customer.id)
          .returning('id')
          .executeTakeFirstOrThrow(notFound);
        await revokeSessions(trx, { user_id: customer.id, device_id: params.id }, clock.now());
      });
      return {};
    },
  );
}
