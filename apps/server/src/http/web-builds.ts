import path from 'node:path';
import fastifyStatic from '@fastify/static';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../features/feature.ts';
import type { Api } from '../platform/api/routes.ts';
import { notFound } from '../platform/refusal.ts';
import { serveFirstPrices } from './first-prices.ts';
import { secureHeaders } from './secure-headers.ts';

export interface WebBuilds {
  app: string;
  console: string;
}

const HASHED_FILE = /[\\/](_expo|assets)[\\/]/;

function serveBuild(app: FastifyInstance, prefix: string, root: string, addRoutes?: (scope: Api) => void): void {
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
      addRoutes?.(scope as Api);
      // Any address without a file's ending is a screen, which the page's own router shows.
      scope.setNotFoundHandler((request, reply) => {
        if (request.method !== 'GET' || path.extname(request.url.split('?')[0] ?? '')) throw notFound();
        return reply.sendFile('index.html');
      });
    },
    { prefix },
  );
}

export async function serveWebBuilds(app: FastifyInstance, builds: WebBuilds, services: Services): Promise<void> {
  serveBuild(app, '/app', builds.app, (scope) => serveFirstPrices(scope, builds.app, services));
  serveBuild(app, '/console', builds.console);
  await app.register(swaggerUi, { routePrefix: '/docs', staticCSP: true, validatorUrl: false });
  app.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
}
