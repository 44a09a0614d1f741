import { formatGrams } from '@goldsilver/domain/format';
import { z } from 'zod';
import { defineCommand, systemCaller } from '../../ledger/index.ts';
import { field } from '../../platform/api/fields.ts';
import { getOwned } from '../../platform/api/own-routes.ts';
import type { Job } from '../../platform/jobs.ts';
import { alreadyDecided, ignoreRefusal } from '../../platform/refusal.ts';
import type { TransferStatus } from '../../providers/index.ts';
import { defineApproval, type Services } from '../feature.ts';
import { loadFreeze } from '../identity/index.ts';
import { releaseFromCustody } from '../vault/index.ts';
import type { Transfer } from './tables.ts';
import { type TransferView, transferView } from './transfer-view.ts';

type Outcome = Extract<TransferStatus, { state: 'done' | 'refused' }>;

export const concludeTransfer = defineCommand<{ id: string; userId: string; outcome: Outcome }, Transfer, TransferView>(
  {
    name: 'transfers.conclude',
    guard: 'send',
    customers: ({ userId }) => [userId],
    load: (db, [{ input }]) => getOwned(db, 'transfers', input.id, input.userId),
    decide({ id, userId, outcome }, decision) {
      const { loaded, changes } = decision;
      const { metal, milligrams } = loaded;
      if (loaded.state !== 'pending') return alreadyDecided();
      const isDone = outcome.state === 'done';
      const result = isDone
        ? ({ state: 'done', external_ref: outcome.externalRef } as const)
        : ({ state: 'failed', note: outcome.reason } as const);
      changes.unlock(userId, metal, milligrams);
      if (isDone)
        releaseFromCustody(decision, 'transfer_out', { userId, metal, milligrams, receipt: outcome.externalRef });
      changes.update('transfers', { id }, result);
      changes.conclude(id, isDone ? 'settled' : 'failed');
      const words = isDone
        ? {
            title: { en: 'Transfer done', fa: 'انتقال انجام شد' },
            body: { en: 'The recipient has the metal.', fa: 'دارایی به گیرنده رسید.' },
          }
        : {
            title: { en: 'Transfer refused', fa: 'انتقال انجام نشد' },
            body: { en: 'The metal is still yours, and free to use.', fa: 'دارایی در حساب شما ماند و آزاد شد.' },
          };
      changes.notify({ userId, kind: 'transfers', ...words, link: `/transfers/${id}` });
      return transferView({ ...loaded, ...result });
    },
  },
);

/** A time-out is not a refusal: the grams stay locked, and the provider is asked again under our own reference. */
export const followTransfers: Job<Services> = {
  name: 'transfers.follow',
  everySeconds: 30,
  async run({ db, runner, providers: { transfer: provider }, log }) {
    const pending = await db.selectFrom('transfers').selectAll().where('state', '=', 'pending').orderBy('id').execute();
    for (const { id, user_id, metal, milligrams, recipient_code } of pending) {
      try {
        const known = await provider.status(id);
        const outcome =
          known.state === 'never_received' && !(await loadFreeze(db, user_id))
            ? await provider.submit({ reference: id, metal, milligrams, recipientCode: recipient_code ?? '' })
            : known;
        if (outcome.state === 'done' || outcome.state === 'refused')
          await runner.run(concludeTransfer, { id, userId: user_id, outcome }, systemCaller()).catch(ignoreRefusal);
      } catch (err) {
        log.warn({ err, transfer: id }, 'a transfer is still unknown');
      }
    }
  },
};

export const transferRefusal = defineApproval({
  kind: 'transfers.refuse',
  roles: ['finance'],
  input: z.object({ id: field.id, userId: field.id, grams: field.grams, reason: z.string() }),
  describe: ({ grams, reason }) => ({
    en: `Release ${formatGrams(grams, 'en')} of a refused transfer: ${reason}`,
    fa: `آزادسازی ${formatGrams(grams, 'fa')} از انتقال ردشده: ${reason}`,
  }),
  apply: ({ runner }, { id, userId, reason }, caller) =>
    runner.run(concludeTransfer, { id, userId, outcome: { state: 'refused', reason } }, caller),
});
