import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { toJson } from '../json.ts';
import { sendTable, tableFormats } from '../spreadsheets/export-table.ts';
import { MAX_IMPORT_MEGABYTES } from '../spreadsheets/import-limits.ts';
import {
  type ImportColumn,
  type ImportColumns,
  type ImportedTable,
  importTable,
  type Numbered,
} from '../spreadsheets/import-table.ts';
import { oneAtATime } from '../take-turns.ts';
import { wire } from './fields.ts';
import { type Api, languageOf, type Role, route } from './routes.ts';
import { fileField, readForm, withUploads } from './uploads.ts';

const PREVIEW_ROWS = 100;
const MAX_PROBLEMS = 5_000;

const inTurn = oneAtATime();

const form = z.object({ file: fileField });
const answer = z
  .object({
    columns: z.array(
      z.object({ key: z.string(), label: wire.text, choices: z.record(z.string(), wire.text).optional() }),
    ),
    rows: z.array(z.record(z.string(), z.unknown())),
    rowCount: z.int(),
    problems: z.array(z.object({ row: z.int(), column: z.string(), code: z.string(), detail: z.string() })),
    problemCount: z.int(),
  })
  .meta({ id: 'Import' });

interface ImportRoute<Row> {
  url: string;
  roles: Role[];
  summary: string;
  columns: ImportColumns<Row>;
  /** Rules that span rows or need the database. */
  check?(table: ImportedTable<Row>): ImportedTable<Row> | Promise<ImportedTable<Row>>;
  view?(row: Row): object;
  store(rows: Numbered<Row>[], request: FastifyRequest): Promise<unknown>;
}

/** An upload with a preview (`?dryRun=true`) and a template. Accepting it takes the good rows. */
export function importRoute<Row extends object>(
  api: Api,
  { url, roles, summary, columns, check, view = (row) => row, store }: ImportRoute<Row>,
): void {
  const entries = Object.entries(columns) as [string, ImportColumn<unknown>][];

  api.get(
    `${url}/template`,
    route(roles, `A template for: ${summary}`, {
      querystring: z.object({ format: z.enum(tableFormats).default('xlsx') }),
    }),
    (request, reply) => {
      const language = languageOf(request);
      const rows = [
        entries.map(([, { label }]) => label[language]),
        entries.map(([, { example, parse }]) => parse.choices?.[example]?.[language] ?? example),
      ];
      return sendTable(reply, `${url.split('/').at(-2)}-template`, [rows], {
        format: request.query.format,
        rightToLeft: language === 'fa',
        forMachine: true,
      });
    },
  );

  withUploads(api, (uploads) =>
    uploads.post(
      url,
      route(
        roles,
        summary,
        { querystring: z.object({ dryRun: z.stringbool().default(false) }), response: { 200: answer } },
        { form },
      ),
      async (request) => {
        const { file } = await readForm(request, form, MAX_IMPORT_MEGABYTES);
        const { rows, problems } = await inTurn(async () => {
          const read = await importTable(file, columns);
          const table = check ? await check(read) : read;
          if (!request.query.dryRun && table.rows.length > 0) await store(table.rows, request);
          return table;
        });
        return {
          columns: entries.map(([key, { label, parse }]) => ({ key, label, choices: parse.choices })),
          rows: JSON.parse(
            toJson(rows.slice(0, PREVIEW_ROWS).map(({ row: _number, ...values }) => view(values as Row))),
          ),
          rowCount: rows.length,
          problems: problems
            .slice(0, MAX_PROBLEMS)
            .map(({ text, ...problem }) => ({ ...problem, detail: text[languageOf(request)] })),
          problemCount: problems.length,
        };
      },
    ),
  );
}
