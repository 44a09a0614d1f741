import { addDays, startOfDay } from '@goldsilver/domain/calendar';
import type { Language } from '@goldsilver/domain/format';
import { type Expression, type RawBuilder, sql } from 'kysely';
import { z } from 'zod';
import { audit } from '../audit.ts';
import { firstIdAt } from '../ids.ts';
import type { Platform } from '../platform.ts';
import { sendTable, tableFormats } from '../spreadsheets/export-table.ts';
import type { Cell } from '../spreadsheets/write-xlsx.ts';
import { field, wire } from './fields.ts';
import { type Column, columnKinds, fileCell, wireValue } from './list-columns.ts';
import { type Page, pageQuery, pinned } from './page.ts';
import { type Api, languageOf, type Role, route } from './routes.ts';

const EXPORT_PAGE_ROWS = 2_000;
const OWNER = 'customerId';

type Item = Record<string, string | null>;
type Filters = Record<string, string | undefined>;

const answer = z
  .object({
    columns: z.array(
      z.object({
        key: z.string(),
        kind: z.enum(columnKinds),
        label: wire.text,
        choices: z.record(z.string(), wire.text).optional(),
      }),
    ),
    dated: z.boolean(),
    items: z.array(z.record(z.string(), z.string().nullable())),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'OperatorList' });

export interface OperatorList {
  url: string;
  roles: readonly Role[];
  summary: string;
  /** Choice and hidden columns can be filtered on by their key. */
  columns: Record<string, Column>;
  /** A select with an `id` and a value for each column. `search` is the `q` parameter, and `filter` is applied afterwards. */
  source(search: string | undefined, filter: RawBuilder<unknown>): Expression<unknown> | Promise<Expression<unknown>>;
  /** Whether `source` has a use for `search`. Only such a list offers `q`. */
  searched?: boolean;
  /** False when ids are not made from the time, so that `from` and `to` mean nothing. */
  dated?: boolean;
  /** Rows that share an id are ordered and paged by this whole-number column too. */
  subKey?: string;
  /** A column that never falls as ids rise. Rows are ordered by it first, so that `source` can be read a part at a time. */
  partKey?: string;
}

function filterOf(list: OperatorList, filters: Filters, cursor: string | undefined): RawBuilder<unknown> {
  const found = Object.keys(list.columns).flatMap((key) =>
    filters[key] === undefined
      ? []
      : [key === OWNER ? pinned(key, filters[key]) : sql`${sql.ref(key)} = ${filters[key]}`],
  );
  if (filters.from) found.push(sql`id >= ${firstIdAt(startOfDay(filters.from))}`);
  if (filters.to) found.push(sql`id < ${firstIdAt(startOfDay(addDays(filters.to, 1)))}`);
  const [id, sub] = cursor?.split(' ') ?? [];
  if (id) found.push(list.subKey ? sql`(id, ${sql.ref(list.subKey)}) < (${id}, ${sub ?? 0})` : sql`id < ${id}`);
  return sql.join([sql`true`, ...found], sql` and `);
}

/** An operator's list, newest first: a page of JSON with its columns, or with `?format=` every row as a file. */
export function listRoute(api: Api, { db, clock }: Platform, list: OperatorList): void {
  const { dated = true, partKey, subKey } = list;
  const columns = Object.entries(list.columns);
  const shown = columns.filter(([, { kind }]) => kind !== 'hidden');
  const filterable = columns.flatMap(([key, { kind, choices }]): [string, z.ZodType][] =>
    choices
      ? [[key, z.enum(Object.keys(choices)).optional()]]
      : kind === 'hidden'
        ? [[key, field.text(100).optional()]]
        : [],
  );
  const querystring = pageQuery.extend({
    cursor: field.text(100).optional(),
    format: z.enum(tableFormats).optional(),
    ...(list.searched && { q: field.text(100).optional() }),
    ...(dated && { from: field.day.optional(), to: field.day.optional() }),
    ...(Object.fromEntries(filterable) as object),
  });

  async function read(
    filters: Filters,
    cursor: string | undefined,
    limit: number,
    language: Language,
  ): Promise<Page<Item>> {
    const order = [filters[OWNER] && OWNER, partKey, 'id', subKey].flatMap((key) => key || []);
    const filter = filterOf(list, filters, cursor);
    const { rows } = await sql<Record<string, unknown>>`select * from (${await list.source(filters.q, filter)}) list
      where ${filter}
      order by ${sql.join(order.map((key) => sql`${sql.ref(key)} desc`))} limit ${limit + 1}`.execute(db);
    const last = rows.length > limit ? rows[limit - 1] : undefined;
    const items = rows.slice(0, limit).map((row) => ({
      id: String(row.id),
      ...Object.fromEntries(columns.map(([key, column]) => [key, wireValue(column, row[key], language)])),
    }));
    return { items, nextCursor: last ? `${last.id}${subKey ? ` ${last[subKey]}` : ''}` : null };
  }

  async function* everyPage(first: Page<Item>, filters: Filters, language: Language): AsyncGenerator<Cell[][]> {
    yield [shown.map(([, { label }]) => label[language])];
    for (
      let page: Page<Item> | undefined = first;
      page;
      page = page.nextCursor ? await read(filters, page.nextCursor, EXPORT_PAGE_ROWS, language) : undefined
    ) {
      yield page.items.map((item) => shown.map(([key, column]) => fileCell(column, item[key] ?? null, language)));
    }
  }

  api.get(
    list.url,
    route(list.roles, list.summary, { querystring, response: { 200: answer } }),
    async (request, reply) => {
      const { cursor, limit, format, ...rest } = request.query;
      const [filters, language] = [rest as Filters, languageOf(request)];
      const page = await read(filters, cursor, format ? EXPORT_PAGE_ROWS : limit, language);
      if (!format) return { ...page, dated, columns: shown.map(([key, column]) => ({ key, ...column })) };
      await audit(
        db,
        { operatorId: request.operator.id, action: 'reports.export', subjectId: list.url, after: filters },
        clock.now(),
      );
      return sendTable(
        reply,
        list.url.slice('/operator/'.length).replaceAll('/', '-'),
        everyPage(page, filters, language),
        { format, rightToLeft: language === 'fa' },
      ) as never;
    },
  );
}
