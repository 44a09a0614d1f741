import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { parse as parseStream } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import { invalidRequest, Refusal } from '../refusal.ts';
import { HEADER_DEPTH, MAX_IMPORT_ROWS, tooManyRows } from './import-limits.ts';
import { readWorkbook } from './read-workbook.ts';

const SEPARATORS = [',', ';', '\t', '|', '،', '؛'];
const MAX_ROW_BYTES = 64 * 1_024;
/** Customers are answered between two slices. */
const SLICE_BYTES = 4 * 1_024;
const MAX_COLUMNS = 100;

const csv = {
  bom: true,
  relax_column_count: true,
  relax_quotes: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  // Whatever lies past the last column stays one cell, so a line of separators cannot become millions of them.
  ignore_last_delimiters: MAX_COLUMNS,
};

async function* slicesOf(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    yield bytes.subarray(start, start + SLICE_BYTES);
    await nextTurn();
  }
}

/** The separator is the one under which `isHeader` finds its row. */
async function readCsv(bytes: Buffer, isHeader: (cells: string[]) => boolean): Promise<string[][]> {
  const top = (delimiter: string): string[][] =>
    parse(bytes.subarray(0, MAX_ROW_BYTES), { ...csv, delimiter, to: HEADER_DEPTH, skip_records_with_error: true });
  const delimiter = SEPARATORS.find((separator) => top(separator).some(isHeader)) ?? ',';
  const rows: string[][] = [];
  for await (const row of Readable.from(slicesOf(bytes)).pipe(
    parseStream({ ...csv, delimiter, max_record_size: MAX_ROW_BYTES }),
  )) {
    if (rows.push(row) > MAX_IMPORT_ROWS + HEADER_DEPTH) throw tooManyRows();
  }
  return rows;
}

/** Every row of an xlsx or CSV file as text, empty ones included, so that a row's place is its number in a spreadsheet. */
export async function readCells(bytes: Buffer, isHeader: (cells: string[]) => boolean): Promise<string[][]> {
  try {
    return await (bytes.toString('latin1', 0, 4) === 'PK\x03\x04' ? readWorkbook(bytes) : readCsv(bytes, isHeader));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const cause = (error as Error).message.slice(0, 200);
    throw invalidRequest('file', {
      en: `The file is not readable CSV or xlsx: ${cause}`,
      fa: 'فایل خوانده نشد. آن را دوباره با قالب CSV UTF-8 یا xlsx ذخیره کنید.',
    });
  }
}
