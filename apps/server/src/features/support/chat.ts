import { sql } from 'kysely';
import { z } from 'zod';
import { field, wire } from '../../platform/api/fields.ts';
import { mapPage, type Page, type PageRequest, pageOf, pageQuery, readOwnPage } from '../../platform/api/page.ts';
import type { Db } from '../../platform/database/tables.ts';
import { newId } from '../../platform/ids.ts';
import { notify } from '../../platform/outbox.ts';
import type { ChatMessage } from './tables.ts';

export const messageRequest = z.object({ text: field.text(4_000) });
export const messageSchema = z
  .object({ id: wire.id, fromOperator: z.boolean(), text: z.string(), sentAt: wire.instant })
  .meta({ id: 'ChatMessage' });
export const chatPage = { querystring: pageQuery, response: { 200: pageOf(messageSchema) } };
type MessageView = z.infer<typeof messageSchema>;

function messageView({ id, operator_id, text, sent_at }: ChatMessage): MessageView {
  return { id, text, fromOperator: operator_id !== null, sentAt: sent_at.toISOString() };
}

/** Reading a conversation marks it read for that side. */
export async function readChat(
  db: Db,
  userId: string,
  reader: 'customer' | 'operators',
  request: PageRequest,
): Promise<Page<MessageView>> {
  const unread = `unread_by_${reader}` as const;
  await db.updateTable('conversations').set(unread, 0).where('user_id', '=', userId).where(unread, '>', 0).execute();
  return mapPage(await readOwnPage(db.selectFrom('chat_messages').selectAll(), userId, request), messageView);
}

/** `trx` must be a transaction. A run of replies gives one notice. */
export async function sendMessage(trx: Db, message: Omit<ChatMessage, 'id'>): Promise<MessageView> {
  const row = { ...message, id: newId(message.sent_at) };
  const isReply = row.operator_id !== null;
  await trx.insertInto('chat_messages').values(row).execute();
  const { unread_by_customer } = await trx
    .insertInto('conversations')
    .values({
      user_id: row.user_id,
      last_message_id: row.id,
      waiting_since: isReply ? null : row.sent_at,
      unread_by_customer: Number(isReply),
      unread_by_operators: Number(!isReply),
    })
    .onConflict((conflict) =>
      conflict.column('user_id').doUpdateSet({
        last_message_id: row.id,
        waiting_since: isReply ? null : sql`coalesce(conversations.waiting_since, excluded.waiting_since)`,
        unread_by_customer: sql`conversations.unread_by_customer + excluded.unread_by_customer`,
        unread_by_operators: sql`conversations.unread_by_operators + excluded.unread_by_operators`,
      }),
    )
    .returning('unread_by_customer')
    .executeTakeFirstOrThrow();
  if (isReply && unread_by_customer === 1) {
    const body = { en: 'Open the chat to read it.', fa: 'برای خواندن پاسخ، گفت‌وگو را باز کنید.' };
    await notify(
      trx,
      {
        userId: row.user_id,
        kind: 'support',
        title: { en: 'Support has replied', fa: 'پشتیبانی پاسخ داد' },
        body,
        link: '/support',
      },
      row.sent_at,
    );
  }
  return messageView(row);
}
