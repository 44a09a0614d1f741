import { expect, test, vi } from 'vitest';
import { gatherReads } from './gather-reads.ts';
import { MAX_WAITING } from './open-database.ts';

test('reads of one turn share a query, each gets its own row, and none is remembered', async () => {
  const rows = { b: 2, a: 1 };
  const readAll = vi.fn(async () => new Map(Object.entries(rows)));
  const read = gatherReads(readAll);
  expect(await Promise.all(['a', 'missing', 'b', 'a'].map(read))).toEqual([1, undefined, 2, 1]);
  expect(readAll).toHaveBeenCalledOnce();
  rows.a = 3;
  expect(await read('a')).toBe(3);
});

test('a read past the queue is refused, and failed reads give their places back', async () => {
  const read = gatherReads(() => Promise.reject(new Error('away')));
  const outcomes = await Promise.all(Array.from({ length: MAX_WAITING + 1 }, () => read('a').catch((error) => error)));
  expect(outcomes.slice(-2)).toMatchObject([{ message: 'away' }, { status: 503 }]);
  await expect(read('a')).rejects.toThrow('away');
});
