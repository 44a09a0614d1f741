import { z } from 'zod';
import { transactionStatuses } from '../../ledger/index.ts';
import { wire } from '../../platform/api/fields.ts';
import type { Deposit } from './tables.ts';

export const depositSchema = z
  .object({
    id: wire.id,
    status: z.enum(transactionStatuses),
    amountRial: wire.rial,
    inReview: z.boolean(),
    redirectUrl: z.string(),
    createdAt: wire.instant,
  })
  .meta({ id: 'Deposit' });

export function depositView(
  { id, status, amount_rial, problem, created_at }: Deposit,
  origin: string,
): z.infer<typeof depositSchema> {
  return {
    id,
    status,
    amountRial: String(amount_rial),
    inReview: status === 'pending' && problem !== null,
    redirectUrl: `${origin}/deposits/${id}/pay`,
    createdAt: created_at.toISOString(),
  };
}
