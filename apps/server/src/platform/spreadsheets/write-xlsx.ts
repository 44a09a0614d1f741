import { Zip, ZipDeflate } from 'fflate';
import { escapeMarkup } from '../markup.ts';

/** Text stays text whatever it looks like; only a `number` is summed by a spreadsheet. */
export type Cell = string | { number: string } | null;
export type Pages = AsyncIterable<Cell[][]> | Iterable<Cell[][]>;

const EXACT_DIGITS = 15;
const OPEN_XML = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${OPEN_XML}/spreadsheetml/2006/main"`;
const TYPE = 'application/vnd.openxmlformats';

const relation = (type: string, target: string): string =>
  `<Relationships xmlns="${OPEN_XML}/package/2006/relationships"><Relationship Id="r1" Type="${OPEN_XML}/officeDocument/2006/relationships/${type}" Target="${target}"/></Relationships>`;

const fixedParts = {
  '[Content_Types].xml': `<Types xmlns="${OPEN_XML}/package/2006/content-types"><Default Extension="rels" ContentType="${TYPE}-package.relationships+xml"/><Override PartName="/xl/workbook.xml" ContentType="${TYPE}-officedocument.spreadsheetml.sheet.main+xml"/><Override PartName="/xl/worksheets/sheet1.xml" ContentType="${TYPE}-officedocument.spreadsheetml.worksheet+xml"/></Types>`,
  '_rels/.rels': relation('officeDocument', 'xl/workbook.xml'),
  'xl/_rels/workbook.xml.rels': relation('worksheet', 'worksheets/sheet1.xml'),
  'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${OPEN_XML}/officeDocument/2006/relationships"><sheets><sheet name="Sheet1" sheetId="1" r:id="r1"/></sheets></workbook>`,
};

function cellXml(cell: Cell, address: string): string {
  if (cell === null) return '';
  if (typeof cell !== 'string' && cell.number.replace(/\D/g, '').length <= EXACT_DIGITS)
    return `<c r="${address}"><v>${cell.number}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t xml:space="preserve">${escapeMarkup(typeof cell === 'string' ? cell : cell.number)}</t></is></c>`;
}

/** One sheet of up to 26 columns. The maintained xlsx writers hold the whole sheet in memory, so this one streams it. */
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

  for (const [name, xml] of Object.entries(fixedParts)) addPart(name).push(Buffer.from(xml), true);
  const sheet = addPart('xl/worksheets/sheet1.xml');
  sheet.push(
    Buffer.from(
      `<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0" rightToLeft="${Number(rightToLeft)}"/></sheetViews><cols><col min="1" max="26" width="24" customWidth="1"/></cols><sheetData>`,
    ),
  );
  let count = 0;
  for await (const rows of pages) {
    const xml = rows.map(
      (cells) =>
        `<row r="${++count}">${cells.map((cell, index) => cellXml(cell, String.fromCharCode(65 + index) + count)).join('')}</row>`,
    );
    sheet.push(Buffer.from(xml.join('')));
    yield* ready.splice(0);
  }
  sheet.push(Buffer.from('</sheetData></worksheet>'), true);
  zip.end();
  yield* ready;
}
