import assert from 'node:assert/strict';
import type { Identity } from '../api.ts';
import type { Dice } from './dice.ts';
import type { Account, World } from './model/world.ts';
import type { Dealer, Reply, Request } from './open-dealer.ts';
import type { Outside } from './outside.ts';

/** How often each thing happened, and how each kind of command ended. */
export interface Counts {
  commands: Record<string, Record<string, number>>;
  events: Record<string, number>;
}

export interface Customer extends Identity {
  phone: string;
  cardId: string;
  account: Account;
}

/** One seed's run. */
export interface Run {
  dice: Dice;
  world: World;
  dealer: Dealer;
  outside: Outside;
  customers: Customer[];
  /** The first proposes, and the second approves. */
  operators: [Identity, Identity];
  /** The prices that the market wanders around. */
  usualPrices: World['unsold'];
  counts: Counts;
  commandsRun: number;
  /** Requests that may be sent again later, with their first answers. */
  past: { request: Request; reply: Reply }[];
  /** The latest requests, for the report of a failure. */
  trail: string[];
}

/** Draws a command and checks it. It does nothing when there is nothing to act on. */
export type Step = (run: Run, customer: Customer) => Promise<void>;

/** Steps, each with how often it is drawn. */
export type Deck = [weight: number, step: Step][];

export function countCommand(run: Run, kind: string, outcome: string): void {
  run.counts.commands[kind] ??= {};
  const outcomes = run.counts.commands[kind];
  outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
  run.commandsRun++;
}

/** Leaves out of `actual` the fields that `expected` says nothing of. */
function trimmed(actual: Reply['body'], expected: Reply['body']): unknown {
  if (expected === undefined) return undefined;
  if (!actual || !expected || typeof expected !== 'object') return actual;
  if (Array.isArray(actual)) return actual.map((item, index) => trimmed(item, expected[index] ?? null));
  return Object.fromEntries(Object.keys(expected).map((key) => [key, trimmed(actual[key], expected[key])]));
}

export function agree(actual: unknown, expected: unknown): void {
  assert.deepEqual(trimmed(actual, expected), expected);
}

/** A request that must succeed. */
export async function ask(run: Pick<Run, 'dealer' | 'trail'>, request: Request): Promise<Reply['body']> {
  run.trail.push(`${request.method} ${request.path}`);
  const { status, body } = await run.dealer.send(request);
  assert.ok(status < 400, `It answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export function read(run: Pick<Run, 'dealer' | 'trail'>, as: Identity, path: string): Promise<Reply['body']> {
  return ask(run, { method: 'GET', path, as });
}
