import { defineCommand } from './command.ts';
import { type StoredRequest, VOIDED } from './requests.ts';

type Resolution = Pick<StoredRequest, 'refused' | 'answer'>;

/**
 * For an app that died with a request in flight. It runs under the customer's lock, so the lost request has either
 * committed, and its answer is returned, or will find its id voided.
 */
export const resolveRequest = defineCommand<{ requestId: string }, Resolution | undefined, Resolution>({
  name: 'ledger.resolveRequest',
  guard: 'signed-in',
  load: (db, [{ input, userId }]) =>
    db
      .selectFrom('requests')
      .select(['refused', 'answer'])
      .where('actor_id', '=', userId)
      .where('request_id', '=', input.requestId)
      .executeTakeFirst(),
  decide({ requestId }, { userId, loaded, changes }) {
    if (loaded) return loaded;
    const voided = { refused: false, answer: JSON.stringify({ voided: true }) };
    changes.insert('requests', { actor_id: userId, request_id: requestId, fingerprint: VOIDED, ...voided });
    return voided;
  },
});
