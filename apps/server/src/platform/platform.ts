import { type Clock, openClock } from './clock.ts';
import type { Config, Mode } from './config.ts';
import { hasTable, migrate } from './database/migrate.ts';
import { type Database, openDatabase } from './database/open-database.ts';
import type { Db, Migrations } from './database/tables.ts';
import type { FileStore } from './files/file-store.ts';
import { type Jobs, openJobs } from './jobs.ts';
import type { Keyring } from './keyring.ts';
import type { Log } from './log.ts';
import { openSettings, type Settings } from './settings.ts';
import { openSignals, type Signals } from './signals.ts';
import { platformMigrations } from './tables.ts';

export interface PlatformParts {
  config: Config;
  log: Log;
  keys: Keyring;
  files: FileStore;
}

export interface Platform extends PlatformParts {
  database: Database;
  db: Db;
  signals: Signals;
  clock: Clock;
  settings: Settings;
  jobs: Jobs;
}

/** Play money and real money never meet. Checked before migrating too, so that the wrong program changes nothing. */
async function refuseOtherMode(db: Db, mode: Mode): Promise<void> {
  const stamp = (await hasTable(db, 'installation'))
    ? await db.selectFrom('installation').select('mode').executeTakeFirst()
    : undefined;
  if (stamp && stamp.mode !== mode) {
    throw new Error(`This database was created for ${stamp.mode} mode, and cannot be used in ${mode} mode.`);
  }
}

async function stampMode(db: Db, mode: Mode): Promise<void> {
  await db
    .insertInto('installation')
    .values({ mode })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await refuseOtherMode(db, mode);
}

export async function openPlatform(parts: PlatformParts, migrations: Migrations): Promise<Platform> {
  const database = await openDatabase(parts.config, parts.log);
  const { db } = database;
  try {
    await refuseOtherMode(db, parts.config.mode);
    await migrate(db, { ...platformMigrations, ...migrations });
    await stampMode(db, parts.config.mode);
    const signals = await openSignals(database, parts.log);
    const [clock, settings] = await Promise.all([openClock(db, signals), openSettings(db, signals)]);
    const jobs = await database.exclusively('open jobs', () => openJobs(database, signals, parts.log));
    return { ...parts, database, db, signals, clock, settings, jobs };
  } catch (error) {
    await database.close();
    throw error;
  }
}

export async function closePlatform({ jobs, signals, database }: Platform): Promise<void> {
  await jobs.stop();
  signals.close();
  await database.close();
}
