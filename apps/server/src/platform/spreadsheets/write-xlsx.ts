import { Zip, ZipDeflate } from 'fflate';
import { escapeMarkup } from '../markup.ts';

/** Text stays text whatever it looks like; only a `number` is summed by a spreadsheet. */
export type Cell = string | { number: string } | null;
export type Pages = AsyncIterable<Cell[][]> | Iterable<Cell[][]>;

const EXACT_DIGITS = 15;
/** Excel opens no sheet with more. */
const SHEET_ROWS = 1_048_576;
const OPEN_XML = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${OPEN_XML}/spreadsheetml/2006/main"`;
const TYPE = 'application/vnd.openxmlformats';

const sheetPath = (number: number): string => `worksheets/sheet${number}.xml`;

function relations(type: string, targets: string[]): string {
  const each = targets.map(
    (target, index) =>
      `<Relationship Id="r${index + 1}" Type="${OPEN_XML}/officeDocument/2006/relationships/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${OPEN_XML}/package/2006/relationships">${each.join('')}</Relationships>`;
}

/** The parts that name the sheets, by path. */
function workbookParts(sheetCount: number): Record<string, string> {
  const numbers = Array.from({ length: sheetCount }, (_, index) => index + 1);
  const types = numbers.map(
    (n) =>
      `<Override PartName="/xl/${sheetPath(n)}" ContentType="${TYPE}-officedocument.spreadsheetml.worksheet+xml"/>`,
  );
  const sheets = numbers.map((n) => `<sheet name="Sheet${n}" sheetId="${n}" r:id="r${n}"/>`);
  return {
    '[Content_Types].xml': `<Types xmlns="${OPEN_XML}/package/2006/content-types"><Default Extension="rels" ContentType="${TYPE}-package.relationships+xml"/><Override PartName="/xl/workbook.xml" ContentType="${TYPE}-officedocument.spreadsheetml.sheet.main+xml"/>${types.join('')}</Types>`,
    '_rels/.rels': relations('officeDocument', ['xl/workbook.xml']),
    'xl/_rels/workbook.xml.rels': relations('worksheet', numbers.map(sheetPath)),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${OPEN_XML}/officeDocument/2006/relationships"><sheets>${sheets.join('')}</sheets></workbook>`,
  };
}

function cellXml(cell: Cell, address: string): string {
  if (cell === null) return '';
  if (typeof cell !== 'string' && cell.number.replace(/\D/g, '').length <= EXACT_DIGITS)
    return `<c r="${address}"><v>${cell.number}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t xml:space="preserve">${escapeMarkup(typeof cell === 'string' ? cell : cell.number)}</t></is></c>`;
}

function rowXml(cells: Cell[], number: number): string {
  return `<row r="${number}">${cells.map((cell, index) => cellXml(cell, String.fromCharCode(65 + index) + number)).join('')}</row>`;
}

/**
 * A table of up to 26 columns, its header first, on as many sheets as it needs. The maintained xlsx writers hold the
 * whole sheet in memory, so this one streams it.
 */
export async function* xlsxChunks(pages: Pages, rightToLeft: boolean): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });
  function addPart(name: string): ZipDeflate {
    const part = Object.assign(new ZipDeflate(name, { level: 1 }), { mtime: new Date(2020, 0) });
    zip.add(part);
    part.push(Buffer.from('<?xml version="1.0" encoding="UTF-8"?>'));
    return part;
  }

  let sheetCount = 0;
  function addSheet(): ZipDeflate {
    const part = addPart(`xl/${sheetPath(++sheetCount)}`);
    part.push(
      Buffer.from(
        `<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0" rightToLeft="${Number(rightToLeft)}"/></sheetViews><cols><col min="1" max="26" width="24" customWidth="1"/></cols><sheetData>`,
      ),
    );
    return part;
  }
  const endSheet = (xml: string): void => sheet.push(Buffer.from(`${xml}</sheetData></worksheet>`), true);

  let sheet = addSheet();
  let header: Cell[] | undefined;
  let count = 0;
  for await (const rows of pages) {
    let xml = '';
    for (const cells of rows) {
      header ??= cells;
      if (count === SHEET_ROWS) {
        endSheet(xml);
        [sheet, xml, count] = [addSheet(), rowXml(header, 1), 1];
      }
      xml += rowXml(cells, ++count);
    }
    sheet.push(Buffer.from(xml));
    yield* ready.splice(0);
  }
  endSheet('');
  for (const [name, xml] of Object.entries(workbookParts(sheetCount))) addPart(name).push(Buffer.from(xml), true);
  zip.end();
  yield* ready;
}
