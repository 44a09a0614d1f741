import { z } from 'zod';
import { defineCommand, outsideLimits } from '../../ledger/index.ts';
import { field } from '../../platform/api/fields.ts';
import { Refusal, unavailable } from '../../platform/refusal.ts';
import { type Card, cardNumberOf, loadUsableCard } from '../cards/index.ts';
import type { Services } from '../feature.ts';
import { getUser } from '../identity/index.ts';
import { loadServiceHalt } from '../prices/index.ts';
import { getDeposit } from './read-deposit.ts';
import { gatewaySwitches, maximumDeposit, minimumDeposit } from './settings.ts';
import type { Deposit } from './tables.ts';

export const depositRequest = z.object({
  amountRial: field.rial,
  cardId: field.id,
  returnTo: z.enum(['web', 'app']).default('web'),
});

/** Records the amount before any redirect: nothing that comes back from the gateway can change it. */
export const startDeposit = defineCommand<z.output<typeof depositRequest>, Card | Refusal, { id: string }>({
  name: 'deposits.start',
  guard: 'verified',
  load: async (db, [{ input, userId }]) =>
    (await loadServiceHalt(db, 'deposits')) ?? loadUsableCard(db, userId, input.cardId),
  decide({ amountRial, returnTo }, { userId, loaded: card, changes, settings, now }) {
    if (card instanceof Refusal) return card;
    const outside = outsideLimits(amountRial, settings.get(minimumDeposit), settings.get(maximumDeposit));
    if (outside) return outside;
    const deposit = {
      id: changes.newId(),
      user_id: userId,
      card_id: card.id,
      amount_rial: amountRial,
      status: 'pending',
    } as const;
    changes.insert('deposits', { ...deposit, return_to: returnTo, created_at: now });
    changes.record({ ...deposit, type: 'deposit' });
    return { id: deposit.id };
  },
});

/** Gets the deposit a token from the first gateway that is on and answers. A repeat changes nothing. */
export async function openPayment(
  { db, keys, settings, providers, log }: Services,
  id: string,
  origin: string,
): Promise<Deposit> {
  const deposit = await getDeposit(db, id);
  if (deposit.token || deposit.status !== 'pending') return deposit;
  const card = await loadUsableCard(db, deposit.user_id, deposit.card_id);
  if (card instanceof Refusal) throw card;
  const { phone } = await getUser(db, deposit.user_id);

  for (const gateway of providers.gateways.filter(
    ({ name }) => name === 'local' || settings.get(gatewaySwitches[name]),
  )) {
    const request = {
      depositId: id,
      amountRial: deposit.amount_rial,
      cardNumber: cardNumberOf(keys, card),
      phone,
      callbackUrl: `${origin}/deposits/${id}/callback`,
    };
    const token = await gateway
      .create(request)
      .catch((err) => log.warn({ err, gateway: gateway.name }, 'a gateway did not open a payment'));
    if (!token) continue;
    // Of two tokens made at once the first is kept, and the other is never shown to anyone.
    await db
      .updateTable('deposits')
      .set({ gateway: gateway.name, token })
      .where('id', '=', id)
      .where('token', 'is', null)
      .execute();
    return getDeposit(db, id);
  }
  throw unavailable();
}
