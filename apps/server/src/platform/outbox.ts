import type { Text } from '@goldsilver/domain/format';
import type { Insertable } from 'kysely';
import type { Db, Tables } from './database/tables.ts';
import { newId } from './ids.ts';

/** Something that a customer is told, written in the same commit as its cause and delivered afterwards. */
export interface Notice {
  userId: string;
  /** The feature that it is about, such as `withdrawals`. */
  kind: string;
  title: Text;
  body: Text;
  /** The app's screen that shows more, such as `/orders/<id>`. */
  link?: string;
  /** Also sent by SMS, as every outflow and new device is. */
  sms?: boolean;
}

export function noticeRow({ userId, kind, title, body, link, sms }: Notice, now: Date): Insertable<Tables['notices']> {
  return {
    id: newId(now),
    user_id: userId,
    kind,
    title,
    body,
    link: link ?? null,
    sms_due: sms ?? false,
    created_at: now,
  };
}

/** For changes that are not commands; a command calls `changes.notify`. */
export async function notify(db: Db, notice: Notice, now: Date): Promise<void> {
  await db.insertInto('notices').values(noticeRow(notice, now)).execute();
}
