import { formatGrams, metalName } from '@goldsilver/domain/format';
import { toLatinDigits } from '@goldsilver/domain/typing';
import { z } from 'zod';
import { defineCommand } from '../../ledger/index.ts';
import { field } from '../../platform/api/fields.ts';
import { type Refusal, refuse } from '../../platform/refusal.ts';
import { loadMarket, loadServiceHalt, type Market } from '../prices/index.ts';
import type { Transfer } from './tables.ts';
import { type TransferView, transferView } from './transfer-view.ts';

export const transferRequest = z.object({
  metal: field.metal,
  grams: field.grams,
  recipientCode: field.text(64).transform(toLatinDigits),
});

/** Locks the grams and enqueues the call in one commit. The provider is never called inside a transaction. */
export const startTransfer = defineCommand<
  z.output<typeof transferRequest>,
  [Refusal | undefined, Market],
  TransferView
>({
  name: 'transfers.start',
  guard: 'send',
  load: (db) => Promise.all([loadServiceHalt(db, 'transfers'), loadMarket(db)]),
  decide({ metal, grams: milligrams, recipientCode }, { userId, loaded: [halted, market], changes, now }) {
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

/** Stands in while transfers are off. It has the same name, so a repeat of an earlier request still gets its first answer. */
export const declineTransfer: typeof startTransfer = {
  ...startTransfer,
  decide() {
    const text = { en: 'Transfers are not offered at present.', fa: 'انتقال دارایی در حال حاضر ارائه نمی‌شود.' };
    return refuse(422, 'trading_halted', text, { scope: 'transfers' });
  },
};
