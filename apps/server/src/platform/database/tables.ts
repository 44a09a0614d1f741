import type { Kysely } from 'kysely';

/** Every table, by name. The module that owns a table adds it here by declaration merging, in its own `tables.ts`. */
// biome-ignore lint/suspicious/noEmptyInterface: only an interface can be merged
export interface Tables {}

/** The database, a transaction, or a batch's connection: queries do not care which. */
export type Db = Kysely<Tables>;

export type MigrationStep = string | ((db: Db) => Promise<void>);

/** SQL, or steps of SQL and code, by a name that starts with its four-digit place in the order. A released migration never changes. */
export type Migrations = Record<string, string | MigrationStep[]>;
