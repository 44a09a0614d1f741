import { sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import type { Db, Migrations } from './tables.ts';

/**
 * Safe from several processes at once: the migrator takes a lock, and a failure rolls everything back.
 * A step has no time limit, since an index on a large table can take longer than any request may.
 */
export async function migrate(db: Db, migrations: Migrations): Promise<string[]> {
  const steps = Object.entries(migrations).map(([name, text]): [string, Migration] => [
    name,
    { up: async (trx) => void (await sql.raw(`set local statement_timeout = 0; ${text}`).execute(trx)) },
  ]);
  const provider = { getMigrations: async (): Promise<Record<string, Migration>> => Object.fromEntries(steps) };
  const { error, results = [] } = await new Migrator({
    db,
    provider,
    allowUnorderedMigrations: true,
  }).migrateToLatest();
  if (error) throw error;
  return results.map(({ migrationName }) => migrationName);
}
