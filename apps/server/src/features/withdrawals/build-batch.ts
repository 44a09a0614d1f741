import { MINUTE_MS } from '@goldsilver/domain/calendar';
import { sum } from '@goldsilver/domain/money';
import { sql } from 'kysely';
import { defineCommand, line, systemCaller } from '../../ledger/index.ts';
import type { Job } from '../../platform/jobs.ts';
import type { Services } from '../feature.ts';
import { loadServiceHalt } from '../prices/index.ts';
import { dealerName } from '../settings/index.ts';
import { cutOffMinutes, debtorIban, purpose } from './settings.ts';
import type { Withdrawal } from './tables.ts';

const MAX_BATCH_ROWS = 50_000;

type Due = Pick<Withdrawal, 'id' | 'user_id'>;
type Queued = Due & Pick<Withdrawal, 'amount_rial' | 'cycle_at'>;

/** The rows are debited and marked in one commit, before any file exists, so a file can never pay what the books have not. */
const buildBatch = defineCommand<Due[], { queued: Queued[]; serial: number }, null>({
  name: 'withdrawals.buildBatch',
  guard: 'send',
  customers: (due) => due.map(({ user_id }) => user_id),
  async load(db, [{ input }]) {
    // A full batch takes seconds to decide, which must not be mistaken for a frozen process.
    await sql`set local idle_in_transaction_session_timeout = '20s'`.execute(db);
    const { rows } =
      await sql<Queued>`select id, user_id, amount_rial, cycle_at from unnest(${input.map(({ id }) => id)}::uuid[]) id join withdrawals using (id) where state = 'queued'`.execute(
        db,
      );
    const last = await db
      .selectFrom('paya_batches')
      .select('serial')
      .orderBy('serial', 'desc')
      .limit(1)
      .executeTakeFirst();
    return { queued: rows, serial: (last?.serial ?? 0) + 1 };
  },
  decide(_due, { loaded: { queued, serial }, changes, settings, now }) {
    if (queued.length === 0) return null;
    const batch_id = changes.newId();
    changes.insert('paya_batches', {
      id: batch_id,
      serial,
      cycle_at: new Date(queued.reduce((latest, { cycle_at }) => Math.max(latest, cycle_at.getTime()), 0)),
      built_at: now,
      row_count: queued.length,
      total_rial: sum(queued.map(({ amount_rial }) => amount_rial)),
      debtor_name: settings.get(dealerName),
      debtor_iban: settings.get(debtorIban),
      purpose: settings.get(purpose),
    });
    for (const { id, user_id, amount_rial } of queued) {
      changes.unlock(user_id, 'rial', amount_rial);
      changes.post('withdrawal', [line.wallet(user_id, -amount_rial), line.dealer('paya', 'rial', amount_rial)]);
      changes.update('withdrawals', { id }, { state: 'sentToPaya', batch_id, sent_at: now });
    }
    return null;
  },
});

/** A frozen account's withdrawals wait, as do all while the service is halted or the dealer's Sheba is not set. */
export const buildBatches: Job<Services> = {
  name: 'withdrawals.buildBatches',
  everySeconds: 30,
  async run({ db, clock, settings, runner }) {
    if (!settings.get(debtorIban) || (await loadServiceHalt(db, 'withdrawals'))) return;
    const horizon = new Date(clock.now().getTime() + settings.get(cutOffMinutes) * MINUTE_MS);
    const due = db
      .selectFrom('withdrawals')
      .innerJoin('users', 'users.id', 'user_id')
      .select(['withdrawals.id', 'user_id'])
      .where('state', '=', 'queued')
      .where('cycle_at', '<=', horizon)
      .where('frozen_at', 'is', null)
      .orderBy('withdrawals.id')
      .limit(MAX_BATCH_ROWS);
    for (let rows = await due.execute(); rows.length > 0; rows = await due.execute())
      await runner.run(buildBatch, rows, systemCaller());
  },
};
