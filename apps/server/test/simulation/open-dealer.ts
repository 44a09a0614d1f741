import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type pg from 'pg';
import { sandboxAssembly } from '../../src/cli/sandbox.ts';
import { startServer } from '../../src/cli/start-server.ts';
import type { Answer, Identity } from '../api.ts';
import type { Outside } from './outside.ts';

export interface Request {
  method: 'GET' | 'POST' | 'PUT';
  path: string;
  as?: Identity;
  body?: object;
  requestId?: string;
}

export type Reply = Pick<Answer, 'status' | 'body'>;

export interface Dealer {
  send(request: Request): Promise<Reply>;
  runJob(name: string): Promise<void>;
  /** Runs the jobs that commits have queued since the last call. */
  runQueued(): Promise<void>;
  close(): Promise<void>;
}

interface Options {
  /** Unset: the embedded database. */
  databaseUrl: string | undefined;
  now(): number;
  outside: Outside;
}

/** A run repeats a few hundred statements, and planning them anew each time would cost more than running them. */
function prepareReads(pool: pg.Pool): void {
  const names = new Map<string, string>();
  const preparing = new WeakSet<pg.PoolClient>();
  pool.on('acquire', (client) => {
    if (preparing.has(client)) return;
    preparing.add(client);
    const query = client.query.bind(client) as (...args: unknown[]) => unknown;
    Object.assign(client, {
      query(text: unknown, ...rest: unknown[]) {
        if (typeof text !== 'string' || !text.trimStart().startsWith('select')) return query(text, ...rest);
        if (!names.has(text)) names.set(text, `read_${names.size}`);
        return query({ name: names.get(text), text }, ...rest);
      },
    });
  });
}

/**
 * The whole sandbox server, less what a seed could not replay: its clock stands still until it is moved, and jobs run
 * only when they are told to. Requests pass through every hook and route, but no socket.
 */
export async function openDealer({ databaseUrl, now, outside }: Options): Promise<Dealer> {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'goldsilver-simulation-'));
  const { LOG_LEVEL = 'silent' } = process.env;
  const assembly = await sandboxAssembly({ PORT: '0', DATA_DIR, DATABASE_URL: databaseUrl, LOG_LEVEL });
  const queued = new Map<string, [name: string, subject: string]>();
  const { http, services, stop } = await startServer({
    ...assembly,
    timers: false,
    providers(platform) {
      platform.clock.now = () => new Date(now());
      platform.jobs.enqueue = async (_db, name, subject = '') => void queued.set(name + subject, [name, subject]);
      // There is no other process to tell, and this one refreshes its own copies.
      platform.signals.send = async () => undefined;
      if (databaseUrl) prepareReads(platform.database.pool);
      return outside.connect(assembly.providers(platform));
    },
  });

  return {
    async send({ method, path: url, as: { token, pin } = {}, body, requestId }) {
      const headers = {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(pin && { 'x-pin': pin }),
        ...(requestId && { 'idempotency-key': requestId }),
      };
      const { statusCode, payload } = await http.inject({ method, url, headers, body });
      return { status: statusCode, body: payload.startsWith('{') ? JSON.parse(payload) : {} };
    },
    runJob: (name) => services.jobs.run(name),
    async runQueued() {
      for (const [key, [name, subject]] of queued) {
        queued.delete(key);
        await services.jobs.run(name, subject);
      }
    },
    async close() {
      await stop();
      await rm(DATA_DIR, { recursive: true, force: true });
    },
  };
}
