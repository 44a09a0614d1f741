import { MINUTE_MS } from '@goldsilver/domain/calendar';
import { sql } from 'kysely';
import { defineCommand, inParts, line, systemCaller } from '../../ledger/index.ts';
import type { Db } from '../../platform/database/tables.ts';
import { newId } from '../../platform/ids.ts';
import type { Job } from '../../platform/jobs.ts';
import type { Services } from '../feature.ts';
import { loadServiceHalt } from '../prices/index.ts';
import { dealerName } from '../settings/index.ts';
import { cutOffMinutes, debtorIban, purpose } from './settings.ts';
import { isSealed, type Withdrawal } from './tables.ts';

const MAX_BATCH_ROWS = 50_000;

type Due = Pick<Withdrawal, 'id' | 'user_id'>;
type Queued = Due & Pick<Withdrawal, 'amount_rial'>;

/** A row is debited in the commit that puts it in a batch, so a file can never pay what the books have not. */
const addToBatch = defineCommand<{ batchId: string; due: Due[] }, Queued[], null>({
  name: 'withdrawals.addToBatch',
  guard: 'send',
  customers: ({ due }) => due.map(({ user_id }) => user_id),
  async load(db, [{ input }]) {
    const [unsealed, { rows }] = await Promise.all([
      // Sealing waits for this lock, so no row can join a batch that has been added up.
      sql`select from paya_batches where id = ${input.batchId} and not ${isSealed} for key share`.execute(db),
      sql<Queued & Pick<Withdrawal, 'state'>>`select id, user_id, amount_rial, state from withdrawals
        where id = any(${input.due.map(({ id }) => id)})`.execute(db),
    ]);
    return unsealed.rows.length > 0 ? rows.filter(({ state }) => state === 'queued') : [];
  },
  decide({ batchId }, { loaded, changes, now }) {
    for (const { id, user_id, amount_rial } of loaded) {
      changes.unlock(user_id, 'rial', amount_rial);
      changes.post('withdrawal', [line.wallet(user_id, -amount_rial), line.dealer('paya', 'rial', amount_rial)]);
      changes.update('withdrawals', { id }, { state: 'sentToPaya', batch_id: batchId, sent_at: now });
    }
    return null;
  },
});

async function openBatch({ db, clock, settings }: Services): Promise<string> {
  const now = clock.now();
  const id = newId(now);
  await db
    .insertInto('paya_batches')
    .values({
      id,
      serial: sql`(select coalesce(max(serial), 0) + 1 from paya_batches)`,
      cycle_at: now,
      built_at: now,
      row_count: 0,
      total_rial: 0n,
      debtor_name: settings.get(dealerName),
      debtor_iban: settings.get(debtorIban),
      purpose: settings.get(purpose),
    })
    .execute();
  return id;
}

/** Adds up each unsealed batch, or drops it when its rows were all cancelled in time. */
function sealBatches(db: Db): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const { rows } = await sql<{ id: string }>`select id from paya_batches where not ${isSealed} for update`.execute(
      trx,
    );
    for (const { id } of rows) {
      await sql`update paya_batches set row_count = count, total_rial = total, cycle_at = latest
        from (select count(*), sum(amount_rial) as total, max(cycle_at) as latest from withdrawals where batch_id = ${id}) added
        where id = ${id} and count > 0`.execute(trx);
      await sql`delete from paya_batches where id = ${id} and not ${isSealed}`.execute(trx);
    }
  });
}

/** A frozen account's withdrawals wait, as do all while the service is halted or the dealer's Sheba is not set. */
export const buildBatches: Job<Services> = {
  name: 'withdrawals.buildBatches',
  everySeconds: 30,
  async run(services) {
    const { db, clock, settings, runner } = services;
    // A run that was cut short has debited the rows that it got to.
    await sealBatches(db);
    if (!settings.get(debtorIban) || (await loadServiceHalt(db, 'withdrawals'))) return;
    const horizon = new Date(clock.now().getTime() + settings.get(cutOffMinutes) * MINUTE_MS);
    const findDue = db
      .selectFrom('withdrawals')
      .innerJoin('users', 'users.id', 'user_id')
      .select(['withdrawals.id', 'user_id'])
      .where('state', '=', 'queued')
      .where('cycle_at', '<=', horizon)
      .where('frozen_at', 'is', null)
      .orderBy('withdrawals.id')
      .limit(MAX_BATCH_ROWS);
    for (let rows = await findDue.execute(); rows.length > 0; rows = await findDue.execute()) {
      const batchId = await openBatch(services);
      await inParts(
        rows,
        ({ user_id }) => user_id,
        (due) => runner.run(addToBatch, { batchId, due }, systemCaller()),
      );
      await sealBatches(db);
    }
  },
};
