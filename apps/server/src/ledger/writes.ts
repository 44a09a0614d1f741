import type { Compilable, Insertable, Selectable, Updateable } from 'kysely';
import type { Bulk, Columns } from '../platform/database/bulk.ts';
import type { Statement } from '../platform/database/pipeline.ts';
import type { Tables } from '../platform/database/tables.ts';
import { type Notice, noticeRow } from '../platform/outbox.ts';

type Table = keyof Tables;

type Row = Record<string, unknown>;

interface Update {
  table: string;
  key: Row;
  values: Row;
}

interface Group extends Columns {
  keyCount: number;
}

/** Rows to write when the batch commits. However many there are, they take a few statements. */
export class Writes {
  readonly now: Date;
  readonly jobs: { name: string; subject?: string }[] = [];
  readonly #inserts: { table: string; row: Row }[] = [];
  readonly #updates: Update[] = [];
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
    const inserts: Group[] = [];
    for (const { table, row } of this.#inserts) addToGroup(inserts, table, Object.keys(row), Object.values(row));

    const merged = new Map<string, Update>();
    for (const update of this.#updates) {
      const name = `${update.table} ${Object.values(update.key).join()}`;
      const earlier = merged.get(name);
      merged.set(name, earlier ? { ...update, values: { ...earlier.values, ...update.values } } : update);
    }
    const updates: Group[] = [];
    for (const { table, key, values } of merged.values()) {
      const keys = Object.keys(key);
      const cells = Object.values(key).concat(Object.values(values));
      addToGroup(updates, table, keys.concat(Object.keys(values)), cells, keys.length);
    }

    // Sorted, so that the same tables make the same prepared statement whichever call came first.
    inserts.sort((a, b) => (a.table < b.table ? -1 : Number(a.table > b.table)));
    return [
      ...(inserts.length > 0 ? [bulk.insert(inserts)] : []),
      ...updates.map((group) => bulk.update(group, group.keyCount)),
      ...this.#queries,
    ];
  }
}

function addToGroup(groups: Group[], table: string, names: string[], cells: unknown[], keyCount = 0): void {
  const group = groups.find(
    (known) =>
      known.table === table &&
      known.keyCount === keyCount &&
      known.names.length === names.length &&
      known.names.every((name, index) => name === names[index]),
  );
  if (group) for (let index = 0; index < cells.length; index++) group.values[index]?.push(cells[index]);
  else groups.push({ table, names, keyCount, values: cells.map((cell) => [cell]) });
}
