import { tehranDay } from '@goldsilver/domain/calendar';
import { z } from 'zod';
import { wire } from '../../platform/api/fields.ts';
import { type Withdrawal, withdrawalStates } from './tables.ts';

export const withdrawalSchema = z
  .object({
    id: wire.id,
    state: z.enum(withdrawalStates),
    amountRial: wire.rial,
    cardId: wire.id,
    iban: z.string(),
    cycleAt: wire.instant,
    cycleDate: wire.day,
    note: z.string().nullable(),
    createdAt: wire.instant,
    sentAt: wire.instant.nullable(),
    concludedAt: wire.instant.nullable(),
  })
  .meta({ id: 'Withdrawal' });

export type WithdrawalView = z.infer<typeof withdrawalSchema>;

export function withdrawalView(row: Withdrawal): WithdrawalView {
  return {
    id: row.id,
    state: row.state,
    amountRial: String(row.amount_rial),
    cardId: row.card_id,
    iban: row.iban,
    cycleAt: row.cycle_at.toISOString(),
    cycleDate: tehranDay(row.cycle_at),
    note: row.note,
    createdAt: row.created_at.toISOString(),
    sentAt: row.sent_at?.toISOString() ?? null,
    concludedAt: row.concluded_at?.toISOString() ?? null,
  };
}
