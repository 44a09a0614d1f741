import { done, idParams } from '../../platform/api/fields.ts';
import { getOwned } from '../../platform/api/own-routes.ts';
import { pageOf } from '../../platform/api/page.ts';
import { type Api, languageOf, route } from '../../platform/api/routes.ts';
import { notFound } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
import { historyQuery, listTransactions, transactionSchema } from '../portfolio/index.ts';
import { addCard, cardRequest } from './add-card.ts';
import { cardSchema, cardView } from './card-view.ts';
import { operatorRoutes } from './operator-routes.ts';
import { listCards } from './read-cards.ts';

export function routes(api: Api, services: Services): void {
  const { db, clock } = services;

  api.post(
    '/cards',
    route('customer', 'Add a card in your own name', { body: cardRequest, response: { 200: cardSchema } }),
    async (request) => cardView(await addCard(services, request.customer.id, request.body), languageOf(request)),
  );

  api.get('/cards', route('customer', 'Cards', { response: { 200: pageOf(cardSchema) } }), async (request) => ({
    items: (await listCards(db, request.customer.id)).map((card) => cardView(card, languageOf(request))),
    nextCursor: null,
  }));

  api.get(
    '/cards/:id/transactions',
    route('customer', "A card's deposits and withdrawals, even after its removal", {
      params: idParams,
      querystring: historyQuery,
      response: { 200: pageOf(transactionSchema) },
    }),
    async ({ customer, params, query }) => {
      await getOwned(db, 'bank_cards', params.id, customer.id);
      return listTransactions(db, customer.id, { ...query, cardId: params.id });
    },
  );

  api.delete(
    '/cards/:id',
    route('customer', 'Remove a card', { params: idParams, response: done }),
    async ({ customer, params }) => {
      await db
        .updateTable('bank_cards')
        .set({ removed_at: clock.now() })
        .where('id', '=', params.id)
        .where('user_id', '=', customer.id)
        .returning('id')
        .executeTakeFirstOrThrow(notFound);
      return {};
    },
  );

  operatorRoutes(api, services);
}
