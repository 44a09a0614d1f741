import type { FastifyRequest, onRequestAsyncHookHandler } from 'fastify';
import type { Services } from '../features/feature.ts';
import { createSessionCheck } from '../features/identity/index.ts';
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

/** Gives the check for a route's declared access, which runs before the body is read or validated. */
export type Authenticate = (access: Exclude<Access, 'visitor'>) => onRequestAsyncHookHandler;

export function createAuthenticate({ db, tokens }: Services): Authenticate {
  const checkSession = createSessionCheck(db);
  return (access) => {
    if (typeof access === 'string') {
      return async (request) => {
        request.customer = readToken(request, tokens.customer);
        if (access !== 'customer-in-batch')
          request.session = await checkSession(request.customer.sessionId, { anyDevice: access === 'any-device' });
      };
    }
    return async (request) => {
      const session = readToken(request, tokens.operator);
      request.operator = { ...session, role: await roleOfSession(db, session.sessionId) };
      requireRole(request.operator.role, access);
    };
  };
}
