import { sql } from 'kysely';
import { prepareValue } from 'pg/lib/utils';
import type { Statement } from './pipeline.ts';
import type { Db } from './tables.ts';

/** Rows of one table, held column by column. */
export interface Columns {
  table: string;
  names: string[];
  values: unknown[][];
}

/** Builds statements that write any number of rows at once, with one array parameter for each column. */
export interface Bulk {
  /** One statement for all the tables. Foreign keys are checked at its end, so their order does not matter. */
  insert(tables: Columns[]): Statement;
  /** The first `keyCount` columns find the rows. */
  update(columns: Columns, keyCount: number): Statement;
}

const NUMBER_TYPES = new Set(['bigint', 'integer']);
const STRING_TYPES = new Set(['uuid', 'text']);
const ESCAPE_OF_JSON_ALONE = /\\[bfnrtu]/;

/**
 * The driver escapes an array element by element, which costs as much as deciding the batch. Numbers need no escaping,
 * and JSON quotes text just as an array does, control characters aside. Anything else is left to the driver.
 */
function toArray(values: unknown[], type: string): unknown {
  if (NUMBER_TYPES.has(type)) return `{${values.map((value) => value ?? 'null').join()}}`;
  const [first] = values;
  // A batch stamps all its rows with one instant, which need be spelt only once.
  if (first instanceof Date && values.every((value) => value === first))
    return `{${Array(values.length).fill(prepareValue(first)).join()}}`;
  if (!STRING_TYPES.has(type)) return values;
  const json = JSON.stringify(values);
  return ESCAPE_OF_JSON_ALONE.test(json) ? values : `{${json.slice(1, -1)}}`;
}

const list = (names: string[]): string => names.map((name) => `"${name}"`).join();

export async function loadBulk(db: Db): Promise<Bulk> {
  const { rows: tables } = await sql<{ name: string; types: Record<string, string> }>`
    select relname as name, json_object_agg(attname, format_type(atttypid, null)) as types
    from pg_attribute join pg_class on pg_class.oid = attrelid
    where relnamespace = current_schema()::regnamespace and relkind in ('r', 'p') and attnum > 0 and not attisdropped
    group by relname`.execute(db);
  const typesByTable = new Map(tables.map(({ name, types }) => [name, types]));

  /** Adds the columns to `parameters`, and returns the SQL that reads them as rows. */
  function unnest({ table, names, values }: Columns, parameters: unknown[]): string {
    const arrays = names.map((name, index) => {
      const type = typesByTable.get(table)?.[name];
      if (!type) throw new Error(`There is no column ${table}.${name}`);
      return `$${parameters.push(toArray(values[index] ?? [], type))}::${type}[]`;
    });
    return `unnest(${arrays.join()})`;
  }

  return {
    insert(tables): Statement {
      const parameters: unknown[] = [];
      const inserts = tables.map(
        (columns, index) =>
          `insert_${index} as (insert into ${columns.table} (${list(columns.names)}) select * from ${unnest(columns, parameters)})`,
      );
      return { sql: `with ${inserts.join()} select`, parameters };
    },
    update(columns, keyCount): Statement {
      const { table, names } = columns;
      const parameters: unknown[] = [];
      const set = names.slice(keyCount).map((name) => `"${name}" = source."${name}"`);
      const match = names.slice(0, keyCount).map((name) => `target."${name}" = source."${name}"`);
      const source = `${unnest(columns, parameters)} source (${list(names)})`;
      return {
        sql: `update ${table} target set ${set.join()} from ${source} where ${match.join(' and ')}`,
        parameters,
      };
    },
  };
}
