import path from 'node:path';
import { Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type pg from 'pg';
import type { Log } from '../log.ts';
import { unavailable } from '../refusal.ts';
import type { Driver } from './driver.ts';
import { openPostgres } from './open-postgres.ts';
import type { Db } from './tables.ts';

/** Queries that may wait for a connection. Past it the refusal is immediate, which bounds memory. */
export const MAX_WAITING = 5_000;

export interface Database extends Driver {
  db: Db;
  /** Runs `work` when no other work of that name is running, in this process or any other. */
  exclusively<T>(name: string, work: () => Promise<T>): Promise<T>;
}

function withBoundedQueue(pool: pg.Pool): PostgresPool {
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      if (pool.waitingCount >= MAX_WAITING) throw unavailable({ maxWaiting: MAX_WAITING });
      return pool.connect();
    },
  };
}

export async function openDatabase(config: { databaseUrl?: string; dataDir: string }, log: Log): Promise<Database> {
  const driver = config.databaseUrl
    ? openPostgres(config.databaseUrl, log)
    : await (await import('./open-embedded.ts')).openEmbedded(path.join(config.dataDir, 'database'));
  const lastByName = new Map<string, Promise<unknown>>();

  async function exclusively<T>(name: string, work: () => Promise<T>): Promise<T> {
    const start = (): Promise<T> => driver.withLock(name, work);
    const turn = lastByName.get(name)?.then(start, start) ?? start();
    lastByName.set(name, turn);
    try {
      return await turn;
    } finally {
      if (lastByName.get(name) === turn) lastByName.delete(name);
    }
  }

  return {
    ...driver,
    exclusively,
    db: new Kysely({ dialect: new PostgresDialect({ pool: withBoundedQueue(driver.pool) }) }),
  };
}
