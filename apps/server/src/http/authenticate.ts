import type { FastifyRequest, onRequestAsyncHookHandler } from 'fastify';
import type { Services } from '../features/feature.ts';
import { requireSession } from '../features/identity/index.ts';
import { requireRole, roleOfSession } from '../features/operators/index.ts';
import type { Access, SignedInCustomer } from '../platform/api/routes.ts';
import { unauthenticated } from '../platform/refusal.ts';
import type { Tokens } from '../platform/tokens.ts';

function readToken({ headers }: FastifyRequest, tokens: Tokens): SignedInCustomer {
  const [scheme, token] = headers.authorization?.split(' ') ?? [];
  const session = scheme?.toLowerCase() === 'bearer' && token ? tokens.read(token) : undefined;
  if (!session) throw unauthenticated();
  return session;
}

/** The check for a route's declared access. It runs before the body is read or validated. */
export function authenticate(access: Exclude<Access, 'visitor'>, services: Services): onRequestAsyncHookHandler {
  if (typeof access === 'string') {
    return async (request) => {
      request.customer = readToken(request, services.tokens.customer);
      if (access !== 'customer-in-batch')
        await requireSession(services.db, request.customer.sessionId, { anyDevice: access === 'any-device' });
    };
  }
  return async (request) => {
    const session = readToken(request, services.tokens.operator);
    request.operator = { ...session, role: await roleOfSession(services.db, session.sessionId) };
    requireRole(request.operator.role, access);
  };
}
