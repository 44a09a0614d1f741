import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

/** For pages. Scripts come only from this server; React Native Web and Mantine both need inline styles. */
export async function secureHeaders(scope: FastifyInstance): Promise<void> {
  const local = ["'self'", 'blob:', 'data:'];
  await scope.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        'img-src': local,
        'media-src': local,
        'connect-src': local,
        'style-src': ["'self'", "'unsafe-inline'"],
        'font-src': local,
        'frame-ancestors': ["'none'"],
        'upgrade-insecure-requests': null,
      },
    },
  });
}
