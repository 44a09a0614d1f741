import { auditRow } from '../platform/audit.ts';
import { notFound, Refusal } from '../platform/refusal.ts';
import { Changes } from './changes.ts';
import type { Call, Command, Gate, Moment } from './command.ts';
import type { LockedBooks } from './locked-books.ts';
import { requestIdReused, tooManyRequests } from './refusals.ts';
import { fromStored, keyOf, type StoredRequest, toStored } from './requests.ts';
import { requestsPerMinute } from './settings.ts';
import type { Writes } from './writes.ts';

const MINUTE_MS = 60_000;

export type AnyCommand = Command<unknown, unknown, unknown>;

export interface PreparedCall extends Call<unknown> {
  customers: string[];
  fingerprint: string;
}

export interface Batch extends Moment {
  command: AnyCommand;
  books: LockedBooks;
  requests: Map<string, StoredRequest>;
  gate: Gate;
  loaded: unknown;
  writes: Writes;
}

/** Counted on the wallet's row, which the batch writes anyway. */
function countRequest(userId: string, { books, now, settings }: Batch): Refusal | undefined {
  const customer = books.customers.get(userId);
  if (!customer) throw new Error('A command must lock the customer who calls it');
  const minute = Math.floor(now.getTime() / MINUTE_MS);
  const count = customer.requests.minute === minute ? customer.requests.count + 1 : 1;
  const limit = settings.get(requestsPerMinute);
  if (count > limit) return tooManyRequests(limit, 60 - now.getUTCSeconds());
  customer.requests = { minute, count };
  return undefined;
}

/** Admit, replay, permit, confirm, decide, store. Returns the answer or a `Refusal`; throws only on a bug. */
export function decideCall({ input, caller, userId, customers, fingerprint }: PreparedCall, batch: Batch): unknown {
  const { command, books, requests, gate, loaded, writes, now, settings } = batch;
  const shutOut = caller.kind === 'customer' ? gate.admit(caller) : undefined;
  if (shutOut) return shutOut;

  const earlier = requests.get(keyOf(caller));
  if (earlier) return earlier.fingerprint === fingerprint ? fromStored(earlier) : requestIdReused();
  if (!customers.every((id) => books.customers.has(id))) return notFound();

  let outcome: unknown;
  if (caller.kind === 'customer') {
    const limited = countRequest(caller.actorId, batch);
    if (limited) return limited;
    outcome = gate.permit(caller, command.guard);
    const confirms = !outcome && (command.guard === 'spend' || command.guard === 'send');
    const unconfirmed = confirms ? gate.confirm(caller, writes) : undefined;
    if (unconfirmed) return unconfirmed;
  }

  const changes = new Changes(books, now);
  outcome ??=
    loaded instanceof Refusal ? loaded : command.decide(input, { caller, userId, loaded, changes, now, settings });
  const stored = toStored(caller, fingerprint, outcome);
  if (!(outcome instanceof Refusal)) {
    if (caller.kind === 'operator') {
      const event = {
        operatorId: caller.actorId,
        action: command.name,
        subjectId: userId || undefined,
        after: outcome,
      };
      changes.insert('audit_log', auditRow({ ...event, ...changes.audit }, now));
    }
    changes.keep(writes);
  }
  requests.set(keyOf(caller), stored);
  writes.insert('requests', stored);
  return outcome;
}
