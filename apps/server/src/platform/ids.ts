import { randomFillSync } from 'node:crypto';
import { v5, v7 } from 'uuid';

const NAMESPACE = '5f0b6f0e-6a57-4c4e-9d0b-7c1d1f6f4a10';
const ID_BYTES = 16;

// One call to the system for each id would cost more than making the id.
const randomness = new Uint8Array(ID_BYTES * 256);
let used = randomness.length;
let sequence = 0;

/** An id that sorts by `now`, and within one process by the order of making. */
export function newId(now: Date): string {
  if (used === randomness.length) {
    randomFillSync(randomness);
    used = 0;
  }
  used += ID_BYTES;
  sequence = (sequence + 1) >>> 0;
  return v7({ msecs: now.getTime(), seq: sequence, random: randomness.subarray(used - ID_BYTES, used) });
}

/** Sorts before every id made at or after `instant`, so that a span of time is a range of the primary key. */
export function firstIdAt(instant: Date): string {
  const msecs = Math.min(Math.max(instant.getTime(), 0), 2 ** 48 - 1);
  return v7({ msecs, seq: 0, random: new Uint8Array(ID_BYTES) });
}

/** The same id for the same words, for work that must happen once however often it is asked for. */
export function idFor(...words: string[]): string {
  return v5(words.join('\n'), NAMESPACE);
}
