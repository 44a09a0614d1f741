import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { loadBulk } from '../platform/database/bulk.ts';
import { isPassingFailure, violates } from '../platform/database/errors.ts';
import type { Platform } from '../platform/platform.ts';
import { unavailable } from '../platform/refusal.ts';
import type { Authorise, Caller, Command } from './command.ts';
import type { AnyCommand, PreparedCall } from './decide-call.ts';
import { fingerprintOf } from './requests.ts';
import { BUSY, runBatch } from './run-batch.ts';

/** Calls of one command that may wait. Past it the refusal is immediate, which bounds memory. */
const MAX_WAITING = 10_000;
/** The runner's time-outs end any batch within this long of the time on its rows, so older ids can gain no neighbours. */
export const LONGEST_COMMIT_MS = 90_000;
const MAX_WAIT_MS = 10_000;
const MAX_ATTEMPTS = 3;
const RETRY_MS = 50;
const BUSY_PAUSE_MS = 1;
/** Of one command at once: one is decided while the database writes the others. */
const MAX_BATCHES = 3;
/** Fewer calls than this are not worth another batch's statements, and wait for one to end. */
const WORTH_A_BATCH = 12;

/** The only writer of balances. */
export interface Runner {
  /** Resolves once the change is committed. Rejects with a `Refusal`; after a 503 the same request id is safe to send again. */
  run<Input, Loaded, Answer>(command: Command<Input, Loaded, Answer>, input: Input, caller: Caller): Promise<Answer>;
  waiting(): number;
}

interface Waiting extends PreparedCall {
  deadline: number;
  resolve(answer: unknown): void;
  reject(error: unknown): void;
}

interface Lane {
  calls: Waiting[];
  /** How many of its batches are under way. */
  batches: number;
}

/** Each command has a lane. Calls that arrive during a batch form the next, so batches grow with the load and need no timer. */
export async function createRunner(platform: Platform, authorise: Authorise): Promise<Runner> {
  const tools = { platform, authorise, bulk: await loadBulk(platform.db) };
  const lanes = new Map<AnyCommand, Lane>();

  async function attempt(command: AnyCommand, calls: Waiting[], tries = 1): Promise<unknown[]> {
    try {
      // The vault is first read without a lock and guarded by its constraint. A second try locks it, and cannot lose that race.
      return await runBatch(tools, command, calls as [Waiting], (command.locksTotals ?? false) || tries > 1);
    } catch (error) {
      const lostRace = violates(error, 'backed_by_vault') || violates(error, 'requests_pkey');
      const passing = isPassingFailure(error);
      if (passing) platform.log.warn({ err: error, command: command.name, tries }, 'batch failed');
      // A commit whose answer was lost is safe to run again: its calls are replayed from their request ids.
      if ((lostRace || passing) && tries < MAX_ATTEMPTS) {
        if (passing) await sleep(RETRY_MS * tries);
        return attempt(command, calls, tries + 1);
      }
      if (passing || calls.length === 1) return calls.map(() => (passing ? unavailable() : error));
      // The database rejects something in this batch. Halving finds it, and lets the rest through.
      const half = calls.length >> 1;
      return [...(await attempt(command, calls.slice(0, half))), ...(await attempt(command, calls.slice(half)))];
    }
  }

  function hasRoom({ batchSize = 1 }: AnyCommand, { calls }: Lane, others: number): boolean {
    if (others === 0) return calls.length > 0;
    return others < MAX_BATCHES && calls.length >= Math.min(batchSize, WORTH_A_BATCH);
  }

  async function drain(command: AnyCommand, lane: Lane): Promise<void> {
    lane.batches++;
    // Lets the requests that have already reached the process join the first batch.
    await nextTurn();
    while (hasRoom(command, lane, lane.batches - 1)) {
      const now = performance.now();
      const taken = lane.calls.splice(0, command.batchSize ?? 1);
      for (const call of taken) if (call.deadline < now) call.reject(unavailable());
      const calls = taken.filter(({ deadline }) => deadline >= now);
      if (calls.length === 0) continue;

      const outcomes = await attempt(command, calls);
      lane.calls.push(...calls.filter((_call, index) => outcomes[index] === BUSY));
      // Answers go out a turn later, while the database is already at work on the next batch.
      setImmediate(() => {
        for (const [index, outcome] of outcomes.entries()) {
          if (outcome instanceof Error) calls[index]?.reject(outcome);
          else if (outcome !== BUSY) calls[index]?.resolve(outcome);
        }
      });
      if (outcomes.every((outcome) => outcome === BUSY)) await sleep(BUSY_PAUSE_MS);
    }
    if (--lane.batches === 0) lanes.delete(command);
  }

  function run(command: AnyCommand, input: unknown, caller: Caller): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const lane = lanes.get(command) ?? { calls: [], batches: 0 };
      if (lane.calls.length >= MAX_WAITING) throw unavailable({ maxWaiting: MAX_WAITING });
      const customers = command.customers?.(input) ?? (caller.kind === 'customer' ? [caller.actorId] : []);
      const fingerprint = fingerprintOf(command.name, input);
      lane.calls.push({
        input,
        caller,
        customers,
        userId: customers[0] ?? '',
        fingerprint,
        deadline: performance.now() + MAX_WAIT_MS,
        resolve,
        reject,
      });
      lanes.set(command, lane);
      if (hasRoom(command, lane, lane.batches)) void drain(command, lane);
    });
  }

  return {
    run: run as Runner['run'],
    waiting: () => [...lanes.values()].reduce((count, lane) => count + lane.calls.length, 0),
  };
}
