import { hash } from 'node:crypto';
import type { Pipeline } from '../platform/database/pipeline.ts';
import type { Tables } from '../platform/database/tables.ts';
import { toJson } from '../platform/json.ts';
import { Refusal } from '../platform/refusal.ts';
import type { Caller } from './command.ts';

export type StoredRequest = Tables['requests'];

/** No request has this fingerprint, so an id stored with it can never be used. */
export const VOIDED = 'voided';

const READ_REQUESTS = `select requests.* from unnest($1::uuid[], $2::uuid[]) wanted (actor_id, request_id)
  join requests using (actor_id, request_id)`;

/** It is stored, so a command's input must never hold a PIN or another guessable secret. */
export function fingerprintOf(commandName: string, input: unknown): string {
  return hash('sha256', commandName + toJson(input), 'base64url').slice(0, 22);
}

export function keyOf({ actorId, requestId }: Caller): string {
  return actorId + requestId;
}

export async function readRequests(pipeline: Pipeline, callers: Caller[]): Promise<Map<string, StoredRequest>> {
  const parameters = [callers.map(({ actorId }) => actorId), callers.map(({ requestId }) => requestId)];
  const rows = await pipeline.query<StoredRequest>({ sql: READ_REQUESTS, parameters });
  return new Map(rows.map((row) => [row.actor_id + row.request_id, row]));
}

export function toStored({ actorId, requestId }: Caller, fingerprint: string, outcome: unknown): StoredRequest {
  const refused = outcome instanceof Refusal;
  // A refusal's own fields are its parts; an error's message and stack are not enumerable.
  return { actor_id: actorId, request_id: requestId, fingerprint, refused, answer: JSON.stringify(outcome ?? null) };
}

/** The first answer again: a `Refusal`, or the command's JSON. */
export function fromStored({ refused, answer }: Pick<StoredRequest, 'refused' | 'answer'>): unknown {
  return refused ? new Refusal(JSON.parse(answer)) : JSON.parse(answer);
}
