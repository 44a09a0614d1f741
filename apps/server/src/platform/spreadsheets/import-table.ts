import { formatNumber, languages, type Text } from '@goldsilver/domain/format';
import { type Parsed, searchKey, understood, unreadable } from '@goldsilver/domain/typing';
import { invalidRequest } from '../refusal.ts';
import { eachInTurns } from '../take-turns.ts';
import { HEADER_DEPTH, MAX_IMPORT_ROWS, tooManyRows } from './import-limits.ts';
import { readCells } from './read-cells.ts';

/** No column takes more, and no parser is shown more. */
const LONGEST_CELL = 1_000;

interface CellParser<Value> {
  (text: string): Parsed<Value>;
  /** What each value is called in the template and the preview. */
  choices?: Record<string, Text>;
}

export interface ImportColumn<Value> {
  /** The column answers to its key, to either label, and to any alias, however they are typed. */
  label: Text;
  aliases?: string[];
  parse: CellParser<Value>;
  /** What an empty cell means. A column with this can be left out. */
  blank?: Value;
  example: string;
}

export type ImportColumns<Row> = { [Key in keyof Row]: ImportColumn<Row[Key]> };
export type Numbered<Row> = Row & { row: number };

export interface RowProblem {
  row: number;
  column: string;
  code: string;
  text: Text;
}

export interface ImportedTable<Row> {
  rows: Numbered<Row>[];
  problems: RowProblem[];
}

/** A cell that must be one of some words, in either language. A value's first spelling is its Persian name. */
export function oneOf<Value extends string>(words: Record<Value, string[]>): CellParser<Value> {
  const entries = Object.entries(words) as [Value, string[]][];
  const values = new Map(
    entries.flatMap(([value, spellings]) => [value, ...spellings].map((word) => [searchKey(word), value] as const)),
  );
  const unknown = unreadable(
    'unknown_value',
    `Write one of: ${Object.keys(words).join(', ')}.`,
    `یکی از این‌ها را بنویسید: ${entries.map(([value, [first]]) => first ?? value).join('، ')}.`,
  );
  function parse(text: string): Parsed<Value> {
    const value = values.get(text) ?? values.get(searchKey(text));
    return value ? understood(value) : unknown;
  }
  const names = entries.map(([value, [fa = value]]) => [
    value,
    { fa, en: value.replace(/[A-Z]/g, ' $&').toLowerCase() },
  ]);
  return Object.assign(parse, { choices: Object.fromEntries(names) });
}

export function textUpTo(maxLength: number): (text: string) => Parsed<string> {
  return (text) => (text.length <= maxLength ? understood(text) : tooLong(maxLength));
}

function tooLong(maxLength: number): Parsed<never> {
  return unreadable('too_long', `At most ${maxLength} characters.`, 'متن بیش از اندازه بلند است.');
}

function readCell<Value>(column: ImportColumn<Value>, cell: string): Parsed<Value> {
  if (cell === '')
    return column.blank === undefined
      ? unreadable('missing', 'This cell is empty.', 'این خانه خالی است.')
      : understood(column.blank);
  if (cell.length > LONGEST_CELL) return tooLong(LONGEST_CELL);
  if (/[\ufffd\p{Cs}]|[^\P{Cc}\t\n\r]/u.test(cell))
    return unreadable(
      'bad_encoding',
      'Save the file as CSV UTF-8 or xlsx.',
      'فایل را با قالب CSV UTF-8 یا xlsx ذخیره کنید.',
    );
  if (/^\d([.,]\d+)?E\+\d+$/i.test(cell))
    return unreadable(
      'rounded_number',
      'Excel has rounded this long number. Format the column as text, and enter it again.',
      'اکسل این عدد بلند را گرد کرده است. قالب ستون را «متن» کنید و عدد را دوباره بنویسید.',
    );
  // Our own CSV writes a code as ="007", so that Excel keeps its zeros.
  return column.parse(cell.startsWith('=') ? cell.replace(/^="(\d+)"$/, '$1') : cell);
}

/** Reads a table as people save it. A faulty row is reported by its number and left out. */
export async function importTable<Row>(bytes: Buffer, definition: ImportColumns<Row>): Promise<ImportedTable<Row>> {
  const columns = (Object.entries(definition) as [string, ImportColumn<unknown>][]).map(([key, column]) => ({
    key,
    column,
    names: [key, ...languages.map((language) => column.label[language]), ...(column.aliases ?? [])].map(searchKey),
  }));
  const placesIn = (cells: string[], names: string[]): number[] =>
    cells.flatMap((cell, index) =>
      cell && cell.length <= LONGEST_CELL && names.includes(searchKey(cell)) ? [index] : [],
    );
  const missingFrom = (cells: string[]): typeof columns =>
    columns.filter(({ column, names }) => column.blank === undefined && placesIn(cells, names).length === 0);
  const isHeader = (cells: string[]): boolean =>
    missingFrom(cells).length < missingFrom([]).length && cells.filter(Boolean).length > 1;

  const table = await readCells(bytes, isHeader);
  const headerAt = table.slice(0, HEADER_DEPTH).findIndex((cells) => missingFrom(cells).length === 0);
  const header = table[headerAt];
  if (!header) {
    const missing = missingFrom(table.slice(0, HEADER_DEPTH).find(isHeader) ?? []);
    throw invalidRequest('file', {
      en: `The file has no column named ${missing.map(({ column }) => column.label.en.toLowerCase()).join(', ')}. It must be CSV UTF-8 or xlsx, with a header row.`,
      fa: `ستون ${missing.map(({ column }) => `«${column.label.fa}»`).join('، ')} در فایل نیست. فایل باید CSV UTF-8 یا xlsx و دارای سطر عنوان باشد.`,
    });
  }
  const placed = columns.map(({ key, column, names }) => {
    const [place = -1, second] = placesIn(header, names);
    if (second !== undefined)
      throw invalidRequest('file', {
        en: `The file has two ${column.label.en.toLowerCase()} columns.`,
        fa: `ستون «${column.label.fa}» دو بار در فایل آمده است.`,
      });
    return { key, column, place };
  });

  const result: ImportedTable<Row> = { rows: [], problems: [] };
  let count = 0;
  const repeatsHeader = (cells: string[]): boolean =>
    cells.length === header.length && cells.every((cell, place) => cell === header[place]);
  await eachInTurns(table, (cells, index) => {
    if (index <= headerAt || cells.every((cell) => cell.trim() === '') || repeatsHeader(cells)) return;
    if (++count > MAX_IMPORT_ROWS) throw tooManyRows();
    const row: Record<string, unknown> = { row: index + 1 };
    // An unquoted grouped number spills into the next cells, and would shift every figure after it.
    if (cells.slice(header.length).some((cell) => cell.trim() !== '')) {
      result.problems.push({
        row: index + 1,
        column: '',
        code: 'extra_cells',
        text: { en: 'This row has more cells than the header.', fa: 'خانه‌های این ردیف از سطر عنوان بیشتر است.' },
      });
      return;
    }
    for (const { key, column, place } of placed) {
      const parsed = readCell(column, cells[place]?.trim() ?? '');
      if (!parsed.ok) {
        result.problems.push({ row: index + 1, column: key, code: parsed.code, text: parsed.text });
        return;
      }
      row[key] = parsed.value;
    }
    result.rows.push(row as Numbered<Row>);
  });
  return result;
}

/** Moves the rows that `check` faults among the problems. */
export function sift<Row>(
  { rows, problems }: ImportedTable<Row>,
  check: (row: Numbered<Row>, index: number) => Omit<RowProblem, 'row'> | undefined,
): ImportedTable<Row> {
  const faults = rows.map(check);
  const found = rows.flatMap(({ row }, index) => (faults[index] ? [{ row, ...faults[index] }] : []));
  return {
    rows: rows.filter((_row, index) => !faults[index]),
    problems: [...problems, ...found].sort((a, b) => a.row - b.row),
  };
}

/** Keeps the first of the rows that share a key. */
export function siftRepeats<Row>(
  table: ImportedTable<Row>,
  column: string,
  keyOf: (row: Row) => string,
): ImportedTable<Row> {
  const firstRows = new Map<string, number>();
  return sift(table, (row) => {
    const first = firstRows.get(keyOf(row));
    if (first)
      return {
        column,
        code: 'repeated',
        text: { en: `This repeats row ${first}.`, fa: `تکرار ردیف ${formatNumber(first, 'fa')} است.` },
      };
    firstRows.set(keyOf(row), row.row);
    return undefined;
  });
}
