import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Feature, Services } from '../features/feature.ts';
import type { Api } from '../platform/api/routes.ts';
import type { Log } from '../platform/log.ts';
import { notFound } from '../platform/refusal.ts';
import { type Authenticate, createAuthenticate } from './authenticate.ts';
import { healthRoutes } from './health.ts';
import { serveMetrics } from './metrics.ts';
import { registerOpenApi } from './openapi.ts';
import { MAX_JSON_BYTES, sendProblem } from './problems.ts';
import { secureAnswers } from './secure-headers.ts';
import { zodCompilers } from './zod-compilers.ts';

function readJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.decorateRequest('rawBody', '');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    request.rawBody = body;
    // Many clients name JSON on a POST that has no body.
    return body === '' ? done(null, undefined) : parseJson(request, body, done);
  });
}

/** The route's pattern is logged, never its address or body, which can hold a phone number or a gateway's receipt. */
function logRequests(app: FastifyInstance, log: Log): void {
  if (!log.isLevelEnabled('info')) return;
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) });
    done();
  });
}

function registerFeature(app: FastifyInstance, feature: Feature, services: Services, authenticate: Authenticate): void {
  app.register(async (scope) => {
    scope.addHook('onRoute', (route) => {
      const access = route.config?.access;
      if (!access) throw new Error(`${route.method} ${route.url} does not say who may call it`);
      route.schema = { tags: [feature.name], ...route.schema };
      if (access !== 'visitor') route.onRequest = authenticate(access);
    });
    await feature.routes?.(scope as Api, services);
  });
}

/** The API, with every feature's routes. The caller adds the web builds, and listens. */
export async function createHttp(services: Services): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new Fastify.LogController({ disableRequestLogging: true }),
    childLoggerFactory: (log) => log,
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: services.config.trustedProxies ?? false,
    requestTimeout: 120_000,
    forceCloseConnections: 'idle',
    schemaController: { compilersFactory: zodCompilers },
    frameworkErrors: (error, request, reply) => void sendProblem(error, request, reply),
  });
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request, reply) => sendProblem(notFound(), request, reply));
  app.decorateRequest('customer');
  app.decorateRequest('session');
  app.decorateRequest('operator');
  readJsonBodies(app);
  logRequests(app, services.log);
  secureAnswers(app);
  const origin = services.config.corsOrigin;
  if (origin) await app.register(import('@fastify/cors'), { origin, methods: ['GET', 'POST', 'PUT', 'DELETE'] });

  await registerOpenApi(app);
  if (services.config.metricsToken) await serveMetrics(app, services, services.config.metricsToken);
  healthRoutes(app, services.db);
  const authenticate = createAuthenticate(services);
  for (const feature of services.features) registerFeature(app, feature, services, authenticate);
  return app;
}
