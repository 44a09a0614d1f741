import { formatGrams, metalName } from '@goldsilver/domain/format';
import { parsePhone } from '@goldsilver/domain/identifiers';
import { worth } from '@goldsilver/domain/money';
import { referenceKey, toLatinDigits } from '@goldsilver/domain/typing';
import { z } from 'zod';
import { type Caller, defineCommand, line, systemCaller } from '../../ledger/index.ts';
import { field, typed } from '../../platform/api/fields.ts';
import type { Db } from '../../platform/database/tables.ts';
import type { Job } from '../../platform/jobs.ts';
import { refuse } from '../../platform/refusal.ts';
import type { IncomingTransfer } from '../../providers/index.ts';
import { defineApproval, type Services } from '../feature.ts';
import { findUserByPhone } from '../identity/index.ts';
import { loadMarket, type Market } from '../prices/index.ts';

/** The reference as it was recorded, if a transfer in has been credited for it. */
async function findCredited(db: Db, reference: string): Promise<string | undefined> {
  const credited = await db
    .selectFrom('transfers')
    .select('external_ref')
    .where('reference_key', '=', referenceKey(reference))
    .executeTakeFirst();
  return credited?.external_ref ?? undefined;
}

/** It is backed from the dealer's unsold metal, like a purchase, and costs the sell price on arrival so that it shows no profit. */
const creditTransfer = defineCommand<IncomingTransfer & { userId: string }, [string | undefined, Market], null>({
  name: 'transfers.credit',
  guard: 'verified',
  customers: ({ userId }) => [userId],
  load: (db, [{ input }]) => Promise.all([findCredited(db, input.externalRef), loadMarket(db)]),
  decide({ userId, metal, milligrams, externalRef }, { loaded: [credited, market], changes, now }) {
    if (credited)
      return refuse(422, 'already_credited', {
        en: `That reference was already credited, as ${credited}.`,
        fa: `این انتقال پیش‌تر با شناسهٔ ${credited} ثبت شده است.`,
      });
    const price = market[metal]?.sell;
    if (!price)
      return refuse(422, 'stale_price', {
        en: `No ${metal} price has been published yet.`,
        fa: `هنوز قیمتی برای ${metalName(metal, 'fa')} منتشر نشده است.`,
      });
    const short = changes.vaultShortOf(metal, milligrams);
    if (short) return short;
    const shared = { id: changes.newId(), user_id: userId, metal, milligrams };
    changes.post('transfer_in', [
      line.holding(userId, metal, milligrams, { costRial: worth(milligrams, price) }),
      line.dealer('free_metal', metal, -milligrams),
    ]);
    changes.insert('transfers', {
      ...shared,
      external_ref: externalRef,
      reference_key: referenceKey(externalRef),
      state: 'done',
      created_at: now,
    });
    changes.record({ ...shared, type: 'transferIn', status: 'settled', price });
    const body = {
      en: `${formatGrams(milligrams, 'en')} of ${metal} was added to your account.`,
      fa: `${formatGrams(milligrams, 'fa')} ${metalName(metal, 'fa')} به حساب شما اضافه شد.`,
    };
    changes.notify({
      userId,
      kind: 'transfers',
      title: { en: 'Transfer received', fa: 'انتقال به حساب شما' },
      body,
      link: `/transfers/${shared.id}`,
    });
    changes.audit = { after: { ...shared, externalRef } };
    return null;
  },
});

async function credit({ db, runner }: Services, transfer: IncomingTransfer, caller: Caller): Promise<void> {
  const user = await findUserByPhone(db, transfer.phone);
  if (user?.kyc_state !== 'verified')
    throw refuse(422, 'unknown_recipient', {
      en: 'No verified customer has that mobile number.',
      fa: 'مشتری تأییدشده‌ای با این شمارهٔ همراه نیست.',
    });
  await runner.run(creditTransfer, { ...transfer, userId: user.id }, caller);
}

export const receiveTransfers: Job<Services> = {
  name: 'transfers.receive',
  everySeconds: 60,
  async run(services) {
    for (const transfer of await services.providers.transfer.receive()) {
      // Another spelling goes on to be refused, so that the log tells of it.
      if ((await findCredited(services.db, transfer.externalRef)) === transfer.externalRef) continue;
      await credit(services, transfer, systemCaller()).catch((err) =>
        services.log.warn({ err, reference: transfer.externalRef }, 'a transfer in waits'),
      );
    }
  },
};

export const incomingRequest = z.object({
  phone: typed(parsePhone),
  metal: field.metal,
  grams: field.grams,
  externalRef: field.text(100).transform(toLatinDigits),
});

export const transferIn = defineApproval({
  kind: 'transfers.credit',
  roles: ['finance'],
  input: incomingRequest,
  describe: ({ phone, metal, grams, externalRef }) => ({
    en: `Credit ${formatGrams(grams, 'en')} of ${metal} to ${phone} (${externalRef})`,
    fa: `واریز ${formatGrams(grams, 'fa')} ${metalName(metal, 'fa')} به ${phone} (${externalRef})`,
  }),
  apply: (services, { grams, ...transfer }, caller) => credit(services, { ...transfer, milligrams: grams }, caller),
});
