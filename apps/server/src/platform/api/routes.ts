import type { Language } from '@goldsilver/domain/format';
import type {
  FastifyBaseLogger,
  FastifyContextConfig,
  FastifyInstance,
  FastifyRequest,
  FastifySchema,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { z } from 'zod';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const roles = ['admin', 'finance', 'compliance', 'fulfilment', 'support'] as const;
export type Role = (typeof roles)[number];

/**
 * Who may call a route. Every route says, or the server does not start.
 * - `visitor`: anyone.
 * - `customer`: a signed-in customer.
 * - `any-device`: the same, even from a device that has not yet given the PIN.
 * - `customer-in-batch`: a customer's token, on a route that only runs a command; the runner checks the session.
 * - A list of roles: those operators, and admins.
 */
export type Access = 'visitor' | 'customer' | 'any-device' | 'customer-in-batch' | readonly Role[];

export interface SignedInCustomer {
  id: string;
  sessionId: string;
}

export interface SignedInOperator extends SignedInCustomer {
  role: Role;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    /** Documents the headers of a command: `Idempotency-Key` alone, or with `X-Pin` or `X-Signature`. */
    needs?: 'request-id' | 'confirmation';
    /** Documents a multipart body, which the handler reads itself. */
    form?: z.ZodType;
  }
  interface FastifyRequest {
    /** Set on customers' routes only. */
    customer: SignedInCustomer;
    /** Set on operators' routes only. */
    operator: SignedInOperator;
    /** A JSON body as it arrived, which is what a signature covers. */
    rawBody: string;
  }
}

export function languageOf(request: FastifyRequest): Language {
  return request.headers['accept-language']?.toLowerCase().startsWith('fa') ? 'fa' : 'en';
}

/** A route's options: who may call it, what it is for, and its schemas. */
export function route<const Schema extends FastifySchema>(
  access: Access,
  summary: string,
  schema: Schema,
  config: Omit<FastifyContextConfig, 'access'> = {},
): { config: FastifyContextConfig; schema: Schema } {
  return { config: { ...config, access }, schema: { ...schema, summary } };
}

export const needsRequestId = { needs: 'request-id' } as const;
export const needsConfirmation = { needs: 'confirmation' } as const;

/** Where customers reach this server, for links that leave it and come back. */
export function originOf(request: FastifyRequest, { publicUrl }: { publicUrl?: string }): string {
  return publicUrl ?? `${request.protocol}://${request.host}`;
}
