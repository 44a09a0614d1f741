import { randomUUID } from 'node:crypto';
import { signedText } from '@goldsilver/domain/confirmation';
import type { FastifyRequest } from 'fastify';
import { NIL } from 'uuid';
import { field } from '../platform/api/fields.ts';
import { invalidRequest } from '../platform/refusal.ts';
import type { Caller, CustomerCaller } from './command.ts';

function header(request: FastifyRequest, name: string): string | undefined {
  const value = request.headers[name];
  return typeof value === 'string' && value !== '' ? value : undefined;
}

function requestIdOf(request: FastifyRequest): string {
  const { data } = field.id.safeParse(header(request, 'idempotency-key'));
  if (data) return data;
  throw invalidRequest('Idempotency-Key', {
    en: 'This request needs a UUID in its Idempotency-Key header.',
    fa: 'این درخواست به شناسهٔ یکتا (UUID) در سرایند Idempotency-Key نیاز دارد.',
  });
}

/** Pass a `requestId` on a route that takes no `Idempotency-Key`. */
export function customerCaller(request: FastifyRequest, requestId = requestIdOf(request)): CustomerCaller {
  const { customer, method, url, rawBody } = request;
  const value = header(request, 'x-signature');
  return {
    kind: 'customer',
    actorId: customer.id,
    sessionId: customer.sessionId,
    requestId,
    pin: header(request, 'x-pin'),
    signature: value ? { value, signedText: signedText({ method, path: url, requestId, body: rawBody }) } : undefined,
  };
}

export function operatorCaller(request: FastifyRequest): Caller {
  return { kind: 'operator', actorId: request.operator.id, requestId: requestIdOf(request) };
}

/**
 * A job or a callback. A fixed id (`idFor`) stores a refusal for ever too, so work that may be refused now and
 * succeed later takes a fresh one, and checks its own row's state under the lock.
 */
export function systemCaller(requestId: string = randomUUID()): Caller {
  return { kind: 'system', actorId: NIL, requestId };
}
