import { hash, timingSafeEqual } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../features/feature.ts';
import { readAttention } from '../features/reports/index.ts';
import { notFound } from '../platform/refusal.ts';

/** Well inside a scraper's ten seconds. */
const DATABASE_PATIENCE_MS = 4_000;

const digest = (text: string): Buffer => hash('sha256', text, 'buffer');

/** Prometheus metrics, for the bearer of METRICS_TOKEN. */
export async function serveMetrics(app: FastifyInstance, services: Services, token: string): Promise<void> {
  const { collectDefaultMetrics, Gauge, Histogram, Registry } = await import('prom-client');
  const register = new Registry();
  collectDefaultMetrics({ register });
  const gauge = (name: string, help: string, ...labelNames: string[]): InstanceType<typeof Gauge<string>> =>
    new Gauge({ name: `goldsilver_${name}`, help, labelNames, registers: [register] });
  const [alert, queue, waiting, databaseUp] = [
    gauge('alert', '1 for each alert that the console is showing', 'name'),
    gauge('queue_items', 'Items waiting for an operator', 'name'),
    gauge('commands_waiting', 'Money commands waiting in this process'),
    gauge('database_up', '1 when the database answered this scrape'),
  ];
  const durations = new Histogram({
    name: 'goldsilver_request_seconds',
    help: 'Time to answer',
    labelNames: ['route', 'status'],
    registers: [register],
  });

  app.addHook('onResponse', ({ method, routeOptions: { url } }, { statusCode, elapsedTime }, done) => {
    durations.observe({ route: url ? `${method} ${url}` : 'unknown', status: statusCode }, elapsedTime / 1_000);
    done();
  });
  app.get('/metrics', { schema: { hide: true } }, async ({ headers }, reply) => {
    if (!timingSafeEqual(digest(headers.authorization ?? ''), digest(`Bearer ${token}`))) throw notFound();
    // The process's own figures matter most when the database is away. The others then keep their last values.
    const attention = await Promise.race([
      readAttention(services, 'admin').catch((err) => void services.log.warn({ err }, 'could not read the alerts')),
      sleep(DATABASE_PATIENCE_MS, undefined, { ref: false }),
    ]);
    databaseUp.set(attention ? 1 : 0);
    if (attention) {
      alert.reset();
      for (const { name } of attention.alerts) alert.set({ name }, 1);
      for (const { name, count } of attention.queues) queue.set({ name }, count);
    }
    waiting.set(services.runner.waiting());
    return reply.type(register.contentType).send(await register.metrics());
  });
}
