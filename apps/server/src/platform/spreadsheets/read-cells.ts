import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { MEGABYTE } from '../api/uploads.ts';
import { invalidRequest, Refusal, tooLarge } from '../refusal.ts';

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_ROWS = 200_000;
/** A header is looked for this far down, under any title. */
export const HEADER_DEPTH = 30;
const MAX_UNPACKED_BYTES = 150 * MEGABYTE;
const SEPARATORS = [',', ';', '\t', '|', '،', '؛'];

export function tooManyRows(): Refusal {
  return tooLarge(
    { en: 'A file can have 200,000 rows at most.', fa: 'فایل حداکثر ۲۰۰٬۰۰۰ ردیف می‌تواند داشته باشد.' },
    { maxRows: MAX_IMPORT_ROWS },
  );
}

async function readWorkbook(bytes: Buffer): Promise<string[][]> {
  let unpacked = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      unpacked += originalSize;
      return false;
    },
  });
  if (unpacked > MAX_UNPACKED_BYTES)
    throw tooLarge({ en: 'The workbook unpacks to more than 150 MB.', fa: 'حجم بازشدهٔ فایل بیش از ۱۵۰ مگابایت است.' });
  const rows = await readSheet(bytes, { parseNumber: (text) => String(Number(Number(text).toPrecision(15))) });
  return rows.map((row) => row.map((cell) => (cell instanceof Date ? cell.toISOString() : String(cell ?? ''))));
}

/** The separator is the one under which `isHeader` finds its row. */
function readCsv(bytes: Buffer, isHeader: (cells: string[]) => boolean): string[][] {
  const options = { bom: true, relax_column_count: true, relax_quotes: true, record_delimiter: ['\r\n', '\n', '\r'] };
  const top = (delimiter: string): string[][] =>
    parse(bytes, { ...options, delimiter, to: HEADER_DEPTH, skip_records_with_error: true });
  const delimiter = SEPARATORS.find((separator) => top(separator).some(isHeader)) ?? ',';
  return parse(bytes, { ...options, delimiter, to: MAX_IMPORT_ROWS + HEADER_DEPTH + 1 });
}

/** Every row of an xlsx or CSV file as text, empty ones included, so that a row's place is its number in a spreadsheet. */
export async function readCells(bytes: Buffer, isHeader: (cells: string[]) => boolean): Promise<string[][]> {
  try {
    const rows = bytes.toString('latin1', 0, 4) === 'PK\x03\x04' ? await readWorkbook(bytes) : readCsv(bytes, isHeader);
    if (rows.length > MAX_IMPORT_ROWS + HEADER_DEPTH) throw tooManyRows();
    return rows;
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const cause = (error as Error).message.slice(0, 200);
    throw invalidRequest('file', {
      en: `The file is not readable CSV or xlsx: ${cause}`,
      fa: `فایل، CSV یا xlsx خوانا نیست: ${cause}`,
    });
  }
}
