import { maskCard, parseCardNumber, parseSheba } from '@goldsilver/domain/identifiers';
import { z } from 'zod';
import { lockCustomer } from '../../ledger/index.ts';
import { typed } from '../../platform/api/fields.ts';
import { countAttempt } from '../../platform/attempts.ts';
import { newId } from '../../platform/ids.ts';
import { invalidRequest, refuse } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
import { getUser, standingRefusal } from '../identity/index.ts';
import { CARD_PURPOSE, cardNumberOf, listCards } from './read-cards.ts';
import type { Card } from './tables.ts';

export const cardRequest = z.object({
  cardNumber: typed(parseCardNumber),
  iban: typed(parseSheba).optional().meta({ description: "Without it, the card's own Sheba is looked up" }),
});

/** Both the card and the Sheba must be the customer's own. Where the provider cannot say, an operator does. */
export async function addCard(
  { db, clock, keys, providers: { inquiry } }: Services,
  userId: string,
  request: z.output<typeof cardRequest>,
): Promise<Card> {
  const now = clock.now();
  const user = await getUser(db, userId);
  const refusal = standingRefusal(user, 'verified', now);
  if (refusal) throw refusal;
  // Each inquiry is paid for, and each answer says something about a card's owner.
  await countAttempt(db, { key: `cards ${userId}`, most: 20, minutes: 24 * 60 }, now);

  const { cardNumber } = request;
  const iban = request.iban ?? (await inquiry.shebaOfCard(cardNumber));
  if (!iban)
    throw invalidRequest('iban', {
      en: "We could not find this card's Sheba. Please enter it.",
      fa: 'شبای این کارت پیدا نشد. لطفاً آن را وارد کنید.',
    });
  const person = { nationalId: user.national_id ?? '', birthDate: user.birth_date ?? '' };
  const answers = await Promise.all([inquiry.ownsCard(person, cardNumber), inquiry.ownsSheba(person, iban)]);
  if (answers[0] === 'mismatch')
    throw refuse(
      422,
      'card_not_verified',
      { en: 'This card is not in your name.', fa: 'این کارت به نام شما نیست.' },
      { field: 'cardNumber' },
    );
  if (answers[1] === 'mismatch')
    throw refuse(
      422,
      'card_not_verified',
      { en: 'This Sheba is not in your name.', fa: 'این شبا به نام شما نیست.' },
      { field: 'iban' },
    );

  return db.transaction().execute(async (trx) => {
    await lockCustomer(trx, userId);
    const same = (await listCards(trx, userId)).find(
      (card) => card.state !== 'rejected' && card.iban === iban && cardNumberOf(keys, card) === cardNumber,
    );
    const state = answers.includes('unavailable') ? 'review' : 'verified';
    const card = {
      id: newId(now),
      user_id: userId,
      masked: maskCard(cardNumber),
      sealed_number: keys.seal(CARD_PURPOSE, Buffer.from(cardNumber)),
      iban,
      state,
      created_at: now,
    } as const;
    return same ?? trx.insertInto('bank_cards').values(card).returningAll().executeTakeFirstOrThrow();
  });
}
