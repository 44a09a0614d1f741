import { buffer } from 'node:stream/consumers';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { xlsxChunks } from './write-xlsx.ts';

test('rows past the last that Excel opens go on to another sheet, under the header', async () => {
  const blank = Array(1_048_575).fill([]);
  const file = await buffer(xlsxChunks([[['Name']], blank, [['first over'], ['second over']]], false));
  expect(await readSheet(file, 'Sheet2')).toEqual([['Name'], ['first over'], ['second over']]);
});
