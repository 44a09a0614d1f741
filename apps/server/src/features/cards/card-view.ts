import type { Language } from '@goldsilver/domain/format';
import { bankOfCard, bankOfSheba } from '@goldsilver/domain/identifiers';
import { z } from 'zod';
import { wire } from '../../platform/api/fields.ts';
import type { Card } from './tables.ts';

export const cardSchema = z
  .object({
    id: wire.id,
    cardNumberMasked: z.string(),
    iban: z.string(),
    bankName: z.string(),
    verified: z.boolean(),
    state: z.enum(['review', 'verified', 'rejected']),
    note: z.string().nullable(),
    removed: z.boolean(),
  })
  .meta({ id: 'Card' });

export function cardView(
  { id, masked, iban, state, note, removed_at }: Card,
  language: Language,
): z.infer<typeof cardSchema> {
  const bank = bankOfSheba(iban) ?? bankOfCard(masked) ?? { en: 'Bank', fa: 'بانک' };
  return {
    id,
    cardNumberMasked: masked,
    iban,
    bankName: bank[language],
    verified: state === 'verified',
    state,
    note,
    removed: removed_at !== null,
  };
}
