import { sql } from 'kysely';
import type { Statement } from './pipeline.ts';
import type { Db } from './tables.ts';

export type Row = Record<string, unknown>;

interface TableShape {
  /** A table is created after those that it refers to, so this order satisfies foreign keys. */
  order: number;
  types: Record<string, string>;
}

/** Builds statements that write any number of rows at once, with one array parameter for each column. */
export interface Bulk {
  order(table: string): number;
  insert(table: string, columns: string[], rows: Row[]): Statement;
  update(table: string, keys: string[], columns: string[], rows: Row[]): Statement;
}

/** The driver quotes and escapes every element of an array. Numbers need neither, and are most of what a batch writes. */
function toArray(values: unknown[], type: string | undefined): unknown {
  return type === 'bigint' || type === 'integer' ? `{${values.map((value) => value ?? 'null').join()}}` : values;
}

export async function loadBulk(db: Db): Promise<Bulk> {
  const { rows: tables } = await sql<TableShape & { name: string }>`
    select relname as name, attrelid::int8::float8 as order, json_object_agg(attname, format_type(atttypid, null)) as types
    from pg_attribute join pg_class on pg_class.oid = attrelid
    where relnamespace = current_schema()::regnamespace and relkind in ('r', 'p') and attnum > 0 and not attisdropped
    group by relname, attrelid`.execute(db);
  const shapes = new Map(tables.map((table) => [table.name, table]));

  function shapeOf(table: string): TableShape {
    const shape = shapes.get(table);
    if (!shape) throw new Error(`There is no table ${table}`);
    return shape;
  }

  function unnest(table: string, columns: string[], rows: Row[]): Statement {
    const { types } = shapeOf(table);
    return {
      sql: `unnest(${columns.map((column, index) => `$${index + 1}::${types[column]}[]`).join()})`,
      parameters: columns.map((column) =>
        toArray(
          rows.map((row) => row[column]),
          types[column],
        ),
      ),
    };
  }

  const list = (columns: string[]): string => columns.map((column) => `"${column}"`).join();

  return {
    order: (table) => shapeOf(table).order,
    insert(table, columns, rows): Statement {
      const source = unnest(table, columns, rows);
      return { ...source, sql: `insert into ${table} (${list(columns)}) select * from ${source.sql}` };
    },
    update(table, keys, columns, rows): Statement {
      const all = [...keys, ...columns];
      const source = unnest(table, all, rows);
      const set = columns.map((column) => `"${column}" = source."${column}"`).join();
      const match = keys.map((key) => `target."${key}" = source."${key}"`).join(' and ');
      return {
        ...source,
        sql: `update ${table} target set ${set} from ${source.sql} source (${list(all)}) where ${match}`,
      };
    },
  };
}
