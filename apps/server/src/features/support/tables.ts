import type { Migrations } from '../../platform/database/tables.ts';

export interface ChatMessage {
  id: string;
  user_id: string;
  /** Null when the customer wrote it. */
  operator_id: string | null;
  text: string;
  sent_at: Date;
}

declare module '../../platform/database/tables.ts' {
  interface Tables {
    chat_messages: ChatMessage;
    conversations: {
      user_id: string;
      last_message_id: string;
      waiting_since: Date | null;
      unread_by_customer: number;
      unread_by_operators: number;
    };
    saved_replies: { id: string; text: string };
  }
}

export const migrations: Migrations = {
  '0140_support': `
    create table chat_messages (
      id uuid primary key,
      user_id uuid not null references users,
      operator_id uuid references operators,
      text text not null,
      sent_at timestamptz not null
    );
    create index on chat_messages (user_id, id);

    create table conversations (
      user_id uuid primary key references users,
      last_message_id uuid not null unique references chat_messages,
      waiting_since timestamptz,
      unread_by_customer integer not null,
      unread_by_operators integer not null
    );
    create index on conversations (waiting_since) where waiting_since is not null;

    create table saved_replies (id uuid primary key, text text not null);`,
};
