import type { Compilable, Insertable, Selectable, Updateable } from 'kysely';
import type { Bulk, Row } from '../platform/database/bulk.ts';
import type { Statement } from '../platform/database/pipeline.ts';
import type { Tables } from '../platform/database/tables.ts';
import { type Notice, noticeRow } from '../platform/outbox.ts';

type Table = keyof Tables;

interface Group {
  table: string;
  keys: string[];
  columns: string[];
  rows: Row[];
}

/** Rows to write when the batch commits. However many there are, each table takes one statement. */
export class Writes {
  readonly now: Date;
  readonly jobs: { name: string; subject?: string }[] = [];
  readonly #inserts: { table: string; row: Row }[] = [];
  readonly #updates: { table: string; key: Row; values: Row }[] = [];
  readonly #queries: Statement[] = [];

  constructor(now: Date) {
    this.now = now;
  }

  /** A JSON column takes an object as it is, but an array only as JSON text. */
  insert<Name extends Table>(table: Name, row: Insertable<Tables[Name]>): void {
    this.#inserts.push({ table, row });
  }

  /** Runs after the inserts. Later values for the same row win. */
  update<Name extends Table>(
    table: Name,
    key: Partial<Selectable<Tables[Name]>>,
    values: Updateable<Tables[Name]>,
  ): void {
    this.#updates.push({ table, key, values });
  }

  /** Any other statement, run after the inserts and updates. */
  run(query: Compilable): void {
    this.#queries.push(query.compile());
  }

  /** Starts a job once this commits. Providers are called from jobs, never inside a transaction. */
  enqueue(name: string, subject?: string): void {
    this.jobs.push({ name, subject });
  }

  notify(notice: Notice): void {
    this.insert('notices', noticeRow(notice, this.now));
  }

  append(other: Writes): void {
    for (const insert of other.#inserts) this.#inserts.push(insert);
    for (const update of other.#updates) this.#updates.push(update);
    for (const query of other.#queries) this.#queries.push(query);
    for (const job of other.jobs) this.jobs.push(job);
  }

  statements(bulk: Bulk): Statement[] {
    const inserts = new Map<string, Group>();
    for (const { table, row } of this.#inserts) addToGroup(inserts, table, [], row, row);

    const merged = new Map<string, { table: string; key: Row; values: Row }>();
    for (const update of this.#updates) {
      const name = `${update.table} ${Object.values(update.key)}`;
      const earlier = merged.get(name);
      merged.set(name, earlier ? { ...update, values: { ...earlier.values, ...update.values } } : update);
    }
    const updates = new Map<string, Group>();
    for (const { table, key, values } of merged.values())
      addToGroup(updates, table, Object.keys(key), values, { ...key, ...values });

    return [
      ...[...inserts.values()]
        .sort((a, b) => bulk.order(a.table) - bulk.order(b.table))
        .map(({ table, columns, rows }) => bulk.insert(table, columns, rows)),
      ...[...updates.values()].map(({ table, keys, columns, rows }) => bulk.update(table, keys, columns, rows)),
      ...this.#queries,
    ];
  }
}

function addToGroup(groups: Map<string, Group>, table: string, keys: string[], values: Row, row: Row): void {
  const columns = Object.keys(values);
  const name = `${table} ${keys} ${columns}`;
  const group = groups.get(name);
  if (group) group.rows.push(row);
  else groups.set(name, { table, keys, columns, rows: [row] });
}
