import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, vi } from 'vitest';
import { sandboxAt } from '../api.ts';
import { connect, findPostgres, startCluster } from '../postgres.ts';
import { BUILT, spawnServer } from '../spawn-server.ts';
import { startProxy } from './database-proxy.ts';

export const METRICS_TOKEN = 'sample-scraper-token';

export type Site = Awaited<ReturnType<typeof startSite>>;

/** Two built servers, a durable PostgreSQL and the network between them, for the current test alone. */
export async function startSite() {
  const cluster = await startCluster(findPostgres(), {});
  const proxy = await startProxy(cluster.url);
  const dataDir = mkdtempSync(path.join(tmpdir(), 'goldsilver-drill-'));
  const start = () => spawnServer({ DATABASE_URL: proxy.url, DATA_DIR: dataDir, METRICS_TOKEN }, [BUILT]);
  const children = [];
  onTestFinished(async () => {
    await Promise.all(children.map((child) => child.stop('SIGKILL')));
    proxy.stop();
    cluster.stop();
    rmSync(dataDir, { recursive: true });
  });
  children.push(...(await Promise.all([start(), start()])));

  const server = (index = 0) => sandboxAt(children[index].url);
  await server().setting('ledger.requestsPerMinute', 1_000_000);
  await server().visitor.post('/sandbox/vault', { metal: 'gold', freeGrams: '1000000' });
  await server().price();

  async function query(text: string) {
    const client = await connect(proxy.target);
    return (await client.query(text).finally(() => client.end())).rows;
  }

  return {
    cluster,
    proxy,
    dataDir,
    children,
    server,
    query,
    async restart(index: number) {
      children[index] = await start();
    },
    /** Takes locks from outside the servers, and returns the function that lets them go. */
    async hold(statement: string) {
      const client = await connect(proxy.target);
      await client.query(`begin; ${statement}`);
      return () => client.end();
    },
    untilRow: (text: string) => vi.waitUntil(async () => (await query(text)).length > 0, 30_000),
    untilHealthy: () => vi.waitFor(() => Promise.all([0, 1].map((n) => server(n).visitor.get('/health'))), 30_000),
    async checkBooks() {
      expect(await (await server().operator()).get('/operator/books/check')).toEqual({ ok: true, problems: [] });
    },
  };
}

/** Prints how long `work` took. Times vary with the machine, so a drill bounds them only loosely. */
export async function timed<T>(what: string, work: () => Promise<T>): Promise<T> {
  const started = performance.now();
  const result = await work();
  console.log(`${what}: ${((performance.now() - started) / 1_000).toFixed(1)} s`);
  return result;
}
