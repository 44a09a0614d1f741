import { z } from 'zod';
import { type Api, route } from '../../platform/api/routes.ts';
import { countAttempt } from '../../platform/attempts.ts';
import type { Services } from '../feature.ts';
import { chatPage, messageRequest, messageSchema, readChat, sendMessage } from './chat.ts';
import { operatorRoutes } from './operator-routes.ts';
import * as rules from './settings.ts';

const hours = z.object({ opens: z.string(), closes: z.string() });

export function routes(api: Api, services: Services): void {
  const { db, clock, settings } = services;

  api.get(
    '/support',
    route('visitor', "Support's hours in Tehran, and its phone number", {
      response: { 200: z.object({ chat: hours, phone: hours, phoneNumber: z.string() }) },
    }),
    () => ({
      chat: { opens: settings.get(rules.chatOpens), closes: settings.get(rules.chatCloses) },
      phone: { opens: settings.get(rules.phoneOpens), closes: settings.get(rules.phoneCloses) },
      phoneNumber: settings.get(rules.phoneNumber),
    }),
  );

  api.get(
    '/support/messages',
    route('customer', 'The conversation, which this marks as read', chatPage),
    ({ customer, query }) => readChat(db, customer.id, 'customer', query),
  );

  api.get(
    '/support/unread',
    route('customer', 'How many replies are unread', { response: { 200: z.object({ count: z.int() }) } }),
    async ({ customer }) =>
      (await db
        .selectFrom('conversations')
        .select('unread_by_customer as count')
        .where('user_id', '=', customer.id)
        .executeTakeFirst()) ?? { count: 0 },
  );

  api.post(
    '/support/messages',
    route('customer', 'Write to support, at any hour', { body: messageRequest, response: { 200: messageSchema } }),
    async ({ customer, body }) => {
      await countAttempt(db, { key: `chat ${customer.id}`, most: 60, minutes: 10 }, clock.now());
      return db
        .transaction()
        .execute((trx) =>
          sendMessage(trx, { user_id: customer.id, operator_id: null, text: body.text, sent_at: clock.now() }),
        );
    },
  );

  operatorRoutes(api, services);
}
