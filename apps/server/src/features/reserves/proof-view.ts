import { z } from 'zod';
import { wire } from '../../platform/api/fields.ts';

export const statementSchema = z
  .object({
    date: wire.day,
    takenAt: wire.instant,
    items: z.array(
      z.object({
        metal: wire.metal,
        owedGrams: wire.grams,
        heldGrams: wire.grams,
        root: z.string(),
        bars: z.array(z.object({ serial: z.string().nullable(), grams: wire.grams, receipt: z.string() })),
      }),
    ),
    seal: z.string(),
    sealedUntil: wire.instant,
    publicKey: z.string(),
    signature: z.string(),
  })
  .meta({ id: 'ReservesStatement' });

export const proofSchema = z.object({
  statement: statementSchema,
  customerId: z.string(),
  parts: z.array(
    z.object({
      metal: wire.metal,
      salt: z.string(),
      sum: z.string(),
      path: z.array(z.object({ hash: z.string(), sum: z.string(), onLeft: z.boolean() })),
    }),
  ),
});
