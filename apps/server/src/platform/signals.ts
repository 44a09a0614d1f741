import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import type { Database } from './database/open-database.ts';
import type { Db } from './database/tables.ts';
import type { Log } from './log.ts';

const CHANNEL = 'goldsilver';
/** How long a copy can lag when its signal is lost without the connection noticing. */
const REFRESH_MS = 10_000;

/** `detail` is undefined when signals may have been missed. */
type Listener = (detail: string | undefined) => void;

/** Something small, copied from the database into each process and kept fresh. */
export interface Mirror<T> {
  get(): T;
}

/** Tells every server process that something changed. A signal is a hint: the truth is always in the tables. */
export interface Signals {
  /** Inside a transaction, the signal leaves with the commit. */
  send(db: Db, topic: string, detail?: string): Promise<void>;
  /** Returns the function that stops listening. */
  on(topic: string, listener: Listener): () => void;
  mirror<T>(topic: string, load: () => Promise<T>): Promise<Mirror<T>>;
  /** Reloads this process's mirror of `topic` now, without waiting for the signal. */
  refresh(topic: string): Promise<void>;
  close(): void;
}

export async function openSignals(database: Database, log: Log): Promise<Signals> {
  const emitter = new EventEmitter().setMaxListeners(0);
  const timers: NodeJS.Timeout[] = [];
  const refreshers = new Map<string, () => Promise<void>>();

  await database.listen(
    CHANNEL,
    (payload) => emitter.emit(...(JSON.parse(payload) as [string, string])),
    () => {
      for (const topic of emitter.eventNames()) emitter.emit(topic, undefined);
    },
  );

  async function mirror<T>(topic: string, load: () => Promise<T>): Promise<Mirror<T>> {
    let value: T;
    let started = 0;
    let applied = 0;
    async function refresh(): Promise<void> {
      const turn = ++started;
      const loaded = await load();
      if (turn > applied) [value, applied] = [loaded, turn];
    }
    const refreshQuietly = (): void => void refresh().catch((err) => log.warn({ err, topic }, 'could not refresh'));
    emitter.on(topic, refreshQuietly);
    refreshers.set(topic, refresh);
    timers.push(setInterval(refreshQuietly, REFRESH_MS).unref());
    await refresh();
    return { get: () => value };
  }

  return {
    mirror,
    refresh: async (topic) => refreshers.get(topic)?.(),
    async send(db, topic, detail = ''): Promise<void> {
      await sql`select pg_notify(${CHANNEL}, ${JSON.stringify([topic, detail])})`.execute(db);
    },
    on(topic, listener): () => void {
      emitter.on(topic, listener);
      return () => emitter.off(topic, listener);
    },
    close(): void {
      for (const timer of timers) clearInterval(timer);
      emitter.removeAllListeners();
    },
  };
}
