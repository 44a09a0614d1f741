import { spellJalali } from '@goldsilver/domain/calendar';
import { z } from 'zod';
import { type Connection, callProvider } from '../call-provider.ts';
import type { Ownership, OwnershipInquiry, Person } from './index.ts';

/** Errors that are an answer about the person or the card. Any other is no answer. */
const MISMATCH = new Set([
  'nationalCode.not_valid',
  'mobileNumber.not_valid',
  'birthDate.not_valid',
  'iban.not_valid',
  'identity_info.not_found',
  'card.not_valid',
  'card.not_active',
  'card.is_expired',
  'card.registered_as_lost',
  'card.registered_as_stolen',
  'card.black_listed',
  'card.owner_not_authorized',
  'card.account_number_not_valid',
]);

const answer = z
  .object({
    matched: z.boolean(),
    ibanInfo: z.object({ iban: z.string() }).nullable(),
    code: z.string(),
    errors: z.array(z.object({ code: z.string() })),
  })
  .partial()
  .transform((fields) => ({ ...fields, code: fields.code ?? fields.errors?.[0]?.code }));

export function jibit(
  options: Connection & { apiKey: string; secretKey: string },
  onFailure: (error: unknown) => void,
): OwnershipInquiry {
  let accessToken: string | undefined;

  async function ask(
    path: string,
    query: Record<string, string>,
    retried = false,
  ): Promise<Partial<z.output<typeof answer>>> {
    try {
      const json = { apiKey: options.apiKey, secretKey: options.secretKey };
      accessToken ??= (
        await callProvider('Jibit', options, '/v1/tokens/generate', z.object({ accessToken: z.string() }), { json })
      ).accessToken;
      const found = await callProvider('Jibit', options, `${path}?${new URLSearchParams(query)}`, answer, {
        headers: { authorization: `Bearer ${accessToken}` },
      });
      if (!found.code || MISMATCH.has(found.code)) return found;
      if (found.code !== 'forbidden' || retried) throw new Error(`Jibit answered with code ${found.code}`);
      accessToken = undefined;
      return await ask(path, query, true);
    } catch (error) {
      onFailure(error);
      return {};
    }
  }

  async function match(query: Record<string, string>): Promise<Ownership> {
    const { matched, code = '' } = await ask('/v1/services/matching', query);
    if (matched) return 'match';
    return matched === false || MISMATCH.has(code) ? 'mismatch' : 'unavailable';
  }

  const born = ({ nationalId, birthDate }: Person): Record<string, string> => ({
    nationalCode: nationalId,
    birthDate: spellJalali(birthDate, ''),
  });

  return {
    ownsMobile: ({ nationalId }, mobileNumber) => match({ nationalCode: nationalId, mobileNumber }),
    ownsCard: (person, cardNumber) => match({ cardNumber, ...born(person) }),
    ownsSheba: (person, iban) => match({ iban, ...born(person) }),
    shebaOfCard: async (number) => (await ask('/v1/cards', { number, iban: 'true' })).ibanInfo?.iban,
  };
}
