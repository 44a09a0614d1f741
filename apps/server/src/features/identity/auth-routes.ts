import { formatDateTime } from '@goldsilver/domain/format';
import { parseCode, parsePhone } from '@goldsilver/domain/identifiers';
import { z } from 'zod';
import { done, field, typed, wire } from '../../platform/api/fields.ts';
import { type Api, languageOf, route } from '../../platform/api/routes.ts';
import { logSecurityEvent } from '../../platform/api/security-events.ts';
import { type Notice, notify } from '../../platform/outbox.ts';
import type { Services } from '../feature.ts';
import { newSecret, openSession, refreshSession, revokeSessions, trustDevice } from './sessions.ts';
import { codeSeconds } from './settings.ts';
import { sendCode, verifyCode } from './sign-in.ts';
import { kycStates } from './tables.ts';
import { holdUntil, updateUser } from './users.ts';
import { withPin } from './with-pin.ts';

const TOKEN_SECONDS = 3_600;

const asker = z.object({
  phone: typed(parsePhone),
  deviceKey: field.text(100).min(32).optional().meta({ description: 'From an earlier sign-in on this device' }),
});
const signedIn = z.object({
  token: z.string(),
  refreshToken: z.string(),
  deviceKey: z.string(),
  user: z.object({ id: wire.id, kycState: z.enum(kycStates), hasPin: z.boolean(), pinRequired: z.boolean() }),
});

function newDeviceNotice(userId: string, until: Date): Notice {
  const body = {
    en: `Withdrawals, transfers, deliveries and store orders wait until ${formatDateTime(until, 'en')}. If this was not you, freeze your account now.`,
    fa: `برداشت، انتقال، تحویل و خرید از فروشگاه تا ${formatDateTime(until, 'fa')} متوقف است. اگر شما نبوده‌اید، همین حالا حساب را مسدود کنید.`,
  };
  return {
    userId,
    kind: 'identity',
    title: { en: 'A new device signed in', fa: 'ورود از دستگاه تازه' },
    body,
    link: '/profile',
    sms: true,
  };
}

export function authRoutes(api: Api, services: Services): void {
  const { db, clock, settings, tokens } = services;

  api.post(
    '/auth/otp',
    route('visitor', 'Send a sign-in code', { body: asker, response: { 200: z.object({ lastsSeconds: z.int() }) } }),
    async ({ body, ip }) => {
      await sendCode(services, body, ip);
      return { lastsSeconds: settings.get(codeSeconds) };
    },
  );

  api.post(
    '/auth/verify',
    route('visitor', 'Sign in with the code', {
      body: asker.extend({ code: typed(parseCode), deviceName: field.text(60).optional() }),
      response: { 200: signedIn },
    }),
    async (request) => {
      const user = await verifyCode(services, request.body, languageOf(request));
      const { deviceKey = newSecret(), deviceName = '' } = request.body;
      const hasPin = user.pin_hash !== null;
      const session = await openSession(db, { userId: user.id, deviceKey, deviceName, hasPin }, clock.now());
      logSecurityEvent(request, session.restricted ? 'code_given' : 'signed_in', user.id);
      return {
        token: tokens.customer.issue(session, TOKEN_SECONDS),
        refreshToken: session.refreshToken,
        deviceKey,
        user: { id: user.id, kycState: user.kyc_state, hasPin, pinRequired: session.restricted },
      };
    },
  );

  api.post(
    '/auth/refresh',
    route('visitor', 'A fresh token for a live session', {
      body: z.object({ refreshToken: z.string().max(200) }),
      response: { 200: z.object({ token: z.string() }) },
    }),
    async ({ body }) => ({
      token: tokens.customer.issue(await refreshSession(db, body.refreshToken, clock.now()), TOKEN_SECONDS),
    }),
  );

  api.post(
    '/auth/unlock',
    route('any-device', 'Give the PIN on a new device, which starts the hold on outflows', {
      body: z.object({ pin: z.string().max(50) }),
      response: done,
    }),
    async (request) => {
      const { customer, body } = request;
      await withPin(services, customer, body.pin, async (trx, restricted) => {
        if (!restricted) return;
        const now = clock.now();
        const until = holdUntil({ now, settings });
        await trustDevice(trx, customer, now, { alone: false });
        await updateUser(trx, customer.id, { hold_until: until });
        await notify(trx, newDeviceNotice(customer.id, until), now);
      });
      logSecurityEvent(request, 'device_unlocked');
      return {};
    },
  );

  api.post('/auth/sign-out', route('any-device', 'End this session', { response: done }), async ({ customer }) => {
    await revokeSessions(db, { user_id: customer.id, id: customer.sessionId }, clock.now());
    return {};
  });
}
