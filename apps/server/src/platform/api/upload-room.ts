import type { FastifyRequest, RouteHandlerMethod } from 'fastify';
import { unavailable } from '../refusal.ts';

/** What one process keeps of the uploads that it has not finished with, and what one account may have of that. */
const MAX_HELD_BYTES = 256 * 1_024 * 1_024;
const MAX_OWN_BYTES = MAX_HELD_BYTES / 4;

const held = new Map<FastifyRequest, number>();

const senderOf = ({ customer, operator }: FastifyRequest): string | undefined => (customer ?? operator)?.id;

/** Counts a request's bytes as they arrive, so that a slow sender takes no more room than it has filled. */
export function roomFor(request: FastifyRequest): (chunk: Buffer) => Buffer {
  return (chunk) => {
    held.set(request, (held.get(request) ?? 0) + chunk.length);
    let [all, own] = [0, 0];
    for (const [other, bytes] of held) {
      all += bytes;
      if (senderOf(other) === senderOf(request)) own += bytes;
    }
    if (all <= MAX_HELD_BYTES && own <= MAX_OWN_BYTES) return chunk;
    held.delete(request);
    throw unavailable({ maxUploadBytes: own > MAX_OWN_BYTES ? MAX_OWN_BYTES : MAX_HELD_BYTES });
  };
}

/** When the handler ends, not the connection: work goes on after a sender hangs up. */
export function freeingRoom(handler: RouteHandlerMethod): RouteHandlerMethod {
  return async function (request, reply) {
    try {
      return await handler.call(this, request, reply);
    } finally {
      held.delete(request);
    }
  };
}
