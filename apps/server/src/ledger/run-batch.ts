import type { Bulk } from '../platform/database/bulk.ts';
import { inPipeline } from '../platform/database/pipeline.ts';
import type { Platform } from '../platform/platform.ts';
import { Refusal } from '../platform/refusal.ts';
import type { Authorise } from './command.ts';
import { type AnyCommand, type Batch, decideCall, type PreparedCall } from './decide-call.ts';
import { lockBooks, totalsStatements, writeBalances } from './locked-books.ts';
import { readRequests } from './requests.ts';
import { Writes } from './writes.ts';

/** The outcome of a call whose customer another transaction holds: it waits for the next batch. */
export const BUSY = Symbol('busy');

export interface BatchTools {
  platform: Platform;
  bulk: Bulk;
  authorise: Authorise;
}

function outcomeOf(call: PreparedCall, batch: Batch): unknown {
  if (call.customers.some((id) => batch.books.busy.has(id))) return BUSY;
  try {
    return decideCall(call, batch);
  } catch (error) {
    // A bug in one decision has changed nothing, so its neighbours go on.
    return error instanceof Error ? error : new Error(String(error));
  }
}

/**
 * One transaction in two round trips: lock and load, then write and commit.
 * Returns, once committed, each call's answer, `Error` (a `Refusal` among them) or `BUSY`.
 */
export function runBatch(
  { platform, bulk, authorise }: BatchTools,
  command: AnyCommand,
  calls: [PreparedCall, ...PreparedCall[]],
  lockTotals: boolean,
): Promise<unknown[]> {
  const { database, clock, settings, jobs } = platform;
  const callers = calls.map(({ caller }) => caller);
  const userIds = [...new Set(calls.flatMap(({ customers }) => customers))];
  // A call about many customers would starve if it skipped whenever one of them was busy.
  const wait = calls.some(({ customers }) => customers.length > 1);

  return inPipeline(database.ledgerPool, async (pipeline) => {
    const now = clock.now();
    const [books, requests, gate, loaded] = await Promise.all([
      lockBooks(pipeline, userIds, { wait, totals: lockTotals }),
      readRequests(pipeline, callers),
      authorise(
        pipeline.db,
        callers.filter((caller) => caller.kind === 'customer'),
        now,
      ),
      // A refusal found while loading, such as another customer's id, is the answer of each call that gets that far.
      command
        .load(pipeline.db, calls, { now, settings })
        .catch((error) => (error instanceof Refusal ? error : Promise.reject(error))),
    ]);

    const writes = new Writes(now);
    const batch = { command, books, requests, gate, loaded, writes, now, settings };
    const outcomes = calls.map((call) => outcomeOf(call, batch));

    writeBalances(books, writes);
    for (const { name, subject } of writes.jobs) await jobs.enqueue(pipeline.db, name, subject);
    await pipeline.commit([...writes.statements(bulk), ...totalsStatements(books)]);
    return outcomes;
  });
}
