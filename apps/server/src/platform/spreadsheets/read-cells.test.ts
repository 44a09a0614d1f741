import { expect, test } from 'vitest';
import { oneCellAt, workbook } from '../../../test/workbooks.ts';
import { readCells } from './read-cells.ts';

const read = (bytes) => readCells(bytes, () => true);

test('a workbook keeps its empty rows, so that a row has the number that its owner sees', async () => {
  expect(await read(workbook(oneCellAt('B', 2)))).toEqual([
    ['', ''],
    ['', '1'],
  ]);
});

test('a tiny workbook with one far cell is refused, and the next is still read', async () => {
  await expect(read(workbook(oneCellAt('XFD', 1_000)))).rejects.toMatchObject({ status: 413 });
  await expect(read(workbook(oneCellAt('A', 300_000)))).rejects.toMatchObject({ figures: { maxRows: 200_000 } });
  await expect(read(workbook(oneCellAt('A', 1)).subarray(0, 200))).rejects.toMatchObject({ status: 400 });
  expect(await read(workbook(oneCellAt('A', 1)))).toEqual([['1']]);
});

test('Persian text survives being cut between two slices of a long file', async () => {
  const rows = await read(Buffer.from('نوروز,"یک\nدو"\r\n'.repeat(2_000)));
  expect([rows.length, new Set(rows.flat())]).toEqual([2_000, new Set(['نوروز', 'یک\nدو'])]);
});
