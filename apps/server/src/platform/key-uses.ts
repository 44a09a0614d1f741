import { type RawBuilder, sql } from 'kysely';
import { NIL } from 'uuid';
import type { Db, Tables } from './database/tables.ts';
import type { FileStore } from './files/file-store.ts';
import type { Keyring } from './keyring.ts';

const PAGE_ROWS = 1_000;

export interface KeyedStores {
  db: Db;
  files: FileStore;
  keys: Keyring;
}

/** How many things depend on each key, by the key's id. */
export type KeyCounts = Map<string, number>;

/** One kind of stored thing that is useless without the key that made it. */
export interface KeyUse {
  name: string;
  /** Counting these reads every one of them from the file store. */
  inFiles?: boolean;
  count(stores: Omit<KeyedStores, 'keys'>): Promise<KeyCounts>;
  /** Puts them under the current key, and says how many it changed. Safe while serving, and to repeat. */
  move?(stores: KeyedStores): Promise<number>;
  /** What frees a key of them, when they cannot be moved. */
  remedy?: string;
}

/** `rows` selects one column, `made`, of keyed hashes. */
export async function countByKey(db: Db, rows: RawBuilder<unknown>): Promise<KeyCounts> {
  const counted = await sql<{ id: string; count: number }>`
    select split_part(made, ':', 1) as id, count(*)::int from (${rows}) things where made like '%:%' group by 1`.execute(
    db,
  );
  return new Map(counted.rows.map(({ id, count }) => [id, count]));
}

interface SealedColumn<Table extends keyof Tables> {
  name: string;
  table: Table;
  column: keyof Tables[Table] & string;
  purpose: string;
}

/** A column of ciphertexts, in a table whose key is `id`. */
export function sealedColumn<Table extends keyof Tables>({ name, purpose, ...place }: SealedColumn<Table>): KeyUse {
  const [table, column] = [sql.table(place.table), sql.ref(place.column)];
  const prefix = sql`encode(substring(${column} for position(':'::bytea in ${column})), 'escape')`;

  async function move({ db, keys }: KeyedStores): Promise<number> {
    let moved = 0;
    for (let after: string | undefined = NIL; after; ) {
      const { rows }: { rows: { id: string; sealed: Buffer }[] } = await sql<{ id: string; sealed: Buffer }>`
        select id, ${column} as sealed from ${table}
        where id > ${after} and ${prefix} <> ${`${keys.ids[0]}:`} order by id limit ${PAGE_ROWS}`.execute(db);
      const fresh = rows.map(({ sealed }) => keys.seal(purpose, keys.open(purpose, sealed)));
      // A value that a server changed meanwhile, such as a revoked secret, is left as that server wrote it.
      const { numAffectedRows } = await sql`update ${table} target set ${column} = page.fresh
        from unnest(${rows.map(({ id }) => id)}::uuid[], ${rows.map(({ sealed }) => sealed)}::bytea[], ${fresh}::bytea[]) page (id, sealed, fresh)
        where target.id = page.id and ${column} = page.sealed`.execute(db);
      moved += Number(numAffectedRows ?? 0);
      after = rows.at(-1)?.id;
    }
    return moved;
  }

  return { name, move, count: ({ db }) => countByKey(db, sql`select ${prefix} as made from ${table}`) };
}
