import { sql } from 'kysely';
import { done, idParams } from '../../platform/api/fields.ts';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import { type Api, route } from '../../platform/api/routes.ts';
import { audited } from '../../platform/audited.ts';
import { newId } from '../../platform/ids.ts';
import type { Services } from '../feature.ts';
import { getUser } from '../identity/index.ts';
import { chatPage, messageRequest, readChat, sendMessage } from './chat.ts';

export function operatorRoutes(api: Api, services: Services): void {
  const { db } = services;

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
    route(['support'], "A customer's conversation", { ...chatPage, params: idParams }),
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
