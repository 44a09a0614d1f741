import { Refusal, type RefusalParts } from '../refusal.ts';
import { HEADER_DEPTH, MAX_IMPORT_ROWS, MAX_UNPACKED_BYTES, tooManyRows, unpacksTooLarge } from './import-limits.ts';

const MAX_PARTS = 1_000;
const MAX_CELLS = 6_000_000;
const WATCH_MS = 20;

/** This file is also a program, in the source and in the bundle alike. It reads one workbook, answers and ends. */
export const program = import.meta.filename;

export type WorkbookAnswer = { rows: string[][] } | { refusal: RefusalParts } | { fault: string };

async function readRows(bytes: Buffer): Promise<string[][]> {
  const [{ unzipSync }, { readSheet }] = await Promise.all([import('fflate'), import('read-excel-file/node')]);
  let [parts, unpacked] = [0, 0];
  unzipSync(bytes, {
    filter({ originalSize }) {
      unpacked += originalSize;
      if (++parts > MAX_PARTS || unpacked > MAX_UNPACKED_BYTES) throw unpacksTooLarge();
      return false;
    },
  });
  const sheet = await readSheet(bytes, { parseNumber: (text) => String(Number(Number(text).toPrecision(15))) });
  if (sheet.length > MAX_IMPORT_ROWS + HEADER_DEPTH) throw tooManyRows();
  if (sheet.length * (sheet[0]?.length ?? 0) > MAX_CELLS) throw unpacksTooLarge();
  const rows = sheet.map((row) => row.map((cell) => (cell instanceof Date ? cell.toISOString() : String(cell ?? ''))));
  // A text is stored once however many cells show it, but is sent once for each.
  const characters = rows.reduce((total, row) => row.reduce((sum, cell) => sum + cell.length, total), 0);
  if (characters > MAX_UNPACKED_BYTES / 2) throw unpacksTooLarge();
  return rows;
}

function answerTo(error: Error): WorkbookAnswer {
  return error instanceof Refusal ? { refusal: { ...error } } : { fault: error.message };
}

if (import.meta.main) {
  // An archive can lie about its sizes, and buffers lie outside the heap that the parent has capped.
  setInterval(() => process.memoryUsage().arrayBuffers > 3 * MAX_UNPACKED_BYTES && process.exit(1), WATCH_MS);
  process.on('disconnect', () => process.exit());
  process.once('message', async (bytes: Buffer) =>
    process.send?.(await readRows(bytes).then((rows) => ({ rows }), answerTo)),
  );
}
