import { sql } from 'kysely';
import type { MigrationStep } from './tables.ts';

/** Gives stored rows the key that the code gives new ones, so that the rule is not written again in SQL. */
export function fillKeys(table: string, from: string, into: string, keyOf: (text: string) => string): MigrationStep {
  return async (db) => {
    const [rows, source] = [sql.table(table), sql.ref(from)];
    const found = await sql<{
      text: string;
    }>`select distinct ${source} as text from ${rows} where ${source} is not null`.execute(db);
    const texts = found.rows.map(({ text }) => text);
    await sql`update ${rows} set ${sql.ref(into)} = keys.key
      from unnest(${texts}::text[], ${texts.map(keyOf)}::text[]) keys (text, key) where ${source} = keys.text`.execute(
      db,
    );
  };
}
