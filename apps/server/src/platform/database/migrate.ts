import { sql } from 'kysely';
import { DEFAULT_MIGRATION_TABLE, type Migration, Migrator } from 'kysely/migration';
import type { Db, MigrationStep, Migrations } from './tables.ts';

export async function hasTable(db: Db, name: string): Promise<boolean> {
  return (await sql`select from pg_class where oid = to_regclass(${name})`.execute(db)).rows.length > 0;
}

/** The migrator first reads every column of every table, which takes a sixth of the sandbox's start. */
async function isCurrent(db: Db, names: string[]): Promise<boolean> {
  if (!(await hasTable(db, DEFAULT_MIGRATION_TABLE))) return false;
  const { rows } = await sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(db);
  return rows.length === names.length && rows.every(({ name }) => names.includes(name));
}

async function runSteps(db: Db, steps: MigrationStep[]): Promise<void> {
  for (const step of ['set local statement_timeout = 0', ...steps])
    await (typeof step === 'string' ? sql.raw(step).execute(db) : step(db));
}

/**
 * Safe from several processes at once: the migrator takes a lock, and a failure rolls everything back.
 * A step has no time limit, since an index on a large table can take longer than any request may.
 */
export async function migrate(db: Db, migrations: Migrations): Promise<string[]> {
  if (await isCurrent(db, Object.keys(migrations))) return [];
  const steps = Object.entries(migrations).map(([name, migration]): [string, Migration] => [
    name,
    { up: (trx) => runSteps(trx, [migration].flat()) },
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
