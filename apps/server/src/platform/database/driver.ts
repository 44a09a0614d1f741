import type pg from 'pg';

/** What differs between a PostgreSQL server and the embedded database. */
export interface Driver {
  embedded: boolean;
  pool: pg.Pool;
  /** The command runner's connections, which slow reads cannot use up. */
  ledgerPool: pg.Pool;
  /** Hears `channel` until closed. `onMissed` is called after a gap in which notifications may have been lost. */
  listen(channel: string, onPayload: (payload: string) => void, onMissed: () => void): Promise<void>;
  /** Runs `work` while no other process runs work of that name. A holder that freezes or is cut off loses the lock. */
  withLock<T>(name: string, work: () => Promise<T>): Promise<T>;
  close(): Promise<void>;
}
