import type { Text } from '@goldsilver/domain/format';
import { referenceKey } from '@goldsilver/domain/typing';
import { z } from 'zod';
import { type DealerAccount, defineCommand, line } from '../../ledger/index.ts';
import { field } from '../../platform/api/fields.ts';
import { refuse } from '../../platform/refusal.ts';
import { bankMovementKinds } from './tables.ts';

export const bankMovementNames: Record<(typeof bankMovementKinds)[number], Text> = {
  gateway_settlement: { en: 'Gateway settlement', fa: 'تسویهٔ درگاه' },
  capital_in: { en: 'Capital in', fa: 'آوردهٔ سرمایه' },
  capital_out: { en: 'Capital out', fa: 'برداشت سرمایه' },
  expense: { en: 'Expense', fa: 'هزینه' },
  vat_paid: { en: 'VAT paid', fa: 'پرداخت مالیات' },
};

export const bankMovementRequest = z.object({
  kind: z.enum(bankMovementKinds),
  amountRial: field.rial,
  day: field.day.meta({ description: "For a gateway's settlement, the day of the deposits that it pays" }),
  reference: field.text(100),
});

/** The other side of each kind, and whether money enters the bank account. None touches a customer. */
const otherSides: Record<(typeof bankMovementKinds)[number], [DealerAccount, 1n | -1n]> = {
  gateway_settlement: ['gateway', 1n],
  capital_in: ['capital', 1n],
  capital_out: ['capital', -1n],
  expense: ['expenses', -1n],
  vat_paid: ['vat', -1n],
};

export const recordBankMovement = defineCommand<
  z.output<typeof bankMovementRequest>,
  { reference: string } | undefined,
  { id: string }
>({
  name: 'reports.bankMovement',
  guard: 'spend',
  locksTotals: true,
  load: (db, [{ input }]) =>
    db
      .selectFrom('bank_movements')
      .select('reference')
      .where('kind', '=', input.kind)
      .where('reference_key', '=', referenceKey(input.reference))
      .executeTakeFirst(),
  decide(movement, { loaded: known, changes }) {
    if (known)
      return refuse(422, 'already_recorded', {
        en: `That reference is already recorded, as ${known.reference}.`,
        fa: `این سند پیش‌تر با شمارهٔ ${known.reference} ثبت شده است.`,
      });
    const { kind, amountRial, day, reference } = movement;
    const [id, [account, inward]] = [changes.newId(), otherSides[kind]];
    changes.post(
      'bank',
      [line.dealer('bank', 'rial', -inward * amountRial), line.dealer(account, 'rial', inward * amountRial)],
      id,
    );
    changes.insert('bank_movements', {
      id,
      kind,
      amount_rial: amountRial,
      day,
      reference,
      reference_key: referenceKey(reference),
    });
    changes.audit = { subjectId: id, after: movement };
    return { id };
  },
});
