import path from 'node:path';
import fastifyStatic from '@fastify/static';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../platform/refusal.ts';
import { secureHeaders } from './secure-headers.ts';

export interface WebBuilds {
  app: string;
  console: string;
}

const HASHED_FILE = /[\\/](_expo|assets)[\\/]/;

function serveBuild(app: FastifyInstance, prefix: string, root: string): void {
  app.register(
    async (scope) => {
      await secureHeaders(scope);
      await scope.register(fastifyStatic, {
        root,
        preCompressed: true,
        suppressWarning: true,
        dotfiles: 'allow',
        cacheControl: false,
        setHeaders: (reply, file) =>
          void reply.header(
            'cache-control',
            HASHED_FILE.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
          ),
      });
      // Any address without a file's ending is a screen, which the page's own router shows.
      scope.setNotFoundHandler((request, reply) => {
        if (request.method !== 'GET' || path.extname(request.url.split('?')[0] ?? '')) throw notFound();
        return reply.sendFile('index.html');
      });
    },
    { prefix },
  );
}

export async function serveWebBuilds(app: FastifyInstance, builds: WebBuilds): Promise<void> {
  serveBuild(app, '/app', builds.app);
  serveBuild(app, '/console', builds.console);
  await app.register(swaggerUi, { routePrefix: '/docs', staticCSP: true, validatorUrl: false });
  app.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
}
