import { sql } from 'kysely';
import { z } from 'zod';
import { done, idParams } from '../../platform/api/fields.ts';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import { pageOf, pageQuery } from '../../platform/api/page.ts';
import { type Api, route } from '../../platform/api/routes.ts';
import { countAttempt } from '../../platform/attempts.ts';
import { audited } from '../../platform/audited.ts';
import { newId } from '../../platform/ids.ts';
import type { Services } from '../feature.ts';
import { getUser } from '../identity/index.ts';
import { messageRequest, messageSchema, readChat, sendMessage } from './chat.ts';
import * as rules from './settings.ts';

const hours = z.object({ opens: z.string(), closes: z.string() });

export function routes(api: Api, services: Services): void {
  const { db, clock, settings } = services;
  const messages = { querystring: pageQuery, response: { 200: pageOf(messageSchema) } };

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
    route('customer', 'The conversation, which this marks as read', messages),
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

  listRoute(api, services, {
    url: '/operator/chat',
    roles: ['support'],
    summary: 'Conversations, the latest first',
    columns: {
      fullName: column.customer,
      text: column.text('Last message', 'آخرین پیام'),
      unread: column.count('Unread', 'نخوانده'),
      state: column.state({
        waiting: { en: 'Waiting', fa: 'در انتظار پاسخ' },
        answered: { en: 'Answered', fa: 'پاسخ‌داده‌شده' },
      }),
      customerId: column.hidden,
    },
    source:
      () => sql`select last_message_id as id, coalesce(full_name, phone) as "fullName", left(text, 60) as text, unread_by_operators as unread, users.id as "customerId",
        case when waiting_since is null then 'answered' else 'waiting' end as state
      from conversations join users on users.id = conversations.user_id join chat_messages on chat_messages.id = last_message_id`,
  });

  api.get(
    '/operator/chat/:id',
    route(['support'], "A customer's conversation", { ...messages, params: idParams }),
    ({ params, query }) => readChat(db, params.id, 'operators', query),
  );

  api.post(
    '/operator/chat/:id',
    route(['support'], 'Reply', { params: idParams, body: messageRequest, response: done }),
    ({ params, body, operator }) =>
      audited(services, operator, 'support.reply', async (trx, now) => {
        const { id } = await sendMessage(trx, {
          user_id: (await getUser(trx, params.id)).id,
          operator_id: operator.id,
          text: body.text,
          sent_at: now,
        });
        return { subjectId: params.id, after: { messageId: id } };
      }),
  );

  listRoute(api, services, {
    url: '/operator/replies',
    roles: ['support'],
    summary: 'Saved replies',
    dated: false,
    columns: { text: column.text('Reply', 'پاسخ') },
    source: () => sql`select * from saved_replies`,
  });

  api.post(
    '/operator/replies',
    route(['support'], 'Save a reply', { body: messageRequest, response: done }),
    ({ body, operator }) =>
      audited(services, operator, 'support.saveReply', async (trx, now) => ({
        after: await trx
          .insertInto('saved_replies')
          .values({ id: newId(now), ...body })
          .returningAll()
          .executeTakeFirst(),
      })),
  );

  api.delete(
    '/operator/replies/:id',
    route(['support'], 'Remove a saved reply', { params: idParams, response: done }),
    ({ params, operator }) =>
      audited(services, operator, 'support.removeReply', async (trx) => ({
        before: await trx.deleteFrom('saved_replies').where('id', '=', params.id).returningAll().executeTakeFirst(),
      })),
  );
}
