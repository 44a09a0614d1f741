import { formatGrams, metalName } from '@goldsilver/domain/format';
import { toGrams } from '@goldsilver/domain/money';
import { toLatinDigits } from '@goldsilver/domain/typing';
import { z } from 'zod';
import { defineCommand, systemCaller } from '../../ledger/index.ts';
import { field, wire } from '../../platform/api/fields.ts';
import { getOwned } from '../../platform/api/own-routes.ts';
import type { Job } from '../../platform/jobs.ts';
import { alreadyDecided, ignoreRefusal, type Refusal, refuse } from '../../platform/refusal.ts';
import type { Settings } from '../../platform/settings.ts';
import type { TransferStatus } from '../../providers/index.ts';
import { defineApproval, type Services } from '../feature.ts';
import { loadMarket, loadServiceHalt, type Market } from '../prices/index.ts';
import { releaseFromCustody } from '../vault/index.ts';
import { operatorRunEnabled } from './settings.ts';
import { type Transfer, transferStates } from './tables.ts';

export const transferRequest = z.object({
  metal: field.metal,
  grams: field.grams,
  recipientCode: field.text(64).transform(toLatinDigits),
});
export const transferSchema = z
  .object({
    id: wire.id,
    state: z.enum(transferStates),
    metal: wire.metal,
    grams: wire.grams,
    recipientCode: z.string().nullable(),
    externalRef: z.string().nullable(),
    note: z.string().nullable(),
    createdAt: wire.instant,
  })
  .meta({ id: 'Transfer' });
type TransferView = z.infer<typeof transferSchema>;

export function transferView(row: Transfer): TransferView {
  return {
    id: row.id,
    state: row.state,
    metal: row.metal,
    grams: toGrams(row.milligrams),
    recipientCode: row.recipient_code,
    externalRef: row.external_ref,
    note: row.note,
    createdAt: row.created_at.toISOString(),
  };
}

/** Transfers that operators must carry out are off until the dealer turns them on. */
export function isOffered(operatorRun: boolean, settings: Settings): boolean {
  return !operatorRun || settings.get(operatorRunEnabled);
}

function notOffered(): Refusal {
  const text = { en: 'Transfers are not offered at present.', fa: 'انتقال دارایی در حال حاضر ارائه نمی‌شود.' };
  return refuse(422, 'trading_halted', text, { scope: 'transfers' });
}

/** Locks the grams and enqueues the call in one commit. The provider is never called inside a transaction. */
export const startTransfer = defineCommand<
  z.output<typeof transferRequest> & { operatorRun: boolean },
  [Refusal | undefined, Market],
  TransferView
>({
  name: 'transfers.start',
  guard: 'send',
  load: (db) => Promise.all([loadServiceHalt(db, 'transfers'), loadMarket(db)]),
  decide(
    { metal, grams: milligrams, recipientCode, operatorRun },
    { userId, loaded: [halted, market], changes, settings, now },
  ) {
    if (!isOffered(operatorRun, settings)) return notOffered();
    const refusal = halted ?? changes.shortOf(userId, metal, milligrams);
    if (refusal) return refusal;
    const shared = { id: changes.newId(), user_id: userId, metal, milligrams };
    const transfer: Transfer = {
      ...shared,
      recipient_code: recipientCode,
      external_ref: null,
      state: 'pending',
      note: null,
      created_at: now,
    };
    changes.lock(userId, metal, milligrams);
    changes.insert('transfers', transfer);
    changes.record({ ...shared, type: 'transferOut', status: 'pending', price: market[metal]?.sell });
    const body = {
      en: `${formatGrams(milligrams, 'en')} of ${metal} is on its way to ${recipientCode}.`,
      fa: `${formatGrams(milligrams, 'fa')} ${metalName(metal, 'fa')} در حال انتقال به ${recipientCode} است.`,
    };
    changes.notify({
      userId,
      kind: 'transfers',
      title: { en: 'Transfer requested', fa: 'درخواست انتقال ثبت شد' },
      body,
      link: `/transfers/${shared.id}`,
      sms: true,
    });
    changes.enqueue('transfers.follow');
    return transferView(transfer);
  },
});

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
    for (const { id, user_id, metal, milligrams, recipient_code } of await db
      .selectFrom('transfers')
      .selectAll()
      .where('state', '=', 'pending')
      .orderBy('id')
      .execute()) {
      try {
        const known = await provider.status(id);
        const outcome =
          known.state === 'never_received'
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
