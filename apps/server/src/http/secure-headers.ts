import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

/** For whatever a browser can be sent to. A page replaces the policy with its own. */
const BROWSER_HEADERS = {
  'content-security-policy': "default-src 'none'; base-uri 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'referrer-policy': 'strict-origin',
};

/** Answers hold balances and personal details, so nothing may store them unless a route says otherwise. */
export function secureAnswers(app: FastifyInstance): void {
  app.addHook('onRequest', ({ headers }, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    // A link, frame or form cannot carry a token, so an answer to one is never shown as a page.
    if (headers.authorization === undefined) reply.headers(BROWSER_HEADERS);
    done();
  });
}

/** For pages. Scripts come only from this server; React Native Web and Mantine both need inline styles. */
export async function secureHeaders(scope: FastifyInstance): Promise<void> {
  const local = ["'self'", 'blob:', 'data:'];
  // Helmet writes beneath Fastify's own headers, which would win.
  scope.addHook('onRequest', (_request, reply, done) => {
    for (const name of Object.keys(BROWSER_HEADERS)) reply.removeHeader(name);
    done();
  });
  await scope.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        'img-src': local,
        'media-src': local,
        'connect-src': local,
        'style-src': ["'self'", "'unsafe-inline'"],
        'font-src': local,
        'frame-ancestors': ["'none'"],
        'base-uri': ["'none'"],
        'upgrade-insecure-requests': null,
      },
    },
  });
}
