import pMap from 'p-map';

/** Small enough that its customers' own requests barely wait for a part. */
const PART_ROWS = 500;
/** One more than a lane runs at once, so that the next part is always ready. */
const PARTS_AT_ONCE = 4;

/** Long work as many short commits. In the order of their customers, parts do not wait for each other's locks. */
export function inParts<Row, Result>(
  rows: Row[],
  customerOf: (row: Row) => string,
  commit: (part: Row[]) => Promise<Result>,
): Promise<Result[]> {
  const sorted = rows.toSorted((a, b) => (customerOf(a) < customerOf(b) ? -1 : Number(customerOf(a) > customerOf(b))));
  const parts = Array.from({ length: Math.ceil(sorted.length / PART_ROWS) }, (_, index) =>
    sorted.slice(index * PART_ROWS, (index + 1) * PART_ROWS),
  );
  return pMap(parts, commit, { concurrency: PARTS_AT_ONCE });
}
