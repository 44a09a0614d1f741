import { expect, test } from 'vitest';
import { trackedInstant, trackingNumber } from './index.ts';

test("a tracking number is its id's millisecond and the end of its counter, and leads back to that millisecond", () => {
  expect(trackingNumber('016f5e66-ebe8-7000-8013-480000000000')).toBe('000000001000234');
  expect([trackedInstant('000000001000234'), trackedInstant('09121234567')]).toEqual([
    new Date('2020-01-01T00:00:01Z'),
    undefined,
  ]);
});
