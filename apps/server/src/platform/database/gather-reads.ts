import DataLoader from 'dataloader';
import { unavailable } from '../refusal.ts';
import { MAX_WAITING } from './open-database.ts';

const MAX_IDS = 200;

/**
 * Reads by id, where all that are asked for in one turn of the event loop share a query. Nothing is remembered, so
 * each sees every commit before it. An id that is no UUID would fail its neighbours too.
 */
export function gatherReads<Value>(
  readAll: (ids: readonly string[]) => Promise<Map<string, Value>>,
): (id: string) => Promise<Value | undefined> {
  const loader = new DataLoader<string, Value | undefined>(
    async (ids) => {
      const found = await readAll(ids);
      return ids.map((id) => found.get(id));
    },
    { cache: false, maxBatchSize: MAX_IDS, batchScheduleFn: setImmediate },
  );
  // The pool bounds only its queries, and one of these stands for many requests.
  let waiting = 0;
  return async (id) => {
    if (waiting >= MAX_WAITING) throw unavailable({ maxWaiting: MAX_WAITING });
    waiting++;
    return loader.load(id).finally(() => waiting--);
  };
}
