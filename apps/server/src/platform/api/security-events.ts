import type { FastifyRequest } from 'fastify';

/** Who was let in or shut out, and from where. An account is named by its id alone, and nothing that was sent is repeated. */
export function logSecurityEvent(
  request: FastifyRequest,
  event: string,
  account = (request.customer ?? request.operator)?.id,
): void {
  const { log, method, routeOptions, ip } = request;
  log.info({ event, account, address: ip, method, route: routeOptions.url }, 'security');
}
