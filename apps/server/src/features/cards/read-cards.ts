import { sql } from 'kysely';
import type { Db } from '../../platform/database/tables.ts';
import type { Keyring } from '../../platform/keyring.ts';
import { notFound, type Refusal, refuse } from '../../platform/refusal.ts';
import type { Card } from './tables.ts';

export const CARD_PURPOSE = 'card number';

export function listCards(db: Db, userId: string): Promise<Card[]> {
  return db
    .selectFrom('bank_cards')
    .selectAll()
    .where('user_id', '=', userId)
    .where('removed_at', 'is', null)
    .orderBy('id', 'desc')
    .execute();
}

/** A customer's card, if money may move through it. */
export type UsableCard = (userId: string, id: string) => Card | Refusal;

export async function loadUsableCards(db: Db, ids: string[]): Promise<UsableCard> {
  const { rows } = await sql<Card>`select * from bank_cards where id = any(${ids})`.execute(db);
  const cards = new Map(rows.map((card) => [card.id, card]));
  return (userId, id) => {
    const card = cards.get(id);
    if (card?.user_id !== userId) return notFound();
    if (card.state === 'verified' && !card.removed_at) return card;
    return refuse(422, 'card_not_verified', {
      en: 'Money moves only through a verified card in your own name.',
      fa: 'واریز و برداشت فقط با کارت تأییدشده و به نام خودتان انجام می‌شود.',
    });
  };
}

export async function loadUsableCard(db: Db, userId: string, id: string): Promise<Card | Refusal> {
  return (await loadUsableCards(db, [id]))(userId, id);
}

export function cardNumberOf(keys: Keyring, card: Card): string {
  return keys.open(CARD_PURPOSE, card.sealed_number).toString();
}
