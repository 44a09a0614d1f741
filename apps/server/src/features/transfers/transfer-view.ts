import { toGrams } from '@goldsilver/domain/money';
import { z } from 'zod';
import { wire } from '../../platform/api/fields.ts';
import { type Transfer, transferStates } from './tables.ts';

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
export type TransferView = z.infer<typeof transferSchema>;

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
