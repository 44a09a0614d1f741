import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import type { FastifyReply } from 'fastify';
import { type Cell, type Pages, xlsxChunks } from './write-xlsx.ts';

export const tableFormats = ['csv', 'xlsx'] as const;
export type TableFormat = (typeof tableFormats)[number];

const contentTypes = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export interface ExportOptions {
  format: TableFormat;
  rightToLeft?: boolean;
  /** For a bank's importer rather than for Excel: codes are written bare. */
  forMachine?: boolean;
}

/** Excel reads a leading sign as a formula, drops leading zeros, and rounds past fifteen digits. */
function csvCell(cell: Cell, forMachine: boolean): string {
  if (typeof cell !== 'string') return cell?.number ?? '';
  if (!forMachine && /^(0\d+|\d{12,})$/.test(cell)) return `="${cell}"`;
  return /^[=+\-@\t\r＝＋－＠]/.test(cell) ? `'${cell}` : cell;
}

async function* csvChunks(pages: Pages, forMachine: boolean): AsyncGenerator<Uint8Array> {
  yield Buffer.from('\ufeff');
  for await (const rows of pages)
    yield Buffer.from(
      stringify(
        rows.map((row) => row.map((cell) => csvCell(cell, forMachine))),
        { record_delimiter: 'windows', quoted_match: /[\r\n]/ },
      ),
    );
}

/** Streams pages of rows, the header first, holding one page at a time. The same rows always give the same bytes. */
export function sendTable(
  reply: FastifyReply,
  name: string,
  pages: Pages,
  { format, rightToLeft = false, forMachine = false }: ExportOptions,
): FastifyReply {
  const chunks = format === 'csv' ? csvChunks(pages, forMachine) : xlsxChunks(pages, rightToLeft);
  return reply
    .type(contentTypes[format])
    .header('content-disposition', `attachment; filename="${name}.${format}"`)
    .send(Readable.from(chunks, { objectMode: false }));
}
