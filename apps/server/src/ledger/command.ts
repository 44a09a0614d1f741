import type { Db } from '../platform/database/tables.ts';
import type { Refusal } from '../platform/refusal.ts';
import type { Settings } from '../platform/settings.ts';
import type { Changes } from './changes.ts';
import type { Writes } from './writes.ts';

export interface CustomerCaller {
  kind: 'customer';
  actorId: string;
  requestId: string;
  sessionId: string;
  pin?: string;
  signature?: { value: string; signedText: string };
}

/** Who asks, and under which request id. The id belongs to that actor and that one request for ever. */
export type Caller = CustomerCaller | { kind: 'operator' | 'system'; actorId: string; requestId: string };

/**
 * What a customer must have before the command is decided; each includes those before it.
 * `signed-in` (cancelling), `verified` and not frozen (depositing), `spend` with the PIN or a signature,
 * `send` with no hold on outflows. Operators are checked by their route, and the system by nothing.
 */
export type Guard = 'signed-in' | 'verified' | 'spend' | 'send';

export interface Call<Input> {
  input: Input;
  caller: Caller;
  /** The customer whom the command is about: the first of `customers`, or '' when it has none. */
  userId: string;
}

export interface Moment {
  now: Date;
  settings: Settings;
}

export interface Decision<Loaded> extends Moment {
  caller: Caller;
  userId: string;
  loaded: Loaded;
  /** The locked customers' balances, and everything that the command writes. A refusal discards it all. */
  changes: Changes;
}

/** One kind of money change. The runner does its locking, replaying, confirming, posting and retrying. */
export interface Command<Input, Loaded, Answer> {
  /** `feature.verb`; also an operator's action in the audit log. */
  name: string;
  guard: Guard;
  /** Whose money it touches. Without this, the calling customer's. */
  customers?(input: Input): string[];
  /** Above one, waiting calls share a transaction, and `decide` must keep `loaded` true for the calls after it. */
  batchSize?: number;
  /** Takes turns with every other command and can read any account's total, as a dealer-wide cap needs. */
  locksTotals?: boolean;
  /** Runs in the transaction, after the customers are locked. Rows that other customers share need `forUpdate()`. */
  load(db: Db, calls: [Call<Input>, ...Call<Input>[]], moment: Moment): Promise<Loaded>;
  /** No I/O. The answer is plain JSON, since it is stored and given again to a repeat of the request. */
  decide(input: Input, decision: Decision<Loaded>): Answer | Refusal;
}

export function defineCommand<Input, Loaded, Answer>(
  command: Command<Input, Loaded, Answer>,
): Command<Input, Loaded, Answer> {
  return command;
}

/** A command's `load` when the balances are all that it needs. */
export async function loadNothing(): Promise<void> {}

/** Identity's verdicts on the customers of one batch, asked in this order. */
export interface Gate {
  /** Whether the session is alive. Even a replay needs that. */
  admit(caller: CustomerCaller): Refusal | undefined;
  /** Whether the account may do this now. Such a refusal is the request's stored answer. */
  permit(caller: CustomerCaller, guard: Guard): Refusal | undefined;
  /** The PIN or the signature. Such a refusal leaves the request id unused, but keeps its `writes`. */
  confirm(caller: CustomerCaller, writes: Writes): Refusal | undefined;
}

export type Authorise = (db: Db, callers: CustomerCaller[], now: Date) => Promise<Gate>;
