import { sealedColumn } from '../../platform/key-uses.ts';
import type { Feature } from '../feature.ts';
import { measureQueue } from '../measure-queue.ts';
import { CARD_PURPOSE } from './read-cards.ts';
import { routes } from './routes.ts';
import { migrations } from './tables.ts';

export { addCard } from './add-card.ts';
export { cardNumberOf, loadUsableCard, loadUsableCards, type UsableCard } from './read-cards.ts';
export type { Card } from './tables.ts';

export const cards: Feature = {
  name: 'cards',
  migrations,
  routes,
  keyUses: [
    sealedColumn({ name: 'card numbers', table: 'bank_cards', column: 'sealed_number', purpose: CARD_PURPOSE }),
  ],
  queues: [
    {
      name: 'cards',
      label: { en: 'Cards to check', fa: 'بررسی کارت‌ها' },
      roles: ['compliance'],
      measure: ({ db }) =>
        measureQueue(
          db,
          db
            .selectFrom('bank_cards')
            .select('created_at as since')
            .where('state', '=', 'review')
            .where('removed_at', 'is', null),
        ),
    },
  ],
};
